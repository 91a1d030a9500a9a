import { AppError } from '@domain/AppError';
import { convertToCalendarDate } from '@domain/calendarDates';
import { findByIds } from '@domain/collections';
import { MAX_LINE_COUNT } from '@domain/limits';
import { parseAttributes } from '@domain/schemas/attributeSchemas';
import { workEntrySchema } from '@domain/schemas/workEntrySchema';
import { sumAreas } from '@domain/workedArea';
import { checkWorkEntryEditable } from '@domain/workEntryRules';

import { buildUpsert } from './changes';
import { getExistingRecord } from './existingRecord';

/** Returns the work entry with workEntryId, or throws if it is missing or membership may not change it. */
export function getEditableWorkEntry(records, workEntryId, membership) {
  const workEntry = getExistingRecord(records, 'workEntries', workEntryId);
  checkWorkEntryEditable(membership, workEntry);
  return workEntry;
}

function checkLineCount({ timeLines, quantityLines }) {
  const lineCount = timeLines.length + quantityLines.length;
  if (lineCount > MAX_LINE_COUNT) {
    const message = `lineCount=${lineCount} exceeds ${MAX_LINE_COUNT}`;
    throw new AppError('record:errors.tooManyLines', message, { maxCount: MAX_LINE_COUNT });
  }
}

/** Validates attributes and returns the change that writes them to workEntry. A new workEntry needs only its id. */
export function buildWorkEntryChange(workEntry, attributes) {
  checkLineCount({ ...workEntry, ...attributes });
  const payload = parseAttributes(workEntrySchema.pick(Object.keys(attributes)), attributes);
  return buildUpsert('workEntries', workEntry.id, payload);
}

/** Returns the attributes of a new draft on one field, or without fieldId on all fields of its order. */
export function buildDraftAttributes(records, { orderId, fieldId }, now) {
  const order = getExistingRecord(records, 'orders', orderId);
  const fields = findByIds(records.fields, fieldId ? [fieldId] : order.fieldIds);
  return {
    orderId,
    fieldIds: fields.map((field) => field.id),
    areaHa: sumAreas(fields).toFixed(),
    date: convertToCalendarDate(now),
    status: 'draft',
    timeLines: [],
    quantityLines: [],
  };
}
