import { getDevApiUrl } from './devApiUrl';
import { subscribeToDeviceSettings } from './deviceSettings';
import { fakeLocation } from './fakeLocation';
import { checkAirplaneModeOff, createWebSocket, fakeConnectivity, sendRequest } from './fakeNetwork';
import { createBrowserPlatform } from '../../office/platform/browserPlatform';

// Metro serves the office client from the same origin, and the two must be separate devices.
const DATABASE_PREFIX = 'preview-';

const browserPlatform = createBrowserPlatform(getDevApiUrl());

function createStorage(databaseName) {
  return browserPlatform.createStorage(DATABASE_PREFIX + databaseName);
}

function createPhotoStorage(databaseName) {
  const photoStorage = browserPlatform.createPhotoStorage(DATABASE_PREFIX + databaseName);
  return {
    ...photoStorage,
    async downloadPhoto(photoId, url, headers) {
      checkAirplaneModeOff();
      await photoStorage.downloadPhoto(photoId, url, headers);
    },
  };
}

/** A phone's user changes a permission in the system settings, and then returns to the app. */
function subscribeToForeground(listener) {
  const unsubscribeFromVisibility = browserPlatform.subscribeToForeground(listener);
  const unsubscribeFromPermission = subscribeToDeviceSettings(['locationPermission'], () => listener());
  return () => {
    unsubscribeFromVisibility();
    unsubscribeFromPermission();
  };
}

/** @type {import('@context/PlatformContext').Platform} */
export const previewPlatform = {
  ...browserPlatform,
  httpAdapter: sendRequest,
  createWebSocket,
  createStorage,
  secureStorage: createStorage('tokens'),
  createPhotoStorage,
  location: fakeLocation,
  connectivity: fakeConnectivity,
  subscribeToForeground,
  photoPicker: { ...browserPlatform.photoPicker, takePhoto: browserPlatform.photoPicker.pickPhotos },
};
