import { addCalendarDays, getSeasonRange, parseCalendarDate, convertToCalendarDate } from './calendarDates';

test('convertToCalendarDate returns the local day, not the UTC day', () => {
  expect(convertToCalendarDate('2026-07-31T22:30:00Z')).toBe('2026-08-01');
});

test('parseCalendarDate returns local midnight', () => {
  expect(parseCalendarDate('2026-08-01')).toEqual(new Date(2026, 7, 1));
});

test('addCalendarDays steps over a clock change', () => {
  expect(addCalendarDays('2026-10-25', 1)).toBe('2026-10-26');
});

describe('getSeasonRange', () => {
  test('is the calendar year when seasonStartMonth is 1', () => {
    expect(getSeasonRange(new Date(2026, 6, 14), 1)).toEqual({ startDate: '2026-01-01', endDate: '2026-12-31' });
  });

  test('starts in the previous year before seasonStartMonth', () => {
    expect(getSeasonRange(new Date(2026, 5, 30), 7)).toEqual({ startDate: '2025-07-01', endDate: '2026-06-30' });
  });
});
