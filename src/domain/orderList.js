import { groupBy } from './collections';
import { hasOrderParents } from './orderRules';
import { getOrdersByCustomerId } from './recordIndexes';

function getSectionKey({ plannedDate, status: orderStatus }, today) {
  if (plannedDate === today) {
    return 'today';
  }
  if (orderStatus === 'done' || orderStatus === 'invoiced') {
    return 'finished';
  }
  if (plannedDate === null) {
    return 'unplanned';
  }
  return plannedDate < today ? 'overdue' : 'upcoming';
}

// Without a JIT, a comparator and flatMap are slow per order. Sorting the distinct dates and concat avoid both.
function sortByPlannedDate(orders, { isDescending }) {
  const ordersByDate = groupBy(orders, (order) => order.plannedDate ?? '');
  const dates = [...ordersByDate.keys()].sort();
  const groups = (isDescending ? dates.reverse() : dates).map((date) => ordersByDate.get(date));
  return [].concat(...groups);
}

/** Returns the orders of customerId, or all orders if it is null, except those whose parents have not arrived. */
export function selectOrders(records, customerId) {
  const { orders } = records;
  const candidates = customerId === null ? [...orders.values()] : (getOrdersByCustomerId(orders).get(customerId) ?? []);
  return candidates.filter((order) => hasOrderParents(records, order));
}

export function selectUninvoicedOrders(records) {
  return [...records.orders.values()].filter((order) => order.status !== 'invoiced' && hasOrderParents(records, order));
}

/** Returns the orders that can take a work entry of sourceOrder: its customer's first, each group newest first. */
export function selectMoveTargets(records, sourceOrder) {
  const otherOrders = selectUninvoicedOrders(records).filter((order) => order.id !== sourceOrder.id);
  const orders = sortByPlannedDate(otherOrders, { isDescending: true });
  return [
    ...orders.filter((order) => order.customerId === sourceOrder.customerId),
    ...orders.filter((order) => order.customerId !== sourceOrder.customerId),
  ];
}

export function countOrdersByStatus(orders) {
  const counts = { open: 0, in_progress: 0, done: 0, invoiced: 0 };
  for (const order of orders) {
    counts[order.status] += 1;
  }
  return counts;
}

/** Returns the non-empty sections of the order list as `{ key, orders }`, each sorted from today outwards. */
export function buildOrderSections(orders, today) {
  const ordersBySection = groupBy(orders, (order) => getSectionKey(order, today));
  return ['today', 'overdue', 'upcoming', 'unplanned', 'finished']
    .filter((key) => ordersBySection.has(key))
    .map((key) => ({ key, orders: sortByPlannedDate(ordersBySection.get(key), { isDescending: key !== 'upcoming' }) }));
}
