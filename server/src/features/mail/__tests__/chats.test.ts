import { MINUTE_MS } from '@stoopside/contract';
import { createDirectChat, createHangWithChat, type TestUser } from '@stoopside/dev/testing';
import { letTimePass, mailCausedBy, mailTo, sendWaitingMail } from '@stoopside/dev/testing/mail';
import { useSmtpServer } from '@stoopside/dev/testing/smtp';
import { describe, expect, it } from 'vitest';
import { linksIn } from './links';

const { server } = await useSmtpServer();

function markRead(reader: TestUser, { chatId, seq }) {
  return reader.call('PUT', `/chats/${chatId}/read`, { seq });
}

describe('an unread direct message', () => {
  it.each([
    { outcome: 'is not e-mailed within', afterMs: 2 * MINUTE_MS - 1, total: 0 },
    { outcome: 'is e-mailed after', afterMs: 2 * MINUTE_MS, total: 1 },
  ])('$outcome two minutes', async ({ afterMs, total }) => {
    server.clock.freeze();
    const { first, second, chatId } = await createDirectChat();

    await first.say(chatId, 'Hi');
    await letTimePass(afterMs);

    expect(await mailTo(second)).toHaveLength(total);
  });

  it('has its own two minutes when the one before it was read', async () => {
    const { first, second, chatId } = await createDirectChat();
    await markRead(second, await first.say(chatId, 'Hi'));
    await letTimePass(MINUTE_MS);

    await first.say(chatId, 'Coffee?');
    await letTimePass(MINUTE_MS);

    expect(await mailTo(second)).toEqual([]);
  });

  it.each([
    ['read', ({ second }, message) => markRead(second, message)],
    ['deleted', ({ first }, { id }) => first.call('DELETE', `/messages/${id}`)],
    ['hidden by a block', ({ first, second }) => second.block(first.id)],
    ['muted', ({ second, chatId }) => second.call('PUT', `/chats/${chatId}/mute`)],
  ])('is not e-mailed once it is %s', async (_event, act) => {
    const chat = await createDirectChat();
    const message = await chat.first.say(chat.chatId, 'Hi');

    await act(chat, message);
    await sendWaitingMail();

    expect(await mailTo(chat.second)).toEqual([]);
  });
});

describe('a chat’s e-mail', () => {
  it('links to the chat', async () => {
    const { first, second, chatId } = await createDirectChat();

    await first.say(chatId, 'Hi');
    await sendWaitingMail();

    expect((await mailTo(second)).map(linksIn)).toEqual([[{ screen: 'chat', id: chatId }]]);
  });

  it('says who wrote, where, and the latest message', async () => {
    server.clock.freeze('2031-03-03T16:00:00Z');
    const fields = { title: 'Tea', startsAt: '2031-03-03T18:00:00Z' };
    const { host, guests, chatId } = await createHangWithChat(fields);
    async function talk() {
      await host.say(chatId, 'Who has milk?');
      await guests[0].say(chatId, 'I do');
    }

    expect(await mailCausedBy(talk, guests[1])).toMatch(
      new RegExp(`${host.name} and ${guests[0].name} wrote in Tea · Mon, Mar 3, 6:00.PM\n“I do”`),
    );
  });

  it('gives only how a long message begins, and cuts no emoji in half', async () => {
    const { first, second, chatId } = await createDirectChat();
    const start = 'a'.repeat(138);

    const mail = await mailCausedBy(() => first.say(chatId, `${start}👨‍👩‍👧 and more`), second);

    expect(mail).toContain(`“${start}…”`);
  });

  it('names a file that has no caption', async () => {
    const { first, second, chatId } = await createDirectChat();
    const file = await first.upload('Rules.txt', Buffer.from('No running'));

    expect(await mailCausedBy(() => first.say(chatId, file), second)).toContain('“Rules.txt”');
  });

  it('quotes the message before a deleted one', async () => {
    const { first, second, chatId } = await createDirectChat();
    await first.say(chatId, 'Hi');
    const slip = await first.say(chatId, 'The door code is 4821');

    await first.call('DELETE', `/messages/${slip.id}`);
    await sendWaitingMail();

    expect(await mailTo(second)).toMatchObject([{ text: expect.stringContaining('\n“Hi”\n') }]);
  });

  it('is the only one until the chat has been read', async () => {
    const { first, second, chatId } = await createDirectChat();
    await first.say(chatId, 'Hi');

    expect(await mailCausedBy(() => first.say(chatId, 'Are you there?'), second)).toBe('');
  });

  it('is followed by another once the chat has been read', async () => {
    const { first, second, chatId } = await createDirectChat();
    const message = await first.say(chatId, 'Hi');
    await sendWaitingMail();
    await markRead(second, message);

    expect(await mailCausedBy(() => first.say(chatId, 'Coffee?'), second)).toContain('Coffee?');
  });

  it('comes again for the next message once the chat is unmuted', async () => {
    const { first, second, chatId } = await createDirectChat();
    await second.call('PUT', `/chats/${chatId}/mute`);
    await first.say(chatId, 'Hi');
    await sendWaitingMail();

    await second.call('DELETE', `/chats/${chatId}/mute`);

    expect(await mailCausedBy(() => first.say(chatId, 'Coffee?'), second)).toContain('Coffee?');
  });

  it('does not go to someone who has lost their seat meanwhile', async () => {
    const { hang, host, guests, chatId } = await createHangWithChat();
    async function writeAndRemove() {
      await host.say(chatId, 'The door code is 4821');
      await host.decide(hang.id, guests[0].id, 'remove');
    }

    expect(await mailCausedBy(writeAndRemove, guests[0])).not.toContain('door code');
  });

  it('is never sent for a community’s chat', async () => {
    const { first, second, community } = await createDirectChat();

    expect(await mailCausedBy(() => first.say(community.chatId, 'Hi all'), second)).toBe('');
  });
});
