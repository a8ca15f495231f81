import { DAY_MS, HOUR_MS } from '@stoopside/contract';
import {
  createCommunity,
  createMember,
  createUser,
  eventually,
  openApp,
  openTab,
  screen,
  server,
  shown,
  tap,
  typeInto,
} from '@stoopside/dev/app';
import { openCommunity, openSettings } from './steps';

const JOINED = 'Apartments · 2 members';

describe('an invite link', () => {
  async function createInvite(limits = {}) {
    const { community, admin } = await createCommunity({ joinPolicy: 'link_or_place' });
    return { admin, invite: await admin.createInvite(community.id, limits) };
  }

  it('opened while signed out still joins after sign-in and Profile setup', async () => {
    const { invite } = await createInvite();
    await openApp(null, { launchUrl: `stoopside://invite/${invite.code}` });
    await typeInto('E-mail', 'ada@stoopside.test');
    await tap('Send me a code');
    await shown('Check your e-mail');
    await typeInto('6-digit code', server.mailbox.latestCodeFor('ada@stoopside.test'));
    await typeInto('Name', 'Ada');
    await tap('Continue');

    await tap('Join');

    expect(await shown(JOINED)).toBeOnTheScreen();
  });

  it('opened in the running app shows the community, and asks before joining', async () => {
    const { invite } = await createInvite();
    const user = await createUser();
    const phone = await openApp(user);
    await openTab('Crew');

    phone.openLink(`stoopside://invite/${invite.code}`);

    await shown('Maple Court');
    expect(await user.list('/communities')).toEqual([]);
  });

  it('joins when pasted inside a sentence', async () => {
    const { invite } = await createInvite({ maxUses: 1 });
    await openApp(await createUser());
    await openTab('Communities');
    await tap('Enter invite link');
    await typeInto('Invite link or code', `Come and join us (${invite.url}), it's fun!`);
    await tap('Continue');

    await tap('Join');

    expect(await shown(JOINED)).toBeOnTheScreen();
  });

  it('offers another link when it was used up while on screen', async () => {
    const { invite } = await createInvite({ maxUses: 1 });
    await openApp(await createUser(), { launchUrl: invite.url });
    await shown('Maple Court');
    await (await createUser()).redeemInvite(invite.code);

    await tap('Join');

    expect(await shown('Enter another link')).toBeOnTheScreen();
  });

  it('that is used up leads the member who joined by it to the community', async () => {
    const { invite } = await createInvite({ maxUses: 1 });
    const member = await createUser();
    await member.redeemInvite(invite.code);

    await openApp(member, { launchUrl: invite.url });

    expect(await screen.findByRole('button', { name: 'Leave community' })).toBeOnTheScreen();
  });

  it("is shared as the server's page", async () => {
    const { admin, invite } = await createInvite();
    const phone = await openSettings(admin, 'Invite links');

    await tap(`Share ${invite.code}`);

    expect(phone.sharedTexts).toEqual([`Join Maple Court on Stoopside: ${invite.url}`]);
  });

  it('cannot be shared once it was revoked elsewhere', async () => {
    const { admin, invite } = await createInvite();
    await openSettings(admin, 'Invite links');
    await shown(invite.code);

    await admin.call('DELETE', `/invites/${invite.id}`);

    await shown('Revoked');
    expect(screen.queryByRole('button', { name: /^Share/ })).toBeNull();
  });

  it('cannot be shared once it has expired on screen', async () => {
    const { admin, invite } = await createInvite({ expiresAt: server.clock.fromNow(HOUR_MS) });
    const phone = await openSettings(admin, 'Invite links');
    await shown(invite.code);

    phone.clock.advance(2 * HOUR_MS);

    await shown('Expired');
    expect(screen.queryByRole('button', { name: /^Share/ })).toBeNull();
  });

  it('can be revoked', async () => {
    const { admin, invite } = await createInvite();
    await openSettings(admin, 'Invite links');

    await tap(`Revoke ${invite.code}`);

    expect(await shown('Revoked')).toBeOnTheScreen();
  });
});

describe('New invite link', () => {
  async function openForm() {
    const { community, admin } = await createCommunity();
    await openSettings(admin, 'Invite links');
    await tap('New invite link');
    return () => admin.list(`/communities/${community.id}/invites`);
  }

  it('starts at 30 days', async () => {
    const listLinks = await openForm();

    await tap('Create link');

    await shown(/^0 uses/);
    const [{ createdAt, expiresAt }] = await listLinks();
    expect((Date.parse(expiresAt) - Date.parse(createdAt)) / DAY_MS).toBeCloseTo(30);
  });

  it('takes any number of uses', async () => {
    await openForm();
    await typeInto('Maximum uses', '2');

    await tap('Create link');

    expect(await shown(/^0 of 2 used/)).toBeOnTheScreen();
  });
});

describe('getting neighbours in', () => {
  it.each([0, 1])('shares a link in one tap, with %i other members', async (others) => {
    const { community, admin } = await createCommunity();
    if (others > 0) await createMember(community);
    const phone = await openCommunity(admin);

    await tap('Invite neighbours');

    await eventually(() => expect(phone.sharedTexts).toHaveLength(1));
    const [{ url }] = await admin.list(`/communities/${community.id}/invites`);
    expect(phone.sharedTexts).toEqual([`Join Maple Court on Stoopside: ${url}`]);
  });

  it('opens the poster in the browser', async () => {
    const phone = await openCommunity((await createCommunity()).admin);

    await tap('Print a poster');

    await eventually(() =>
      expect(phone.openedUrls).toEqual([expect.stringMatching(/\/i\/\w{10}\/poster$/)]),
    );
  });

  it('is not offered to a plain member', async () => {
    await openCommunity(await createMember((await createCommunity()).community));

    await screen.findByRole('button', { name: 'Leave community' });

    expect(screen.queryByRole('button', { name: 'Invite neighbours' })).toBeNull();
  });
});
