import { MAP_VISIBILITY_MS, type VisiblePerson } from '@stoopside/contract';
import type { Context } from '../context';
import type { Presence, User } from '../db/models';
import { shiftTime } from '../services/clock';
import { presentPerson } from './people';

export function presentVisiblePerson(
  context: Context,
  user: User,
  { lat, lng, visibleUntil }: Presence,
): VisiblePerson {
  return {
    ...presentPerson(context, user),
    lat,
    lng,
    shownAt: shiftTime(visibleUntil, -MAP_VISIBILITY_MS).toISOString(),
    visibleUntil: visibleUntil.toISOString(),
  };
}
