import { Geodesic } from 'geographiclib-geodesic';

import { buildCompany, SQUARE_CORNERS } from '@tests/support/factories';
import {
  buildPinField,
  buildPolygon,
  buildPosition,
  buildRing,
  buildSquareField,
  buildSquareRing,
} from '@tests/support/fieldGeometry';

import { buildBoundary } from './boundaries';
import { calculateDistance } from './distances';
import {
  calculateAreaHa,
  calculateBoundaryAttributes,
  calculateCentroid,
  findFieldAtPosition,
  getHomePosition,
} from './geometry';

function buildGeodesicSquare(lat) {
  const vertices = [[23, lat]];
  for (const azimuth of [90, 0, 270]) {
    const [startLng, startLat] = vertices.at(-1);
    const { lon2, lat2 } = Geodesic.WGS84.Direct(startLat, startLng, azimuth, 100);
    vertices.push([lon2, lat2]);
  }
  return buildBoundary(vertices);
}

describe('calculateAreaHa', () => {
  test.each([-41, 0, 52, 63])('returns 1 ha for a 100 m square at latitude %d', (lat) => {
    expect(calculateAreaHa(buildGeodesicSquare(lat))).toBeCloseTo(1, 4);
  });

  test('returns the same area for a clockwise ring', () => {
    expect(calculateAreaHa(buildBoundary(SQUARE_CORNERS.toReversed()))).toBeCloseTo(1, 3);
  });

  test('subtracts holes of either winding', () => {
    const holes = [
      buildSquareRing({ east: 10, north: 10, side: 20 }),
      buildSquareRing({ east: 50, north: 50, side: 30 }).toReversed(),
    ];

    expect(calculateAreaHa(buildPolygon(buildSquareRing({}), ...holes))).toBeCloseTo(0.87, 3);
  });
});

describe('calculateCentroid', () => {
  test('is independent of the vertex density', () => {
    const ring = buildRing([
      [0, 0],
      [1, 0],
      [2, 0],
      [100, 0],
      [100, 100],
      [0, 100],
    ]);

    expect(calculateDistance(calculateCentroid(buildPolygon(ring)), buildPosition(50, 50))).toBeLessThan(0.05);
  });

  test('moves away from a hole', () => {
    const boundary = buildPolygon(buildSquareRing({}), buildSquareRing({ east: 10, north: 25, side: 50 }));

    expect(calculateDistance(calculateCentroid(boundary), buildPosition(55, 50))).toBeLessThan(0.05);
  });
});

test('calculateBoundaryAttributes returns areaHa as a decimal string with two places', () => {
  expect(calculateBoundaryAttributes(buildBoundary(SQUARE_CORNERS))).toMatchObject({
    areaHa: '1.00',
    areaSource: 'computed',
  });
});

describe('findFieldAtPosition', () => {
  const outerField = buildSquareField({ side: 300, holes: [buildSquareRing({ east: 100, north: 100 })] });

  test('returns the field that lies in the hole of another', () => {
    const innerField = buildSquareField({ east: 110, north: 110, side: 80 });

    expect(findFieldAtPosition([outerField, innerField], buildPosition(150, 150))).toBe(innerField);
  });

  test('returns null in a hole', () => {
    expect(findFieldAtPosition([outerField], buildPosition(150, 150))).toBeNull();
  });

  test('ignores a field with a nearer centroid', () => {
    const adjacentField = buildSquareField({ east: 305, side: 20 });

    expect(findFieldAtPosition([adjacentField, outerField], buildPosition(295, 10))).toBe(outerField);
  });

  test('prefers the smaller of two overlapping fields', () => {
    const smallField = buildSquareField({ side: 50 });

    expect(findFieldAtPosition([outerField, smallField], buildPosition(20, 20))).toBe(smallField);
  });

  test('skips a field without a boundary', () => {
    expect(findFieldAtPosition([buildPinField()], buildPosition(0, 0))).toBeNull();
  });
});

describe('getHomePosition', () => {
  test('returns null for a company without a home point', () => {
    expect(getHomePosition(buildCompany({ homeLat: null, homeLng: null }))).toBeNull();
  });

  test('accepts longitude 0', () => {
    expect(getHomePosition(buildCompany({ homeLat: 52, homeLng: 0 }))).toEqual({ lat: 52, lng: 0 });
  });
});
