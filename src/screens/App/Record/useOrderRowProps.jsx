import { faClipboardList } from '@fortawesome/free-solid-svg-icons/faClipboardList';
import { useTranslation } from 'react-i18next';

import { FieldThumbnail } from '@components/atoms/FieldThumbnail';
import { useFormatters } from '@context/FormattersContext';
import { calculateOrderProgress } from '@domain/orderTotals';
import { sumAreas } from '@domain/workedArea';
import { useOrderDetails } from '@hooks/useOrderDetails';
import { useRecords } from '@hooks/useRecords';
import { joinDetails } from '@i18n/joinDetails';

/** Returns the ListRow props that show a worker an order: its first field, customer, task, area and lastDetail. */
export function useOrderRowProps(order, lastDetail) {
  const { t } = useTranslation('record');
  const { formatArea, formatNumber } = useFormatters();
  const { customer, taskTemplate } = useOrderDetails(order.id);
  const { fields, workedAreaHa } = calculateOrderProgress(useRecords(), order);
  const area = formatArea(sumAreas(fields));
  const areaText = workedAreaHa.eq(0)
    ? area
    : t('home.areaProgress', { workedArea: formatNumber(workedAreaHa, 2, 2), area });

  return {
    title: customer?.name,
    subtitle: joinDetails([taskTemplate?.name, fields.length > 0 && areaText, lastDetail]),
    leading: <FieldThumbnail boundary={fields[0]?.boundary} fallbackIcon={faClipboardList} />,
  };
}
