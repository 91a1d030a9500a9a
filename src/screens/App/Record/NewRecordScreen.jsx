import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@components/molecules/Notice';
import { SegmentedControl } from '@components/molecules/SegmentedControl';
import { Screen } from '@components/organisms/Screen';
import { orderSchema } from '@domain/schemas/orderSchema';
import { listUnfinishedOrders } from '@domain/workLists';
import { useDiscardGuard } from '@hooks/useDiscardGuard';
import { useForm } from '@hooks/useForm';
import { useToday } from '@hooks/useNow';
import { useRecord, useRecords } from '@hooks/useRecords';
import { useRepository } from '@hooks/useRepository';
import { joinDetails } from '@i18n/joinDetails';
import { createOrderRepository } from '@repositories/orderRepository';
import { sizes } from '@themes/layout';

import { NewRecordButtons } from './newRecord/NewRecordButtons';
import { OrderChoiceList } from './newRecord/OrderChoiceList';
import { OrderInputs } from '../Orders/OrderInputs';

const ORDER_SOURCES = ['existingOrder', 'newOrder'];

/** Picks or creates the order to record on. The parameters narrow the choice to an order, a customer or a field. */
export function NewRecordScreen({ route }) {
  const { orderId, customerId = null, fieldId } = route.params ?? {};
  const { t } = useTranslation('record');
  const records = useRecords();
  const routeOrder = useRecord('orders', orderId);
  const today = useToday();
  const { createOrder } = useRepository(createOrderRepository);
  const orderCustomerId = routeOrder?.customerId ?? customerId;
  const orders = [...new Set([routeOrder, ...listUnfinishedOrders(records, orderCustomerId)])].filter(Boolean);
  const [orderSource, setOrderSource] = useState(orders.length > 0 ? 'existingOrder' : 'newOrder');
  const [selectedOrderId, setSelectedOrderId] = useState(orders.length === 1 ? orders[0].id : orderId);
  const isNewOrder = orderSource === 'newOrder';
  const beginEntryRef = useRef(null);

  const form = useForm({
    initialValues: {
      customerId: orderCustomerId,
      taskTemplateId: null,
      fieldIds: fieldId ? [fieldId] : [],
      plannedDate: today,
      notes: null,
    },
    schema: orderSchema,
    async onSubmit(attributes) {
      const createdOrderId = await createOrder(attributes);
      // If the entry is cancelled or fails, the next tap must use this order instead of creating another.
      setSelectedOrderId(createdOrderId);
      setOrderSource('existingOrder');
      await beginEntryRef.current({ orderId: createdOrderId });
    },
  });
  useDiscardGuard(isNewOrder && form.dirty && !form.isSubmitting);

  function handleBegin(beginEntry) {
    beginEntryRef.current = beginEntry;
    return isNewOrder ? form.submitForm() : beginEntry({ orderId: selectedOrderId, fieldId });
  }

  const sourceControl = (
    <SegmentedControl
      label={t('newRecord.source')}
      options={ORDER_SOURCES.map((source) => ({ value: source, label: t(`newRecord.${source}`) }))}
      value={orderSource}
      onChange={setOrderSource}
    />
  );
  return (
    <Screen
      title={t('home.newRecord')}
      subtitle={joinDetails([records.fields.get(fieldId)?.name, records.customers.get(orderCustomerId)?.name])}
      maxWidth={sizes.formWidth}
      isScrollable={isNewOrder}
      footer={
        <>
          {isNewOrder && Boolean(form.errorMessage) && <Notice tone="error" message={form.errorMessage} />}
          <NewRecordButtons isDisabled={!isNewOrder && !selectedOrderId} onBegin={handleBegin} />
        </>
      }
    >
      {isNewOrder ? (
        <>
          {sourceControl}
          <OrderInputs form={form} />
        </>
      ) : (
        <OrderChoiceList
          header={sourceControl}
          orders={orders}
          selectedOrderId={selectedOrderId}
          onSelect={setSelectedOrderId}
          onCreateOrder={() => setOrderSource('newOrder')}
        />
      )}
    </Screen>
  );
}
