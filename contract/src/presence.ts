import { z } from 'zod';
import { latSchema, lngSchema, type Position } from './geo';
import type { Person } from './people';

export interface VisiblePerson extends Person, Position {
  visibleUntil: string;
}

export const presenceSchema = z.object({
  lat: latSchema,
  lng: lngSchema,
  consent: z.literal(true, 'Showing you on the map needs your consent'),
});
