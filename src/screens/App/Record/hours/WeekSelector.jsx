import { faChevronLeft } from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { daysInWeek } from 'date-fns/constants';
import { getISOWeek } from 'date-fns/getISOWeek';
import { useTranslation } from 'react-i18next';

import { AppText } from '@components/atoms/AppText';
import { Column } from '@components/atoms/Column';
import { IconButton } from '@components/atoms/IconButton';
import { Row } from '@components/atoms/Row';
import { useFormatters } from '@context/FormattersContext';
import { addCalendarDays, parseCalendarDate } from '@domain/calendarDates';
import { spacing } from '@themes/layout';

/** Steps through the weeks up to the current one. `value` is the date of a Monday. */
export function WeekSelector({ value, currentWeekStartDate, onChange }) {
  const { t } = useTranslation('record');
  const { formatDate } = useFormatters();
  const isCurrentWeek = value === currentWeekStartDate;

  return (
    <Row style={{ padding: spacing.md }}>
      <IconButton
        icon={faChevronLeft}
        label={t('myHours.previousWeek')}
        variant="neutral"
        onPress={() => onChange(addCalendarDays(value, -daysInWeek))}
      />
      <Column flex={1} aria-live="polite">
        <AppText variant="rowTitle" align="center">
          {isCurrentWeek
            ? t('myHours.thisWeek')
            : t('myHours.weekNumber', { number: getISOWeek(parseCalendarDate(value)) })}
        </AppText>
        <AppText variant="secondary" align="center">
          {`${formatDate(value)} – ${formatDate(addCalendarDays(value, daysInWeek - 1))}`}
        </AppText>
      </Column>
      <IconButton
        icon={faChevronRight}
        label={t('myHours.nextWeek')}
        variant="neutral"
        isDisabled={isCurrentWeek}
        onPress={() => onChange(addCalendarDays(value, daysInWeek))}
      />
    </Row>
  );
}
