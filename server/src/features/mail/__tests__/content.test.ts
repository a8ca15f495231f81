import { DAY_MS, HOUR_MS, MINUTE_MS } from '@stoopside/contract';
import { createHang, postHang, type TestUser } from '@stoopside/dev/testing';
import { clearMail, letTimePass, mailCausedBy, mailTo } from '@stoopside/dev/testing/mail';
import { useSmtpServer } from '@stoopside/dev/testing/smtp';
import { describe, expect, it } from 'vitest';
import { Email, MailItem, User } from '../../../db/models';
import { linksIn } from './links';

const { server, inbox } = await useSmtpServer();

describe('an e-mail', () => {
  it('names the hang and what happened in its subject', async () => {
    const { host, askers } = await createHang({ title: 'Tea', askers: 1 });

    expect(await mailTo(host)).toMatchObject([{ subject: `Tea: ${askers[0].name} asked to join` }]);
  });

  it('gives the old and the new time in its reader’s time zone', async () => {
    server.clock.freeze('2031-03-01T00:00:00Z');
    const startsAt = '2031-03-03T14:00:00Z';
    const { hang, host, guests } = await createHang({ guests: 1, startsAt });
    await guests[0].changeAccount({ timeZone: 'Asia/Tokyo' });
    const move = () => host.editHang(hang.id, { startsAt: '2031-03-03T15:30:00Z' });

    expect(await mailCausedBy(move, guests[0])).toMatch(
      /Time changed from Mon, Mar 3, 11:00\sPM to Tue, Mar 4, 12:30\sAM/,
    );
  });

  it('keeps the host’s words on one line, where they cannot pass for a link of ours', async () => {
    const { hang, host, guests } = await createHang({ guests: 1 });
    const text = 'Side door\n\nhttps://elsewhere.example/h';
    const tell = () => host.call('POST', `/hangs/${hang.id}/announcements`, { text });

    expect(await mailCausedBy(tell, guests[0])).toContain(
      '“Side door https://elsewhere.example/h”',
    );
  });

  it('has a link for each of its items', async () => {
    const { hang, host, admin, community } = await createHang({ askers: 1 });
    const other = await postHang(host, community);

    await admin.askToJoin(hang.id);
    await admin.askToJoin(other.id);
    await letTimePass(2 * MINUTE_MS);

    expect(linksIn((await mailTo(host))[1])).toEqual([
      { screen: 'hang', id: hang.id },
      { screen: 'hang', id: other.id },
    ]);
  });

  it.each([
    { outcome: 'does not follow another within', afterMs: 2 * MINUTE_MS - 1, total: 1 },
    { outcome: 'follows another after', afterMs: 2 * MINUTE_MS, total: 2 },
  ])('$outcome two minutes', async ({ afterMs, total }) => {
    server.clock.freeze();
    const { hang, host, admin } = await createHang({ askers: 1 });

    await admin.askToJoin(hang.id);
    await letTimePass(afterMs);

    expect(await mailTo(host)).toHaveLength(total);
  });

  it('takes along older news that is waiting to be tried again', async () => {
    server.clock.freeze();
    const { hang, host, guests } = await createHang({ guests: 1, placeText: 'Lobby' });
    await clearMail();
    inbox.answerRecipient = () => 451;
    await host.editHang(hang.id, { placeText: 'Roof' });
    await server.settled();
    inbox.answerRecipient = undefined;

    await host.editHang(hang.id, { placeText: 'Garden' });

    const text = expect.stringMatching(/to “Roof”.*to “Garden”/s);
    expect(await mailTo(guests[0])).toMatchObject([{ text }]);
  });
});

describe('news that waits to be e-mailed', () => {
  /** The guest's e-mail about their seat has just gone, so the news of the new place waits. */
  async function createWaitingNews(startsInMs = DAY_MS) {
    const setup = await createHang({ guests: 1, startsAt: server.clock.fromNow(startsInMs) });
    await setup.host.editHang(setup.hang.id, { placeText: 'Flat 4B' });
    await server.settled();
    return { ...setup, guest: setup.guests[0] };
  }

  async function nextMailTo(guest: TestUser, afterMs = 2 * MINUTE_MS) {
    await letTimePass(afterMs);
    return (await mailTo(guest))[1]?.text ?? '';
  }

  it('goes after the gap', async () => {
    const { guest } = await createWaitingNews();

    expect(await nextMailTo(guest)).toContain('Flat 4B');
  });

  it.each([
    ['it was read in the app', ({ guest }) => guest.call('PUT', '/updates/read')],
    ['its reader blocks the host', ({ guest, host }) => guest.block(host.id)],
    ['its reader deletes their account', ({ guest }) => guest.deleteAccount()],
    [
      'its reader is suspended',
      ({ guest }) => User.update({ suspendedAt: new Date() }, { where: { id: guest.id } }),
    ],
    ['notifications go off', ({ guest }) => guest.changeAccount({ notificationsEnabled: false })],
    [
      'such e-mails are switched off',
      ({ guest }) => guest.call('PATCH', '/me/email-settings', { updates: false }),
    ],
  ])('is left out once %s', async (_event, act) => {
    const setup = await createWaitingNews();

    await act(setup);

    expect(await nextMailTo(setup.guest)).toBe('');
  });

  it('is left out once its reader is removed from the community', async () => {
    const { guest, admin, community, hang } = await createWaitingNews();

    await admin.removeMember(community.id, guest.id);

    expect(await nextMailTo(guest)).not.toContain(hang.title);
  });

  it('is left out once its hang has expired', async () => {
    const { guest } = await createWaitingNews(0);

    expect(await nextMailTo(guest, HOUR_MS)).toBe('');
  });

  it('loses a home’s place once its reader has lost their seat', async () => {
    const { guest, host, hang } = await createWaitingNews();

    await host.decide(hang.id, guest.id, 'remove');

    const text = await nextMailTo(guest);
    expect(text).toContain('The place changed');
    expect(text).not.toContain('Flat 4B');
  });

  /** Opens the guest's app, which confirms the news that the action brings. */
  async function showInApp(guest: TestUser, action: () => Promise<unknown>) {
    await server.settled();
    const socket = await guest.connect();
    await action();
    await socket.waitFor('notification');
    await socket.roundTrip();
  }

  it('of a lost seat is left out once the app has shown that the seat is back', async () => {
    const { guest, host, hang } = await createWaitingNews();
    await host.decide(hang.id, guest.id, 'remove');

    await showInApp(guest, () => host.decide(hang.id, guest.id, 'approve'));

    expect(await nextMailTo(guest)).not.toContain('no longer have a seat');
  });

  it('of a seat is left out once the app has shown that it is lost', async () => {
    const { guest, host, hang } = await createWaitingNews();
    await host.decide(hang.id, guest.id, 'remove');
    await host.decide(hang.id, guest.id, 'approve');

    await showInApp(guest, () => host.decide(hang.id, guest.id, 'remove'));

    expect(await nextMailTo(guest)).not.toContain("You're in");
  });

  it.each([
    ['a later place', ({ host, hang }) => host.editHang(hang.id, { placeText: 'Roof' })],
    ['that the hang is cancelled', ({ host, hang }) => host.cancelHang(hang.id)],
  ])('of a place is left out once the app has shown %s', async (_news, act) => {
    const setup = await createWaitingNews();

    await showInApp(setup.guest, () => act(setup));

    expect(await nextMailTo(setup.guest)).toBe('');
  });

  it('of a place still goes when the app has shown only a later note', async () => {
    const { guest, host, hang } = await createWaitingNews();

    await showInApp(guest, () => host.editHang(hang.id, { note: 'Bring a mug' }));

    expect(await nextMailTo(guest)).toContain('Flat 4B');
  });

  it('leaves nothing in the queue when its reader deletes their account', async () => {
    const { guest } = await createWaitingNews();

    await guest.deleteAccount();

    const where = { userId: guest.id };
    expect([await MailItem.count({ where }), await Email.count({ where })]).toEqual([0, 0]);
  });
});

it('e-mails news that comes after its hang has expired', async () => {
  const { hang, host, guests } = await createHang({ guests: 2 });
  await letTimePass(3 * HOUR_MS);

  const mail = await mailCausedBy(() => host.openGroupChat(hang.id), guests[0]);

  expect(mail).toContain('opened the group chat');
});

it('sends nothing for a change that is rolled back', async () => {
  const { hang, host, askers } = await createHang({ cap: 3, guests: 1, askers: 1 });
  // Marking the hang full is an approval's last step, after its e-mail has been queued.
  await server.context.db.query(
    `ALTER TABLE hangs ADD CHECK (id <> '${hang.id}' OR status <> 'full')`,
  );
  const approve = () => expect(host.decide(hang.id, askers[0].id, 'approve')).rejects.toThrow();

  expect(await mailCausedBy(approve, askers[0])).toBe('');
});

it('lets an action succeed while the mail server refuses mail', async () => {
  const { hang, admin } = await createHang();
  inbox.answerRecipient = () => 451;

  expect(await admin.askToJoin(hang.id)).toMatchObject({ myState: 'requested' });
});
