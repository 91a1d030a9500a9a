import { useMemo, useState } from 'react';

import {
  appendWalkFix,
  buildBoundary,
  insertIntoNearestEdge,
  measureBoundary,
  MIN_VERTEX_COUNT,
  splitBoundary,
  trimWalkOvershoot,
} from '@domain/boundaries';
import { convertToVertex } from '@domain/geometry';

function applyHandle(vertices, handle, position) {
  return vertices.toSpliced(handle.index, handle.kind === 'vertex' ? 1 : 0, convertToVertex(position));
}

function measureDraft(vertices, holes) {
  if (vertices.length < MIN_VERTEX_COUNT) {
    return { areaHa: null, boundaryError: null };
  }
  return measureBoundary(buildBoundary(vertices, holes));
}

/** Edits boundary, which may be null or invalid. Every change goes to onChange at once and can be undone. */
export function useBoundaryDraft(boundary, onChange) {
  const { vertices, holes } = useMemo(() => splitBoundary(boundary), [boundary]);
  const [history, setHistory] = useState([]);
  const [drag, setDrag] = useState(null);
  const [selectedIndex, setSelectedIndex] = useState(null);

  // A finished ring has no last corner to continue from, so a tap goes into its nearest edge.
  const [isFinished, setIsFinished] = useState(vertices.length >= MIN_VERTEX_COUNT);

  const drawnVertices = useMemo(
    () => (drag ? applyHandle(vertices, drag.handle, drag.position) : vertices),
    [vertices, drag],
  );
  const { areaHa, boundaryError } = useMemo(() => measureDraft(drawnVertices, holes), [drawnVertices, holes]);

  function commitVertices(nextVertices) {
    setDrag(null);
    setSelectedIndex(null);
    if (nextVertices !== vertices) {
      setHistory([...history, { boundary, isFinished }]);
      setIsFinished(isFinished && nextVertices.length >= MIN_VERTEX_COUNT);
      onChange(buildBoundary(nextVertices, holes));
    }
  }

  function handleMapPress(position) {
    if (selectedIndex === null) {
      commitVertices(isFinished ? insertIntoNearestEdge(vertices, position) : [...vertices, convertToVertex(position)]);
    }
    setSelectedIndex(null);
  }

  function pressHandle(handle) {
    if (handle.kind === 'midpoint') {
      commitVertices(applyHandle(vertices, handle, handle.position));
    } else {
      setSelectedIndex(handle.index === selectedIndex ? null : handle.index);
    }
  }

  function undoChange() {
    const previousState = history.at(-1);
    setHistory(history.slice(0, -1));
    setSelectedIndex(null);
    setIsFinished(previousState.isFinished);
    onChange(previousState.boundary);
  }

  return {
    areaHa,
    boundaryError,
    vertexCount: vertices.length,
    isFinished,
    hasSelection: selectedIndex !== null,
    canUndo: history.length > 0,
    mapDraft: {
      vertices: drawnVertices,
      holes,
      handleVertices: vertices,
      selectedIndex,
      isInvalid: Boolean(boundaryError),
      onHandlePress: pressHandle,
      onHandleDrag: (handle, position) => setDrag({ handle, position }),
      onHandleDrop: (handle, position) => commitVertices(applyHandle(vertices, handle, position)),
    },
    handleMapPress,
    addWalkFix: (fix) => commitVertices(appendWalkFix(vertices, fix)),
    finishWalk: () => commitVertices(trimWalkOvershoot(vertices)),
    removeSelectedVertex: () => commitVertices(vertices.toSpliced(selectedIndex, 1)),
    clearVertices: () => commitVertices([]),
    undoChange,
  };
}
