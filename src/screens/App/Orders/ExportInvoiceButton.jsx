import { faFileArrowDown } from '@fortawesome/free-solid-svg-icons/faFileArrowDown';
import { useTranslation } from 'react-i18next';

import { Button } from '@components/atoms/Button';
import { buildOrderBillingReport } from '@domain/reports/billingReport';
import { useToday } from '@hooks/useNow';
import { useRecords } from '@hooks/useRecords';

import { buildBillingCsvRows } from '../Reports/reportCsv';
import { useShareCsv } from '../Reports/useShareCsv';

/** Exports the billed lines of an invoiced order, which the billing report no longer lists. */
export function ExportInvoiceButton({ order }) {
  const { t } = useTranslation('reports');
  const records = useRecords();
  const today = useToday();
  const shareCsv = useShareCsv();

  function shareInvoice() {
    const baseName = `${t('billing.invoicedFileName')}_${order.plannedDate ?? today}`;
    return shareCsv({ baseName, report: buildOrderBillingReport(records, order), buildCsvRows: buildBillingCsvRows });
  }

  return <Button label={t('export')} icon={faFileArrowDown} variant="tonal" size="medium" onPress={shareInvoice} />;
}
