import { useTranslation } from 'react-i18next';

import { AppText } from '@components/atoms/AppText';
import { EmptyRow } from '@components/molecules/EmptyRow';
import { ListRow } from '@components/molecules/ListRow';
import { Section } from '@components/molecules/Section';
import { useFormatters } from '@context/FormattersContext';
import { calculateMinutes } from '@domain/timeLines';
import { useOpenScreen } from '@hooks/useOpenScreen';
import { getOrderDetails } from '@hooks/useOrderDetails';
import { useRecords } from '@hooks/useRecords';
import { joinDetails } from '@i18n/joinDetails';

import { useTimeLineTexts } from '../../shared/useTimeLineTexts';

/** The user's time lines of one day. Each opens its entry. */
export function DaySection({ day: { date, lines, overlapMinutes } }) {
  const { t } = useTranslation('record');
  const { formatDate, formatDuration, formatWeekday } = useFormatters();
  const { formatSpan, formatPause } = useTimeLineTexts();
  const records = useRecords();
  const openScreen = useOpenScreen();

  return (
    <Section title={`${formatWeekday(date, 'long')}, ${formatDate(date)}`}>
      {lines.map(({ workEntry, timeLine }) => (
        <ListRow
          key={timeLine.id}
          title={getOrderDetails(records, workEntry.orderId).title}
          subtitle={joinDetails([formatSpan(timeLine, date), formatPause(timeLine)])}
          value={<AppText variant="amount">{formatDuration(calculateMinutes(timeLine))}</AppText>}
          onPress={() => openScreen('WorkEntry', { workEntryId: workEntry.id })}
        />
      ))}
      {overlapMinutes > 0 && <EmptyRow message={t('myHours.overlap', { duration: formatDuration(overlapMinutes) })} />}
    </Section>
  );
}
