import { setAirplaneMode, setAppState } from '@tests/support/phone/phoneControls';

import { phoneConnectivity, subscribeToForeground } from './phoneEvents';

test('reports each change of connectivity', async () => {
  const listener = jest.fn();
  phoneConnectivity.subscribe(listener);

  await setAirplaneMode(true);
  await setAirplaneMode(false);

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test('reports no change of connectivity after unsubscribe', async () => {
  const listener = jest.fn();
  const unsubscribe = phoneConnectivity.subscribe(listener);

  unsubscribe();
  await setAirplaneMode(true);

  expect(listener).not.toHaveBeenCalled();
});

test.each([
  ['active', 1],
  ['inactive', 0],
  ['background', 0],
])('appState=%s calls the foreground listener %i times', async (appState, expectedCallCount) => {
  const listener = jest.fn();
  subscribeToForeground(listener);

  await setAppState(appState);

  expect(listener).toHaveBeenCalledTimes(expectedCallCount);
});
