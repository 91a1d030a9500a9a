import { getFieldPosition } from '@domain/geometry';

import { projectPosition } from './camera';
import { findInteriorSpans } from './planGeometry';

export const LABEL_LINE_HEIGHT_DP = 15;

const CHARACTER_WIDTH_DP = 7.2;
const LABEL_MARGIN_DP = 4;
const MAX_LABEL_WIDTH_DP = 150;
const MIN_FIELD_SIZE_DP = 56;
const SYMBOL_CLEARANCE_DP = 16;
const MAX_LABEL_COUNT = 150;

/** Returns the widest `{ x, width }` that lies inside rings at both topY and bottomY. */
function findWidestInterval(rings, topY, bottomY) {
  let widestInterval = { x: 0, width: 0 };
  for (const [topStart, topEnd] of findInteriorSpans(rings, topY)) {
    for (const [bottomStart, bottomEnd] of findInteriorSpans(rings, bottomY)) {
      const [start, end] = [Math.max(topStart, bottomStart), Math.min(topEnd, bottomEnd)];
      if (end - start > widestInterval.width) {
        widestInterval = { x: (start + end) / 2, width: end - start };
      }
    }
  }
  return widestInterval;
}

/** Estimates the width of name on one line, or on two lines with the best break. A very long name is truncated. */
function estimateTextWidth(name, lineCount) {
  const breakIndexes = lineCount === 1 ? [] : Array.from(name.matchAll(/ /g), (match) => match.index);
  const characterCount = Math.min(
    name.length,
    ...breakIndexes.map((index) => Math.max(index, name.length - index - 1)),
  );
  return Math.min(characterCount * CHARACTER_WIDTH_DP, MAX_LABEL_WIDTH_DP);
}

function fitLabel({ field, rings }, lineCount, camera, symbolPoints) {
  const halfHeight = (lineCount * LABEL_LINE_HEIGHT_DP) / 2;
  const clearance = halfHeight + SYMBOL_CLEARANCE_DP;
  const textWidth = estimateTextWidth(field.name, lineCount);
  const centroid = projectPosition(camera, getFieldPosition(field));
  const coveringPoint = symbolPoints.find(
    ({ x, y }) =>
      Math.abs(x - centroid.x) < textWidth / 2 + SYMBOL_CLEARANCE_DP && Math.abs(y - centroid.y) < clearance,
  );
  const y = coveringPoint ? coveringPoint.y + clearance : centroid.y;
  const interval = findWidestInterval(rings, y - halfHeight, y + halfHeight);
  const width = Math.min(interval.width - LABEL_MARGIN_DP, MAX_LABEL_WIDTH_DP);
  return width >= textWidth ? { field, lineCount, left: interval.x - width / 2, top: y - halfHeight, width } : null;
}

function isOnCanvas({ field, lineCount, left, top, width }, size) {
  const margin = (width - estimateTextWidth(field.name, lineCount)) / 2;
  return (
    left + margin >= 0 &&
    left + width - margin <= size.width &&
    top >= 0 &&
    top + lineCount * LABEL_LINE_HEIGHT_DP <= size.height
  );
}

function areOverlapping(label, otherLabel) {
  const getCenterX = ({ left, width }) => left + width / 2;
  const getBottom = ({ top, lineCount }) => top + lineCount * LABEL_LINE_HEIGHT_DP;
  const getHalfWidth = ({ field, lineCount }) => estimateTextWidth(field.name, lineCount) / 2;
  return (
    label.top < getBottom(otherLabel) &&
    otherLabel.top < getBottom(label) &&
    Math.abs(getCenterX(label) - getCenterX(otherLabel)) < getHalfWidth(label) + getHalfWidth(otherLabel)
  );
}

/** Returns `{ field, lineCount, left, top, width }` for each name that fits in its field, clear of symbolPositions. */
export function layOutLabels(shapes, { camera, size }, symbolPositions) {
  const symbolPoints = symbolPositions.map((position) => projectPosition(camera, position));
  return shapes
    .filter(({ sizeDp }) => sizeDp >= MIN_FIELD_SIZE_DP)
    .flatMap((shape) => fitLabel(shape, 1, camera, symbolPoints) ?? fitLabel(shape, 2, camera, symbolPoints) ?? [])
    .filter((label) => isOnCanvas(label, size))
    .slice(0, MAX_LABEL_COUNT)
    .filter(
      (label, index, labels) =>
        !labels.some((otherLabel, otherIndex) => otherIndex !== index && areOverlapping(label, otherLabel)),
    );
}
