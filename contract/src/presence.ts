import { z } from 'zod';
import { latSchema, lngSchema, type Position } from './geo';
import type { Person } from './people';

export interface VisiblePerson extends Person, Position {
  /** When they were at this position. It does not follow them. */
  shownAt: string;
  visibleUntil: string;
}

/** What others see of the caller, whichever of their phones switched it on. */
export interface MyPresence {
  presence: VisiblePerson | null;
}

export const presenceSchema = z.object({
  lat: latSchema,
  lng: lngSchema,
  consent: z.literal(true, 'Showing you on the map needs your consent'),
});
