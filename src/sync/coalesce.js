import { applyPatch, createPatch, isEmptyPatch, mergePatch, revertPatch } from './patches';

/** For each kind of queued item, the kinds of later item that coalesce into it. */
const COALESCING_KINDS = {
  create: ['update', 'orderStep', 'delete'],
  update: ['update', 'delete'],
  orderStep: ['orderStep'],
  accept: ['accept'],
  invoice: ['invoice'],
};

/** Returns whether laterItem depends on items of other records that may lie between earlierItem and it. */
function isPositionDependent(earlierItem, { table, payload }) {
  // The server refuses this edit if it overtakes the reopening of the order's entries.
  const isReassigningOrder = table === 'orders' && ('customerId' in payload || 'taskTemplateId' in payload);
  // Ahead of its new order's create, the move would wait while the old order's invoice overtakes it.
  const isMovingEntry = table === 'workEntries' && earlierItem.kind === 'update' && 'orderId' in payload;
  return isReassigningOrder || isMovingEntry;
}

export function canCoalesce(earlierItem, laterItem) {
  if (!COALESCING_KINDS[earlierItem.kind]?.includes(laterItem.kind)) {
    return false;
  }
  // Editing the record is how the user corrects a failed item.
  if (earlierItem.status === 'failed') {
    return true;
  }
  return (
    earlierItem.status === 'pending' && earlierItem.sentAt === null && !isPositionDependent(earlierItem, laterItem)
  );
}

/**
 * Returns one item with the effect of both and the id of laterItem, or null if they cancel out.
 *
 * @param {import('./syncItems').SyncItem} earlierItem
 * @param {import('./syncItems').SyncItem} laterItem
 * @param {object} record The record as the screens show it.
 */
export function coalesceItems(earlierItem, laterItem, record) {
  const { table, kind, sequence, baseVersion, contextValues } = earlierItem;
  if (kind === 'accept') {
    // The entry was reviewed again after the earlier acceptance failed.
    return laterItem;
  }
  if (laterItem.kind === 'delete') {
    // A delete stays at the end of the queue, behind the changes that remove references to the record.
    return kind === 'create' ? null : { ...laterItem, baseValues: revertPatch(laterItem.baseValues, earlierItem) };
  }
  const coalescedItem = { ...laterItem, kind, sequence, baseVersion, contextValues };
  if (kind === 'create') {
    const payload = { ...earlierItem.payload, ...mergePatch(record, laterItem).values };
    return { ...coalescedItem, payload, baseValues: {} };
  }
  const changedRecord = applyPatch(record, laterItem);
  // Reverting the later item first leaves the earliest base value in each merge unit.
  const baseRecord = revertPatch(revertPatch(changedRecord, laterItem), earlierItem);
  const patch = createPatch(table, baseRecord, changedRecord);
  return isEmptyPatch(patch) ? null : { ...coalescedItem, ...patch };
}
