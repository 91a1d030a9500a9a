import { useShallow } from 'zustand/react/shallow';

import { joinDetails } from '@i18n/joinDetails';

import { useRecordsSelector } from './useRecords';

/** Returns an order with its customer and task template, each undefined until it is pulled, and "Task · Customer". */
export function getOrderDetails(records, orderId) {
  const order = records.orders.get(orderId);
  const customer = records.customers.get(order?.customerId);
  const taskTemplate = records.taskTemplates.get(order?.taskTemplateId);
  return { order, customer, taskTemplate, title: joinDetails([taskTemplate?.name, customer?.name]) };
}

export function useOrderDetails(orderId) {
  return useRecordsSelector(useShallow((records) => getOrderDetails(records, orderId)));
}
