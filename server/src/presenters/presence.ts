import type { VisiblePerson } from '@stoopside/contract';
import type { Context } from '../context';
import type { Presence } from '../db/models';
import { presentPerson, type PersonRow } from './people';

export type PresenceRow = Pick<Presence, 'lat' | 'lng' | 'visibleUntil'>;

export function presentVisiblePerson(
  context: Context,
  person: PersonRow,
  { lat, lng, visibleUntil }: PresenceRow,
): VisiblePerson {
  return { ...presentPerson(context, person), lat, lng, visibleUntil: visibleUntil.toISOString() };
}
