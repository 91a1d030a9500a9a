import { Fragment, useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, { Circle, PROVIDER_GOOGLE } from 'react-native-maps';

import { ZoomHint } from '@components/molecules/ZoomHint';
import { listSymbols, NO_INSETS } from '@components/organisms/mapProps';
import { useFocusOverride } from '@components/organisms/useFocusOverride';
import { useTheme } from '@context/ThemeContext';
import { getMetersPerDegree, padBounds } from '@domain/bounds';
import { compareStrings } from '@domain/collections';
import { findContainingField, findFieldsInBounds } from '@domain/fieldIndex';
import { getMapColors, mapStrokeWidths } from '@themes/mapColors';

import {
  convertBoundsToRegion,
  convertPositionToCoordinate,
  convertRegionToBounds,
  getEventPosition,
} from './coordinates';
import { DraftOverlay } from './DraftOverlay';
import { FieldPolygons } from './FieldPolygons';
import { SymbolMarker } from './SymbolMarker';

/** Each polygon is a native view. */
const MAX_FIELD_COUNT = 300;
const OVERSCAN_RATIO = 0.3;
const CAMERA_DURATION_MS = 400;

function buildViewport(region, widthDp) {
  const widthMeters = region.longitudeDelta * getMetersPerDegree(region.latitude).lng;
  return {
    bounds: padBounds(convertRegionToBounds(region), OVERSCAN_RATIO),
    metersPerDp: widthDp > 0 ? widthMeters / widthDp : 0,
  };
}

/** The order is stable because iOS loses the path of a polygon that moves among its siblings. */
function listVisibleFields(fields, bounds) {
  return findFieldsInBounds(fields, bounds, MAX_FIELD_COUNT).sort((first, second) =>
    compareStrings(first.id, second.id),
  );
}

/** @param {import('@components/organisms/mapProps').MapProps & { onReady: () => void }} props */
export function GoogleMap(mapProps) {
  const { fields, focusBounds, insets = NO_INSETS, position, radiusMeters, draft, onFieldPress, onPress } = mapProps;
  const { isDark } = useTheme();
  const isSatellite = mapProps.mapType !== 'road';
  const mapColors = getMapColors({ isDark, isSatellite });
  const mapRef = useRef(null);
  const [readyCount, setReadyCount] = useState(0);
  const [width, setWidth] = useState(0);
  const [initialRegion] = useState(() => convertBoundsToRegion(focusBounds));
  const [region, setRegion] = useState(initialRegion);
  const uncoveredWidth = width - insets.left - insets.right;
  const viewport = useMemo(() => buildViewport(region, uncoveredWidth), [region, uncoveredWidth]);
  const visibleFields = useMemo(() => listVisibleFields(fields, viewport.bounds), [fields, viewport]);

  const { isOverridden, startUserMove } = useFocusOverride(focusBounds, mapProps.onUserMove);

  // On Android, fitting bounds throws before the map has a size, and a change of padding cancels the animation.
  const canMoveCamera = readyCount > 0 && width > 0 && !isOverridden;
  useEffect(() => {
    if (canMoveCamera) {
      mapRef.current.animateToRegion(convertBoundsToRegion(focusBounds), CAMERA_DURATION_MS);
    }
  }, [canMoveCamera, readyCount, focusBounds, insets.top, insets.bottom, insets.left]);

  function handleMapReady() {
    setReadyCount((count) => count + 1);
    mapProps.onReady();
  }

  function handleMapPress(event) {
    // A press on a polygon or marker also reaches the map, under its own action.
    if ((event.nativeEvent.action ?? 'press') === 'press') {
      onPress?.(getEventPosition(event));
    }
  }

  /** A marker consumes its tap, so the tap is passed on to what lies under the symbol. */
  function handleSymbolPress(symbol) {
    const fieldId = symbol.fieldId ?? findContainingField(fields, symbol.position)?.id;
    if (fieldId && onFieldPress) {
      onFieldPress(fieldId);
    } else {
      onPress?.(symbol.position);
    }
  }

  return (
    <View style={{ flex: 1 }}>
      <MapView
        ref={mapRef}
        testID="google-map"
        provider={PROVIDER_GOOGLE}
        mapType={isSatellite ? 'hybrid' : 'standard'}
        userInterfaceStyle={isDark ? 'dark' : 'light'}
        initialRegion={initialRegion}
        mapPadding={insets}
        paddingAdjustmentBehavior="never"
        moveOnMarkerPress={false}
        pitchEnabled={false}
        poiClickEnabled={false}
        rotateEnabled={false}
        toolbarEnabled={false}
        style={StyleSheet.absoluteFill}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        onMapReady={handleMapReady}
        onPress={handleMapPress}
        onRegionChangeStart={(_region, { isGesture }) => isGesture && startUserMove()}
        onRegionChangeComplete={(nextRegion) => setRegion(nextRegion)}
      >
        {/* After a tab switch, Android restores overlays as they first were and sends onMapReady again. */}
        <Fragment key={readyCount}>
          <FieldPolygons
            fields={visibleFields}
            getFieldAppearance={mapProps.getFieldAppearance}
            selectedFieldId={mapProps.selectedFieldId}
            mapColors={mapColors}
            onFieldPress={onFieldPress}
          />
          {position && radiusMeters > 0 && (
            <Circle
              testID="radius-ring"
              center={convertPositionToCoordinate(position)}
              radius={radiusMeters}
              fillColor="transparent"
              strokeColor={mapColors.ring}
              strokeWidth={mapStrokeWidths.ring}
            />
          )}
          {listSymbols(visibleFields, mapProps).map((symbol) => (
            <SymbolMarker
              key={symbol.key}
              testID={`symbol-${symbol.key}`}
              position={symbol.position}
              kind={symbol.kind}
              appearance={symbol.appearance}
              mapColors={mapColors}
              onPress={() => handleSymbolPress(symbol)}
            />
          ))}
          {draft && <DraftOverlay draft={draft} viewport={viewport} mapColors={mapColors} />}
        </Fragment>
      </MapView>
      {visibleFields.length === MAX_FIELD_COUNT && <ZoomHint insets={insets} />}
    </View>
  );
}
