import memoize from 'memoize-one';

import { getOrdersByCustomerId } from './recordIndexes';

/** Returns the Set of ids of the templates that a customer has orders of, and of those that they were copied from. */
export function collectTaskTemplateIds({ orders, taskTemplates }, customerId) {
  const taskTemplateIds = new Set();
  for (const order of getOrdersByCustomerId(orders).get(customerId) ?? []) {
    let taskTemplateId = order.taskTemplateId;
    while (taskTemplateId && !taskTemplateIds.has(taskTemplateId)) {
      taskTemplateIds.add(taskTemplateId);
      taskTemplateId = taskTemplates.get(taskTemplateId)?.parentId;
    }
  }
  return taskTemplateIds;
}

/** Returns a Map from the id of each customer with an order to its collectTaskTemplateIds. */
export const getTaskTemplateIdsByCustomerId = memoize(
  (orders, taskTemplates) =>
    new Map(
      Array.from(getOrdersByCustomerId(orders).keys(), (customerId) => [
        customerId,
        collectTaskTemplateIds({ orders, taskTemplates }, customerId),
      ]),
    ),
);
