import type { Account, Person } from '@stoopside/contract';
import type { Context } from '../../context';
import type { User } from '../../db/models';

export interface PersonRow {
  id: string;
  displayName: string | null;
  photoKey: string | null;
}

/** Selects a PersonRow's columns from the `users` row with this alias. */
export function personColumns(user: string): string {
  return `${user}.id, ${user}.display_name AS "displayName", ${user}.photo_key AS "photoKey"`;
}

/** Selects the PersonRow of this user id as one JSON value, or null. */
export function personJson(userId: string): string {
  return `(
    SELECT to_json(person)
    FROM (SELECT ${personColumns('users')} FROM users WHERE users.id = ${userId}) person
  )`;
}

function photoUrl({ config }: Context, key: string | null): string | null {
  return key && `${config.publicUrl}/photos/${key}`;
}

export function presentPerson(context: Context, row: PersonRow): Person {
  return {
    id: row.id,
    displayName: row.displayName ?? 'Someone new',
    photoUrl: photoUrl(context, row.photoKey),
  };
}

/** Stands in for someone whom a block hides, where they must still be open to a report. */
export function unavailablePerson(id: string): Person {
  return { id, displayName: 'Unavailable', photoUrl: null };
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
