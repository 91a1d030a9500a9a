import { screen, waitFor } from '@testing-library/react-native';

import { buildCustomer, SQUARE_CORNERS } from '@tests/support/factories';
import { buildPinField } from '@tests/support/fieldGeometry';
import { tapMap } from '@tests/support/mapDriver';
import { makeMapReady } from '@tests/support/phone/phoneControls';
import { openTab, renderApp } from '@tests/support/renderApp';
import { pressText, typeText } from '@tests/support/userEvents';

async function drawSquare() {
  const customer = buildCustomer();
  const existingField = buildPinField({ customerId: customer.id, east: 200, areaHa: '3.50' });
  const app = await renderApp({ records: { customers: [customer], fields: [existingField] } });
  await openTab('Customers');
  await pressText(customer.name);
  await pressText('Add field');
  await typeText('Name', 'Square Field');
  await pressText('Draw on the map');
  await makeMapReady();
  await tapMap(...SQUARE_CORNERS);
  return app;
}

async function saveField() {
  await pressText('Done');
  await pressText('Save field');
}

test('a square of 100 m by 100 m drawn on the map shows an area of 1.00 ha', async () => {
  await drawSquare();

  expect(screen.getByText('1.00 ha')).toBeOnTheScreen();
});

test("the saved square has that area in its customer's field list", async () => {
  await drawSquare();

  await saveField();

  expect(await screen.findByText('Square Field')).toBeOnTheScreen();
  expect(screen.getByText('1.00 ha')).toBeOnTheScreen();
});

test('the saved square reaches the server with its computed area', async () => {
  const { server } = await drawSquare();

  await saveField();

  await waitFor(() =>
    expect(server.listRecords('fields')).toContainEqual(
      expect.objectContaining({ areaHa: '1.00', areaSource: 'computed' }),
    ),
  );
});
