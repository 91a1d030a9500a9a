import { daysInWeek, millisecondsInMinute } from 'date-fns/constants';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

import { addCalendarDays, parseCalendarDate, convertToCalendarDate } from './calendarDates';
import { compareStrings, groupBy } from './collections';
import { calculateCoveredMilliseconds, calculateMinutes, getSpan, isOpen, sumMinutes } from './timeLines';

/** Returns the calendar date of the Monday of the week that contains calendarDate. */
export function getWeekStartDate(calendarDate) {
  return convertToCalendarDate(startOfISOWeek(parseCalendarDate(calendarDate)));
}

/**
 * Returns a Map from local date to the net minutes of one resource's closed lines that started on it. Shared time
 * counts once, for the earlier line. A line does not record when it paused, so an overlap that fits into a pause is
 * taken to be other work during that pause.
 */
function calculateMinutesByDate(timeLines) {
  const minutesByDate = new Map();
  let overlappingSpans = [];
  for (const timeLine of [...timeLines].sort((first, second) => compareStrings(first.startAt, second.startAt))) {
    const span = { ...getSpan(timeLine), unusedPauseMinutes: timeLine.pauseMinutes };
    overlappingSpans = overlappingSpans.filter(({ end }) => end > span.start);
    const overlapMinutes = Math.floor(calculateCoveredMilliseconds(span, overlappingSpans) / millisecondsInMinute);
    const [pausedSpan] = [...overlappingSpans, span].sort(
      (first, second) => second.unusedPauseMinutes - first.unusedPauseMinutes,
    );
    const creditedMinutes = Math.min(overlapMinutes, pausedSpan.unusedPauseMinutes);
    pausedSpan.unusedPauseMinutes -= creditedMinutes;
    const workedMinutes = Math.max(0, calculateMinutes(timeLine) - overlapMinutes + creditedMinutes);
    const date = convertToCalendarDate(timeLine.startAt);
    minutesByDate.set(date, (minutesByDate.get(date) ?? 0) + workedMinutes);
    overlappingSpans.push(span);
  }
  return minutesByDate;
}

/** Lists the closed lines of a resource whose UTC start date is at most two days outside the week, by start. */
function listLinesNearWeek(workEntries, resourceId, weekStartDate) {
  const lowerBound = addCalendarDays(weekStartDate, -2);
  const upperBound = addCalendarDays(weekStartDate, daysInWeek + 1);
  const lines = [];
  for (const workEntry of workEntries) {
    for (const timeLine of workEntry.timeLines) {
      const { startAt } = timeLine;
      if (timeLine.resourceId === resourceId && startAt > lowerBound && startAt < upperBound && !isOpen(timeLine)) {
        lines.push({ workEntry, timeLine });
      }
    }
  }
  return lines.sort((first, second) => compareStrings(first.timeLine.startAt, second.timeLine.startAt));
}

/**
 * Returns the minutes of one person or machine in a week, and on each of its seven days. A line belongs to the local
 * day on which it started. Time on overlapping lines counts once.
 */
export function calculateWeekHours(workEntries, resourceId, weekStartDate) {
  const nearLines = listLinesNearWeek(workEntries, resourceId, weekStartDate);
  const linesByDate = groupBy(nearLines, ({ timeLine }) => convertToCalendarDate(timeLine.startAt));
  const minutesByDate = calculateMinutesByDate(nearLines.map(({ timeLine }) => timeLine));
  const days = Array.from({ length: daysInWeek }, (_, dayIndex) => {
    const date = addCalendarDays(weekStartDate, dayIndex);
    const lines = linesByDate.get(date) ?? [];
    const minutes = minutesByDate.get(date) ?? 0;
    return { date, lines, minutes, overlapMinutes: sumMinutes(lines.map(({ timeLine }) => timeLine)) - minutes };
  });
  return { days, minutes: days.reduce((sum, day) => sum + day.minutes, 0) };
}

/** Returns one `{ resourceId, date, minutes }` per person or machine and day with time, by the same rules. */
export function listDailyMinutes(workEntries, kind) {
  const timeLines = workEntries
    .flatMap((workEntry) => workEntry.timeLines)
    .filter((timeLine) => timeLine.kind === kind && !isOpen(timeLine));
  return [...groupBy(timeLines, ({ resourceId }) => resourceId)].flatMap(([resourceId, resourceLines]) =>
    Array.from(calculateMinutesByDate(resourceLines), ([date, minutes]) => ({ resourceId, date, minutes })),
  );
}
