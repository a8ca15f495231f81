import {
  chooseSegment,
  createCommunity,
  createMember,
  createUser,
  gone,
  longPress,
  openApp,
  openTab,
  screen,
  server,
  shown,
  tap,
  typeInto,
} from '@stoopside/dev/app';

const JOINED = 'Apartments · 2 members';

async function openCommunity(user) {
  const phone = await openApp(user);
  await openTab('Communities');
  await tap(/^Maple Court/);
  return phone;
}

async function openSettings(admin, section: string) {
  const phone = await openCommunity(admin);
  await tap('Community settings');
  await tap(section);
  return phone;
}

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

  it("is made with its limits, and shared as the server's page", async () => {
    const { community, admin } = await createCommunity();
    const phone = await openSettings(admin, 'Invite links');
    await tap('New invite link');
    await tap('7 days');
    await tap('5');
    await tap('Create link');
    await shown(/^0 of 5 used · expires/);

    await tap(/^Share /);

    const [{ url }] = await admin.list(`/communities/${community.id}/invites`);
    expect(phone.sharedTexts).toEqual([`Join Maple Court on Stoopside: ${url}`]);
  });

  it('can be revoked', async () => {
    const { admin, invite } = await createInvite();
    await openSettings(admin, 'Invite links');

    await tap(`Revoke ${invite.code}`);

    expect(await shown('Revoked')).toBeOnTheScreen();
  });
});

describe('Edit community', () => {
  it('shows the change after saving, with no question', async () => {
    const phone = await openSettings((await createCommunity()).admin, 'Edit community');
    await tap('Gym');

    await tap('Save changes');

    await shown('Gym · 1 member');
    expect(phone.questions).toEqual([]);
  });

  it.each(['Gym', 'Radius: more', 'Link or place'])(
    'asks before discarding a tap on "%s"',
    async (control) => {
      const phone = await openSettings((await createCommunity()).admin, 'Edit community');
      await tap(control);

      await tap('Back');

      expect(phone.questions).toMatchObject([{ title: 'Discard your changes?' }]);
    },
  );
});

describe('membership', () => {
  it("ends on a removed member's open screen", async () => {
    const { community, admin } = await createCommunity();
    const member = await createMember(community);
    await admin.say(community.chatId, 'The door code is 4711');
    await openCommunity(member);
    await shown(/The door code/);

    await admin.removeMember(community.id, member.id);

    await shown('Your access to this community has ended');
    expect(screen.queryByText(/The door code/)).toBeNull();
  });

  it('cannot be given up by the last admin', async () => {
    const { community, admin } = await createCommunity();
    await createMember(community);
    await openCommunity(admin);

    await tap('Leave community');

    expect(await shown(/^You are the last admin/)).toBeOnTheScreen();
  });

  it('can be given up by an admin who has promoted another', async () => {
    const { community, admin } = await createCommunity();
    await createMember(community, { name: 'Leo' });
    await openSettings(admin, 'Manage members');
    await tap('Manage Leo');
    await tap('Make admin');
    await gone('Make admin');
    await tap('Back');
    await tap('Back');

    await tap('Leave community');

    expect(await shown('Find your community')).toBeOnTheScreen();
  });
});

describe('a report', () => {
  const SPAM = /Cheap watches/;

  async function createSpam() {
    const { community, admin } = await createCommunity();
    const leo = await createMember(community, { name: 'Leo' });
    const reader = await createMember(community);
    const message = await leo.say(community.chatId, 'Cheap watches');
    const listReports = () => admin.list(`/communities/${community.id}/reports`);
    return { community, admin, leo, reader, message, listReports };
  }

  it('from a long press reaches the admins with the message', async () => {
    const { reader, listReports } = await createSpam();
    await openCommunity(reader);
    await longPress(SPAM);
    await tap('Report message');
    await shown(/^This goes to the community's admins/);
    await tap('Spam');
    await typeInto('What happened?', 'Third time');

    await tap('Send report');

    await shown('Report sent');
    expect(await listReports()).toMatchObject([
      { reason: 'spam', text: 'Third time', message: { text: 'Cheap watches' } },
    ]);
  });

  it('from a profile offers a block, which takes their words off the phone', async () => {
    const { reader } = await createSpam();
    await openCommunity(reader);
    await shown(SPAM);
    await chooseSegment('Members');
    await tap('Leo');
    await tap('Report');
    await tap('Harassment');
    await tap('Send report');

    await tap('Block them too');

    await tap(/^Maple Court/);
    await screen.findByRole('button', { name: 'Leave community' });
    expect(screen.queryByText(SPAM)).toBeNull();
    expect(await shown('No messages yet')).toBeOnTheScreen();
  });

  it('lets the admin hide its message', async () => {
    const { community, admin, leo, reader, message } = await createSpam();
    await reader.report({ targetUserId: leo.id, messageId: message.id });
    await openSettings(admin, 'Reports');

    await tap('Hide message');

    await shown('Resolved');
    expect(await reader.listMessages(community.chatId)).toEqual([]);
  });

  it('lets the admin remove a member who has blocked them', async () => {
    const { admin, leo, reader, message } = await createSpam();
    await leo.block(admin.id);
    await reader.report({ targetUserId: leo.id, messageId: message.id });
    await openSettings(admin, 'Reports');

    await tap('Remove member');

    await gone('Remove member');
    expect(await leo.list('/communities')).toEqual([]);
  });
});
