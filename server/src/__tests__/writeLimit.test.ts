import { createDirectChat, createUser, type TestUser } from '@stoopside/dev/testing';
import { useTestServer } from '@stoopside/dev/testing/vitest';
import { describe, expect, it } from 'vitest';

const { context } = await useTestServer();

const WRITES_A_MINUTE = 120;

it('refuses the 121st write in a minute', async () => {
  const user = await createUser();
  for (let count = 0; count < WRITES_A_MINUTE; count += 1) await user.changeAccount({ bio: 'Hi' });

  await expect(user.changeAccount({ bio: 'Hi' })).rejects.toMatchObject({
    status: 429,
    message: 'Too many changes. Try again in a minute',
  });
});

describe('someone past the limit on writes', () => {
  async function createLimitedUser() {
    const chat = await createDirectChat();
    await context.limits.forget('writes', chat.first.id);
    await context.limits.spend('writes', chat.first.id, WRITES_A_MINUTE);
    return { user: chat.first, other: chat.second, chatId: chat.chatId };
  }

  it('is refused another kind of write too', async () => {
    const { user, other } = await createLimitedUser();

    await expect(user.addToCrew(other.id)).rejects.toMatchObject({ status: 429 });
  });

  it.each<[string, (user: TestUser, chatId: string) => Promise<unknown>]>([
    ['read', (user) => user.get('/chats')],
    ['mark a chat read', (user, chatId) => user.call('PUT', `/chats/${chatId}/read`, { seq: 0 })],
    ['mark Updates read', (user) => user.call('PUT', '/updates/read', {})],
    ['upload, which has its own limit', (user) => user.upload('a.txt', Buffer.from('Hello'))],
    ['sign out', (user) => user.call('DELETE', '/auth/session')],
  ])('can still %s', async (_name, act) => {
    const { user, chatId } = await createLimitedUser();

    expect(await Promise.allSettled([act(user, chatId)])).toMatchObject([{ status: 'fulfilled' }]);
  });

  it('holds up nobody else', async () => {
    const { other } = await createLimitedUser();

    expect(await other.changeAccount({ bio: 'Hi' })).toMatchObject({ bio: 'Hi' });
  });
});
