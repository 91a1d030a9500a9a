import { View } from 'react-native';

import { useStyles } from '@context/ThemeContext';

import { createStyles } from './SegmentedControl.styles';
import { AppText } from '../atoms/AppText';
import { Touchable } from '../atoms/Touchable';

/** @param {{ options: { value: string, label: string, isDisabled?: boolean }[] }} props */
export function SegmentedControl({ label, options, value, onChange }) {
  const styles = useStyles(createStyles);

  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            hitSlop={{ top: 4, bottom: 4 }}
            isDisabled={option.isDisabled}
            style={[styles.segment, isSelected && styles.selected]}
            onPress={() => onChange(option.value)}
          >
            <AppText variant="label" color={isSelected ? 'onSurface' : 'onSurfaceVariant'} align="center">
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}
