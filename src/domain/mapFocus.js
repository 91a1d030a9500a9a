import { calculateCircleBounds, getBoundsCenter, getFieldBounds, mergeBounds, padBounds } from './bounds';
import { getFieldPosition, getHomePosition } from './geometry';

// The bounds that a map shows in each situation.

const CLOSE_RADIUS_METERS = 400;
const OVERVIEW_RADIUS_METERS = 1_200;
const MIN_DETAIL_RADIUS_METERS = 90;
const DETAIL_PADDING_RATIO = 0.15;
const CENTRAL_EUROPE_BOUNDS = { west: 0, south: 45, east: 20, north: 57 };

/** Returns the home point, else the position of any field, else null. */
export function getWorkspacePosition(company, fieldsById) {
  const [firstField] = fieldsById.values();
  return getHomePosition(company) ?? (firstField ? getFieldPosition(firstField) : null);
}

/** Returns bounds around position, which may be null, that are wide enough for orientation. */
export function getOverviewBounds(position) {
  return position ? calculateCircleBounds(position, OVERVIEW_RADIUS_METERS) : CENTRAL_EUROPE_BOUNDS;
}

/** Returns bounds that show the field at position and its neighbours. */
export function getCloseBounds(position) {
  return calculateCircleBounds(position, CLOSE_RADIUS_METERS);
}

/** Returns bounds with a margin and a minimum size, so that those of a single point can be shown. */
export function getDetailBounds(bounds) {
  const minimumBounds = calculateCircleBounds(getBoundsCenter(bounds), MIN_DETAIL_RADIUS_METERS);
  return mergeBounds([padBounds(bounds, DETAIL_PADDING_RATIO), minimumBounds]);
}

/** Returns bounds that show all of field, and its neighbours if it is small. */
export function getFieldFocusBounds(field) {
  return mergeBounds([getDetailBounds(getFieldBounds(field)), getCloseBounds(getFieldPosition(field))]);
}
