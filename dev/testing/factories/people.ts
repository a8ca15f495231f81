import { signInDirectly } from '../../server/signInDirectly';
import type { TestUser } from '../client/user';
import { testServer } from '../testServer';

let peopleMade = 0;

export async function createUser(
  overrides: { name?: string; email?: string } = {},
): Promise<TestUser> {
  const { context, url } = testServer();
  peopleMade += 1;
  const serial = String(peopleMade).padStart(4, '0');
  const { name = `Person ${serial}`, email = `person${serial}@stoopside.test` } = overrides;
  return signInDirectly(context, url, name, email);
}

export function createUsers(count: number): Promise<TestUser[]> {
  return Promise.all(Array.from({ length: count }, () => createUser()));
}
