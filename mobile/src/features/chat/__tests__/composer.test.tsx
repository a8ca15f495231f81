import {
  buildDocument,
  createHangWithChat,
  eventually,
  gone,
  longPress,
  screen,
  shown,
  tap,
  typeInto,
} from '@stoopside/dev/app';
import { attach, conversationReads, delivered, openChat, send } from '@stoopside/dev/app/chatting';
import {
  createNeighbours,
  openAppAtChat,
  openEmptyDirectChat,
  RULES,
  sayFile,
  UPLOAD,
  VIEWED_RULES,
  viewedFile,
} from './chatSteps';

describe('a draft', () => {
  it('is there after looking elsewhere', async () => {
    const { other } = await openEmptyDirectChat();
    await typeInto('Message', 'Half a thought');

    await tap('Back');
    await tap(other.name);

    expect(await screen.findByLabelText('Message')).toHaveDisplayValue('Half a thought');
  });

  it('is there after a restart', async () => {
    const { phone, other } = await openEmptyDirectChat();
    await typeInto('Message', 'Half a thought');

    phone.restart();

    await openChat(other.name);
    expect(await screen.findByLabelText('Message')).toHaveDisplayValue('Half a thought');
  });
});

describe('a direct chat', () => {
  it('loses its composer when the other account is deleted', async () => {
    const { other, chatId } = await openEmptyDirectChat();
    await other.say(chatId, 'Goodbye');

    await other.deleteAccount();

    await shown("You can't send messages in this chat any more");
    expect(screen.queryByLabelText('Message')).toBeNull();
  });

  it('sends the rest when the phone refuses one of several files', async () => {
    const { phone, other, chatId } = await openEmptyDirectChat();

    await attach(phone, { 'Blank.txt': Buffer.alloc(0), ...RULES });

    await delivered(other, chatId, ['Rules.pdf']);
    expect(screen.getByText(/“Blank.txt” is empty/)).toBeOnTheScreen();
  });

  it('opens offline a file that was sent from this phone', async () => {
    const { phone, proxy } = await openEmptyDirectChat();
    await attach(phone, RULES);
    await gone('Cancel');
    phone.setNetwork(false);
    proxy.cut();

    await tap('Rules.pdf');

    expect(await viewedFile(phone)).toEqual(VIEWED_RULES);
  });
});

describe("a file picked in a community's chat", () => {
  async function pickRules() {
    const neighbours = await createNeighbours();
    const opened = await openAppAtChat(neighbours.member, 'Maple Court');
    await attach(opened.phone, RULES);
    return { ...neighbours, ...opened };
  }

  it('waits in the composer with its type and size', async () => {
    const { proxy } = await pickRules();

    expect(screen.getByText(/^PDF · \d+ bytes$/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Remove Rules.pdf')).toBeOnTheScreen();
    expect(proxy.hasCarried(UPLOAD)).toBe(false);
  });

  it('can be opened before it is sent', async () => {
    const { phone } = await pickRules();

    await tap(/^PDF · /);

    expect(await viewedFile(phone)).toEqual(VIEWED_RULES);
  });

  it('is neither sent nor kept once it is removed', async () => {
    const { phone, admin, chatId } = await pickRules();

    await tap('Remove Rules.pdf');
    await send('Never mind');

    await delivered(admin, chatId, ['Never mind']);
    expect(await admin.list(`/chats/${chatId}/files`)).toEqual([]);
    expect(phone.files.held.size).toBe(0);
  });

  it('goes with what is typed as its caption', async () => {
    const { admin, chatId } = await pickRules();

    await send('Please read');

    await eventually(async () =>
      expect(await admin.listMessages(chatId)).toMatchObject([
        { text: 'Please read', attachment: { name: 'Rules.pdf' } },
      ]),
    );
  });

  it('goes ahead of one that is picked after it', async () => {
    const { phone, admin, chatId } = await pickRules();
    await attach(phone, { 'Rota.txt': buildDocument('txt') });

    await tap(/^Send$/);

    await delivered(admin, chatId, ['Rules.pdf', 'Rota.txt']);
  });

  it('still waits after a restart', async () => {
    const { phone } = await pickRules();

    phone.restart();

    await openChat('Maple Court');
    expect(await screen.findByLabelText('Remove Rules.pdf')).toBeOnTheScreen();
  });
});

it("a file picked in a hang's chat waits in the composer too", async () => {
  const { host } = await createHangWithChat();
  const { phone } = await openAppAtChat(host, 'Coffee on the steps');

  await attach(phone, RULES);

  expect(screen.getByLabelText('Remove Rules.pdf')).toBeOnTheScreen();
});

describe('"Send to a chat"', () => {
  async function chooseCommunityForOwnFile() {
    const opened = await openEmptyDirectChat();
    const original = await sayFile(opened.me, opened.chatId);
    await longPress('Rules.pdf');
    await tap('Send to a chat');
    await tap('Maple Court');
    await screen.findByLabelText('Remove Rules.pdf');
    return { ...opened, original };
  }

  it('sends the file with no new upload', async () => {
    const { proxy, other, community } = await chooseCommunityForOwnFile();

    await tap(/^Send$/);

    await delivered(other, community.chatId, ['Rules.pdf']);
    expect(proxy.hasCarried(UPLOAD)).toBe(false);
  });

  it('offers only Discard if the original has been deleted meanwhile', async () => {
    const { me, original } = await chooseCommunityForOwnFile();
    await me.call('DELETE', `/messages/${original.id}`);

    await tap(/^Send$/);

    await shown('Discard');
    expect(screen.queryByText('Retry')).toBeNull();
  });

  it("is not offered for someone else's file", async () => {
    const { other, chatId } = await openEmptyDirectChat();
    await sayFile(other, chatId);
    await conversationReads(['Rules.pdf']);

    await longPress('Rules.pdf');

    await shown('Share');
    expect(screen.queryByText('Send to a chat')).toBeNull();
  });
});

it('a document from another app is not kept if no chat is chosen for it', async () => {
  const { phone } = await openEmptyDirectChat();
  phone.files.handIn({ uri: 'data:text/plain,Notes', name: 'Notes.txt', release: () => undefined });
  await shown('Send to');

  await tap('Back');

  expect(phone.files.held.size).toBe(0);
});
