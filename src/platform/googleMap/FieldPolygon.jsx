import { memo } from 'react';
import { Polygon } from 'react-native-maps';

import { mapStrokeWidths } from '@themes/mapColors';

import { convertVerticesToCoordinates } from './coordinates';

export const FieldPolygon = memo(function FieldPolygon({ field, appearance, isSelected, mapColors, onPress }) {
  const [exterior, ...holes] = field.boundary.coordinates.map(convertVerticesToCoordinates);
  const { fill, stroke } = mapColors.fields[appearance];
  const isCurrent = appearance === 'current';

  return (
    <Polygon
      // Unless it is created again, the native polygon keeps its old holes, and on iOS loses its path when zIndex changes.
      key={[isSelected || isCurrent, ...field.boundary.coordinates.slice(1)].join()}
      testID={`polygon-${field.id}`}
      coordinates={exterior}
      holes={holes}
      fillColor={fill}
      strokeColor={isSelected && !isCurrent ? mapColors.selection : stroke}
      strokeWidth={isSelected || isCurrent ? mapStrokeWidths.emphasis : mapStrokeWidths.field}
      zIndex={Number(isSelected || isCurrent)}
      tappable={Boolean(onPress)}
      onPress={() => onPress?.(field.id)}
    />
  );
});
