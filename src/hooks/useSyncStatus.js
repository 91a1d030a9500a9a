import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useWorkspace } from '@context/WorkspaceContext';
import { getRecordSyncState, getSyncSummary } from '@domain/syncStates';

/** Selects from `{ syncItems, deliveries, isSyncing, lastSyncAt, lastErrorCode, pulledRecordCount }`. */
export function useSyncStatus(selector) {
  return useStore(useWorkspace().syncStatusStore, selector);
}

/** Returns `{ state, count }` for the status pill. */
export function useSyncSummary() {
  return useSyncStatus(useShallow(getSyncSummary));
}

/** Returns "pending", "failed" or "conflict" while the queue holds an item of the record, and null otherwise. */
export function useRecordSyncState(recordId) {
  return useSyncStatus(({ syncItems }) => getRecordSyncState(syncItems, recordId));
}

/** Returns the function that pull to refresh calls. Sample mode has none. */
export function useSyncNow() {
  return useWorkspace().syncEngine?.syncNow;
}
