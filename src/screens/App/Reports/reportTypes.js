import { buildBillingReport } from '@domain/reports/billingReport';
import { buildHoursReport } from '@domain/reports/hoursReport';
import { buildTaskReport } from '@domain/reports/taskReport';

import { BillingReport } from './BillingReport';
import { HoursReport } from './HoursReport';
import { buildBillingCsvRows, buildMachineHoursCsvRows, buildStaffHoursCsvRows, buildTaskCsvRows } from './reportCsv';
import { TaskReport } from './TaskReport';

/** Each report's calculation, and the view and the CSV rows that both read its result. */
export const REPORT_TYPES = {
  billing: {
    // Any shorter default would hide older work that is still unbilled.
    defaultPeriodKey: 'allTime',
    buildReport: buildBillingReport,
    buildCsvRows: buildBillingCsvRows,
    ReportView: BillingReport,
  },
  staffHours: {
    defaultPeriodKey: 'thisMonth',
    buildReport: (records, period, locale) => buildHoursReport(records, period, locale, 'staff'),
    buildCsvRows: buildStaffHoursCsvRows,
    ReportView: HoursReport,
  },
  machineHours: {
    defaultPeriodKey: 'thisMonth',
    buildReport: (records, period, locale) => buildHoursReport(records, period, locale, 'machine'),
    buildCsvRows: buildMachineHoursCsvRows,
    ReportView: HoursReport,
  },
  tasks: {
    defaultPeriodKey: 'thisSeason',
    buildReport: buildTaskReport,
    buildCsvRows: buildTaskCsvRows,
    ReportView: TaskReport,
  },
};
