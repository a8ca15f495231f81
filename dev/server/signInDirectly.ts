import { foldForSearch } from '@stoopside/contract';
import type { Context } from '../../server/src/context';
import { inTransaction } from '../../server/src/db/transaction';
import { startSession } from '../../server/src/features/auth/commands/sessions';
import { findOrCreateEmailOwner } from '../../server/src/features/auth/commands/users';
import { TestUser } from '../testing/client/user';

/** Skips the e-mailed code, whose limit for one network address would soon be reached. */
export async function signInDirectly(
  context: Context,
  url: string,
  name: string,
  email: string,
): Promise<TestUser> {
  const { token, user } = await inTransaction(context, async () => {
    const owner = await findOrCreateEmailOwner(context, email);
    await owner.update({ displayName: name, searchName: foldForSearch(name) });
    return startSession(context, owner.id);
  });
  return new TestUser(url, token, user.id, name, email);
}
