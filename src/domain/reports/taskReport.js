import { isDateInRange } from '../calendarDates';
import { groupBy } from '../collections';
import { sumDecimals } from '../decimals';
import { roundAmount } from '../orderTotals';
import { calculateTotals, getPricingLookups } from '../pricing';
import { findRootTemplate } from '../taskTemplates';
import { sumAreas } from '../workedArea';
import { isCounted } from '../workEntryState';

function findReportedTaskTemplate(records, workEntry) {
  return findRootTemplate(records.taskTemplates, getPricingLookups(records, workEntry).taskTemplate);
}

function buildRow(records, taskTemplate, workEntries) {
  const { revenue, cost, margin } = calculateTotals(records, workEntries);
  return {
    taskTemplate,
    workEntryCount: workEntries.length,
    areaHa: sumAreas(workEntries),
    revenue: roundAmount(revenue),
    cost: cost && roundAmount(cost),
    margin: margin && roundAmount(margin),
  };
}

function sumColumn(rows, columnName) {
  const amounts = rows.map((row) => row[columnName]);
  return amounts.includes(null) ? null : sumDecimals(amounts);
}

/**
 * Returns the rounded totals of the submitted and accepted work in period per task template, by falling revenue, and
 * the sum of each column. Cost and margin are null until a newly promoted owner has pulled the costs.
 */
export function buildTaskReport(records, period) {
  const workEntries = [...records.workEntries.values()].filter(
    (workEntry) => isCounted(workEntry) && isDateInRange(workEntry.date, period),
  );
  const rows = [...groupBy(workEntries, (workEntry) => findReportedTaskTemplate(records, workEntry))]
    .filter(([taskTemplate]) => taskTemplate !== undefined)
    .map(([taskTemplate, taskWorkEntries]) => buildRow(records, taskTemplate, taskWorkEntries))
    .sort((first, second) => second.revenue.cmp(first.revenue));
  return {
    rows,
    revenue: sumColumn(rows, 'revenue'),
    cost: sumColumn(rows, 'cost'),
    margin: sumColumn(rows, 'margin'),
  };
}
