import { useTranslation } from 'react-i18next';

import { Column } from '@components/atoms/Column';
import { ProportionBar } from '@components/atoms/ProportionBar';
import { ChartLegend } from '@components/molecules/ChartLegend';
import { useFormatters } from '@context/FormattersContext';

const CATEGORY_COLORS = { staff: 'chartStaff', machine: 'chartMachine', consumable: 'chartConsumable' };

/** Shows how revenue divides into the cost categories and the margin. */
export function CostSplit({ totals, costsByCategory }) {
  const { t } = useTranslation('orders');
  const { formatMoney } = useFormatters();
  const segments = [
    ...Object.entries(costsByCategory).map(([category, cost]) => ({
      label: `${t(`totals.${category}`)} ${formatMoney(cost)}`,
      value: cost.toNumber(),
      color: CATEGORY_COLORS[category],
    })),
    { label: t('money.margin'), value: totals.margin.toNumber(), color: 'chart' },
  ].filter((segment) => segment.value > 0);

  return (
    <Column gap="xs">
      <ProportionBar segments={segments} maxValue={Math.max(totals.revenue.toNumber(), totals.cost.toNumber())} />
      <ChartLegend items={segments} />
    </Column>
  );
}
