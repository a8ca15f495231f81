/** A real SMTP server on loopback, which keeps the mail that it gets. */
import { EventEmitter, once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface ReceivedMail extends ParsedMail {
  /** From the envelope, which is what decides where a mail goes. */
  recipients: string[];
}

export interface SmtpInbox {
  url: string;
  /** Removes and returns the oldest mail to this address, waiting for one if need be. */
  take: (address: string) => Promise<ReceivedMail>;
  close: () => Promise<void>;
}

export async function startSmtpInbox(): Promise<SmtpInbox> {
  const unread = new Set<ReceivedMail>();
  const arrivals = new EventEmitter().setMaxListeners(0);

  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onData(stream, session, done) {
      const recipients = session.envelope.rcptTo.map(({ address }) => address);
      simpleParser(stream).then((mail) => {
        unread.add({ ...mail, recipients });
        arrivals.emit('mail');
        done();
      }, done);
    },
  });
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  // A killed sender resets its connection, which is no fault of the inbox.
  server.on('error', () => undefined);

  async function take(address: string): Promise<ReceivedMail> {
    const mail = [...unread].find(({ recipients }) => recipients.includes(address));
    if (!mail) return once(arrivals, 'mail').then(() => take(address));
    unread.delete(mail);
    return mail;
  }

  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    take,
    close: () => new Promise((resolve) => server.close(resolve)),
  };
}
