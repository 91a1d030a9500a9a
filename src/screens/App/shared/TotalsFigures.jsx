import { useTranslation } from 'react-i18next';

import { FigureRow } from '@components/molecules/FigureRow';
import { useFormatters } from '@context/FormattersContext';
import { useCanViewCosts } from '@hooks/useMembership';

import { getMarginColor } from './marginColor';

/** Revenue and, for a user who may see them, cost and margin. */
export function TotalsFigures({ totals: { revenue, cost, margin }, decimalPlaces }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const canViewCosts = useCanViewCosts();
  const figures = [{ label: t('money.revenue'), value: formatMoney(revenue, { decimalPlaces }) }];
  if (canViewCosts && cost !== null) {
    figures.push(
      { label: t('money.cost'), value: formatMoney(cost, { decimalPlaces }) },
      {
        label: t('money.margin'),
        value: formatMoney(margin, { decimalPlaces, isSigned: true }),
        color: getMarginColor(margin),
      },
    );
  }
  return <FigureRow figures={figures} />;
}
