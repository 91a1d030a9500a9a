import { addPhoneListener, phone } from './phoneState';

async function getForegroundPermissionsAsync() {
  const status = phone.locationPermission;
  return { status, granted: status === 'granted', canAskAgain: status !== 'denied', expires: 'never' };
}

export const fakeLocation = {
  Accuracy: { High: 4, BestForNavigation: 6 },
  getForegroundPermissionsAsync,
  hasServicesEnabledAsync: async () => phone.areLocationServicesEnabled,

  requestForegroundPermissionsAsync() {
    if (phone.locationPermission === 'undetermined') {
      phone.locationPermission = phone.locationPromptResult;
    }
    return getForegroundPermissionsAsync();
  },

  async watchPositionAsync(options, onLocation) {
    if (phone.locationPermission !== 'granted') {
      throw new Error(`watchPositionAsync called with locationPermission=${phone.locationPermission}`);
    }
    function reportPosition({ lat, lng, accuracyMeters = 4 }) {
      onLocation({ coords: { latitude: lat, longitude: lng, accuracy: accuracyMeters }, timestamp: Date.now() });
    }
    if (phone.position) {
      reportPosition(phone.position);
    }
    return addPhoneListener('position', reportPosition);
  },
};

function getNetworkState() {
  return { isConnected: !phone.isAirplaneMode, isInternetReachable: !phone.isAirplaneMode };
}

export const fakeNetwork = {
  getNetworkStateAsync: async () => getNetworkState(),
  addNetworkStateListener: (listener) => addPhoneListener('airplaneMode', () => listener(getNetworkState())),
};
