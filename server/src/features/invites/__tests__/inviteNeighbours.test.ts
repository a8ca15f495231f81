import { DAY_MS } from '@stoopside/contract';
import { createCommunity, createMember, createUser } from '@stoopside/dev/testing';
import { useTestServer } from '@stoopside/dev/testing/vitest';
import jsQR from 'jsqr';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

const server = await useTestServer();

function askForLink(purpose, { community, admin }) {
  return admin.call('POST', `/communities/${community.id}/invites/${purpose}`);
}

describe('the link to share', () => {
  it('lasts 30 days when it is new', async () => {
    server.clock.freeze();

    expect(await askForLink('share', await createCommunity())).toMatchObject({
      expiresAt: server.clock.fromNow(30 * DAY_MS),
      maxUses: null,
    });
  });

  it.each([
    ['has a week left', () => ({ expiresAt: server.clock.fromNow(7 * DAY_MS) })],
    ['never expires', () => ({})],
  ])('reuses one that %s', async (_what, limits) => {
    server.clock.freeze();
    const setup = await createCommunity();
    const earlier = await setup.admin.createInvite(setup.community.id, limits());

    expect(await askForLink('share', setup)).toEqual(earlier);
  });

  it.each([
    ['has less than a week left', () => ({ expiresAt: server.clock.fromNow(7 * DAY_MS - 1) })],
    ['has a use limit', () => ({ maxUses: 100 })],
  ])('does not reuse one that %s', async (_what, limits) => {
    const setup = await createCommunity();
    const earlier = await setup.admin.createInvite(setup.community.id, limits());

    expect((await askForLink('share', setup)).code).not.toBe(earlier.code);
  });

  it('stays the same after a poster was made', async () => {
    const setup = await createCommunity();
    const earlier = await askForLink('share', setup);

    await askForLink('poster', setup);

    expect(await askForLink('share', setup)).toEqual(earlier);
  });
});

describe("the poster's link", () => {
  it('does not expire', async () => {
    const setup = await createCommunity();
    await askForLink('share', setup);

    expect(await askForLink('poster', setup)).toMatchObject({ expiresAt: null, maxUses: null });
  });

  it('is reused for a reprint', async () => {
    const setup = await createCommunity();
    const first = await askForLink('poster', setup);

    expect(await askForLink('poster', setup)).toEqual(first);
  });

  it('outlasts the account of the admin who printed it', async () => {
    const { community, admin } = await createCommunity();
    await createMember(community);
    const { code } = await askForLink('poster', { community, admin });

    await admin.deleteAccount();

    expect(await (await createUser()).redeemInvite(code)).toMatchObject({ myRole: 'member' });
  });
});

describe.each(['share', 'poster'])('a %s link', (purpose) => {
  it('is replaced once it is revoked', async () => {
    const setup = await createCommunity();
    await setup.admin.call('DELETE', `/invites/${(await askForLink(purpose, setup)).id}`);

    expect(await askForLink(purpose, setup)).toMatchObject({ status: 'valid' });
  });

  it('is refused to a plain member', async () => {
    const { community } = await createCommunity();
    const member = await createMember(community);

    await expect(askForLink(purpose, { community, admin: member })).rejects.toMatchObject({
      status: 403,
    });
  });
});

describe('the poster', () => {
  async function openPoster(name) {
    const { url } = await askForLink('poster', await createCommunity({ name }));
    return { url, html: await (await fetch(`${url}/poster`)).text() };
  }

  it('has a QR code that decodes to the invite link', async () => {
    const { url, html } = await openPoster('Maple Court');

    const [svg] = html.match(/<svg.*<\/svg>/s);
    const pixels = await sharp(Buffer.from(svg)).resize(400, 400).ensureAlpha().raw().toBuffer();

    expect(jsQR(new Uint8ClampedArray(pixels), 400, 400).data).toBe(url);
  });

  it('keeps a community name with HTML as text', async () => {
    const { html } = await openPoster('</title><b>Tom & Jo</b>');

    expect(html).toContain('&lt;b&gt;Tom &amp; Jo&lt;/b&gt;');
    expect(html).not.toContain('<b>');
  });
});
