import { buildPolygon, buildSquareRing } from './fieldGeometry';

/** Returns a sheet as the server does. Each of lines holds the cells of one row, separated by semicolons. */
export function buildSheet(lines, name = 'Customers') {
  return { name, rows: lines.map((line) => (line === '' ? [] : line.split(';'))) };
}

/** Returns a square of 1 ha, eastMeters from corner A. */
export function buildSquareBoundary(eastMeters = 0) {
  return buildPolygon(buildSquareRing({ east: eastMeters }));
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

/** Returns a GeoJSON document. Each of fields has a `boundary`; its other attributes become the properties. */
export function buildGeoJsonText(fields) {
  const features = fields.map(({ boundary, ...properties }) => ({ type: 'Feature', properties, geometry: boundary }));
  return JSON.stringify({ type: 'FeatureCollection', features });
}
