import { act, fireEvent, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { AppState, DeviceEventEmitter, Dimensions, Platform } from 'react-native';

import { phone } from './phoneState';

function emitPhoneEvent(eventName, value) {
  return act(async () => phone.events.emit(eventName, value));
}

export async function setAirplaneMode(isAirplaneMode) {
  phone.isAirplaneMode = isAirplaneMode;
  await emitPhoneEvent('airplaneMode', isAirplaneMode);
}

/** @param {{ lat: number, lng: number, accuracyMeters?: number }} position */
export async function setPosition(position) {
  phone.position = position;
  await emitPhoneEvent('position', position);
}

/** @param {'active' | 'inactive' | 'background'} appState */
export async function setAppState(appState) {
  AppState.currentState = appState;
  await emitPhoneEvent('appState.change', appState);
}

/** Changes the permission as a user does: in the system settings, with the app in the background. */
export async function setLocationPermission(locationPermission) {
  await setAppState('background');
  phone.locationPermission = locationPermission;
  await setAppState('active');
}

export async function setWindowSize({ width, height }) {
  const dimensions = { width, height, scale: 3, fontScale: 1 };
  await act(async () => Dimensions.set({ window: dimensions, screen: dimensions }));
}

/** Has an effect only under the Android preset. */
export async function pressHardwareBack() {
  await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
}

async function closeAndroidPicker(result) {
  await waitFor(() => expect(phone.androidPickerDialog).not.toBeNull());
  await act(async () => phone.androidPickerDialog.resolve(result));
}

export async function dismissDateTimePicker() {
  if (Platform.OS === 'android') {
    await closeAndroidPicker({ action: 'dismissedAction' });
  } else {
    await fireEventAsync.press(await screen.findByTestId('date-time-cancel'));
  }
}

/** Selects value, a Date, in the open native date or time picker and confirms it. */
export async function confirmDateTimePicker(value) {
  const nativeEvent = { timestamp: value.getTime(), utcOffset: -value.getTimezoneOffset() };
  if (Platform.OS === 'android') {
    await closeAndroidPicker({ action: 'dateSetAction', ...nativeEvent });
  } else {
    fireEvent(await screen.findByTestId('date-time-picker'), 'change', { nativeEvent });
    await fireEventAsync.press(screen.getByTestId('date-time-confirm'));
  }
}

/** Sends mapReady to every mounted Google map, which renders no polygon or marker before that event. */
export async function makeMapReady() {
  const nativeMaps = await waitFor(() => {
    const nodes = screen.UNSAFE_root.findAll((node) => typeof node.type === 'string' && 'onMapReady' in node.props);
    expect(nodes.length).toBeGreaterThan(0);
    return nodes;
  });
  await act(async () => nativeMaps.forEach((nativeMap) => nativeMap.props.onMapReady()));
}
