import { buildRecords, buildWorkEntry } from '@tests/support/factories';
import { baler, buildRecordingWorkspace, buildWorkerEntry, workerStaff } from '@tests/support/recordingWorkspace';
import { buildLocalTime, buildTimeLineBetween } from '@tests/support/timeLineFactories';

import {
  getChangedTimes,
  getTimes,
  listRelatedLines,
  moveEndToNextDay,
  setClockTime,
  setDay,
  suggestTimes,
} from './manualTimes';

function buildTimes(localStart, localEnd) {
  return {
    startAt: new Date(localStart).toISOString(),
    endAt: localEnd && new Date(localEnd).toISOString(),
    pauseMinutes: 0,
  };
}

describe('suggestTimes', () => {
  test('copies the line of another resource', () => {
    const timeLine = buildTimeLineBetween('07:10', '11:45', { pauseMinutes: 20 });

    expect(suggestTimes(buildWorkEntry({ timeLines: [timeLine] }), 'tractor')).toEqual(getTimes(timeLine));
  });

  test('uses the date of an entry without lines', () => {
    expect(suggestTimes(buildWorkEntry({ date: '2026-07-10' }), 'tractor')).toEqual(
      buildTimes('2026-07-10T08:00', '2026-07-10T09:00'),
    );
  });
});

describe('setClockTime', () => {
  test('keeps the day and drops the seconds of both ends', () => {
    const times = buildTimes('2026-07-10T08:00:40', '2026-07-10T09:00:10');

    expect(setClockTime(times, 'endAt', buildLocalTime('10:17'))).toEqual(
      buildTimes('2026-07-10T08:00', '2026-07-10T10:17'),
    );
  });

  test('ends an open timer on the day of its start', () => {
    expect(setClockTime(buildTimes('2026-07-10T08:00', null), 'endAt', buildLocalTime('18:00'))).toEqual(
      buildTimes('2026-07-10T08:00', '2026-07-10T18:00'),
    );
  });

  test('leaves a timer open when its start changes', () => {
    expect(setClockTime(buildTimes('2026-07-10T08:00', null), 'startAt', buildLocalTime('07:30'))).toEqual(
      buildTimes('2026-07-10T07:30', null),
    );
  });
});

test('setDay moves the end along with the start, at the same clock times', () => {
  const times = buildTimes('2026-03-28T01:40', '2026-03-28T03:20');

  expect(setDay(times, 'startAt', new Date(2026, 2, 29))).toEqual(buildTimes('2026-03-29T01:40', '2026-03-29T03:20'));
});

test('moveEndToNextDay keeps the clock time of the end', () => {
  expect(moveEndToNextDay(buildTimes('2026-07-14T21:30', '2026-07-14T01:15'))).toEqual(
    buildTimes('2026-07-14T21:30', '2026-07-15T01:15'),
  );
});

test('getChangedTimes of an open timer holds only the changed start', () => {
  const times = buildTimes('2026-07-14T07:30', null);

  expect(getChangedTimes(buildTimes('2026-07-14T08:00', null), times)).toEqual({ startAt: times.startAt });
});

test.each([
  ['08:00:40', 1],
  ['08:01', 0],
])('listRelatedLines of a line from 08:00, beside one from %s, has length %d', (startTime, expected) => {
  const staffLine = buildTimeLineBetween('08:00', '12:00', { resourceId: workerStaff.id });
  const balerLine = buildTimeLineBetween(startTime, '12:00', { kind: 'machine', resourceId: baler.id });
  const workEntry = buildWorkerEntry({ timeLines: [staffLine, balerLine] });

  expect(listRelatedLines(buildRecords(buildRecordingWorkspace()), workEntry, staffLine)).toHaveLength(expected);
});
