import type { Context } from '../../../context';
import { lockByName, LOCKED } from '../../../db/locks';
import { User } from '../../../db/models';

function emailAuthId(email: string): string {
  return `email:${email}`;
}

export async function findOrCreateUser(
  context: Context,
  authId: string,
  email: string | null,
): Promise<User> {
  await lockByName(context.db, authId);
  const known = await User.findOne({ where: { authId }, ...LOCKED });
  return known ?? User.create({ authId, email, createdAt: context.clock.now() });
}

export function findOrCreateEmailOwner(context: Context, email: string): Promise<User> {
  return findOrCreateUser(context, emailAuthId(email), email);
}

export function findEmailOwner(email: string): Promise<User | null> {
  return User.findOne({ where: { authId: emailAuthId(email) } });
}
