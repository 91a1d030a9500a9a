import { useTranslation } from 'react-i18next';

import { useFormatters } from '@context/FormattersContext';
import { calculatePriceLines, getPricingLookups, sumTotals } from '@domain/pricing';
import { useCanViewCosts } from '@hooks/useMembership';
import { useRecords } from '@hooks/useRecords';
import { joinDetails } from '@i18n/joinDetails';

import { useTimeLineTexts } from './useTimeLineTexts';

/** Returns the texts of a price breakdown. In a row, `cost` and `revenue` are null where they are zero or hidden. */
export function usePriceRows(workEntry) {
  const { t } = useTranslation('record');
  const { formatArea, formatDuration, formatMoney, formatQuantity, formatRate } = useFormatters();
  const { formatSpan, formatPause } = useTimeLineTexts();
  const priceLines = calculatePriceLines(workEntry, getPricingLookups(useRecords(), workEntry));
  const totals = sumTotals(priceLines);
  const hasCosts = useCanViewCosts() && totals.cost !== null;

  function formatLineQuantity({ quantity, unit }) {
    if (unit === 'minute') {
      return formatDuration(quantity);
    }
    return unit === 'ha' ? formatArea(quantity) : formatQuantity(quantity, unit);
  }

  function formatLineRate({ category, unit, billingRate }) {
    if (Number(billingRate) === 0) {
      return category === 'task' ? t('price.noPrice') : '';
    }
    return formatRate(billingRate, unit === 'minute' ? 'hour' : unit);
  }

  function formatLineTimes({ category, line }) {
    const isTimeLine = category === 'staff' || category === 'machine';
    return isTimeLine ? joinDetails([formatSpan(line, workEntry.date), formatPause(line)]) : '';
  }

  function formatNonZero(amount) {
    return amount.eq(0) ? null : formatMoney(amount);
  }

  return {
    hasCosts,
    rows: priceLines.map((priceLine) => ({
      id: priceLine.id,
      item: priceLine.record.name,
      times: formatLineTimes(priceLine),
      rate: formatLineRate(priceLine),
      detail: joinDetails([formatLineTimes(priceLine), formatLineRate(priceLine)]),
      quantity: formatLineQuantity(priceLine),
      cost: hasCosts ? formatNonZero(priceLine.cost) : null,
      revenue: formatNonZero(priceLine.revenue),
    })),
    totalRow: {
      item: t('price.total'),
      detail: '',
      quantity: '',
      cost: hasCosts ? formatMoney(totals.cost) : null,
      revenue: formatMoney(totals.revenue),
    },
  };
}
