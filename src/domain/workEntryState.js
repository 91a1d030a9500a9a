/** Returns whether workEntry counts towards totals, areas and reports. */
export function isCounted(workEntry) {
  return workEntry.status !== 'draft';
}

/**
 * Returns the combined review and sync state of a work entry. syncState is its result of getRecordSyncState.
 *
 * @returns {'conflict' | 'failed' | 'draft' | 'returned' | 'pending' | 'received' | 'accepted'}
 */
export function getWorkEntryState({ status, reviewNote }, syncState) {
  if (syncState === 'failed' || syncState === 'conflict') {
    return syncState;
  }
  if (status === 'draft') {
    return reviewNote ? 'returned' : 'draft';
  }
  if (status === 'submitted') {
    return syncState ?? 'received';
  }
  return 'accepted';
}
