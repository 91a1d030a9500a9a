import { useMemo } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { listHandles } from '@domain/boundaryHandles';
import { findContainingField, findFieldsInBounds, findNearestFields } from '@domain/fieldIndex';

import { getMetersPerDp, getVisibleBounds, panCamera, unprojectPoint } from './camera';
import { createMapGesture } from './mapGesture';
import { PlanCanvas } from './PlanCanvas';
import { PlanHandle } from './PlanHandle';
import { PlanMarker } from './PlanMarker';
import { ScaleBar } from './ScaleBar';
import { styles } from './TileFreeMap.styles';
import { useCamera } from './useCamera';
import { ZoomButtons } from './ZoomButtons';
import { MapSymbol } from '../../molecules/MapSymbol';
import { ZoomHint } from '../../molecules/ZoomHint';
import { listSymbols, NO_INSETS } from '../mapProps';

const MAX_FIELD_COUNT = 3_500;
const OVERSCAN_DP = 140;
const TAP_RADIUS_DP = 22;
const ZOOM_FACTOR = 2;

/** Below this height the zoom buttons would meet the buttons that screens put in the bottom corner. */
const MIN_HEIGHT_FOR_ZOOM_BUTTONS_DP = 260;

/** Returns the area that is drawn for drawnCamera. It extends past the view, so that a pan reveals finished drawing. */
function buildCanvas(fieldsById, drawnCamera, viewSize, overscanDp) {
  const camera = panCamera(drawnCamera, overscanDp, overscanDp);
  const size = { width: viewSize.width + 2 * overscanDp, height: viewSize.height + 2 * overscanDp };
  const bounds = getVisibleBounds(camera, size);
  const fields = findFieldsInBounds(fieldsById, bounds, MAX_FIELD_COUNT);
  return { camera, size, bounds, fields, metersPerDp: getMetersPerDp(camera, size) };
}

function findTappedField(fields, position, metersPerDp) {
  const search = { radiusMeters: TAP_RADIUS_DP * metersPerDp, maxCount: 1 };
  return findContainingField(fields, position) ?? findNearestFields(fields, position, search)[0]?.field;
}

/** The content of TileFreeMap, once its size is known. */
export function MapViewport({ size, mapColors, mapProps }) {
  const { fields, focusBounds, insets = NO_INSETS, draft, isStatic, onFieldPress, onPress, onUserMove } = mapProps;
  const { camera, drawnCamera, startUserMove, zoomBy } = useCamera({ focusBounds, size, insets, onUserMove });
  const canvas = useMemo(
    () => buildCanvas(fields, drawnCamera, size, isStatic ? 0 : OVERSCAN_DP),
    [fields, drawnCamera, size, isStatic],
  );
  const handles = draft ? listHandles(draft.handleVertices, canvas) : [];
  const hasZoomButtons = !isStatic && size.height - insets.top - insets.bottom >= MIN_HEIGHT_FOR_ZOOM_BUTTONS_DP;

  function handleTap(point) {
    const position = unprojectPoint(camera.get(), point);
    const field = onFieldPress && findTappedField(fields, position, canvas.metersPerDp);
    if (field) {
      onFieldPress(field.id);
    } else {
      onPress?.(position);
    }
  }

  const gesture = createMapGesture({
    camera,
    onMoveStart: startUserMove,
    onTap: handleTap,
    onDoubleTap: draft ? undefined : (point) => zoomBy(ZOOM_FACTOR, point),
  });

  return (
    <>
      {/* The key makes a new drawing and its transform appear in the same commit. */}
      <PlanCanvas
        key={Object.values(drawnCamera).join()}
        canvas={canvas}
        camera={camera}
        mapColors={mapColors}
        {...mapProps}
      />
      {!isStatic && (
        <GestureDetector gesture={gesture}>
          <View collapsable={false} style={styles.touchSurface} />
        </GestureDetector>
      )}
      {listSymbols(canvas.fields, mapProps).map(({ key, position, kind, appearance }) => (
        <PlanMarker key={key} testID={`symbol-${key}`} camera={camera} position={position}>
          <MapSymbol kind={kind} appearance={appearance} mapColors={mapColors} />
        </PlanMarker>
      ))}
      {handles.map((handle) => (
        <PlanHandle
          key={`${handle.kind}-${handle.index}`}
          handle={handle}
          draft={draft}
          camera={camera}
          mapColors={mapColors}
        />
      ))}
      {canvas.fields.length === MAX_FIELD_COUNT && <ZoomHint insets={insets} />}
      <View style={[styles.controls, insets]}>
        <ScaleBar metersPerDp={canvas.metersPerDp} mapColors={mapColors} />
        {hasZoomButtons && (
          <ZoomButtons onZoomIn={() => zoomBy(ZOOM_FACTOR)} onZoomOut={() => zoomBy(1 / ZOOM_FACTOR)} />
        )}
      </View>
    </>
  );
}
