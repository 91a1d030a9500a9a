import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { styles } from './ZoomableView.styles';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;

function clampOffset(offset, length, scale) {
  'worklet';
  const maxOffset = (length * (scale - 1)) / 2;
  return clamp(offset, -maxOffset, maxOffset);
}

/** Lets the user pinch or double-tap to enlarge children, and drag them while enlarged. */
export function ZoomableView({ children }) {
  const size = useSharedValue({ width: 0, height: 0 });
  const offset = useSharedValue({ x: 0, y: 0 });
  const scale = useSharedValue(1);

  const pinch = Gesture.Pinch().onChange((event) => scale.set(clamp(scale.get() * event.scaleChange, 1, MAX_SCALE)));
  const pan = Gesture.Pan().onChange((event) =>
    offset.set({
      x: clampOffset(offset.get().x + event.changeX, size.get().width, scale.get()),
      y: clampOffset(offset.get().y + event.changeY, size.get().height, scale.get()),
    }),
  );
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onStart(() => scale.set(withTiming(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE)));

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: clampOffset(offset.get().x, size.get().width, scale.get()) },
      { translateY: clampOffset(offset.get().y, size.get().height, scale.get()) },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View style={styles.viewport} onLayout={(event) => size.set(event.nativeEvent.layout)}>
        <Animated.View style={[styles.content, zoomStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}
