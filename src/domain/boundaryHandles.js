import { MIN_VERTEX_COUNT } from './boundaries';
import { isInBounds } from './bounds';
import { calculateDistance } from './distances';
import { convertToPosition } from './geometry';

/**
 * @typedef {object} Handle A draggable point of a boundary under edit.
 * @property {'vertex' | 'midpoint'} kind
 * @property {number} index The index of the vertex, or of the vertex that a midpoint would become.
 * @property {import('./geometry').Position} position
 */

const MIN_VERTEX_SPACING_DP = 28;
const MIN_EDGE_LENGTH_DP = 96;
const MAX_HANDLE_COUNT = 120;

function listVertexHandles(positions, minSpacingMeters) {
  const handles = [];
  positions.forEach((position, index) => {
    if (index === 0 || calculateDistance(handles.at(-1).position, position) >= minSpacingMeters) {
      handles.push({ kind: 'vertex', index, position });
    }
  });
  return handles;
}

function listMidpointHandles(positions, minEdgeLengthMeters) {
  if (positions.length < MIN_VERTEX_COUNT) {
    return [];
  }
  return positions.flatMap((start, index) => {
    const end = positions[(index + 1) % positions.length];
    const position = { lat: (start.lat + end.lat) / 2, lng: (start.lng + end.lng) / 2 };
    return calculateDistance(start, end) < minEdgeLengthMeters ? [] : { kind: 'midpoint', index: index + 1, position };
  });
}

/** Returns the handles in bounds that are far enough apart to be touched. Zooming in reveals the others. */
export function listHandles(vertices, { bounds, metersPerDp }) {
  const positions = vertices.map(convertToPosition);
  return [
    ...listVertexHandles(positions, MIN_VERTEX_SPACING_DP * metersPerDp),
    ...listMidpointHandles(positions, MIN_EDGE_LENGTH_DP * metersPerDp),
  ]
    .filter(({ position }) => isInBounds(position, bounds))
    .slice(0, MAX_HANDLE_COUNT);
}
