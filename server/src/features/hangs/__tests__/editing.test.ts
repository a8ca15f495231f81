import { HOUR_MS, MINUTE_MS } from '@stoopside/contract';
import { createCommunity, createFullHang, createHang, postHang } from '@stoopside/dev/testing';
import { useTestServer } from '@stoopside/dev/testing/vitest';
import { describe, expect, it } from 'vitest';
import { goToStart, refusalNaming } from './setups';

const server = await useTestServer();
const { community, admin: member } = await createCommunity();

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

describe('edits and announcements', () => {
  it('together are limited to 20 an hour for a hang', async () => {
    const { hang, host } = await createHang();
    for (let count = 0; count < 10; count += 1) {
      await host.editHang(hang.id, { note: `Note ${count}` });
      await host.tellGuests(hang.id, `Word ${count}`);
    }

    await expect(host.editHang(hang.id, { note: 'More' })).rejects.toMatchObject({ status: 429 });
  });

  it('cannot be used up by a guest who tries to edit', async () => {
    const { hang, host, guests } = await createHang({ guests: 1 });
    await Promise.allSettled(Array.from({ length: 20 }, () => guests[0].editHang(hang.id, {})));

    expect(await host.editHang(hang.id, { title: 'Tea' })).toMatchObject({ title: 'Tea' });
  });
});
