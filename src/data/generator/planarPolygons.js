import { SQUARE_METERS_PER_HECTARE } from '@domain/geometry';

// A point is [east, north] in meters. A polygon is an open, convex ring of points.

function getEdges(polygon) {
  return polygon.map((point, index) => [point, polygon[(index + 1) % polygon.length]]);
}

function projectPoint([x, y], angle) {
  return x * Math.cos(angle) + y * Math.sin(angle);
}

function getDistance([startX, startY], [endX, endY]) {
  return Math.hypot(endX - startX, endY - startY);
}

export function interpolatePoint([startX, startY], [endX, endY], fraction) {
  return [startX + (endX - startX) * fraction, startY + (endY - startY) * fraction];
}

export function getVertexMean(polygon) {
  return [0, 1].map((axis) => polygon.reduce((sum, point) => sum + point[axis], 0) / polygon.length);
}

export function getPlanarAreaHa(polygon) {
  const doubleArea = getEdges(polygon).reduce((sum, [start, end]) => sum + start[0] * end[1] - end[0] * start[1], 0);
  return Math.abs(doubleArea) / 2 / SQUARE_METERS_PER_HECTARE;
}

export function getLongestEdgeAngle(polygon) {
  const [[start, end]] = getEdges(polygon).sort((first, second) => getDistance(...second) - getDistance(...first));
  return Math.atan2(end[1] - start[1], end[0] - start[0]);
}

/** Returns the part of polygon whose projection onto the direction angle is at most limit. */
function clipPolygon(polygon, angle, limit) {
  return getEdges(polygon).flatMap(([start, end]) => {
    const startOffset = projectPoint(start, angle) - limit;
    const endOffset = projectPoint(end, angle) - limit;
    const points = startOffset <= 0 ? [start] : [];
    if (startOffset * endOffset < 0) {
      points.push(interpolatePoint(start, end, startOffset / (startOffset - endOffset)));
    }
    return points;
  });
}

/** Cuts polygon in two at fraction of its extent along the direction angle, leaving gapMeters between the parts. */
export function splitPolygon(polygon, { angle, fraction, gapMeters }) {
  const projections = polygon.map((point) => projectPoint(point, angle));
  const cut = Math.min(...projections) * (1 - fraction) + Math.max(...projections) * fraction;
  return [
    clipPolygon(polygon, angle, cut - gapMeters / 2),
    clipPolygon(polygon, angle + Math.PI, -cut - gapMeters / 2),
  ];
}

/** Inserts vertices so that no edge is longer than maxEdgeMeters. */
export function densifyPolygon(polygon, maxEdgeMeters) {
  return getEdges(polygon).flatMap(([start, end]) => {
    const segmentCount = Math.ceil(getDistance(start, end) / maxEdgeMeters);
    return Array.from({ length: segmentCount }, (_, index) => interpolatePoint(start, end, index / segmentCount));
  });
}
