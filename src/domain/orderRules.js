import { AppError } from './AppError';
import { isOwner } from './permissions';
import { getWorkEntriesByOrderId } from './recordIndexes';

/** The statuses of an order, in the sequence of its steps. */
export const ORDER_STATUSES = ['open', 'in_progress', 'done', 'invoiced'];

/** Returns whether order has targetStatus or a later one. */
export function hasReachedStatus(order, targetStatus) {
  return ORDER_STATUSES.indexOf(order.status) >= ORDER_STATUSES.indexOf(targetStatus);
}

export function isUnfinished(order) {
  return !hasReachedStatus(order, 'done');
}

/** Returns the status to which membership may advance order, or null. */
export function getNextStatus(order, membership) {
  const nextStatus = ORDER_STATUSES[ORDER_STATUSES.indexOf(order.status) + 1] ?? null;
  return nextStatus === 'invoiced' && !isOwner(membership) ? null : nextStatus;
}

/** Returns the status to which membership may step order back, or null. */
export function getPreviousStatus(order, membership) {
  return isOwner(membership) ? (ORDER_STATUSES[ORDER_STATUSES.indexOf(order.status) - 1] ?? null) : null;
}

export function getOrderWorkEntries(records, orderId) {
  return getWorkEntriesByOrderId(records.workEntries).get(orderId) ?? [];
}

export function getOrderWorkEntriesWithStatus(records, orderId, workEntryStatus) {
  return getOrderWorkEntries(records, orderId).filter((workEntry) => workEntry.status === workEntryStatus);
}

export function canDeleteOrder(records, order) {
  return order.status === 'open' && getOrderWorkEntries(records, order.id).length === 0;
}

/** Returns whether customerId and taskTemplateId are fixed, because accepted work was priced with them. */
export function hasFixedAttributes(records, order) {
  return getOrderWorkEntriesWithStatus(records, order.id, 'accepted').length > 0;
}

/** Throws if order has submitted work entries, which an invoice would leave out. */
export function checkInvoiceable(records, order) {
  const count = getOrderWorkEntriesWithStatus(records, order.id, 'submitted').length;
  if (count > 0) {
    const message = `order id=${order.id} has ${count} work entries with status=submitted`;
    throw new AppError('orders:errors.hasSubmittedEntries', message, { count });
  }
}

/** Throws if order is invoiced, which fixes its accepted work. */
export function checkNotInvoiced(order) {
  if (order.status === 'invoiced') {
    throw new AppError('orders:errors.invoiced', `order id=${order.id} has status=invoiced`);
  }
}

/** Returns whether the customer and the task template of order have been pulled. */
export function hasOrderParents({ customers, taskTemplates }, order) {
  return customers.has(order.customerId) && taskTemplates.has(order.taskTemplateId);
}
