import { calculateCircleBounds } from '@domain/bounds';
import { buildPosition } from '@tests/support/fieldGeometry';

import { fitCamera, getMetersPerDp, projectPosition, roundDownToScaleStep, unprojectPoint, zoomCamera } from './camera';

const SIZE = { width: 400, height: 800 };
const CENTER = buildPosition(0, 0);
const camera = fitCamera(calculateCircleBounds(CENTER, 500), SIZE, { top: 100, right: 0, bottom: 300, left: 0 });

function expectPoint(point, x, y) {
  expect(point).toEqual({ x: expect.closeTo(x, 0), y: expect.closeTo(y, 0) });
}

test('fitCamera centers bounds in the uncovered part of the view', () => {
  expectPoint(projectPosition(camera, CENTER), 200, 300);
});

test('one scale applies to both axes', () => {
  const lengthDp = 300 / getMetersPerDp(camera, SIZE);

  expectPoint(projectPosition(camera, buildPosition(300, 300)), 200 + lengthDp, 300 - lengthDp);
});

test.each([0.5, 3, 1e9])('zoomCamera by %d keeps the position under the focal point', (factor) => {
  const focalPoint = { x: 50, y: 600 };

  const zoomedCamera = zoomCamera(camera, factor, focalPoint);

  expectPoint(projectPosition(zoomedCamera, unprojectPoint(camera, focalPoint)), 50, 600);
});

test.each([
  [1.9, 1],
  [49, 20],
  [500, 500],
  [9_999, 5_000],
])('roundDownToScaleStep(%d) is %d', (value, expectedStep) => {
  expect(roundDownToScaleStep(value)).toBe(expectedStep);
});
