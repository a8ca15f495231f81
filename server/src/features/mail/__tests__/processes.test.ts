/** Production processes on the test server's database. Its own jobs run only when a test asks. */
import { MINUTE_MS } from '@stoopside/contract';
import { openDeployment } from '@stoopside/dev/faults/deployment';
import { startTestServer, testServer, type TestUser } from '@stoopside/dev/testing';
import { sendWaitingMail } from '@stoopside/dev/testing/mail';
import { afterAll, afterEach, beforeEach, describe, expect, it } from 'vitest';
import { createSmtpMailer } from '../../../services/mailer';
import { createCrowdedHang } from './crowdedHang';

const deployment = await openDeployment();
const { inbox } = deployment;
const mailer = createSmtpMailer(inbox.url, 'hello@stoopside.test');

// A server that outlived a killed process would wait for its answers for a few seconds.
beforeEach(async () => (await startTestServer({ services: { mailer } })).stop);
afterEach(async () => {
  await deployment.killAll();
  // Idle connections would count toward the next test's ten.
  await inbox.close();
  await inbox.open();
});
afterAll(deployment.close);

function startProcess() {
  return deployment.start({ DATABASE_URL: testServer().databaseUrl });
}

function countCancellations(guests: TestUser[]) {
  return guests.map(
    ({ email }) => inbox.to(email).filter(({ text }) => text?.includes('cancelled')).length,
  );
}

describe('a cancellation reaches 50 of 50 guests once', () => {
  const ONE_EACH = Array(50).fill(1);

  it('when its process is killed right after the commit', async () => {
    const { hang, host, guests } = await createCrowdedHang(50);
    const doomed = await startProcess();
    inbox.answerRecipient = () => new Promise(() => {});

    await host.at(doomed.url).cancelHang(hang.id);
    await doomed.stop('SIGKILL');
    inbox.answerRecipient = undefined;
    await sendWaitingMail();

    expect(countCancellations(guests)).toEqual(ONE_EACH);
  });

  it('when its process is killed while it talks to the mail server', async () => {
    const { hang, host, guests } = await createCrowdedHang(50);
    const doomed = await startProcess();
    const sending = new Promise<void>((resolve) => {
      inbox.answerRecipient = () => new Promise(() => resolve());
    });

    await Promise.all([host.at(doomed.url).cancelHang(hang.id), sending]);
    await doomed.stop('SIGKILL');
    inbox.answerRecipient = undefined;
    await sendWaitingMail();

    expect(countCancellations(guests)).toEqual(ONE_EACH);
  });

  it('when two processes send at the same time', async () => {
    const { hang, host, guests } = await createCrowdedHang(50);
    const [first, second] = await Promise.all([startProcess(), startProcess()]);
    // A process sends four at once, so a fifth e-mail under way is the other's.
    const underWay: ((answer: undefined) => void)[] = [];
    inbox.answerRecipient = () =>
      new Promise((resolve) => {
        underWay.push(resolve);
        if (underWay.length > 4) for (const accept of underWay) accept(undefined);
      });

    await host.at(first.url).cancelHang(hang.id);
    await expect.poll(() => countCancellations(guests), { timeout: MINUTE_MS }).not.toContain(0);
    await Promise.all([first.stop(), second.stop()]);
    await sendWaitingMail();

    expect(countCancellations(guests)).toEqual(ONE_EACH);
  });
});
