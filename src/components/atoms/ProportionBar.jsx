import { View } from 'react-native';

import { useStyles, useTheme } from '@context/ThemeContext';

import { createStyles } from './ProportionBar.styles';

/**
 * A decorative bar whose full width stands for maxValue. A segment's `color` is the name of a theme colour.
 *
 * @param {{ segments: { value: number, color: string }[], maxValue: number }} props
 */
export function ProportionBar({ segments, maxValue }) {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  return (
    <View aria-hidden style={styles.track}>
      {segments
        .filter(({ value }) => value > 0)
        .map(({ value, color }) => (
          <View
            key={color}
            style={[styles.segment, { width: `${(100 * value) / maxValue}%`, backgroundColor: colors[color] }]}
          />
        ))}
    </View>
  );
}
