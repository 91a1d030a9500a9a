import { buildWorkEntry } from '@tests/support/factories';
import { buildTimeLineBetween } from '@tests/support/timeLineFactories';

import { findOverlaps } from './timeOverlaps';

function buildEntryBetween(startTime, endTime, overrides) {
  return buildWorkEntry({
    timeLines: [buildTimeLineBetween(startTime, endTime, { resourceId: 'driver', ...overrides })],
  });
}

const morningEntry = buildEntryBetween('08:00', '12:00');

test('reports the minutes that one driver has on two entries', () => {
  const otherWorkEntry = buildEntryBetween('11:00', '13:00');

  expect(findOverlaps([morningEntry], [morningEntry, otherWorkEntry])).toMatchObject([
    { workEntry: morningEntry, otherWorkEntry, minutes: 60 },
  ]);
});

test('reports both lines of an overlap within one entry', () => {
  const timeLines = [...morningEntry.timeLines, ...buildEntryBetween('11:30', '13:00').timeLines];
  const workEntry = buildWorkEntry({ timeLines });

  expect(findOverlaps([workEntry], [workEntry]).map((overlap) => overlap.otherTimeLine)).toEqual(timeLines);
});

test('reports lines that share several days once', () => {
  const workEntry = buildEntryBetween('08:00', '08:00', { endAt: '2026-07-17T06:00:00Z' });
  const otherWorkEntry = buildEntryBetween('08:00', '08:00', {
    startAt: '2026-07-15T23:00:00Z',
    endAt: '2026-07-16T01:00:00Z',
  });

  expect(findOverlaps([workEntry], [workEntry, otherWorkEntry])).toMatchObject([{ minutes: 120 }]);
});

test.each([
  ['a line of another resource', buildEntryBetween('11:00', '13:00', { resourceId: 'colleague' })],
  ['a line that starts at the end', buildEntryBetween('12:00', '13:00')],
  ['an overlap under a minute', buildEntryBetween('11:59:30', '13:00')],
  ['a line whose pause holds the other', buildEntryBetween('07:00', '13:00', { pauseMinutes: 240 })],
  ['an open timer', buildEntryBetween('11:00', '13:00', { endAt: null })],
])('ignores %s', (_, otherWorkEntry) => {
  expect(findOverlaps([morningEntry], [morningEntry, otherWorkEntry])).toEqual([]);
});
