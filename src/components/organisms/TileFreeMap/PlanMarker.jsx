import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { projectPosition } from './camera';
import { styles } from './TileFreeMap.styles';

/** Keeps its children centered on position, at a constant size, while the camera moves. */
export function PlanMarker({ camera, position, isTouchable = false, testID, children }) {
  const transformStyle = useAnimatedStyle(() => {
    const { x, y } = projectPosition(camera.get(), position);
    return { transform: [{ translateX: x }, { translateY: y }] };
  });

  return (
    <Animated.View testID={testID} style={[styles.marker, !isTouchable && styles.untouchable, transformStyle]}>
      {children}
    </Animated.View>
  );
}
