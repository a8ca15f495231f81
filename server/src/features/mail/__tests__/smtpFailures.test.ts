import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@stoopside/contract';
import { createCommunity, createHang, createMember, postHang } from '@stoopside/dev/testing';
import { HttpClient, OPERATOR_EMAIL, type TestUser } from '@stoopside/dev/testing';
import { letTimePass, mailTo, sendWaitingMail } from '@stoopside/dev/testing/mail';
import { useSmtpServer } from '@stoopside/dev/testing/smtp';
import { describe, expect, it } from 'vitest';
import { Email } from '../../../db/models';
import { createCrowdedHang } from './crowdedHang';

const { server, inbox } = await useSmtpServer();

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

  it('leaves no record after 90 days', async () => {
    const { hang, host, admin } = await createHang();
    refuse(host.email, 550);

    await admin.askToJoin(hang.id);
    await letTimePass(91 * DAY_MS);

    expect(await Email.count({ where: { userId: host.id } })).toBe(0);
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
    const countHeld = () => tried.filter((to) => addresses.includes(to)).length;
    await expect.poll(countHeld, { timeout: 10 * SECOND_MS }).toBe(4);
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
