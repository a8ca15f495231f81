import { randomUUID } from 'node:crypto';
import { HOUR_MS } from '@stoopside/contract';
import { createCommunity, createMember, createUser, createUsers } from '@stoopside/dev/testing';
import { useTestServer } from '@stoopside/dev/testing/vitest';
import { describe, expect, it } from 'vitest';

const APP_STORE_URL = 'https://store.stoopside.test/app';
const server = await useTestServer({ config: { appStoreUrl: APP_STORE_URL } });

async function createLink(limits = {}, name = 'Maple Court') {
  const { community, admin } = await createCommunity({ name, joinPolicy: 'link_or_place' });
  const link = await admin.createInvite(community.id, limits);
  return { community, admin, link, newcomer: await createUser() };
}

async function rereadLink(admin, link) {
  const links = await admin.list(`/communities/${link.communityId}/invites`);
  return links.find(({ id }) => id === link.id);
}

describe('a valid link', () => {
  it('lets a newcomer in', async () => {
    const { community, link, newcomer } = await createLink();

    expect(await newcomer.redeemInvite(link.code)).toMatchObject({
      id: community.id,
      myRole: 'member',
    });
  });

  it('shows its community without joining it', async () => {
    const { link, newcomer } = await createLink();

    const preview = await newcomer.call('POST', '/invites/preview', { code: link.code });

    expect(preview).toMatchObject({
      name: 'Maple Court',
      memberCount: 1,
      myRole: null,
      chatId: null,
    });
  });

  it('counts one use for a person who taps twice', async () => {
    const { admin, link, newcomer } = await createLink();

    await Promise.all([newcomer.redeemInvite(link.code), newcomer.redeemInvite(link.code)]);

    expect(await rereadLink(admin, link)).toMatchObject({ uses: 1 });
  });

  it('is not used up by a current member', async () => {
    const { admin, link } = await createLink({ maxUses: 1 });

    await admin.redeemInvite(link.code);

    expect(await rereadLink(admin, link)).toMatchObject({ uses: 0, status: 'valid' });
  });

  it('works until the last moment before it expires', async () => {
    server.clock.freeze();
    const { link, newcomer } = await createLink({ expiresAt: server.clock.fromNow(HOUR_MS) });

    server.clock.advance(HOUR_MS - 1);

    expect(await newcomer.redeemInvite(link.code)).toMatchObject({ myRole: 'member' });
  });

  it('makes five members when fifty race for its five uses', async () => {
    const { community, admin, link } = await createLink({ maxUses: 5 });
    const people = await createUsers(50);

    const results = await Promise.allSettled(
      people.map((person) => person.redeemInvite(link.code)),
    );

    expect(results.filter(({ reason }) => reason?.code === 'invite_invalid')).toHaveLength(45);
    expect(await admin.getCommunity(community.id)).toMatchObject({ memberCount: 1 + 5 });
  });

  it.each([
    ['in lower case', ({ code }) => code.toLowerCase()],
    ['with spaces', ({ code }) => ` ${code.slice(0, 5)} ${code.slice(5)}\n`],
    ['as a link inside a sentence', ({ url }) => `Join us at ${url}. See you!`],
    ["as the app's own link", ({ code }) => `stoopside://invite/${code}`],
    [
      "inside a mail scanner's link",
      ({ url }) => `https://scan.example/?url=${encodeURIComponent(url)}`,
    ],
  ])('works when pasted %s', async (_how, paste) => {
    const { link, newcomer } = await createLink();

    expect(await newcomer.redeemInvite(paste(link))).toMatchObject({ myRole: 'member' });
  });
});

describe.each([
  ['revoked', ({ admin, link }) => admin.call('DELETE', `/invites/${link.id}`)],
  ['expired', ({ link }) => server.clock.freeze(link.expiresAt)],
  ['used_up', async ({ link }) => (await createUser()).redeemInvite(link.code)],
])('a link that is %s', (status, spoil) => {
  async function createSpoiledLink() {
    const setup = await createLink({ maxUses: 1, expiresAt: server.clock.fromNow(HOUR_MS) });
    await spoil(setup);
    return setup;
  }

  it('says "Invite no longer valid" and makes no member', async () => {
    const { link, newcomer } = await createSpoiledLink();

    await expect(newcomer.redeemInvite(link.code)).rejects.toThrow('Invite no longer valid');
    expect(await newcomer.list('/communities')).toEqual([]);
  });

  it.each(['preview', 'redeem'])('still leads a member to the community by %s', async (route) => {
    const { community, admin, link } = await createSpoiledLink();

    expect(await admin.call('POST', `/invites/${route}`, { code: link.code })).toMatchObject({
      id: community.id,
    });
  });

  it('has no poster', async () => {
    const { link } = await createSpoiledLink();

    expect((await fetch(`${link.url}/poster`)).status).toBe(404);
  });

  it('has no preview', async () => {
    const { link, newcomer } = await createSpoiledLink();

    await expect(newcomer.call('POST', '/invites/preview', { code: link.code })).rejects.toThrow(
      'Invite no longer valid',
    );
  });

  it('has a page that no longer names the community', async () => {
    const { link } = await createSpoiledLink();

    const html = await (await fetch(link.url)).text();

    expect(html).toContain('Invite no longer valid');
    expect(html).not.toContain('Maple Court');
  });

  it('is listed as such for admins', async () => {
    const { admin, link } = await createSpoiledLink();

    expect(await rereadLink(admin, link)).toMatchObject({ status });
  });
});

describe('managing links', () => {
  it.each([
    ['maxUses', 0],
    ['maxUses', 1.5],
    ['expiresAt', 'tomorrow'],
    ['expiresAt', '2020-01-01T00:00:00Z'],
  ])('refuses %s of %j, and names the field', async (field, value) => {
    await expect(createLink({ [field]: value })).rejects.toMatchObject({
      status: 400,
      fields: { [field]: expect.any(String) },
    });
  });

  it('makes one link when it is sent four times at once with one clientId', async () => {
    const { community, admin } = await createCommunity();
    const fields = { clientId: randomUUID() };

    const [first] = await Promise.all(
      [1, 2, 3, 4].map(() => admin.createInvite(community.id, fields)),
    );

    expect(await admin.list(`/communities/${community.id}/invites`)).toEqual([first]);
  });

  it("returns nothing of another person's for their clientId", async () => {
    const clientId = randomUUID();
    const theirs = await createLink({ clientId });

    const mine = await createLink({ clientId });

    expect(mine.link.code).not.toBe(theirs.link.code);
  });

  it('lets no plain member revoke one', async () => {
    const { community, admin } = await createCommunity();
    const link = await admin.createInvite(community.id);
    const member = await createMember(community);

    await expect(member.call('DELETE', `/invites/${link.id}`)).rejects.toMatchObject({
      status: 403,
    });
  });
});

describe('the invite page', () => {
  it('opens the app, with no sign-in', async () => {
    const { link } = await createLink();

    const html = await (await fetch(link.url)).text();

    expect(html).toContain(`href="stoopside://invite/${link.code}"`);
  });

  it.each(['.', '_', ')', ').', '>', '。'])(
    'opens with %s stuck to its address',
    async (ending) => {
      const { link } = await createLink();

      expect(await (await fetch(link.url + ending)).text()).toContain('Join Maple Court');
    },
  );

  it('links only to the stores that are set', async () => {
    const { link } = await createLink();

    const html = await (await fetch(link.url)).text();

    expect(html).toContain(`href="${APP_STORE_URL}"`);
    expect(html).not.toContain('Google Play');
  });

  it('keeps a community name with HTML as text', async () => {
    const { link } = await createLink({}, '</title><b>Tom & Jo</b>');

    const html = await (await fetch(link.url)).text();

    expect(html).toContain('&lt;b&gt;Tom &amp; Jo&lt;/b&gt;');
    expect(html).not.toContain('<b>');
  });
});
