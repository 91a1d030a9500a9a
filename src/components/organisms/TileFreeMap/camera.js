import { getMetersPerDegree, RADIANS_PER_DEGREE } from '@domain/bounds';

/**
 * @typedef {object} Camera A view of the Mercator plane, whose unit is one degree of longitude and whose y grows south.
 * @property {number} x The plane coordinate of the view's left edge.
 * @property {number} y The plane coordinate of the view's top edge.
 * @property {number} resolution Plane units per dp. Interpolating all three linearly keeps a zoom's focal point still.
 */

const MIN_RESOLUTION = 1e-6;
const MAX_RESOLUTION = 0.25;
const FIT_MARGIN_RATIO = 0.08;
const MIN_FIT_LENGTH_DP = 48;

function projectLatitude(lat) {
  'worklet';
  return -Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE;
}

/** Returns the point of the view, in dp, at which camera shows position. */
export function projectPosition(camera, { lat, lng }) {
  'worklet';
  return { x: (lng - camera.x) / camera.resolution, y: (projectLatitude(lat) - camera.y) / camera.resolution };
}

export function unprojectPoint(camera, { x, y }) {
  const planeY = camera.y + y * camera.resolution;
  return {
    lat: Math.atan(Math.sinh(-planeY * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE,
    lng: Math.min(Math.max(camera.x + x * camera.resolution, -180), 180),
  };
}

/** Returns the camera after the content is dragged by the given dp. */
export function panCamera({ x, y, resolution }, deltaX, deltaY) {
  'worklet';
  return { x: x - deltaX * resolution, y: y - deltaY * resolution, resolution };
}

/** Returns the camera magnified by factor around focalPoint, within the zoom limits. */
export function zoomCamera(camera, factor, focalPoint) {
  'worklet';
  const resolution = Math.min(Math.max(camera.resolution / factor, MIN_RESOLUTION), MAX_RESOLUTION);
  const resolutionChange = camera.resolution - resolution;
  return { x: camera.x + focalPoint.x * resolutionChange, y: camera.y + focalPoint.y * resolutionChange, resolution };
}

export function getUncoveredCenter({ width, height }, insets) {
  return { x: (insets.left + width - insets.right) / 2, y: (insets.top + height - insets.bottom) / 2 };
}

/** Returns the camera that shows bounds in the part of the view that insets leave uncovered. */
export function fitCamera({ west, south, east, north }, size, insets) {
  const [top, bottom] = [projectLatitude(north), projectLatitude(south)];
  const width = Math.max(size.width - insets.left - insets.right, MIN_FIT_LENGTH_DP);
  const height = Math.max(size.height - insets.top - insets.bottom, MIN_FIT_LENGTH_DP);
  const resolution =
    Math.max((east - west) / width, (bottom - top) / height, MIN_RESOLUTION) * (1 + 2 * FIT_MARGIN_RATIO);
  const center = getUncoveredCenter(size, insets);
  return panCamera({ x: (west + east) / 2, y: (top + bottom) / 2, resolution }, center.x, center.y);
}

export function getVisibleBounds(camera, { width, height }) {
  const northWest = unprojectPoint(camera, { x: 0, y: 0 });
  const southEast = unprojectPoint(camera, { x: width, y: height });
  return { west: northWest.lng, south: southEast.lat, east: southEast.lng, north: northWest.lat };
}

export function getMetersPerDp(camera, { height }) {
  return camera.resolution * getMetersPerDegree(unprojectPoint(camera, { x: 0, y: height / 2 }).lat).lng;
}

/** Returns the largest of 1, 2 or 5 times a power of ten that does not exceed value. */
export function roundDownToScaleStep(value) {
  const magnitude = 10 ** Math.floor(Math.log10(value));
  return ([5, 2].find((step) => step * magnitude <= value) ?? 1) * magnitude;
}
