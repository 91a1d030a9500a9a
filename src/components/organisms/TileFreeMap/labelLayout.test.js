import { calculateCircleBounds } from '@domain/bounds';
import { buildPosition, buildSquareField, buildSquareRing } from '@tests/support/fieldGeometry';

import { fitCamera, projectPosition } from './camera';
import { layOutLabels } from './labelLayout';
import { projectField } from './planGeometry';
import { NO_INSETS } from '../mapProps';

const size = { width: 1_000, height: 1_000 };

// About one meter per dp.
const camera = fitCamera(calculateCircleBounds(buildPosition(0, 0), 430), size, NO_INSETS);

function layOutLabel(fieldOptions, symbolPositions = []) {
  return layOutLabels([projectField(camera, buildSquareField(fieldOptions))], { camera, size }, symbolPositions)[0];
}

test.each([
  [200, 1],
  [70, 2],
  [30, undefined],
])('a field %d dp wide gets %s lines for "Long Meadow"', (side, expectedLineCount) => {
  expect(layOutLabel({ side, name: 'Long Meadow' })?.lineCount).toBe(expectedLineCount);
});

test('a label moves below a symbol at the centroid', () => {
  const centroid = buildPosition(100, 100);

  expect(layOutLabel({ side: 200 }, [centroid]).top).toBeGreaterThan(projectPosition(camera, centroid).y);
});

test('a label that the edge of the canvas would cut is left out', () => {
  expect(layOutLabel({ east: 390, side: 200 })).toBeUndefined();
});

test('a label stays out of a hole', () => {
  const holes = [buildSquareRing({ east: 50, north: 100, side: 200 })];

  expect(layOutLabel({ side: 400, holes }).left).toBeGreaterThan(projectPosition(camera, buildPosition(250, 0)).x);
});

test('labels that would cover each other are left out', () => {
  const shapes = ['Long Meadow', 'Mill Field'].map((name) =>
    projectField(camera, buildSquareField({ side: 200, name })),
  );

  expect(layOutLabels(shapes, { camera, size }, [])).toEqual([]);
});
