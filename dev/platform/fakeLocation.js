import { getDeviceSettings, subscribeToDeviceSettings, updateDeviceSettings } from './deviceSettings';

async function getPermission() {
  const { locationPermission } = getDeviceSettings();
  return { status: locationPermission, canAskAgain: locationPermission !== 'denied' };
}

/** Answers the first prompt with "Allow". As on a phone, a denied permission is not asked for again. */
function requestPermission() {
  if (getDeviceSettings().locationPermission === 'undetermined') {
    updateDeviceSettings({ locationPermission: 'granted' });
  }
  return getPermission();
}

function watchPosition(options, onPosition, onError) {
  function reportPosition({ locationPermission, isLocationServiceEnabled, hasGpsSignal, lat, lng, accuracyMeters }) {
    if (!isLocationServiceEnabled) {
      onError(new Error('no position, because isLocationServiceEnabled=false'));
    } else if (locationPermission === 'granted' && hasGpsSignal) {
      onPosition({ lat, lng, accuracyMeters });
    }
  }
  reportPosition(getDeviceSettings());
  return subscribeToDeviceSettings(
    ['locationPermission', 'isLocationServiceEnabled', 'hasGpsSignal', 'lat', 'lng', 'accuracyMeters'],
    reportPosition,
  );
}

export const fakeLocation = { getPermission, requestPermission, watchPosition };
