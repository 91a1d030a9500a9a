import { View } from 'react-native';

import { useFormatters } from '@context/FormattersContext';
import { useStyles } from '@context/ThemeContext';
import { BAR_MAX_FONT_SCALE } from '@themes/typography';

import { createStyles } from './MonthlyBarChart.styles';
import { AppText } from '../atoms/AppText';
import { Row } from '../atoms/Row';
import { Touchable } from '../atoms/Touchable';

const MAX_BAR_HEIGHT = 72;

/**
 * One bar per month, scaled to the largest value. With onSelect, a tap on a bar passes its monthNumber, or null if it
 * was selected already. Screen readers announce valueText.
 *
 * @param {{ months: { monthNumber: number, value: number, valueText: string }[] }} props
 */
export function MonthlyBarChart({ months, selectedMonthNumber = null, onSelect }) {
  const { formatMonth } = useFormatters();
  const styles = useStyles(createStyles);
  const maxValue = Math.max(...months.map(({ value }) => value));

  return (
    <Row gap="none" style={styles.chart}>
      {months.map(({ monthNumber, value, valueText }) => {
        const hasValue = value > 0;
        const isSelected = monthNumber === selectedMonthNumber;
        const isDimmed = selectedMonthNumber !== null && !isSelected;
        const onPress = onSelect && hasValue ? () => onSelect(isSelected ? null : monthNumber) : undefined;
        const Container = onPress ? Touchable : View;
        return (
          <Container
            key={monthNumber}
            accessible
            aria-label={`${formatMonth(monthNumber)}: ${valueText}`}
            aria-selected={isSelected}
            style={styles.column}
            onPress={onPress}
          >
            <View style={[styles.track, { height: MAX_BAR_HEIGHT }]}>
              {hasValue ? (
                <View
                  style={[styles.bar, isDimmed && styles.dimmed, { height: (MAX_BAR_HEIGHT * value) / maxValue }]}
                />
              ) : (
                <View style={styles.baseline} />
              )}
            </View>
            <AppText
              variant="pill"
              color={isSelected ? 'onSurface' : 'onSurfaceVariant'}
              align="center"
              maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
            >
              {formatMonth(monthNumber, 'narrow')}
            </AppText>
          </Container>
        );
      })}
    </Row>
  );
}
