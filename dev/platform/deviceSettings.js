import { SAMPLE_POSITION } from '@data/samplePosition';

import { subscribeToEvents } from '../../office/platform/browserEvents';

/** The localStorage key through which the preview's controls and the browser tests reach the simulated phone. */
export const DEVICE_SETTINGS_KEY = 'preview-device-settings';

const DEFAULT_DEVICE_SETTINGS = {
  isAirplaneMode: false,
  locationPermission: 'granted',
  isLocationServiceEnabled: true,
  hasGpsSignal: true,
  ...SAMPLE_POSITION,
  accuracyMeters: 4,
  fontScale: 1,
};

export function getDeviceSettings() {
  return { ...DEFAULT_DEVICE_SETTINGS, ...JSON.parse(localStorage.getItem(DEVICE_SETTINGS_KEY)) };
}

export function updateDeviceSettings(changes) {
  localStorage.setItem(DEVICE_SETTINGS_KEY, JSON.stringify({ ...getDeviceSettings(), ...changes }));
}

/** Calls listener with all settings when another document changes one of settingNames. */
export function subscribeToDeviceSettings(settingNames, listener) {
  let previousSettings = getDeviceSettings();
  return subscribeToEvents(window, ['storage'], () => {
    const settings = getDeviceSettings();
    const hasChanged = settingNames.some((settingName) => settings[settingName] !== previousSettings[settingName]);
    previousSettings = settings;
    if (hasChanged) {
      listener(settings);
    }
  });
}
