import memoize from 'memoize-one';

import { calculateDistance, calculateNearestFieldDistance } from './distances';
import { findFieldsWithinRadius } from './fieldIndex';
import { getFieldsByCustomerId } from './recordIndexes';

/** Returns the pin of the customer's yard, or null if it has none. */
export function getYardPosition({ lat, lng }) {
  return lat === null || lng === null ? null : { lat, lng };
}

export function hasPosition(customer, fields) {
  return getYardPosition(customer) !== null || getFieldsByCustomerId(fields).has(customer.id);
}

function calculateYardDistance(origin, customer) {
  const yardPosition = getYardPosition(customer);
  return yardPosition ? calculateDistance(origin, yardPosition) : Infinity;
}

/** Returns the meters to the nearest of the customer's yard and field edges: 0 inside a field, null with neither. */
export function calculateCustomerDistance(origin, customer, fields) {
  const customerFields = getFieldsByCustomerId(fields).get(customer.id) ?? [];
  const distance = Math.min(
    calculateYardDistance(origin, customer),
    calculateNearestFieldDistance(origin, customerFields),
  );
  return distance === Infinity ? null : distance;
}

/** Returns the Set of customer ids whose calculateCustomerDistance is at most radiusMeters, using the spatial index. */
export const findCustomerIdsWithinRadius = memoize((customers, fields, origin, radiusMeters) => {
  const customerIds = new Set(findFieldsWithinRadius(fields, origin, radiusMeters).map((field) => field.customerId));
  customers.forEach((customer) => {
    if (!customerIds.has(customer.id) && calculateYardDistance(origin, customer) <= radiusMeters) {
      customerIds.add(customer.id);
    }
  });
  return customerIds;
});
