import { useWorkspace } from '@context/WorkspaceContext';
import { SAMPLE_POSITION } from '@data/samplePosition';
import { calculateDistance } from '@domain/distances';

import { useDevicePosition } from './useDevicePosition';

const SAMPLE_FIX = { ...SAMPLE_POSITION, accuracyMeters: 0 };
const SAMPLE_AREA_RADIUS_METERS = 10_000;

function isSamplePositionNeeded({ position, positionStatus }) {
  if (position) {
    return calculateDistance(SAMPLE_POSITION, position) > SAMPLE_AREA_RADIUS_METERS;
  }
  return positionStatus !== 'loading' && positionStatus !== 'denied';
}

/**
 * Watches the position while the calling screen is focused. In sample mode, a device that is not known to be in the
 * sample area gets a position inside a sample field, unless location is denied or isSampleAllowed is false.
 *
 * @returns {{
 *   position: import('@context/PlatformContext').PositionFix | null,
 *   positionStatus: 'loading' | 'undetermined' | 'denied' | 'searching' | 'unavailable' | 'available',
 *   isSamplePosition: boolean,
 *   canEnableLocation: boolean,
 *   enableLocation: () => Promise<boolean>,
 * }} enableLocation asks for permission, opens the system settings, or retries a failed watch.
 */
export function usePosition({ isEnabled = true, isHighAccuracy = false, isSampleAllowed = true } = {}) {
  const { isSampleMode } = useWorkspace();
  const devicePosition = useDevicePosition({ isEnabled, isHighAccuracy });

  return isSampleMode && isSampleAllowed && isSamplePositionNeeded(devicePosition)
    ? { ...devicePosition, position: SAMPLE_FIX, positionStatus: 'available', isSamplePosition: true }
    : { ...devicePosition, isSamplePosition: false };
}
