import { useEffect, useEffectEvent, useState } from 'react';

import { usePlatform } from '@context/PlatformContext';
import { usePosition } from '@hooks/usePosition';

/** While walking, keeps the screen awake and passes each GPS fix of the device to onFix. */
export function useWalk(isInitiallyWalking, onFix) {
  const { keepScreenAwake } = usePlatform();
  const [isWalking, setIsWalking] = useState(isInitiallyWalking);
  const positionState = usePosition({ isHighAccuracy: true, isSampleAllowed: !isWalking });
  const { position, positionStatus } = positionState;
  const reportFix = useEffectEvent(onFix);
  const enableLocation = useEffectEvent(positionState.enableLocation);

  useEffect(() => (isWalking ? keepScreenAwake() : undefined), [isWalking, keepScreenAwake]);

  useEffect(() => {
    if (isWalking && positionStatus === 'undetermined') {
      enableLocation();
    }
  }, [isWalking, positionStatus]);

  useEffect(() => {
    if (isWalking && position) {
      reportFix(position);
    }
  }, [isWalking, position]);

  return { positionState, isWalking, setIsWalking };
}
