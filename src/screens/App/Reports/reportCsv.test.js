import { formatCsv } from '@domain/csv';
import { buildBillingReport } from '@domain/reports/billingReport';
import { buildHoursReport } from '@domain/reports/hoursReport';
import { buildTaskReport } from '@domain/reports/taskReport';
import { createI18n } from '@i18n/i18n';
import { buildQuantityLine } from '@tests/support/factories';
import { customer, diesel, millField } from '@tests/support/recordingWorkspace';
import {
  buildAcceptedEntry,
  buildBalerLine,
  buildStaffLine,
  buildReviewRecords,
  mowing,
} from '@tests/support/reviewWorkspace';

import { buildBillingCsvRows, buildMachineHoursCsvRows, buildStaffHoursCsvRows, buildTaskCsvRows } from './reportCsv';

const JULY = { startDate: '2026-07-01', endDate: '2026-07-31' };
const workEntry = buildAcceptedEntry({
  fieldIds: [millField.id],
  timeLines: [buildStaffLine('08:00', '10:05'), buildBalerLine('08:00', '11:00')],
  quantityLines: [buildQuantityLine({ productId: diesel.id, quantity: '20' })],
});

function exportLines(buildReport, buildCsvRows, { language = 'en', kind, ...overrides } = {}) {
  const records = buildReviewRecords({ workEntries: [workEntry], orderStatus: 'done', ...overrides });
  const rows = buildCsvRows(buildReport(records, JULY, language, kind), {
    t: createI18n(language).t,
    records,
    currency: 'EUR',
  });
  return formatCsv(rows, language).slice(1).split('\r\n');
}

describe('billing', () => {
  test('has one row per billed line', () => {
    expect(exportLines(buildBillingReport, buildBillingCsvRows)).toEqual([
      'Customer,Street,Town,Task,Status,Date,Fields,Item,Quantity,Unit,Unit price (EUR),Net amount (EUR)',
      'Hof Birkenweg,,Talstadt,Mowing,Ready to invoice,2026-07-14,Mill Field,Mowing,2,ha,50,100.00',
      'Hof Birkenweg,,Talstadt,Mowing,Ready to invoice,2026-07-14,Mill Field,Diesel,20,l,1.75,35.00',
    ]);
  });

  test("keeps a customer's name and postcode as text", () => {
    const customers = [{ ...customer, name: '=1+1', postcode: '01067' }];

    expect(exportLines(buildBillingReport, buildBillingCsvRows, { customers })[1]).toMatch(/^'=1\+1,,01067 Talstadt,/);
  });

  test('adds a row for the cent that rounding each line gains', () => {
    const lines = exportLines(buildBillingReport, buildBillingCsvRows, {
      taskTemplates: [{ ...mowing, pricePerUnit: '32.50' }],
      workEntries: [buildAcceptedEntry({ areaHa: '0.25' }), buildAcceptedEntry({ areaHa: '0.25' })],
    });

    expect(lines.slice(1).map((line) => line.split(',').at(-1))).toEqual(['8.13', '8.13', '-0.01']);
  });

  test('gives billed time in hours', () => {
    const lines = exportLines(buildBillingReport, buildBillingCsvRows, {
      taskTemplates: [{ ...mowing, unitBasis: 'hour' }],
    });

    expect(lines[2]).toMatch(/,Driver 1,2.0833,h,30,62.50$/);
  });
});

test('staff hours have one row per person and day', () => {
  expect(exportLines(buildHoursReport, buildStaffHoursCsvRows, { kind: 'staff', language: 'de' })).toEqual([
    'Mitarbeiter;Datum;Minuten;Stunden',
    'Driver 1;2026-07-14;125;2,0833',
  ]);
});

test('machine hours have one row per machine', () => {
  expect(exportLines(buildHoursReport, buildMachineHoursCsvRows, { kind: 'machine' })).toEqual([
    'Machine,Type,Days,Minutes,Hours',
    'Round baler,Baler,1,180,3',
  ]);
});

test('tasks give a loss as a negative number', () => {
  expect(exportLines(buildTaskReport, buildTaskCsvRows, { language: 'de' })[1]).toBe('Mowing;1;2;135,00;144,67;-9,67');
});
