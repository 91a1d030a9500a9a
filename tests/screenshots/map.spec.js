import { SAMPLE_POSITION } from '@data/samplePosition';

import { captureScreen } from './captureScreen';
import { expect, test } from '../support/browser/fixtures';

const OUTSIDE_POSITION = { lat: SAMPLE_POSITION.lat + 0.2, lng: SAMPLE_POSITION.lng };

function getButton({ page }, name) {
  return page.getByRole('button', { name, exact: true });
}

test('map with a position', async ({ openDevice, t }) => {
  const device = await openDevice({ session: 'sample' });
  await expect(getButton(device, t('map:card.newRecord'))).toBeVisible();
  await captureScreen(device, 'Map', 'current-field');

  await getButton(device, t('map:layers.title')).click();
  await captureScreen(device, 'Map', 'layers');
  await getButton(device, t('actions.done')).click();

  await getButton(device, t('map:nearby.title')).click();
  await captureScreen(device, 'Map', 'nearby');

  await getButton(device, t('map:nearby.showAll')).click();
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
  await expect(getButton(device, t('map:card.newRecord'))).toBeVisible();
  await captureScreen(device, 'Map', 'worker-offline');
});

test('map in the office', async ({ openDevice, seedCompany, t }) => {
  const company = await seedCompany();
  const device = await openDevice({ session: company.owner, client: 'office' });
  await device.openTab('map');
  await expect(device.page.getByText(t('map:nearby.allTitle'))).toBeVisible();
  await captureScreen(device, 'Map', 'office');

  await device.page.getByTestId('nearby-fields').getByRole('button').nth(3).click();
  await captureScreen(device, 'Map', 'office-selected-field');

  await getButton(device, t('map:field.editTitle')).click();
  await captureScreen(device, 'FieldEdit', 'office');

  await getButton(device, t('map:field.editOutline')).click();
  await captureScreen(device, 'FieldEdit', 'office-outline');
});
