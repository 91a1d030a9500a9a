import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@components/atoms/AppText';
import { useFormatters } from '@context/FormattersContext';
import { calculateOrderTotals } from '@domain/orderTotals';
import { useCanViewCosts } from '@hooks/useMembership';
import { useAreWorkEntriesLoaded, useRecords } from '@hooks/useRecords';

import { getMarginColor } from './marginColor';

/** The revenue and margin in an order's row. Each row prices itself, so a list prices only what it renders. */
export function OrderAmounts({ order }) {
  const { t } = useTranslation('orders');
  const { formatMoney } = useFormatters();
  const records = useRecords();
  const areWorkEntriesLoaded = useAreWorkEntriesLoaded();
  const canViewCosts = useCanViewCosts();
  const totals = useMemo(() => calculateOrderTotals(records, order), [records, order]);

  if (totals === null) {
    return (
      <AppText variant="caption" align="right">
        {areWorkEntriesLoaded ? t('row.noEntries') : '–'}
      </AppText>
    );
  }
  return (
    <>
      <AppText variant="amount">{formatMoney(totals.revenue)}</AppText>
      {canViewCosts && totals.margin && (
        <AppText variant="secondaryAmount" color={getMarginColor(totals.margin)}>
          {formatMoney(totals.margin, { isSigned: true })}
        </AppText>
      )}
    </>
  );
}
