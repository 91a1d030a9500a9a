import { useTranslation } from 'react-i18next';

import { buildOrderSections, selectOrders } from '@domain/orderList';
import { useToday } from '@hooks/useNow';
import { useOpenScreen } from '@hooks/useOpenScreen';
import { useRecords } from '@hooks/useRecords';

import { PagedSection } from './PagedSection';
import { OrderRow } from '../shared/OrderRow';

/** The customer's orders in the sequence of the order list: unfinished ones first, then the latest. */
export function CustomerOrdersSection({ customer }) {
  const { t } = useTranslation('customers');
  const openScreen = useOpenScreen();
  const records = useRecords();
  const today = useToday();
  const orders = buildOrderSections(selectOrders(records, customer.id), today).flatMap((section) => section.orders);
  const addAction = {
    label: t('detail.newOrder'),
    onPress: () => openScreen('OrderEdit', { customerId: customer.id }),
  };

  return (
    <PagedSection
      title={t('detail.orders')}
      action={!customer.archived && addAction}
      items={orders}
      renderItem={(order) => (
        <OrderRow
          key={order.id}
          order={order}
          isCustomerHidden
          onPress={() => openScreen('OrderDetail', { orderId: order.id })}
        />
      )}
      emptyMessage={t('detail.noOrders')}
    />
  );
}
