import { HOUR_MS, type HangSummary, type Page } from '@stoopside/contract';
import { countQueries, createCommunity, createFullHang, createHang } from '@stoopside/dev/testing';
import { createHangWithChat, createUser, metersNorthOf, postHang } from '@stoopside/dev/testing';
import { useTestServer } from '@stoopside/dev/testing/vitest';
import { describe, expect, it } from 'vitest';
import { createWaitlist, goToExpiry, goToStart, idsOf } from './setups';

const server = await useTestServer();
const stranger = await createUser();

describe('the board of my communities', () => {
  it('lists open hangs, soonest first', async () => {
    const { hang: later, host, admin, community } = await createHang();
    const sooner = await postHang(host, community, { startsAt: server.clock.fromNow(HOUR_MS) });

    expect(idsOf(await admin.list('/board/mine'))).toEqual([sooner.id, later.id]);
  });

  it('leaves out full, closed and cancelled hangs', async () => {
    const { host, community } = await createFullHang();
    await host.closeHang((await postHang(host, community)).id);
    await host.cancelHang((await postHang(host, community)).id);

    expect(await host.list('/board/mine')).toEqual([]);
  });

  it('gives a card its first three people, and the true count', async () => {
    const { host, guests } = await createHang({ guests: 4 });

    expect(await host.list('/board/mine')).toMatchObject([
      {
        joinedCount: 5,
        participants: [{ id: host.id }, { id: guests[0].id }, { id: guests[1].id }],
      },
    ]);
  });

  it('filters by type', async () => {
    const { host, community } = await createHang({ type: 'coffee' });
    const walk = await postHang(host, community, { type: 'walk' });

    expect(idsOf(await host.list('/board/mine', { type: 'walk' }))).toEqual([walk.id]);
  });

  it('pages through hangs that start together without a gap or a repeat', async () => {
    const { admin, community } = await createCommunity();
    const startsAt = server.clock.fromNow(HOUR_MS);
    const hangs = await Promise.all([1, 2, 3].map(() => postHang(admin, community, { startsAt })));

    const first = await admin.get<Page<HangSummary>>('/board/mine', { limit: 2 });
    const rest = await admin.list<HangSummary>('/board/mine', { cursor: first.nextCursor! });

    expect(idsOf([...first.items, ...rest])).toEqual(idsOf(hangs)?.sort());
  });
});

describe('the nearby board', () => {
  it('reaches 5 km from a community’s centre and no further', async () => {
    const { community } = await createHang();

    expect(
      await stranger.list('/board/nearby', { ...metersNorthOf(community, 4999) }),
    ).toHaveLength(1);
    expect(await stranger.list('/board/nearby', { ...metersNorthOf(community, 5001) })).toEqual([]);
  });

  it('reaches across longitude 180', async () => {
    const { admin, community } = await createCommunity({ lat: -16.8, lng: 179.99 });
    const hang = await postHang(admin, community);

    const nearby = await stranger.list('/board/nearby', { lat: -16.8, lng: -179.99 });

    expect(nearby).toMatchObject([{ id: hang.id, distanceKm: 3 }]);
  });

  it('leaves out my own communities', async () => {
    const { admin, community } = await createHang();

    expect(await admin.list('/board/nearby', { ...metersNorthOf(community, 10) })).toEqual([]);
  });

  it.each([
    ['lat', undefined],
    ['lat', ''],
    ['lat', 90.1],
    ['lng', 'east'],
    ['type', 'picnic'],
    ['limit', 101],
    ['cursor', 'nonsense'],
  ])('names the field when %s is %j', async (field, value) => {
    const listing = stranger.list('/board/nearby', { lat: 0, lng: 0, [field]: value });

    await expect(listing).rejects.toMatchObject({
      status: 400,
      fields: { [field]: expect.any(String) },
    });
  });
});

describe('the number of queries', () => {
  it('does not grow with the rows of either board', async () => {
    const { admin, host, community } = await createHang();
    async function readBoards() {
      await admin.list('/board/mine');
      await stranger.list('/board/nearby', { ...metersNorthOf(community, 10) });
    }
    const withOneRow = await countQueries(readBoards);

    for (let row = 0; row < 5; row += 1) {
      await admin.askToJoin((await postHang(host, community)).id);
    }

    expect(await countQueries(readBoards)).toBe(withOneRow);
  });

  it('is one more for a member who fetches a new hang than for their board', async () => {
    const { hang, admin: member } = await createHang();

    const forBoard = await countQueries(() => member.list('/board/mine'));

    expect(await countQueries(() => member.getHang(hang.id))).toBe(forBoard + 1);
  });

  it('does not grow with the people in a hang', async () => {
    const small = await createHang({ askers: 1 });
    const large = await createHang({ guests: 2, askers: 3 });

    const forSmall = await countQueries(() => small.host.getHang(small.hang.id));

    expect(await countQueries(() => large.host.getHang(large.hang.id))).toBe(forSmall);
  });
});

describe('my hangs', async () => {
  const { hang, host, admin, guests, waiting, askers } = await createWaitlist({ askers: 1 });
  await host.inviteToHang(hang.id, [admin.id]);

  it.each([
    { part: 'hosting', person: host, myState: 'joined' },
    { part: 'going to', person: guests[0], myState: 'joined' },
    { part: 'asking for', person: askers[0], myState: 'requested' },
    { part: 'waiting for', person: waiting[0], myState: 'waitlisted' },
    { part: 'invited to', person: admin, myState: 'invited' },
  ])('include a full hang that I am $part', async ({ person, myState }) => {
    expect(await person.list('/me/hangs')).toMatchObject([{ id: hang.id, myState }]);
  });

  it('move to the past when they expire', async () => {
    goToExpiry(hang);

    expect(await guests[0].list('/me/hangs', { when: 'upcoming' })).toEqual([]);
    expect(idsOf(await guests[0].list('/me/hangs', { when: 'past' }))).toEqual([hang.id]);
  });

  it.each([
    { part: 'asking', person: askers[0] },
    { part: 'waiting', person: waiting[0] },
  ])('include a hang that expired while I was $part', async ({ person }) => {
    goToExpiry(hang);

    expect(await person.list('/me/hangs', { when: 'past' })).toMatchObject([
      { id: hang.id, myState: 'left', myLeftReason: 'expired' },
    ]);
  });

  it('do not include a past hang whose invitation I never answered', async () => {
    goToExpiry(hang);

    expect(await admin.list('/me/hangs', { when: 'past' })).toEqual([]);
  });
});

describe('a community’s hangs', () => {
  it('include those that have left the board', async () => {
    const { hang, host, admin, community } = await createHang();
    await host.closeHang(hang.id);

    expect(idsOf(await admin.list(`/communities/${community.id}/hangs`))).toEqual([hang.id]);
  });

  it('list the past latest first', async () => {
    const { hang: later, host, community } = await createHang();
    const sooner = await postHang(host, community, { startsAt: server.clock.fromNow(HOUR_MS) });
    goToExpiry(later);

    const past = await host.list(`/communities/${community.id}/hangs`, { when: 'past' });

    expect(past).toMatchObject([{ id: later.id }, { id: sooner.id }]);
  });

  it('are for its members only', async () => {
    const { community } = await createCommunity();

    const listing = stranger.list(`/communities/${community.id}/hangs`);

    await expect(listing).rejects.toMatchObject({ status: 403 });
  });
});

describe('the hangs that a person hosts', () => {
  it('are the upcoming ones', async () => {
    const { hang, host, admin, community } = await createHang();
    await host.cancelHang((await postHang(host, community)).id);
    await postHang(admin, community);

    expect(idsOf(await admin.list(`/users/${host.id}/hangs`))).toEqual([hang.id]);
  });

  it('show to an outsider only from nearby', async () => {
    const { hang, host, community } = await createHang();
    const path = `/users/${host.id}/hangs`;

    expect(idsOf(await stranger.list(path, { ...metersNorthOf(community, 10) }))).toEqual([
      hang.id,
    ]);
    expect(await stranger.list(path)).toEqual([]);
  });
});

describe('hangs together', () => {
  it('each lead to their chat', async () => {
    const { hang, guests, chatId } = await createHangWithChat();
    goToStart(hang);

    const together = await guests[0].list(`/users/${guests[1].id}/hangs-together`);

    expect(together).toMatchObject([{ id: hang.id, chatId }]);
  });

  it('leave out one that has not started', async () => {
    const { host, guests } = await createHang({ guests: 1 });

    expect(await host.list(`/users/${guests[0].id}/hangs-together`)).toEqual([]);
  });

  it('are not listed across a block', async () => {
    const { hang, guests } = await createHang({ guests: 2 });
    goToStart(hang);
    await guests[1].block(guests[0].id);

    const listing = guests[0].list(`/users/${guests[1].id}/hangs-together`);

    await expect(listing).rejects.toMatchObject({ status: 404 });
  });
});

describe('a hang says which lists hold it', () => {
  it('while it is open, for a member', async () => {
    const { hang, admin } = await createHang();

    const { listedOn } = await admin.getHang(hang.id);

    expect(listedOn).toEqual({ board: true, mine: null, community: 'upcoming' });
  });

  it('once it is cancelled, for its host', async () => {
    const { hang, host } = await createHang();

    const { listedOn } = await host.cancelHang(hang.id);

    expect(listedOn).toEqual({ board: false, mine: 'past', community: 'past' });
  });
});
