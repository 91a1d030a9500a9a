import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

import { groupBy } from './collections';
import { isOpen } from './timeLines';
import { getFirstStartAt } from './workEntryRules';

const DATE_LENGTH = 'YYYY-MM-DD'.length;

function getUtcDate(instant) {
  return instant.slice(0, DATE_LENGTH);
}

/** Lists the UTC dates that a closed line touches. For the usual line within one day it parses nothing. */
function listUtcDates({ startAt, endAt }) {
  const dates = [getUtcDate(startAt)];
  while (dates.at(-1) < getUtcDate(endAt)) {
    dates.push(getUtcDate(new Date(Date.parse(dates.at(-1)) + millisecondsInDay).toISOString()));
  }
  return dates;
}

/** Returns a Map from resourceId to a Map from UTC date to the closed lines of workEntries on that date. */
function indexLines(workEntries) {
  const datedLines = workEntries.flatMap((workEntry) =>
    workEntry.timeLines
      .filter((timeLine) => !isOpen(timeLine))
      .flatMap((timeLine) => listUtcDates(timeLine).map((date) => ({ date, workEntry, timeLine }))),
  );
  const linesByResourceId = groupBy(datedLines, ({ timeLine }) => timeLine.resourceId);
  return new Map([...linesByResourceId].map(([resourceId, lines]) => [resourceId, groupBy(lines, ({ date }) => date)]));
}

/** UTC instants sort as text. */
function getLaterStartAt(first, second) {
  return first.startAt > second.startAt ? first.startAt : second.startAt;
}

/** Lines that share several days meet on each, and count on the first. */
function isFirstOverlapDate(date, first, second) {
  const laterStartAt = getLaterStartAt(first, second);
  return laterStartAt < first.endAt && laterStartAt < second.endAt && laterStartAt.startsWith(date);
}

/** The longer pause is taken to lie in the shared span, as it is for worked hours. */
function calculateSharedMinutes(first, second) {
  const earlierEndAt = first.endAt < second.endAt ? first.endAt : second.endAt;
  const sharedMilliseconds = Date.parse(earlierEndAt) - Date.parse(getLaterStartAt(first, second));
  return Math.floor(sharedMilliseconds / millisecondsInMinute) - Math.max(first.pauseMinutes, second.pauseMinutes);
}

function findLineOverlaps(otherWorkEntry, otherTimeLine, linesByDate) {
  const overlaps = [];
  for (const date of listUtcDates(otherTimeLine)) {
    for (const { workEntry, timeLine } of linesByDate.get(date) ?? []) {
      if (timeLine.id !== otherTimeLine.id && isFirstOverlapDate(date, timeLine, otherTimeLine)) {
        const minutes = calculateSharedMinutes(timeLine, otherTimeLine);
        overlaps.push({ workEntry, timeLine, otherWorkEntry, otherTimeLine, minutes });
      }
    }
  }
  return overlaps;
}

/**
 * Lists where a closed line of checkedWorkEntries shares at least a minute with another line of the same person or
 * machine in allWorkEntries, in the order of those other lines. It scans them once, so check a whole list in one call.
 */
export function findOverlaps(checkedWorkEntries, allWorkEntries) {
  const lineIndex = indexLines(checkedWorkEntries);
  if (lineIndex.size === 0) {
    return [];
  }
  const checkedLines = checkedWorkEntries.flatMap((workEntry) => workEntry.timeLines);
  const firstStartAt = getFirstStartAt(checkedLines);
  const lastEndAt = checkedLines.reduce((instant, { endAt }) => (endAt > instant ? endAt : instant), firstStartAt);
  const overlaps = [];
  for (const otherWorkEntry of allWorkEntries) {
    for (const otherTimeLine of otherWorkEntry.timeLines) {
      const isInRange = otherTimeLine.endAt > firstStartAt && otherTimeLine.startAt < lastEndAt;
      if (isInRange && !isOpen(otherTimeLine) && lineIndex.has(otherTimeLine.resourceId)) {
        overlaps.push(...findLineOverlaps(otherWorkEntry, otherTimeLine, lineIndex.get(otherTimeLine.resourceId)));
      }
    }
  }
  return overlaps.filter((overlap) => overlap.minutes > 0);
}
