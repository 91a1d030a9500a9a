import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { openURL } from 'expo-linking';
import { getLocales } from 'expo-localization';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { Platform } from 'react-native';

import { AndroidDateTimePicker } from './AndroidDateTimePicker';
import { getApiUrl } from './apiUrl';
import { IosDateTimePicker } from './IosDateTimePicker';
import { phoneBackgroundTask } from './phoneBackgroundTask';
import { phoneConnectivity, subscribeToForeground } from './phoneEvents';
import { phoneLocation } from './phoneLocation';
import { PhoneMapView } from './PhoneMapView';
import { createPhonePhotoStorage } from './phonePhotoStorage';
import { phonePhotoPicker, pickPhoneDocument } from './phonePickers';
import { phoneSecureStorage } from './phoneSecureStorage';
import { phoneSharing } from './phoneSharing';

/** Each caller gets its own tag, so the screen stays on until the last one unsubscribes. */
function keepScreenAwake() {
  const tag = randomUUID();
  const activation = activateKeepAwakeAsync(tag);
  return () => {
    activation.then(() => deactivateKeepAwake(tag));
  };
}

/** @type {import('@context/PlatformContext').Platform} */
export const phonePlatform = {
  apiUrl: getApiUrl(),
  createWebSocket: (url) => new WebSocket(url),
  createStorage: createAsyncStorage,
  secureStorage: phoneSecureStorage,
  createPhotoStorage: createPhonePhotoStorage,
  createId: randomUUID,
  getLanguageTags: () => getLocales().map((locale) => locale.languageTag),
  MapView: PhoneMapView,
  DateTimePicker: Platform.select({ android: AndroidDateTimePicker, ios: IosDateTimePicker }),
  location: phoneLocation,
  connectivity: phoneConnectivity,
  subscribeToForeground,
  photoPicker: phonePhotoPicker,
  pickDocument: pickPhoneDocument,
  sharing: phoneSharing,
  openUrl: openURL,
  haptics: {
    playImpact: () => impactAsync(ImpactFeedbackStyle.Heavy),
    playSuccess: () => notificationAsync(NotificationFeedbackType.Success),
  },
  keepScreenAwake,
  backgroundTask: phoneBackgroundTask,
  hideSplashScreen,
};
