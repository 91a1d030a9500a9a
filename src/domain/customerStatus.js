import memoize from 'memoize-one';

import { getOrdersByCustomerId } from './recordIndexes';

const DUE_ORDER_STATUSES = ['in_progress', 'open', 'done'];

/** In order of precedence. `idle` means that nothing is due: every order is invoiced, or there is none. */
export const CUSTOMER_STATUSES = ['archived', ...DUE_ORDER_STATUSES, 'idle'];

function getCustomerStatus(customer, orders = []) {
  if (customer.archived) {
    return 'archived';
  }
  return DUE_ORDER_STATUSES.find((status) => orders.some((order) => order.status === status)) ?? 'idle';
}

/** Returns a Map from customer id to one of CUSTOMER_STATUSES. */
export const getCustomerStatusById = memoize((customers, orders) => {
  const ordersByCustomerId = getOrdersByCustomerId(orders);
  return new Map(
    Array.from(customers, ([id, customer]) => [id, getCustomerStatus(customer, ordersByCustomerId.get(id))]),
  );
});
