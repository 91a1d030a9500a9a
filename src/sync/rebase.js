import { hasReachedStatus } from '@domain/orderRules';

import { hasEqualValues } from './attributeValues';
import { isConflicting } from './merge';
import { createPatch, isEmptyPatch, mergePatch } from './patches';
import { isCreate, isLockedByAcceptance } from './syncItems';

/**
 * @typedef {import('./syncItems').SyncItem} SyncItem
 * @typedef {SyncItem | null} RebasedItem Pending and ready to send, failed, or in conflict. Null if it has no effect.
 */

function markReady(syncItem, record) {
  return { ...syncItem, status: 'pending', baseVersion: record.version };
}

function markConflicting(syncItem) {
  return { ...syncItem, status: 'conflict', lastError: null };
}

function markFailed(syncItem, code, message) {
  return { ...syncItem, status: 'failed', lastError: { code, message } };
}

function markLostToAcceptance(syncItem) {
  return markFailed(syncItem, 'work_entry_accepted', `work entry id=${syncItem.recordId} has status=accepted`);
}

/** A delete or an accept is a decision about the whole record, so any change to the record conflicts with it. */
function rebaseDecision(syncItem, record) {
  const { baseValues } = syncItem;
  const isUnchanged = !record.deletedAt && hasEqualValues(baseValues, record, Object.keys(baseValues));
  return isUnchanged ? markReady(syncItem, record) : markConflicting(syncItem);
}

function rebaseDelete(syncItem, record) {
  if (record.deletedAt) {
    return null;
  }
  return isLockedByAcceptance(syncItem, record) ? markLostToAcceptance(syncItem) : rebaseDecision(syncItem, record);
}

/** Keeping an edit against a deletion sets the item's baseVersion to that of the deletion. */
function isDeletedUnseen(syncItem, record) {
  return Boolean(record.deletedAt) && syncItem.baseVersion !== record.version;
}

function rebaseOrderStep(syncItem, order, records) {
  if (hasReachedStatus(order, syncItem.payload.status)) {
    return null;
  }
  // An entry restores its deleted order on the server, so the step that accompanies it is no conflict.
  const hasWorkEntry = () => [...records.workEntries.values()].some(({ orderId }) => orderId === order.id);
  return isDeletedUnseen(syncItem, order) && !hasWorkEntry() ? markConflicting(syncItem) : markReady(syncItem, order);
}

function rebaseEdit(syncItem, record) {
  const { values, differences } = mergePatch(record, syncItem);
  const patch = createPatch(syncItem.table, record, values);
  if (isEmptyPatch(patch) && !record.deletedAt) {
    return null;
  }
  if (isLockedByAcceptance(syncItem, record)) {
    return markLostToAcceptance(syncItem);
  }
  if (isDeletedUnseen(syncItem, record) || differences.some(isConflicting)) {
    return markConflicting(syncItem);
  }
  return markReady({ ...syncItem, ...patch, kind: isCreate(syncItem) ? 'update' : syncItem.kind }, record);
}

function rebaseOntoMissingRecord(syncItem) {
  if (isCreate(syncItem)) {
    return markReady(syncItem, { version: 0 });
  }
  const { table, recordId, kind } = syncItem;
  return kind === 'delete' ? null : markFailed(syncItem, 'not_found', `table=${table} lacks id=${recordId}`);
}

/**
 * Rebases an unsent item onto the server's copy of its record.
 *
 * @param {SyncItem} syncItem
 * @param {object | undefined} confirmedRecord
 * @param {import('@domain/tables').Records} records
 * @returns {RebasedItem}
 */
export function rebaseItem(syncItem, confirmedRecord, records) {
  if (!confirmedRecord) {
    return rebaseOntoMissingRecord(syncItem);
  }
  switch (syncItem.kind) {
    case 'delete':
      return rebaseDelete(syncItem, confirmedRecord);
    case 'accept':
      return confirmedRecord.status === 'accepted' ? null : rebaseDecision(syncItem, confirmedRecord);
    case 'orderStep':
      return rebaseOrderStep(syncItem, confirmedRecord, records);
    case 'recreate':
      // Another device sent the record first. Only an entry holds work of this user that the copy could lack.
      return syncItem.table === 'workEntries' ? rebaseEdit(syncItem, confirmedRecord) : null;
    default:
      return rebaseEdit(syncItem, confirmedRecord);
  }
}
