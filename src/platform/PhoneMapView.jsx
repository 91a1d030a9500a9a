import Constants from 'expo-constants';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

import { TileFreeMap } from '@components/organisms/TileFreeMap/TileFreeMap';

import { GoogleMap } from './googleMap/GoogleMap';

/** react-native-maps has no error event. onMapReady needs no network, so an offline map stays mounted. */
export const MAP_READY_TIMEOUT_MS = 10_000;

/** Android crashes if a Google map mounts without a key. */
function hasGoogleMapsKey() {
  return Boolean(Constants.expoConfig.extra.hasGoogleMapsKey[Platform.OS]);
}

/**
 * The Google map, or the tile-free map if the build has no key or the Google map does not become ready.
 *
 * @param {import('@components/organisms/mapProps').MapProps} mapProps
 */
export function PhoneMapView(mapProps) {
  const [loadStatus, setLoadStatus] = useState(() => (hasGoogleMapsKey() ? 'loading' : 'failed'));
  const isTileFree = loadStatus === 'failed' || mapProps.mapType === 'plan' || mapProps.isStatic;
  const isLoading = loadStatus === 'loading' && !isTileFree;

  useEffect(() => {
    if (!isLoading) {
      return undefined;
    }
    const timeoutId = setTimeout(() => setLoadStatus('failed'), MAP_READY_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [isLoading]);

  const hasTiles = loadStatus !== 'failed';
  const { onTileSupportChange } = mapProps;
  useEffect(() => {
    onTileSupportChange?.(hasTiles);
  }, [hasTiles, onTileSupportChange]);

  return isTileFree ? (
    <TileFreeMap {...mapProps} />
  ) : (
    <GoogleMap {...mapProps} onReady={() => setLoadStatus('ready')} />
  );
}
