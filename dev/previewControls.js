import { getDeviceSettings, subscribeToDeviceSettings, updateDeviceSettings } from './platform/deviceSettings';

// About 11 m of latitude, so that a field's boundary can be walked with the arrow buttons.
const STEP_DEGREES = 0.0001;

const form = document.querySelector('form');
const inputs = form.elements;

function showSettings({
  isAirplaneMode,
  locationPermission,
  isLocationServiceEnabled,
  hasGpsSignal,
  lat,
  lng,
  fontScale,
}) {
  inputs.isAirplaneMode.checked = isAirplaneMode;
  inputs.locationPermission.value = locationPermission;
  inputs.isLocationServiceEnabled.checked = isLocationServiceEnabled;
  inputs.hasGpsSignal.checked = hasGpsSignal;
  inputs.lat.value = lat.toFixed(6);
  inputs.lng.value = lng.toFixed(6);
  inputs.fontScale.value = fontScale;
}

function saveSettings() {
  if (form.reportValidity()) {
    updateDeviceSettings({
      isAirplaneMode: inputs.isAirplaneMode.checked,
      locationPermission: inputs.locationPermission.value,
      isLocationServiceEnabled: inputs.isLocationServiceEnabled.checked,
      hasGpsSignal: inputs.hasGpsSignal.checked,
      lat: inputs.lat.valueAsNumber,
      lng: inputs.lng.valueAsNumber,
      fontScale: Number(inputs.fontScale.value),
    });
  }
}

function movePosition({ axis, sign }) {
  updateDeviceSettings({ [axis]: getDeviceSettings()[axis] + Number(sign) * STEP_DEGREES });
  showSettings(getDeviceSettings());
}

showSettings(getDeviceSettings());
subscribeToDeviceSettings(['locationPermission'], showSettings);
form.addEventListener('change', saveSettings);
for (const button of form.querySelectorAll('[data-axis]')) {
  button.addEventListener('click', () => movePosition(button.dataset));
}
