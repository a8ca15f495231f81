import { foldForSearch } from '@stoopside/contract';
import { inTransaction } from '../../../server/src/db/transaction';
import {
  findOrCreateEmailOwner,
  startSession,
} from '../../../server/src/features/auth/commands/sessions';
import { TestUser } from '../client/user';
import { testServer } from '../testServer';

let peopleMade = 0;

/** Skips the e-mailed code, whose limit per network address a test file would soon reach. */
export async function createUser(
  overrides: { name?: string; email?: string } = {},
): Promise<TestUser> {
  const { context, url } = testServer();
  peopleMade += 1;
  const serial = String(peopleMade).padStart(4, '0');
  const { name = `Person ${serial}`, email = `person${serial}@stoopside.test` } = overrides;

  const { token, user } = await inTransaction(context, async () => {
    const owner = await findOrCreateEmailOwner(context, email);
    await owner.update({ displayName: name, searchName: foldForSearch(name) });
    return startSession(context, owner.id);
  });
  return new TestUser(url, token, user.id, name, email);
}

export function createUsers(count: number): Promise<TestUser[]> {
  return Promise.all(Array.from({ length: count }, () => createUser()));
}
