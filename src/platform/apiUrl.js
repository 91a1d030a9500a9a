import Constants from 'expo-constants';

/** Returns EXPO_PUBLIC_API_URL. A development build defaults to the API on the machine that runs Metro. */
export function getApiUrl() {
  if (process.env.EXPO_PUBLIC_API_URL) {
    return process.env.EXPO_PUBLIC_API_URL;
  }
  if (!__DEV__) {
    throw new Error('EXPO_PUBLIC_API_URL must be set when a release bundle is built');
  }
  const { hostname } = new URL(`http://${Constants.expoConfig.hostUri ?? 'localhost'}`);
  return `http://${hostname}:${process.env.EXPO_PUBLIC_API_PORT || 8000}`;
}
