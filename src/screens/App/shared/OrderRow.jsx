import { AppText } from '@components/atoms/AppText';
import { Row } from '@components/atoms/Row';
import { ListRow } from '@components/molecules/ListRow';
import { useFormatters } from '@context/FormattersContext';
import { getCountedWorkEntries } from '@domain/orderTotals';
import { sumAreas } from '@domain/workedArea';
import { useRecords } from '@hooks/useRecords';
import { joinDetails } from '@i18n/joinDetails';

import { OrderAmounts } from './OrderAmounts';
import { styles } from './OrderRow.styles';
import { OrderStatusPill } from './OrderStatusPill';

/** With isCustomerHidden, the task is the title and the worked area takes its place. */
export function OrderRow({ order, isCustomerHidden = false, ...rowProps }) {
  const { formatArea, formatDate } = useFormatters();
  const records = useRecords();
  const taskName = records.taskTemplates.get(order.taskTemplateId)?.name;
  const dateText = order.plannedDate && formatDate(order.plannedDate);
  const areaHa = sumAreas(getCountedWorkEntries(records, order));
  const details = isCustomerHidden ? [dateText, areaHa.gt(0) && formatArea(areaHa)] : [taskName, dateText];

  return (
    <ListRow
      title={isCustomerHidden ? taskName : records.customers.get(order.customerId)?.name}
      value={<OrderAmounts order={order} />}
      {...rowProps}
    >
      <Row isWrapping style={styles.details}>
        <OrderStatusPill status={order.status} />
        <AppText variant="secondary" numberOfLines={2}>
          {joinDetails(details)}
        </AppText>
      </Row>
    </ListRow>
  );
}
