import { MAX_NAME_LENGTH } from '@domain/limits';
import { hasReachedStatus } from '@domain/orderRules';
import { calculateInvoiceAmount } from '@domain/orderTotals';
import { getSyncItemsByRecordId } from '@domain/syncStates';

import { pickValues } from './attributeValues';
import { canCoalesce, coalesceItems } from './coalesce';
import { getMergeUnits } from './merge';
import { createPatch, isEmptyPatch } from './patches';
import { convertToPayload } from './recordAttributes';
import { applySyncItems, createSyncItem, isCreate, isUpload } from './syncItems';

/**
 * @typedef {object} Change
 * @property {string} table
 * @property {string} recordId
 * @property {'upsert' | 'delete'} op
 * @property {object} [payload]
 * @property {object} [baseRecord] The record that the form was opened with.
 */

/** Returns whether payload is a step that only moves forward: anyone's start of an order, or any step of a worker. */
function isOrderStep(order, payload, role) {
  const isStatusOnly = Object.keys(payload).length === 1 && 'status' in payload;
  return (
    isStatusOnly && !hasReachedStatus(order, payload.status) && (payload.status === 'in_progress' || role === 'worker')
  );
}

function getUpdateKind(table, record, payload, role) {
  if (table === 'workEntries' && payload.status === 'accepted') {
    return 'accept';
  }
  if (table === 'workEntries' && record.status === 'accepted' && 'status' in payload) {
    return 'reopen';
  }
  if (table === 'orders' && payload.status === 'invoiced') {
    return 'invoice';
  }
  return table === 'orders' && isOrderStep(record, payload, role) ? 'orderStep' : 'update';
}

/** Leaves out lists, boundaries and long notes, so that the size of an item does not depend on them. */
function pickShortUnits(table, values) {
  const isShort = (value) => value === null || (typeof value !== 'object' && String(value).length <= MAX_NAME_LENGTH);
  const units = [...getMergeUnits(table, Object.keys(values)).values()];
  return pickValues(values, units.filter((names) => names.every((name) => isShort(values[name]))).flat());
}

/** Returns the content of the item for change, or null if change has no effect on record. */
function describeChange(change, record, context) {
  const { table, op, payload, baseRecord } = change;
  if (op === 'delete') {
    return record && !record.deletedAt ? { kind: 'delete', baseValues: convertToPayload(baseRecord ?? record) } : null;
  }
  if (!record) {
    return { kind: isUpload(change) ? 'upload' : 'create', payload: convertToPayload(payload) };
  }
  const seenValues = convertToPayload(baseRecord ?? record);
  const patch = createPatch(table, seenValues, payload);
  if (isEmptyPatch(patch)) {
    return null;
  }
  const kind = getUpdateKind(table, seenValues, patch.payload, context.role);
  if (kind === 'invoice') {
    return { kind, ...patch, seenAmount: calculateInvoiceAmount(context.records, record).toFixed() };
  }
  return kind === 'accept'
    ? { kind, payload: patch.payload, baseValues: seenValues }
    : { kind, ...patch, contextValues: pickShortUnits(table, seenValues) };
}

/** Returns the items of one record after change, given its queuedItems before. */
function enqueueChange(queuedItems, change, context) {
  const { table, recordId } = change;
  if (isUpload(change) && change.op === 'delete') {
    return [];
  }
  const confirmedRecord = context.getConfirmedRecord(table, recordId);
  const record = applySyncItems(confirmedRecord, queuedItems, context.identity);
  const content = describeChange(change, record, context);
  if (!content) {
    return queuedItems;
  }

  const keptItems = [...queuedItems];
  let syncItem = createSyncItem({ table, recordId, ...content }, context);
  const isAppliedCreate = (queuedItem) => isCreate(queuedItem) && confirmedRecord !== undefined;
  const isAbsorbing = (queuedItem) => queuedItem && canCoalesce(queuedItem, syncItem) && !isAppliedCreate(queuedItem);
  while (syncItem && isAbsorbing(keptItems.at(-1))) {
    syncItem = coalesceItems(keptItems.pop(), syncItem, record);
  }
  return syncItem ? [...keptItems, syncItem] : keptItems;
}

/**
 * Returns the queue update that records changes.
 *
 * @param {Change[]} changes
 * @param {import('./replica').TransactionContext} context
 */
export function enqueueChanges(changes, context) {
  const storedItemsByRecordId = getSyncItemsByRecordId(context.syncItems);
  const itemsByRecordId = new Map();
  const createdItems = [];
  for (const change of changes) {
    const queuedItems = itemsByRecordId.get(change.recordId) ?? storedItemsByRecordId.get(change.recordId) ?? [];
    // Between two pages of a pull, the confirmed record is ahead of the one that the user sees.
    const seenRecord = itemsByRecordId.has(change.recordId)
      ? null
      : context.records[change.table]?.get(change.recordId);
    const nextItems = enqueueChange(queuedItems, { ...change, baseRecord: change.baseRecord ?? seenRecord }, context);
    createdItems.push(...nextItems.filter((syncItem) => !queuedItems.includes(syncItem)));
    itemsByRecordId.set(change.recordId, nextItems);
  }

  const isSequenceInUse = ({ recordId, sequence }) =>
    itemsByRecordId.get(recordId).some((syncItem) => syncItem.sequence === sequence);
  return {
    savedItems: createdItems.filter((syncItem) => itemsByRecordId.get(syncItem.recordId).includes(syncItem)),
    removedItems: [...itemsByRecordId.keys()]
      .flatMap((recordId) => storedItemsByRecordId.get(recordId) ?? [])
      .filter((syncItem) => !isSequenceInUse(syncItem)),
  };
}

/** Returns the update that applies changes to the confirmed records, for a replica that has no server. */
export function confirmChanges(changes, context) {
  const confirmedRecords = {};
  for (const [recordId, syncItems] of getSyncItemsByRecordId(enqueueChanges(changes, context).savedItems)) {
    const [{ table }] = syncItems;
    const record = applySyncItems(context.getConfirmedRecord(table, recordId), syncItems, context.identity);
    if (record) {
      confirmedRecords[table] ??= [];
      confirmedRecords[table].push({ ...record, version: record.version + 1 });
    }
  }
  return { confirmedRecords };
}
