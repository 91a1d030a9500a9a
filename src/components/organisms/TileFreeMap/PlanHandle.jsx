import { useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { projectPosition, unprojectPoint } from './camera';
import { PlanMarker } from './PlanMarker';
import { MapSymbol } from '../../molecules/MapSymbol';
import { getHandleSymbolKind } from '../mapProps';

const DRAG_SLOP_DP = 4;

export function PlanHandle({ handle, draft, camera, mapColors }) {
  const [dragPosition, setDragPosition] = useState(null);
  const testId = `${handle.kind}-${handle.index}`;

  function getDragPosition({ translationX, translationY }) {
    const { x, y } = projectPosition(camera.get(), handle.position);
    return unprojectPoint(camera.get(), { x: x + translationX, y: y + translationY });
  }

  function handleDrag(event) {
    const position = getDragPosition(event);
    setDragPosition(position);
    draft.onHandleDrag(handle, position);
  }

  function handleDrop(event) {
    setDragPosition(null);
    draft.onHandleDrop(handle, getDragPosition(event));
  }

  const pan = Gesture.Pan()
    .withTestId(testId)
    .runOnJS(true)
    .minDistance(DRAG_SLOP_DP)
    .onUpdate(handleDrag)
    .onEnd(handleDrop);
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onStart(() => draft.onHandlePress(handle));

  return (
    <PlanMarker isTouchable testID={testId} camera={camera} position={dragPosition ?? handle.position}>
      <GestureDetector gesture={Gesture.Race(pan, tap)}>
        <View collapsable={false}>
          <MapSymbol kind={getHandleSymbolKind(handle, draft)} mapColors={mapColors} />
        </View>
      </GestureDetector>
    </PlanMarker>
  );
}
