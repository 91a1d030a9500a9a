import { getFieldBounds } from '@domain/bounds';

import { projectPosition } from './camera';

// Every point here is `{ x, y }` in dp.

const MIN_VERTEX_BUDGET = 8;
const FURROW_SPACING_DP = 7;
const MIN_GRID_CELL_DP = 64;

export function projectVertices(camera, vertices) {
  return vertices.map((vertex) => projectPosition(camera, { lng: vertex[0], lat: vertex[1] }));
}

function isClockwise(points) {
  let doubleArea = 0;
  points.forEach((point, index) => {
    const previous = points.at(index - 1);
    doubleArea += previous.x * point.y - point.x * previous.y;
  });
  return doubleArea > 0;
}

/**
 * Returns `{ field, rings, sizeDp }`, with at most two vertices per dp of the field's size. Holes wind against the exterior,
 * so that many fields can share one path under the nonzero fill rule.
 */
export function projectField(camera, field) {
  const { west, south, east, north } = getFieldBounds(field);
  const [northWest, southEast] = projectVertices(camera, [
    [west, north],
    [east, south],
  ]);
  const sizeDp = Math.max(southEast.x - northWest.x, southEast.y - northWest.y);
  const rings = field.boundary.coordinates.map((ring, ringIndex) => {
    const stride = Math.ceil(ring.length / Math.max(2 * sizeDp, MIN_VERTEX_BUDGET));
    const points = projectVertices(
      camera,
      ring.filter((_vertex, index) => index % stride === 0),
    );
    return isClockwise(points) === (ringIndex === 0) ? points : points.reverse();
  });
  return { field, rings, sizeDp };
}

function formatLine(points) {
  return `M${points.map(({ x, y }) => `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`).join('L')}`;
}

export function formatRings(rings) {
  return rings.map((points) => `${formatLine(points)}Z`).join('');
}

/** Returns the [startX, endX] intervals in which the horizontal line at y lies inside rings. */
export function findInteriorSpans(rings, y) {
  const crossings = [];
  for (const points of rings) {
    let start = points.at(-1);
    for (const end of points) {
      if (start.y <= y !== end.y <= y) {
        crossings.push(start.x + ((y - start.y) / (end.y - start.y)) * (end.x - start.x));
      }
      start = end;
    }
  }
  crossings.sort((first, second) => first - second);
  return crossings.flatMap((startX, index) => (index % 2 === 0 ? [[startX, crossings[index + 1]]] : []));
}

function rotatePoints(points, angle) {
  const [sine, cosine] = [Math.sin(angle), Math.cos(angle)];
  return points.map(({ x, y }) => ({ x: x * cosine - y * sine, y: x * sine + y * cosine }));
}

/** Returns the direction of the longer sides. Averaging four times the angle lets perpendicular edges agree. */
function findDominantAngle(points) {
  const edges = points.map((end, index) => {
    const [deltaX, deltaY] = [end.x - points.at(index - 1).x, end.y - points.at(index - 1).y];
    return { length: Math.hypot(deltaX, deltaY), angle: Math.atan2(deltaY, deltaX) };
  });
  const sumByLength = (getValue) => edges.reduce((sum, edge) => sum + edge.length * getValue(edge.angle), 0);
  const axisAngle =
    Math.atan2(
      sumByLength((angle) => Math.sin(4 * angle)),
      sumByLength((angle) => Math.cos(4 * angle)),
    ) / 4;
  const isLongAxis = sumByLength((angle) => Math.cos(2 * (angle - axisAngle))) >= 0;
  return isLongAxis ? axisAngle : axisAngle + Math.PI / 2;
}

function getVerticalRange(points) {
  const ys = points.map(({ y }) => y);
  return [Math.min(...ys), Math.max(...ys)];
}

/** Returns a path of parallel lines along the field's longer sides, limited to those that cross the canvas. */
export function formatFurrows(rings, { width, height }) {
  const angle = findDominantAngle(rings[0]);
  const rotatedRings = rings.map((points) => rotatePoints(points, -angle));
  const canvasCorners = [0, width].flatMap((x) => [0, height].map((y) => ({ x, y })));
  const [fieldTop, fieldBottom] = getVerticalRange(rotatedRings[0]);
  const [canvasTop, canvasBottom] = getVerticalRange(rotatePoints(canvasCorners, -angle));
  const endY = Math.min(fieldBottom, canvasBottom);
  let path = '';
  for (let y = Math.max(fieldTop, canvasTop) + FURROW_SPACING_DP; y < endY; y += FURROW_SPACING_DP) {
    for (const span of findInteriorSpans(rotatedRings, y)) {
      const endPoints = span.map((x) => ({ x, y }));
      path += formatLine(rotatePoints(endPoints, angle));
    }
  }
  return path;
}

/** Returns a path of grid lines that are fixed to the ground. */
export function formatGrid(camera, { width, height }) {
  const cellSize = 2 ** Math.ceil(Math.log2(MIN_GRID_CELL_DP * camera.resolution));
  const cellDp = cellSize / camera.resolution;

  function listOffsets(planeStart, lengthDp) {
    const firstOffset = (Math.ceil(planeStart / cellSize) * cellSize - planeStart) / camera.resolution;
    return Array.from({ length: Math.ceil(lengthDp / cellDp) }, (_value, index) =>
      Math.round(firstOffset + index * cellDp),
    );
  }

  return [
    ...listOffsets(camera.x, width).map((x) => `M${x} 0V${height}`),
    ...listOffsets(camera.y, height).map((y) => `M0 ${y}H${width}`),
  ].join('');
}
