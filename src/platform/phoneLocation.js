import { openSettings } from 'expo-linking';
import {
  Accuracy,
  getForegroundPermissionsAsync,
  hasServicesEnabledAsync,
  requestForegroundPermissionsAsync,
  watchPositionAsync,
} from 'expo-location';

// Accuracy.Balanced resolves about 100 m, which cannot tell neighbouring fields apart.
const STANDARD_OPTIONS = { accuracy: Accuracy.High, timeInterval: 5_000, distanceInterval: 10 };
const HIGH_ACCURACY_OPTIONS = { accuracy: Accuracy.BestForNavigation, timeInterval: 1_000, distanceInterval: 1 };

function convertToPermission({ status, canAskAgain }) {
  return { status, canAskAgain };
}

async function checkServicesEnabled() {
  if (!(await hasServicesEnabledAsync())) {
    throw new Error('location services are disabled');
  }
}

function watchPosition({ isHighAccuracy }, onPosition, onError) {
  checkServicesEnabled().catch(onError);
  const subscriptionRequest = watchPositionAsync(
    // Android would ask for Google Location Accuracy on every watch, and refuse plain GPS if the user declines.
    { ...(isHighAccuracy ? HIGH_ACCURACY_OPTIONS : STANDARD_OPTIONS), mayShowUserSettingsDialog: false },
    ({ coords }) =>
      onPosition({ lat: coords.latitude, lng: coords.longitude, accuracyMeters: coords.accuracy ?? Infinity }),
    (reason) => onError(new Error(reason)),
  ).catch((error) => {
    onError(error);
    return null;
  });

  return () => {
    subscriptionRequest.then((subscription) => subscription?.remove());
  };
}

export const phoneLocation = {
  getPermission: async () => convertToPermission(await getForegroundPermissionsAsync()),
  requestPermission: async () => convertToPermission(await requestForegroundPermissionsAsync()),
  openSettings,
  watchPosition,
};
