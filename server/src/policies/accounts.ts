import { LOCKED } from '../db/locks';
import { User } from '../db/models';
import { Refusal } from '../refusal';

export function notSignedIn(): Refusal {
  return new Refusal('not_signed_in', 'Sign in to continue');
}

/** Holds off a deletion of the account until the transaction ends, or finds that it came first. */
export async function lockAccount(userId: string): Promise<User> {
  const user = await User.findByPk(userId, LOCKED);
  if (!user || user.deletedAt) throw notSignedIn();
  return user;
}
