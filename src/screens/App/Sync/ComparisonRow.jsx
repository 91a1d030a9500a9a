import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@components/atoms/Icon';
import { Row } from '@components/atoms/Row';
import { Touchable } from '@components/atoms/Touchable';
import { SectionHeader } from '@components/molecules/SectionHeader';
import { useStyles } from '@context/ThemeContext';

import { createStyles } from './ComparisonRow.styles';
import { DifferenceValue } from './DifferenceValue';
import { useDifferenceTexts } from './useDifferenceTexts';

export function ComparisonRow({ table, difference, selectedSide, onSelect }) {
  const { t } = useTranslation('sync');
  const styles = useStyles(createStyles);
  const { formatLabel, formatValue } = useDifferenceTexts(table);

  return (
    <View>
      <SectionHeader title={formatLabel(difference)} />
      <Row align="stretch">
        {['mine', 'theirs'].map((side) => (
          <Touchable
            key={side}
            role="radio"
            aria-checked={side === selectedSide}
            aria-label={`${t(`sides.${side}`)}: ${formatValue(difference, side)}`}
            disabled={!onSelect}
            style={[styles.option, side === selectedSide && styles.selectedOption]}
            onPress={() => onSelect(side)}
          >
            <DifferenceValue table={table} difference={difference} side={side} />
            {side === selectedSide && (
              <View style={styles.mark}>
                <Icon icon={faCircleCheck} color="primary" size={22} />
              </View>
            )}
          </Touchable>
        ))}
      </Row>
    </View>
  );
}
