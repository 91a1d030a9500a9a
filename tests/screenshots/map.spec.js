import { SAMPLE_POSITION } from '@data/samplePosition';
import { pressButton } from '@tests/support/browser/buttons';
import { expect, test } from '@tests/support/browser/fixtures';
import { buildCompany, buildCustomer, buildMembership, buildOrder, buildTaskTemplate } from '@tests/support/factories';
import { buildPinField, buildPosition, buildSquareField, buildSquareRing } from '@tests/support/fieldGeometry';

import { captureScreen } from './captureScreen';

const OUTSIDE_POSITION = { lat: SAMPLE_POSITION.lat + 0.2, lng: SAMPLE_POSITION.lng };

test('map without tiles', async ({ openDevice, seedCompany, t }) => {
  const device = await openDevice({ session: (await seedCompany()).worker });

  await pressButton(device, t('map:layers.title'));

  await expect(device.page.getByText(t('map:layers.noTiles'))).toBeVisible();
  await captureScreen(device, 'Map', 'layers-no-tiles');
});

test('map with a position', async ({ openDevice, t }) => {
  const device = await openDevice({ session: 'sample' });
  await expect(device.page.getByText(t('map:card.newRecord'))).toBeVisible();
  await captureScreen(device, 'Map', 'current-field');

  await pressButton(device, t('map:layers.title'));
  await captureScreen(device, 'Map', 'layers');
  await pressButton(device, t('actions.done'));

  await pressButton(device, t('map:nearby.title'));
  await captureScreen(device, 'Map', 'nearby');

  await pressButton(device, t('map:nearby.showAll'));
  await captureScreen(device, 'Map', 'nearby-expanded');

  await device.page.getByRole('button', { expanded: false }).click();
  await captureScreen(device, 'Map', 'radius');

  await device.page.getByTestId('nearby-fields').getByRole('button').nth(2).click();
  await captureScreen(device, 'Map', 'selected-field');
});

test('map with the sample position', async ({ openDevice, t }) => {
  const device = await openDevice({ session: 'sample', settings: OUTSIDE_POSITION });
  await expect(device.page.getByText(t('map:location.sample'))).toBeVisible();
  await captureScreen(device, 'Map', 'sample-position');
});

test('map without a field underfoot', async ({ openDevice, seedCompany, t }) => {
  const company = await seedCompany();
  const device = await openDevice({
    session: company.worker,
    settings: { locationPermission: 'undetermined', ...OUTSIDE_POSITION },
  });
  await expect(device.page.getByText(t('map:location.undeterminedTitle'))).toBeVisible();
  await captureScreen(device, 'Map', 'location-undetermined');

  await device.setLocationPermission('denied');
  await expect(device.page.getByText(t('map:location.deniedTitle'))).toBeVisible();
  await captureScreen(device, 'Map', 'location-denied');

  await device.setLocationPermission('granted');
  await expect(device.page.getByText(t('map:nearby.emptyMessage'))).toBeVisible();
  await captureScreen(device, 'Map', 'no-nearby-fields');

  await device.setAirplaneMode(true);
  await device.setPosition(SAMPLE_POSITION);
  await expect(device.page.getByText(t('map:card.newRecord'))).toBeVisible();
  await captureScreen(device, 'Map', 'worker-offline');
});

for (const [positionStatus, settings] of Object.entries({
  searching: { hasGpsSignal: false },
  unavailable: { isLocationServiceEnabled: false },
})) {
  test(`map without a position: ${positionStatus}`, async ({ openDevice, seedCompany, t }) => {
    const device = await openDevice({ session: (await seedCompany()).worker, settings });
    await expect(device.page.getByText(t(`map:location.${positionStatus}Title`), { exact: true })).toBeVisible();
    await captureScreen(device, 'Map', `location-${positionStatus}`);
  });
}

test('map in the office', async ({ openDevice, seedCompany, t }) => {
  const company = await seedCompany();
  const device = await openDevice({ session: company.owner, client: 'office' });
  await device.openTab('map');
  await expect(device.page.getByText(t('map:nearby.allTitle'))).toBeVisible();
  await captureScreen(device, 'Map', 'office');

  await device.page.getByTestId('nearby-fields').getByRole('button').nth(3).click();
  await captureScreen(device, 'Map', 'office-selected-field');

  await pressButton(device, t('map:field.editTitle'));
  await captureScreen(device, 'FieldEdit', 'office');

  await pressButton(device, t('map:field.editOutline'));
  await captureScreen(device, 'FieldEdit', 'office-outline');
});

for (const [role, customers] of [
  ['owner', []],
  ['owner', [buildCustomer()]],
  ['worker', []],
]) {
  const stateName = `${role}-without-${customers.length > 0 ? 'fields' : 'customers'}`;

  test(`map of a new business: ${stateName}`, async ({ openDevice, seedCompany }) => {
    const company = await seedCompany({
      companies: [buildCompany({ homeLat: null, homeLng: null })],
      memberships: [buildMembership(), buildMembership({ role: 'worker' })],
      customers,
    });
    const locationPermission = customers.length > 0 ? 'granted' : 'undetermined';
    const device = await openDevice({ session: company[role], settings: { locationPermission } });
    await captureScreen(device, 'Map', stateName);
  });
}

test('map with long names, a hole and several orders', async ({ openDevice, seedCompany, t }) => {
  const customer = buildCustomer({
    name: 'Landwirtschaftliche Erzeugergemeinschaft Oberes Lindenauer Tal eG',
    phone: '0171 3920011',
  });
  const customerId = customer.id;
  const holes = [buildSquareRing({ east: 300, north: 300, side: 120 })];
  const field = buildSquareField({
    customerId,
    side: 500,
    holes,
    name: 'Großer Schlag hinter der alten Ziegelei am Mühlenbach',
  });
  const taskTemplates = ['Mowing', 'Slurry spreading with trailing shoe'].map((name) => buildTaskTemplate({ name }));
  const orders = taskTemplates.map(({ id }) => buildOrder({ customerId, taskTemplateId: id, fieldIds: [field.id] }));
  const fields = [field, buildPinField({ customerId, east: -100, north: 300 })];
  const company = await seedCompany({ customers: [customer], fields, taskTemplates, orders });
  const device = await openDevice({ session: company.owner, settings: buildPosition(200, 120) });
  await captureScreen(device, 'Map', 'long-names');

  await pressButton(device, t('map:card.newRecord'));
  await captureScreen(device, 'Map', 'order-choice');
});
