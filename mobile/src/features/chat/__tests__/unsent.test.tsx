import { MINUTE_MS, SECOND_MS } from '@stoopside/contract';
import { buildDocument, eventually, gone, screen, shown, tap } from '@stoopside/dev/app';
import {
  attach,
  conversationReads,
  delivered,
  numbered,
  sayAll,
  send,
} from '@stoopside/dev/app/chatting';
import { fireEvent } from '@testing-library/react-native';
import {
  createNeighbours,
  openAppAtChat,
  openEmptyDirectChat,
  reconnect,
  RULES,
  UPLOAD,
  waitUntilNotSent,
} from './chatSteps';

describe('with no network', () => {
  async function openChatThenGoOffline() {
    const opened = await openEmptyDirectChat();
    opened.phone.setNetwork(false);
    return opened;
  }

  it('text and files wait, and then go in the order written', async () => {
    const { phone, other, chatId } = await openChatThenGoOffline();
    await send('One');
    await attach(phone, RULES);
    await send('Two');
    await send('Three');

    phone.setNetwork(true);

    await delivered(other, chatId, ['One', 'Rules.pdf', 'Two', 'Three']);
  });

  it('what waits survives a restart', async () => {
    const { phone, other, chatId } = await openChatThenGoOffline();
    await attach(phone, RULES);
    await send('One');

    phone.restart();
    phone.setNetwork(true);

    await delivered(other, chatId, ['Rules.pdf', 'One']);
  });

  it('nothing is given up on in an hour', async () => {
    const { phone, other, chatId } = await openChatThenGoOffline();
    await send('From the basement');

    for (let step = 0; step < 6; step += 1) {
      phone.clock.advance(10 * MINUTE_MS);
      await shown('Waiting for a connection');
    }
    phone.setNetwork(true);

    await delivered(other, chatId, ['From the basement']);
  });

  it('a try that is interrupted counts as no failure', async () => {
    const { phone, proxy } = await openChatThenGoOffline();
    proxy.holdAt('GET /socket.io');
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

  it('a waiting file that the phone has lost says so, and nothing goes in its place', async () => {
    const { phone, proxy } = await openChatThenGoOffline();
    await attach(phone, RULES);
    await phone.files.clear();

    phone.setNetwork(true);

    await shown(/This file is no longer on the phone/);
    expect(proxy.hasCarried(UPLOAD)).toBe(false);
  });
});

describe('a message that gets no answer in three tries', () => {
  async function failToSend(texts = ['Anyone there?']) {
    const opened = await openEmptyDirectChat();
    opened.proxy.cut();
    for (const text of texts) await send(text);
    await waitUntilNotSent(opened.phone);
    reconnect(opened);
    return opened;
  }

  it('makes the two behind it "Not sent" too', async () => {
    await failToSend(['One', 'Two', 'Three']);

    expect(screen.getAllByText('Not sent')).toHaveLength(3);
  });

  it('goes ahead of those two, whichever Retry is tapped', async () => {
    const { other, chatId } = await failToSend(['One', 'Two', 'Three']);

    fireEvent.press(screen.getAllByRole('button', { name: 'Retry' })[1]);

    await delivered(other, chatId, ['One', 'Two', 'Three']);
  });

  it('is not overtaken by one that is written afterwards', async () => {
    const { other, chatId } = await failToSend(['One']);
    await send('Two');

    fireEvent.press((await screen.findAllByRole('button', { name: 'Retry' }))[1]);

    await delivered(other, chatId, ['One', 'Two']);
  });

  it('moves down to one that is written afterwards', async () => {
    const { other, chatId } = await failToSend(['One']);
    await other.say(chatId, 'News');
    await conversationReads(['One', 'News']);

    await send('Two');

    await conversationReads(['News', 'One', 'Two']);
  });

  it('is never sent once it is deleted', async () => {
    const { other, chatId } = await failToSend(['One', 'One']);

    fireEvent.press(screen.getAllByRole('button', { name: 'Delete' })[0]);
    await tap('Retry');

    await gone(/Not sent|Sending/);
    await delivered(other, chatId, ['One']);
  });

  it('stays above the messages that arrive after it', async () => {
    const { other, chatId } = await failToSend();

    await other.say(chatId, 'News');

    await conversationReads(['Anyone there?', 'News']);
  });

  it('is pointed to once later messages have pushed it out of view', async () => {
    const { other, chatId } = await failToSend();

    await sayAll(other, chatId, numbered('News', 20));

    expect(await screen.findByLabelText('Show the message that was not sent')).toBeOnTheScreen();
  });

  it('is marked in the list of chats', async () => {
    const { other } = await failToSend();

    await tap('Back');

    expect(await screen.findByRole('button', { name: other.name })).toHaveTextContent(/Not sent/);
  });
});

describe('a slow upload', () => {
  async function startSlowUpload() {
    const opened = await openEmptyDirectChat();
    opened.proxy.holdAt('Rules.pdf');
    await attach(opened.phone, RULES);
    await shown(/^Uploading · \d+%/);
    await eventually(() => expect(opened.proxy.isHolding()).toBe(true));
    return opened;
  }

  it('keeps no new text waiting', async () => {
    const { other, chatId } = await startSlowUpload();

    await send('It is on its way');

    await delivered(other, chatId, ['It is on its way']);
  });

  it('keeps no file in another chat waiting', async () => {
    const { phone, other, community } = await startSlowUpload();
    await tap('Back');
    await tap('Maple Court');

    await attach(phone, { 'Rota.txt': buildDocument('txt') });
    await tap(/^Send$/);

    await delivered(other, community.chatId, ['Rota.txt']);
  });

  it('is neither sent nor kept after Cancel', async () => {
    const { phone, proxy, other, chatId } = await startSlowUpload();

    await tap('Cancel');

    expect(phone.files.held.size).toBe(0);
    proxy.restore();
    await attach(phone, { 'Next.txt': buildDocument('txt') });
    await delivered(other, chatId, ['Next.txt']);
  });

  it('starts afresh when the network goes and comes back', async () => {
    const { phone, proxy } = await startSlowUpload();

    phone.setNetwork(false);
    await shown('Waiting for a connection');
    phone.setNetwork(true);

    await eventually(() => expect(proxy.timesCarried(UPLOAD)).toBe(2));
  });
});

describe('an upload that keeps breaking', () => {
  async function breakUploads() {
    const opened = await openEmptyDirectChat();
    opened.proxy.cutAt(UPLOAD);
    await attach(opened.phone, RULES);
    await waitUntilNotSent(opened.phone);
    return opened;
  }

  it('stops after three tries, and says why', async () => {
    const { proxy } = await breakUploads();

    expect(proxy.timesCarried(UPLOAD)).toBe(3);
    expect(screen.getByText(/Can't reach Stoopside/)).toBeOnTheScreen();
  });

  it('arrives after Retry', async () => {
    const { proxy, other, chatId } = await breakUploads();
    proxy.restore();

    await tap('Retry');

    await delivered(other, chatId, ['Rules.pdf']);
  });
});

describe('a file that the server refuses for its type', () => {
  async function sendFakeThenRules() {
    const opened = await openEmptyDirectChat();
    await attach(opened.phone, { 'Fake.pptx': buildDocument('pdf'), ...RULES });
    return opened;
  }

  it('gives the reason, and no Retry', async () => {
    await sendFakeThenRules();

    expect(await shown(/“Fake.pptx” is damaged/)).toBeOnTheScreen();
    expect(screen.queryByText('Retry')).toBeNull();
  });

  it('lets the queue go on', async () => {
    const { other, chatId } = await sendFakeThenRules();

    await delivered(other, chatId, ['Rules.pdf']);
  });

  it('goes with Discard', async () => {
    await sendFakeThenRules();

    await tap('Discard');

    await conversationReads(['Rules.pdf']);
  });

  it('gives its caption back to the composer at Discard', async () => {
    const { phone } = await openAppAtChat((await createNeighbours()).member, 'Maple Court');
    await attach(phone, { 'Fake.pptx': buildDocument('pdf') });
    await send('Please read');

    await tap('Discard');

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Please read');
  });
});

describe('a message whose ack was lost', () => {
  async function loseAck() {
    const opened = await openEmptyDirectChat();
    opened.proxy.loseReplies();
    await send('Once');
    await delivered(opened.other, opened.chatId, ['Once']);
    opened.proxy.cut();
    return opened;
  }

  it('is stored once and shown once', async () => {
    const { phone, proxy, other, chatId } = await loseAck();

    reconnect({ phone, proxy });
    await send('Next');

    await delivered(other, chatId, ['Once', 'Next']);
    await conversationReads(['Once', 'Next']);
  });

  it('stops being "Not sent" once the phone finds it on the server', async () => {
    const { phone, proxy } = await loseAck();
    await waitUntilNotSent(phone);
    await tap('Back');
    await shown('Not sent');

    reconnect({ phone, proxy });

    await gone('Not sent');
  });
});

describe('a message that a rule refuses', () => {
  it('is "Not sent" at the first try, also in a chat that has become unavailable', async () => {
    const { phone, me, other } = await openEmptyDirectChat();
    phone.setNetwork(false);
    await send('Too late');
    await other.block(me.id);

    phone.setNetwork(true);

    await screen.findByRole('button', { name: 'Block' });
    expect(await shown('Not sent')).toBeOnTheScreen();
  });

  it("is announced in the rule's words if its chat is no longer open", async () => {
    const { community, admin, member } = await createNeighbours();
    const { phone } = await openAppAtChat(member, 'Maple Court');
    phone.setNetwork(false);
    await send('Too late');
    await tap('Back');
    await admin.removeMember(community.id, member.id);

    phone.setNetwork(true);

    expect(await shown('Not sent: Too late')).toBeOnTheScreen();
    expect(screen.getByText('You do not have access to this chat')).toBeOnTheScreen();
  });
});
