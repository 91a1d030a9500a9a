import { buildBoundary } from '@domain/boundaries';
import { getMetersPerDegree } from '@domain/bounds';
import { calculateBoundaryAttributes, convertToPosition, convertToVertex } from '@domain/geometry';

import { buildField, SQUARE_CORNERS } from './factories';

const ORIGIN = convertToPosition(SQUARE_CORNERS[0]);

/** Returns the position at the given offsets from corner A of the 100 m square. */
export function buildPosition(eastMeters, northMeters) {
  const metersPerDegree = getMetersPerDegree(ORIGIN.lat);
  return { lat: ORIGIN.lat + northMeters / metersPerDegree.lat, lng: ORIGIN.lng + eastMeters / metersPerDegree.lng };
}

export function buildFix(eastMeters, northMeters, accuracyMeters = 4) {
  return { ...buildPosition(eastMeters, northMeters), accuracyMeters };
}

/** Returns the closed ring through [eastMeters, northMeters] offsets. */
export function buildRing(offsets) {
  return buildBoundary(offsets.map((offset) => convertToVertex(buildPosition(...offset)))).coordinates[0];
}

/** Returns the closed ring of a square whose south-west corner is at the given offsets. All values are meters. */
export function buildSquareRing({ east = 0, north = 0, side = 100 }) {
  return buildRing([
    [east, north],
    [east + side, north],
    [east + side, north + side],
    [east, north + side],
  ]);
}

export function buildPolygon(...rings) {
  return { type: 'Polygon', coordinates: rings };
}

export function buildSquareField({ east, north, side, holes = [], ...overrides } = {}) {
  const boundary = buildPolygon(buildSquareRing({ east, north, side }), ...holes);
  return buildField({ ...calculateBoundaryAttributes(boundary), ...overrides });
}

export function buildPinField({ east = 0, north = 0, ...overrides } = {}) {
  const { lat, lng } = buildPosition(east, north);
  return buildField({ boundary: null, areaSource: 'manual', centroidLat: lat, centroidLng: lng, ...overrides });
}
