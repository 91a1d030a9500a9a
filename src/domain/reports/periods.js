import { daysInWeek } from 'date-fns/constants';
import { endOfMonth } from 'date-fns/endOfMonth';
import { startOfMonth } from 'date-fns/startOfMonth';
import { subMonths } from 'date-fns/subMonths';
import { subWeeks } from 'date-fns/subWeeks';
import { subYears } from 'date-fns/subYears';

import { addCalendarDays, getSeasonRange, convertToCalendarDate } from '../calendarDates';
import { getWeekStartDate } from '../workedHours';

/** @typedef {{ key: string, startDate: string, endDate: string }} Period Both calendar dates are inclusive. */

function getWeekRange(instant) {
  const startDate = getWeekStartDate(convertToCalendarDate(instant));
  return { startDate, endDate: addCalendarDays(startDate, daysInWeek - 1) };
}

function getMonthRange(instant) {
  return {
    startDate: convertToCalendarDate(startOfMonth(instant)),
    endDate: convertToCalendarDate(endOfMonth(instant)),
  };
}

const RANGE_GETTERS = {
  thisWeek: getWeekRange,
  lastWeek: (now) => getWeekRange(subWeeks(now, 1)),
  thisMonth: getMonthRange,
  lastMonth: (now) => getMonthRange(subMonths(now, 1)),
  thisSeason: getSeasonRange,
  lastSeason: (now, seasonStartMonth) => getSeasonRange(subYears(now, 1), seasonStartMonth),
  // The server stores no date outside this range.
  allTime: () => ({ startDate: '1970-01-01', endDate: '2200-12-31' }),
};

export const PRESET_PERIOD_KEYS = Object.keys(RANGE_GETTERS);

/** @returns {Period} */
export function getPresetPeriod(key, now, seasonStartMonth) {
  return { key, ...RANGE_GETTERS[key](now, seasonStartMonth) };
}

/** @returns {Period} The period between two calendar dates, given in either order. */
export function getCustomPeriod(firstDate, secondDate) {
  const [startDate, endDate] = [firstDate, secondDate].sort();
  return { key: 'custom', startDate, endDate };
}
