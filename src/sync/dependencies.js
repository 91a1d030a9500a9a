import memoize from 'memoize-one';

import { getSyncItemsByRecordId } from '@domain/syncStates';

import { listReferencedIds } from './references';
import { isCreate } from './syncItems';

/** @typedef {import('./syncItems').SyncItem} SyncItem */

const getCreatesByRecordId = memoize(
  (syncItems) => new Map(syncItems.filter(isCreate).map((syncItem) => [syncItem.recordId, syncItem])),
);

/** Lists the queued creates of the records that syncItem's payload references. */
export function listParentCreates(syncItems, syncItem) {
  const createsByRecordId = getCreatesByRecordId(syncItems);
  return listReferencedIds(syncItem.payload).flatMap((id) => createsByRecordId.get(id) ?? []);
}

/** Lists the items of other records that cannot be sent without syncItem. Only a create has any. */
export function listChildItems(syncItems, syncItem) {
  return isCreate(syncItem)
    ? syncItems.filter(({ payload }) => listReferencedIds(payload).includes(syncItem.recordId))
    : [];
}

/**
 * Returns why a pending item is held back, or null if it only needs a connection.
 *
 * @returns {{ code: 'record_failed' | 'record_conflict' | 'parent_unconfirmed', blockingItem: SyncItem } | null}
 */
export function getWaitingReason(syncItems, syncItem) {
  if (syncItem.status !== 'pending') {
    return null;
  }
  const recordItems = getSyncItemsByRecordId(syncItems).get(syncItem.recordId) ?? [];
  for (const recordItem of recordItems.filter(({ sequence }) => sequence <= syncItem.sequence)) {
    if (recordItem.status !== 'pending') {
      return { code: recordItem.status === 'failed' ? 'record_failed' : 'record_conflict', blockingItem: recordItem };
    }
    const [parentCreate] = listParentCreates(syncItems, recordItem);
    if (parentCreate) {
      return { code: 'parent_unconfirmed', blockingItem: parentCreate };
    }
  }
  return null;
}
