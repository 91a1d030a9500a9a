import { fireEventAsync, screen, within } from '@testing-library/react-native';

import { convertToPosition } from '@domain/geometry';
import { convertPositionToCoordinate } from '@platform/googleMap/coordinates';
import { getMapColors } from '@themes/mapColors';

// Reads and operates the native views of react-native-maps, with the events that they send on a phone.

function buildMapEvent(vertex) {
  return { nativeEvent: { coordinate: convertPositionToCoordinate(convertToPosition(vertex)) } };
}

export function getGoogleMap() {
  return screen.getAllByTestId('google-map').at(-1);
}

export function getFieldCard() {
  return within(screen.getByTestId('field-card'));
}

export function getFieldPolygon(field) {
  return screen.getByTestId(`polygon-${field.id}`);
}

/** Returns the appearance whose satellite fill the polygon of field has. */
export function getPolygonAppearance(field) {
  const { fields } = getMapColors({ isSatellite: true });
  return Object.keys(fields).find((appearance) => fields[appearance].fill === getFieldPolygon(field).props.fillColor);
}

export function tapField(field) {
  return fireEventAsync(getFieldPolygon(field), 'press', { nativeEvent: { action: 'polygon-press' } });
}

export async function tapMap(...vertices) {
  for (const vertex of vertices) {
    await fireEventAsync(getGoogleMap(), 'press', buildMapEvent(vertex));
  }
}

/** Sends "press", "drag" or "dragEnd" to the marker with testId. */
export function sendMarkerEvent(testId, eventName, vertex) {
  return fireEventAsync(screen.getByTestId(testId), eventName, buildMapEvent(vertex));
}
