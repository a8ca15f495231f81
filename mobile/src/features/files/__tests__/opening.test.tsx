import { FILE_EXTENSIONS } from '@stoopside/contract';
import { fireEvent } from '@testing-library/react-native';
import {
  buildDocument,
  createDirectChat,
  createHangWithChat,
  eventually,
  gone,
  longPress,
  openApp,
  screen,
  shown,
  tap,
  testing,
} from '@stoopside/dev/app';
import { attach, conversationReads, delivered, openChat } from '@stoopside/dev/app/chatting';
import { openAppBehindProxy } from '@stoopside/dev/app/network';

const RULES = { 'Rules.pdf': buildDocument('pdf') };
const DOWNLOAD = 'GET /files/';

/** What the viewer or the share sheet has been given, once that is this many files. */
async function handedOver(phone, count) {
  await eventually(() => expect(phone.handedFiles).toHaveLength(count));
  return Promise.all(
    phone.handedFiles.map(async ({ to, name, content }) => ({
      to,
      name,
      hex: Buffer.from(await content.arrayBuffer()).toString('hex'),
    })),
  );
}

function viewed(name, content) {
  return { to: 'viewer', name, hex: content.toString('hex') };
}

/** Opens a direct chat in which the other person has sent these [name, content] pairs. */
async function openDirectChat(received = []) {
  const { first, second: other, chatId } = await createDirectChat();
  for (const [name, content] of received) {
    await other.say(chatId, await other.upload(name, content));
  }
  const { phone, proxy } = await openAppBehindProxy(first);
  await openChat(other.name);
  return { phone, proxy, other, chatId };
}

it.each([
  [
    'each of the eight extensions',
    FILE_EXTENSIONS.map((extension) => [`Plan.${extension}`, buildDocument(extension)]),
  ],
  [
    'odd names',
    [
      ['Правила 游戏.pdf', buildDocument('pdf')],
      ['50% off #2 "final".XLSX', buildDocument('xlsx')],
      ['../notes.txt', buildDocument('txt')],
      [`${'n'.repeat(245)}.docx`, buildDocument('docx')],
    ],
  ],
])('opens files that were sent with %s', async (_what, files) => {
  const { phone, other, chatId } = await openDirectChat();

  await attach(phone, Object.fromEntries(files));
  await delivered(
    other,
    chatId,
    files.map(([name]) => name),
  );
  await gone(/Cancel|Sending/);

  for (const [index, [name, content]] of files.entries()) {
    await tap(name);
    expect((await handedOver(phone, index + 1))[index]).toEqual(viewed(name, content));
  }
});

describe('opening', () => {
  it('gives each of two files with one name its own content', async () => {
    const files = ['Milk', 'Eggs'].map((words) => ['notes.txt', Buffer.from(words)]);
    const { phone } = await openDirectChat(files);
    await conversationReads(['notes.txt', 'notes.txt']);

    screen
      .getAllByRole('button', { name: 'notes.txt' })
      .forEach((bubble) => fireEvent.press(bubble));

    expect(await handedOver(phone, 2)).toEqual(
      expect.arrayContaining(files.map((file) => viewed(...file))),
    );
  });

  it('uses the saved copy on a second tap, with no network', async () => {
    const { phone, proxy } = await openDirectChat(Object.entries(RULES));
    await tap('Rules.pdf');
    const [firstTime] = await handedOver(phone, 1);
    phone.setNetwork(false);
    proxy.cut();

    await tap('Rules.pdf');

    expect(await handedOver(phone, 2)).toEqual([firstTime, firstTime]);
  });

  it('stops at Cancel', async () => {
    const { phone, proxy } = await openDirectChat(Object.entries(RULES));
    proxy.holdAt(DOWNLOAD);
    await tap('Rules.pdf');
    await shown('Downloading · 0%');

    await tap('Cancel');

    await gone(/Downloading|Retry/);
    expect(phone.handedFiles).toEqual([]);
  });

  it('works on Retry after a broken download', async () => {
    const { phone, proxy } = await openDirectChat(Object.entries(RULES));
    proxy.cutAt(DOWNLOAD);
    await tap('Rules.pdf');
    await shown(/The download didn’t finish/);
    proxy.restore();

    await tap('Retry');

    expect(await handedOver(phone, 1)).toEqual([viewed('Rules.pdf', RULES['Rules.pdf'])]);
  });

  it('offers Share on a long press', async () => {
    const { phone } = await openDirectChat(Object.entries(RULES));

    await longPress('Rules.pdf');
    await tap('Share');

    expect(await handedOver(phone, 1)).toMatchObject([{ to: 'shareSheet', name: 'Rules.pdf' }]);
  });
});

describe('the Files list that Hang detail leads to', () => {
  async function openFilesOfHang() {
    const { host, guests, chatId } = await createHangWithChat();
    await testing.sendDocument(host, chatId);
    const phone = await openApp(guests[0]);
    await tap('Coffee on the steps');
    await tap('1 file in the chat');
    await shown('Rules.pdf');
    return { phone, host, chatId };
  }

  it('opens a file', async () => {
    const { phone } = await openFilesOfHang();

    fireEvent.press(await shown('Rules.pdf'));

    expect(await handedOver(phone, 1)).toEqual([viewed('Rules.pdf', RULES['Rules.pdf'])]);
  });

  it('takes in a new file', async () => {
    const { host, chatId } = await openFilesOfHang();

    await testing.sendDocument(host, chatId, 'Snacks.txt');

    expect(await shown('Snacks.txt')).toBeOnTheScreen();
  });
});
