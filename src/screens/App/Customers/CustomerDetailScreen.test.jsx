import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { confirmQuestion } from '@tests/support/confirmQuestion';
import { buildCustomerWorkspace } from '@tests/support/customerWorkspace';
import { buildField, buildStaff, buildTimeLine, buildWorkEntry } from '@tests/support/factories';
import { phone } from '@tests/support/phone/phoneState';
import { navigateTo, openTab, renderApp } from '@tests/support/renderApp';
import { pressLabel, pressText } from '@tests/support/userEvents';

const workspace = buildCustomerWorkspace();
const [customer, , , customerWithoutOrders, archivedCustomer] = workspace.customers;
const workerStaff = buildStaff({ costPerHour: '30' });
const currentYear = new Date().getFullYear();

// Each entry earns 50 per ha and costs 30.
const workEntries = [
  [`${currentYear}-05-10`, '2'],
  [`${currentYear}-07-14`, '6'],
  [`${currentYear - 1}-07-14`, '20'],
].map(([date, areaHa]) =>
  buildWorkEntry({
    orderId: workspace.orders[0].id,
    status: 'submitted',
    date,
    areaHa,
    timeLines: [buildTimeLine({ resourceId: workerStaff.id })],
  }),
);

async function openCustomer({ id }, { session, records } = {}) {
  const app = await renderApp({ session, records: { ...workspace, staff: [workerStaff], workEntries, ...records } });
  await openTab('Customers');
  await navigateTo('CustomerDetail', { customerId: id });
  return app;
}

test.each([
  ['Call', 'tel:+491713920011'],
  ['Message', 'sms:+491713920011'],
  ['Email', 'mailto:info@hof-birkenweg.example'],
])('%s opens %s', async (name, expectedUrl) => {
  await openCustomer(customer);

  await fireEventAsync.press(screen.getByRole('button', { name }));

  expect(phone.openedUrls).toEqual([expectedUrl]);
});

test('has no call button without a phone number', async () => {
  await openCustomer(customerWithoutOrders);

  expect(screen.queryByText('Call')).toBeNull();
});

describe('season', () => {
  test("shows the totals of this season's entries", async () => {
    await openCustomer(customer);

    expect(screen.getByLabelText('Revenue: €400')).toBeOnTheScreen();
    expect(screen.getByLabelText('Cost: €60')).toBeOnTheScreen();
    expect(screen.getByLabelText('Margin: +€340')).toBeOnTheScreen();
  });

  test('shows the totals of the month whose bar is pressed', async () => {
    await openCustomer(customer);

    await pressLabel('July: €300');

    expect(screen.getByLabelText('Margin: +€270')).toBeOnTheScreen();
  });

  test('shows a worker only the revenue', async () => {
    await openCustomer(customer, { session: 'worker' });

    expect(screen.getByLabelText(/^(Revenue|Cost|Margin):/)).toHaveAccessibleName('Revenue: €400');
  });
});

test('shows the worked area and the revenue of an order', async () => {
  await openCustomer(customer);

  expect(screen.getByText('28.00 ha')).toBeOnTheScreen();
  expect(screen.getByText('€1,400.00')).toBeOnTheScreen();
});

test('shows the fields after the fifth on request', async () => {
  const fields = Array.from({ length: 8 }, () => buildField({ customerId: customer.id }));
  await openCustomer(customer, { records: { fields } });

  await pressText('Show 3 more');

  expect(screen.getAllByText('Long Meadow')).toHaveLength(8);
});

describe('archiving', () => {
  test('returns to a list without the customer', async () => {
    await openCustomer(customer);

    await pressText('Archive');

    expect(await screen.findByText('3 customers')).toBeOnTheScreen();
  });

  test('can be undone', async () => {
    await openCustomer(customer);
    await pressText('Archive');

    await pressText('Undo');

    expect(await screen.findByText('4 customers')).toBeOnTheScreen();
  });

  test('is reversed by Restore', async () => {
    const { server } = await openCustomer(archivedCustomer);

    await pressText('Restore');

    await waitFor(() => expect(server.getRecord(archivedCustomer.id).archived).toBe(false));
  });
});

describe('deleting', () => {
  async function confirmDeletion() {
    await pressText('Delete');
    await confirmQuestion();
  }

  test('deletes a customer without orders', async () => {
    const { server } = await openCustomer(customerWithoutOrders);

    await confirmDeletion();

    await waitFor(() => expect(server.getRecord(customerWithoutOrders.id).deletedAt).not.toBeNull());
  });

  test('archives a customer with orders', async () => {
    const { server } = await openCustomer(customer);

    await confirmDeletion();

    await waitFor(() => expect(server.getRecord(customer.id)).toMatchObject({ archived: true, deletedAt: null }));
  });
});

test('says so if the customer no longer exists', async () => {
  await openCustomer({ id: 'deleted' });

  expect(screen.getByText('No longer available')).toBeOnTheScreen();
});
