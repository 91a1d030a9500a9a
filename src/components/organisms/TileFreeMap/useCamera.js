import { useEffect, useMemo, useState } from 'react';
import { useAnimatedReaction, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useDebouncedCallback } from 'use-debounce';

import { fitCamera, getUncoveredCenter, zoomCamera } from './camera';
import { useFocusOverride } from '../useFocusOverride';

const REDRAW_DELAY_MS = 60;
const MAX_REDRAW_DELAY_MS = 300;

/** A slow frame's timestamp can precede the animation's start. Extrapolating there can make the resolution negative. */
function easeOutCubic(progress) {
  'worklet';
  return 1 - (1 - Math.max(progress, 0)) ** 3;
}

export const CAMERA_TIMING = { duration: 400, easing: easeOutCubic };

/** `camera` changes every frame on the UI thread. `drawnCamera` trails it, and is the one that React draws for. */
export function useCamera({ focusBounds, size, insets, onUserMove }) {
  const { top, right, bottom, left } = insets;
  const focusCamera = useMemo(
    () => fitCamera(focusBounds, size, { top, right, bottom, left }),
    [focusBounds, size, top, right, bottom, left],
  );
  const camera = useSharedValue(focusCamera);
  // The end of the running zoom animation. A second zoom continues from there, so that quick presses each count.
  const zoomTarget = useSharedValue(null);
  const [drawnCamera, setDrawnCamera] = useState(focusCamera);
  const scheduleRedraw = useDebouncedCallback(setDrawnCamera, REDRAW_DELAY_MS, { maxWait: MAX_REDRAW_DELAY_MS });

  const { isOverridden, startUserMove } = useFocusOverride(focusBounds, onUserMove);

  useEffect(() => {
    if (!isOverridden && camera.get() !== focusCamera) {
      camera.set(withTiming(focusCamera, CAMERA_TIMING));
    }
  }, [camera, focusCamera, isOverridden]);

  useAnimatedReaction(
    () => camera.get(),
    (currentCamera) => scheduleOnRN(scheduleRedraw, currentCamera),
  );

  function zoomBy(factor, focalPoint = getUncoveredCenter(size, insets)) {
    startUserMove();
    const targetCamera = zoomCamera(zoomTarget.get() ?? camera.get(), factor, focalPoint);
    // Replacing an animation runs its callback, so zoomTarget is set afterwards.
    camera.set(withTiming(targetCamera, CAMERA_TIMING, () => zoomTarget.set(null)));
    zoomTarget.set(targetCamera);
  }

  return { camera, drawnCamera, startUserMove, zoomBy };
}
