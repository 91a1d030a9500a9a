import { getCustomPeriod, getPresetPeriod } from './periods';

test.each([
  ['thisWeek', '2026-03-30', '2026-04-05'],
  ['lastWeek', '2026-03-23', '2026-03-29'],
  ['thisMonth', '2026-03-01', '2026-03-31'],
  ['lastMonth', '2026-02-01', '2026-02-28'],
  ['thisSeason', '2025-07-01', '2026-06-30'],
  ['lastSeason', '2024-07-01', '2025-06-30'],
])('on 31 March 2026 with seasonStartMonth=7, %s is %s to %s', (key, startDate, endDate) => {
  expect(getPresetPeriod(key, new Date(2026, 2, 31), 7)).toEqual({ key, startDate, endDate });
});

test('getCustomPeriod orders its dates', () => {
  expect(getCustomPeriod('2026-07-14', '2026-07-01')).toMatchObject({ startDate: '2026-07-01', endDate: '2026-07-14' });
});
