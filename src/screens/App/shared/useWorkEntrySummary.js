import { useTranslation } from 'react-i18next';

import { useFormatters } from '@context/FormattersContext';
import { sumProductionByUnit } from '@domain/quantities';
import { calculateBillableMinutes } from '@domain/timeLines';
import { hasOpenTimer } from '@domain/timers';

/** Returns the area, time and production of a work entry as short texts. Each is empty if nothing was recorded. */
export function useWorkEntrySummary(workEntry) {
  const { t } = useTranslation('record');
  const { formatArea, formatDuration, formatQuantity } = useFormatters();
  const minutes = calculateBillableMinutes(workEntry.timeLines);
  const duration = minutes > 0 ? formatDuration(minutes) : '';

  return {
    area: Number(workEntry.areaHa) > 0 ? formatArea(workEntry.areaHa) : '',
    time: hasOpenTimer(workEntry) ? t('time.timerRunning') : duration,
    production: sumProductionByUnit(workEntry.quantityLines)
      .map(({ quantity, unit }) => formatQuantity(quantity, unit))
      .join(', '),
  };
}
