import Big from 'big.js';
import memoize from 'memoize-one';

import { AppError } from './AppError';
import { convertToCalendarDate } from './calendarDates';
import { getBilledUnits } from './charges';
import { compareStrings, findByIds } from './collections';
import { isSectionVisible } from './detailLevels';
import { canEditWorkEntry } from './permissions';
import { getWorkEntriesByStatus } from './recordIndexes';
import { hasOpenTimer } from './timers';
import { sumAreas } from './workedArea';

/** Throws unless membership may change workEntry. */
export function checkWorkEntryEditable(membership, workEntry) {
  if (!canEditWorkEntry(membership, workEntry)) {
    const { id, status, createdBy } = workEntry;
    const code = status === 'accepted' ? 'work_entry_accepted' : 'forbidden';
    throw new AppError(code, `work entry id=${id} has status=${status} and createdBy=${createdBy}`);
  }
}

/** Returns the membership of the user who created workEntry, or undefined once that user has left. */
export function findAuthor({ memberships }, workEntry) {
  return [...memberships.values()].find((membership) => membership.userId === workEntry.createdBy);
}

/** Lists the drafts that a user created. */
export const listDrafts = memoize((workEntries, userId) =>
  (getWorkEntriesByStatus(workEntries).get('draft') ?? []).filter((workEntry) => workEntry.createdBy === userId),
);

/** Lists the entries of a user that have a running or paused timer. Only drafts hold one. */
export function listRunningWork(workEntries, userId) {
  return listDrafts(workEntries, userId).filter(hasOpenTimer);
}

/** Returns the draft that starting work on an order continues: one of today or still running, unless it was returned. */
export function findContinuedDraft(drafts, { orderId, fieldId }, today) {
  const matchingDrafts = drafts.filter(
    (draft) => draft.orderId === orderId && (!fieldId || draft.fieldIds.includes(fieldId)),
  );
  return matchingDrafts.find(hasOpenTimer) ?? matchingDrafts.find((draft) => draft.date === today && !draft.reviewNote);
}

/** Lists the drafts of a user that the office returned. */
export function listReturnedDrafts(workEntries, userId) {
  return listDrafts(workEntries, userId).filter((draft) => draft.reviewNote);
}

/** Returns whether the work of an entry has ended without the units that taskTemplate bills and detailLevel shows. */
export function isMissingBilledUnits(workEntry, { unitBasis }, detailLevel) {
  const hasEnded = workEntry.timeLines.length > 0 && !hasOpenTimer(workEntry);
  const isInputVisible = ['ha', 'hour'].includes(unitBasis) || isSectionVisible(detailLevel, 'production');
  return hasEnded && isInputVisible && new Big(getBilledUnits(workEntry, unitBasis).quantity).eq(0);
}

/** Returns the earliest startAt of timeLines, or undefined without a line. */
export function getFirstStartAt(timeLines) {
  return timeLines.map((timeLine) => timeLine.startAt).sort(compareStrings)[0];
}

/** Returns the local date of the earliest start of timeLines, or fallbackDate without a line. */
export function getStartDate(timeLines, fallbackDate) {
  return timeLines.length === 0 ? fallbackDate : convertToCalendarDate(getFirstStartAt(timeLines));
}

/**
 * Returns the attributes that give workEntry timeLines. Its date follows the first start, unless it was edited, and an
 * open timer returns it to draft, without the note of an earlier review.
 */
export function replaceTimeLines(workEntry, timeLines) {
  const isReturningToDraft = workEntry.status === 'submitted' && hasOpenTimer({ timeLines });
  const isDateEdited = workEntry.date !== getStartDate(workEntry.timeLines, workEntry.date);
  return {
    timeLines,
    date: isDateEdited ? workEntry.date : getStartDate(timeLines, workEntry.date),
    ...(isReturningToDraft && { status: 'draft', reviewNote: null }),
  };
}

/** Returns the attributes that give workEntry fieldIds. Its area follows the fields, unless it was edited. */
export function replaceFields(workEntry, fieldIds, fieldsById) {
  const isAreaEdited = !sumAreas(findByIds(fieldsById, workEntry.fieldIds)).eq(workEntry.areaHa);
  return { fieldIds, areaHa: isAreaEdited ? workEntry.areaHa : sumAreas(findByIds(fieldsById, fieldIds)).toFixed() };
}

/** Returns lines with the attributes of changedLine applied to the line of the same id, or with changedLine appended. */
export function upsertLine(lines, changedLine) {
  if (!lines.some((line) => line.id === changedLine.id)) {
    return [...lines, changedLine];
  }
  return lines.map((line) => (line.id === changedLine.id ? { ...line, ...changedLine } : line));
}
