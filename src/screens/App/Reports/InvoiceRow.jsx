import { useTranslation } from 'react-i18next';

import { AppText } from '@components/atoms/AppText';
import { AmountRow } from '@components/molecules/AmountRow';
import { useFormatters } from '@context/FormattersContext';

const STATE_COLORS = { ready: 'primary', awaitingReview: 'info', hasDrafts: 'warning', unfinished: 'warning' };

/** The accepted work of one order. */
export function InvoiceRow({ invoice, ...rowProps }) {
  const { t } = useTranslation('reports');
  const { formatDate, formatMoney } = useFormatters();
  const { taskTemplate, workEntries, billingState, outsidePeriodCount, amount } = invoice;
  const dateRange = [...new Set([workEntries[0].date, workEntries.at(-1).date])].map(formatDate).join(' – ');

  return (
    <AmountRow isSubordinate title={taskTemplate.name} amountText={formatMoney(amount)} {...rowProps}>
      <AppText variant="caption">
        {`${dateRange} · `}
        <AppText variant="caption" color={STATE_COLORS[billingState]}>
          {t(`billing.states.${billingState}`)}
        </AppText>
      </AppText>
      {outsidePeriodCount > 0 && (
        <AppText variant="caption">{t('billing.entriesOutside', { count: outsidePeriodCount })}</AppText>
      )}
    </AmountRow>
  );
}
