import { millisecondsInMinute } from 'date-fns/constants';

import { compareStrings, groupBy } from './collections';
import { calculateCoveredMilliseconds, getSpan, isOpen } from './timeLines';

/**
 * Lists the closed lines of workEntries that reach into the period of timeLines. UTC instants sort as text, so a scan
 * of the whole workspace parses no date outside that period.
 */
function listCandidates(timeLines, workEntries) {
  const periodStartAt = timeLines.map((timeLine) => timeLine.startAt).sort(compareStrings)[0];
  const periodEndAt = timeLines
    .map((timeLine) => timeLine.endAt)
    .sort(compareStrings)
    .at(-1);

  const candidates = [];
  for (const workEntry of workEntries) {
    for (const timeLine of workEntry.timeLines) {
      if (timeLine.startAt <= periodEndAt && !isOpen(timeLine) && timeLine.endAt >= periodStartAt) {
        candidates.push({ workEntry, timeLine, span: getSpan(timeLine) });
      }
    }
  }
  return candidates;
}

function findLineOverlaps({ workEntry, timeLine }, candidates) {
  const span = getSpan(timeLine);
  return candidates
    .filter((candidate) => candidate.span.start < span.end && candidate.span.end > span.start)
    .filter((candidate) => candidate.workEntry.id !== workEntry.id || candidate.timeLine.id !== timeLine.id)
    .map((candidate) => ({
      workEntry,
      timeLine,
      otherWorkEntry: candidate.workEntry,
      otherTimeLine: candidate.timeLine,
      minutes: Math.floor(calculateCoveredMilliseconds(span, [candidate.span]) / millisecondsInMinute),
    }))
    .filter((overlap) => overlap.minutes > 0);
}

/**
 * Lists where a closed line of checkedWorkEntries shares at least a minute with another line of the same person or
 * machine in allWorkEntries. It iterates allWorkEntries once, so check a whole list in one call.
 */
export function findOverlaps(checkedWorkEntries, allWorkEntries) {
  const checkedLines = checkedWorkEntries.flatMap((workEntry) =>
    workEntry.timeLines.filter((timeLine) => !isOpen(timeLine)).map((timeLine) => ({ workEntry, timeLine })),
  );
  if (checkedLines.length === 0) {
    return [];
  }
  const timeLines = checkedLines.map(({ timeLine }) => timeLine);
  const candidates = groupBy(listCandidates(timeLines, allWorkEntries), ({ timeLine }) => timeLine.resourceId);
  return checkedLines.flatMap((line) => findLineOverlaps(line, candidates.get(line.timeLine.resourceId) ?? []));
}
