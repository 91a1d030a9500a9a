import { hasReachedStatus } from '@domain/orderRules';

export function buildOrderChange(recordId, payload, baseRecord) {
  return { table: 'orders', recordId, op: 'upsert', payload, baseRecord };
}

/** Returns the changes that advance order to targetStatus: none if it is already that far. */
export function buildForwardSteps(order, targetStatus) {
  return hasReachedStatus(order, targetStatus) ? [] : [buildOrderChange(order.id, { status: targetStatus })];
}
