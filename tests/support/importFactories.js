import { SQUARE_CORNERS } from './factories';

/** Returns a sheet as the server does. Each of lines holds the cells of one row, separated by semicolons. */
export function buildSheet(lines, name = 'Customers') {
  return { name, rows: lines.map((line) => (line === '' ? [] : line.split(';'))) };
}

/** Returns the 1 ha square, moved east by eastMeters. */
export function buildSquareBoundary(eastMeters = 0) {
  const lngOffset = ((SQUARE_CORNERS[1][0] - SQUARE_CORNERS[0][0]) * eastMeters) / 100;
  const ring = [...SQUARE_CORNERS, SQUARE_CORNERS[0]].map(([lng, lat]) => [lng + lngOffset, lat]);
  return { type: 'Polygon', coordinates: [ring] };
}

/** Returns a layer as the server does. By default its features are neighbouring squares without attributes. */
export function buildLayer(featureOverrides, name = 'Fields') {
  const features = featureOverrides.map((overrides, index) => ({
    attributes: {},
    boundary: overrides.error ? null : buildSquareBoundary(index * 100),
    error: null,
    ...overrides,
  }));
  return { name, features };
}
