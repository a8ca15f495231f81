import { randomUUID } from 'node:crypto';
import { createCommunity, createMember, createUser, createUsers } from '@stoopside/dev/testing';
import { useTestServer } from '@stoopside/dev/testing/vitest';
import { describe, expect, it } from 'vitest';

await useTestServer();

describe('a profile', () => {
  it('shows a stranger the name and bio, no e-mail, and only Report and Block', async () => {
    const [viewer, person] = await createUsers(2);
    await person.changeAccount({ bio: 'Keeps bees' });

    expect(await viewer.getProfile(person.id)).toEqual({
      id: person.id,
      displayName: person.name,
      photoUrl: null,
      bio: 'Keeps bees',
      inCrew: false,
      sharedCommunities: [],
      hangsTogether: 0,
      lastTogetherAt: null,
      can: { message: false, addToCrew: false, report: true, block: true },
    });
  });

  it('names only the communities that both are in now', async () => {
    const { community: shared, admin: person } = await createCommunity({ name: 'Shared' });
    const { community: former } = await createCommunity({ name: 'Former', admin: person });
    await createCommunity({ name: 'Theirs alone', admin: person });
    const viewer = await createMember(shared);
    await viewer.joinCommunity(former.id);
    await viewer.leaveCommunity(former.id);

    const { sharedCommunities } = await viewer.getProfile(person.id);

    expect(sharedCommunities).toEqual([{ id: shared.id, name: 'Shared' }]);
  });

  it('offers its owner no action', async () => {
    const { admin: me } = await createCommunity();

    expect(Object.values((await me.getProfile(me.id)).can)).not.toContain(true);
  });

  it.each([
    ['an unknown id', randomUUID()],
    ['something that is no id', 'nobody'],
  ])('is a 404 for %s', async (_name, id) => {
    const viewer = await createUser();

    await expect(viewer.getProfile(id)).rejects.toMatchObject({ status: 404 });
  });
});
