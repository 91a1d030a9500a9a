import { useTranslation } from 'react-i18next';

import { useFormatters } from '@context/FormattersContext';
import { usePlatform } from '@context/PlatformContext';
import { formatCsv } from '@domain/csv';
import { useAction } from '@hooks/useAction';
import { useRecords } from '@hooks/useRecords';

/** Returns shareCsv({ baseName, report, buildCsvRows }), which shares or downloads report as a CSV file. */
export function useShareCsv() {
  const { t } = useTranslation('reports');
  const { locale, currency } = useFormatters();
  const { sharing } = usePlatform();
  const records = useRecords();
  const runAction = useAction();

  return ({ baseName, report, buildCsvRows }) =>
    runAction(() => {
      const text = formatCsv(buildCsvRows(report, { t, records, currency }), locale);
      return sharing.shareFile({ fileName: `${baseName}.csv`, mimeType: 'text/csv', text });
    });
}
