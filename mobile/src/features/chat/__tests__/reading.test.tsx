import { HOUR_MS } from '@stoopside/contract';
import {
  createHangWithChat,
  createMember,
  eventually,
  handset,
  longPress,
  screen,
  server,
  shown,
  tap,
} from '@stoopside/dev/app';
import {
  conversationReads,
  delivered,
  longConversationReads,
  numbered,
  openChat,
  sayAll,
  scrollBack,
  send,
} from '@stoopside/dev/app/chatting';
import { stored, storedText } from '@stoopside/dev/app/storage';
import { fireEvent } from '@testing-library/react-native';
import { createNeighbours, openAppAtChat, openEmptyDirectChat, sayFile } from './chatSteps';

/** Opens, as a member, a chat in which the admin has said these things. */
async function openChatWith(texts) {
  const neighbours = await createNeighbours();
  await sayAll(neighbours.admin, neighbours.chatId, texts);
  const opened = await openAppAtChat(neighbours.member, 'Maple Court');
  await shown(texts.at(-1));
  return { ...neighbours, ...opened };
}

describe('an open chat', () => {
  it("keeps the server's order on a phone whose clock is an hour wrong", async () => {
    const { phone, other, chatId } = await openEmptyDirectChat();
    await other.say(chatId, 'One');
    phone.clock.advance(-HOUR_MS);

    await send('Two');
    await delivered(other, chatId, ['One', 'Two']);
    await other.say(chatId, 'Three');

    await conversationReads(['One', 'Two', 'Three']);
  });

  it("asks Android to put the inverted list's scroll bar back on the right", async () => {
    await openChatWith(['Hello']);

    expect(screen.getByLabelText('Messages')).toHaveProp('isInvertedVirtualizedList', true);
  });

  it('opens a link that is tapped', async () => {
    const { phone } = await openChatWith(['The rota is at https://maple.example/rota.']);

    fireEvent.press(screen.getByRole('link'));

    expect(phone.openedUrls).toEqual(['https://maple.example/rota']);
  });

  it('offers a link to a screen reader as an action of its bubble', async () => {
    const { phone } = await openChatWith(['The rota is at https://maple.example/rota.']);
    const bubble = screen.getByRole('button', { name: /The rota is at/ });
    const { name } = bubble.props.accessibilityActions.find(({ label }) => /^Open/.test(label));

    fireEvent(bubble, 'accessibilityAction', { nativeEvent: { actionName: name } });

    expect(phone.openedUrls).toEqual(['https://maple.example/rota']);
  });

  it("copies a message's text after a long press", async () => {
    await openChatWith(['The door code is 4821']);
    await longPress('The door code is 4821');

    await tap('Copy text');

    expect(handset.clipboard).toBe('The door code is 4821');
  });

  it('leads to a Files screen that names it', async () => {
    await openChatWith(['Hello']);

    await tap(/^Files$/);

    await shown('No files yet');
    expect(screen.getByText('Maple Court')).toBeOnTheScreen();
  });
});

it("a chat's Files shows what was last seen after a restart with no network", async () => {
  const { phone, admin, chatId } = await openChatWith(['Hello']);
  await sayFile(admin, chatId);
  await tap(/^Files$/);
  await stored('"chatFiles"');
  phone.setNetwork(false);
  phone.restart();
  await openChat('Maple Court');

  await tap(/^Files$/);

  expect(await screen.findByLabelText('Share Rules.pdf')).toBeOnTheScreen();
});

describe("a home's chat", () => {
  const STARTS_HERE = /You see this chat from when you joined/;

  async function joinLate() {
    const { community, chatId, admin } = await createNeighbours();
    await admin.say(chatId, 'Before');
    return { chatId, admin, newcomer: await createMember(community) };
  }

  it('tells a later member where it starts', async () => {
    const { chatId, admin, newcomer } = await joinLate();
    await admin.say(chatId, 'Welcome');

    await openAppAtChat(newcomer, 'Maple Court');

    await shown('Welcome');
    expect(await shown(STARTS_HERE)).toBeOnTheScreen();
  });

  it('tells a later member why it is empty', async () => {
    const { newcomer } = await joinLate();

    await openAppAtChat(newcomer, 'Maple Court');

    expect(await shown(STARTS_HERE)).toBeOnTheScreen();
  });

  it('says nothing of it to someone who has it all', async () => {
    await openChatWith(['Hello']);

    expect(screen.queryByText(STARTS_HERE)).toBeNull();
  });
});

describe('scrolling back', () => {
  const NOTES = numbered('Note', 60);

  async function failToLoadOlder() {
    const { proxy } = await openChatWith(NOTES);
    proxy.cutAt('before=');
    scrollBack(40);
    await shown("Couldn't load earlier messages");
    proxy.restore();
  }

  async function missNewsWhileScrolledBack() {
    const opened = await openChatWith(numbered('Note', 20));
    scrollBack(5);
    await screen.findByLabelText('Jump to latest');
    await opened.admin.say(opened.chatId, 'News');
    return screen.findByLabelText('Jump to latest, 1 unread');
  }

  it('loads older messages', async () => {
    await openChatWith(NOTES);

    await longConversationReads(NOTES);
  });

  it('loads them on Retry after a failure', async () => {
    await failToLoadOlder();

    await tap('Retry');

    expect(await shown('Note 10')).toBeOnTheScreen();
  });

  it('counts on "Jump to latest" what arrives meanwhile', async () => {
    expect(await missNewsWhileScrolledBack()).toBeOnTheScreen();
  });

  it('leaves unread what arrived meanwhile', async () => {
    await missNewsWhileScrolledBack();

    await tap('Back');

    expect(await screen.findByLabelText('Chats, 1 unread')).toBeOnTheScreen();
  });
});

describe('catching up', () => {
  it('shows more than a page of missed messages in order, though new ones arrive', async () => {
    const { phone, proxy, admin, chatId } = await openChatWith(['Seen']);
    const [missed, fresh] = [numbered('Missed', 110), numbered('Fresh', 3)];
    phone.setNetwork(false);
    await sayAll(admin, chatId, missed);
    proxy.holdAt('/messages?since=');

    phone.setNetwork(true);
    await eventually(() => expect(proxy.isHolding()).toBe(true));
    await sayAll(admin, chatId, fresh);
    proxy.restore();

    await longConversationReads(['Seen', ...missed, ...fresh]);
  });

  it('fetches a message whose event was lost, when the next one arrives', async () => {
    const { admin, chatId } = await openChatWith(['One']);
    await stored('syncedSeq');
    await server.context.db.query(
      `UPDATE chats SET last_seq = 2 WHERE id = :chatId;
       INSERT INTO messages (id, chat_id, seq, sender_id, client_id, text, created_at)
       VALUES (gen_random_uuid(), :chatId, 2, :senderId, gen_random_uuid(), 'Two', now())`,
      { replacements: { chatId, senderId: admin.id } },
    );

    await admin.say(chatId, 'Three');

    await conversationReads(['One', 'Two', 'Three']);
  });
});

describe('after a backup is restored', () => {
  /** Puts the chat back to when it had one message. */
  function restoreBackup(chatId) {
    return server.context.db.query(
      `DELETE FROM messages WHERE chat_id = :chatId AND seq > 1;
       UPDATE chats SET last_seq = 1 WHERE id = :chatId`,
      { replacements: { chatId } },
    );
  }

  it.each([0, 1, 3])(
    'an open chat drops what is lost, and shows %i new messages',
    async (count) => {
      const { phone, admin, chatId } = await openChatWith(['Kept', 'Lost 1', 'Lost 2']);
      phone.setNetwork(false);
      await restoreBackup(chatId);
      await sayAll(admin, chatId, numbered('New', count));

      phone.setNetwork(true);

      await conversationReads(['Kept', ...numbered('New', count)]);
    },
  );

  it("a closed chat's stored copy is replaced", async () => {
    const { phone, admin, chatId } = await openChatWith(['Kept', 'Lost 1', 'Lost 2']);
    await tap('Back');
    await stored('Lost 1');
    phone.setNetwork(false);
    await restoreBackup(chatId);
    await sayAll(admin, chatId, ['New 1', 'New 2']);

    phone.setNetwork(true);

    await stored('New 1');
    expect(await storedText()).not.toContain('Lost');
  });
});

describe('losing a seat while its chat is open', () => {
  async function loseSeat() {
    const { hang, host, guests, chatId } = await createHangWithChat();
    await host.say(chatId, 'The door code is 4711');
    const opened = await openAppAtChat(guests[0], 'Coffee on the steps');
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
    const { phone, proxy } = await loseSeat();
    proxy.holdAt('/messages');

    phone.setAppState('background');
    phone.setAppState('active');

    await eventually(() => expect(proxy.isHolding()).toBe(true));
    expect(screen.getByText('Your access to this chat has ended')).toBeOnTheScreen();
  });
});
