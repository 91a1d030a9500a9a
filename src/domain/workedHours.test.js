import { buildTimeLine, buildWorkEntry } from '@tests/support/factories';

import { calculateWeekHours, getWeekStartDate, listDailyMinutes } from './workedHours';

function buildEntry(localStart, localEnd, resourceId = 'driver') {
  const startAt = new Date(localStart).toISOString();
  const endAt = localEnd && new Date(localEnd).toISOString();
  return buildWorkEntry({ timeLines: [buildTimeLine({ resourceId, startAt, endAt })] });
}

function calculateDriverWeek(...workEntries) {
  return calculateWeekHours(workEntries, 'driver', '2026-07-13');
}

test('getWeekStartDate of a Sunday is the Monday before', () => {
  expect(getWeekStartDate('2026-07-19')).toBe('2026-07-13');
});

describe('calculateWeekHours', () => {
  test('counts a line on the local day of its start', () => {
    const { days } = calculateDriverWeek(
      buildEntry('2026-07-13T00:30', '2026-07-13T01:30'),
      buildEntry('2026-07-19T23:00', '2026-07-20T01:00'),
    );

    expect(days.map((day) => day.minutes)).toEqual([60, 0, 0, 0, 0, 0, 120]);
  });

  test('counts overlapping time once', () => {
    const { days } = calculateDriverWeek(
      buildEntry('2026-07-13T08:00', '2026-07-13T12:00'),
      buildEntry('2026-07-13T11:00', '2026-07-13T13:00'),
    );

    expect(days[0]).toMatchObject({ minutes: 300, overlapMinutes: 60 });
  });

  test('sums the days', () => {
    const { minutes } = calculateDriverWeek(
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
    expect(calculateDriverWeek(workEntry).days.flatMap((day) => day.lines)).toEqual([]);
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
