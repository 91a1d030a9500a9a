import { getBoundsCenter } from '@domain/bounds';

export function convertPositionToCoordinate({ lat, lng }) {
  return { latitude: lat, longitude: lng };
}

export function convertVerticesToCoordinates(vertices) {
  return vertices.map(([longitude, latitude]) => ({ latitude, longitude }));
}

export function getEventPosition({ nativeEvent: { coordinate } }) {
  return { lat: coordinate.latitude, lng: coordinate.longitude };
}

export function convertBoundsToRegion(bounds) {
  return {
    ...convertPositionToCoordinate(getBoundsCenter(bounds)),
    latitudeDelta: bounds.north - bounds.south,
    longitudeDelta: bounds.east - bounds.west,
  };
}

export function convertRegionToBounds({ latitude, longitude, latitudeDelta, longitudeDelta }) {
  return {
    west: longitude - longitudeDelta / 2,
    south: latitude - latitudeDelta / 2,
    east: longitude + longitudeDelta / 2,
    north: latitude + latitudeDelta / 2,
  };
}
