import { faStopwatch } from '@fortawesome/free-solid-svg-icons/faStopwatch';
import { useTranslation } from 'react-i18next';

import { Card } from '@components/atoms/Card';
import { IconTile } from '@components/atoms/IconTile';
import { ListRow } from '@components/molecules/ListRow';
import { useFormatters } from '@context/FormattersContext';
import { manualTimesSchema } from '@domain/schemas/workEntrySchema';
import { calculateMinutes } from '@domain/timeLines';
import { joinDetails } from '@i18n/joinDetails';

import { useTimeLineTexts } from '../../shared/useTimeLineTexts';

/** The minutes that the entered times come to. It is absent while they are invalid. */
export function NetTimeCard({ times }) {
  const { t } = useTranslation('record');
  const { formatDuration } = useFormatters();
  const { formatClockChange } = useTimeLineTexts();

  if (!manualTimesSchema.isValidSync(times)) {
    return null;
  }
  const minutes = calculateMinutes(manualTimesSchema.cast(times));
  return (
    <Card aria-live="polite">
      <ListRow
        leading={<IconTile icon={faStopwatch} />}
        title={t('timeLine.netTime', { duration: formatDuration(minutes) })}
        subtitle={joinDetails([t('timeLine.minutes', { count: minutes }), formatClockChange(times)])}
      />
    </Card>
  );
}
