import { getOrderWorkEntries } from '@domain/orderRules';
import { sumAcceptedRevenue } from '@domain/orderTotals';

/** Returns what calculateInvoiceAmount would return if the device had no unsent changes to the order's entries. */
export function calculateConfirmedAmount(orderId, { records, getConfirmedRecord }) {
  const workEntries = getOrderWorkEntries(records, orderId).flatMap(
    ({ id }) => getConfirmedRecord('workEntries', id) ?? [],
  );
  return sumAcceptedRevenue(records, workEntries);
}
