import { Constants } from 'geographiclib-geodesic';
import memoize from 'memoize-one';

/** @typedef {{ west: number, south: number, east: number, north: number }} Bounds A bounding box in degrees. */

export const RADIANS_PER_DEGREE = Math.PI / 180;
const { a: EQUATORIAL_RADIUS_METERS, f: FLATTENING } = Constants.WGS84;
const ECCENTRICITY_SQUARED = FLATTENING * (2 - FLATTENING);

// Records are immutable, so an entry is valid for as long as its field exists.
const boundsByField = new WeakMap();

/** Returns the length in meters of one degree of latitude and of longitude on the WGS84 ellipsoid at lat. */
export const getMetersPerDegree = memoize((lat) => {
  const radians = lat * RADIANS_PER_DEGREE;
  const curvatureFactor = 1 - ECCENTRICITY_SQUARED * Math.sin(radians) ** 2;
  const primeVerticalMeters = (EQUATORIAL_RADIUS_METERS * RADIANS_PER_DEGREE) / Math.sqrt(curvatureFactor);
  return {
    lat: (primeVerticalMeters * (1 - ECCENTRICITY_SQUARED)) / curvatureFactor,
    lng: primeVerticalMeters * Math.cos(radians),
  };
});

export function calculateBounds(vertices) {
  let west = Infinity;
  let south = Infinity;
  let east = -Infinity;
  let north = -Infinity;
  // Runs for every vertex of the workspace; without a JIT, iterators and Math.min cost several times as much.
  for (let index = 0; index < vertices.length; index += 1) {
    const lng = vertices[index][0];
    const lat = vertices[index][1];
    west = lng < west ? lng : west;
    east = lng > east ? lng : east;
    south = lat < south ? lat : south;
    north = lat > north ? lat : north;
  }
  return { west, south, east, north };
}

/** Returns the bounds of a field's boundary, or of its pin. */
export function getFieldBounds(field) {
  let bounds = boundsByField.get(field);
  if (!bounds) {
    bounds = calculateBounds(field.boundary?.coordinates[0] ?? [[field.centroidLng, field.centroidLat]]);
    boundsByField.set(field, bounds);
  }
  return bounds;
}

export function calculateCircleBounds({ lat, lng }, radiusMeters) {
  const metersPerDegree = getMetersPerDegree(lat);
  const latOffset = radiusMeters / metersPerDegree.lat;
  const lngOffset = radiusMeters / metersPerDegree.lng;
  return { west: lng - lngOffset, south: lat - latOffset, east: lng + lngOffset, north: lat + latOffset };
}

export function mergeBounds(boundsList) {
  return calculateBounds(
    boundsList.flatMap(({ west, south, east, north }) => [
      [west, south],
      [east, north],
    ]),
  );
}

export function getBoundsCenter({ west, south, east, north }) {
  return { lat: (south + north) / 2, lng: (west + east) / 2 };
}

/** Returns bounds with ratio of their width and height added on each side. */
export function padBounds({ west, south, east, north }, ratio) {
  const lngOffset = (east - west) * ratio;
  const latOffset = (north - south) * ratio;
  return { west: west - lngOffset, south: south - latOffset, east: east + lngOffset, north: north + latOffset };
}

export function isInBounds({ lat, lng }, { west, south, east, north }) {
  return lng >= west && lng <= east && lat >= south && lat <= north;
}
