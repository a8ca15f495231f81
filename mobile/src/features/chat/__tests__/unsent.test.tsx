import { MINUTE_MS, SECOND_MS } from '@stoopside/contract';
import {
  buildDocument,
  createCommunity,
  createDirectChat,
  createMember,
  eventually,
  gone,
  openApp,
  screen,
  shown,
  tap,
} from '@stoopside/dev/app';
import { conversationReads, delivered, openChat, send } from '@stoopside/dev/app/chatting';
import { openAppOnLine } from '@stoopside/dev/app/line';
import { stored } from '@stoopside/dev/app/storage';

/** A direct chat in which "Hello" has just been sent. */
async function startChatting() {
  const { first: me, second: other, chatId } = await createDirectChat();
  const { phone, line } = await openAppOnLine(me);
  await openChat(other.name);
  await shown('No messages yet');
  await send('Hello');
  await gone('Sending…');
  return { phone, line, me, other, chatId };
}

function waitUntilGivenUp(phone) {
  return eventually(() => {
    phone.clock.advance(10 * SECOND_MS);
    screen.getByText('Not sent');
  });
}

/** Spares a test socket.io's own wait, which is on real timers. */
function reconnect({ phone, line }) {
  phone.setNetwork(false);
  line.restore();
  phone.setNetwork(true);
}

describe('with no network', () => {
  it('delivers messages once and in order, though the app restarts in between', async () => {
    const { phone, other, chatId } = await startChatting();
    phone.setNetwork(false);
    await send('One');
    await send('Two');
    phone.setAppState('background');
    await stored(other.name);
    phone.restart();
    await openChat(other.name);
    await send('Three');

    phone.setNetwork(true);

    await delivered(other, chatId, ['Hello', 'One', 'Two', 'Three']);
    await conversationReads(['Hello', 'One', 'Two', 'Three']);
  });

  it('gives up on nothing in an hour', async () => {
    const { phone, other, chatId } = await startChatting();
    phone.setNetwork(false);
    await send('From the basement');

    for (let step = 0; step < 6; step += 1) {
      phone.clock.advance(10 * MINUTE_MS);
      await shown('Waiting for a connection');
    }
    phone.setNetwork(true);

    await delivered(other, chatId, ['Hello', 'From the basement']);
  });

  it('counts no failure for a try that the network interrupted', async () => {
    const { phone, line } = await startChatting();
    phone.setNetwork(false);
    line.holdAt('GET /socket.io');
    await send('From the lift');

    for (let floor = 0; floor < 8; floor += 1) {
      phone.setNetwork(true);
      phone.clock.advance(9 * SECOND_MS);
      await shown('From the lift');
      phone.setNetwork(false);
      await shown('Offline');
    }

    expect(screen.queryByText('Not sent')).toBeNull();
  });
});

describe('with a network but no server', () => {
  async function failToSend() {
    const chatting = await startChatting();
    chatting.line.cut();
    await send('Anyone there?');
    await waitUntilGivenUp(chatting.phone);
    reconnect(chatting);
    return chatting;
  }

  it('says "Not sent", and Retry then delivers the message', async () => {
    const { other, chatId } = await failToSend();

    await tap('Retry');

    await delivered(other, chatId, ['Hello', 'Anyone there?']);
  });

  it('never sends a message that was deleted', async () => {
    const { other, chatId } = await failToSend();

    await tap('Delete');

    await gone('Anyone there?');
    await send('Never mind');
    await delivered(other, chatId, ['Hello', 'Never mind']);
  });

  it('says "Not sent" in the list of chats too', async () => {
    const { other } = await failToSend();

    await tap('Back');

    expect(await screen.findByRole('button', { name: other.name })).toHaveTextContent(/Not sent/);
  });
});

describe('an upload that keeps breaking', () => {
  async function breakUploads() {
    const chatting = await startChatting();
    chatting.line.cutAt('POST /files');
    chatting.phone.willPick({ 'Rules.pdf': buildDocument('pdf') });
    await tap('Attach a file');
    await waitUntilGivenUp(chatting.phone);
    return chatting;
  }

  it('stops after three tries, and says why', async () => {
    const { line } = await breakUploads();

    expect(line.timesCarried('POST /files')).toBe(3);
    expect(screen.getByText(/Can't reach Stoopside/)).toBeOnTheScreen();
  });

  it('arrives after Retry', async () => {
    const { line, other, chatId } = await breakUploads();
    line.restore();

    await tap('Retry');

    await delivered(other, chatId, ['Hello', 'Rules.pdf']);
  });
});

describe('a message whose ack was lost', () => {
  async function loseAck() {
    const chatting = await startChatting();
    chatting.line.loseReplies();
    await send('Once');
    await delivered(chatting.other, chatting.chatId, ['Hello', 'Once']);
    chatting.line.cut();
    return chatting;
  }

  it('is stored once and shown once', async () => {
    const { phone, line, other, chatId } = await loseAck();

    reconnect({ phone, line });
    await send('Next');

    await delivered(other, chatId, ['Hello', 'Once', 'Next']);
    await conversationReads(['Hello', 'Once', 'Next']);
  });

  it('stops being "Not sent" once the phone finds it on the server', async () => {
    const { phone, line } = await loseAck();
    await waitUntilGivenUp(phone);
    await tap('Back');
    await shown('Not sent');

    reconnect({ phone, line });

    await gone('Not sent');
  });
});

describe('a message that a rule refuses', () => {
  it('is "Not sent" at the first try, also in a chat that has become unavailable', async () => {
    const { phone, me, other } = await startChatting();
    phone.setNetwork(false);
    await send('Too late');
    await other.block(me.id);

    phone.setNetwork(true);

    await screen.findByRole('button', { name: 'Block' });
    expect(await shown('Not sent')).toBeOnTheScreen();
  });

  it("is announced in the rule's words if its chat is no longer open", async () => {
    const { community, admin } = await createCommunity();
    const me = await createMember(community);
    const phone = await openApp(me);
    await openChat('Maple Court');
    phone.setNetwork(false);
    await send('Too late');
    await tap('Back');
    await admin.removeMember(community.id, me.id);

    phone.setNetwork(true);

    expect(await shown('Not sent: Too late')).toBeOnTheScreen();
    expect(screen.getByText('You do not have access to this chat')).toBeOnTheScreen();
  });
});
