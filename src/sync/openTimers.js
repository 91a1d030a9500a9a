import { convertToCalendarDate } from '@domain/calendarDates';
import { indexById } from '@domain/collections';
import { isOpen } from '@domain/timeLines';

import { convertToPayload } from './recordAttributes';
import { createSyncItem, isLockedByAcceptance } from './syncItems';

/**
 * A timer that was started on an entry must keep running although the office accepted the entry meanwhile. For such an
 * item this returns `draftItem`, which creates a new draft with the added time lines, and `remainingItem` without them.
 */
export function splitOffOpenTimers(syncItem, workEntry, context) {
  const { payload, baseValues } = syncItem;
  if (!isLockedByAcceptance(syncItem, workEntry) || !payload.timeLines?.some(isOpen)) {
    return { remainingItem: syncItem };
  }
  const knownLinesById = indexById([...(baseValues.timeLines ?? []), ...workEntry.timeLines]);
  const addedLines = payload.timeLines.filter(({ id }) => !knownLinesById.has(id));
  const knownLines = payload.timeLines.filter(({ id }) => knownLinesById.has(id));
  if (addedLines.length === 0) {
    return { remainingItem: syncItem };
  }

  const draft = convertToPayload({
    orderId: workEntry.orderId,
    fieldIds: workEntry.fieldIds,
    areaHa: '0',
    date: convertToCalendarDate(addedLines[0].startAt),
    status: 'draft',
    timeLines: addedLines,
  });
  return {
    draftItem: createSyncItem(
      { kind: 'create', table: 'workEntries', recordId: context.createId(), payload: draft },
      context,
    ),
    remainingItem: { ...syncItem, payload: convertToPayload({ ...payload, status: undefined, timeLines: knownLines }) },
  };
}
