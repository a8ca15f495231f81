import { idSchema } from '@stoopside/contract';
import type { Request } from 'express';
import { refuseUnknownRoute } from './errors';

/** An id from the path. Something that is not an id names nothing, so it is a 404. */
export function pathId(request: Request, name = 'id'): string {
  const result = idSchema.safeParse(request.params[name]);
  return result.success ? result.data : refuseUnknownRoute();
}
