import fc from 'fast-check';

import { buildTimeLine } from './factories';

const MILLISECONDS_PER_SECOND = 1000;
const SECONDS_PER_SHIFT = 12 * 60 * 60;

/** Returns the Date of a local clock time (HH:mm or HH:mm:ss). */
export function buildLocalTime(clockTime, calendarDate = '2026-07-14') {
  return new Date(`${calendarDate}T${clockTime}`);
}

/** Builds a closed time line between two local clock times of 14 July 2026. */
export function buildTimeLineBetween(startTime, endTime, overrides) {
  return buildTimeLine({
    startAt: buildLocalTime(startTime).toISOString(),
    endAt: buildLocalTime(endTime).toISOString(),
    ...overrides,
  });
}

/** Generates valid closed time lines that start within one shift, so that they often overlap. */
export const timeLineArbitrary = fc
  .record({
    kind: fc.constantFrom('staff', 'machine'),
    startSeconds: fc.nat(SECONDS_PER_SHIFT),
    durationSeconds: fc.nat(SECONDS_PER_SHIFT),
    pauseMinutes: fc.nat(90),
  })
  .map(({ kind, startSeconds, durationSeconds, pauseMinutes }) => {
    const start = buildLocalTime('06:00').getTime() + startSeconds * MILLISECONDS_PER_SECOND;
    return buildTimeLine({
      kind,
      startAt: new Date(start).toISOString(),
      endAt: new Date(start + durationSeconds * MILLISECONDS_PER_SECOND).toISOString(),
      pauseMinutes: Math.min(pauseMinutes, Math.floor(durationSeconds / 60)),
    });
  });
