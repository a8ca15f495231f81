import { DAY_MS, HOUR_MS, MINUTE_MS } from '@stoopside/contract';
import { createCommunity, createFullHang, createHang } from '@stoopside/dev/testing';
import { createUser, postHang } from '@stoopside/dev/testing';
import { useTestServer } from '@stoopside/dev/testing/vitest';
import { describe, expect, it } from 'vitest';
import { goToStart } from './setups';

const server = await useTestServer();
const { community, admin: member } = await createCommunity();

function refusalNaming(field: string) {
  return { status: 400, fields: { [field]: expect.any(String) } };
}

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
    ['title', 'Tea\0time'],
    ['note', 'Half an emoji \ud83c'],
    ['startsAt', 'tomorrow'],
    ['startsAt', '2030-02-30T10:00:00Z'],
    ['startsAt', null],
    ['cap', 3.5],
    ['cap', '4'],
    ['showNearby', 'yes'],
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

describe('editing a hang', () => {
  it('leaves the other fields alone', async () => {
    const fields = { note: 'Bring a mug', placeText: 'Roof', cap: 5, showNearby: false };
    const hang = await postHang(member, community, fields);

    expect(await member.editHang(hang.id, { title: 'Tea' })).toEqual({ ...hang, title: 'Tea' });
  });

  it('clears optional fields with null', async () => {
    const hang = await postHang(member, community, { note: 'Mugs', placeText: 'Roof', cap: 5 });
    const cleared = { note: null, placeText: null, cap: null };

    expect(await member.editHang(hang.id, cleared)).toMatchObject(cleared);
  });

  it('keeps the exact start time of a host far from UTC', async () => {
    server.clock.freeze('2031-03-01T00:00:00Z');
    const { hang, host } = await createHang({ startsAt: '2031-03-02T07:15:30.123+14:00' });
    await host.changeAccount({ timeZone: 'Pacific/Kiritimati' });

    const edited = await host.editHang(hang.id, { title: 'Tea' });

    expect(edited.startsAt).toBe('2031-03-01T17:15:30.123Z');
  });

  it('changes only the title after the hang has started', async () => {
    const hang = await postHang(member, community);
    goToStart(hang, 30 * MINUTE_MS);

    const edited = await member.editHang(hang.id, { title: 'Tea' });

    expect(edited).toMatchObject({ title: 'Tea', startsAt: hang.startsAt });
  });

  it('does not check a time that is sent back unchanged against the clock', async () => {
    const hang = await postHang(member, community);
    goToStart(hang, 30 * MINUTE_MS);
    const form = { title: 'Tea', startsAt: hang.startsAt };

    expect(await member.editHang(hang.id, form)).toMatchObject(form);
  });

  it('refuses a new time in the past', async () => {
    const hang = await postHang(member, community);

    const editing = member.editHang(hang.id, { startsAt: server.clock.fromNow(-HOUR_MS) });

    await expect(editing).rejects.toMatchObject(refusalNaming('startsAt'));
  });

  it('never changes the community, host or status', async () => {
    const hang = await postHang(member, community);
    const other = await createCommunity();
    const changes = { communityId: other.community.id, hostId: other.admin.id, status: 'closed' };

    expect(await member.editHang(hang.id, changes)).toEqual(hang);
  });

  it('refuses a cap below the joined count', async () => {
    const { hang, host } = await createHang({ guests: 3 });

    await expect(host.editHang(hang.id, { cap: 3 })).rejects.toMatchObject({
      status: 409,
      fields: { cap: '4 people have joined, so the limit cannot be lower' },
    });
  });

  it('makes the hang full with a cap equal to the joined count', async () => {
    const { hang, host } = await createHang({ guests: 2 });

    expect(await host.editHang(hang.id, { cap: 3 })).toMatchObject({ status: 'full' });
  });

  it('opens a full hang with a higher cap', async () => {
    const { hang, host } = await createFullHang({ cap: 3 });

    expect(await host.editHang(hang.id, { cap: 4 })).toMatchObject({ status: 'open' });
  });
});
