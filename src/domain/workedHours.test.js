import { buildTimeLine, buildWorkEntry } from '@tests/support/factories';
import { buildTimeLineBetween } from '@tests/support/timeLineFactories';

import { calculateWeekHours, getWeekStartDate, listDailyMinutes } from './workedHours';

function buildEntry(localStart, localEnd, resourceId = 'driver') {
  const startAt = new Date(localStart).toISOString();
  const endAt = localEnd && new Date(localEnd).toISOString();
  return buildWorkEntry({ timeLines: [buildTimeLine({ resourceId, startAt, endAt })] });
}

function calculateStaffWeek(...workEntries) {
  return calculateWeekHours(workEntries, 'driver', '2026-07-13');
}

test('getWeekStartDate of a Sunday is the Monday before', () => {
  expect(getWeekStartDate('2026-07-19')).toBe('2026-07-13');
});

describe('calculateWeekHours', () => {
  test('counts a line on the local day of its start', () => {
    const { days } = calculateStaffWeek(
      buildEntry('2026-07-13T00:30', '2026-07-13T01:30'),
      buildEntry('2026-07-19T23:00', '2026-07-20T01:00'),
    );

    expect(days.map((day) => day.minutes)).toEqual([60, 0, 0, 0, 0, 0, 120]);
  });

  test('counts overlapping time once', () => {
    const { days } = calculateStaffWeek(
      buildEntry('2026-07-13T08:00', '2026-07-13T12:00'),
      buildEntry('2026-07-13T11:00', '2026-07-13T13:00'),
    );

    expect(days[0]).toMatchObject({ minutes: 300, overlapMinutes: 60 });
  });

  test('counts time once that overlaps a line of the day before', () => {
    const { days } = calculateStaffWeek(
      buildEntry('2026-07-12T21:00', '2026-07-13T03:00'),
      buildEntry('2026-07-13T00:30', '2026-07-13T04:00'),
    );

    expect(days[0]).toMatchObject({ minutes: 60, overlapMinutes: 150 });
  });

  test('sums the days', () => {
    const { minutes } = calculateStaffWeek(
      buildEntry('2026-07-13T08:00', '2026-07-13T09:00'),
      buildEntry('2026-07-14T08:00', '2026-07-14T08:30'),
    );

    expect(minutes).toBe(90);
  });

  test.each([
    ['a colleague', buildEntry('2026-07-13T08:00', '2026-07-13T09:00', 'colleague')],
    ['the next week', buildEntry('2026-07-20T00:30', '2026-07-20T01:30')],
    ['an open timer', buildEntry('2026-07-13T08:00', null)],
  ])('lists no line of %s', (_, workEntry) => {
    expect(calculateStaffWeek(workEntry).days.flatMap((day) => day.lines)).toEqual([]);
  });
});

test('listDailyMinutes sums the lines of each resource and day', () => {
  const workEntries = [
    buildEntry('2026-07-13T08:00', '2026-07-13T09:00'),
    buildEntry('2026-07-13T10:00', '2026-07-13T10:30'),
    buildEntry('2026-07-14T08:00', '2026-07-14T08:20'),
    buildEntry('2026-07-14T08:00', '2026-07-14T08:10', 'colleague'),
  ];

  expect(listDailyMinutes(workEntries, 'staff')).toEqual([
    { resourceId: 'driver', date: '2026-07-13', minutes: 90 },
    { resourceId: 'driver', date: '2026-07-14', minutes: 20 },
    { resourceId: 'colleague', date: '2026-07-14', minutes: 10 },
  ]);
});

test.each([
  ['work during the pause of another job in full', ['08:00 17:00 120', '12:00 14:00 0'], 540],
  ['a pause for one job only', ['08:00 17:00 60', '10:00 11:00 0', '13:00 14:00 0'], 540],
  ['a line with a pause that was recorded twice once', ['08:00 12:00 30', '08:00 12:00 30'], 210],
])('listDailyMinutes counts %s', (_, lineTexts, expected) => {
  const timeLines = lineTexts
    .map((lineText) => lineText.split(' '))
    .map(([startTime, endTime, pause]) =>
      buildTimeLineBetween(startTime, endTime, { resourceId: 'driver', pauseMinutes: Number(pause) }),
    );

  expect(listDailyMinutes([buildWorkEntry({ timeLines })], 'staff')).toMatchObject([{ minutes: expected }]);
});
