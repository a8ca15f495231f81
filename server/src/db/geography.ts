/** Finding communities by where they are. */
import {
  EARTH_RADIUS_M,
  toRadians,
  wrapLongitude,
  type Area,
  type Position,
} from '@stoopside/contract';
import type { Bindings } from './sql';

/** The haversine distance in metres from `$lat` and `$lng`, or null if they are null. */
export function distanceTo(community: string): string {
  // In its cosine form: squaring the sine of a tiny angle underflows, which PostgreSQL refuses.
  const haversine = `(1 - cosd(${community}.lat - $lat::float8)) / 2
    + cosd($lat) * cosd(${community}.lat) * (1 - cosd(${community}.lng - $lng::float8)) / 2`;
  return `(CASE WHEN $lat::float8 IS NOT NULL
    THEN ${2 * EARTH_RADIUS_M} * asin(least(1, sqrt(${haversine}))) END)`;
}

export function positionBindings({ lat, lng }: Partial<Position> = {}): Bindings {
  return lat === undefined || lng === undefined ? { lat: null, lng: null } : { lat, lng };
}

/** Takes the area's four sides as parameters of the same names. */
export function communityInArea(community: string, { west, east }: Area): string {
  const crossesLongitude180 = west > east;
  const longitudes = crossesLongitude180
    ? `(${community}.lng >= $west OR ${community}.lng <= $east)`
    : `${community}.lng BETWEEN $west AND $east`;
  return `${community}.lat BETWEEN $south AND $north AND ${longitudes}`;
}

function toDegrees(radians: number): number {
  return (radians * 180) / Math.PI;
}

/** The smallest area that holds a circle. An index finds it far faster than distances alone. */
export function areaAround({ lat, lng }: Position, radiusM: number): Area {
  const angle = radiusM / EARTH_RADIUS_M;
  const north = lat + toDegrees(angle);
  const south = lat - toDegrees(angle);
  const holdsAPole = north >= 90 || south <= -90;
  if (holdsAPole) return { north, south, west: -180, east: 180 };

  const halfWidth = toDegrees(Math.asin(Math.sin(angle) / Math.cos(toRadians(lat))));
  return {
    north,
    south,
    west: wrapLongitude(lng - halfWidth),
    east: wrapLongitude(lng + halfWidth),
  };
}
