import { screen, waitFor } from '@testing-library/react-native';

import { buildCustomer } from '@tests/support/factories';
import { customer, millField, owner } from '@tests/support/recordingWorkspace';
import { navigateTo, openTab, renderApp } from '@tests/support/renderApp';
import { buildAcceptedEntry, buildReviewWorkspace, mowing, mowingOrder } from '@tests/support/reviewWorkspace';
import { pressLabel, pressText, typeText } from '@tests/support/userEvents';

async function openOrderForm(params, overrides) {
  const app = await renderApp({ records: buildReviewWorkspace(overrides), membership: owner });
  await openTab('Orders');
  await navigateTo('OrderEdit', params);
  return app;
}

test('names each missing input', async () => {
  await openOrderForm();

  await pressText('Create order');

  expect(await screen.findByText('Choose a customer.')).toBeOnTheScreen();
  expect(screen.getByText('Choose a task.')).toBeOnTheScreen();
});

test('creates an order for the customer of the route', async () => {
  const { server } = await openOrderForm({ customerId: customer.id }, { orders: [] });
  await pressLabel('Task: Choose');
  await pressText('Mowing');
  await pressLabel('Fields: Optional');
  await pressText('Mill Field');
  await pressText('Done');

  await pressText('Create order');

  await screen.findByText('Mark as started');
  await waitFor(() =>
    expect(server.listRecords('orders')).toMatchObject([
      { customerId: customer.id, taskTemplateId: mowing.id, fieldIds: [millField.id] },
    ]),
  );
});

test('saves changed notes', async () => {
  const { server } = await openOrderForm({ orderId: mowingOrder.id });
  await typeText('Notes for the driver', 'Use the north gate');

  await pressText('Save');

  await waitFor(() => expect(server.getRecord(mowingOrder.id).notes).toBe('Use the north gate'));
});

test('clears the fields when the customer changes', async () => {
  await openOrderForm({ orderId: mowingOrder.id }, { customers: [customer, buildCustomer({ name: 'Gut Erlenbach' })] });

  await pressLabel('Customer: Hof Birkenweg');
  await pressText('Gut Erlenbach');

  expect(await screen.findByLabelText('Fields: Optional')).toBeOnTheScreen();
});

test('locks customer and task once work is accepted', async () => {
  await openOrderForm({ orderId: mowingOrder.id }, { workEntries: [buildAcceptedEntry()] });

  expect(await screen.findByLabelText('Customer: Hof Birkenweg')).toBeDisabled();
  expect(screen.getByLabelText('Task: Mowing')).toBeDisabled();
});

test("selects a customer's only field", async () => {
  await openOrderForm(undefined, { fields: [millField], orders: [] });

  await pressLabel('Customer: Choose');
  await pressText(customer.name);

  expect(await screen.findByLabelText('Fields: Mill Field')).toBeOnTheScreen();
});
