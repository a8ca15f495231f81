import { z } from 'zod';
import { fromQuery } from './values';

export interface Position {
  lat: number;
  lng: number;
}

/** `west` is greater than `east` when the area crosses longitude 180. */
export interface Area {
  north: number;
  south: number;
  east: number;
  west: number;
}

export const EARTH_RADIUS_M = 6_371_000;

function degreesUpTo(limit: number): z.ZodNumber {
  const message = `Give a number from -${limit} to ${limit}`;
  return z.number(message).min(-limit, message).max(limit, message);
}

export const latSchema = degreesUpTo(90);
export const lngSchema = degreesUpTo(180);

export const positionQuerySchema = z.object({
  lat: fromQuery(latSchema),
  lng: fromQuery(lngSchema),
});
export const optionalPositionQuerySchema = positionQuerySchema.partial();

export function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** The haversine distance. */
export function metersBetween(from: Position, to: Position): number {
  const northward = Math.sin(toRadians(to.lat - from.lat) / 2) ** 2;
  const eastward = Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  const narrowing = Math.cos(toRadians(from.lat)) * Math.cos(toRadians(to.lat));
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(northward + narrowing * eastward)));
}

/** Rounds a position to about 100 m. */
export function coarsen({ lat, lng }: Position): Position {
  return { lat: Number(lat.toFixed(3)), lng: Number(lng.toFixed(3)) };
}

/** Brings a longitude that ran past ±180 back into range. */
export function wrapLongitude(lng: number): number {
  if (lng > 180) return lng - 360;
  if (lng < -180) return lng + 360;
  return lng;
}
