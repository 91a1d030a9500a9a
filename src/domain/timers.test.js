import { addSeconds } from 'date-fns/addSeconds';
import fc from 'fast-check';

import { buildLocalTime } from '@tests/support/timeLineFactories';

import { calculateMinutes, isOpen, sumMinutes } from './timeLines';
import { calculateElapsedSeconds, pauseTimer, resumeTimer, startTimer, stopTimer } from './timers';

const RESOURCE = { id: 'line', kind: 'staff', resourceId: 'driver' };

const ACTIONS = {
  start: (timeLines, now) => (timeLines.some(isOpen) ? timeLines : [...timeLines, startTimer(RESOURCE, now)]),
  pause: (timeLines, now) => timeLines.map((timeLine) => pauseTimer(timeLine, now)),
  resume: (timeLines, now) => timeLines.map((timeLine) => resumeTimer(timeLine, now)),
  stop: (timeLines, now) => timeLines.map((timeLine) => stopTimer(timeLine, now)),
  restart: (timeLines) => JSON.parse(JSON.stringify(timeLines)),
};

/** Applies steps such as "pause 09:00" in order, and returns the resulting time lines. */
function runSteps(...steps) {
  return steps
    .map((step) => step.split(' '))
    .reduce((timeLines, [action, clockTime]) => ACTIONS[action](timeLines, buildLocalTime(clockTime)), []);
}

test('three pauses of 50 seconds add up to 2 minutes and 30 seconds', () => {
  const pauseSteps = ['08:10', '08:20', '08:30'].flatMap((time) => [`pause ${time}:00`, `resume ${time}:50`]);

  const [timeLine] = runSteps('start 08:00', ...pauseSteps);

  expect(timeLine).toMatchObject({ pauseMinutes: 2, pauseRemainderSeconds: 30 });
});

test('stopping a paused timer after a restart ends the line at pausedAt', () => {
  expect(sumMinutes(runSteps('start 08:00', 'pause 09:00', 'restart 09:10', 'stop 09:20'))).toBe(60);
});

test('pausing a paused timer keeps the first pausedAt', () => {
  expect(sumMinutes(runSteps('start 08:00', 'pause 09:00', 'pause 09:10', 'resume 09:30', 'stop 10:00'))).toBe(90);
});

test('stopping a closed line keeps its end', () => {
  expect(sumMinutes(runSteps('start 08:00', 'stop 09:00', 'stop 10:00'))).toBe(60);
});

test('stopping after the device clock was set back gives 0 minutes', () => {
  expect(sumMinutes(runSteps('start 08:00', 'stop 07:00'))).toBe(0);
});

describe('calculateElapsedSeconds', () => {
  test('leaves out finished pauses', () => {
    const [timeLine] = runSteps('start 08:00', 'pause 08:01', 'resume 08:01:50');

    expect(calculateElapsedSeconds(timeLine, buildLocalTime('08:02'))).toBe(70);
  });

  test('does not advance while paused', () => {
    const [timeLine] = runSteps('start 08:00', 'pause 08:01');

    expect(calculateElapsedSeconds(timeLine, buildLocalTime('12:00'))).toBe(60);
  });
});

test('any sequence of actions and clock steps gives minutes of 0 or more, by the formula', () => {
  const stepArbitrary = fc.record({
    action: fc.constantFrom(...Object.keys(ACTIONS)),
    clockStepSeconds: fc.integer({ min: -600, max: 7200 }),
  });
  const property = fc.property(fc.array(stepArbitrary, { maxLength: 40, size: 'max' }), (steps) => {
    let now = buildLocalTime('08:00:00.700');
    let timeLines = [];
    for (const { action, clockStepSeconds } of steps) {
      now = addSeconds(now, clockStepSeconds);
      timeLines = ACTIONS[action](timeLines, now);
    }

    for (const timeLine of ACTIONS.stop(timeLines, now)) {
      const seconds = (Date.parse(timeLine.endAt) - Date.parse(timeLine.startAt)) / 1000;
      expect(calculateMinutes(timeLine)).toBe(Math.floor(seconds / 60) - timeLine.pauseMinutes);
      expect(calculateMinutes(timeLine)).toBeGreaterThanOrEqual(0);
    }
  });

  fc.assert(property, { seed: 1, numRuns: 1000 });
});
