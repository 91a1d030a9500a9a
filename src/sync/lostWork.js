import { getSyncItemsByRecordId } from '@domain/syncStates';
import { TABLES } from '@domain/tables';

import { createPatch, isEmptyPatch } from './patches';
import { convertToPayload } from './recordAttributes';
import { listReferencedIds } from './references';
import { createSyncItem, MEDIA_TABLE, renewSyncItem } from './syncItems';

/** Returns the author's part of an entry. A lost acceptance is for the office to repeat. */
function getAuthoredValues(workEntry, serverEntry) {
  const { billingRates, costRates, reviewNote, ...values } = convertToPayload(workEntry);
  const isAcceptanceLost = values.status === 'accepted' && serverEntry?.status !== 'accepted';
  return isAcceptanceLost ? { ...values, status: 'submitted' } : values;
}

/** Returns the content of the item that brings serverEntry up to workEntry, or null if none is needed. */
function describeEntryRepair(workEntry, serverEntry) {
  if (!serverEntry) {
    return workEntry.deletedAt ? null : { kind: 'recreate', payload: getAuthoredValues(workEntry) };
  }
  if (Date.parse(serverEntry.updatedAt) >= Date.parse(workEntry.updatedAt)) {
    return null;
  }
  if (workEntry.deletedAt) {
    return { kind: 'delete', baseValues: convertToPayload(serverEntry) };
  }
  const patch = createPatch('workEntries', serverEntry, getAuthoredValues(workEntry, serverEntry));
  return isEmptyPatch(patch) && !serverEntry.deletedAt ? null : { kind: 'update', ...patch };
}

function createEntryItems(workEntry, serverEntry, context) {
  const repair = describeEntryRepair(workEntry, serverEntry);
  if (!repair) {
    return [];
  }
  const lostPhotoIds = (repair.payload?.photoIds ?? []).filter((photoId) => !serverEntry?.photoIds.includes(photoId));
  const reupload = { kind: 'reupload', table: MEDIA_TABLE, payload: { workEntryId: workEntry.id } };
  return [
    createSyncItem({ table: 'workEntries', recordId: workEntry.id, ...repair }, context),
    ...lostPhotoIds.map((photoId) => createSyncItem({ ...reupload, recordId: photoId }, context)),
  ];
}

function canRecreate(table, record, role) {
  if (table === 'companies' || table === 'memberships' || table === 'workEntries') {
    return false;
  }
  return role === 'owner' || table === 'orders' || record.origin === 'phone';
}

/** Returns, parents first, a recreate for each lost record that syncItems change or need and the user may create. */
function createParentItems(syncItems, getServerRecord, context) {
  const neededIds = new Set(syncItems.flatMap(({ recordId, payload }) => [recordId, ...listReferencedIds(payload)]));
  const parentItems = [];
  // The iteration also visits the ids that it adds.
  for (const recordId of neededIds) {
    const table = TABLES.find((candidate) => context.getConfirmedRecord(candidate, recordId));
    const record = table && context.getConfirmedRecord(table, recordId);
    if (record && !getServerRecord(table, recordId) && canRecreate(table, record, context.role)) {
      // The entries of a lost order return as submitted, so the order cannot stay invoiced.
      const payload = convertToPayload(record.status === 'invoiced' ? { ...record, status: 'done' } : record);
      parentItems.push(createSyncItem({ kind: 'recreate', table, recordId, payload }, context));
      listReferencedIds(payload).forEach((id) => neededIds.add(id));
    }
  }
  return parentItems.sort((first, second) => TABLES.indexOf(first.table) - TABLES.indexOf(second.table));
}

/**
 * Compares the records before a reset with those after it, and returns the queue update that sends again the user's
 * own entries that a restored server lacks or holds in an older state.
 *
 * @param {import('./replica').TransactionContext} context
 */
export function requeueLostWork(context) {
  const { syncItems, syncState, getConfirmedRecords, identity, createId } = context;
  const getServerRecord = (table, recordId) => getConfirmedRecords(table, syncState.pullGeneration).get(recordId);
  const entryItems = [...getConfirmedRecords('workEntries').values()]
    .filter((workEntry) => workEntry.createdBy === identity.userId)
    .flatMap((workEntry) => createEntryItems(workEntry, getServerRecord('workEntries', workEntry.id), context));
  const repairItems = [...createParentItems([...entryItems, ...syncItems], getServerRecord, context), ...entryItems];

  // A record's queued items build on its lost state, so they move behind its repair.
  const itemsByRecordId = getSyncItemsByRecordId(syncItems);
  const movedItems = repairItems.flatMap(({ recordId }) => itemsByRecordId.get(recordId) ?? []);
  const appendedItems = movedItems.map((syncItem) => ({ ...renewSyncItem(syncItem, createId), sequence: undefined }));
  return { savedItems: [...repairItems, ...appendedItems], removedItems: movedItems };
}
