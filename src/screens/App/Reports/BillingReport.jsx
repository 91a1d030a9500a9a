import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FigureRow } from '@components/molecules/FigureRow';
import { Notice } from '@components/molecules/Notice';
import { useFormatters } from '@context/FormattersContext';

import { CustomerInvoices } from './CustomerInvoices';
import { MarkInvoicedSheet } from './MarkInvoicedSheet';
import { ReportList } from './ReportList';

export function BillingReport({ report, ...listProps }) {
  const { t } = useTranslation('reports');
  const { formatMoney } = useFormatters();
  // The sheet keeps the row as it was opened, so the repository can refuse an amount that changed meanwhile.
  const [openRow, setOpenRow] = useState(null);
  const sections = useMemo(() => report.rows.map((row) => ({ items: [{ id: row.customer.id, ...row }] })), [report]);
  const figures = [
    { label: t('billing.total'), value: formatMoney(report.amount) },
    { label: t('billing.states.ready'), value: formatMoney(report.readyAmount), color: 'primary' },
  ];

  return (
    <>
      <ReportList
        sections={sections}
        totals={<FigureRow figures={figures} />}
        annotation={
          report.outsidePeriodOrderCount > 0 && (
            <Notice tone="warning" message={t('billing.ordersOutside', { count: report.outsidePeriodOrderCount })} />
          )
        }
        renderItem={(row) => <CustomerInvoices row={row} onMarkInvoiced={() => setOpenRow(row)} />}
        {...listProps}
      />
      {openRow && <MarkInvoicedSheet row={openRow} onClose={() => setOpenRow(null)} />}
    </>
  );
}
