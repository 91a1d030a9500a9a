import { useCallback, useEffect, useRef } from 'react';

import { FieldPolygon } from './FieldPolygon';

export function FieldPolygons({ fields, getFieldAppearance, selectedFieldId, mapColors, onFieldPress }) {
  // One stable handler keeps a position update from rendering every polygon again.
  const onFieldPressRef = useRef(onFieldPress);
  useEffect(() => {
    onFieldPressRef.current = onFieldPress;
  });
  const handleFieldPress = useCallback((fieldId) => onFieldPressRef.current(fieldId), []);

  return fields
    .filter((field) => field.boundary)
    .map((field) => (
      <FieldPolygon
        key={field.id}
        field={field}
        appearance={getFieldAppearance(field)}
        isSelected={field.id === selectedFieldId}
        mapColors={mapColors}
        onPress={onFieldPress && handleFieldPress}
      />
    ));
}
