import { MINUTE_MS } from '@stoopside/contract';
import {
  createCommunity,
  createDirectChat,
  createFullHang,
  createHang,
  createHangWithChat,
  createMember,
  createUser,
  emptyPlace,
  eventsDuring,
  postHang,
  type TestUser,
} from '@stoopside/dev/testing';
import { useTestServer } from '@stoopside/dev/testing/vitest';
import { describe, expect, it } from 'vitest';
import { dumpDatabase, listStoredFiles } from '../../../__tests__/storage';
import { sha256 } from '../../../services/secrets';
import { requestCode, signIn } from '../../auth/__tests__/signIn';
import { deleteOnTheWeb } from './deletionPage';
import { setPhoto } from './photos';

const server = await useTestServer();

describe('deleting an account', () => {
  it('ends its sessions on every phone', async () => {
    const user = await createUser();
    const otherPhone = await signIn(user.email);

    await user.deleteAccount();

    await expect(otherPhone.get('/me')).rejects.toMatchObject({ status: 401 });
  });

  it('closes its sockets on every phone', async () => {
    const user = await createUser();
    const socket = await (await signIn(user.email)).connect();

    await user.deleteAccount();

    expect(await socket.closed).toBe('io server disconnect');
  });

  it('leaves its messages as those of "Deleted user"', async () => {
    const { first, second, chatId } = await createDirectChat();
    await setPhoto(first);
    await first.say(chatId, 'Goodbye');

    await first.deleteAccount();

    expect(await second.listMessages(chatId)).toMatchObject([
      { text: 'Goodbye', sender: { displayName: 'Deleted user', photoUrl: null } },
    ]);
  });

  it('tells readers to replace their copy of a chat', async () => {
    const { first, second, chatId } = await createDirectChat();
    await first.say(chatId, 'Goodbye');

    const events = await eventsDuring(second, () => first.deleteAccount());

    expect(events).toContainEqual({
      event: 'chat:changed',
      payload: expect.objectContaining({ chatId }),
    });
  });

  it.each([
    ['in the app', (user: TestUser) => user.deleteAccount()],
    ['on the web', (user: TestUser) => deleteOnTheWeb(user.email)],
  ])('%s leaves nothing in the database that says who it was', async (_where, deleteAccount) => {
    const { community, admin, host, guests, hang, chatId } = await createHangWithChat();
    const user = await signIn('zephyrine@elsewhere.test');
    await user.changeAccount({
      displayName: 'Quillfeather',
      bio: 'Keeps bees',
      timeZone: 'Asia/Thimphu',
    });
    await user.call('PUT', '/me/device-token', { token: 'her-device', platform: 'ios' });
    const photoKey = (await setPhoto(user)).split('/').at(-1)!;
    await user.joinCommunity(community.id);
    await postHang(user, community, { weekly: true });
    await user.askToJoin(hang.id, { note: 'Quillfeather from 4B' });
    await host.decide(hang.id, user.id, 'approve');
    const message = await user.say(chatId, 'Hello');
    await guests[0].report({ targetUserId: user.id, messageId: message.id });
    await admin.block(user.id);
    await requestCode(user.email);
    const traces = [
      'zephyrine',
      sha256(user.email),
      'Quillfeather',
      'quillfeather',
      'Keeps bees',
      'Thimphu',
      'her-device',
      photoKey,
    ];
    const before = await dumpDatabase();

    await deleteAccount(user);

    const after = await dumpDatabase();
    expect(traces.filter((trace) => before.includes(trace))).toEqual(traces);
    expect(traces.filter((trace) => after.includes(trace))).toEqual([]);
  });

  it('leaves neither its photo nor its unsent files in the files folder', async () => {
    const before = await listStoredFiles();
    const user = await createUser();
    await setPhoto(user);
    await user.upload('My lease.txt', Buffer.from('Flat 4B'));

    await user.deleteAccount();

    expect(await listStoredFiles()).toEqual(before);
  });

  it('leaves the files that it sent with their messages', async () => {
    const { first, second, chatId } = await createDirectChat();
    const file = await first.upload('Rota.txt', Buffer.from('Bins on Monday'));
    await first.say(chatId, file);

    await first.deleteAccount();

    expect(await (await second.fetch('GET', `/files/${file.key}`)).text()).toBe('Bins on Monday');
  });

  it('lets the same address start afresh', async () => {
    const { admin } = await createCommunity();
    await admin.deleteAccount();

    const returned = await signIn(admin.email);

    expect(returned.id).not.toBe(admin.id);
    expect(await returned.get('/me')).toMatchObject({ displayName: null });
  });

  it('frees its seats', async () => {
    const { hang, host, guests } = await createFullHang();

    await guests[0].deleteAccount();

    expect(await host.getHang(hang.id)).toMatchObject({ status: 'open', joinedCount: 2 });
  });

  it('withdraws its requests', async () => {
    const { hang, host, askers } = await createHang({ askers: 1 });

    await askers[0].deleteAccount();

    expect(await host.getHang(hang.id)).toMatchObject({ requests: [] });
  });

  it('cancels the upcoming hangs that it hosts', async () => {
    const { hang, host, guests } = await createHang({ guests: 1 });

    await host.deleteAccount();

    expect(await guests[0].getHang(hang.id)).toMatchObject({ status: 'cancelled' });
  });

  it('takes it off member lists', async () => {
    const { community, admin } = await createCommunity();

    await (await createMember(community)).deleteAccount();

    expect(await admin.list(`/communities/${community.id}/members`)).toMatchObject([
      { id: admin.id },
    ]);
  });

  it('takes it out of every Crew', async () => {
    const { first, second } = await createDirectChat();
    await second.addToCrew(first.id);

    await first.deleteAccount();

    expect(await second.list('/crew')).toEqual([]);
  });

  it('takes it off the map', async () => {
    const { admin } = await createCommunity();
    await admin.call('PUT', '/presence', { lat: -33.857, lng: 151.215, consent: true });

    await admin.deleteAccount();

    expect(await dumpDatabase()).not.toContain('151.215');
  });

  it('makes the longest-standing member admin in place of the last one', async () => {
    const { community, admin } = await createCommunity();
    const eldest = await createMember(community);
    server.clock.advance(MINUTE_MS);
    const newest = await createMember(community);

    await admin.deleteAccount();

    expect(await eldest.getCommunity(community.id)).toMatchObject({ myRole: 'admin' });
    expect(await newest.getCommunity(community.id)).toMatchObject({ myRole: 'member' });
  });

  it('deletes a community that it leaves empty', async () => {
    const { community, admin } = await createCommunity();

    await admin.deleteAccount();

    await expect((await createUser()).getCommunity(community.id)).rejects.toMatchObject({
      status: 404,
    });
  });
});

describe('deletions that arrive together', () => {
  it('leave an admin when the heir goes too', async () => {
    const { community, admin } = await createCommunity();
    const [heir, last] = [await createMember(community), await createMember(community)];

    await Promise.all([admin.deleteAccount(), heir.deleteAccount()]);

    expect(await last.getCommunity(community.id)).toMatchObject({
      myRole: 'admin',
      memberCount: 1,
    });
  });

  it("both succeed when each person has asked to join the other's hang", async () => {
    const place = emptyPlace();
    const [one, other] = [await createCommunity(place), await createCommunity(place)];
    await other.admin.askToJoin((await postHang(one.admin, one.community)).id, place);
    await one.admin.askToJoin((await postHang(other.admin, other.community)).id, place);

    const replies = await Promise.all(
      [one, other].map(({ admin }) => admin.fetch('DELETE', '/me')),
    );

    expect(replies.map((reply) => reply.status)).toEqual([204, 204]);
  });
});
