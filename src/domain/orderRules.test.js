import { buildOrder } from '@tests/support/factories';
import { owner, worker } from '@tests/support/recordingWorkspace';

import { getNextStatus, getPreviousStatus, ORDER_STATUSES } from './orderRules';

const orders = ORDER_STATUSES.map((status) => buildOrder({ status }));

test('an owner advances an order up to invoiced', () => {
  expect(orders.map((order) => getNextStatus(order, owner))).toEqual(['in_progress', 'done', 'invoiced', null]);
});

test('a worker advances an order up to done', () => {
  expect(orders.map((order) => getNextStatus(order, worker))).toEqual(['in_progress', 'done', null, null]);
});

test('an owner steps an order back down to open', () => {
  expect(orders.map((order) => getPreviousStatus(order, owner))).toEqual([null, 'open', 'in_progress', 'done']);
});

test('a worker never steps an order back', () => {
  expect(orders.map((order) => getPreviousStatus(order, worker))).toEqual([null, null, null, null]);
});
