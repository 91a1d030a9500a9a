import { memo } from 'react';
import { G, Path } from 'react-native-svg';

import { groupBy } from '@domain/collections';
import { mapStrokeWidths } from '@themes/mapColors';

import { formatFurrows, formatRings } from './planGeometry';

/** Beyond this scale a usual field is a few dp wide: it gets a thin stroke and no furrows. */
const MAX_DETAILED_METERS_PER_DP = 6;
const THIN_STROKE_WIDTH = 0.75;

function formatShapes(shapes) {
  return shapes.map(({ rings }) => formatRings(rings)).join('');
}

/** Draws all fields of one appearance as one path, because each SVG element is a native view. */
export const PlanFields = memo(function PlanFields({
  shapes,
  canvasSize,
  metersPerDp,
  mapColors,
  getFieldAppearance,
  selectedFieldId,
}) {
  const isDetailed = metersPerDp <= MAX_DETAILED_METERS_PER_DP;
  const strokeWidth = isDetailed ? mapStrokeWidths.field : THIN_STROKE_WIDTH;
  const shapesByAppearance = groupBy(shapes, ({ field }) => getFieldAppearance(field));
  const selectedShape = shapes.find(
    ({ field }) => field.id === selectedFieldId && getFieldAppearance(field) !== 'current',
  );

  return (
    <G fill="none" strokeLinejoin="round">
      {Object.entries(mapColors.fields)
        .filter(([appearance]) => shapesByAppearance.has(appearance))
        .map(([appearance, { fill, stroke }]) => (
          <Path
            key={appearance}
            testID={`plan-fields-${appearance}`}
            d={formatShapes(shapesByAppearance.get(appearance))}
            fill={fill}
            stroke={stroke}
            strokeWidth={appearance === 'current' && isDetailed ? mapStrokeWidths.emphasis : strokeWidth}
          />
        ))}
      {isDetailed && (
        <Path d={shapes.map(({ rings }) => formatFurrows(rings, canvasSize)).join('')} stroke={mapColors.furrow} />
      )}
      {selectedShape && (
        <Path
          d={formatRings(selectedShape.rings)}
          stroke={mapColors.selection}
          strokeWidth={mapStrokeWidths.emphasis}
        />
      )}
    </G>
  );
});
