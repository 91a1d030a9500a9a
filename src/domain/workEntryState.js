/**
 * Returns where a work entry stands on its way to the office. syncState is its result of getRecordSyncState.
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
