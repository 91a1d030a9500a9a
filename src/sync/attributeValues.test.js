import { hasEqualValues } from './attributeValues';

test.each([
  [{ quantity: '12.5' }, { quantity: '12.500' }],
  [{ startAt: '2026-07-14T08:00:00.000Z' }, { startAt: '2026-07-14T08:00:00Z' }],
  [{ billingRates: { a: '50', b: '1' } }, { billingRates: { b: '1.0000', a: '50.0000' } }],
  [{ fieldIds: ['a', 'b'] }, { fieldIds: ['b', 'a'] }],
  [{ quantityLines: [{ id: 'a', quantity: '1' }] }, { quantityLines: [{ id: 'a', quantity: '1.000' }] }],
  [{ notes: null }, {}],
])('%j equals %j', (first, second) => {
  expect(hasEqualValues(first, second)).toBe(true);
});

test.each([
  [{ postcode: '01067' }, { postcode: '1067' }],
  [{ areaHa: '0' }, { areaHa: null }],
  [{ billingRates: { a: '50' } }, { billingRates: { a: '50', b: '1' } }],
  [{ fieldIds: ['a'] }, { fieldIds: ['b'] }],
  [{ boundary: { coordinates: [[[1, 2]]] } }, { boundary: { coordinates: [[[2, 1]]] } }],
])('%j differs from %j', (first, second) => {
  expect(hasEqualValues(first, second)).toBe(false);
});
