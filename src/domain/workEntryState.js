/**
 * Returns where a work entry stands on its way to the office. syncItems are the queued items of that entry.
 *
 * @returns {'conflict' | 'failed' | 'draft' | 'returned' | 'pending' | 'received' | 'accepted'}
 */
export function getWorkEntryState({ status, reviewNote }, syncItems = []) {
  const blockedItem = syncItems.find((syncItem) => syncItem.status !== 'pending');
  if (blockedItem) {
    return blockedItem.status;
  }
  if (status === 'draft') {
    return reviewNote ? 'returned' : 'draft';
  }
  if (status === 'submitted') {
    return syncItems.length > 0 ? 'pending' : 'received';
  }
  return 'accepted';
}
