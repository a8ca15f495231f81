/** Finding the `communities` row `c` by where it is. */
import {
  EARTH_RADIUS_M,
  toRadians,
  wrapLongitude,
  type Area,
  type Position,
} from '@stoopside/contract';
import type { Bindings } from '../../db/sql';

// In its cosine form: squaring the sine of a tiny angle underflows, which PostgreSQL refuses.
const HAVERSINE = `(
  (1 - cosd(c.lat - $lat::float8)) / 2
  + cosd($lat) * cosd(c.lat) * (1 - cosd(c.lng - $lng::float8)) / 2
)`;

/** The haversine distance from `$lat` and `$lng`, or null if they are null. */
export const DISTANCE_M = `(
  CASE WHEN $lat::float8 IS NOT NULL THEN ${2 * EARTH_RADIUS_M} * asin(least(1, sqrt(${HAVERSINE}))) END
)`;

export function positionBindings({ lat, lng }: Partial<Position> = {}): Bindings {
  return lat === undefined || lng === undefined ? { lat: null, lng: null } : { lat, lng };
}

/** Takes the area's four sides as parameters of the same names. */
export function communityIsIn({ west, east }: Area): string {
  const crossesLongitude180 = west > east;
  const longitudes = crossesLongitude180
    ? '(c.lng >= $west OR c.lng <= $east)'
    : 'c.lng BETWEEN $west AND $east';
  return `c.lat BETWEEN $south AND $north AND ${longitudes}`;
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
