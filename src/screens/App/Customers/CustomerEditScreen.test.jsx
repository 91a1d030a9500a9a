import { act, screen, waitFor } from '@testing-library/react-native';

import { buildCustomer } from '@tests/support/factories';
import { navigateTo, openTab, renderApp } from '@tests/support/renderApp';
import { pressLabel, pressText, typeText } from '@tests/support/userEvents';

const customer = buildCustomer({ phone: '0171 3920011' });
const POSITION = { lat: 52.01, lng: 10.02 };

async function openForm(params) {
  const phoneState = { locationPermission: 'granted', position: POSITION };
  const app = await renderApp({ records: { customers: [customer] }, phoneState });
  await openTab('Customers');
  await navigateTo('CustomerEdit', params);
  return app;
}

test('names each missing input', async () => {
  await openForm();

  await pressText('Save');

  expect(await screen.findByText("Enter the customer's name.")).toBeOnTheScreen();
  expect(screen.getByText('Enter the town.')).toBeOnTheScreen();
});

test('offers to open a new customer', async () => {
  await openForm();
  await typeText('Name', 'Eschenhof');
  await typeText('Town', 'Lindenau');
  await pressText('Save');

  await pressText('Open');

  expect(await screen.findByText('Add field')).toBeOnTheScreen();
});

test('asks before discarding typed text', async () => {
  await openForm();
  await typeText('Name', 'Eschenhof');

  await pressLabel('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test("saves the device's position as the yard", async () => {
  const { server } = await openForm({ customerId: customer.id });

  await pressText('Set on the map');
  await pressText('Use my position');
  await pressText('Use this pin');
  await pressText('Save');

  await waitFor(() => expect(server.getRecord(customer.id)).toMatchObject(POSITION));
});

test('keeps a change to another attribute that was pulled while the form was open', async () => {
  const { server, syncNow } = await openForm({ customerId: customer.id });
  await typeText('Phone', '0171 3920042');
  await act(async () => server.upsertRecord('customers', customer.id, { town: 'Oberau' }));
  await syncNow();

  await pressText('Save');

  await waitFor(() => expect(server.getRecord(customer.id)).toMatchObject({ phone: '0171 3920042', town: 'Oberau' }));
});

test('keeps the typed text if the customer was deleted on another device', async () => {
  const { server, syncNow } = await openForm({ customerId: customer.id });
  await typeText('Phone', '0171 3920042');
  await act(async () => server.deleteRecord('customers', customer.id));
  await syncNow();

  await pressText('Save');

  expect(await screen.findByText(/^This no longer exists/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Phone')).toHaveDisplayValue('0171 3920042');
});
