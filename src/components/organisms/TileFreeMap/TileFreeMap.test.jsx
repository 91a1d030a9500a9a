import { act, fireEventAsync, screen, within } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { IN_LONG_MEADOW, longMeadow, renderMapWorkspace } from '@tests/support/mapWorkspace';
import { navigateTo } from '@tests/support/renderApp';
import { pressLabel, pressText } from '@tests/support/userEvents';

function layOutMap() {
  return fireEventAsync(screen.getByTestId('tile-free-map'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 780 } },
  });
}

function sendGesture(testId, events) {
  return act(async () => fireGestureHandler(getByGestureTestId(testId), events));
}

/** One event begins the gesture, and the second activates it. */
function sendTap(testId, point) {
  return sendGesture(testId, [point, point]);
}

/** The plan is hidden from screen readers, which use the nearby list. */
function findPlanText(text) {
  return within(screen.getByTestId('tile-free-map')).findByText(text, { includeHiddenElements: true });
}

// The map opens with the position at x=195, y=280, at 2.4 m per dp and with a scale bar of 200 m.
beforeEach(async () => {
  await renderMapWorkspace({ phoneState: { ...IN_LONG_MEADOW, hasGoogleMapsKey: false } });
  await layOutMap();
});

test.each([
  ['in', 300],
  ['just beside', 270],
])('a tap %s a field opens its card', async (_description, x) => {
  await sendTap('map-tap', { x, y: 280 });

  expect(screen.getByTestId('field-card')).toHaveTextContent(/Mill Field/);
});

test('a pan changes the field under a point', async () => {
  await sendGesture(
    'map-pan',
    [0, -105].map((translationX) => ({ translationX, velocityX: 0 })),
  );

  await sendTap('map-tap', { x: 195, y: 280 });

  expect(screen.getByTestId('field-card')).toHaveTextContent(/Mill Field/);
});

test('a pinch changes the scale', async () => {
  await sendGesture(
    'map-pinch',
    [1, 4].map((scale) => ({ scale, focalX: 195, focalY: 280 })),
  );

  expect(await findPlanText('50 m')).toBeOnTheScreen();
});

test('a double tap zooms in until names fit', async () => {
  await sendTap('map-double-tap', { x: 300, y: 280 });

  expect(await findPlanText('Mill Field')).toBeOnTheScreen();
});

test('the zoom-out button changes the scale', async () => {
  await pressLabel('Zoom out');
  await pressLabel('Zoom out');

  expect(await findPlanText('500 m')).toBeOnTheScreen();
});

test('dragging a midpoint handle adds a vertex', async () => {
  await navigateTo('FieldEdit', { fieldId: longMeadow.id });
  await pressText('Edit outline');
  await layOutMap();

  await sendGesture(
    'midpoint-1',
    [0, 40].map((translationY) => ({ translationX: 0, translationY })),
  );

  expect(screen.getByText('5 corners')).toBeOnTheScreen();
});
