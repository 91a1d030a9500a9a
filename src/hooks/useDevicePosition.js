import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { shallow } from 'zustand/shallow';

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

/** Watches the device's own position while isEnabled and the screen is focused. It asks for permission only through enableLocation. */
export function useDevicePosition({ isEnabled, isHighAccuracy }) {
  const { location: locationAdapter, subscribeToForeground } = usePlatform();
  const runAction = useAction();
  const [permission, setPermission] = useState(UNKNOWN_PERMISSION);
  const [reading, setReading] = useState({ fix: null, hasFailed: false });

  useFocusEffect(
    useCallback(() => {
      async function refreshPermission() {
        const latest = await locationAdapter.getPermission().catch(() => UNREADABLE_PERMISSION);
        setPermission((known) => (shallow(known, latest) ? known : latest));
      }
      if (!isEnabled) {
        return undefined;
      }
      refreshPermission();
      // The user may have changed the permission in the system settings.
      return subscribeToForeground(refreshPermission);
    }, [isEnabled, locationAdapter, subscribeToForeground]),
  );

  useFocusEffect(
    useCallback(() => {
      if (!isEnabled || permission.status !== 'granted') {
        return undefined;
      }
      return locationAdapter.watchPosition(
        { isHighAccuracy },
        (fix) => setReading({ fix, hasFailed: false }),
        () => setReading({ fix: null, hasFailed: true }),
      );
    }, [isEnabled, permission, isHighAccuracy, locationAdapter]),
  );

  const canRequestPermission = permission.status === 'undetermined' || permission.canAskAgain;

  async function enableLocation() {
    if (permission.status === 'granted') {
      setReading({ fix: null, hasFailed: false });
      // A new permission object restarts the watch.
      setPermission({ ...permission });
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
