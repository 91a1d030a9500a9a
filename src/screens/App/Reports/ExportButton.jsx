import { faFileArrowDown } from '@fortawesome/free-solid-svg-icons/faFileArrowDown';
import { useTranslation } from 'react-i18next';

import { Button } from '@components/atoms/Button';
import { useToday } from '@hooks/useNow';

import { REPORT_TYPES } from './reportTypes';
import { useShareCsv } from './useShareCsv';

/** Exports the report that is on screen. `report` is null while it is being calculated. */
export function ExportButton({ reportKey, report, period, size }) {
  const { t } = useTranslation('reports');
  const today = useToday();
  const shareCsv = useShareCsv();

  function shareReport() {
    const dates = period.key === 'allTime' ? today : `${period.startDate}_${period.endDate}`;
    const { buildCsvRows } = REPORT_TYPES[reportKey];
    return shareCsv({ baseName: `${t(`${reportKey}.fileName`)}_${dates}`, report, buildCsvRows });
  }

  return (
    <Button
      label={t('export')}
      icon={faFileArrowDown}
      size={size}
      isDisabled={!report?.rows.length}
      onPress={shareReport}
    />
  );
}
