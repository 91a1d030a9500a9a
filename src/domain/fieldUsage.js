import { compareStrings } from './collections';
import { isUnfinished } from './orderRules';
import { getOrdersByCustomerId } from './recordIndexes';

const STATUSES_BY_PRIORITY = ['in_progress', 'open'];
const LATEST_DATE = '9999-12-31';

function comparePriority(first, second) {
  return (
    STATUSES_BY_PRIORITY.indexOf(first.status) - STATUSES_BY_PRIORITY.indexOf(second.status) ||
    compareStrings(first.plannedDate ?? LATEST_DATE, second.plannedDate ?? LATEST_DATE)
  );
}

/** Returns the unfinished orders that include field: those in progress first, then by planned date. */
export function findUnfinishedOrders(ordersById, field) {
  return (getOrdersByCustomerId(ordersById).get(field.customerId) ?? [])
    .filter((order) => isUnfinished(order) && order.fieldIds.includes(field.id))
    .sort(comparePriority);
}

export function isFieldInUse({ orders, workEntries }, fieldId) {
  return [...orders.values(), ...workEntries.values()].some(({ fieldIds }) => fieldIds.includes(fieldId));
}
