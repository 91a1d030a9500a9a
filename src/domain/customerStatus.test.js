import { buildCustomer, buildOrder, buildRecords } from '@tests/support/factories';

import { getCustomerStatusById } from './customerStatus';

function getStatus(customer, orderStatuses) {
  const { customers, orders } = buildRecords({
    customers: [customer],
    orders: orderStatuses.map((status) => buildOrder({ customerId: customer.id, status })),
  });
  return getCustomerStatusById(customers, orders).get(customer.id);
}

test.each([
  [['invoiced', 'done', 'open', 'in_progress'], 'in_progress'],
  [['invoiced', 'done', 'open'], 'open'],
  [['invoiced', 'done'], 'done'],
  [['invoiced'], 'idle'],
  [[], 'idle'],
])('order statuses %j give the customer status %s', (orderStatuses, expectedStatus) => {
  expect(getStatus(buildCustomer(), orderStatuses)).toBe(expectedStatus);
});

test('archived takes precedence over an order in progress', () => {
  expect(getStatus(buildCustomer({ archived: true }), ['in_progress'])).toBe('archived');
});
