import { eachMonthOfInterval } from 'date-fns/eachMonthOfInterval';

import { getYearAndMonth, parseCalendarDate, convertToCalendarDate } from './calendarDates';
import { groupBy } from './collections';
import { calculateTotals, sumTotals } from './pricing';

/**
 * Returns `{ totals, months }` of the workEntries dated in seasonRange, without drafts. Every month of the range is
 * listed, as its totals plus its `monthNumber` from 1 to 12.
 */
export function calculateSeasonTotals(records, workEntries, { startDate, endDate }) {
  const workEntriesByMonth = groupBy(workEntries, (workEntry) => getYearAndMonth(workEntry.date));
  const monthStarts = eachMonthOfInterval({ start: parseCalendarDate(startDate), end: parseCalendarDate(endDate) });
  const months = monthStarts.map((monthStart) => ({
    monthNumber: monthStart.getMonth() + 1,
    ...calculateTotals(records, workEntriesByMonth.get(getYearAndMonth(convertToCalendarDate(monthStart))) ?? []),
  }));
  return { totals: sumTotals(months), months };
}
