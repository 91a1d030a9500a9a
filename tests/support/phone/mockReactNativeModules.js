import 'react-native-gesture-handler/jestSetup';

import { AppState, NativeModules, Share, UIManager } from 'react-native';

import { addPhoneListener, phone } from './phoneState';

jest.mock(
  '@react-native-async-storage/async-storage',
  () => jest.requireActual('./fakeStorageModules').fakeAsyncStorage,
);
jest.mock('react-native-keyboard-controller', () => jest.requireActual('react-native-keyboard-controller/jest'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// Metro loads this library's source too. Worklets compiled from its CommonJS build would capture all of react-native.
jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('@gorhom/bottom-sheet/src'));

// The test renderer has no native view tags, and the sheet warns about a list without one.
jest.mock('@gorhom/bottom-sheet/src/utilities/findNodeHandle', () => ({ findNodeHandle: () => 1 }));

// The jestSetup of FlashList 2.0.2 replaces the list with an export that does not exist.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 64 }),
}));

const fakeAndroidPicker = {
  open: (options) =>
    new Promise((resolve) => {
      phone.androidPickerDialog = { options, resolve };
    }),
  async dismiss() {
    phone.androidPickerDialog = null;
  },
};

Object.assign(NativeModules, {
  RNMapsAirModule: {},
  RNCDatePicker: fakeAndroidPicker,
  RNCTimePicker: fakeAndroidPicker,
  RNCMaterialDatePicker: fakeAndroidPicker,
  RNCMaterialTimePicker: fakeAndroidPicker,
});

// react-native-maps checks at import whether the Google provider is linked.
UIManager.hasViewManagerConfig = (viewName) => ['AIRMap', 'AIRGoogleMap'].includes(viewName);

AppState.currentState = 'active';
AppState.addEventListener = (eventName, listener) => addPhoneListener(`appState.${eventName}`, listener);

Share.share = async ({ message }) => {
  phone.sharedTexts.push(message);
  return { action: Share.sharedAction };
};
