import { useState } from 'react';
import { View } from 'react-native';

import { useTheme } from '@context/ThemeContext';
import { getMapColors } from '@themes/mapColors';

import { MapViewport } from './MapViewport';
import { styles } from './TileFreeMap.styles';

/**
 * A field plan drawn from local data alone. It makes no network call.
 *
 * @param {import('../mapProps').MapProps} mapProps
 */
export function TileFreeMap(mapProps) {
  const mapColors = getMapColors(useTheme());
  const [size, setSize] = useState(null);

  function handleLayout(event) {
    const { width, height } = event.nativeEvent.layout;
    // A hidden screen can report an empty layout, which must not reset the camera.
    if (width > 0 && height > 0 && (width !== size?.width || height !== size?.height)) {
      setSize({ width, height });
    }
  }

  return (
    <View testID="tile-free-map" style={[styles.map, { backgroundColor: mapColors.ground }]} onLayout={handleLayout}>
      {size && <MapViewport size={size} mapColors={mapColors} mapProps={mapProps} />}
    </View>
  );
}
