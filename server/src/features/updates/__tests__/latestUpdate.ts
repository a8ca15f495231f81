import type { Update } from '@stoopside/contract';
import { testServer, type TestUser } from '@stoopside/dev/testing';

export async function latestUpdate(person: TestUser) {
  await testServer().settled();
  return (await person.list<Update>('/updates'))[0];
}
