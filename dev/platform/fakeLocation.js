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

function watchPosition(options, onPosition) {
  function reportPosition({ locationPermission, hasGpsSignal, lat, lng, accuracyMeters }) {
    if (locationPermission === 'granted' && hasGpsSignal) {
      onPosition({ lat, lng, accuracyMeters });
    }
  }
  reportPosition(getDeviceSettings());
  return subscribeToDeviceSettings(
    ['locationPermission', 'hasGpsSignal', 'lat', 'lng', 'accuracyMeters'],
    reportPosition,
  );
}

export const fakeLocation = { getPermission, requestPermission, watchPosition };
