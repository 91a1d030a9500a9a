import { faClipboardList } from '@fortawesome/free-solid-svg-icons/faClipboardList';
import { faMagnifyingGlass } from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@components/atoms/Button';
import { FloatingButton } from '@components/atoms/FloatingButton';
import { EmptyState } from '@components/molecules/EmptyState';
import { CardList } from '@components/organisms/CardList';
import { useTheme } from '@context/ThemeContext';
import { buildOrderSections, selectOrders } from '@domain/orderList';
import { useIsOwner } from '@hooks/useMembership';
import { useToday } from '@hooks/useNow';
import { useDetailRoute, useOpenScreen } from '@hooks/useOpenScreen';
import { useTable } from '@hooks/useRecords';
import { useSyncNow } from '@hooks/useSyncStatus';

import { OrderFilterBar } from './OrderFilterBar';
import { ReviewCard } from './ReviewCard';
import { OrderRow } from '../shared/OrderRow';
import { TabScreen } from '../shared/TabScreen';

const EMPTY_FILTER = { customerId: null, orderStatus: null };

function useOrderSections({ customerId, orderStatus }) {
  const { t } = useTranslation('orders');
  const today = useToday();
  const orders = useTable('orders');
  const customers = useTable('customers');
  const taskTemplates = useTable('taskTemplates');
  const customerOrders = useMemo(
    () => selectOrders({ orders, customers, taskTemplates }, customerId),
    [orders, customers, taskTemplates, customerId],
  );
  const sections = useMemo(() => {
    const matchingOrders = orderStatus
      ? customerOrders.filter((order) => order.status === orderStatus)
      : customerOrders;
    return buildOrderSections(matchingOrders, today).map((section) => ({
      title: t(`list.sections.${section.key}`),
      items: section.orders,
    }));
  }, [customerOrders, orderStatus, today, t]);
  return { customerOrders, sections, hasOrders: orders.size > 0 };
}

export function OrderListScreen() {
  const { t } = useTranslation('orders');
  const { isWideLayout } = useTheme();
  const openScreen = useOpenScreen();
  const syncNow = useSyncNow();
  const isOwner = useIsOwner();
  const selectedOrderId = useDetailRoute()?.params?.orderId;
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const { customerOrders, sections, hasOrders } = useOrderSections(filter);
  const openOrderForm = () => openScreen('OrderEdit', { customerId: filter.customerId });

  const emptyState = hasOrders ? (
    <EmptyState icon={faMagnifyingGlass} title={t('list.noMatchesTitle')} message={t('list.noMatchesMessage')}>
      <Button label={t('list.clearFilters')} variant="tonal" onPress={() => setFilter(EMPTY_FILTER)} />
    </EmptyState>
  ) : (
    <EmptyState icon={faClipboardList} title={t('list.emptyTitle')} message={t('list.emptyMessage')}>
      <Button label={t('newOrder')} onPress={openOrderForm} />
    </EmptyState>
  );

  return (
    <TabScreen title={t('list.title')} isScrollable={false}>
      {hasOrders && <OrderFilterBar orders={customerOrders} filter={filter} onChange={setFilter} />}
      <CardList
        key={`${filter.customerId} ${filter.orderStatus}`}
        sections={sections}
        header={isOwner && !isWideLayout && sections.length > 0 && <ReviewCard />}
        emptyState={emptyState}
        renderItem={(order) => (
          <OrderRow
            order={order}
            isSelected={order.id === selectedOrderId}
            onPress={() => openScreen('OrderDetail', { orderId: order.id })}
          />
        )}
        onRefresh={syncNow}
      />
      {sections.length > 0 && <FloatingButton label={t('newOrder')} onPress={openOrderForm} />}
    </TabScreen>
  );
}
