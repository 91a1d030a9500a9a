import { findByIds } from './collections';
import { getOrderWorkEntries } from './orderRules';
import { calculateRevenue, calculateTotals } from './pricing';
import { sumAreas } from './workedArea';
import { isCounted } from './workEntryState';

export const AMOUNT_DECIMAL_PLACES = 2;

/** Rounds a Big half up to the amount that screens display. */
export function roundAmount(amount) {
  return amount.round(AMOUNT_DECIMAL_PLACES);
}

/** Returns the work entries that count towards an order: all but drafts. */
export function getCountedWorkEntries(records, order) {
  return getOrderWorkEntries(records, order.id).filter(isCounted);
}

/** Returns the unrounded totals of order, or null while no work entry counts towards it. */
export function calculateOrderTotals(records, order) {
  const workEntries = getCountedWorkEntries(records, order);
  return workEntries.length === 0 ? null : calculateTotals(records, workEntries);
}

/** Returns the rounded revenue of the accepted work entries of order. */
export function calculateInvoiceAmount(records, order) {
  return sumAcceptedRevenue(records, getOrderWorkEntries(records, order.id));
}

export function sumAcceptedRevenue(records, workEntries) {
  const acceptedEntries = workEntries.filter((workEntry) => workEntry.status === 'accepted');
  return roundAmount(calculateRevenue(records, acceptedEntries));
}

/** Returns margin as a whole percentage of revenue, or null without revenue. */
export function calculateMarginPercent({ revenue, margin }) {
  return revenue.eq(0) ? null : margin.times(100).div(revenue).round().toNumber();
}

/** Returns the fields that order plans or its work entries name, which of them were worked, and the worked area. */
export function calculateOrderProgress(records, order) {
  const workEntries = getCountedWorkEntries(records, order);
  const workedFieldIds = new Set(workEntries.flatMap((workEntry) => workEntry.fieldIds));
  const fields = findByIds(records.fields, [...new Set([...order.fieldIds, ...workedFieldIds])]);
  return { fields, workedFieldIds, workedAreaHa: sumAreas(workEntries) };
}
