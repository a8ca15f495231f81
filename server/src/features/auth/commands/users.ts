import type { Context } from '../../../context';
import { lockByName, LOCKED } from '../../../db/locks';
import { User } from '../../../db/models';
import { assertNotSuspended, emailAuthId, knownBy } from '../../../policies/accounts';

export async function findOrCreateUser(
  context: Context,
  authId: string,
  email: string | null,
): Promise<User> {
  await lockByName(context.db, authId);
  const known = await User.findOne({ where: knownBy(authId), ...LOCKED });
  if (!known) return User.create({ authId, email, createdAt: context.clock.now() });

  assertNotSuspended(context, known);
  return known;
}

export function findOrCreateEmailOwner(context: Context, email: string): Promise<User> {
  return findOrCreateUser(context, emailAuthId(email), email);
}
