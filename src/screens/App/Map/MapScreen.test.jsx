import { fireEventAsync, screen, waitFor, within } from '@testing-library/react-native';
import MapView from 'react-native-maps';

import { buildCompany } from '@tests/support/factories';
import { buildPinField, buildPosition, buildSquareField, buildSquareRing } from '@tests/support/fieldGeometry';
import { getGoogleMap, getPolygonAppearance, tapField, tapMap } from '@tests/support/mapDriver';
import {
  buildLongMeadowOrder,
  customer,
  distantField,
  longMeadow,
  millField,
  mowing,
  renderLoadedMap,
  renderMapWorkspace,
} from '@tests/support/mapWorkspace';
import { setLocationPermission, setPosition, setWindowSize } from '@tests/support/phone/phoneControls';
import { phone } from '@tests/support/phone/phoneState';
import { navigateTo, openTab, renderApp } from '@tests/support/renderApp';

const { press } = fireEventAsync;

function getFieldCard() {
  return within(screen.getByTestId('field-card'));
}

function listNearbyTexts(pattern) {
  return within(screen.getByTestId('nearby-fields'))
    .queryAllByText(pattern)
    .map(({ props }) => props.children);
}

describe('field card', () => {
  test('opens by itself for the current field', async () => {
    await renderMapWorkspace({ records: { orders: [buildLongMeadowOrder()] } });

    expect(screen.getByTestId('field-card')).toHaveTextContent(/Long Meadow.*You are here.*1\.00 ha · Baling open/);
  });

  test('follows the device into another field', async () => {
    await renderMapWorkspace();

    await setPosition(buildPosition(300, 50));

    expect(getFieldCard().getByText('Mill Field')).toBeOnTheScreen();
  });

  test('shows the distance to a tapped field', async () => {
    await renderLoadedMap();

    await tapField(millField);

    expect(getFieldCard().getByText('200 m')).toBeOnTheScreen();
  });

  test('returns to the current field after a tap on the ground', async () => {
    await renderLoadedMap();
    await tapField(millField);

    await tapMap([9.99, 52]);

    expect(getFieldCard().getByText('Long Meadow')).toBeOnTheScreen();
  });

  test('opens for the marker of a field without a boundary', async () => {
    const pinField = buildPinField({ name: 'Paddock', customerId: customer.id, north: 200 });
    await renderLoadedMap({ records: { fields: [pinField] } });

    await press(screen.getByTestId(`symbol-${pinField.id}`));

    expect(getFieldCard().getByText('Paddock')).toBeOnTheScreen();
  });

  test('opens for the fieldId of the route', async () => {
    await renderMapWorkspace();

    await navigateTo('Map', { fieldId: distantField.id });

    expect(getFieldCard().getByText('Far Acre')).toBeOnTheScreen();
  });

  test('calls the customer', async () => {
    await renderMapWorkspace();

    await press(getFieldCard().getByLabelText('Call'));

    expect(phone.openedUrls).toEqual(['tel:01713920011']);
  });

  test('has no edit button for a worker', async () => {
    await renderMapWorkspace({ role: 'worker' });

    expect(getFieldCard().queryByLabelText('Edit field')).toBeNull();
  });
});

describe('New record here', () => {
  function waitForRunningEntry(server, order) {
    const expectedEntry = { orderId: order.id, fieldIds: [longMeadow.id], timeLines: [{ endAt: null }] };
    return waitFor(() => expect(server.listRecords('workEntries')).toMatchObject([expectedEntry]));
  }

  test("starts the timer on the field's open order with the first tap after launch", async () => {
    const order = buildLongMeadowOrder();
    const { server } = await renderMapWorkspace({ role: 'worker', records: { orders: [order] } });

    await press(screen.getByText('New record here'));

    await waitForRunningEntry(server, order);
  });

  test('starts the timer with the second tap if the field has several open orders', async () => {
    const mowingOrder = buildLongMeadowOrder({ taskTemplateId: mowing.id });
    const { server } = await renderMapWorkspace({ records: { orders: [buildLongMeadowOrder(), mowingOrder] } });

    await press(screen.getByText('New record here'));
    await press(await screen.findByText('Mowing'));

    await waitForRunningEntry(server, mowingOrder);
  });

  test('opens the new record screen if the only order is done', async () => {
    await renderMapWorkspace({ records: { orders: [buildLongMeadowOrder({ status: 'done' })] } });

    await press(screen.getByText('New record here'));

    expect(await screen.findByText('New record')).toBeOnTheScreen();
  });
});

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

    await press(screen.getByText('Nearby fields'));

    expect(listNearbyTexts(FIELD_NAME_PATTERN)).toEqual(['Long Meadow', 'Mill Field']);
  });

  test('omits a field whose customer is missing', async () => {
    await renderMapWorkspace({ records: { customers: [customer] } });

    await press(screen.getByText('Nearby fields'));

    expect(listNearbyTexts(FIELD_NAME_PATTERN)).toEqual(['Long Meadow']);
  });

  test('grows with the radius', async () => {
    await renderMapWorkspace();
    await press(screen.getByText('2 fields within 2 km'));

    await fireEventAsync(screen.getByLabelText('Show fields within'), 'valueChange', 4);

    expect(screen.getByText('3 fields within 5 km')).toBeOnTheScreen();
    expect(listNearbyTexts(FIELD_NAME_PATTERN)).toContain('Far Acre');
  });

  test('leads to the nearest field if the radius holds none', async () => {
    await renderMapWorkspace();
    await setPosition(buildPosition(-30_000, 50));

    await press(screen.getByText('Nearest field · 30 km'));

    expect(getFieldCard().getByText('Long Meadow')).toBeOnTheScreen();
  });

  test('holds every field and no distance while location is denied', async () => {
    await renderMapWorkspace({ phoneState: { locationPermission: 'denied' } });

    await press(screen.getByText('All fields'));

    expect(listNearbyTexts(FIELD_NAME_PATTERN)).toHaveLength(3);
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

    await press(screen.getByLabelText('Centre on my position'));

    expect(animateToRegion).toHaveBeenCalledTimes(1);
  });
});

describe('location', () => {
  test('is requested only after a tap on the prompt', async () => {
    await renderMapWorkspace({ phoneState: { position: buildPosition(50, 50) } });
    expect(phone.locationPermission).toBe('undetermined');

    await press(screen.getByText('Turn on location'));

    expect(await screen.findByText('You are here')).toBeOnTheScreen();
  });

  test('is reported as being searched until the first fix', async () => {
    await renderMapWorkspace({ phoneState: { locationPermission: 'granted' } });

    expect(screen.getByText('Finding your position…')).toBeOnTheScreen();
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
  await press(screen.getByLabelText('Map view'));
  await press(await screen.findByText('Roads'));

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
