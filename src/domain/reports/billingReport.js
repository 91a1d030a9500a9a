import { isDateInRange } from '../calendarDates';
import { compareStrings, findByIds, groupBy, sortByName } from '../collections';
import { sumDecimals } from '../decimals';
import { selectUninvoicedOrders } from '../orderList';
import { getOrderWorkEntriesWithStatus } from '../orderRules';
import { calculateInvoiceAmount, roundAmount } from '../orderTotals';
import { calculatePriceLines, getPricingLookups } from '../pricing';

/** Returns invoiced, ready, or why more work may still be accepted on order: awaitingReview, hasDrafts or unfinished. */
function getBillingState(records, order) {
  if (order.status === 'invoiced') {
    return 'invoiced';
  }
  if (getOrderWorkEntriesWithStatus(records, order.id, 'submitted').length > 0) {
    return 'awaitingReview';
  }
  if (getOrderWorkEntriesWithStatus(records, order.id, 'draft').length > 0) {
    return 'hasDrafts';
  }
  return order.status === 'done' ? 'ready' : 'unfinished';
}

export function sumInvoiceAmounts(items) {
  return sumDecimals(items.map((item) => item.amount));
}

function buildInvoice(records, order, workEntries) {
  return {
    orderId: order.id,
    customerId: order.customerId,
    taskTemplate: records.taskTemplates.get(order.taskTemplateId),
    workEntries: workEntries.sort((first, second) => compareStrings(first.date, second.date)),
    billingState: getBillingState(records, order),
    amount: calculateInvoiceAmount(records, order),
  };
}

/**
 * Returns the accepted work that is not invoiced, per customer. Only a whole order can be invoiced, so period selects
 * orders, not work entries: an order with accepted work in period is listed with all of its accepted work.
 * outsidePeriodOrderCount counts the orders that period hides. Each total is a sum of rounded order amounts.
 */
export function buildBillingReport(records, period, locale) {
  const unbilledOrders = selectUninvoicedOrders(records)
    .map((order) => ({ order, workEntries: getOrderWorkEntriesWithStatus(records, order.id, 'accepted') }))
    .filter(({ workEntries }) => workEntries.length > 0);
  const invoices = unbilledOrders
    .filter(({ workEntries }) => workEntries.some(({ date }) => isDateInRange(date, period)))
    .map(({ order, workEntries }) => ({
      ...buildInvoice(records, order, workEntries),
      outsidePeriodCount: workEntries.filter(({ date }) => !isDateInRange(date, period)).length,
    }))
    .sort((first, second) => compareStrings(first.workEntries[0].date, second.workEntries[0].date));
  const invoicesByCustomerId = groupBy(invoices, (invoice) => invoice.customerId);
  const customers = sortByName(findByIds(records.customers, [...invoicesByCustomerId.keys()]), locale);

  return {
    rows: customers.map((customer) => {
      const customerInvoices = invoicesByCustomerId.get(customer.id);
      return { customer, invoices: customerInvoices, amount: sumInvoiceAmounts(customerInvoices) };
    }),
    amount: sumInvoiceAmounts(invoices),
    readyAmount: sumInvoiceAmounts(invoices.filter((invoice) => invoice.billingState === 'ready')),
    outsidePeriodOrderCount: unbilledOrders.length - invoices.length,
  };
}

/** Returns the `rows` of a billing report that holds only order, whatever its status. */
export function buildOrderBillingReport(records, order) {
  const invoice = buildInvoice(records, order, getOrderWorkEntriesWithStatus(records, order.id, 'accepted'));
  return { rows: [{ customer: records.customers.get(order.customerId), invoices: [invoice] }] };
}

/**
 * Returns the billed lines of an invoice, `{ workEntry, priceLine, amount }` with a rounded amount, and the
 * roundingAmount by which their sum falls short of the invoice's amount.
 */
export function calculateInvoiceLines(records, invoice) {
  const lines = invoice.workEntries.flatMap((workEntry) =>
    calculatePriceLines(workEntry, getPricingLookups(records, workEntry))
      .filter((priceLine) => priceLine.category === 'task' || !priceLine.revenue.eq(0))
      .map((priceLine) => ({ workEntry, priceLine, amount: roundAmount(priceLine.revenue) })),
  );
  return { lines, roundingAmount: invoice.amount.minus(sumInvoiceAmounts(lines)) };
}
