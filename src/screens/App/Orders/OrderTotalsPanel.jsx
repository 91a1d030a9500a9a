import { useTranslation } from 'react-i18next';

import { AppText } from '@components/atoms/AppText';
import { Card } from '@components/atoms/Card';
import { Column } from '@components/atoms/Column';
import { FigureRow } from '@components/molecules/FigureRow';
import { useFormatters } from '@context/FormattersContext';
import { calculateMarginPercent, getCountedWorkEntries } from '@domain/orderTotals';
import { calculateCostsByCategory, calculateTotals } from '@domain/pricing';
import { useCanViewCosts } from '@hooks/useMembership';
import { useRecords } from '@hooks/useRecords';
import { joinDetails } from '@i18n/joinDetails';

import { CostSplit } from './CostSplit';
import { styles } from './OrderTotalsPanel.styles';
import { getMarginColor } from '../shared/marginColor';

export function OrderTotalsPanel({ order }) {
  const { t } = useTranslation('orders');
  const { formatMoney, formatPercent } = useFormatters();
  const records = useRecords();
  const canViewCosts = useCanViewCosts();
  const workEntries = getCountedWorkEntries(records, order);
  const submittedCount = workEntries.filter((workEntry) => workEntry.status === 'submitted').length;
  const totals = calculateTotals(records, workEntries);
  const isEmpty = workEntries.length === 0;
  const hasCosts = canViewCosts && totals.cost !== null && !isEmpty;

  function listCostFigures() {
    const marginPercent = calculateMarginPercent(totals);
    const marginLabel = joinDetails([t('money.margin'), marginPercent !== null && formatPercent(marginPercent)]);
    return [
      { label: t('money.cost'), value: formatMoney(totals.cost) },
      {
        label: marginLabel,
        value: formatMoney(totals.margin, { isSigned: true }),
        color: getMarginColor(totals.margin),
      },
    ];
  }

  return (
    <Card>
      <Column gap="sm" style={styles.revenue}>
        <Column accessible aria-label={`${t('money.revenue')}: ${formatMoney(totals.revenue)}`}>
          <AppText variant="caption">{t('money.revenue')}</AppText>
          <AppText variant="display" color={isEmpty ? 'onSurfaceVariant' : 'onSurface'}>
            {formatMoney(totals.revenue)}
          </AppText>
        </Column>
        {isEmpty && <AppText variant="caption">{t('totals.empty')}</AppText>}
        {submittedCount > 0 && (
          <AppText variant="caption" color="info">
            {t('totals.unreviewed', { count: submittedCount })}
          </AppText>
        )}
        {hasCosts && <CostSplit totals={totals} costsByCategory={calculateCostsByCategory(records, workEntries)} />}
      </Column>
      {hasCosts && <FigureRow figures={listCostFigures()} />}
    </Card>
  );
}
