import { SQUARE_CORNERS } from '@tests/support/factories';
import { buildPosition } from '@tests/support/fieldGeometry';

import { listHandles } from './boundaryHandles';
import { calculateCircleBounds } from './bounds';
import { convertToVertex } from './geometry';

function listHandleIndexes(vertices, kind, { metersPerDp, radiusMeters = 1_000 }) {
  const bounds = calculateCircleBounds(buildPosition(0, 0), radiusMeters);
  return listHandles(vertices, { bounds, metersPerDp })
    .filter((handle) => handle.kind === kind)
    .map(({ index }) => index);
}

test('gives each long edge a midpoint, including the closing edge', () => {
  expect(listHandleIndexes(SQUARE_CORNERS, 'midpoint', { metersPerDp: 0.5 })).toEqual([1, 2, 3, 4]);
});

test('omits the midpoints of edges that are short on screen', () => {
  expect(listHandleIndexes(SQUARE_CORNERS, 'midpoint', { metersPerDp: 2 })).toEqual([]);
});

test('omits vertices outside bounds', () => {
  expect(listHandleIndexes(SQUARE_CORNERS, 'vertex', { metersPerDp: 1, radiusMeters: 20 })).toEqual([0]);
});

test('thins out vertices that are too close to touch', () => {
  const vertices = [0, 10, 20, 30, 40, 50, 60].map((east) => convertToVertex(buildPosition(east, 0)));

  expect(listHandleIndexes(vertices, 'vertex', { metersPerDp: 1 })).toEqual([0, 3, 6]);
});
