import { faFileArrowDown } from '@fortawesome/free-solid-svg-icons/faFileArrowDown';
import { useTranslation } from 'react-i18next';

import { Button } from '@components/atoms/Button';
import { useFormatters } from '@context/FormattersContext';
import { usePlatform } from '@context/PlatformContext';
import { formatCsv } from '@domain/csv';
import { useAction } from '@hooks/useAction';
import { useToday } from '@hooks/useNow';
import { useRecords } from '@hooks/useRecords';

import { REPORT_TYPES } from './reportTypes';

/** Exports the report that is on screen. `report` is null while it is being calculated. */
export function ExportButton({ reportKey, report, period, size }) {
  const { t } = useTranslation('reports');
  const { locale, currency } = useFormatters();
  const { sharing } = usePlatform();
  const records = useRecords();
  const today = useToday();
  const runAction = useAction();

  function shareReport() {
    const rows = REPORT_TYPES[reportKey].buildCsvRows(report, { t, records, currency });
    const dates = period.key === 'allTime' ? today : `${period.startDate}_${period.endDate}`;
    const fileName = `${t(`${reportKey}.fileName`)}_${dates}.csv`;
    return sharing.shareFile({ fileName, mimeType: 'text/csv', text: formatCsv(rows, locale) });
  }

  return (
    <Button
      label={t('export')}
      icon={faFileArrowDown}
      size={size}
      isDisabled={!report?.rows.length}
      onPress={() => runAction(shareReport)}
    />
  );
}
