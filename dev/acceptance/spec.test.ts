/** The specification's eleven acceptance checks, by their names there. */
import {
  buildDocument,
  buildPdfOfSize,
  chooseSegment,
  createCommunity,
  createDirectChat,
  createHang,
  createMember,
  createUser,
  eventually,
  gone,
  metersNorthOf,
  openApp,
  openTab,
  putPhoneAway,
  screen,
  server,
  setSwitch,
  shown,
  switchState,
  tap,
} from './support';

const MB = 1024 * 1024;

describe('1. Creating a hang', () => {
  it('shows a new coffee under "My communities", with 1 joined', async () => {
    const { community } = await createCommunity();
    await openApp(await createMember(community));

    await tap('New hang');
    await tap('In 1 hour');
    await tap('Post hang');
    await shown(/Hosted by you/);
    await tap('Back');

    expect(await shown('My communities')).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name: 'Coffee and a chat' })).toHaveTextContent(
      /1 joined/,
    );
  });
});

describe('2. Hang group chat', () => {
  it('enables "Open group chat" when the host approves a third person', async () => {
    const { host, askers } = await createHang({ guests: 1, askers: 1 });
    await openApp(host);
    await tap('Coffee on the steps');
    expect(await screen.findByRole('button', { name: 'Open group chat' })).toBeDisabled();

    await tap(`Approve ${askers[0].name}`);

    await eventually(() =>
      expect(screen.getByRole('button', { name: 'Open group chat' })).toBeEnabled(),
    );
  });

  it('creates a chat that all three see', async () => {
    const { host, guests } = await createHang({ guests: 2 });
    await openApp(host);
    await tap('Coffee on the steps');

    await tap('Open group chat');

    await shown(/3 people/);
    for (const person of [host, ...guests]) {
      expect(await person.list('/chats')).toContainEqual(
        expect.objectContaining({ kind: 'hang', title: 'Coffee on the steps' }),
      );
    }
  });
});

describe('3. Join request visibility', () => {
  it('turns "Ask to join" into "Requested"', async () => {
    const { community } = await createHang();
    await openApp(await createMember(community));
    await tap('Coffee on the steps');

    await tap('Ask to join');

    expect(await screen.findByRole('button', { name: 'Requested' })).toBeDisabled();
  });

  it('shows the request to the host, who has the hang open', async () => {
    const { community, hang, host } = await createHang();
    const asker = await createMember(community, { name: 'Noor' });
    await openApp(host);
    await tap('Coffee on the steps');

    await asker.askToJoin(hang.id);

    expect(await screen.findByRole('button', { name: 'Approve Noor' })).toBeOnTheScreen();
  });
});

describe('4. Place join out of range', () => {
  it('refuses someone 1 km away with "Out of range"', async () => {
    const { community } = await createCommunity({
      name: 'Far Tower',
      radiusM: 150,
      joinPolicy: 'link_or_place',
    });
    await openApp(await createUser(), { at: metersNorthOf(community, 1000) });
    await openTab('Map');
    await tap('Far Tower');

    await tap('Join at place');

    expect(await shown(/^Out of range/)).toBeOnTheScreen();
  });
});

describe('5. Revoked invite link', () => {
  it('says "Invite no longer valid", and makes no member', async () => {
    const { community, admin } = await createCommunity();
    const invite = await admin.createInvite(community.id);
    await admin.call('DELETE', `/invites/${invite.id}`);
    const newcomer = await createUser();

    await openApp(newcomer, { launchUrl: `stoopside://invite/${invite.code}` });

    expect(await shown('Invite no longer valid')).toBeOnTheScreen();
    expect(await newcomer.list('/communities')).toEqual([]);
  });
});

describe('6. File sharing', () => {
  it('opens a 2 MB PDF on the other phone with the bytes that were attached', async () => {
    const { first, second } = await createDirectChat();
    const pdf = buildPdfOfSize(2 * MB);
    const sender = await openApp(first);
    await openTab('Chats');
    await tap(second.name);
    sender.willPick({ 'House rules.pdf': pdf });
    await tap('Attach a file');
    await screen.findByRole('button', { name: 'House rules.pdf' });
    await putPhoneAway();

    const receiver = await openApp(second);
    await openTab('Chats');
    await tap(first.name);
    await tap('PDF · 2 MB');

    await eventually(() =>
      expect(receiver.handedFiles).toMatchObject([{ to: 'viewer', name: 'House rules.pdf' }]),
    );
    expect(pdf.equals(Buffer.from(await receiver.handedFiles[0].content.arrayBuffer()))).toBe(true);
  });
});

describe('7. File rejection', () => {
  it.each([
    ['photos.zip', () => buildDocument('docx'), /“photos.zip” is not a type that can be sent/],
    ['talk.pptx', () => Buffer.alloc(30 * MB), /“talk.pptx” is larger than 25 MB/],
  ])('explains why %s is refused, and uploads nothing', async (name, build, explanation) => {
    const { first, second } = await createDirectChat();
    const phone = await openApp(first);
    await openTab('Chats');
    await tap(second.name);
    const earlierLogLines = server.logLines.length;
    phone.willPick({ [name]: build() });

    await tap('Attach a file');

    expect(await shown(explanation)).toBeOnTheScreen();
    expect(phone.files.held.size).toBe(0);
    expect(server.logLines.slice(earlierLogLines).join()).not.toContain('"route":"/files"');
  });
});

describe('8. Blocking', () => {
  it("hides the blocker's hang, even from someone who has it open", async () => {
    const { community, host } = await createHang();
    const blocked = await createMember(community);
    await openApp(blocked);
    await tap('Coffee on the steps');

    await host.block(blocked.id);

    expect(await shown('This hang is not available')).toBeOnTheScreen();
  });

  it("leaves the blocker's hang off the board", async () => {
    const { community, host } = await createHang();
    const blocked = await createMember(community);
    await host.block(blocked.id);

    await openApp(blocked);

    expect(await shown('No open hangs — start one')).toBeOnTheScreen();
  });

  it('makes messaging unavailable', async () => {
    const { first: blocked, second: blocker, chatId } = await createDirectChat();
    await blocked.say(chatId, 'Hello');
    await blocker.block(blocked.id);
    await openApp(blocked);
    await openTab('Chats');

    await tap('Unavailable');

    expect(await shown('Messaging is unavailable')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Message')).toBeNull();
  });
});

describe('9. Admin removal', () => {
  it('takes the chat from a member whom the admin removes', async () => {
    const { community, admin } = await createCommunity();
    const member = await createMember(community, { name: 'Leo' });
    await openApp(admin);
    await openTab('Communities');
    await tap('Maple Court');
    await tap('Community settings');
    await tap('Manage members');
    await tap('Manage Leo');

    await tap('Remove member');

    await gone('Leo');
    await expect(member.listMessages(community.chatId)).rejects.toMatchObject({ status: 404 });
  });

  it('offers the removed member no way back in by map', async () => {
    const { community, admin } = await createCommunity({ name: 'Elm House' });
    const member = await createMember(community);
    await admin.removeMember(community.id, member.id);
    await openApp(member);
    await openTab('Map');

    await tap('Elm House');

    expect(await shown(/You were removed/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Join' })).toBeNull();
  });
});

describe('10. Map consent', () => {
  async function becomeVisibleThenReopen() {
    const { community, admin: neighbour } = await createCommunity();
    const phone = await openApp(await createMember(community), { at: community });
    await openTab('Map');
    await setSwitch('Show me on map', true);
    await eventually(() => expect(switchState('Show me on map').isOn).toBe(true));
    expect(await neighbour.list('/presence')).toHaveLength(1);

    phone.setAppState('background');
    phone.setAppState('active');
    return { phone, neighbour };
  }

  it('ends visibility when the app goes to the background', async () => {
    const { neighbour } = await becomeVisibleThenReopen();

    expect(switchState('Show me on map').isOn).toBe(false);
    await eventually(async () => expect(await neighbour.list('/presence')).toEqual([]));
  });

  it('asks for consent again the next time', async () => {
    const { phone } = await becomeVisibleThenReopen();

    await setSwitch('Show me on map', true);

    const consent = { title: 'Show you on the map?' };
    await eventually(() => expect(phone.questions).toMatchObject([consent, consent]));
  });
});

describe('11. Crew', () => {
  it('lists a person added from their profile, with a Message action', async () => {
    const { community, admin } = await createCommunity();
    await createMember(community, { name: 'Priya' });
    await openApp(admin);
    await openTab('Communities');
    await tap('Maple Court');
    await chooseSegment('Members');
    await tap('Priya');

    await tap('Add to Crew');

    await shown('Remove from Crew');
    await tap('Back');
    await tap('Back');
    await openTab('Crew');
    expect(await screen.findByRole('button', { name: 'Message Priya' })).toBeOnTheScreen();
  });
});
