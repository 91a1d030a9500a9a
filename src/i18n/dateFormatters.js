import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';

import { parseCalendarDate, convertToCalendarDate } from '@domain/calendarDates';

const DATE_FORMATS = {
  dayAndMonth: { day: 'numeric', month: 'short' },
  date: { day: 'numeric', month: 'short', year: 'numeric' },
  fullDate: { weekday: 'short', day: 'numeric', month: 'short', year: 'numeric' },
  time: { timeStyle: 'short' },
};

const RELATIVE_DAY_KEYS = { '-1': 'dates.yesterday', 0: 'dates.today', 1: 'dates.tomorrow' };

/** The date formatters take a calendar date (YYYY-MM-DD); the time formatters take an instant. */
export function createDateFormatters({ locale, t, today }) {
  const dateTimeFormats = new Map();

  function formatInstant(date, options) {
    // A DateTimeFormat keeps the time zone it was built in, so the offset is part of the key.
    const key = JSON.stringify([options, date.getTimezoneOffset()]);
    if (!dateTimeFormats.has(key)) {
      dateTimeFormats.set(key, new Intl.DateTimeFormat(locale, options));
    }
    return dateTimeFormats.get(key).format(date);
  }

  function formatCalendarDate(calendarDate, options) {
    return formatInstant(parseCalendarDate(calendarDate), options);
  }

  function formatDate(calendarDate) {
    const isCurrentYear = calendarDate.startsWith(today.slice(0, 'YYYY'.length));
    return formatCalendarDate(calendarDate, isCurrentYear ? DATE_FORMATS.dayAndMonth : DATE_FORMATS.date);
  }

  function formatRelativeDate(calendarDate) {
    const key = RELATIVE_DAY_KEYS[differenceInCalendarDays(parseCalendarDate(calendarDate), parseCalendarDate(today))];
    return key ? t(key) : formatDate(calendarDate);
  }

  function formatTime(instant) {
    return formatInstant(new Date(instant), DATE_FORMATS.time);
  }

  function formatDateTime(instant) {
    return `${formatRelativeDate(convertToCalendarDate(instant))}, ${formatTime(instant)}`;
  }

  function formatTimeAgo(instant, now) {
    const minutes = differenceInMinutes(now, instant);
    if (minutes < 1) {
      return t('dates.justNow');
    }
    if (minutes < 60) {
      return t('dates.minutesAgo', { count: minutes });
    }
    const hours = Math.floor(minutes / 60);
    return hours < 24 ? t('dates.hoursAgo', { count: hours }) : t('dates.daysAgo', { count: Math.floor(hours / 24) });
  }

  return {
    formatDate,
    formatRelativeDate,
    formatTime,
    formatDateTime,
    formatTimeAgo,
    formatFullDate: (calendarDate) => formatCalendarDate(calendarDate, DATE_FORMATS.fullDate),
    formatWeekday: (calendarDate, weekday = 'short') => formatCalendarDate(calendarDate, { weekday }),
    formatMonth: (monthNumber, month = 'long') => formatInstant(new Date(2000, monthNumber - 1, 15), { month }),
  };
}
