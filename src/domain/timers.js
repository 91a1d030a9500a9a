import { secondsInMinute } from 'date-fns/constants';
import { fromUnixTime } from 'date-fns/fromUnixTime';
import { getUnixTime } from 'date-fns/getUnixTime';

import { isOpen } from './timeLines';

// A timer is an open time line. Its whole state is in the line, in whole seconds, so it survives a restart.

function convertToInstant(unixTime) {
  return fromUnixTime(unixTime).toISOString();
}

function getPauseSeconds({ pauseMinutes, pauseRemainderSeconds }) {
  return pauseMinutes * secondsInMinute + pauseRemainderSeconds;
}

/** Returns the Unix time at which the timer reads zero. A device clock that was set back can lie before it. */
function getZeroTime(timeLine) {
  return getUnixTime(timeLine.startAt) + getPauseSeconds(timeLine);
}

/** Returns the Unix time up to which the timer has counted. */
function getCountedTime(timeLine, now) {
  return Math.max(getUnixTime(timeLine.pausedAt ?? now), getZeroTime(timeLine));
}

export function isPaused(timeLine) {
  return isOpen(timeLine) && timeLine.pausedAt !== null;
}

export function isRunning(timeLine) {
  return isOpen(timeLine) && timeLine.pausedAt === null;
}

export function hasOpenTimer(workEntry) {
  return workEntry.timeLines.some(isOpen);
}

/** Returns the timer that stands for a whole entry: its first running one, or else its first paused one. */
export function findMainTimer({ timeLines }) {
  return timeLines.find(isRunning) ?? timeLines.find(isPaused);
}

/** Returns the seconds that an open timer shows: the time since its start, less its pauses. */
export function calculateElapsedSeconds(timeLine, now) {
  return getCountedTime(timeLine, now) - getZeroTime(timeLine);
}

export function startTimer({ id, kind, resourceId }, now) {
  const startAt = convertToInstant(getUnixTime(now));
  return { id, kind, resourceId, startAt, endAt: null, pauseMinutes: 0, pausedAt: null, pauseRemainderSeconds: 0 };
}

/** Returns timeLine itself unless it is running. */
export function pauseTimer(timeLine, now) {
  return isRunning(timeLine) ? { ...timeLine, pausedAt: convertToInstant(getCountedTime(timeLine, now)) } : timeLine;
}

/** Returns timeLine itself unless it is paused. */
export function resumeTimer(timeLine, now) {
  if (!isPaused(timeLine)) {
    return timeLine;
  }
  const pauseSeconds = getPauseSeconds(timeLine) + Math.max(0, getUnixTime(now) - getUnixTime(timeLine.pausedAt));
  return {
    ...timeLine,
    pausedAt: null,
    pauseMinutes: Math.floor(pauseSeconds / secondsInMinute),
    pauseRemainderSeconds: pauseSeconds % secondsInMinute,
  };
}

/** Ends a running timer at now and a paused one at its pausedAt. Returns a closed timeLine itself. */
export function stopTimer(timeLine, now) {
  return isOpen(timeLine)
    ? { ...timeLine, endAt: convertToInstant(getCountedTime(timeLine, now)), pausedAt: null }
    : timeLine;
}
