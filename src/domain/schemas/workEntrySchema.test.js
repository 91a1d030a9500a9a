import { manualTimesSchema } from './workEntrySchema';

const ONE_HOUR = { startAt: '2026-07-14T06:00:00Z', endAt: '2026-07-14T07:00:00Z', pauseMinutes: 0 };

test.each([
  [{ endAt: '2026-07-14T05:59:00Z' }, 'endBeforeStart'],
  [{ pauseMinutes: '61' }, 'pauseTooLong'],
  [{ pauseMinutes: '1.5' }, 'pauseMinutes'],
  [{ pauseMinutes: 'NaN' }, 'pauseMinutes'],
  [{ startAt: '2199-01-01T00:00:00Z', endAt: null }, 'startInFuture'],
])('manualTimesSchema rejects %j with %s', (attributes, expectedKey) => {
  expect(() => manualTimesSchema.validateSync({ ...ONE_HOUR, ...attributes })).toThrow(
    `record:validation.${expectedKey}`,
  );
});

test.each([
  ['60', 60],
  [null, 0],
])('manualTimesSchema reads pauseMinutes %j as %d', (pauseMinutes, expected) => {
  expect(manualTimesSchema.validateSync({ ...ONE_HOUR, pauseMinutes }).pauseMinutes).toBe(expected);
});
