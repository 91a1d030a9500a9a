import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { AppState } from 'react-native';

// isInternetReachable is ignored: Android reports false on a local network that does reach the server.
export const phoneConnectivity = {
  async getIsConnected() {
    const { isConnected } = await getNetworkStateAsync();
    return Boolean(isConnected);
  },
  subscribe(listener) {
    const subscription = addNetworkStateListener(({ isConnected }) => listener(Boolean(isConnected)));
    return () => subscription.remove();
  },
};

export function subscribeToForeground(listener) {
  const subscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') {
      listener();
    }
  });
  return () => subscription.remove();
}
