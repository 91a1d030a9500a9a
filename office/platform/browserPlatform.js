import { TileFreeMap } from '@components/organisms/TileFreeMap/TileFreeMap';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { browserConnectivity, subscribeToForeground } from './browserEvents';
import { browserKeyboard } from './browserKeyboard';
import { browserLocation } from './browserLocation';
import { createBrowserPhotoStorage } from './browserPhotoStorage';
import { browserPhotoPicker, pickBrowserDocument } from './browserPickers';
import { browserSharing } from './browserSharing';

/** A tel:, sms: or mailto: URL starts another program, and would leave a new tab empty. */
async function openUrl(url) {
  window.open(url, url.startsWith('http') ? '_blank' : '_self', 'noopener');
}

function keepScreenAwake() {
  // A browser refuses the lock in a hidden tab or on low battery; the screen then sleeps as usual.
  const lockRequest = navigator.wakeLock.request().catch(() => null);
  return () => {
    lockRequest.then((lock) => lock?.release());
  };
}

/** @returns {import('@context/PlatformContext').Platform} */
export function createBrowserPlatform(apiUrl) {
  return {
    apiUrl,
    createWebSocket: (url) => new WebSocket(url),
    createStorage: createAsyncStorage,
    // A browser has no keychain. The server's content security policy keeps foreign scripts out of this origin.
    secureStorage: createAsyncStorage('windrow-tokens'),
    createPhotoStorage: createBrowserPhotoStorage,
    createId: () => crypto.randomUUID(),
    getLanguageTags: () => [...navigator.languages],
    MapView: TileFreeMap,
    DateTimePicker: BrowserDateTimePicker,
    location: browserLocation,
    connectivity: browserConnectivity,
    subscribeToForeground,
    photoPicker: browserPhotoPicker,
    pickDocument: pickBrowserDocument,
    sharing: browserSharing,
    openUrl,
    haptics: { playImpact() {}, playSuccess() {} },
    keepScreenAwake,
    hardwareKeyboard: browserKeyboard,
  };
}
