import { act, fireEvent, fireEventAsync, render, screen } from '@testing-library/react-native';

import { ThemeContext } from '@context/ThemeContext';
import { calculateCircleBounds } from '@domain/bounds';
import { getFieldPosition } from '@domain/geometry';
import { buildSquareField } from '@tests/support/fieldGeometry';
import { getFieldPolygon, getGoogleMap, tapField } from '@tests/support/mapDriver';
import {
  customer,
  distantField,
  longMeadow,
  millField,
  renderLoadedMap,
  renderMapWorkspace,
} from '@tests/support/mapWorkspace';
import { setAirplaneMode } from '@tests/support/phone/phoneControls';
import { renderApp } from '@tests/support/renderApp';
import { createAppTheme } from '@themes/appTheme';

import { convertBoundsToRegion } from './googleMap/coordinates';
import { MAP_READY_TIMEOUT_MS, PhoneMapView } from './PhoneMapView';

function listMapTestIds(pattern) {
  return screen.getAllByTestId(pattern).map(({ props }) => props.testID);
}

test('mounts no Google map without a key', async () => {
  await renderMapWorkspace({ phoneState: { hasGoogleMapsKey: false } });

  expect(listMapTestIds(/-map$/)).toEqual(['tile-free-map']);
});

test('mounts no Google map in sample mode', async () => {
  await renderApp({ session: 'sample' });

  expect(listMapTestIds(/-map$/)).toEqual(['tile-free-map']);
});

describe('after the ready timeout', () => {
  beforeEach(() => {
    jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'clearImmediate'] });
    render(
      <ThemeContext value={createAppTheme({ isDark: false, isWideLayout: false })}>
        <PhoneMapView fields={new Map()} focusBounds={calculateCircleBounds(getFieldPosition(longMeadow), 500)} />
      </ThemeContext>,
    );
  });

  afterEach(() => {
    jest.useRealTimers();
  });

  test('shows the tile-free map if the Google map never became ready', () => {
    act(() => jest.advanceTimersByTime(MAP_READY_TIMEOUT_MS));

    expect(listMapTestIds(/-map$/)).toEqual(['tile-free-map']);
  });

  test('keeps a Google map that is ready but has loaded no tiles', () => {
    fireEvent(getGoogleMap(), 'mapReady');

    act(() => jest.advanceTimersByTime(MAP_READY_TIMEOUT_MS));

    expect(listMapTestIds(/-map$/)).toEqual(['google-map']);
  });
});

test('keeps the polygons on the Google map while offline', async () => {
  await renderLoadedMap();

  await setAirplaneMode(true);

  expect(getFieldPolygon(longMeadow)).toBeOnTheScreen();
});

test('draws only the polygons around the visible region', async () => {
  await renderLoadedMap();
  const region = convertBoundsToRegion(calculateCircleBounds(getFieldPosition(distantField), 500));

  await fireEventAsync(getGoogleMap(), 'regionChangeComplete', { nativeEvent: { region } });

  expect(listMapTestIds(/^polygon-/)).toEqual([`polygon-${distantField.id}`]);
});

test('draws at most 300 polygons and says so', async () => {
  const fields = Array.from({ length: 320 }, (_value, index) =>
    buildSquareField({ customerId: customer.id, east: index, side: 10 }),
  );

  await renderLoadedMap({ records: { fields } });

  expect(listMapTestIds(/^polygon-/)).toHaveLength(300);
  expect(screen.getByText('Zoom in to see all fields')).toBeOnTheScreen();
});

test('ignores the map press that Android sends after a polygon press', async () => {
  await renderLoadedMap();
  await tapField(millField);

  await fireEventAsync(getGoogleMap(), 'press', { nativeEvent: { action: 'polygon-press' } });

  expect(screen.getByTestId('field-card')).toHaveTextContent(/Mill Field/);
});
