import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { orderSchema } from '@domain/schemas/orderSchema';
import { useForm } from '@hooks/useForm';
import { useToday } from '@hooks/useNow';
import { useRecord } from '@hooks/useRecords';
import { useRepository } from '@hooks/useRepository';
import { createOrderRepository } from '@repositories/orderRepository';

import { OrderInputs } from './OrderInputs';
import { FormScreen } from '../shared/FormScreen';

export function OrderEditScreen({ route }) {
  const { orderId, customerId = null } = route.params ?? {};
  const { t } = useTranslation('orders');
  const navigation = useNavigation();
  const today = useToday();
  const orderRepository = useRepository(createOrderRepository);
  const [baseRecord] = useState(useRecord('orders', orderId));
  const form = useForm({
    initialValues: baseRecord ?? { customerId, taskTemplateId: null, fieldIds: [], plannedDate: today, notes: null },
    schema: orderSchema,
    async onSubmit(attributes) {
      if (baseRecord) {
        await orderRepository.updateOrder(baseRecord, attributes);
        navigation.goBack();
      } else {
        navigation.replace('OrderDetail', { orderId: await orderRepository.createOrder(attributes) });
      }
    },
  });

  return (
    <FormScreen
      title={t(baseRecord ? 'detail.editOrder' : 'newOrder')}
      submitLabel={t(baseRecord ? 'actions.save' : 'form.create')}
      form={form}
    >
      <OrderInputs form={form} order={baseRecord} />
    </FormScreen>
  );
}
