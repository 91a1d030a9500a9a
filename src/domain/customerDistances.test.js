import { buildCustomer, buildField } from '@tests/support/factories';

import { indexById } from './collections';
import { calculateCustomerDistance } from './customerDistances';

const POSITION_SOUTH_OF_FIELD = { lat: 51.999, lng: 10.0007 };

function measureWithField(origin, customerAttributes) {
  const customer = buildCustomer(customerAttributes);
  return calculateCustomerDistance(origin, customer, indexById([buildField({ customerId: customer.id })]));
}

test('is zero inside a field', () => {
  expect(measureWithField({ lat: 52.0004, lng: 10.0007 })).toBe(0);
});

test('measures to the edge of a field that is nearer than the yard', () => {
  expect(measureWithField(POSITION_SOUTH_OF_FIELD, { lat: 53, lng: 10 })).toBeCloseTo(111.3, 0);
});

test('measures to a yard that is nearer than the fields', () => {
  expect(measureWithField(POSITION_SOUTH_OF_FIELD, { lat: 51.9989, lng: 10.0007 })).toBeCloseTo(11.1, 0);
});

test('is null without a yard and without fields', () => {
  expect(calculateCustomerDistance(POSITION_SOUTH_OF_FIELD, buildCustomer(), new Map())).toBeNull();
});
