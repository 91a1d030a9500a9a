import memoize from 'memoize-one';

import { groupBy } from './collections';

const STATUSES_BY_PRIORITY = ['conflict', 'failed', 'pending'];

/** Returns a Map from record id to that record's sync items, in queue order. */
export const getSyncItemsByRecordId = memoize((syncItems) => groupBy(syncItems, (syncItem) => syncItem.recordId));

/** Returns the status of highest priority among the sync items of a record, or null if it has none. */
export function getRecordSyncState(syncItems, recordId) {
  const recordItems = getSyncItemsByRecordId(syncItems).get(recordId) ?? [];
  return STATUSES_BY_PRIORITY.find((status) => recordItems.some((syncItem) => syncItem.status === status)) ?? null;
}

/** Returns `{ pending, failed, conflict }`. A record with several sync items counts once. */
export const countRecordsBySyncState = memoize((syncItems) => {
  const counts = { pending: 0, failed: 0, conflict: 0 };
  for (const recordId of getSyncItemsByRecordId(syncItems).keys()) {
    counts[getRecordSyncState(syncItems, recordId)] += 1;
  }
  return counts;
});

export function countUnsentRecords(syncItems) {
  return getSyncItemsByRecordId(syncItems).size;
}

/** Returns the state that the error of the last sync cycle stands for, or null if there was none. */
export function getErrorState(lastErrorCode) {
  if (!lastErrorCode) {
    return null;
  }
  return lastErrorCode === 'network_error' ? 'offline' : 'unreachable';
}

/** Reduces the sync status to the one state that matters most, with the number of records in that state. */
export function getSyncSummary({ syncItems, lastSyncAt, lastErrorCode }) {
  const { pending, failed, conflict } = countRecordsBySyncState(syncItems);
  if (failed + conflict > 0) {
    return { state: 'attention', count: failed + conflict };
  }
  if (pending > 0) {
    return { state: 'pending', count: pending };
  }
  return { state: getErrorState(lastErrorCode) ?? (lastSyncAt ? 'synced' : 'syncing'), count: 0 };
}
