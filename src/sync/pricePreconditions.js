// An acceptance and an invoice are decisions about an amount. That amount depends on other records, so the server's
// version check does not protect it. The device therefore checks it before every send, repeated sends included.
import { getOrderWorkEntries } from '@domain/orderRules';
import { sumAcceptedRevenue } from '@domain/orderTotals';

/** Returns what calculateInvoiceAmount would return if the device had no unsent changes to the order's entries. */
function calculateConfirmedAmount(orderId, { records, getConfirmedRecord }) {
  const workEntries = getOrderWorkEntries(records, orderId).flatMap(
    ({ id }) => getConfirmedRecord('workEntries', id) ?? [],
  );
  return sumAcceptedRevenue(records, workEntries);
}

/** An order closed over a different amount would leave work unbilled, or let it be billed again. */
function findInvoiceError({ seenAmount }, order, context) {
  const confirmedAmount = calculateConfirmedAmount(order.id, context);
  if (order.status === 'invoiced' || confirmedAmount.eq(seenAmount)) {
    return null;
  }
  const message = `order id=${order.id} has amount=${confirmedAmount}, expected ${seenAmount}`;
  return { code: 'invoice_amount_changed', message };
}

/** An entry accepted under another task template would be billed at a price that is neither reviewed nor frozen. */
function findAcceptanceError({ payload, baseValues }, workEntry, { getConfirmedRecord }) {
  const billingRates = payload.billingRates ?? baseValues.billingRates;
  const order = getConfirmedRecord('orders', baseValues.orderId);
  if (workEntry.status === 'accepted' || !order || !billingRates || order.taskTemplateId in billingRates) {
    return null;
  }
  const message = `order id=${order.id} has taskTemplateId=${order.taskTemplateId}, which billingRates lacks`;
  return { code: 'order_task_changed', message };
}

const ERROR_FINDERS_BY_KIND = { invoice: findInvoiceError, accept: findAcceptanceError };

/**
 * Returns the `{ code, message }` with which a ready item must fail instead of being sent, or null.
 *
 * @param {import('./syncItems').SyncItem} syncItem
 * @param {import('./replica').TransactionContext} context
 */
export function findPriceError(syncItem, context) {
  const findError = ERROR_FINDERS_BY_KIND[syncItem.kind];
  const confirmedRecord = context.getConfirmedRecord(syncItem.table, syncItem.recordId);
  return findError && confirmedRecord ? findError(syncItem, confirmedRecord, context) : null;
}

/** Lists the ids of the records whose earlier items must be confirmed before findPriceError can judge syncItem. */
export function listPriceSourceIds({ kind, recordId, baseValues }, records) {
  if (kind === 'invoice') {
    return getOrderWorkEntries(records, recordId).map(({ id }) => id);
  }
  return kind === 'accept' ? [baseValues.orderId] : [];
}
