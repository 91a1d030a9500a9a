import { SQUARE_CORNERS } from '@tests/support/factories';
import { buildFix, buildPolygon, buildRing, buildSquareRing } from '@tests/support/fieldGeometry';

import {
  appendWalkFix,
  buildBoundary,
  findBoundaryError,
  insertIntoNearestEdge,
  splitBoundary,
  trimWalkOvershoot,
} from './boundaries';
import { calculateAreaHa } from './geometry';
import { MAX_BOUNDARY_VERTEX_COUNT } from './limits';

const [A, B, C, D] = SQUARE_CORNERS;

function buildCircleOffsets({ count, radiusMeters, turnCount = 1 }) {
  return Array.from({ length: count }, (_value, index) => {
    const angle = (2 * Math.PI * turnCount * index) / count;
    return [radiusMeters * Math.cos(angle), radiusMeters * Math.sin(angle)];
  });
}

describe('buildBoundary', () => {
  test.each([
    ['A, B, C, D', [A, B, C, D]],
    ['D, C, B, A', [D, C, B, A]],
  ])('closes %s to a valid ring of 1.00 ha', (_description, vertices) => {
    const boundary = buildBoundary(vertices);

    expect(boundary.coordinates).toEqual([[...vertices, vertices[0]]]);
    expect(findBoundaryError(boundary)).toBeNull();
    expect(calculateAreaHa(boundary).toFixed(2)).toBe('1.00');
  });

  test('removes repeated vertices', () => {
    expect(buildBoundary([A, B, B, C, A]).coordinates).toEqual([[A, B, C, A]]);
  });

  test('keeps a single vertex', () => {
    expect(splitBoundary(buildBoundary([A])).vertices).toEqual([A]);
  });

  test('is the inverse of splitBoundary', () => {
    const boundary = buildPolygon(buildSquareRing({}), buildSquareRing({ east: 40, north: 40, side: 20 }));
    const { vertices, holes } = splitBoundary(boundary);

    expect(buildBoundary(vertices, holes)).toEqual(boundary);
  });
});

test('insertIntoNearestEdge inserts between the ends of that edge', () => {
  expect(insertIntoNearestEdge(SQUARE_CORNERS, { lng: 10.002, lat: 52.0004 })).toEqual([A, B, [10.002, 52.0004], C, D]);
});

describe('findBoundaryError', () => {
  test.each([
    ['tooFewVertices', buildBoundary([A, B])],
    ['selfIntersection', buildBoundary([A, C, B, D])],
    ['tooSmall', buildPolygon(buildSquareRing({ side: 5 }))],
    ['tooLarge', buildPolygon(buildSquareRing({ side: 110_000 }))],
    ['holeOutside', buildBoundary(SQUARE_CORNERS, [buildSquareRing({ east: 90, north: 40, side: 20 })])],
  ])('reports %s', (expectedError, boundary) => {
    expect(findBoundaryError(boundary)).toBe(expectedError);
  });

  test.each([
    [MAX_BOUNDARY_VERTEX_COUNT, null],
    [MAX_BOUNDARY_VERTEX_COUNT + 1, 'tooManyVertices'],
  ])('for %d vertices and the closing vertex returns %s', (count, expectedError) => {
    const boundary = buildPolygon(buildRing(buildCircleOffsets({ count, radiusMeters: 900 })));

    expect(findBoundaryError(boundary)).toBe(expectedError);
  });

  test('accepts a repeated vertex', () => {
    expect(findBoundaryError(buildPolygon([A, B, B, C, D, A]))).toBeNull();
  });

  test('accepts a hole that touches the exterior at a vertex', () => {
    const hole = buildRing([
      [0, 0],
      [30, 10],
      [10, 30],
    ]);

    expect(findBoundaryError(buildBoundary(SQUARE_CORNERS, [hole]))).toBeNull();
  });
});

describe('appendWalkFix', () => {
  test('drops an inaccurate fix', () => {
    expect(appendWalkFix([A], buildFix(50, 80, 65))).toEqual([A]);
  });

  test('drops a fix next to the previous vertex', () => {
    expect(appendWalkFix([A], buildFix(2, 2))).toEqual([A]);
  });

  test('drops a fix on the first edge after a full lap', () => {
    expect(appendWalkFix(SQUARE_CORNERS, buildFix(20, -2))).toEqual(SQUARE_CORNERS);
  });

  test('gives a valid boundary of 0.97 to 1.03 ha despite 30 fixes around B and one outlier', () => {
    const fixesAroundB = buildCircleOffsets({ count: 30, radiusMeters: 2, turnCount: 13 }).map(([east, north]) =>
      buildFix(100 + east, north),
    );
    const fixes = [
      buildFix(0, 0),
      ...fixesAroundB,
      buildFix(180, 50, 65),
      buildFix(100, 100),
      buildFix(0, 100),
      buildFix(1, -1),
    ];

    const boundary = buildBoundary(fixes.reduce(appendWalkFix, []));

    expect(findBoundaryError(boundary)).toBeNull();
    expect(Math.abs(calculateAreaHa(boundary) - 1)).toBeLessThanOrEqual(0.03);
  });
});

describe('trimWalkOvershoot', () => {
  test('removes the vertices that cross the first edge after a full lap', () => {
    const lapOffsets = [
      [0, 0],
      [100, 0],
      [100, 50],
      [100, 100],
      [50, 100],
      [0, 100],
      [0, 70],
      [0, 40],
      [0, 10],
    ];
    const vertices = buildRing([...lapOffsets, [20, -6]]).slice(0, -1);

    expect(trimWalkOvershoot(vertices)).toEqual(vertices.slice(0, -1));
  });

  test('does not remove a corner to resolve a crossing', () => {
    expect(trimWalkOvershoot([A, C, B, D])).toEqual([A, C, B, D]);
  });
});
