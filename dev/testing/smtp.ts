import { afterAll, afterEach } from 'vitest';
import { createSmtpMailer, type Mail } from '../../server/src/services/mailer';
import { headerOf, startSmtpInbox, type ReceivedMail, type SmtpInbox } from '../faults/smtpInbox';
import type { TestServer } from './testServer';
import { useTestServer } from './useTestServer';

function toMail(received: ReceivedMail): Mail {
  const { recipients, subject = '', text = '' } = received;
  const unsubscribeUrl = headerOf(received, 'list-unsubscribe')?.replace(/^<|>$/g, '');
  return { to: recipients.join(), subject, text, unsubscribeUrl };
}

/** A test server that sends through a real SMTP server. Its mailbox holds what arrived there. */
export async function useSmtpServer(): Promise<{ server: TestServer; inbox: SmtpInbox }> {
  const inbox = await startSmtpInbox();
  const mailer = createSmtpMailer(inbox.url, 'hello@stoopside.test');
  const server = await useTestServer({ services: { mailer } });
  inbox.onMail = (received) => server.mailbox.sent.push(toMail(received));

  afterEach(() => (inbox.answerRecipient = undefined));
  afterAll(() => inbox.close());

  return { server, inbox };
}
