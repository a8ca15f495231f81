/** The mail queue against a real SMTP server, which allows ten connections. */
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@stoopside/contract';
import { startSmtpInbox } from '@stoopside/dev/faults/smtpInbox';
import { createCommunity, createHang, createMember, postHang } from '@stoopside/dev/testing';
import { HttpClient, OPERATOR_EMAIL, type TestUser } from '@stoopside/dev/testing';
import { letTimePass, sendWaitingMail } from '@stoopside/dev/testing/mail';
import { useTestServer } from '@stoopside/dev/testing/vitest';
import { afterAll, afterEach, describe, expect, it } from 'vitest';
import { createSmtpMailer } from '../../../services/mailer';
import { createCrowdedHang } from './crowdedHang';
import { linksIn } from './links';

const inbox = await startSmtpInbox();
const mailer = createSmtpMailer(inbox.url, 'hello@stoopside.test');
const server = await useTestServer({ services: { mailer } });

afterEach(() => (inbox.answerRecipient = undefined));
afterAll(() => inbox.close());

async function mailTo(person: TestUser, inText = '') {
  await server.settled();
  return inbox.to(person.email).filter(({ text }) => text?.includes(inText));
}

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

describe('a cancellation reaches 50 of 50 guests once', () => {
  const ONE_EACH = Array(50).fill(1);

  function countCancellations(guests: TestUser[]) {
    return Promise.all(guests.map(async (guest) => (await mailTo(guest, 'cancelled')).length));
  }

  it('through a server that allows ten connections', async () => {
    const { hang, host, guests } = await createCrowdedHang(50);

    await host.cancelHang(hang.id);

    expect(await countCancellations(guests)).toEqual(ONE_EACH);
  });

  it('through a server that answers 451 to each first try', async () => {
    const { hang, host, guests } = await createCrowdedHang(50);
    const untried = new Set(guests.map((guest) => guest.email));
    inbox.answerRecipient = (address) => (untried.delete(address) ? 451 : undefined);

    await host.cancelHang(hang.id);
    await letTimePass(10 * SECOND_MS);

    expect(await countCancellations(guests)).toEqual(ONE_EACH);
  });

  it('after a minute’s outage', async () => {
    const { hang, host, guests } = await createCrowdedHang(50);
    await inbox.close();

    await host.cancelHang(hang.id);
    for (const seconds of [10, 20, 30]) await letTimePass(seconds * SECOND_MS);
    await inbox.open();
    await letTimePass(2 * MINUTE_MS);

    expect(await countCancellations(guests)).toEqual(ONE_EACH);
  });

  it('when their sockets are open but silent', async () => {
    const { hang, host, guests } = await createCrowdedHang(50);
    for (const guest of guests) (await guest.connect()).confirms = false;

    await host.cancelHang(hang.id);
    await letTimePass(10 * SECOND_MS);

    expect(await countCancellations(guests)).toEqual(ONE_EACH);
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

describe('a refused e-mail', () => {
  /** The seconds, from now, at which the address is tried. */
  function refuse(address: string, code: number): number[] {
    const tries: number[] = [];
    server.clock.freeze();
    const start = server.clock.now().getTime();
    inbox.answerRecipient = (recipient) => {
      if (recipient !== address) return undefined;
      tries.push((server.clock.now().getTime() - start) / SECOND_MS);
      return code;
    };
    return tries;
  }

  it('is tried again after 10 seconds, then at growing gaps', async () => {
    const { hang, host, admin } = await createHang();
    const tries = refuse(host.email, 451);

    await admin.askToJoin(hang.id);
    for (let step = 0; step < 16; step += 1) await letTimePass(10 * SECOND_MS);

    expect(tries).toEqual([0, 10, 30, 70, 150]);
  });

  it('is given up after a day', async () => {
    const { hang, host, admin } = await createHang({ startsAt: server.clock.fromNow(5 * DAY_MS) });
    const tries = refuse(host.email, 451);

    await admin.askToJoin(hang.id);
    for (const hours of [23, 1, 1]) await letTimePass(hours * HOUR_MS);

    expect(tries.map((seconds) => seconds / 3600)).toEqual([0, 23, 24]);
  });

  it('is dropped if the recipient is refused for good', async () => {
    const { hang, host, admin } = await createHang();
    const tries = refuse(host.email, 550);

    await admin.askToJoin(hang.id);
    await sendWaitingMail();

    expect(tries).toEqual([0]);
  });

  it('is logged when it is dropped, by user and not by address', async () => {
    const { hang, host, admin } = await createHang();
    refuse(host.email, 550);

    await admin.askToJoin(hang.id);
    await server.settled();

    expect(server.logLines).toContainEqual(expect.stringMatching(`${host.id}.*recipient refused`));
    expect(server.logLines.join()).not.toContain(host.email);
  });

  it('is kept if the server only wants us to log in', async () => {
    const { hang, host, admin } = await createHang();
    const tries = refuse(host.email, 530);

    await admin.askToJoin(hang.id);
    await letTimePass(10 * SECOND_MS);

    expect(tries).toEqual([0, 10]);
  });

  it('to the operator is tried again in the same way', async () => {
    const { host, admin } = await createHang();
    refuse(OPERATOR_EMAIL, 451);
    const report = await host.report({ targetUserId: admin.id });
    await server.settled();

    inbox.answerRecipient = undefined;
    await letTimePass(10 * SECOND_MS);

    expect(inbox.to(OPERATOR_EMAIL)).toMatchObject([{ text: expect.stringContaining(report.id) }]);
  });
});

describe('while the mail server is slow over news of a new hang', () => {
  /** Resolves once four e-mails are held up, with the order of all recipients from then on. */
  async function holdUpNewHangMail() {
    const { community, admin } = await createCommunity();
    const members = await Promise.all(Array.from({ length: 16 }, () => createMember(community)));
    const addresses = members.map(({ email }) => email);
    const tried: string[] = [];
    let release = () => {};
    const held = new Promise<undefined>((resolve) => (release = () => resolve(undefined)));
    inbox.answerRecipient = (address) => {
      tried.push(address);
      return addresses.includes(address) ? held : undefined;
    };

    await postHang(admin, community);
    await expect.poll(() => tried.filter((to) => addresses.includes(to)).length).toBe(4);
    tried.length = 0;
    return { tried, release };
  }

  it('a sign-in code does not wait', async () => {
    const { release } = await holdUpNewHangMail();
    const email = 'newcomer@stoopside.test';

    await new HttpClient(server.url).call('POST', '/auth/code/request', { email }).finally(release);

    expect(inbox.to(email)).toHaveLength(1);
  });

  it('a cancellation goes ahead of the rest of that news', async () => {
    const { hang, host, guests } = await createHang({ guests: 1 });
    await sendWaitingMail();
    const { tried, release } = await holdUpNewHangMail();

    await host.cancelHang(hang.id);
    server.clock.advance(10 * SECOND_MS);
    release();
    await server.settled();

    // Four senders run at once, and any of them may reach the server first.
    expect(tried.slice(0, 4)).toContain(guests[0].email);
  });
});

describe('one-click unsubscribe', () => {
  function headerOf(mail, name: string): string | undefined {
    return mail.headerLines.find(({ key }) => key === name)?.line.replace(/^[^:]+:\s*/, '');
  }

  it('is in the headers, with the same link as the text', async () => {
    const { admin } = await createHang();

    const [mail] = await mailTo(admin);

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
    await fetch(headerOf(mail, 'list-unsubscribe').slice(1, -1), { method: 'POST', body });

    await host.cancelHang(hang.id);

    expect(await mailTo(guests[0], 'cancelled')).toHaveLength(1);
  });
});
