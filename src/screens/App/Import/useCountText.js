import { useTranslation } from 'react-i18next';

import { useFormatters } from '@context/FormattersContext';

/** Returns translateCount(key, count, totalCount?), for texts with `formattedCount` and `formattedTotal`. */
export function useCountText() {
  const { t } = useTranslation('imports');
  const { formatNumber } = useFormatters();

  return (key, count, totalCount = count) =>
    t(key, { count, formattedCount: formatNumber(count), formattedTotal: formatNumber(totalCount) });
}
