import { wrapLongitude, type Area, type Position } from '@stoopside/contract';
import type { LatLng, Region } from 'react-native-maps';

export const WHOLE_WORLD: Area = { north: 90, south: -90, east: 180, west: -180 };

/** Less than a full turn wide, which Android would read as no width at all. */
export const WORLD_REGION: Region = {
  latitude: 20,
  longitude: 0,
  latitudeDelta: 120,
  longitudeDelta: 300,
};

/** About 10 m: a pin's width at the closest zoom. */
const NUDGE_DEGREES = 0.0001;

export function toCoordinate({ lat, lng }: Position): LatLng {
  return { latitude: lat, longitude: lng };
}

export function toPosition({ latitude, longitude }: LatLng): Position {
  return { lat: latitude, lng: wrapLongitude(longitude) };
}

export function regionAround(centre: Position, spanDegrees: number): Region {
  return { ...toCoordinate(centre), latitudeDelta: spanDegrees, longitudeDelta: spanDegrees };
}

export function toArea({ latitude, longitude, latitudeDelta, longitudeDelta }: Region): Area {
  const north = Math.min(90, latitude + latitudeDelta / 2);
  const south = Math.max(-90, latitude - latitudeDelta / 2);
  // Android subtracts west from east, which across longitude 180 comes out a full turn short.
  const width = longitudeDelta > 0 ? longitudeDelta : longitudeDelta + 360;
  if (width >= 360) return { ...WHOLE_WORLD, north, south };
  return {
    north,
    south,
    east: wrapLongitude(longitude + width / 2),
    west: wrapLongitude(longitude - width / 2),
  };
}

/** A building and its gym can share a spot, where one pin would hide the other at any zoom. */
export function spreadApart<Place extends Position>(places: Place[]): Place[] {
  const countsBySpot = new Map<string, number>();
  return places.map((place) => {
    const spot = `${place.lat.toFixed(4)},${place.lng.toFixed(4)}`;
    const earlier = countsBySpot.get(spot) ?? 0;
    countsBySpot.set(spot, earlier + 1);
    return { ...place, lng: wrapLongitude(place.lng + earlier * NUDGE_DEGREES) };
  });
}
