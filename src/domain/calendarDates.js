import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

/** Returns the local calendar date (YYYY-MM-DD) of an instant. */
export function convertToCalendarDate(instant) {
  return formatISO(instant, { representation: 'date' });
}

/** Returns local midnight of a calendar date. `new Date(calendarDate)` would return UTC midnight. */
export function parseCalendarDate(calendarDate) {
  return parseISO(calendarDate);
}

export function getYearAndMonth(calendarDate) {
  return calendarDate.slice(0, 'YYYY-MM'.length);
}

export function addCalendarDays(calendarDate, dayCount) {
  return convertToCalendarDate(addDays(parseCalendarDate(calendarDate), dayCount));
}

/** Returns the first and the last calendar date of the twelve-month season that contains instant. */
export function getSeasonRange(instant, seasonStartMonth) {
  const monthIndex = seasonStartMonth - 1;
  const startYear = instant.getMonth() >= monthIndex ? instant.getFullYear() : instant.getFullYear() - 1;
  return {
    startDate: convertToCalendarDate(new Date(startYear, monthIndex, 1)),
    endDate: convertToCalendarDate(new Date(startYear + 1, monthIndex, 0)),
  };
}

export function isDateInRange(calendarDate, { startDate, endDate }) {
  return calendarDate >= startDate && calendarDate <= endDate;
}
