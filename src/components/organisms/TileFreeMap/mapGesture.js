import { Gesture } from 'react-native-gesture-handler';
import { withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { panCamera, zoomCamera } from './camera';
import { CAMERA_TIMING } from './useCamera';

const TAP_SLOP_DP = 12;
const DOUBLE_TAP_SLOP_DP = 32;
const DOUBLE_TAP_DELAY_MS = 220;

/** A cubic ease-out starts at three times its mean speed, so this duration continues at the release velocity. */
const FLING_SECONDS = CAMERA_TIMING.duration / 3 / 1_000;

/** Pans and pinches camera on the UI thread. Without onDoubleTap, onTap is called without waiting for a second tap. */
export function createMapGesture({ camera, onMoveStart, onTap, onDoubleTap }) {
  const pan = Gesture.Pan()
    .withTestId('map-pan')
    .averageTouches(true)
    .onStart(() => scheduleOnRN(onMoveStart))
    .onChange(({ changeX, changeY }) => camera.set(panCamera(camera.get(), changeX, changeY)))
    .onEnd(({ velocityX, velocityY }) => {
      const targetCamera = panCamera(camera.get(), velocityX * FLING_SECONDS, velocityY * FLING_SECONDS);
      camera.set(withTiming(targetCamera, CAMERA_TIMING));
    });

  const pinch = Gesture.Pinch()
    .withTestId('map-pinch')
    .onStart(() => scheduleOnRN(onMoveStart))
    .onChange(({ scaleChange, focalX, focalY }) =>
      camera.set(zoomCamera(camera.get(), scaleChange, { x: focalX, y: focalY })),
    );

  const tap = Gesture.Tap().withTestId('map-tap').runOnJS(true).maxDistance(TAP_SLOP_DP).onStart(onTap);

  const doubleTap = Gesture.Tap()
    .withTestId('map-double-tap')
    .runOnJS(true)
    .numberOfTaps(2)
    .maxDelay(DOUBLE_TAP_DELAY_MS)
    .maxDistance(DOUBLE_TAP_SLOP_DP);

  const taps = onDoubleTap ? Gesture.Exclusive(doubleTap.onStart(onDoubleTap), tap) : tap;
  return Gesture.Race(Gesture.Simultaneous(pan, pinch), taps);
}
