import { createDirectChat, createHangWithChat } from '@stoopside/dev/testing';
import { sendDocument } from '@stoopside/dev/testing/factories/files';
import { useTestServer } from '@stoopside/dev/testing/vitest';
import { beforeAll, describe, expect, it } from 'vitest';

await useTestServer();

async function namesFound(user, query = {}) {
  return (await user.list('/me/files', query)).map(({ attachment }) => attachment.name);
}

describe('the files of all my chats', () => {
  let community, hang, host, me;

  beforeAll(async () => {
    const setup = await createHangWithChat();
    ({ community, hang, host } = setup);
    me = setup.guests[0];
    const direct = await me.openDirectChat(host.id);
    await sendDocument(host, community.chatId, 'Règlement.PDF');
    await sendDocument(host, hang.chatId, '50% off.doc');
    await sendDocument(me, direct.id, 'rota_may.docx');
    await sendDocument(host, community.chatId, 'rota-may $1.xlsx');
    await host.say(direct.id, 'No file here');
  });

  it('come newest first, with who sent each and where', async () => {
    expect(await me.list('/me/files')).toMatchObject([
      { sender: { id: host.id }, chatTitle: community.name, hangStartsAt: null },
      { sender: { id: me.id }, chatTitle: host.name, hangStartsAt: null },
      { sender: { id: host.id }, chatTitle: hang.title, hangStartsAt: hang.startsAt },
      { sender: { id: host.id }, attachment: { name: 'Règlement.PDF' } },
    ]);
  });

  it('go on from a cursor', async () => {
    const { nextCursor } = await me.get('/me/files', { limit: 2 });

    expect(await namesFound(me, { cursor: nextCursor })).toEqual(['50% off.doc', 'Règlement.PDF']);
  });

  it.each([
    [{ search: 'REGLE' }, ['Règlement.PDF']],
    [{ search: 'ótà_' }, ['rota_may.docx']],
    [{ search: '%' }, ['50% off.doc']],
    [{ search: '_' }, ['rota_may.docx']],
    [{ search: '$1' }, ['rota-may $1.xlsx']],
    [{ search: '\\' }, []],
    [{ family: 'word' }, ['rota_may.docx', '50% off.doc']],
    [{ family: 'excel', search: 'rota' }, ['rota-may $1.xlsx']],
    [{ family: 'text' }, []],
  ])('are narrowed by %j', async (query, names) => {
    expect(await namesFound(me, query)).toEqual(names);
  });

  it('cannot be filtered by an unknown type', async () => {
    await expect(namesFound(me, { family: 'zip' })).rejects.toMatchObject({ status: 400 });
  });
});

describe('my files leave out', () => {
  it("other people's chats", async () => {
    const { admin, first, chatId } = await createDirectChat();
    await sendDocument(first, chatId);

    expect(await namesFound(admin)).toEqual([]);
  });

  it('what a blocked person sent', async () => {
    const { community, first, second } = await createDirectChat();
    await sendDocument(first, community.chatId);

    await second.block(first.id);

    expect(await namesFound(second)).toEqual([]);
  });

  it('my own file in a direct chat that a block has closed', async () => {
    const { first, second, chatId } = await createDirectChat();
    await sendDocument(first, chatId);

    await second.block(first.id);

    expect(await namesFound(first)).toEqual([]);
  });

  it('a community that removed me, and its hangs', async () => {
    const { community, admin, host, guests, chatId } = await createHangWithChat();
    await sendDocument(host, community.chatId);
    await sendDocument(host, chatId);

    await admin.removeMember(community.id, guests[0].id);

    expect(await namesFound(guests[0])).toEqual([]);
  });

  it('a hang in which I lost my seat', async () => {
    const { hang, host, guests, chatId } = await createHangWithChat();
    await sendDocument(host, chatId);

    await host.decide(hang.id, guests[0].id, 'remove');

    expect(await namesFound(guests[0])).toEqual([]);
  });
});
