import { createCommunity, createMember } from '@stoopside/dev/testing';
import { downloadStatus, sendDocument } from '@stoopside/dev/testing/factories/files';
import { useTestServer } from '@stoopside/dev/testing/vitest';
import { beforeAll, describe, expect, it } from 'vitest';
import { deleteMessage, listPins, pin, unpin } from './actions';

await useTestServer();

/** A community whose admin sent a file before the newcomer joined. */
async function joinLate(placeType = 'apartment') {
  const { community, admin } = await createCommunity({ placeType });
  const earlier = await sendDocument(admin, community.chatId);
  const newcomer = await createMember(community);
  return { community, chatId: community.chatId, admin, earlier, newcomer };
}

describe('a new member of a home', () => {
  let chatId, earlier, newcomer;

  beforeAll(async () => {
    ({ chatId, earlier, newcomer } = await joinLate());
  });

  it.each([
    '/chats/:id/messages',
    '/chats/:id/messages?since=0',
    '/chats/:id/messages?before=2',
    '/chats/:id/messages?cursor=2',
    '/chats/:id/files',
    '/me/files',
    '/me/files?search=rules',
  ])('gets nothing earlier from %s', async (path) => {
    expect(await newcomer.list(path.replace(':id', chatId))).toEqual([]);
  });

  it('gets no preview of it', async () => {
    expect(await newcomer.list('/chats')).toMatchObject([{ lastMessage: null }]);
  });

  it.each(['/chats', '/communities'])('has none of it unread in %s', async (path) => {
    expect(await newcomer.list(path)).toMatchObject([{ unreadCount: 0 }]);
  });

  it('cannot download an earlier file by its key', async () => {
    expect(await downloadStatus(newcomer, earlier.attachment)).toBe(404);
  });

  it('cannot tell that a message exists by trying to delete it', async () => {
    await expect(deleteMessage(newcomer, earlier)).rejects.toMatchObject({ status: 404 });
  });

  it('is told that earlier messages are hidden', async () => {
    expect(await newcomer.get(`/chats/${chatId}`)).toMatchObject({ earlierMessagesHidden: true });
  });
});

describe("a home's history", () => {
  it('starts for each member when they joined', async () => {
    const { chatId, admin, newcomer } = await joinLate();

    const later = await admin.say(chatId, 'Welcome');

    expect(await newcomer.listMessages(chatId)).toEqual([later]);
  });

  it('starts at the first joining for someone who left and came back', async () => {
    const { community, chatId, admin, newcomer } = await joinLate();
    const later = await admin.say(chatId, 'Welcome');
    await newcomer.leaveCommunity(community.id);

    await newcomer.joinCommunity(community.id);

    expect(await newcomer.listMessages(chatId)).toEqual([later]);
  });

  it('starts at the return for someone who was removed', async () => {
    const { community, chatId, admin, newcomer } = await joinLate();
    await admin.say(chatId, 'Welcome');
    await admin.removeMember(community.id, newcomer.id);

    await newcomer.redeemInvite((await admin.createInvite(community.id)).code);

    expect(await newcomer.listMessages(chatId)).toEqual([]);
  });

  it('stays closed when the home becomes a gym', async () => {
    const { community, chatId, admin, newcomer } = await joinLate();

    await admin.call('PATCH', `/communities/${community.id}`, { placeType: 'gym' });

    expect(await newcomer.listMessages(chatId)).toEqual([]);
  });

  it('cannot be opened by a later admin who pins from it', async () => {
    const { community, admin, earlier, newcomer } = await joinLate();
    await admin.setRole(community.id, newcomer.id, 'admin');

    await expect(pin(newcomer, earlier)).rejects.toMatchObject({ status: 404 });
  });
});

describe("a gym's history", () => {
  it('is open to a new member', async () => {
    const { chatId, earlier, newcomer } = await joinLate('gym');

    expect(await newcomer.listMessages(chatId)).toEqual([earlier]);
  });

  it('stays open to its members when it becomes a home', async () => {
    const { community, chatId, admin, earlier, newcomer } = await joinLate('gym');

    await admin.call('PATCH', `/communities/${community.id}`, { placeType: 'apartment' });

    expect(await newcomer.listMessages(chatId)).toEqual([earlier]);
  });
});

describe('an earlier file that is pinned in a home', () => {
  async function pinEarlierFile() {
    const setup = await joinLate();
    await pin(setup.admin, setup.earlier);
    return setup;
  }

  it("is among a later member's pins", async () => {
    const { chatId, earlier, newcomer } = await pinEarlierFile();

    expect(await listPins(newcomer, chatId)).toEqual([earlier]);
  });

  it('can be downloaded by them', async () => {
    const { earlier, newcomer } = await pinEarlierFile();

    expect(await downloadStatus(newcomer, earlier.attachment)).toBe(200);
  });

  it('is found in their Files', async () => {
    const { earlier, newcomer } = await pinEarlierFile();

    expect(await newcomer.list('/me/files', { search: 'rules' })).toMatchObject([earlier]);
  });

  it('is lost to them when it is unpinned', async () => {
    const { admin, earlier, newcomer } = await pinEarlierFile();

    await unpin(admin, earlier);

    expect(await downloadStatus(newcomer, earlier.attachment)).toBe(404);
  });
});
