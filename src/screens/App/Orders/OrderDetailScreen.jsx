import { useTranslation } from 'react-i18next';

import { ListSkeleton } from '@components/molecules/ListSkeleton';
import { Notice } from '@components/molecules/Notice';
import { Screen } from '@components/organisms/Screen';
import { useFormatters } from '@context/FormattersContext';
import { getNextStatus, hasOrderParents } from '@domain/orderRules';
import { isOwner } from '@domain/permissions';
import { useMembership } from '@hooks/useMembership';
import { getOrderDetails } from '@hooks/useOrderDetails';
import { useAreWorkEntriesLoaded, useRecords } from '@hooks/useRecords';
import { useSyncNow } from '@hooks/useSyncStatus';

import { OrderAttributesSection } from './OrderAttributesSection';
import { OrderEntriesSection } from './OrderEntriesSection';
import { OrderFieldsSection } from './OrderFieldsSection';
import { OrderFooter } from './OrderFooter';
import { OrderOwnerActions } from './OrderOwnerActions';
import { OrderTotalsPanel } from './OrderTotalsPanel';
import { MissingRecordScreen } from '../shared/MissingRecordScreen';
import { OrderStatusPill } from '../shared/OrderStatusPill';

export function OrderDetailScreen({ route }) {
  const { t } = useTranslation('orders');
  const { formatDate } = useFormatters();
  const records = useRecords();
  const membership = useMembership();
  const areWorkEntriesLoaded = useAreWorkEntriesLoaded();
  const syncNow = useSyncNow();
  const { order, customer, taskTemplate } = getOrderDetails(records, route.params.orderId);
  if (!order || !hasOrderParents(records, order)) {
    return <MissingRecordScreen title={t('detail.title')} />;
  }

  const nextStatus = getNextStatus(order, membership);
  return (
    <Screen
      title={taskTemplate.name}
      subtitle={
        order.plannedDate
          ? t('detail.subtitle', { customer: customer.name, date: formatDate(order.plannedDate) })
          : customer.name
      }
      headerTrailing={<OrderStatusPill status={order.status} size="medium" />}
      footer={areWorkEntriesLoaded && nextStatus && <OrderFooter order={order} nextStatus={nextStatus} />}
      onRefresh={syncNow}
    >
      {Boolean(order.notes) && <Notice title={t('notes')} message={order.notes} />}
      {areWorkEntriesLoaded ? (
        <>
          <OrderTotalsPanel order={order} />
          <OrderFieldsSection order={order} />
          <OrderEntriesSection order={order} />
          <OrderAttributesSection order={order} customer={customer} taskTemplate={taskTemplate} />
          {isOwner(membership) && <OrderOwnerActions order={order} />}
        </>
      ) : (
        <ListSkeleton />
      )}
    </Screen>
  );
}
