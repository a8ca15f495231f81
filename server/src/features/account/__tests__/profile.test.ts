import { randomUUID } from 'node:crypto';
import {
  createDirectChat,
  createUser,
  createUsers,
  eventsDuring,
  type TestUser,
} from '@stoopside/dev/testing';
import { useTestServer } from '@stoopside/dev/testing/vitest';
import { beforeEach, describe, expect, it } from 'vitest';
import { DeviceToken } from '../../../db/models';
import { signIn } from '../../auth/__tests__/signIn';
import { setPhoto } from './photos';

await useTestServer();

let user: TestUser;
beforeEach(async () => {
  user = await createUser();
});

describe('the profile', () => {
  it.each([
    ['a name of 2 characters', { displayName: 'Al' }],
    ['a name of 30 emoji', { displayName: '🌻'.repeat(30) }],
    ['an Arabic name', { displayName: 'مُحَمَّد علي' }],
    ['a Persian name', { displayName: 'علی\u200cرضا' }],
    ['a Hindi name', { displayName: 'लक्\u200dष्मी' }],
    ['a Chinese name', { displayName: '李明' }],
    ['a name with a family emoji', { displayName: 'The Lees 👨\u200d👩\u200d👧' }],
    ['a bio of 160 emoji', { bio: '🌻'.repeat(160) }],
    ['a bio that looks like code', { bio: `<b>$1</b> $name '; -- \\ "` }],
    ['the notifications switch', { notificationsEnabled: false }],
    ['a time zone', { timeZone: 'Asia/Kolkata' }],
  ])('keeps %s', async (_what, changes) => {
    await user.changeAccount(changes);

    expect(await user.get('/me')).toMatchObject(changes);
  });

  it.each([
    ['displayName', ' A '],
    ['displayName', 'a'.repeat(31)],
    ['displayName', null],
    ['displayName', '\u200b\u200b'],
    ['displayName', 'Ma\0ya'],
    ['bio', 'a'.repeat(161)],
    ['notificationsEnabled', 'no'],
    ['timeZone', 'Mars/Olympus'],
  ])('refuses a bad %s, and names it (%#)', async (field, value) => {
    await expect(user.changeAccount({ [field]: value })).rejects.toMatchObject({
      status: 400,
      fields: { [field]: expect.any(String) },
    });
  });

  it.each([
    'Deleted user',
    'Unavailable',
    ' deleted  USER',
    'Un\u200bavailable',
    'Ｕｎａｖａｉｌａｂｌｅ',
  ])('refuses the name %j', async (displayName) => {
    await expect(user.changeAccount({ displayName })).rejects.toThrow('That name is reserved');
  });

  it('collapses a run of blank lines in the bio', async () => {
    const { bio } = await user.changeAccount({ bio: `Hi${'\n'.repeat(150)}there` });

    expect(bio).toBe('Hi\n\nthere');
  });

  it('trims the name', async () => {
    expect(await user.changeAccount({ displayName: ' Maya\n' })).toMatchObject({
      displayName: 'Maya',
    });
  });

  it('leaves alone what a change does not name', async () => {
    await user.changeAccount({ bio: 'Keeps bees' });

    expect(await user.changeAccount({ displayName: 'Maya' })).toMatchObject({ bio: 'Keeps bees' });
  });

  it.each([null, '  '])('clears the bio with %j', async (bio) => {
    await user.changeAccount({ bio: 'Keeps bees' });

    expect(await user.changeAccount({ bio })).toMatchObject({ bio: null });
  });

  it('ignores fields that cannot be changed', async () => {
    const before = await user.get('/me');

    expect(
      await user.changeAccount({ email: 'other@stoopside.test', photoKey: randomUUID() }),
    ).toEqual(before);
  });
});

describe("other people's chats", () => {
  it.each([
    ['name', (writer: TestUser) => writer.changeAccount({ displayName: 'Maya' })],
    ['photo', (writer: TestUser) => setPhoto(writer)],
  ])('are loaded again after a writer changes their %s', async (_what, change) => {
    const { community, admin, first } = await createDirectChat();
    await first.say(community.chatId, 'Hello');

    const events = await eventsDuring(admin, () => change(first));

    expect(events).toMatchObject([
      { event: 'chat:changed', payload: { chatId: community.chatId } },
    ]);
  });

  it('are left alone when neither has changed', async () => {
    const { first, second, chatId } = await createDirectChat();
    await first.say(chatId, 'Hello');

    const events = await eventsDuring(second, () =>
      first.changeAccount({ displayName: first.name, bio: 'Keeps bees' }),
    );

    expect(events).toEqual([]);
  });
});

describe('a device token', () => {
  function register(owner: TestUser, token: string) {
    return owner.call('PUT', '/me/device-token', { token, platform: 'ios' });
  }

  async function tokensOf({ id }: TestUser) {
    return (await DeviceToken.findAll({ where: { userId: id } })).map(({ token }) => token);
  }

  it('is stored once, however often it is sent', async () => {
    await register(user, 'repeated');
    await register(user, 'repeated');

    expect(await tokensOf(user)).toEqual(['repeated']);
  });

  it("replaces the same phone's earlier one", async () => {
    await register(user, 'earlier');
    await register(user, 'later');

    expect(await tokensOf(user)).toEqual(['later']);
  });

  it('moves to the next person on the phone', async () => {
    const [last, next] = await createUsers(2);
    await register(last, 'handed-on');

    await register(next, 'handed-on');

    expect([await tokensOf(last), await tokensOf(next)]).toEqual([[], ['handed-on']]);
  });

  it('goes when its own phone signs out', async () => {
    await register(user, 'phone');
    await register(await signIn(user.email), 'tablet');

    await user.call('DELETE', '/auth/session');

    expect(await tokensOf(user)).toEqual(['tablet']);
  });
});
