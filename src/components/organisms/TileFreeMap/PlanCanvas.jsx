import { useMemo } from 'react';
import { Text } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { Circle, Path, Svg } from 'react-native-svg';

import { mapStrokeWidths } from '@themes/mapColors';

import { projectPosition } from './camera';
import { layOutLabels } from './labelLayout';
import { PlanDraft } from './PlanDraft';
import { PlanFields } from './PlanFields';
import { formatGrid, projectField } from './planGeometry';
import { styles } from './TileFreeMap.styles';

/** Dashing a circle much larger than the screen stalls the native renderer. */
const MAX_RING_RADIUS_DP = 5_000;

/** The plan as drawn for `canvas.camera`, moved and scaled on the UI thread to follow the live `camera`. */
export function PlanCanvas({
  canvas,
  camera,
  mapColors,
  getFieldAppearance,
  selectedFieldId,
  position,
  radiusMeters,
  homePosition,
  pinPosition,
  draft,
}) {
  const { camera: canvasCamera, size, fields, metersPerDp } = canvas;
  const shapes = useMemo(
    () => fields.filter((field) => field.boundary).map((field) => projectField(canvasCamera, field)),
    [fields, canvasCamera],
  );
  const labels = useMemo(
    () => layOutLabels(shapes, canvas, [position, homePosition, pinPosition].filter(Boolean)),
    [shapes, canvas, position, homePosition, pinPosition],
  );
  const ringRadiusDp = radiusMeters / metersPerDp;
  const ringCenter = position && ringRadiusDp < MAX_RING_RADIUS_DP ? projectPosition(canvasCamera, position) : null;

  const transformStyle = useAnimatedStyle(() => {
    const { x, y, resolution } = camera.get();
    return {
      transform: [
        { translateX: (canvasCamera.x - x) / resolution },
        { translateY: (canvasCamera.y - y) / resolution },
        { scale: canvasCamera.resolution / resolution },
      ],
    };
  });

  return (
    <Animated.View aria-hidden style={[styles.canvas, size, transformStyle]}>
      <Svg {...size}>
        <Path d={formatGrid(canvasCamera, size)} stroke={mapColors.grid} />
        <PlanFields
          shapes={shapes}
          canvasSize={size}
          metersPerDp={metersPerDp}
          mapColors={mapColors}
          getFieldAppearance={getFieldAppearance}
          selectedFieldId={selectedFieldId}
        />
        {ringCenter && (
          <Circle
            testID="radius-ring"
            cx={ringCenter.x}
            cy={ringCenter.y}
            r={ringRadiusDp}
            fill="none"
            stroke={mapColors.ring}
            strokeDasharray="7 6"
            strokeWidth={mapStrokeWidths.ring}
          />
        )}
        {draft && <PlanDraft draft={draft} camera={canvasCamera} mapColors={mapColors} />}
      </Svg>
      {labels.map(({ field, lineCount, ...frame }) => (
        <Text
          key={field.id}
          allowFontScaling={false}
          numberOfLines={lineCount}
          style={[styles.label, frame, { color: mapColors.fields[getFieldAppearance(field)].label }]}
        >
          {field.name}
        </Text>
      ))}
    </Animated.View>
  );
}
