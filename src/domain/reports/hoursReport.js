import { addCalendarDays, isDateInRange } from '../calendarDates';
import { compareStrings, findByIds, groupBy, sortByName } from '../collections';
import { getResourcesById } from '../timeLines';
import { listDailyMinutes } from '../workedHours';
import { isCounted } from '../workEntryState';

function sumItemMinutes(items) {
  return items.reduce((sum, item) => sum + item.minutes, 0);
}

/**
 * Compares UTC instants as text, so that the scan parses no date. The bounds leave a day for the time zone, and one for
 * an earlier line that overlaps the first day.
 */
function selectWorkEntriesNearPeriod(workEntries, period) {
  const lowerBound = addCalendarDays(period.startDate, -2);
  const upperBound = addCalendarDays(period.endDate, 2);
  const isNearPeriod = ({ startAt }) => startAt > lowerBound && startAt < upperBound;
  return [...workEntries.values()].filter((workEntry) => workEntry.timeLines.some(isNearPeriod));
}

function listDaysInPeriod(workEntries, kind, period) {
  return listDailyMinutes(workEntries, kind).filter((day) => day.minutes > 0 && isDateInRange(day.date, period));
}

/**
 * Returns the minutes in period of each person (kind staff) or machine (kind machine), in total and per day. Drafts
 * are left out, and draftMinutes says how much time they hold.
 */
export function buildHoursReport(records, period, locale, kind) {
  const workEntries = selectWorkEntriesNearPeriod(records.workEntries, period);
  const countedWorkEntries = workEntries.filter(isCounted);
  const drafts = workEntries.filter((workEntry) => workEntry.status === 'draft');
  const days = listDaysInPeriod(countedWorkEntries, kind, period).sort((first, second) =>
    compareStrings(first.date, second.date),
  );
  const daysByResourceId = groupBy(days, (day) => day.resourceId);
  const resources = findByIds(getResourcesById(records, kind), [...daysByResourceId.keys()]);
  const rows = sortByName(resources, locale).map((resource) => {
    const resourceDays = daysByResourceId.get(resource.id);
    return { resource, days: resourceDays, minutes: sumItemMinutes(resourceDays) };
  });
  return {
    kind,
    rows,
    minutes: sumItemMinutes(rows),
    draftMinutes: sumItemMinutes(listDaysInPeriod(drafts, kind, period)),
  };
}
