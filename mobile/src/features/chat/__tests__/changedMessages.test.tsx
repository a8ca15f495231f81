import { eventually, gone, longPress, openApp, screen, shown, tap } from '@stoopside/dev/app';
import {
  conversationReads,
  numbered,
  openChat,
  sayAll,
  scrollBack,
} from '@stoopside/dev/app/chatting';
import { stored, storedText } from '@stoopside/dev/app/storage';
import { createNeighbours, openAppAtChat, sayFile, viewedFile } from './chatSteps';

/** Opens the chat, as `admin`, `member` or `rex`, after Rex has been rude in it. */
async function readRudeWords(reader = 'member') {
  const neighbours = await createNeighbours();
  const rude = await neighbours.rex.say(neighbours.chatId, 'Rude words');
  await neighbours.admin.say(neighbours.chatId, 'Be kind');
  const opened = await openAppAtChat(neighbours[reader], 'Maple Court');
  await shown('Rude words');
  return { ...neighbours, ...opened, rude };
}

function deleteIt({ rex, rude }) {
  return rex.call('DELETE', `/messages/${rude.id}`);
}

async function hideIt({ admin, member, rex, rude }) {
  const report = await member.report({ targetUserId: rex.id, messageId: rude.id });
  await admin.call('POST', `/reports/${report.id}/resolve`, { hideMessage: true });
}

function blockReader({ rex, member }) {
  return rex.block(member.id);
}

function renameSender({ rex }) {
  return rex.changeAccount({ displayName: 'Rex Reformed' });
}

function untilNotStored(pattern) {
  return eventually(async () => expect(await storedText()).not.toMatch(pattern));
}

describe('"Delete for everyone"', () => {
  it.each([
    ['the sender', 'rex'],
    ['an admin', 'admin'],
  ])('by %s leaves "Message deleted" in its place', async (_who, reader) => {
    await readRudeWords(reader);
    await longPress('Rude words');

    await tap('Delete for everyone');

    await conversationReads(['Message deleted', 'Be kind']);
  });

  it('asks first', async () => {
    const { phone } = await readRudeWords('rex');
    phone.answersYes = false;
    await longPress('Rude words');

    await tap('Delete for everyone');

    expect(phone.questions).toMatchObject([{ title: 'Delete for everyone?' }]);
  });

  it("is not offered to a member for someone else's message", async () => {
    await readRudeWords();

    await longPress('Rude words');

    await shown('Report message');
    expect(screen.queryByText('Delete for everyone')).toBeNull();
  });

  it('leaves the message open to a report', async () => {
    await deleteIt(await readRudeWords());

    await longPress('Message deleted');

    expect(await shown('Report message')).toBeOnTheScreen();
  });

  it('takes the saved file off a phone that was offline', async () => {
    const { chatId, member, rex } = await createNeighbours();
    const message = await sayFile(rex, chatId);
    const { phone } = await openAppAtChat(member, 'Maple Court');
    await tap('Rules.pdf');
    await viewedFile(phone);
    phone.setNetwork(false);
    await rex.call('DELETE', `/messages/${message.id}`);

    phone.setNetwork(true);

    await eventually(async () =>
      expect(await phone.files.findSaved(message.attachment)).toBeNull(),
    );
  });
});

describe.each([
  ['a deletion', deleteIt, 'Rude words'],
  ['hiding', hideIt, 'Rude words'],
  ['a block', blockReader, /Rex Rowdy|Rude words/],
  ['a new name', renameSender, 'Rex Rowdy'],
])('%s', (_what, change, outdated) => {
  it('shows in place to a reader who has scrolled past the latest page', async () => {
    const neighbours = await createNeighbours();
    const { chatId, admin, member, rex } = neighbours;
    const rude = await rex.say(chatId, 'Rude words');
    await sayAll(admin, chatId, numbered('Note', 52));
    await openAppAtChat(member, 'Maple Court');
    await shown('Note 52');
    scrollBack(40);
    await shown('Rude words');

    await change({ ...neighbours, rude });

    await gone(outdated);
    expect(screen.getByText('Note 1')).toBeOnTheScreen();
  });

  it('reaches an open chat that was offline', async () => {
    const opened = await readRudeWords();
    opened.phone.setNetwork(false);
    await change(opened);

    opened.phone.setNetwork(true);

    await gone(outdated);
    expect(screen.getByText('Be kind')).toBeOnTheScreen();
  });

  it("reaches a closed chat's stored copy on a phone that was offline", async () => {
    const opened = await readRudeWords();
    await tap('Back');
    await stored('Rude words');
    opened.phone.setNetwork(false);
    await change(opened);

    opened.phone.setNetwork(true);

    await untilNotStored(outdated);
  });
});

describe('a block made while the app is open', () => {
  it("closes the actions of the other person's message", async () => {
    const opened = await readRudeWords();
    await longPress('Rude words');
    await shown('Message from Rex Rowdy');

    await blockReader(opened);

    await gone('Message from Rex Rowdy');
  });

  it("takes their name and words out of the blocker's storage", async () => {
    await readRudeWords();
    await stored('Rude words');
    await tap("Rex Rowdy's profile");

    await tap('Block');

    await untilNotStored(/Rex Rowdy|Rude words/);
  });

  it('leaves the chats that it did not touch readable offline', async () => {
    const { chatId, admin, member } = await createNeighbours();
    await sayAll(admin, chatId, ['Earlier', 'Later']);
    const gym = await createNeighbours({ name: 'Iron Gym', placeType: 'gym' });
    await member.joinCommunity(gym.community.id);
    await gym.rex.say(gym.chatId, 'Rude words');
    const phone = await openApp(member);
    await stored('Earlier', 'Rude words');

    await member.block(gym.rex.id);
    await untilNotStored('Rude words');

    phone.setNetwork(false);
    await openChat('Maple Court');
    await conversationReads(['Earlier', 'Later']);
  });
});
