import type { Person } from '@stoopside/contract';
import type { Block } from '../db/models';
import { unavailablePerson } from './people';

/** By the name that they had when blocked, and with no photo. */
export function presentBlockedPerson({ blockedId, blockedName }: Block): Person {
  if (!blockedName) return unavailablePerson(blockedId);
  return { id: blockedId, displayName: blockedName, photoUrl: null };
}
