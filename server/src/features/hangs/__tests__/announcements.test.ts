import { randomUUID } from 'node:crypto';
import { createHang } from '@stoopside/dev/testing';
import { useTestServer } from '@stoopside/dev/testing/vitest';
import { describe, expect, it } from 'vitest';
import { createBusyHang, refusalNaming, updateKindsAbout, updatesAbout } from './setups';

await useTestServer();

describe('what the host tells guests', async () => {
  const { id, hang, host, guest, invitee, asker, waiter } = await createBusyHang();
  await host.tellGuests(id, 'Bring a mug');
  await host.tellGuests(id, 'I’m at the side door');

  it.each(Object.entries({ guest, invitee }))(
    'stays on the hang, in order, for the %s',
    async (_part, person) => {
      const { announcements } = await person.getHang(id);

      expect(announcements).toMatchObject([
        { text: 'Bring a mug' },
        { text: 'I’m at the side door' },
      ]);
    },
  );

  it.each(Object.entries({ asker, waiter }))('is not shown to the %s', async (_part, person) => {
    expect(await person.getHang(id)).toMatchObject({ announcements: null });
  });

  it('is in the update', async () => {
    const [latest] = await updatesAbout(hang, guest);

    expect(latest.text).toContain('I’m at the side door');
  });

  it('cannot come from a guest', async () => {
    await expect(guest.tellGuests(id, 'Hello')).rejects.toMatchObject({ status: 403 });
  });

  it.each([
    { fault: 'blank', text: ' ' },
    { fault: 'longer than 300 characters', text: 'a'.repeat(301) },
  ])('cannot be $fault', async ({ text }) => {
    await expect(host.tellGuests(id, text)).rejects.toMatchObject(refusalNaming('text'));
  });
});

describe('an announcement sent four times at once with one clientId', async () => {
  const { hang, host, guests } = await createHang({ guests: 1 });
  const clientId = randomUUID();
  await Promise.all([1, 2, 3, 4].map(() => host.tellGuests(hang.id, 'Side door', clientId)));

  it('is stored once', async () => {
    expect(await host.getHang(hang.id)).toMatchObject({ announcements: [{ clientId }] });
  });

  it('is told once', async () => {
    const kinds = await updateKindsAbout(hang, guests[0]);

    expect(kinds.filter((kind) => kind === 'announced')).toHaveLength(1);
  });
});
