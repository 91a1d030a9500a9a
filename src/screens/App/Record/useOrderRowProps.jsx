import { faClipboardList } from '@fortawesome/free-solid-svg-icons/faClipboardList';

import { FieldThumbnail } from '@components/atoms/FieldThumbnail';
import { useFormatters } from '@context/FormattersContext';
import { findByIds } from '@domain/collections';
import { sumAreas } from '@domain/workedArea';
import { useOrderDetails } from '@hooks/useOrderDetails';
import { useTable } from '@hooks/useRecords';
import { joinDetails } from '@i18n/joinDetails';

/** Returns the ListRow props that show a driver an order: its first field, customer, task, area and lastDetail. */
export function useOrderRowProps(order, lastDetail) {
  const { formatArea } = useFormatters();
  const { customer, taskTemplate } = useOrderDetails(order.id);
  const fields = findByIds(useTable('fields'), order.fieldIds);

  return {
    title: customer?.name,
    subtitle: joinDetails([taskTemplate?.name, fields.length > 0 && formatArea(sumAreas(fields)), lastDetail]),
    leading: <FieldThumbnail boundary={fields[0]?.boundary} fallbackIcon={faClipboardList} />,
  };
}
