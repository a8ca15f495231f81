import { fireEvent } from '@testing-library/react-native';
import {
  createCommunity,
  createDirectChat,
  createHangWithChat,
  createMember,
  eventually,
  gone,
  handset,
  longPress,
  openApp,
  openTab,
  screen,
  shown,
  tap,
  typeInto,
} from '@stoopside/dev/app';
import {
  conversation,
  conversationReads,
  delivered,
  numbered,
  openChat,
  sayAll,
  send,
} from '@stoopside/dev/app/chatting';
import { openAppOnLine } from '@stoopside/dev/app/line';
import { stored, storedText } from '@stoopside/dev/app/storage';

function scrollBack(y) {
  fireEvent.scroll(screen.getByLabelText('Messages'), {
    nativeEvent: {
      contentOffset: { x: 0, y },
      contentSize: { width: 400, height: conversation().length * 70 },
      layoutMeasurement: { width: 400, height: 900 },
    },
  });
}

describe('the list of chats', () => {
  it('previews and counts new messages as they arrive', async () => {
    const { community, admin } = await createCommunity();
    const noor = await createMember(community, { name: 'Noor' });
    await openApp(admin);
    await openTab('Chats');
    await shown('No messages yet');

    await sayAll(noor, community.chatId, ['Hello', 'The lift\nis out']);

    expect(
      await screen.findByLabelText('Maple Court, 2 unread · Noor: The lift is out'),
    ).toBeOnTheScreen();
    expect(await screen.findByRole('tab', { name: 'Chats, 2 unread' })).toBeOnTheScreen();
  });

  it('stops counting what has been read', async () => {
    const { first, second, chatId } = await createDirectChat();
    await second.say(chatId, 'Hello');
    await openApp(first);
    await openChat(second.name);
    await eventually(async () =>
      expect(await first.get(`/chats/${chatId}`)).toMatchObject({ unreadCount: 0 }),
    );

    await tap('Back');

    expect(await screen.findByLabelText(`${second.name} · Hello`)).toBeOnTheScreen();
  });

  it('still counts a message that came just after the reader left', async () => {
    const { community, admin } = await createCommunity();
    const member = await createMember(community);
    await admin.say(community.chatId, 'Seen');
    const { line } = await openAppOnLine(member);
    line.holdAt('/read ');
    await openChat('Maple Court');
    await eventually(() => expect(line.hasCarried('/read ')).toBe(true));
    await tap('Back');
    await admin.say(community.chatId, 'Not seen');
    await screen.findByRole('tab', { name: 'Chats, 2 unread' });

    line.restore();

    expect(await screen.findByRole('tab', { name: 'Chats, 1 unread' })).toBeOnTheScreen();
  });
});

describe('an open chat', () => {
  it("keeps the server's order on a phone whose clock is an hour wrong", async () => {
    const { first, second, chatId } = await createDirectChat();
    await second.say(chatId, 'One');
    const phone = await openApp(first);
    phone.clock.advance(-60 * 60 * 1000);
    await openChat(second.name);

    await send('Two');
    await delivered(second, chatId, ['One', 'Two']);
    await second.say(chatId, 'Three');

    await conversationReads(['One', 'Two', 'Three']);
  });

  it('keeps what was typed when the user looks elsewhere', async () => {
    const { first, second } = await createDirectChat();
    await openApp(first);
    await openChat(second.name);
    await typeInto('Message', 'Half a thought');

    await tap('Back');
    await tap(second.name);

    expect(await screen.findByLabelText('Message')).toHaveDisplayValue('Half a thought');
  });

  it('loads older messages when scrolled to the top', async () => {
    const { community, admin } = await createCommunity();
    const texts = numbered('Note', 60);
    await sayAll(admin, community.chatId, texts);
    await openApp(admin);
    await openChat('Maple Court');
    await conversationReads(texts.slice(-50));

    scrollBack(2600);

    await conversationReads(texts);
  });

  it('counts on "Jump to latest" what arrives while the reader is scrolled back', async () => {
    const { community, admin } = await createCommunity();
    await sayAll(admin, community.chatId, numbered('Note', 20));
    await openApp(await createMember(community));
    await openChat('Maple Court');
    await shown('Note 20');
    scrollBack(300);

    await admin.say(community.chatId, 'News');

    expect(await screen.findByLabelText('Jump to latest, 1 unread')).toBeOnTheScreen();
  });
});

describe('losing a seat while its chat is open', () => {
  async function loseSeat() {
    const { hang, host, guests, chatId } = await createHangWithChat();
    await host.say(chatId, 'The door code is 4711');
    const opened = await openAppOnLine(guests[0]);
    await openChat('Coffee on the steps');
    await shown('The door code is 4711');
    await host.decide(hang.id, guests[0].id, 'remove');
    await shown('Your access to this chat has ended');
    return opened;
  }

  it('takes away the messages and the composer', async () => {
    await loseSeat();

    expect(screen.queryByText('The door code is 4711')).toBeNull();
    expect(screen.queryByLabelText('Message')).toBeNull();
  });

  it('goes on saying so while the app asks the server again', async () => {
    const { phone, line } = await loseSeat();
    const timesAsked = line.timesCarried('/messages');
    line.holdAt('/messages');

    phone.setAppState('background');
    phone.setAppState('active');

    await eventually(() => expect(line.timesCarried('/messages')).toBeGreaterThan(timesAsked));
    expect(screen.getByText('Your access to this chat has ended')).toBeOnTheScreen();
  });
});

describe('a block', () => {
  async function meetRex() {
    const { community, admin: me } = await createCommunity();
    const rex = await createMember(community, { name: 'Rex Rowdy' });
    await me.say(community.chatId, 'Welcome');
    await rex.say(community.chatId, 'Rude words');
    await me.addToCrew(rex.id);
    await openApp(me);
    return { me, rex };
  }

  it('takes their message, and its open actions, off the screen', async () => {
    const { me, rex } = await meetRex();
    await openChat('Maple Court');
    await longPress('Rude words');
    await shown('Message from Rex Rowdy');

    await rex.block(me.id);

    await conversationReads(['Welcome']);
    await gone(/Rex Rowdy/);
  });

  it("takes their name and words out of the phone's storage", async () => {
    await meetRex();
    await stored('Rex Rowdy', 'Rude words', 'Welcome');
    await openTab('Crew');
    await tap(/^Rex Rowdy/);

    await tap('Block');

    await eventually(async () => expect(await storedText()).not.toMatch(/Rex Rowdy|Rude words/));
  });
});

describe('coming back online', () => {
  async function readRudeWordsThenGoOffline() {
    const { community, admin } = await createCommunity();
    const [me, rex] = [await createMember(community), await createMember(community)];
    const rude = await rex.say(community.chatId, 'Rude words');
    await admin.say(community.chatId, 'Be kind');
    const phone = await openApp(me);
    await openChat('Maple Court');
    await shown('Rude words');
    phone.setNetwork(false);
    return { phone, admin, me, rex, rude };
  }

  it('drops from an open chat a message that an admin has hidden meanwhile', async () => {
    const { phone, admin, me, rex, rude } = await readRudeWordsThenGoOffline();
    const report = await me.report({ targetUserId: rex.id, messageId: rude.id });
    await admin.call('POST', `/reports/${report.id}/resolve`, { hideMessage: true });

    phone.setNetwork(true);

    await conversationReads(['Be kind']);
  });

  it("drops from a closed chat's stored copy a message that a block has hidden meanwhile", async () => {
    const { phone, me, rex } = await readRudeWordsThenGoOffline();
    await tap('Back');
    await stored('Rude words');
    await rex.block(me.id);

    phone.setNetwork(true);

    await eventually(async () => expect(await storedText()).not.toContain('Rude words'));
  });
});

describe('a long press on a message', () => {
  it('offers to copy its text', async () => {
    const { first, second, chatId } = await createDirectChat();
    await second.say(chatId, 'The door code is 4821');
    await openApp(first);
    await openChat(second.name);
    await longPress('The door code is 4821');

    await tap('Copy text');

    expect(handset.clipboard).toBe('The door code is 4821');
  });
});
