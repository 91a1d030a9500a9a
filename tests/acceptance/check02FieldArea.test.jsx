import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { buildCustomer, SQUARE_CORNERS } from '../support/factories';
import { buildPinField } from '../support/fieldGeometry';
import { tapMap } from '../support/mapDriver';
import { makeMapReady } from '../support/phone/phoneControls';
import { openTab, renderApp } from '../support/renderApp';

test('a square of 100 m by 100 m drawn on the map shows an area of 1.00 ha', async () => {
  const customer = buildCustomer();
  const existingField = buildPinField({ customerId: customer.id, east: 200, areaHa: '3.50' });
  const { server } = await renderApp({ records: { customers: [customer], fields: [existingField] } });
  await openTab('Customers');
  await fireEventAsync.press(await screen.findByText(customer.name));
  await fireEventAsync.press(await screen.findByText('Add field'));
  await fireEventAsync.changeText(await screen.findByLabelText('Name'), 'Square Field');
  await fireEventAsync.press(screen.getByText('Draw on the map'));
  await makeMapReady();

  await tapMap(...SQUARE_CORNERS);
  expect(screen.getByText('1.00 ha')).toBeOnTheScreen();

  await fireEventAsync.press(screen.getByText('Done'));
  await fireEventAsync.press(screen.getByText('Save field'));
  expect(await screen.findByText('Square Field')).toBeOnTheScreen();
  expect(screen.getByText('1.00 ha')).toBeOnTheScreen();
  await waitFor(() =>
    expect(server.listRecords('fields')).toContainEqual(
      expect.objectContaining({ areaHa: '1.00', areaSource: 'computed' }),
    ),
  );
});
