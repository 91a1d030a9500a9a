import { isFieldInUse } from './fieldUsage';
import { getFieldsByCustomerId, getOrdersByCustomerId } from './recordIndexes';

/** Returns whether an order or a work entry references the customer or one of its fields. */
export function isCustomerInUse(records, customerId) {
  const fields = getFieldsByCustomerId(records.fields).get(customerId) ?? [];
  return getOrdersByCustomerId(records.orders).has(customerId) || fields.some(({ id }) => isFieldInUse(records, id));
}
