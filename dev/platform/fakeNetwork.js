import { AxiosError, getAdapter } from 'axios';

import { getDeviceSettings, subscribeToDeviceSettings } from './deviceSettings';

export const fakeConnectivity = {
  getIsConnected: async () => !getDeviceSettings().isAirplaneMode,
  subscribe: (listener) =>
    subscribeToDeviceSettings(['isAirplaneMode'], ({ isAirplaneMode }) => listener(!isAirplaneMode)),
};

export function checkAirplaneModeOff(requestConfig) {
  if (getDeviceSettings().isAirplaneMode) {
    throw new AxiosError('request blocked by isAirplaneMode=true', AxiosError.ERR_NETWORK, requestConfig);
  }
}

/** An axios adapter. Airplane mode blocks the request, and drops the response to a request that was in flight. */
export async function sendRequest(requestConfig) {
  checkAirplaneModeOff(requestConfig);
  const response = await getAdapter('xhr')(requestConfig);
  checkAirplaneModeOff(requestConfig);
  return response;
}

/** Airplane mode aborts the socket's handshake, or closes the open socket. */
export function createWebSocket(url) {
  const socket = new WebSocket(url);
  function closeIfAirplaneMode({ isAirplaneMode }) {
    if (isAirplaneMode) {
      socket.close();
    }
  }
  const unsubscribe = subscribeToDeviceSettings(['isAirplaneMode'], closeIfAirplaneMode);
  socket.addEventListener('close', unsubscribe);
  closeIfAirplaneMode(getDeviceSettings());
  return socket;
}
