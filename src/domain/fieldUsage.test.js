import { buildField, buildOrder } from '@tests/support/factories';

import { indexById } from './collections';
import { findUnfinishedOrders } from './fieldUsage';

const field = buildField();

function buildFieldOrder(overrides) {
  return buildOrder({ customerId: field.customerId, fieldIds: [field.id], ...overrides });
}

test('findUnfinishedOrders skips finished orders and those without the field', () => {
  const orders = [{ status: 'done' }, { status: 'invoiced' }, { fieldIds: [] }].map(buildFieldOrder);

  expect(findUnfinishedOrders(indexById(orders), field)).toEqual([]);
});

test('findUnfinishedOrders sorts by status, then by planned date with undated orders last', () => {
  const expectedOrders = [
    { status: 'in_progress', plannedDate: '2026-08-01' },
    { plannedDate: '2026-07-01' },
    { plannedDate: '2026-07-20' },
    { plannedDate: null },
  ].map(buildFieldOrder);

  expect(findUnfinishedOrders(indexById(expectedOrders.toReversed()), field)).toEqual(expectedOrders);
});
