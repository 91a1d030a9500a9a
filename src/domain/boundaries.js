import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { kinks } from '@turf/kinks';
import Flatbush from 'flatbush';

import { calculateBounds } from './bounds';
import { calculatePathDistance } from './distances';
import { calculateAreaHa, convertToVertex } from './geometry';
import { DECIMAL_LIMITS, MAX_BOUNDARY_VERTEX_COUNT } from './limits';

export const MIN_VERTEX_COUNT = 3;
export const MAX_WALK_ACCURACY_METERS = 20;

const MIN_WALK_SPACING_METERS = 5;
const MAX_OVERSHOOT_VERTEX_COUNT = 15;
const MAX_OVERSHOOT_RATIO = 0.2;

/** The least area that does not round to 0.00 ha. */
const MIN_AREA_HA = 0.005;

function isSameVertex(first, second) {
  return first[0] === second[0] && first[1] === second[1];
}

function removeRepeatedVertices(ring) {
  return ring.filter((vertex, index) => index === 0 || !isSameVertex(vertex, ring[index - 1]));
}

/** Returns the boundary whose exterior closes vertices, or null if there are none. It may be invalid. */
export function buildBoundary(vertices, holes = []) {
  if (vertices.length === 0) {
    return null;
  }
  const exterior = removeRepeatedVertices([...vertices, vertices[0]]);
  return { type: 'Polygon', coordinates: [exterior.length > 1 ? exterior : [vertices[0], vertices[0]], ...holes] };
}

/** Returns the arguments from which buildBoundary builds boundary, which may be null. */
export function splitBoundary(boundary) {
  const [exterior = [], ...holes] = boundary?.coordinates ?? [];
  return { vertices: exterior.slice(0, -1), holes };
}

/** Returns vertices with position inserted into the nearest edge of their closed ring. */
export function insertIntoNearestEdge(vertices, position) {
  const distances = vertices.map((start, index) =>
    calculatePathDistance(position, [start, vertices[(index + 1) % vertices.length]]),
  );
  return vertices.toSpliced(distances.indexOf(Math.min(...distances)) + 1, 0, convertToVertex(position));
}

function listEdges(ring) {
  return ring.slice(1).map((end, index) => {
    const vertices = [ring[index], end];
    return { ring, index, vertices, bounds: calculateBounds(vertices) };
  });
}

/** Consecutive edges of a ring share a vertex, and a hole may touch another ring at a vertex. */
function canEdgesTouch(first, second) {
  if (first.ring !== second.ring) {
    return first.vertices.some((vertex) => second.vertices.some((otherVertex) => isSameVertex(vertex, otherVertex)));
  }
  const indexDifference = Math.abs(first.index - second.index);
  return indexDifference <= 1 || indexDifference === first.ring.length - 2;
}

function areEdgesCrossing(first, second) {
  const lines = { type: 'MultiLineString', coordinates: [first.vertices, second.vertices] };
  return !canEdgesTouch(first, second) && kinks(lines).features.length > 0;
}

/** kinks compares all pairs, 12 million at the vertex limit, so it receives only edges with intersecting bounds. */
function hasCrossingEdges(rings) {
  const edges = rings.flatMap(listEdges);
  const tree = new Flatbush(edges.length);
  for (const { bounds } of edges) {
    tree.add(bounds.west, bounds.south, bounds.east, bounds.north);
  }
  tree.finish();
  return edges.some((edge) => {
    const { west, south, east, north } = edge.bounds;
    return tree.collides(west, south, east, north, (index) => areEdgesCrossing(edge, edges[index]));
  });
}

function hasHoleOutside([exterior, ...holes]) {
  return holes.flat().some((vertex) => !booleanPointInPolygon(vertex, { type: 'Polygon', coordinates: [exterior] }));
}

export function findAreaError(areaHa) {
  if (areaHa < MIN_AREA_HA) {
    return 'tooSmall';
  }
  return areaHa >= Number(DECIMAL_LIMITS.area.upperBound) ? 'tooLarge' : null;
}

/**
 * Returns why boundary cannot be stored, or null if it is valid.
 *
 * @returns {'tooFewVertices' | 'tooManyVertices' | 'holeOutside' | 'selfIntersection' | 'tooSmall' | 'tooLarge' | null}
 */
export function findBoundaryError(boundary) {
  const rings = boundary.coordinates.map(removeRepeatedVertices);
  if (rings.some((ring) => ring.length - 1 < MIN_VERTEX_COUNT)) {
    return 'tooFewVertices';
  }
  if (boundary.coordinates.flatMap((ring) => ring.slice(1)).length > MAX_BOUNDARY_VERTEX_COUNT) {
    return 'tooManyVertices';
  }
  if (hasHoleOutside(rings)) {
    return 'holeOutside';
  }
  if (hasCrossingEdges(rings)) {
    return 'selfIntersection';
  }
  return findAreaError(calculateAreaHa(boundary));
}

/** Returns `{ boundaryError, areaHa }`. An invalid boundary has no meaningful area, so its areaHa is null. */
export function measureBoundary(boundary) {
  const boundaryError = findBoundaryError(boundary);
  return { boundaryError, areaHa: boundaryError ? null : calculateAreaHa(boundary) };
}

/**
 * Returns vertices with a GPS fix appended, or the same array if the fix is inaccurate or repeats the path. Comparing
 * with the whole path also drops the fixes of a walk that continues past its start.
 */
export function appendWalkFix(vertices, fix) {
  const isAccurate = fix.accuracyMeters <= MAX_WALK_ACCURACY_METERS;
  const isRepeated = vertices.length > 0 && calculatePathDistance(fix, vertices) < MIN_WALK_SPACING_METERS;
  return isAccurate && !isRepeated ? [...vertices, convertToVertex(fix)] : vertices;
}

/**
 * GPS drift lets a walk pass its start beside the first edge, so that the ring crosses itself. Returns vertices without
 * the few last ones that cause this, or the same array if the ring is valid or crosses itself elsewhere.
 */
export function trimWalkOvershoot(vertices) {
  const maxTrimCount = Math.min(MAX_OVERSHOOT_VERTEX_COUNT, vertices.length * MAX_OVERSHOOT_RATIO);
  for (let trimCount = 0; trimCount < maxTrimCount; trimCount += 1) {
    const remainingVertices = trimCount === 0 ? vertices : vertices.slice(0, -trimCount);
    if (!findBoundaryError(buildBoundary(remainingVertices))) {
      return remainingVertices;
    }
  }
  return vertices;
}
