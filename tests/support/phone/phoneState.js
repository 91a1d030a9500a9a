import { EventEmitter } from 'node:events';

/** The state behind the mocked native modules. It survives an app restart, and is reset before each test. */
export const phone = {};

export function resetPhone() {
  Object.assign(phone, {
    events: new EventEmitter(),
    storagesByName: new Map(),
    secureValuesByKey: new Map(),

    // What the system answers.
    languageTag: 'en-GB',
    isAirplaneMode: false,
    hasGoogleMapsKey: true,
    areLocationServicesEnabled: true,
    locationPermission: 'undetermined',
    locationPromptResult: 'granted',
    position: null,
    cameraPermission: 'granted',
    pickedPhotoUris: [],
    pendingPhotoUris: [],
    pickedDocument: null,

    // What the app did.
    openedUrls: [],
    sharedFiles: [],
    sharedTexts: [],
    playedHaptics: [],
    keepAwakeTags: new Set(),
    backgroundTaskNames: new Set(),
    androidPickerDialog: null,
  });
}

/** Returns a subscription in the shape that native modules use. */
export function addPhoneListener(eventName, listener) {
  const { events } = phone;
  events.on(eventName, listener);
  return { remove: () => events.off(eventName, listener) };
}

resetPhone();
