import { minutesInHour } from 'date-fns/constants';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from '@components/atoms/AppText';
import { Column } from '@components/atoms/Column';
import { Row } from '@components/atoms/Row';
import { useFormatters } from '@context/FormattersContext';
import { useStyles } from '@context/ThemeContext';

import { createStyles } from './WeekChart.styles';

/** A bar is full at this length, unless a day of the week is longer. */
const FULL_DAY_MINUTES = 10 * minutesInHour;

const WEEKDAY_WIDTH = 32;
const DURATION_WIDTH = 84;

/** The total of a week over one bar per day. */
export function WeekChart({ days, totalMinutes, today }) {
  const { formatDuration, formatWeekday } = useFormatters();
  const styles = useStyles(createStyles);
  const { fontScale } = useWindowDimensions();
  const maxMinutes = Math.max(FULL_DAY_MINUTES, ...days.map((day) => day.minutes));

  return (
    <Column gap="md" style={styles.chart}>
      <AppText variant="display">{formatDuration(totalMinutes)}</AppText>
      {days.map(({ date, minutes }) => (
        <Row key={date} accessible aria-label={`${formatWeekday(date, 'long')}: ${formatDuration(minutes)}`}>
          <AppText
            variant="label"
            color={date === today ? 'onSurface' : 'onSurfaceVariant'}
            style={{ minWidth: WEEKDAY_WIDTH * fontScale }}
          >
            {formatWeekday(date)}
          </AppText>
          <View style={styles.track}>
            <View
              style={[styles.bar, date === today && styles.todayBar, { width: `${(100 * minutes) / maxMinutes}%` }]}
            />
          </View>
          <AppText
            variant="secondaryAmount"
            color={minutes > 0 ? 'onSurface' : 'onSurfaceVariant'}
            align="right"
            style={{ minWidth: DURATION_WIDTH * fontScale }}
          >
            {minutes > 0 ? formatDuration(minutes) : '–'}
          </AppText>
        </Row>
      ))}
    </Column>
  );
}
