import { SECOND_MS } from '@stoopside/contract';
import { headerOf } from '@stoopside/dev/faults/smtpInbox';
import { createCommunity, createHang, createMember, postHang } from '@stoopside/dev/testing';
import { HttpClient } from '@stoopside/dev/testing';
import { letTimePass, mailTo, sendWaitingMail } from '@stoopside/dev/testing/mail';
import { useSmtpServer } from '@stoopside/dev/testing/smtp';
import { describe, expect, it } from 'vitest';
import { linksIn } from './links';

const { server, inbox } = await useSmtpServer();

describe('a new hang', () => {
  it('is one e-mail to a member whose app is closed, with a link that opens it', async () => {
    const { hang, admin } = await createHang();

    expect((await mailTo(admin)).map(linksIn)).toEqual([[{ screen: 'hang', id: hang.id }]]);
  });

  it('is not e-mailed to its host', async () => {
    const { host } = await createHang();

    expect(await mailTo(host)).toEqual([]);
  });

  it('is not e-mailed to a member who switched new hangs off', async () => {
    const { community, admin } = await createCommunity();
    const member = await createMember(community);
    await member.call('PUT', `/communities/${community.id}/notifications`, { newHangs: false });

    await postHang(admin, community);

    expect(await mailTo(member)).toEqual([]);
  });

  it('is not e-mailed to a member whom the host has blocked', async () => {
    const { community, admin } = await createCommunity();
    const member = await createMember(community);
    await admin.block(member.id);

    await postHang(admin, community);

    expect(await mailTo(member)).toEqual([]);
  });

  it('is not e-mailed to an outsider next door', async () => {
    const { community, admin } = await createCommunity();
    const nextDoor = await createCommunity({ lat: community.lat + 0.01, lng: community.lng });

    await postHang(admin, community, { showNearby: true });

    expect(await mailTo(nextDoor.admin)).toEqual([]);
  });
});

describe('an open app', () => {
  it('that confirms an Update is not e-mailed it', async () => {
    const { hang, host, admin } = await createHang();
    const socket = await host.connect();

    await admin.askToJoin(hang.id);
    await socket.waitFor('notification');
    await socket.roundTrip();
    await sendWaitingMail();

    expect(await mailTo(host)).toEqual([]);
  });

  it('confirms for its owner’s silent second phone too', async () => {
    const { hang, host, admin } = await createHang();
    const [socket, silent] = await Promise.all([host.connect(), host.connect()]);
    silent.confirms = false;

    await admin.askToJoin(hang.id);
    await socket.waitFor('notification');
    await socket.roundTrip();
    await sendWaitingMail();

    expect(await mailTo(host)).toEqual([]);
  });

  it('has ten seconds to confirm', async () => {
    const { hang, host, admin } = await createHang();
    (await host.connect()).confirms = false;
    server.clock.freeze();

    await admin.askToJoin(hang.id);
    await letTimePass(10 * SECOND_MS - 1);

    expect(await mailTo(host)).toEqual([]);
  });
});

describe('news that comes in a burst', () => {
  it('names all of five askers in two e-mails', async () => {
    const { host, askers } = await createHang({ askers: 5 });

    await sendWaitingMail();

    const named = (await mailTo(host)).map(({ text }) => text?.match(/^.+(?= asked to join)/gm));
    const [first, ...others] = askers.map(({ name }) => name);
    expect(named).toEqual([[first], others]);
  });

  it('ends on the seat for someone approved, removed and approved again', async () => {
    const { hang, host, guests } = await createHang({ guests: 1 });

    await host.decide(hang.id, guests[0].id, 'remove');
    await host.decide(hang.id, guests[0].id, 'approve');
    await sendWaitingMail();

    const last = (await mailTo(guests[0])).at(-1);
    expect(last?.text).toMatch(/^You're in!/);
    expect(last?.text).not.toContain('no longer');
  });
});

describe('one-click unsubscribe', () => {
  it('is in the headers, with the same link as the text', async () => {
    const { admin } = await createHang();

    const mail = await inbox.take(admin.email);

    const link = /\S+\/unsubscribe\/\w{48}$/m.exec(mail.text)?.[0];
    expect(headerOf(mail, 'list-unsubscribe')).toBe(`<${link}>`);
    expect(headerOf(mail, 'list-unsubscribe-post')).toBe('List-Unsubscribe=One-Click');
  });

  it('is not offered on a sign-in code', async () => {
    const email = 'code@stoopside.test';

    await new HttpClient(server.url).call('POST', '/auth/code/request', { email });

    expect(headerOf(await inbox.take(email), 'list-unsubscribe')).toBeUndefined();
  });

  it('from a chat e-mail lets a cancellation still arrive', async () => {
    const { hang, host, guests } = await createHang({ guests: 1 });
    await host.say((await host.openDirectChat(guests[0].id)).id, 'Bring a mug');
    await sendWaitingMail();
    const [mail] = await mailTo(guests[0], 'Bring a mug');
    const body = new URLSearchParams({ 'List-Unsubscribe': 'One-Click' });
    await fetch(mail.unsubscribeUrl, { method: 'POST', body });

    await host.cancelHang(hang.id);

    expect(await mailTo(guests[0], 'cancelled')).toHaveLength(1);
  });
});
