import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';

import { getFieldBounds, getMetersPerDegree, isInBounds } from './bounds';
import { getFieldPosition } from './geometry';

// Every distance is in meters, measured in a plane with the ellipsoid's scale at origin. Within 20 km and below 70° of
// latitude it differs from the geodesic by less than 0.2 %, and it needs no trigonometry per vertex.

export function calculateDistance(origin, position) {
  const metersPerDegree = getMetersPerDegree(origin.lat);
  return Math.hypot(
    (position.lng - origin.lng) * metersPerDegree.lng,
    (position.lat - origin.lat) * metersPerDegree.lat,
  );
}

/** Returns the distance to the nearest point of the line through vertices, of which there is at least one. */
export function calculatePathDistance({ lat, lng }, vertices) {
  const { lat: latScale, lng: lngScale } = getMetersPerDegree(lat);
  let startX = (vertices[0][0] - lng) * lngScale;
  let startY = (vertices[0][1] - lat) * latScale;
  let startSquare = startX * startX + startY * startY;
  let minSquare = startSquare;
  for (let index = 1; index < vertices.length; index += 1) {
    const vertex = vertices[index];
    const endX = (vertex[0] - lng) * lngScale;
    const endY = (vertex[1] - lat) * latScale;
    const endSquare = endX * endX + endY * endY;
    const dotProduct = startX * endX + startY * endY;
    const isNearestBetweenEnds = dotProduct < startSquare && dotProduct < endSquare;
    const square = isNearestBetweenEnds
      ? (startX * endY - endX * startY) ** 2 / ((endX - startX) ** 2 + (endY - startY) ** 2)
      : endSquare;
    minSquare = square < minSquare ? square : minSquare;
    startX = endX;
    startY = endY;
    startSquare = endSquare;
  }
  return Math.sqrt(minSquare);
}

/** Returns the distance to the nearest edge of field, 0 inside it, or the distance to its pin. */
export function calculateFieldDistance(origin, field) {
  const { boundary } = field;
  if (!boundary) {
    return calculateDistance(origin, getFieldPosition(field));
  }
  if (!isInBounds(origin, getFieldBounds(field))) {
    return calculatePathDistance(origin, boundary.coordinates[0]);
  }
  if (booleanPointInPolygon([origin.lng, origin.lat], boundary)) {
    return 0;
  }
  return Math.min(...boundary.coordinates.map((ring) => calculatePathDistance(origin, ring)));
}

/** Returns a lower bound for the distance to anything in bounds. metersPerDegree is that of origin. */
export function calculateBoundsDistance({ lat, lng }, { west, south, east, north }, metersPerDegree) {
  const x = Math.max(west - lng, 0, lng - east) * metersPerDegree.lng;
  const y = Math.max(south - lat, 0, lat - north) * metersPerDegree.lat;
  return Math.sqrt(x * x + y * y);
}

/**
 * Returns the least calculateFieldDistance over an array of fields, or Infinity if it is empty. The field with the
 * nearest bounding box is measured first, which rules out most others without reading their vertices.
 */
export function calculateNearestFieldDistance(origin, fields) {
  if (fields.length === 0) {
    return Infinity;
  }
  const metersPerDegree = getMetersPerDegree(origin.lat);
  const lowerBounds = [];
  let nearestIndex = 0;
  for (let index = 0; index < fields.length; index += 1) {
    lowerBounds[index] = calculateBoundsDistance(origin, getFieldBounds(fields[index]), metersPerDegree);
    nearestIndex = lowerBounds[index] < lowerBounds[nearestIndex] ? index : nearestIndex;
  }
  let minDistance = calculateFieldDistance(origin, fields[nearestIndex]);
  for (let index = 0; index < fields.length; index += 1) {
    if (index !== nearestIndex && lowerBounds[index] < minDistance) {
      minDistance = Math.min(minDistance, calculateFieldDistance(origin, fields[index]));
    }
  }
  return minDistance;
}
