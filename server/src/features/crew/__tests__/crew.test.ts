import { randomUUID } from 'node:crypto';
import { MINUTE_MS, type CrewMember, type Page } from '@stoopside/contract';
import { countQueries, createCommunity, createHang, createMember } from '@stoopside/dev/testing';
import { createUser, eventsDuring, postHang } from '@stoopside/dev/testing';
import { useTestServer } from '@stoopside/dev/testing/vitest';
import { describe, expect, it } from 'vitest';
import { inTurn } from '../../blocks/__tests__/inTurn';

const server = await useTestServer();

async function createNeighbours() {
  const { community, admin: me } = await createCommunity();
  return { community, me, neighbour: await createMember(community) };
}

describe('my Crew', () => {
  it('keeps one link for someone who is added twice', async () => {
    const { me, neighbour } = await createNeighbours();

    await Promise.all([me.addToCrew(neighbour.id), me.addToCrew(neighbour.id)]);

    expect(await me.list('/crew')).toMatchObject([{ id: neighbour.id }]);
  });

  it.each([
    ['just before', ['add', 'block']],
    ['just after', ['block', 'add']],
  ])('keeps no link to someone added %s they block me', async (_when, order) => {
    const { me, neighbour } = await createNeighbours();
    const moves = { add: () => me.addToCrew(neighbour.id), block: () => neighbour.block(me.id) };
    const race = order.map((name) => moves[name]);

    await inTurn('users', me.id, race);
    await neighbour.call('DELETE', `/blocks/${me.id}`);

    expect(await me.list('/crew')).toEqual([]);
  });

  it('loses someone who is removed', async () => {
    const { me, neighbour } = await createNeighbours();
    await me.addToCrew(neighbour.id);

    await me.call('DELETE', `/crew/${neighbour.id}`);

    expect(await me.list('/crew')).toEqual([]);
  });

  it('refuses me, with the reason', async () => {
    const me = await createUser();

    await expect(me.addToCrew(me.id)).rejects.toThrow('You cannot add yourself');
  });

  it('refuses someone I have no connection with, with the reason', async () => {
    const me = await createUser();
    const stranger = await createUser();

    await expect(me.addToCrew(stranger.id)).rejects.toThrow('once you share a community or a hang');
  });

  it('refuses someone who does not exist', async () => {
    const me = await createUser();

    await expect(me.addToCrew(randomUUID())).rejects.toMatchObject({ status: 404 });
  });

  it('is paged by name, whatever the case and accents', async () => {
    const { community, admin: me } = await createCommunity();
    for (const name of ['Zoë', 'Émile', 'ana']) {
      await me.addToCrew((await createMember(community, { name })).id);
    }

    const first = await me.get<Page<CrewMember>>('/crew', { limit: 2 });
    const rest = await me.list<CrewMember>('/crew', { cursor: first.nextCursor! });

    const names = [...first.items, ...rest].map((person) => person.displayName);
    expect(names).toEqual(['ana', 'Émile', 'Zoë']);
  });

  it('takes no more queries with more rows', async () => {
    const { community, me, neighbour } = await createNeighbours();
    await me.addToCrew(neighbour.id);
    const withOneRow = await countQueries(() => me.list('/crew'));

    for (let row = 0; row < 4; row += 1) {
      const host = await createMember(community);
      await postHang(host, community);
      await me.addToCrew(host.id);
    }

    expect(await countQueries(() => me.list('/crew'))).toBe(withOneRow);
  });
});

describe('undoing a removal from my Crew', () => {
  async function createRemoval() {
    const { community, me, neighbour } = await createNeighbours();
    await me.addToCrew(neighbour.id);
    await neighbour.leaveCommunity(community.id);
    await me.call('DELETE', `/crew/${neighbour.id}`);
    return { me, neighbour, undo: () => me.call('POST', `/crew/${neighbour.id}/restore`) };
  }

  it('brings back someone to whom only the Crew connected me', async () => {
    const { me, neighbour, undo } = await createRemoval();

    await undo();

    expect(await me.list('/crew')).toMatchObject([{ id: neighbour.id }]);
  });

  it('is refused after ten minutes', async () => {
    const { undo } = await createRemoval();
    server.clock.advance(10 * MINUTE_MS);

    await expect(undo()).rejects.toMatchObject({ status: 409 });
  });

  it('is refused once they have blocked me', async () => {
    const { me, neighbour, undo } = await createRemoval();
    await neighbour.block(me.id);

    await expect(undo()).rejects.toMatchObject({ status: 404 });
  });

  it('is no way to add a stranger whom I dismissed', async () => {
    const me = await createUser();
    const stranger = await createUser();
    await me.call('DELETE', `/crew/suggestions/${stranger.id}`);

    await expect(me.call('POST', `/crew/${stranger.id}/restore`)).rejects.toMatchObject({
      status: 409,
    });
  });
});

describe('the person I add or remove', () => {
  it('can fetch nothing that has changed', async () => {
    const { hang, host: me, guests, community } = await createHang({ guests: 1 });
    server.clock.freeze(hang.startsAt);
    const paths = [
      ...['/me', '/me/hangs', '/board/mine', '/updates', '/chats', '/connections'],
      ...['/crew', '/crew/suggestions', `/users/${me.id}`, `/users/${guests[0].id}`],
      ...[`/hangs/${hang.id}`, `/communities/${community.id}/members`],
    ];
    const fetchAll = () => Promise.all(paths.map((path) => guests[0].get(path)));
    const before = await fetchAll();

    await me.addToCrew(guests[0].id);
    expect(await fetchAll()).toEqual(before);

    await me.call('DELETE', `/crew/${guests[0].id}`);
    expect(await fetchAll()).toEqual(before);
  });

  it('hears nothing', async () => {
    const { me, neighbour } = await createNeighbours();

    const events = await eventsDuring(neighbour, async () => {
      await me.addToCrew(neighbour.id);
      await me.call('DELETE', `/crew/${neighbour.id}`);
    });

    expect(events).toEqual([]);
  });
});

describe('Crew marks', async () => {
  const { hang, host, admin, guests, askers } = await createHang({ guests: 1, askers: 2 });
  await host.addToCrew(guests[0].id);
  await host.addToCrew(askers[1].id);

  it('count the people with a seat on a card', async () => {
    expect(await host.list('/board/mine')).toMatchObject([{ crewCount: 1 }]);
  });

  it('show on a request', async () => {
    const { requests } = await host.getHang(hang.id);

    expect(requests).toMatchObject([{ inCrew: false }, { inCrew: true }]);
  });

  it('show to nobody else', async () => {
    expect(await admin.list('/board/mine')).toMatchObject([{ crewCount: 0 }]);
  });
});
