import { screen, waitFor } from '@testing-library/react-native';

import { buildCustomer } from '@tests/support/factories';
import { setAirplaneMode } from '@tests/support/phone/phoneControls';
import { openTab, renderApp } from '@tests/support/renderApp';
import { pressLabel, pressText, typeText } from '@tests/support/userEvents';

const customer = buildCustomer({ phone: '100' });

async function openConflictOnSecondDevice() {
  const app = await renderApp({ records: { customers: [customer] } });
  await setAirplaneMode(true);
  await openTab('Customers');
  await pressText(customer.name);
  await pressLabel('Edit customer');
  await typeText('Phone', '300');
  await pressText('Save');

  // The first device syncs its edit first.
  app.server.upsertRecord('customers', customer.id, { phone: '200' });
  await setAirplaneMode(false);
  await openTab('More');
  await pressText('Sync status');
  await pressText('Changed twice: Phone');
  return app;
}

test('the second device shows both phone numbers in the conflict view', async () => {
  await openConflictOnSecondDevice();

  expect(await screen.findByLabelText('Mine: 300')).toBeOnTheScreen();
  expect(screen.getByLabelText('Theirs: 200')).toBeOnTheScreen();
});

test('"Keep mine" saves the number of the second device', async () => {
  const { server } = await openConflictOnSecondDevice();

  await pressText('Keep mine');

  await waitFor(() => expect(server.getRecord(customer.id).phone).toBe('300'));
});
