import { formatDateTimeText, parseDateTimeText } from './dateTimeText';

const BASE_VALUE = new Date('2026-08-01T00:30:00+02:00');

test.each([
  ['date', '2026-08-01'],
  ['time', '00:30'],
])('formats mode=%s in local time', (mode, expectedText) => {
  expect(formatDateTimeText(BASE_VALUE, mode)).toBe(expectedText);
});

test('keeps the date of baseValue when it parses a time', () => {
  expect(parseDateTimeText('10:17', 'time', BASE_VALUE)).toEqual(new Date('2026-08-01T10:17:00+02:00'));
});

test('keeps the local time of baseValue when it parses a date', () => {
  expect(parseDateTimeText('2026-12-24', 'date', BASE_VALUE)).toEqual(new Date('2026-12-24T00:30:00+01:00'));
});

test.each(['date', 'time'])('returns null for empty text in mode=%s', (mode) => {
  expect(parseDateTimeText('', mode, BASE_VALUE)).toBeNull();
});
