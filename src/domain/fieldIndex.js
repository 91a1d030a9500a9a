import Flatbush from 'flatbush';

import { calculateCircleBounds, getBoundsCenter, getFieldBounds, getMetersPerDegree } from './bounds';
import { calculateBoundsDistance, calculateFieldDistance } from './distances';
import { findFieldAtPosition } from './geometry';

// Spatial queries over the fields table. Each takes its Map, which is replaced whenever a field changes.

const ROUNDING_MARGIN_METERS = 1;

const spatialIndexByTable = new WeakMap();

function buildSpatialIndex(fieldsById) {
  const fields = [...fieldsById.values()];
  const tree = new Flatbush(fields.length);
  for (const field of fields) {
    const { west, south, east, north } = getFieldBounds(field);
    tree.add(west, south, east, north);
  }
  tree.finish();
  return { fields, tree };
}

/** fieldsById must not be empty, because Flatbush refuses to index no items. */
function getSpatialIndex(fieldsById) {
  if (!spatialIndexByTable.has(fieldsById)) {
    spatialIndexByTable.set(fieldsById, buildSpatialIndex(fieldsById));
  }
  return spatialIndexByTable.get(fieldsById);
}

/** Returns the fields whose bounding boxes intersect bounds, or the maxCount fields nearest their center. */
export function findFieldsInBounds(fieldsById, bounds, maxCount = Infinity) {
  if (fieldsById.size === 0) {
    return [];
  }
  const { fields, tree } = getSpatialIndex(fieldsById);
  const center = getBoundsCenter(bounds);
  const indexes = tree.search(bounds.west, bounds.south, bounds.east, bounds.north);
  const limitedIndexes = indexes.length > maxCount ? tree.neighbors(center.lng, center.lat, maxCount) : indexes;
  return limitedIndexes.map((index) => fields[index]);
}

/** Returns the field that contains position, or null. */
export function findContainingField(fieldsById, position) {
  return findFieldAtPosition(findFieldsInBounds(fieldsById, calculateCircleBounds(position, 0)), position);
}

/** Returns the fields with an edge or pin at most radiusMeters from origin, in no particular order. */
export function findFieldsWithinRadius(fieldsById, origin, radiusMeters) {
  if (fieldsById.size === 0) {
    return [];
  }
  const { fields, tree } = getSpatialIndex(fieldsById);
  const metersPerDegree = getMetersPerDegree(origin.lat);
  const { lat: latScale, lng: lngScale } = metersPerDegree;
  const { lat, lng } = origin;

  // The bounding box settles it for most fields; only those on the circle's edge have their vertices read.
  function isWithinRadius(index, west, south, east, north) {
    const farX = (lng - west > east - lng ? lng - west : east - lng) * lngScale;
    const farY = (lat - south > north - lat ? lat - south : north - lat) * latScale;
    return (
      farX * farX + farY * farY < radiusMeters * radiusMeters ||
      (calculateBoundsDistance(origin, { west, south, east, north }, metersPerDegree) <= radiusMeters &&
        calculateFieldDistance(origin, fields[index]) <= radiusMeters)
    );
  }

  const { west, south, east, north } = calculateCircleBounds(origin, radiusMeters);
  return tree.search(west, south, east, north, isWithinRadius).map((index) => fields[index]);
}

/** Returns up to maxCount `{ field, distanceMeters }` within radiusMeters of origin, nearest first. */
export function findNearestFields(fieldsById, origin, { radiusMeters = Infinity, maxCount }) {
  if (fieldsById.size === 0) {
    return [];
  }
  // The tree ranks bounding boxes in degrees, so its neighbours only give a radius that holds at least maxCount fields.
  const { fields, tree } = getSpatialIndex(fieldsById);
  const neighborRadius = tree
    .neighbors(origin.lng, origin.lat, maxCount)
    .reduce((maxDistance, index) => Math.max(maxDistance, calculateFieldDistance(origin, fields[index])), 0);
  return findFieldsWithinRadius(fieldsById, origin, Math.min(neighborRadius + ROUNDING_MARGIN_METERS, radiusMeters))
    .map((field) => ({ field, distanceMeters: calculateFieldDistance(origin, field) }))
    .sort((first, second) => first.distanceMeters - second.distanceMeters)
    .slice(0, maxCount);
}
