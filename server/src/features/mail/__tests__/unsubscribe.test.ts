import { DAY_MS } from '@stoopside/contract';
import { createCommunity, createDirectChat, createHang, createUser } from '@stoopside/dev/testing';
import type { TestUser } from '@stoopside/dev/testing';
import { letTimePass, mailCausedBy, mailTo, sendWaitingMail } from '@stoopside/dev/testing/mail';
import { useSmtpServer } from '@stoopside/dev/testing/smtp';
import { describe, expect, it } from 'vitest';

const { server } = await useSmtpServer();
const BOTH_ON = { chats: true, updates: true };

async function latestLinkFor(person: TestUser) {
  await sendWaitingMail();
  return (await mailTo(person)).at(-1).unsubscribeUrl;
}

/** As a mail provider does it: a form, with no sign-in. */
function postOneClick(url: string) {
  const body = new URLSearchParams({ 'List-Unsubscribe': 'One-Click' });
  return fetch(url, { method: 'POST', body });
}

describe('unsubscribing', () => {
  it('from an Update stops only Updates', async () => {
    const { host } = await createHang({ askers: 1 });

    await postOneClick(await latestLinkFor(host));

    expect(await host.get('/me/email-settings')).toEqual({ chats: true, updates: false });
  });

  it('from a chat stops e-mails about every chat', async () => {
    const { first, second, admin, chatId } = await createDirectChat();
    const other = await admin.openDirectChat(second.id);
    await first.say(chatId, 'Hi');

    await postOneClick(await latestLinkFor(second));

    expect(await mailCausedBy(() => admin.say(other.id, 'Hello'), second)).toBe('');
  });

  it('from a new hang stops only that community’s new hangs', async () => {
    const { admin, community } = await createHang();
    const { community: other } = await createCommunity({ admin });

    await postOneClick(await latestLinkFor(admin));

    expect(await admin.getCommunity(community.id)).toMatchObject({ notifyNewHangs: false });
    expect(await admin.getCommunity(other.id)).toMatchObject({ notifyNewHangs: true });
    expect(await admin.get('/me/email-settings')).toEqual(BOTH_ON);
  });

  it('from an e-mail with two kinds stops both', async () => {
    const { hang, host, admin } = await createHang({ askers: 1 });
    await admin.askToJoin(hang.id);
    await admin.say((await admin.openDirectChat(host.id)).id, 'May I come?');

    await postOneClick(await latestLinkFor(host));

    expect(await host.get('/me/email-settings')).toEqual({ chats: false, updates: false });
  });

  it('leaves the switch for reminders and live notifications on', async () => {
    const { host } = await createHang({ askers: 1 });

    await postOneClick(await latestLinkFor(host));

    expect(await host.get('/me')).toMatchObject({ notificationsEnabled: true });
  });

  it('is undone in Settings', async () => {
    const { hang, host, admin } = await createHang({ askers: 1 });
    await postOneClick(await latestLinkFor(host));

    await host.call('PATCH', '/me/email-settings', { updates: true });

    expect(await mailCausedBy(() => admin.askToJoin(hang.id), host)).toContain('asked to join');
  });
});

describe('an unsubscribe link', () => {
  it('only asks when it is opened', async () => {
    const { host } = await createHang({ askers: 1 });

    const page = await fetch(await latestLinkFor(host));

    expect(await page.text()).toContain('<form method="post">');
    expect(await host.get('/me/email-settings')).toEqual(BOTH_ON);
  });

  it('warns that stopping Updates stops cancellations too', async () => {
    const { host } = await createHang({ askers: 1 });

    const page = await fetch(await latestLinkFor(host));

    expect(await page.text()).toContain('cancellations');
  });

  it.each(['GET', 'POST'])('that we never sent is a 404 on %s', async (method) => {
    const page = await fetch(`${server.url}/unsubscribe/${'0'.repeat(48)}`, { method });

    expect(page.status).toBe(404);
  });

  it.each([
    { outcome: 'still works', days: 89, status: 200 },
    { outcome: 'is removed with its e-mail', days: 91, status: 404 },
  ])('$outcome after $days days', async ({ days, status }) => {
    const { host } = await createHang({ askers: 1 });
    const link = await latestLinkFor(host);

    await letTimePass(days * DAY_MS);

    expect((await fetch(link)).status).toBe(status);
  });
});

describe('e-mail settings', () => {
  it('keep the switch that a change does not name', async () => {
    const user = await createUser();
    await user.call('PATCH', '/me/email-settings', { chats: false });

    const settings = await user.call('PATCH', '/me/email-settings', { updates: false });

    expect(settings).toEqual({ chats: false, updates: false });
  });

  it('accept a change that names nothing', async () => {
    const user = await createUser();

    expect(await user.call('PATCH', '/me/email-settings', {})).toEqual(BOTH_ON);
  });

  it('refuse a switch that is not true or false', async () => {
    const user = await createUser();

    const changing = user.call('PATCH', '/me/email-settings', { chats: 'no' });

    await expect(changing).rejects.toMatchObject({ status: 400 });
  });
});
