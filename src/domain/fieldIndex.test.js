import fc from 'fast-check';

import { buildPinField, buildPosition, buildSquareField } from '@tests/support/fieldGeometry';

import { calculateCircleBounds } from './bounds';
import { indexById } from './collections';
import { calculateFieldDistance } from './distances';
import { findContainingField, findFieldsInBounds, findFieldsWithinRadius, findNearestFields } from './fieldIndex';
import { findFieldAtPosition } from './geometry';

const offsetArbitrary = fc.integer({ min: -2_000, max: 2_000 });
const offsetsModel = { east: offsetArbitrary, north: offsetArbitrary };
const fieldArbitrary = fc.oneof(
  fc.record({ ...offsetsModel, side: fc.integer({ min: 10, max: 1_500 }) }).map(buildSquareField),
  fc.record(offsetsModel).map(buildPinField),
);
const queryArbitrary = fc.record({
  fields: fc.array(fieldArbitrary, { maxLength: 40, size: 'max' }),
  origin: fc.tuple(offsetArbitrary, offsetArbitrary).map((offsets) => buildPosition(...offsets)),
  radiusMeters: fc.integer({ min: 100, max: 3_000 }),
});

function assertForAllQueries(checkQuery) {
  fc.assert(fc.property(queryArbitrary, checkQuery), { seed: 20260714 });
}

test('findContainingField equals a full scan', () => {
  assertForAllQueries(({ fields, origin }) => {
    expect(findContainingField(indexById(fields), origin)).toBe(findFieldAtPosition(fields, origin));
  });
});

test('findFieldsWithinRadius equals a full scan', () => {
  assertForAllQueries(({ fields, origin, radiusMeters }) => {
    const expectedFields = fields.filter((field) => calculateFieldDistance(origin, field) <= radiusMeters);

    expect(indexById(findFieldsWithinRadius(indexById(fields), origin, radiusMeters))).toEqual(
      indexById(expectedFields),
    );
  });
});

test('findNearestFields returns the smallest distances of a full scan in order', () => {
  assertForAllQueries(({ fields, origin, radiusMeters }) => {
    const expectedDistances = fields
      .map((field) => calculateFieldDistance(origin, field))
      .filter((distanceMeters) => distanceMeters <= radiusMeters)
      .sort((first, second) => first - second)
      .slice(0, 5);

    const nearestFields = findNearestFields(indexById(fields), origin, { radiusMeters, maxCount: 5 });

    expect(nearestFields.map(({ distanceMeters }) => distanceMeters)).toEqual(expectedDistances);
  });
});

describe('findFieldsInBounds', () => {
  const fields = [0, 200, 400, 5_000].map((east) => buildSquareField({ east }));
  const bounds = calculateCircleBounds(buildPosition(0, 0), 1_000);

  test('omits fields outside bounds', () => {
    expect(findFieldsInBounds(indexById(fields), bounds)).toEqual(fields.slice(0, 3));
  });

  test('keeps the maxCount fields nearest the center', () => {
    expect(findFieldsInBounds(indexById(fields.toReversed()), bounds, 2)).toEqual(fields.slice(0, 2));
  });

  test('returns no fields for an empty table', () => {
    expect(findFieldsInBounds(new Map(), bounds)).toEqual([]);
  });
});
