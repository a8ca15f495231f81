import { PLACEHOLDER_NAMES, type Account, type Person } from '@stoopside/contract';
import type { Context } from '../context';
import type { User } from '../db/models';

export interface PersonRow {
  id: string;
  displayName: string | null;
  photoKey: string | null;
}

function photoUrl({ config }: Context, key: string | null): string | null {
  return key && `${config.publicUrl}/photos/${key}`;
}

export function presentPerson(context: Context, row: PersonRow): Person {
  return {
    id: row.id,
    displayName: row.displayName ?? PLACEHOLDER_NAMES.unnamed,
    photoUrl: photoUrl(context, row.photoKey),
  };
}

/** Someone whom a block hides. The id stays, so that they can still be reported. */
export function unavailablePerson(id: string): Person {
  return { id, displayName: PLACEHOLDER_NAMES.hidden, photoUrl: null };
}

export function presentAccount(context: Context, user: User): Account {
  return {
    id: user.id,
    email: user.email,
    displayName: user.displayName,
    photoUrl: photoUrl(context, user.photoKey),
    bio: user.bio,
    notificationsEnabled: user.notificationsEnabled,
    timeZone: user.timeZone,
    createdAt: user.createdAt.toISOString(),
  };
}
