import fc from 'fast-check';

import { buildCustomer, buildOrder } from '@tests/support/factories';
import { customer } from '@tests/support/recordingWorkspace';
import {
  buildAcceptedEntry,
  buildStaffLine,
  buildReviewRecords,
  buildSubmittedEntry,
  mowing,
  mowingOrder,
} from '@tests/support/reviewWorkspace';

import { buildBillingReport, calculateInvoiceLines, sumInvoiceAmounts } from './billingReport';

const JULY = { startDate: '2026-07-01', endDate: '2026-07-31' };

function buildReport(overrides) {
  return buildBillingReport(buildReviewRecords(overrides), JULY, 'de');
}

function getFirstInvoice(report) {
  return report.rows[0].invoices[0];
}

describe('buildBillingReport', () => {
  test('bills accepted entries only', () => {
    expect(buildReport({ workEntries: [buildAcceptedEntry(), buildSubmittedEntry()] }).amount.toFixed(2)).toBe(
      '100.00',
    );
  });

  test('leaves out an invoiced order', () => {
    expect(buildReport({ workEntries: [buildAcceptedEntry()], orderStatus: 'invoiced' }).rows).toEqual([]);
  });

  test('has one row per customer, sorted by name', () => {
    const otherCustomer = buildCustomer({ name: 'Ährenhof' });
    const otherOrder = buildOrder({ customerId: otherCustomer.id, taskTemplateId: mowing.id });

    const { rows } = buildReport({
      customers: [customer, otherCustomer],
      orders: [mowingOrder, otherOrder],
      workEntries: [buildAcceptedEntry(), buildAcceptedEntry({ orderId: otherOrder.id, areaHa: '1' })],
    });

    expect(rows.map((row) => [row.customer.name, row.amount.toFixed(2)])).toEqual([
      ['Ährenhof', '50.00'],
      ['Hof Birkenweg', '100.00'],
    ]);
  });

  test('includes the accepted work outside the period of an order that it lists', () => {
    const invoice = getFirstInvoice(
      buildReport({ workEntries: [buildAcceptedEntry(), buildAcceptedEntry({ date: '2026-06-30' })] }),
    );

    expect([invoice.amount.toFixed(2), invoice.outsidePeriodCount]).toEqual(['200.00', 1]);
  });

  test('counts an order whose accepted work is all outside the period', () => {
    expect(buildReport({ workEntries: [buildAcceptedEntry({ date: '2026-06-30' })] })).toMatchObject({
      rows: [],
      outsidePeriodOrderCount: 1,
    });
  });

  test.each([
    ['done', 'accepted', 'ready'],
    ['done', 'submitted', 'awaitingReview'],
    ['done', 'draft', 'hasDrafts'],
    ['in_progress', 'accepted', 'unfinished'],
  ])('an order with status=%s and a second entry with status=%s is %s', (orderStatus, status, expectedState) => {
    const report = buildReport({ orderStatus, workEntries: [buildAcceptedEntry(), buildAcceptedEntry({ status })] });

    expect(getFirstInvoice(report).billingState).toBe(expectedState);
  });
});

describe('calculateInvoiceLines', () => {
  function calculateLines(overrides) {
    const invoice = getFirstInvoice(buildReport(overrides));
    return { invoice, ...calculateInvoiceLines(buildReviewRecords(overrides), invoice) };
  }

  test('leaves out time that is not billed', () => {
    const { lines } = calculateLines({
      workEntries: [buildAcceptedEntry({ timeLines: [buildStaffLine('08:00', '09:00')] })],
    });

    expect(lines.map(({ priceLine }) => priceLine.category)).toEqual(['task']);
  });

  test('the rounded lines and roundingAmount sum to the amount of the invoice', () => {
    fc.assert(
      fc.property(fc.array(fc.nat(99_999), { minLength: 1 }), (areasInAres) => {
        const { invoice, lines, roundingAmount } = calculateLines({
          taskTemplates: [{ ...mowing, pricePerUnit: '32.155' }],
          workEntries: areasInAres.map((ares) => buildAcceptedEntry({ areaHa: (ares / 100).toFixed(2) })),
        });

        expect(sumInvoiceAmounts(lines).plus(roundingAmount)).toEqual(invoice.amount);
        expect(roundingAmount.abs().toNumber()).toBeLessThan(lines.length / 100);
      }),
      { seed: 1 },
    );
  });
});
