import { screen } from '@testing-library/react-native';

import { buildCompany, buildCustomer, buildOrder } from '@tests/support/factories';
import { customer, owner, worker } from '@tests/support/recordingWorkspace';
import { openTab, renderApp } from '@tests/support/renderApp';
import {
  buildStaffLine,
  buildReviewWorkspace,
  buildSubmittedEntry,
  mowing,
  mowingOrder,
} from '@tests/support/reviewWorkspace';
import { pressLabel, pressText } from '@tests/support/userEvents';

const otherCustomer = buildCustomer({ name: 'Gut Erlenbach', town: 'Oberau' });

async function openOrderList({ membership = owner, ...overrides } = {}) {
  const records = buildReviewWorkspace({
    customers: [customer, otherCustomer],
    orders: [mowingOrder, buildOrder({ customerId: otherCustomer.id, taskTemplateId: mowing.id })],
    workEntries: [buildSubmittedEntry({ timeLines: [buildStaffLine('08:00', '09:30')] })],
    ...overrides,
  });
  await renderApp({ records, membership });
  await openTab('Orders');
}

test('shows revenue and margin to an owner', async () => {
  await openOrderList();

  expect(await screen.findByText('€100.00')).toBeOnTheScreen();
  expect(screen.getByText('+€70.00')).toBeOnTheScreen();
});

test.each([
  [false, 0],
  [true, 1],
])('with shareCostsWithWorkers=%s a worker sees %i margins', async (shareCostsWithWorkers, expectedCount) => {
  await openOrderList({ membership: worker, companies: [buildCompany({ shareCostsWithWorkers })] });
  await screen.findByText('€100.00');

  expect(screen.queryAllByText('+€70.00')).toHaveLength(expectedCount);
});

test('filters by status', async () => {
  await openOrderList();

  await pressLabel('Open: 1');

  expect(screen.getByText('Gut Erlenbach')).toBeOnTheScreen();
  expect(screen.queryByText('Hof Birkenweg')).toBeNull();
});

test('filters by customer', async () => {
  await openOrderList();

  await pressText('Customer');
  await pressText('Oberau');

  expect(screen.getByText('No entries yet')).toBeOnTheScreen();
  expect(screen.queryByText('Hof Birkenweg')).toBeNull();
});

test('offers to clear a filter without matches', async () => {
  await openOrderList();
  await pressLabel('Done: 0');

  await pressText('Clear filters');

  expect(await screen.findByText('Hof Birkenweg')).toBeOnTheScreen();
});

test('leads from the empty state to the order form', async () => {
  await openOrderList({ orders: [], workEntries: [] });

  await pressText('New order');

  expect(await screen.findByText('Create order')).toBeOnTheScreen();
});
