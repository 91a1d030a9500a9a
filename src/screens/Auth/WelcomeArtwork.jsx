import { View } from 'react-native';
import { Circle, Svg } from 'react-native-svg';

import { brandColors } from '@themes/colors';

const SIZE = 380;
const ROW_RADII = [90, 142, 194, 246, 298, 350, 402];
const HIGHLIGHTED_RADIUS = 246;

/** Windrows curving around a headland, fading with distance. */
export function WelcomeArtwork({ style }) {
  return (
    <View aria-hidden style={style}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${SIZE} ${SIZE}`} preserveAspectRatio="xMaxYMin meet">
        {ROW_RADII.map((rowRadius, index) => (
          <Circle
            key={rowRadius}
            cx={SIZE + 68}
            cy={-42}
            r={rowRadius}
            fill="none"
            stroke={rowRadius === HIGHLIGHTED_RADIUS ? brandColors.amber : brandColors.lightGreen}
            strokeOpacity={rowRadius === HIGHLIGHTED_RADIUS ? 1 : 1 - index * 0.1}
            strokeWidth={28}
          />
        ))}
      </Svg>
    </View>
  );
}
