import { eventually, gone, longPress, screen, shown, tap } from '@stoopside/dev/app';
import { stored, storedText } from '@stoopside/dev/app/storage';
import { createNeighbours, openAppAtChat, sayFile, VIEWED_RULES, viewedFile } from './chatSteps';

const BINS = 'Bins go out on Monday';

function pin(user, message) {
  return user.call('PUT', `/messages/${message.id}/pin`);
}

/** Opens the chat, as `admin` or `member`, after the admin has written about the bins. */
async function readAboutBins(reader, fields = {}) {
  const neighbours = await createNeighbours(fields);
  const message = await neighbours.admin.say(neighbours.chatId, BINS);
  const opened = await openAppAtChat(neighbours[reader], 'Maple Court');
  await shown(BINS);
  return { ...neighbours, ...opened, message };
}

async function readPinned(reader) {
  const opened = await readAboutBins(reader);
  await pin(opened.admin, opened.message);
  await shown('Pinned');
  return opened;
}

describe('pinning', () => {
  it('puts the message at the top of the chat', async () => {
    await readAboutBins('admin', { placeType: 'gym' });
    await longPress(BINS);

    await tap(/^Pin$/);

    expect(await screen.findByRole('button', { name: 'Pinned' })).toHaveTextContent(/Bins go out/);
  });

  it('says in a home that later members will see it', async () => {
    const { phone } = await readAboutBins('admin');
    await longPress(BINS);

    await tap(/^Pin$/);

    await shown('Pinned');
    expect(phone.questions[0].message).toMatch(/People who join later will see it/);
  });

  it('is not offered to a member', async () => {
    await readAboutBins('member');

    await longPress(BINS);

    await shown('Copy text');
    expect(screen.queryByText('Pin')).toBeNull();
  });
});

describe("a chat's pins", () => {
  it('are one tap from its top, where a pinned file opens', async () => {
    const { phone, admin, chatId } = await readPinned('member');
    await pin(admin, await sayFile(admin, chatId));

    await tap('2 pinned');
    await screen.findByRole('heading', { name: 'Pinned' });
    await tap(/^PDF · /);

    expect(await viewedFile(phone)).toEqual(VIEWED_RULES);
  });

  it('can be unpinned by an admin', async () => {
    await readPinned('admin');
    await tap('Pinned');

    await tap('Unpin');

    expect(await shown('Nothing is pinned')).toBeOnTheScreen();
  });

  it('let an admin unpin one that a block hides', async () => {
    const { admin, member, chatId } = await createNeighbours();
    await pin(admin, await member.say(chatId, BINS));
    await member.block(admin.id);
    await openAppAtChat(admin, 'Maple Court');
    await tap('This message is not available');

    await tap('Unpin');

    expect(await shown('Nothing is pinned')).toBeOnTheScreen();
  });

  it('lose a message that is deleted', async () => {
    const { admin, message } = await readPinned('member');

    await admin.call('DELETE', `/messages/${message.id}`);

    await gone('Pinned');
  });

  it('keep nothing in storage of a message that was deleted while offline', async () => {
    const { phone, admin, message } = await readPinned('member');
    await tap('Back');
    await stored('"pins"');
    phone.setNetwork(false);
    await admin.call('DELETE', `/messages/${message.id}`);

    phone.setNetwork(true);

    await eventually(async () => expect(await storedText()).not.toContain(BINS));
  });
});
