import { randomUUID } from 'node:crypto';
import { createDirectChat, createUser, createUsers, eventsDuring } from '@stoopside/dev/testing';
import { useTestServer } from '@stoopside/dev/testing/vitest';
import { describe, expect, it } from 'vitest';
import { inTurn } from './inTurn';
import { setPhoto, showOnMap } from './neighbours';

await useTestServer();

describe('the list of blocked people', () => {
  it('keeps the name from the time of the block, and shows no photo', async () => {
    const [blocker, blocked] = [await createUser(), await createUser({ name: "Jo $1 O'Neil" })];
    await blocker.block(blocked.id);

    await blocked.changeAccount({ displayName: 'Renamed' });
    await setPhoto(blocked);
    await blocker.block(blocked.id);

    expect(await blocker.list('/blocks')).toEqual([
      { id: blocked.id, displayName: blocked.name, photoUrl: null },
    ]);
  });

  it('keeps the name when the block is sent twice at once', async () => {
    const { first, second, chatId } = await createDirectChat();

    await inTurn('chats', chatId, [() => first.block(second.id), () => first.block(second.id)]);

    expect(await first.list('/blocks')).toMatchObject([{ displayName: second.name }]);
  });

  it('does not name someone who blocked first', async () => {
    const [first, second] = await createUsers(2);
    await first.block(second.id);

    await second.block(first.id);

    expect(await second.list('/blocks')).toEqual([
      { id: first.id, displayName: 'Unavailable', photoUrl: null },
    ]);
  });

  it('does not say who has blocked me', async () => {
    const [blocker, blocked] = await createUsers(2);

    await blocker.block(blocked.id);

    expect(await blocked.list('/blocks')).toEqual([]);
  });
});

describe('a block', () => {
  it('is refused for oneself', async () => {
    const person = await createUser();

    await expect(person.block(person.id)).rejects.toMatchObject({ status: 403 });
  });

  it('is refused for someone unknown', async () => {
    const person = await createUser();

    await expect(person.block(randomUUID())).rejects.toMatchObject({ status: 404 });
  });

  it.each(['first', 'second'])(
    'ends direct messages from the %s of the two, without saying why',
    async (side) => {
      const setup = await createDirectChat();

      await setup.first.block(setup.second.id);

      await expect(setup[side].say(setup.chatId, 'Hello?')).rejects.toThrow(
        /^Messaging is unavailable$/,
      );
    },
  );

  it.each(['first', 'second'])('refreshes the open screens of the %s of the two', async (side) => {
    const setup = await createDirectChat();

    const events = await eventsDuring(setup[side], () => setup.first.block(setup.second.id));

    expect(events).toEqual([{ event: 'access:changed' }]);
  });

  it('is silent to everyone else', async () => {
    const { admin, first, second } = await createDirectChat();

    expect(await eventsDuring(admin, () => first.block(second.id))).toEqual([]);
  });

  it('outdates the copy of a chat that an offline phone holds', async () => {
    const { community, first, second } = await createDirectChat();
    const path = `/chats/${community.chatId}/messages`;
    const cached = await second.get(path);

    await first.block(second.id);

    expect((await second.get(path)).revision).toBeGreaterThan(cached.revision);
  });

  it('holds back a message that was waiting just behind it', async () => {
    const {
      community: { chatId },
      admin,
      first,
      second,
    } = await createDirectChat();

    const events = await eventsDuring(first, () =>
      inTurn('chats', chatId, [
        () => first.block(second.id),
        () => second.say(chatId, 'One last word'),
      ]),
    );

    expect(await admin.listMessages(chatId)).toMatchObject([{ text: 'One last word' }]);
    expect(JSON.stringify(events)).not.toContain('One last word');
  });

  it('holds back a position that was sent just behind it', async () => {
    const { community, first, second, chatId } = await createDirectChat();

    const events = await eventsDuring(first, () =>
      inTurn('chats', chatId, [() => first.block(second.id), () => showOnMap(second, community)]),
    );

    expect(JSON.stringify(events)).not.toContain(second.name);
  });

  it('deletes both Crew links for good', async () => {
    const { first, second } = await createDirectChat();
    await first.addToCrew(second.id);
    await second.addToCrew(first.id);

    await first.block(second.id);
    await first.unblock(second.id);

    expect([await first.list('/crew'), await second.list('/crew')]).toEqual([[], []]);
  });
});

describe('unblocking', () => {
  it('brings the direct chat back', async () => {
    const { first, second, chatId } = await createDirectChat();
    const message = await second.say(chatId, 'Hello');
    await first.block(second.id);

    await first.unblock(second.id);

    expect(await first.listMessages(chatId)).toEqual([message]);
  });

  it("does not lift the other person's block", async () => {
    const [first, second] = await createUsers(2);
    await Promise.all([first.block(second.id), second.block(first.id)]);

    await first.unblock(second.id);

    await expect(first.getProfile(second.id)).rejects.toMatchObject({ status: 404 });
  });
});
