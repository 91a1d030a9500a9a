import { fireEventAsync, screen, within } from '@testing-library/react-native';
import MapView from 'react-native-maps';

import { buildCompany } from '@tests/support/factories';
import { buildPosition, buildSquareField, buildSquareRing } from '@tests/support/fieldGeometry';
import { getFieldCard, getGoogleMap, getPolygonAppearance } from '@tests/support/mapDriver';
import {
  buildLongMeadowOrder,
  customer,
  longMeadow,
  millField,
  renderLoadedMap,
  renderMapWorkspace,
} from '@tests/support/mapWorkspace';
import { setLocationPermission, setPosition, setWindowSize } from '@tests/support/phone/phoneControls';
import { phone } from '@tests/support/phone/phoneState';
import { openTab, renderApp } from '@tests/support/renderApp';
import { pressLabel, pressText } from '@tests/support/userEvents';

function listNearbyTexts(pattern) {
  return within(screen.getByTestId('nearby-fields'))
    .queryAllByText(pattern)
    .map(({ props }) => props.children);
}

describe('polygons', () => {
  test("take the colour of their customer's status", async () => {
    await renderLoadedMap({ records: { orders: [buildLongMeadowOrder({ status: 'done' })] }, phoneState: {} });

    expect([longMeadow, millField].map(getPolygonAppearance)).toEqual(['done', 'idle']);
  });

  test("highlight a field that lies in another field's hole", async () => {
    const holes = [buildSquareRing({ east: -10, north: -10, side: 120 })];
    const outerField = buildSquareField({ customerId: customer.id, east: -100, north: -100, side: 300, holes });

    await renderLoadedMap({ records: { fields: [outerField, longMeadow] } });

    expect([outerField, longMeadow].map(getPolygonAppearance)).toEqual(['idle', 'current']);
  });
});

describe('nearby list', () => {
  const FIELD_NAME_PATTERN = /Meadow|Field|Acre/;

  test('holds the fields within 2 km, nearest first', async () => {
    await renderMapWorkspace();

    await pressText('Nearby fields');

    expect(listNearbyTexts(FIELD_NAME_PATTERN)).toEqual(['Long Meadow', 'Mill Field']);
  });

  test('omits a field whose customer is missing', async () => {
    await renderMapWorkspace({ records: { customers: [customer] } });

    await pressText('Nearby fields');

    expect(listNearbyTexts(FIELD_NAME_PATTERN)).toEqual(['Long Meadow']);
  });

  test('grows with the radius', async () => {
    await renderMapWorkspace();
    await pressText('2 fields within 2 km');

    await fireEventAsync(screen.getByLabelText('Show fields within'), 'valueChange', 4);

    expect(screen.getByText('3 fields within 5 km')).toBeOnTheScreen();
    expect(listNearbyTexts(FIELD_NAME_PATTERN)).toContain('Far Acre');
  });

  test('leads to the nearest field if the radius holds none', async () => {
    await renderMapWorkspace();
    await setPosition(buildPosition(-30_000, 50));

    await pressText('Nearest field · 30 km');

    expect(getFieldCard().getByText('Long Meadow')).toBeOnTheScreen();
  });

  test('holds every field while location is denied', async () => {
    await renderMapWorkspace({ phoneState: { locationPermission: 'denied' } });

    await pressText('All fields');

    expect(listNearbyTexts(FIELD_NAME_PATTERN)).toHaveLength(3);
  });

  test('shows no distance while location is denied', async () => {
    await renderMapWorkspace({ phoneState: { locationPermission: 'denied' } });

    await pressText('All fields');

    expect(listNearbyTexts(/\d k?m$|Here/)).toEqual([]);
  });

  test('stands beside the field card in the wide layout', async () => {
    await setWindowSize({ width: 1440, height: 900 });

    await renderMapWorkspace();
    await openTab('Map');

    expect(getFieldCard().getByText('Long Meadow')).toBeOnTheScreen();
    expect(listNearbyTexts(FIELD_NAME_PATTERN)).toContain('Mill Field');
  });
});

describe('camera', () => {
  let animateToRegion;

  beforeEach(async () => {
    animateToRegion = jest.spyOn(MapView.prototype, 'animateToRegion').mockImplementation();
    await renderLoadedMap();
    await fireEventAsync(getGoogleMap(), 'layout', { nativeEvent: { layout: { width: 390, height: 700 } } });
    animateToRegion.mockClear();
  });

  afterEach(() => animateToRegion.mockRestore());

  test('follows the position', async () => {
    const position = buildPosition(300, 50);

    await setPosition(position);

    expect(animateToRegion.mock.lastCall[0].longitude).toBeCloseTo(position.lng, 6);
  });

  test('stops following once the user has panned', async () => {
    await fireEventAsync(getGoogleMap(), 'regionChangeStart', { nativeEvent: { isGesture: true } });

    await setPosition(buildPosition(300, 50));

    expect(animateToRegion).not.toHaveBeenCalled();
  });

  test('returns to an unchanged position on request', async () => {
    await fireEventAsync(getGoogleMap(), 'regionChangeStart', { nativeEvent: { isGesture: true } });

    await pressLabel('Centre on my position');

    expect(animateToRegion).toHaveBeenCalledTimes(1);
  });
});

describe('location', () => {
  test('is requested only after a tap on the prompt', async () => {
    await renderMapWorkspace({ phoneState: { position: buildPosition(50, 50) } });
    expect(phone.locationPermission).toBe('undetermined');

    await pressText('Turn on location');

    expect(await screen.findByText('You are here')).toBeOnTheScreen();
  });

  test('is reported as being searched until the first fix', async () => {
    await renderMapWorkspace({ phoneState: { locationPermission: 'granted' } });

    expect(screen.getByText('Finding your position…')).toBeOnTheScreen();
  });

  test('is reported as unavailable while the location service is off', async () => {
    await renderMapWorkspace({ phoneState: { locationPermission: 'granted', areLocationServicesEnabled: false } });

    expect(await screen.findByText('No position')).toBeOnTheScreen();
  });

  test('is found on a retry once the location service is on', async () => {
    await renderMapWorkspace({ phoneState: { locationPermission: 'granted', areLocationServicesEnabled: false } });
    phone.areLocationServicesEnabled = true;

    await pressText('Try again');
    await setPosition(buildPosition(50, 50));

    expect(await screen.findByText('You are here')).toBeOnTheScreen();
  });

  test('is dropped when the permission is revoked in the settings', async () => {
    await renderMapWorkspace();

    await setLocationPermission('denied');

    expect(screen.getByText('Location is off')).toBeOnTheScreen();
  });

  test('is not watched while another tab is open', async () => {
    await renderMapWorkspace();
    expect(phone.events.listenerCount('position')).toBe(1);

    await openTab('More');

    expect(phone.events.listenerCount('position')).toBe(0);
  });

  test('is a labelled position in a sample field for a distant device in sample mode', async () => {
    await renderApp({
      session: 'sample',
      phoneState: { locationPermission: 'granted', position: { lat: 40, lng: -3 } },
    });

    expect(await screen.findByText('Sample position')).toBeOnTheScreen();
    expect(getFieldCard().getByText('You are here')).toBeOnTheScreen();
  });
});

test('the map type survives a restart', async () => {
  const app = await renderLoadedMap();
  await pressLabel('Map view');
  await pressText('Roads');

  await app.restart();

  expect(await screen.findByTestId('google-map')).toHaveProp('mapType', 'standard');
});

test.each([
  ['owner', [], 'Add your first customer'],
  ['owner', [customer], 'Add your first field'],
  ['worker', [], 'Ask your office to add customers'],
  ['worker', [customer], 'No fields yet'],
])(
  'a workspace without fields or a home point gives the %s a next step (%#)',
  async (role, customers, expectedTitle) => {
    const companies = [buildCompany({ homeLat: null, homeLng: null })];

    await renderMapWorkspace({ role, records: { companies, customers, fields: [] }, phoneState: {} });

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  },
);
