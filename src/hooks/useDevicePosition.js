import { useEffect, useReducer, useState } from 'react';

import { usePlatform } from '@context/PlatformContext';

import { useAction } from './useAction';

const UNKNOWN_PERMISSION = { status: 'loading', canAskAgain: false };
const UNREADABLE_PERMISSION = { status: 'denied', canAskAgain: true };

function getPositionStatus(permission, { fix, hasFailed }) {
  if (permission.status !== 'granted') {
    return permission.status;
  }
  if (hasFailed) {
    return 'unavailable';
  }
  return fix ? 'available' : 'searching';
}

/** Watches the device's own position while isActive. It asks for permission only through enableLocation. */
export function useDevicePosition({ isActive, isHighAccuracy }) {
  const { location: locationAdapter, subscribeToForeground } = usePlatform();
  const runAction = useAction();
  const [permission, setPermission] = useState(UNKNOWN_PERMISSION);
  const [reading, setReading] = useState({ fix: null, hasFailed: false });
  const [watchCount, restartWatch] = useReducer((count) => count + 1, 0);
  const isWatching = isActive && permission.status === 'granted';

  useEffect(() => {
    if (!isActive) {
      return undefined;
    }
    function refreshPermission() {
      locationAdapter.getPermission().then(setPermission, () => setPermission(UNREADABLE_PERMISSION));
    }
    refreshPermission();
    // The user may have changed the permission in the system settings.
    return subscribeToForeground(refreshPermission);
  }, [isActive, locationAdapter, subscribeToForeground]);

  useEffect(() => {
    if (!isWatching) {
      return undefined;
    }
    return locationAdapter.watchPosition(
      { isHighAccuracy },
      (fix) => setReading({ fix, hasFailed: false }),
      () => setReading({ fix: null, hasFailed: true }),
    );
  }, [isWatching, isHighAccuracy, watchCount, locationAdapter]);

  const canRequestPermission = permission.status === 'undetermined' || permission.canAskAgain;

  async function enableLocation() {
    if (permission.status === 'granted') {
      setReading({ fix: null, hasFailed: false });
      restartWatch();
    } else if (canRequestPermission) {
      setPermission(await locationAdapter.requestPermission());
    } else {
      await locationAdapter.openSettings();
    }
  }

  const positionStatus = getPositionStatus(permission, reading);
  const canChangePermission = canRequestPermission || Boolean(locationAdapter.openSettings);
  return {
    position: positionStatus === 'available' ? reading.fix : null,
    positionStatus,
    canEnableLocation:
      ['undetermined', 'unavailable'].includes(positionStatus) || (positionStatus === 'denied' && canChangePermission),
    enableLocation: () => runAction(enableLocation),
  };
}
