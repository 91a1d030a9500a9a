import { SAMPLE_POSITION } from '@data/samplePosition';
import { getMetersPerDegree } from '@domain/bounds';
import { pressButton } from '@tests/support/browser/buttons';
import { expect, test } from '@tests/support/browser/fixtures';

import { captureScreen } from './captureScreen';

const WALK_OFFSETS = [
  [90, 20],
  [170, 50],
  [150, 160],
  [40, 140],
];

/** Taps the topmost map at fractions of its width and height. */
async function tapMap({ page }, ...points) {
  const map = page.getByTestId('tile-free-map').filter({ visible: true }).last();
  const { width, height } = await map.boundingBox();
  for (const [x, y] of points) {
    await map.click({ position: { x: x * width, y: y * height } });
  }
}

async function openNewField(openDevice, t) {
  const device = await openDevice({ session: 'sample' });
  await pressButton(device, t('map:nearby.title'));
  await pressButton(device, t('map:field.add'));
  return device;
}

test('drawing a field', async ({ openDevice, t }) => {
  const device = await openNewField(openDevice, t);
  await captureScreen(device, 'FieldEdit', 'new');

  await pressButton(device, t('map:field.draw'));
  await tapMap(device, [0.25, 0.3], [0.7, 0.75], [0.72, 0.33], [0.2, 0.7]);
  await expect(device.page.getByText(t('map:boundaryErrors.selfIntersection'))).toBeVisible();
  await captureScreen(device, 'FieldEdit', 'outline-crossing');

  await pressButton(device, t('map:editor.clear'));
  await tapMap(device, [0.25, 0.3], [0.72, 0.33], [0.7, 0.75], [0.2, 0.7]);
  await device.page.getByTestId('vertex-1').click();
  await expect(device.page.getByText(t('map:editor.selectedHint'))).toBeVisible();
  await captureScreen(device, 'FieldEdit', 'outline-drawn');
});

test('walking a field', async ({ openDevice, t }) => {
  const device = await openNewField(openDevice, t);
  await pressButton(device, t('map:field.walk'));
  const metersPerDegree = getMetersPerDegree(SAMPLE_POSITION.lat);
  for (const [index, [east, north]] of WALK_OFFSETS.entries()) {
    await expect(device.page.getByText(t('map:field.cornerCount', { count: index + 1 }))).toBeVisible();
    await device.setPosition({
      lat: SAMPLE_POSITION.lat + north / metersPerDegree.lat,
      lng: SAMPLE_POSITION.lng + east / metersPerDegree.lng,
    });
  }
  await captureScreen(device, 'FieldEdit', 'walking');

  await device.setPosition({ accuracyMeters: 60 });
  await expect(device.page.getByText(t('map:editor.weakSignalHint'))).toBeVisible();
  await captureScreen(device, 'FieldEdit', 'walking-weak-signal');

  await device.setLocationPermission('denied');
  await expect(device.page.getByText(t('map:location.walkPurpose'))).toBeVisible();
  await captureScreen(device, 'FieldEdit', 'walking-denied');
});

test('a field without an outline', async ({ openDevice, t }) => {
  const device = await openNewField(openDevice, t);
  await pressButton(device, t('map:field.save'));
  await expect(device.page.getByText(t('map:errors.positionRequired'))).toBeVisible();
  await captureScreen(device, 'FieldEdit', 'invalid', { height: 1250 });

  await pressButton(device, t('map:pin.set'));
  await expect(device.page.getByText(t('map:pin.hint'))).toBeVisible();
  await tapMap(device, [0.35, 0.3]);
  await captureScreen(device, 'FieldEdit', 'pin-picker');

  await pressButton(device, t('map:pin.confirm'));
  await captureScreen(device, 'FieldEdit', 'pin', { height: 1250 });
});

test('editing a field', async ({ openDevice, t }) => {
  const device = await openDevice({ session: 'sample' });
  await pressButton(device, t('map:field.editTitle'));
  await captureScreen(device, 'FieldEdit', 'existing', { height: 1050 });

  await pressButton(device, t('map:field.editOutline'));
  await captureScreen(device, 'FieldEdit', 'outline-existing');
});
