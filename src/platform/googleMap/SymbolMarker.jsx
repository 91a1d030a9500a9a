import { useRef } from 'react';
import { Marker } from 'react-native-maps';

import { MapSymbol } from '@components/molecules/MapSymbol';

import { convertPositionToCoordinate } from './coordinates';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

/** Google Maps shows a bitmap of the marker's view. It is taken once per symbol, after layout, instead of every frame. */
export function SymbolMarker({ position, kind, appearance, mapColors, ...markerProps }) {
  const markerRef = useRef(null);

  return (
    <Marker
      key={`${kind}-${appearance}`}
      ref={markerRef}
      anchor={CENTER_ANCHOR}
      coordinate={convertPositionToCoordinate(position)}
      tracksViewChanges={false}
      {...markerProps}
    >
      <MapSymbol
        kind={kind}
        appearance={appearance}
        mapColors={mapColors}
        onLayout={() => markerRef.current?.redraw()}
      />
    </Marker>
  );
}
