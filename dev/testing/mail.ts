/** Reading the test server's e-mail, which goes out at most once in two minutes for a person. */
import { MINUTE_MS } from '@stoopside/contract';
import type { Mail } from '../../server/src/services/mailer';
import type { TestUser } from './client/user';
import { testServer } from './testServer';

/** Moves the clock, and sends what falls due. */
export async function letTimePass(ms: number): Promise<void> {
  const server = testServer();
  await server.settled();
  server.clock.advance(ms);
  await server.runJobs();
}

/** Sends whatever waits, and lets the gap after it pass, so that the next e-mail goes at once. */
export async function sendWaitingMail(): Promise<void> {
  await letTimePass(2 * MINUTE_MS);
  testServer().clock.advance(2 * MINUTE_MS);
}

/** Leaves no e-mail from a test's set-up: neither waiting, nor in the mailbox. */
export async function clearMail(): Promise<void> {
  await sendWaitingMail();
  testServer().mailbox.sent.length = 0;
}

export async function mailTo(person: TestUser, inText = ''): Promise<Mail[]> {
  const { mailbox, settled } = testServer();
  await settled();
  return mailbox.to(person.email).filter(({ text }) => text.includes(inText));
}

/** The text of every e-mail that an action brings a person. It moves the clock a few minutes. */
export async function mailCausedBy(
  action: () => Promise<unknown>,
  person: TestUser,
): Promise<string> {
  await clearMail();
  await action();
  await sendWaitingMail();
  return (await mailTo(person)).map(({ subject, text }) => `${subject}\n${text}`).join('\n');
}
