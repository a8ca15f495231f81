import { randomUUID } from 'node:crypto';
import { DAY_MS, MINUTE_MS } from '@stoopside/contract';
import { createCommunity, createMember, createUser, postHang } from '@stoopside/dev/testing';
import { useTestServer } from '@stoopside/dev/testing/vitest';
import { describe, expect, it } from 'vitest';
import { goToStart, idsOf, refusalNaming, updateKindsAbout } from './setups';

const server = await useTestServer();
const { community, admin: member } = await createCommunity();

describe('posting a hang', () => {
  it('starts open and shown nearby, with the host in the only seat', async () => {
    expect(await postHang(member, community)).toMatchObject({
      status: 'open',
      showNearby: true,
      joinedCount: 1,
      participants: [{ id: member.id }],
      myState: 'joined',
    });
  });

  it('gives it a link', async () => {
    const { id, url } = await postHang(member, community);

    expect(url).toBe(`${server.url}/h/${id}`);
  });

  it('is only for members of the community', async () => {
    const stranger = await createUser();

    await expect(postHang(stranger, community)).rejects.toMatchObject({ status: 403 });
  });

  it('trims text, and takes blank text as none', async () => {
    const hang = await postHang(member, community, { title: '  Tea \n', note: '  ' });

    expect(hang).toMatchObject({ title: 'Tea', note: null });
  });

  describe.each([
    { edge: 'shortest title', field: 'title', within: '🎲'.repeat(3), past: '🎲'.repeat(2) },
    { edge: 'longest title', field: 'title', within: '🎲'.repeat(60), past: 'a'.repeat(61) },
    { edge: 'longest note', field: 'note', within: '🎲'.repeat(300), past: 'a'.repeat(301) },
    { edge: 'longest place', field: 'placeText', within: '🎲'.repeat(120), past: 'a'.repeat(121) },
    { edge: 'lowest cap', field: 'cap', within: 3, past: 2 },
    { edge: 'highest cap', field: 'cap', within: 20, past: 21 },
  ])('the $edge', ({ field, within, past }) => {
    it('is accepted', async () => {
      expect(await postHang(member, community, { [field]: within })).toHaveProperty(field, within);
    });

    it('cannot be passed', async () => {
      const posting = postHang(member, community, { [field]: past });

      await expect(posting).rejects.toMatchObject(refusalNaming(field));
    });
  });

  describe.each([
    { edge: '5 minutes ago', withinMs: -5 * MINUTE_MS, pastMs: -5 * MINUTE_MS - 1 },
    { edge: '14 days ahead', withinMs: 14 * DAY_MS, pastMs: 14 * DAY_MS + 1 },
  ])('a start $edge', ({ withinMs, pastMs }) => {
    it('is accepted', async () => {
      server.clock.freeze();
      const startsAt = server.clock.fromNow(withinMs);

      expect(await postHang(member, community, { startsAt })).toMatchObject({ startsAt });
    });

    it('cannot be passed', async () => {
      server.clock.freeze();

      const posting = postHang(member, community, { startsAt: server.clock.fromNow(pastMs) });

      await expect(posting).rejects.toMatchObject(refusalNaming('startsAt'));
    });
  });

  it.each([
    ['communityId', 'maple-court'],
    ['type', 'picnic'],
    ['title', undefined],
    ['title', 123],
    ['title', '\u200b\u200b\u200b'],
    ['title', 'Tea\0time'],
    ['note', 'Half an emoji \ud83c'],
    ['startsAt', 'tomorrow'],
    ['startsAt', '2030-02-30T10:00:00Z'],
    ['startsAt', null],
    ['cap', 3.5],
    ['cap', '4'],
    ['showNearby', 'yes'],
    ['clientId', 'again'],
    ['inviteeIds', ['Ana']],
  ])('names the field when %s is %j', async (field, value) => {
    const posting = postHang(member, community, { [field]: value });

    await expect(posting).rejects.toMatchObject(refusalNaming(field));
  });

  it('allows one person 60 new hangs an hour', async () => {
    const { community, admin } = await createCommunity();
    await Promise.all(Array.from({ length: 60 }, () => postHang(admin, community)));

    await expect(postHang(admin, community)).rejects.toMatchObject({ status: 429 });
  });
});

describe('the news of a new hang', () => {
  async function postThree(fields = {}) {
    const { community, admin: host } = await createCommunity();
    const neighbour = await createMember(community);
    const hangs = await Promise.all([1, 2, 3].map(() => postHang(host, community, fields)));
    return { community, host, neighbour, hangs };
  }

  it('goes out for a host’s first three in a day, and the host reads so', async () => {
    const { hangs } = await postThree();

    expect(hangs.map((hang) => hang.communityTold)).toEqual([true, true, true]);
  });

  it('does not go out for a fourth, which says so', async () => {
    const { community, host, neighbour } = await postThree();

    const fourth = await postHang(host, community);

    expect(fourth.communityTold).toBe(false);
    expect(await updateKindsAbout(fourth, neighbour)).toEqual([]);
  });

  it('is not used up by private hangs', async () => {
    const { community, host } = await postThree({ inviteOnly: true });

    expect(await postHang(host, community)).toMatchObject({ communityTold: true });
  });
});

describe('a post with a clientId', () => {
  it('makes one hang when sent four times at once', async () => {
    const { community, admin: host } = await createCommunity();
    const clientId = randomUUID();

    const replies = await Promise.all(
      [1, 2, 3, 4].map(() => postHang(host, community, { clientId })),
    );

    expect([...new Set(idsOf(replies))]).toEqual([replies[0].id]);
    expect(await host.list('/me/hangs')).toHaveLength(1);
  });

  it('is announced once when sent four times at once', async () => {
    const { community, admin: host } = await createCommunity();
    const neighbour = await createMember(community);
    const clientId = randomUUID();

    await Promise.all([1, 2, 3, 4].map(() => postHang(host, community, { clientId })));

    await server.settled();
    expect(await neighbour.list('/updates')).toMatchObject([{ kind: 'posted' }]);
  });

  it('returns the first hang even after its start has passed', async () => {
    const input = { clientId: randomUUID(), startsAt: server.clock.fromNow(0) };
    const first = await postHang(member, community, input);
    goToStart(first, 10 * MINUTE_MS);

    expect(await postHang(member, community, input)).toMatchObject({ id: first.id });
  });

  it('returns nothing of another person who used the same one', async () => {
    const other = await createMember(community);
    const clientId = randomUUID();
    await postHang(member, community, { clientId });

    expect(await postHang(other, community, { clientId })).toMatchObject({ hostId: other.id });
  });
});
