import { hasReachedStatus } from '@domain/orderRules';

import { buildUpsert } from './changes';

/** Returns the changes that advance order to targetStatus: none if it is already that far. */
export function buildForwardSteps(order, targetStatus) {
  return hasReachedStatus(order, targetStatus) ? [] : [buildUpsert('orders', order.id, { status: targetStatus })];
}
