import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { set } from 'date-fns/set';
import { startOfMinute } from 'date-fns/startOfMinute';

import { parseCalendarDate } from './calendarDates';
import { listDefaultResources } from './prefilledLines';
import { findResource, isOpen } from './timeLines';
import { getFirstStartAt } from './workEntryRules';

// `times` is the `{ startAt, endAt, pauseMinutes }` of a time line. Days are added on the local calendar, so a clock
// time stays the same across a clock change.

const DEFAULT_START_HOUR = 8;
const DEFAULT_END_HOUR = 9;

function addLocalDays(instant, dayCount) {
  return instant && addDays(instant, dayCount).toISOString();
}

function dropSeconds(instant) {
  return instant && startOfMinute(instant).toISOString();
}

export function getTimes({ startAt, endAt, pauseMinutes }) {
  return { startAt, endAt, pauseMinutes };
}

/** Returns the times that a new line starts with: those of another resource's latest line, or a morning hour. */
export function suggestTimes(workEntry, resourceId) {
  const otherLine = workEntry.timeLines.findLast((line) => !isOpen(line) && line.resourceId !== resourceId);
  if (otherLine) {
    return getTimes(otherLine);
  }
  const day = parseCalendarDate(workEntry.date);
  return {
    startAt: set(day, { hours: DEFAULT_START_HOUR }).toISOString(),
    endAt: set(day, { hours: DEFAULT_END_HOUR }).toISOString(),
    pauseMinutes: 0,
  };
}

/** Sets the clock time of startAt or endAt. Both lose their seconds, so the minutes match the times on screen. */
export function setClockTime(times, attribute, clockTime) {
  const day = times[attribute] ?? times.startAt;
  const changedTimes = {
    ...times,
    [attribute]: set(day, { hours: clockTime.getHours(), minutes: clockTime.getMinutes() }),
  };
  return { ...times, startAt: dropSeconds(changedTimes.startAt), endAt: dropSeconds(changedTimes.endAt) };
}

/** Sets the day of startAt or endAt. The end moves along with the start. */
export function setDay(times, attribute, day) {
  const dayCount = differenceInCalendarDays(day, times[attribute]);
  return {
    ...times,
    endAt: addLocalDays(times.endAt, dayCount),
    [attribute]: addLocalDays(times[attribute], dayCount),
  };
}

/** Moves the closed timeLines by whole days, so that the first starts on calendarDate. */
export function moveTimeLines(timeLines, calendarDate) {
  const dayCount = differenceInCalendarDays(parseCalendarDate(calendarDate), getFirstStartAt(timeLines));
  return timeLines.map((line) => (isOpen(line) ? line : setDay(line, 'startAt', addDays(line.startAt, dayCount))));
}

export function moveEndToNextDay(times) {
  return setDay(times, 'endAt', addDays(times.startAt, 1));
}

/** Returns the attributes that turn initialTimes into times. A line that gets an end is no longer paused. */
export function getChangedTimes(initialTimes, times) {
  const changedEntries = Object.entries(times).filter(([attribute, value]) => value !== initialTimes[attribute]);
  return { ...Object.fromEntries(changedEntries), ...(!isOpen(times) && { pausedAt: null }) };
}

function haveSameSpan(first, second) {
  return ['startAt', 'endAt'].every((attribute) => dropSeconds(first[attribute]) === dropSeconds(second[attribute]));
}

/**
 * Lists the lines that can take the same times as editedLine: those that ran together with it or, if editedLine is new
 * and so has no id, new lines for the default resources that have none.
 */
export function listRelatedLines(records, workEntry, editedLine) {
  const { timeLines } = workEntry;
  const lines = editedLine.id
    ? timeLines.filter((line) => haveSameSpan(line, editedLine))
    : listDefaultResources(records, workEntry).filter(({ resourceId }) =>
        timeLines.every((line) => line.resourceId !== resourceId),
      );
  return lines.filter((line) => line.resourceId !== editedLine.resourceId && findResource(records, line));
}
