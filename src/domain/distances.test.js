import { Geodesic } from 'geographiclib-geodesic';

import { buildField } from '@tests/support/factories';
import {
  buildPinField,
  buildPolygon,
  buildPosition,
  buildRing,
  buildSquareField,
  buildSquareRing,
} from '@tests/support/fieldGeometry';

import { calculateDistance, calculateFieldDistance, calculateNearestFieldDistance } from './distances';

test.each([0, 35, 55, 90, 125, 180])(
  'calculateDistance is within 0.2 percent of a 20 km geodesic at latitude 69 and azimuth %d',
  (azimuth) => {
    const { lat2, lon2 } = Geodesic.WGS84.Direct(69, 20, azimuth, 20_000);

    const distanceMeters = calculateDistance({ lat: 69, lng: 20 }, { lat: lat2, lng: lon2 });

    expect(Math.abs(distanceMeters - 20_000)).toBeLessThan(40);
  },
);

describe('calculateFieldDistance', () => {
  const field = buildSquareField({ side: 300, holes: [buildSquareRing({ east: 100, north: 100 })] });

  test.each([
    ['inside the field', [50, 50], 0],
    ['beside an edge', [340, 150], 40],
    ['beyond a corner', [-30, -40], 50],
    ['in a hole', [110, 150], 10],
  ])('measures from a position %s', (_description, offsets, expectedMeters) => {
    expect(calculateFieldDistance(buildPosition(...offsets), field)).toBeCloseTo(expectedMeters, 1);
  });

  test('measures to the pin of a field without a boundary', () => {
    expect(calculateFieldDistance(buildPosition(0, 70), buildPinField())).toBeCloseTo(70, 1);
  });
});

describe('calculateNearestFieldDistance', () => {
  test('returns Infinity for no fields', () => {
    expect(calculateNearestFieldDistance(buildPosition(0, 0), [])).toBe(Infinity);
  });

  test('finds a nearer edge in a field with a farther bounding box', () => {
    const triangularField = buildField({
      boundary: buildPolygon(
        buildRing([
          [500, 0],
          [500, 500],
          [0, 500],
        ]),
      ),
    });
    const fields = [triangularField, buildSquareField({ east: -160 })];

    expect(calculateNearestFieldDistance(buildPosition(0, 0), fields)).toBeCloseTo(60, 1);
  });
});
