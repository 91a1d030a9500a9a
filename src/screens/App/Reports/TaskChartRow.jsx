import { useTranslation } from 'react-i18next';

import { AppText } from '@components/atoms/AppText';
import { ProportionBar } from '@components/atoms/ProportionBar';
import { Row } from '@components/atoms/Row';
import { AmountRow } from '@components/molecules/AmountRow';
import { useFormatters } from '@context/FormattersContext';
import { calculateMarginPercent } from '@domain/orderTotals';
import { joinDetails } from '@i18n/joinDetails';

import { getMarginColor } from '../shared/marginColor';

export const TASK_CHART_COLORS = { cost: 'outline', margin: 'chart', loss: 'error' };

/** The cost and margin segments add up to revenue. A loss extends the bar beyond it. */
function buildSegments({ revenue, margin }) {
  const marginValue = margin?.toNumber() ?? 0;
  return [
    { value: revenue.toNumber() - Math.max(marginValue, 0), color: TASK_CHART_COLORS.cost },
    { value: marginValue, color: TASK_CHART_COLORS.margin },
    { value: -marginValue, color: TASK_CHART_COLORS.loss },
  ];
}

export function TaskChartRow({ row, maxAmount }) {
  const { t } = useTranslation('reports');
  const { formatArea, formatMoney, formatPercent } = useFormatters();
  const details = [t('tasks.entryCount', { count: row.workEntryCount }), row.areaHa.gt(0) && formatArea(row.areaHa)];
  const marginPercent = row.margin && calculateMarginPercent(row);

  return (
    <AmountRow accessible title={row.taskTemplate.name} amountText={formatMoney(row.revenue)}>
      <ProportionBar segments={buildSegments(row)} maxValue={maxAmount} />
      <Row isWrapping gap="none" justify="space-between">
        <AppText variant="caption">{joinDetails(details)}</AppText>
        {row.margin && (
          <AppText variant="secondaryAmount" color={getMarginColor(row.margin)}>
            {marginPercent !== null && `${formatPercent(marginPercent)} · `}
            {formatMoney(row.margin, { isSigned: true })}
          </AppText>
        )}
      </Row>
    </AmountRow>
  );
}
