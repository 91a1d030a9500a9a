import { convertToCalendarDate } from '@domain/calendarDates';
import { getSyncItemsByRecordId } from '@domain/syncStates';
import { isOpen } from '@domain/timeLines';

import { convertToPayload } from './recordAttributes';
import { createSyncItem, renewSyncItem } from './syncItems';

/** Returns whether syncItem is an edit that the server is known not to hold, so that its content may change. */
function isChangeableEdit({ kind, status, sentAt }) {
  return kind === 'update' && (sentAt === null || status !== 'pending');
}

function createEntryItem(workEntry, { status, timeLines }, context) {
  const { orderId, fieldIds } = workEntry;
  const date = convertToCalendarDate(timeLines[0].startAt);
  const payload = convertToPayload({ orderId, fieldIds, areaHa: '0', date, status, timeLines });
  return createSyncItem({ kind: 'create', table: 'workEntries', recordId: context.createId(), payload }, context);
}

/** Returns the items to save for the queued edits of one accepted workEntry. */
function splitEdits(workEntry, edits, context) {
  const lineEdits = edits.filter(({ payload }) => payload.timeLines);
  const knownIds = new Set([...(lineEdits[0]?.baseValues.timeLines ?? []), ...workEntry.timeLines].map(({ id }) => id));
  const isKnown = ({ id }) => knownIds.has(id);
  if (!lineEdits.some(({ payload }) => payload.timeLines.some((line) => isOpen(line) && !isKnown(line)))) {
    return [];
  }

  const omitMovedValues = (values) =>
    convertToPayload({ ...values, status: undefined, timeLines: values.timeLines?.filter(isKnown) });
  const remainingEdits = edits.map((edit) => ({
    ...renewSyncItem(edit, context.createId),
    payload: omitMovedValues(edit.payload),
    baseValues: omitMovedValues(edit.baseValues),
  }));
  const timeLines = lineEdits.at(-1).payload.timeLines.filter((line) => !isKnown(line));
  const status = edits.flatMap(({ payload }) => payload.status ?? []).at(-1) ?? 'draft';
  const entryItems = timeLines.length > 0 ? [createEntryItem(workEntry, { status, timeLines }, context)] : [];
  return [...remainingEdits, ...entryItems];
}

/**
 * A timer that was started on an entry must survive although the office accepted the entry meanwhile. Returns the queue
 * update that moves the added time lines of each such entry, in their latest state, to a new entry.
 *
 * @param {import('./replica').TransactionContext} context
 */
export function splitOffOpenTimers(context) {
  const savedItems = [...getSyncItemsByRecordId(context.syncItems)].flatMap(([recordId, syncItems]) => {
    const workEntry = context.getConfirmedRecord('workEntries', recordId);
    const canSplit = workEntry?.status === 'accepted' && syncItems.every(isChangeableEdit);
    return canSplit ? splitEdits(workEntry, syncItems, context) : [];
  });
  return { savedItems };
}
