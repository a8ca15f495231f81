import { FILE_EXTENSIONS } from '@stoopside/contract';
import { fireEvent } from '@testing-library/react-native';
import {
  buildDocument,
  createCommunity,
  createDirectChat,
  createHangWithChat,
  eventually,
  gone,
  longPress,
  openApp,
  openTab,
  screen,
  shown,
  tap,
} from '@stoopside/dev/app';
import { conversationReads, delivered, openChat, send } from '@stoopside/dev/app/chatting';
import { openAppOnLine } from '@stoopside/dev/app/line';

const RULES = { 'Rules.pdf': buildDocument('pdf') };
const UPLOAD = 'POST /files';
const DOWNLOAD = 'GET /files/';

async function attach(phone, files) {
  phone.willPick(files);
  await tap('Attach a file');
}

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
  const { phone, line } = await openAppOnLine(first);
  await openChat(other.name);
  return { phone, line, other, chatId };
}

describe('sending', () => {
  it.each([
    [
      'each of the eight extensions',
      FILE_EXTENSIONS.map((extension) => [`Plan.${extension}`, buildDocument(extension)]),
    ],
    [
      'files with odd names',
      [
        ['Правила 游戏.pdf', buildDocument('pdf')],
        ['50% off #2 "final".XLSX', buildDocument('xlsx')],
        ['../notes.txt', buildDocument('txt')],
        [`${'n'.repeat(245)}.docx`, buildDocument('docx')],
      ],
    ],
  ])('shows and opens %s', async (_what, files) => {
    const { phone } = await openDirectChat();

    await attach(phone, Object.fromEntries(files));
    await conversationReads(files.map(([name]) => name));
    await gone('Cancel');

    for (const [index, [name, content]] of files.entries()) {
      await tap(name);
      expect((await handedOver(phone, index + 1))[index]).toEqual(viewed(name, content));
    }
  });

  it("works in a community's chat", async () => {
    const { community, admin } = await createCommunity();
    const phone = await openApp(admin);
    await openTab('Communities');
    await tap('Maple Court');

    await attach(phone, RULES);

    await delivered(admin, community.chatId, ['Rules.pdf']);
  });

  it("works in a hang's chat", async () => {
    const { host, guests, chatId } = await createHangWithChat();
    const phone = await openApp(host);
    await openChat('Coffee on the steps');

    await attach(phone, RULES);

    await delivered(guests[0], chatId, ['Rules.pdf']);
  });

  it('goes on with the rest when the phone or the server refuses one of several', async () => {
    const { phone, other, chatId } = await openDirectChat();

    await attach(phone, {
      'Blank.txt': Buffer.alloc(0),
      'Fake.pptx': buildDocument('pdf'),
      ...RULES,
    });

    await delivered(other, chatId, ['Rules.pdf']);
    expect(await shown(/“Blank.txt” is empty/)).toBeOnTheScreen();
    expect(await shown(/“Fake.pptx” is damaged/)).toBeOnTheScreen();
  });

  it('keeps a file that was attached offline through a restart', async () => {
    const { phone, other, chatId } = await openDirectChat();
    phone.setNetwork(false);
    await attach(phone, RULES);
    await shown('Waiting for a connection');

    phone.restart();
    phone.setNetwork(true);

    await delivered(other, chatId, ['Rules.pdf']);
  });
});

describe('a slow upload', () => {
  async function startSlowUpload() {
    const opened = await openDirectChat();
    opened.line.holdAt(UPLOAD);
    await attach(opened.phone, RULES);
    await shown(/^Uploading · \d+%/);
    await eventually(() => expect(opened.line.hasCarried(UPLOAD)).toBe(true));
    return opened;
  }

  it('keeps no text waiting', async () => {
    const { other, chatId } = await startSlowUpload();

    await send('It is on its way');

    await delivered(other, chatId, ['It is on its way']);
  });

  it('sends nothing and keeps no copy after Cancel', async () => {
    const { phone, line, other, chatId } = await startSlowUpload();

    await tap('Cancel');

    expect(phone.files.held.size).toBe(0);
    line.restore();
    await attach(phone, { 'Next.txt': buildDocument('txt') });
    await delivered(other, chatId, ['Next.txt']);
  });

  it('starts afresh when the network goes and comes back', async () => {
    const { phone, line } = await startSlowUpload();

    phone.setNetwork(false);
    await shown('Waiting for a connection');
    phone.setNetwork(true);

    await eventually(() => expect(line.timesCarried(UPLOAD)).toBe(2));
  });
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
    const { phone, line } = await openDirectChat(Object.entries(RULES));
    await tap('Rules.pdf');
    const [firstTime] = await handedOver(phone, 1);
    phone.setNetwork(false);
    line.cut();

    await tap('Rules.pdf');

    expect(await handedOver(phone, 2)).toEqual([firstTime, firstTime]);
  });

  it('stops at Cancel', async () => {
    const { phone, line } = await openDirectChat(Object.entries(RULES));
    line.holdAt(DOWNLOAD);
    await tap('Rules.pdf');
    await shown('Downloading · 0%');

    await tap('Cancel');

    await gone(/Downloading|Retry/);
    expect(phone.handedFiles).toEqual([]);
  });

  it('works on Retry after a broken download', async () => {
    const { phone, line } = await openDirectChat(Object.entries(RULES));
    line.cutAt(DOWNLOAD);
    await tap('Rules.pdf');
    await shown(/The download didn’t finish/);
    line.restore();

    await tap('Retry');

    expect(await handedOver(phone, 1)).toEqual([viewed('Rules.pdf', RULES['Rules.pdf'])]);
  });

  it('offers Share on a long press', async () => {
    const { phone } = await openDirectChat(Object.entries(RULES));

    await longPress('Rules.pdf');
    await tap('Share');

    expect(await handedOver(phone, 1)).toMatchObject([{ to: 'shareSheet', name: 'Rules.pdf' }]);
  });

  it('works from the Files list that Hang detail leads to, which takes in new files', async () => {
    const { host, guests, chatId } = await createHangWithChat();
    await host.say(chatId, await host.upload('Rules.pdf', buildDocument('pdf')));
    const phone = await openApp(guests[0]);
    await tap('Coffee on the steps');
    await tap('1 file');
    await shown('Rules.pdf');

    await host.say(chatId, await host.upload('Snacks.txt', Buffer.from('Crisps')));
    await tap(/^6 bytes/);

    expect(await handedOver(phone, 1)).toEqual([viewed('Snacks.txt', Buffer.from('Crisps'))]);
  });
});
