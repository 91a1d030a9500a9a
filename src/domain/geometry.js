import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { Geodesic } from 'geographiclib-geodesic';

import { getMetersPerDegree } from './bounds';

/**
 * @typedef {{ lat: number, lng: number }} Position
 * @typedef {[number, number]} Vertex Longitude, then latitude, as in GeoJSON.
 * @typedef {{ type: 'Polygon', coordinates: Vertex[][] }} Boundary Closed rings: the exterior, then the holes.
 */

export const SQUARE_METERS_PER_HECTARE = 10_000;

/** Seven decimal places resolve about 1 cm. */
const COORDINATE_DECIMAL_PLACES = 7;

export function convertToPosition([lng, lat]) {
  return { lat, lng };
}

export function convertToVertex({ lat, lng }) {
  return [lng, lat].map((degrees) => Number(degrees.toFixed(COORDINATE_DECIMAL_PLACES)));
}

/** Returns the centroid of a field's boundary, or its pin if it has no boundary. */
export function getFieldPosition(field) {
  return { lat: field.centroidLat, lng: field.centroidLng };
}

/** Returns the company's home point, or null if it has none. */
export function getHomePosition({ homeLat, homeLng }) {
  return homeLat === null || homeLng === null ? null : { lat: homeLat, lng: homeLng };
}

function calculateRingSquareMeters(ring) {
  const polygon = Geodesic.WGS84.Polygon(false);
  for (const [lng, lat] of ring) {
    polygon.AddPoint(lat, lng);
  }
  // The signed area is requested because the unsigned area of a clockwise ring is the rest of the ellipsoid.
  return Math.abs(polygon.Compute(false, true).area);
}

/** Returns the unrounded area on the WGS84 ellipsoid, without holes. Rings may have either winding. */
export function calculateAreaHa(boundary) {
  const [exteriorArea, ...holeAreas] = boundary.coordinates.map(calculateRingSquareMeters);
  return holeAreas.reduce((area, holeArea) => area - holeArea, exteriorArea) / SQUARE_METERS_PER_HECTARE;
}

/** Applies the shoelace formula relative to the first vertex, which keeps the precision of small rings. */
function calculateRingCentroid(ring) {
  const [originLng, originLat] = ring[0];
  const points = ring.map(([lng, lat]) => [lng - originLng, lat - originLat]);
  let doubleArea = 0;
  let lngMoment = 0;
  let latMoment = 0;
  for (let index = 1; index < points.length; index += 1) {
    const [startX, startY] = points[index - 1];
    const [endX, endY] = points[index];
    const crossProduct = startX * endY - endX * startY;
    doubleArea += crossProduct;
    lngMoment += (startX + endX) * crossProduct;
    latMoment += (startY + endY) * crossProduct;
  }
  const divisor = 3 * doubleArea || 1;
  return { lat: originLat + latMoment / divisor, lng: originLng + lngMoment / divisor, weight: Math.abs(doubleArea) };
}

function subtractHole(centroid, hole) {
  const weight = centroid.weight - hole.weight;
  return {
    lat: (centroid.lat * centroid.weight - hole.lat * hole.weight) / weight,
    lng: (centroid.lng * centroid.weight - hole.lng * hole.weight) / weight,
    weight,
  };
}

/** Returns the center of mass of boundary. It can lie outside a concave field. */
export function calculateCentroid(boundary) {
  const { lat, lng } = boundary.coordinates.map(calculateRingCentroid).reduce(subtractHole);
  return { lat, lng };
}

/**
 * Returns the centroid of boundary with a planar `areaHa`, which for a field is within 0.01 % of calculateAreaHa. It is
 * for scanning thousands of boundaries, where the geodesic area takes seconds without a JIT; it is never stored.
 */
export function estimateAreaAndCentroid(boundary) {
  const { lat, lng, weight } = boundary.coordinates.map(calculateRingCentroid).reduce(subtractHole);
  const metersPerDegree = getMetersPerDegree(lat);
  const squareMeters = (weight / 2) * metersPerDegree.lat * metersPerDegree.lng;
  return { areaHa: squareMeters / SQUARE_METERS_PER_HECTARE, centroidLat: lat, centroidLng: lng };
}

/** Returns the attributes of a field that follow from its boundary. */
export function calculateBoundaryAttributes(boundary) {
  const [centroidLng, centroidLat] = convertToVertex(calculateCentroid(boundary));
  return { boundary, areaHa: calculateAreaHa(boundary).toFixed(2), areaSource: 'computed', centroidLat, centroidLng };
}

/** Returns the field that contains position, or null. Of overlapping fields, the smallest wins. Scans all fields. */
export function findFieldAtPosition(fields, { lat, lng }) {
  const containingFields = [...fields.values()].filter(
    ({ boundary }) => boundary && booleanPointInPolygon([lng, lat], boundary),
  );
  containingFields.sort((first, second) => calculateAreaHa(first.boundary) - calculateAreaHa(second.boundary));
  return containingFields[0] ?? null;
}
