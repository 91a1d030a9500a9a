import { applyPatch, createPatch, isEmptyPatch, revertPatch } from './patches';
import { toPayload } from './recordAttributes';

/** For each kind of queued item, the kinds of later item that coalesce into it. */
const COALESCING_KINDS = {
  create: ['update', 'orderStep', 'delete'],
  update: ['update', 'delete'],
  orderStep: ['orderStep'],
};

export function canCoalesce(earlierItem, laterItem) {
  if (!COALESCING_KINDS[earlierItem.kind]?.includes(laterItem.kind)) {
    return false;
  }
  // Editing the record is how the user corrects a failed item.
  if (earlierItem.status === 'failed') {
    return true;
  }
  // The server refuses this step if it overtakes the acceptance of the order's entries.
  const isInvoicing = laterItem.payload.status === 'invoiced';
  return earlierItem.status === 'pending' && earlierItem.sentAt === null && !isInvoicing;
}

/**
 * Returns one item with the effect of both and the id of laterItem, or null if they cancel out.
 *
 * @param {import('./syncItems').SyncItem} earlierItem
 * @param {import('./syncItems').SyncItem} laterItem
 * @param {object} record The record as the screens show it.
 */
export function coalesceItems(earlierItem, laterItem, record) {
  const { table, kind, sequence, contextValues } = earlierItem;
  const changedRecord = [earlierItem, laterItem].reduce(applyPatch, record);

  if (kind === 'create') {
    const payload = applyPatch(earlierItem.payload, laterItem);
    return laterItem.kind === 'delete'
      ? null
      : { ...laterItem, kind, sequence, payload, baseValues: {}, contextValues };
  }

  // Reverting in reverse order leaves the earliest base value in each merge unit.
  const baseRecord = [laterItem, earlierItem].reduce(revertPatch, changedRecord);
  if (laterItem.kind === 'delete') {
    // It keeps its position at the end of the queue, behind the changes that remove references to the record.
    return { ...laterItem, baseValues: toPayload(baseRecord) };
  }
  const patch = createPatch(table, baseRecord, changedRecord);
  return isEmptyPatch(patch) ? null : { ...laterItem, ...patch, sequence, contextValues };
}
