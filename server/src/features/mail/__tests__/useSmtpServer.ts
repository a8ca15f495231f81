import { startSmtpInbox } from '@stoopside/dev/faults/smtpInbox';
import type { TestUser } from '@stoopside/dev/testing';
import { useTestServer } from '@stoopside/dev/testing/vitest';
import { afterAll, afterEach } from 'vitest';
import { createSmtpMailer } from '../../../services/mailer';

/** A test server that sends through a real SMTP server, which allows ten connections. */
export async function useSmtpServer() {
  const inbox = await startSmtpInbox();
  const mailer = createSmtpMailer(inbox.url, 'hello@stoopside.test');
  const server = await useTestServer({ services: { mailer } });

  afterEach(() => (inbox.answerRecipient = undefined));
  afterAll(() => inbox.close());

  async function mailTo(person: TestUser, inText = '') {
    await server.settled();
    return inbox.to(person.email).filter(({ text }) => text?.includes(inText));
  }

  return { server, inbox, mailTo };
}
