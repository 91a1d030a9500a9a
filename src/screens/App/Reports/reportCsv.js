import Big from 'big.js';
import { minutesInHour } from 'date-fns/constants';

import { findByIds } from '@domain/collections';
import { createDateCell, createNumberCell } from '@domain/csv';
import { AMOUNT_DECIMAL_PLACES } from '@domain/orderTotals';
import { calculateInvoiceLines } from '@domain/reports/billingReport';
import { joinNames } from '@i18n/joinDetails';

// Each builder takes a report and `{ t, records, currency }`, and returns a header row followed by the data rows.

const HOUR_DECIMAL_PLACES = 4;

function createAmountCell(amount) {
  return amount && createNumberCell(amount, AMOUNT_DECIMAL_PLACES);
}

function createHoursCell(minutes) {
  return createNumberCell(new Big(minutes).div(minutesInHour).round(HOUR_DECIMAL_PLACES));
}

/** Orders the cells of each row, which are keyed by column, under the translated names of columns. */
function buildTable(columns, rows, { t, currency }) {
  return [
    columns.map((column) => t(`reports:columns.${column}`, { currency })),
    ...rows.map((row) => columns.map((column) => row[column] ?? null)),
  ];
}

function buildInvoiceLineCells({ workEntry, priceLine, amount }, { t, records }) {
  const isTime = priceLine.unit === 'minute';
  return {
    date: createDateCell(workEntry.date),
    fields: joinNames(findByIds(records.fields, workEntry.fieldIds)),
    item: priceLine.record.name,
    quantity: isTime ? createHoursCell(priceLine.quantity) : createNumberCell(priceLine.quantity),
    unit: t(`common:units.${isTime ? 'hour' : priceLine.unit}`, { count: 1 }),
    unitPrice: createNumberCell(priceLine.billingRate),
    amount: createAmountCell(amount),
  };
}

function buildInvoiceRows(customer, invoice, context) {
  const { lines, roundingAmount } = calculateInvoiceLines(context.records, invoice);
  const rows = lines.map((line) => buildInvoiceLineCells(line, context));
  if (!roundingAmount.eq(0)) {
    rows.push({ item: context.t('reports:billing.rounding'), amount: createAmountCell(roundingAmount) });
  }
  const orderCells = {
    customer: customer.name,
    street: customer.street,
    // In a cell of its own, a postcode would be a number and lose its leading zero.
    town: [customer.postcode, customer.town].filter(Boolean).join(' '),
    task: invoice.taskTemplate.name,
    billingState: context.t(`reports:billing.states.${invoice.billingState}`),
  };
  return rows.map((cells) => ({ ...orderCells, ...cells }));
}

export function buildBillingCsvRows(report, context) {
  const rows = report.rows.flatMap(({ customer, invoices }) =>
    invoices.flatMap((invoice) => buildInvoiceRows(customer, invoice, context)),
  );
  const orderColumns = ['customer', 'street', 'town', 'task', 'billingState'];
  const lineColumns = ['date', 'fields', 'item', 'quantity', 'unit', 'unitPrice', 'amount'];
  return buildTable([...orderColumns, ...lineColumns], rows, context);
}

function buildDurationCells(minutes) {
  return { minutes: createNumberCell(minutes), hours: createHoursCell(minutes) };
}

export function buildStaffHoursCsvRows(report, context) {
  const rows = report.rows.flatMap(({ resource, days }) =>
    days.map(({ date, minutes }) => ({
      staff: resource.name,
      date: createDateCell(date),
      ...buildDurationCells(minutes),
    })),
  );
  return buildTable(['staff', 'date', 'minutes', 'hours'], rows, context);
}

export function buildMachineHoursCsvRows(report, context) {
  const rows = report.rows.map(({ resource, days, minutes }) => ({
    machine: resource.name,
    machineType: resource.type,
    dayCount: createNumberCell(days.length),
    ...buildDurationCells(minutes),
  }));
  return buildTable(['machine', 'machineType', 'dayCount', 'minutes', 'hours'], rows, context);
}

export function buildTaskCsvRows(report, context) {
  const rows = report.rows.map((row) => ({
    task: row.taskTemplate.name,
    entryCount: createNumberCell(row.workEntryCount),
    area: createNumberCell(row.areaHa),
    revenue: createAmountCell(row.revenue),
    cost: createAmountCell(row.cost),
    margin: createAmountCell(row.margin),
  }));
  return buildTable(['task', 'entryCount', 'area', 'revenue', 'cost', 'margin'], rows, context);
}
