import memoize from 'memoize-one';

import { compareStrings, findByIds } from './collections';
import { getOrdersByCustomerId } from './recordIndexes';

/** Returns the Set of ids of the templates of orders, and of the templates that those were copied from. */
function collectTaskTemplateIds(orders, taskTemplates) {
  const taskTemplateIds = new Set();
  for (const order of orders) {
    let taskTemplateId = order.taskTemplateId;
    while (taskTemplateId && !taskTemplateIds.has(taskTemplateId)) {
      taskTemplateIds.add(taskTemplateId);
      taskTemplateId = taskTemplates.get(taskTemplateId)?.parentId;
    }
  }
  return taskTemplateIds;
}

/** Returns a Map from the id of each customer with an order to the Set of template ids that it matches. */
export const getTaskTemplateIdsByCustomerId = memoize(
  (orders, taskTemplates) =>
    new Map(
      Array.from(getOrdersByCustomerId(orders), ([customerId, customerOrders]) => [
        customerId,
        collectTaskTemplateIds(customerOrders, taskTemplates),
      ]),
    ),
);

/** Returns the task templates that a customer matches, those of its latest planned orders first. */
export function listCustomerTaskTemplates({ orders, taskTemplates }, customerId) {
  const sortedOrders = [...(getOrdersByCustomerId(orders).get(customerId) ?? [])].sort((first, second) =>
    compareStrings(second.plannedDate ?? '', first.plannedDate ?? ''),
  );
  return findByIds(taskTemplates, [...collectTaskTemplateIds(sortedOrders, taskTemplates)]);
}
