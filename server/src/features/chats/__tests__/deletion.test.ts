import { DAY_MS, MINUTE_MS } from '@stoopside/contract';
import { createDirectChat, eventsDuring } from '@stoopside/dev/testing';
import {
  downloadStatus,
  sendDocument,
  uploadDocument,
} from '@stoopside/dev/testing/factories/files';
import { useTestServer } from '@stoopside/dev/testing/vitest';
import { beforeAll, describe, expect, it } from 'vitest';
import { dumpDatabase, listStoredFiles } from '../../../__tests__/storage';
import { PendingErasure } from '../../../db/models';
import { inTransaction } from '../../../db/transaction';
import { eraseMessage } from '../commands/deletion';
import { deleteMessage, listPins, pin } from './actions';
import { createChatOfEachKind } from './chatOfEachKind';

const server = await useTestServer();

describe('who may delete a message', () => {
  let people, chats;

  beforeAll(async () => {
    ({ people, chats } = await createChatOfEachKind());
  });

  it.each([
    ['sender', 'community', 200],
    ['sender', 'hang', 200],
    ['sender', 'direct', 200],
    ['admin', 'community', 200],
    ['host', 'hang', 200],
    ['reader', 'community', 403],
    ['reader', 'hang', 403],
    ['reader', 'direct', 403],
    ['host', 'community', 403],
    ['admin', 'hang', 404],
    ['admin', 'direct', 404],
  ])('the %s, in a %s chat, gets %i', async (who, kind, status) => {
    const { id } = await people.sender.say(chats[kind], 'Oops');

    expect((await people[who].fetch('DELETE', `/messages/${id}`)).status).toBe(status);
  });

  it('its sender may, after losing the chat', async () => {
    const { community, first } = await createDirectChat();
    const message = await first.say(community.chatId, 'Oops');
    await first.leaveCommunity(community.id);

    expect(await deleteMessage(first, message)).toMatchObject({ deleted: true });
  });

  it('an admin may, though its sender has blocked them', async () => {
    const { community, admin, first } = await createDirectChat();
    const message = await first.say(community.chatId, 'Spam');
    await first.block(admin.id);

    expect(await deleteMessage(admin, message)).toMatchObject({ deleted: true });
  });
});

/** A pinned file with a caption, in a community's chat. */
async function sendSecret() {
  const { community, admin, first: sender, second: reader } = await createDirectChat();
  const { chatId } = community;
  const secret = `Payslip ${sender.name}`;
  const socket = await sender.connect();
  const attachment = await uploadDocument(sender, `${secret}.pdf`);
  const { message } = await socket.send({ chatId, text: secret, attachment });
  await pin(admin, message);
  return { community, chatId, admin, sender, reader, socket, secret, message };
}

async function deleteSecret() {
  const setup = await sendSecret();
  return { ...setup, reply: await deleteMessage(setup.sender, setup.message) };
}

describe('a deleted message', () => {
  let chatId, sender, reader, socket, message, reply;

  beforeAll(async () => {
    ({ chatId, sender, reader, socket, message, reply } = await deleteSecret());
  });

  it('keeps all but its text and attachment', () => {
    expect(reply).toEqual({ ...message, deleted: true, text: null, attachment: null });
  });

  it('keeps its place in the pages', async () => {
    expect(await reader.listMessages(chatId)).toEqual([reply]);
  });

  it("is marked as deleted in the chat's preview", async () => {
    expect(await reader.get(`/chats/${chatId}`)).toMatchObject({ lastMessage: reply });
  });

  it('is not unread', async () => {
    expect(await reader.get('/chats')).toMatchObject({ unreadCount: 0 });
  });

  it('is not pinned', async () => {
    expect(await listPins(reader, chatId)).toEqual([]);
  });

  it.each(['/me/files', '/chats/:id/files'])('is not in %s', async (path) => {
    expect(await reader.list(path.replace(':id', chatId))).toEqual([]);
  });

  it('has a key that even its sender cannot fetch', async () => {
    expect(await downloadStatus(sender, message.attachment)).toBe(404);
  });

  it('leaves no bytes on the disk', async () => {
    expect(await listStoredFiles()).not.toContain(message.attachment.key);
  });

  it('can be deleted again', async () => {
    expect(await deleteMessage(sender, message)).toEqual(reply);
  });

  it('does not come back when a phone repeats the send', async () => {
    const { clientId, text, attachment } = message;

    expect(await socket.send({ chatId, clientId, text, attachment })).toEqual({
      ok: true,
      message: reply,
    });
  });
});

describe('a deletion', () => {
  it('is announced to a connected reader', async () => {
    const { chatId, sender, reader, message } = await sendSecret();

    expect(await eventsDuring(reader, () => deleteMessage(sender, message))).toEqual([
      { event: 'chat:changed', payload: { chatId, seq: message.seq } },
    ]);
  });

  it('that is rolled back leaves the file whole', async () => {
    const { reader, message } = await sendSecret();

    const deletion = inTransaction(server.context, async () => {
      await eraseMessage(server.context, message.id);
      throw new Error('The commit failed');
    });

    await expect(deletion).rejects.toThrow('The commit failed');
    expect(await downloadStatus(reader, message.attachment)).toBe(200);
  });

  it('whose process died before erasing the bytes is finished by the next clean-up', async () => {
    const { sender, message } = await sendSecret();
    const { key } = message.attachment;
    await deleteMessage(sender, message);
    await server.settled();
    await server.context.files.save('documents', key, Buffer.from('Payslip'));
    await PendingErasure.create({ contentKey: key });

    await server.runJobs();

    expect(await listStoredFiles()).not.toContain(key);
  });

  it('raises the revision, for a reader who was offline', async () => {
    const { first, second, chatId } = await createDirectChat();

    await deleteMessage(first, await sendDocument(first, chatId));

    expect(await second.get(`/chats/${chatId}`)).toMatchObject({ revision: 1 });
  });
});

describe('what a deleted message said', () => {
  async function runJobsAfter(ms: number) {
    server.clock.advance(ms);
    await server.runJobs();
  }

  it("is in a report's copy for seven days", async () => {
    const { community, admin, sender, reader, secret, message } = await deleteSecret();
    await runJobsAfter(7 * DAY_MS - MINUTE_MS);

    await reader.report({ targetUserId: sender.id, messageId: message.id });

    expect(await admin.list(`/communities/${community.id}/reports`)).toMatchObject([
      { message: { text: secret, fileName: `${secret}.pdf` } },
    ]);
  });

  it('is then in no table', async () => {
    const { secret } = await deleteSecret();

    await runJobsAfter(7 * DAY_MS);

    expect(await dumpDatabase()).not.toContain(secret);
  });
});
