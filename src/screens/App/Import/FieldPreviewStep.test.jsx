import { screen, waitFor } from '@testing-library/react-native';

import { buildCompany, buildCustomer } from '@tests/support/factories';
import { buildLayer } from '@tests/support/importFactories';
import { renderImportPreview } from '@tests/support/importScreen';
import { pressLabel, pressText } from '@tests/support/userEvents';

const farm = buildCustomer({ name: 'Hof Birkenweg' });
const estate = buildCustomer({ name: 'Gut Erlenbach' });

function renderPreview(features, records) {
  return renderImportPreview('fields', { layers: [buildLayer(features)] }, { customers: [farm, estate], ...records });
}

function buildFeature(name, customer) {
  return { attributes: { name, ...(customer && { customer }) } };
}

function waitForServerFields(server, expectedFields) {
  return waitFor(() => expect(server.listRecords('fields')).toMatchObject(expectedFields));
}

test('sends each field to the server with its area and the customer that it names', async () => {
  const { server } = await renderPreview([
    buildFeature('Long Meadow', farm.name),
    buildFeature('Mill Field', estate.name),
  ]);

  await pressText('Import 2 fields');

  await waitForServerFields(server, [
    { name: 'Long Meadow', customerId: farm.id, areaHa: '1.00', areaSource: 'computed' },
    { name: 'Mill Field', customerId: estate.id, areaHa: '1.00', areaSource: 'computed' },
  ]);
});

test('asks for one customer if the file names none', async () => {
  const { server } = await renderPreview([{}, {}]);

  for (const text of ['Choose customer', estate.name, 'Import 2 fields']) {
    await pressText(text);
  }

  await waitForServerFields(server, [{ customerId: estate.id }, { customerId: estate.id }]);
});

test('a customer chosen for an unknown name applies to all of its fields', async () => {
  await renderPreview([
    buildFeature('A', 'Erlenbach KG'),
    buildFeature('B', 'Erlenbach KG'),
    buildFeature('C', 'Other'),
  ]);

  await pressText('A');
  await pressText(estate.name);

  expect(screen.getByText('Import 2 fields')).toBeOnTheScreen();
});

test('reports an invalid boundary', async () => {
  await renderPreview([{ error: { code: 'invalid_topology' } }, buildFeature('Long Meadow', farm.name)]);

  expect(screen.getByText('The outline crosses or touches itself.')).toBeOnTheScreen();
});

test('offers the valid fields of a file with an invalid boundary', async () => {
  await renderPreview([{ error: { code: 'invalid_topology' } }, buildFeature('Long Meadow', farm.name)]);

  expect(screen.getByText('Import 1 field')).toBeEnabled();
});

test('the total area follows the selection', async () => {
  await renderPreview([buildFeature('Long Meadow', farm.name), buildFeature('Mill Field', farm.name)]);

  await pressLabel('Mill Field');

  expect(await screen.findByLabelText('Area: 1.00 ha')).toBeOnTheScreen();
});

test('warns of fields far from the home point', async () => {
  await renderPreview([{}], { companies: [buildCompany({ homeLat: 10, homeLng: 52 })] });

  expect(screen.getByText(/km from your yard/)).toBeOnTheScreen();
});
