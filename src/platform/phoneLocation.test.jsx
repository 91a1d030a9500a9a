import { waitFor } from '@testing-library/react-native';

import { phone } from '@tests/support/phone/phoneState';

import { phoneLocation } from './phoneLocation';

function startWatch(phoneState) {
  Object.assign(phone, { locationPermission: 'granted', ...phoneState });
  const onPosition = jest.fn();
  const onError = jest.fn();
  const unsubscribe = phoneLocation.watchPosition({ isHighAccuracy: false }, onPosition, onError);
  return { onPosition, onError, unsubscribe };
}

test('reads the permission without prompting', async () => {
  expect(await phoneLocation.getPermission()).toEqual({ status: 'undetermined', canAskAgain: true });
});

test('resolves to the result of the prompt', async () => {
  phone.locationPromptResult = 'denied';

  expect(await phoneLocation.requestPermission()).toEqual({ status: 'denied', canAskAgain: false });
});

test('converts native coordinates to a position fix', () => {
  const { onPosition } = startWatch({ position: { lat: 52, lng: 10, accuracyMeters: 7 } });

  expect(onPosition).toHaveBeenCalledWith({ lat: 52, lng: 10, accuracyMeters: 7 });
});

test('reports an unknown accuracy as Infinity', () => {
  const { onPosition } = startWatch({ position: { lat: 52, lng: 10, accuracyMeters: null } });

  expect(onPosition).toHaveBeenCalledWith(expect.objectContaining({ accuracyMeters: Infinity }));
});

test('removes a native watch that resolves after unsubscribe', async () => {
  const { unsubscribe } = startWatch();

  unsubscribe();

  await waitFor(() => expect(phone.events.listenerCount('position')).toBe(0));
});

test('calls onError if the native watch cannot start', async () => {
  const { onError } = startWatch({ locationPermission: 'denied' });

  await waitFor(() => expect(onError).toHaveBeenCalledWith(expect.any(Error)));
});

test('calls onError while location services are disabled', async () => {
  const { onError } = startWatch({ areLocationServicesEnabled: false });

  await waitFor(() => expect(onError).toHaveBeenCalledWith(new Error('location services are disabled')));
});
