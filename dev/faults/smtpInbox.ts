/** A real SMTP server on loopback, which keeps the mail that it gets. */
import { EventEmitter, once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** As a small provider's plan allows. */
const MAX_CONNECTIONS = 10;

export interface ReceivedMail extends ParsedMail {
  /** From the envelope, which is what decides where a mail goes. */
  recipients: string[];
  wasEncrypted: boolean;
}

interface InboxOptions {
  /** Offers STARTTLS, with smtp-server's own self-signed certificate. */
  offersTls?: boolean;
}

export class SmtpInbox {
  /** Decides on each recipient: an SMTP code refuses them. The reply waits for its answer. */
  answerRecipient?: (address: string) => number | undefined | Promise<undefined>;
  /** The most connections that were open at once. */
  peakConnections = 0;
  onMail?: (mail: ReceivedMail) => void;

  private port = 0;
  private server?: SMTPServer;
  private readonly unread = new Set<ReceivedMail>();
  private readonly arrivals = new EventEmitter().setMaxListeners(0);

  constructor(private readonly options: InboxOptions) {}

  get url(): string {
    return `smtp://127.0.0.1:${this.port}`;
  }

  /** After `close`, it opens again on the same port. */
  async open(): Promise<void> {
    const server = new SMTPServer({
      disabledCommands: this.options.offersTls ? ['AUTH'] : ['AUTH', 'STARTTLS'],
      disableReverseLookup: true,
      logger: false,
      closeTimeout: 1,
      maxClients: MAX_CONNECTIONS,
      onConnect: (_session, done) => {
        this.peakConnections = Math.max(this.peakConnections, server.connections.size);
        done();
      },
      onRcptTo: ({ address }, _session, done) => {
        Promise.resolve(this.answerRecipient?.(address)).then((responseCode) => {
          done(responseCode ? Object.assign(new Error('Refused'), { responseCode }) : undefined);
        }, done);
      },
      onData: (stream, session, done) => {
        const recipients = session.envelope.rcptTo.map(({ address }) => address);
        simpleParser(stream).then((parsed) => {
          const mail = { ...parsed, recipients, wasEncrypted: session.secure };
          this.unread.add(mail);
          this.onMail?.(mail);
          this.arrivals.emit('mail');
          done();
        }, done);
      },
    });
    const listener = server.listen(this.port, '127.0.0.1');
    await once(listener, 'listening');
    // A killed sender resets its connection, which is no fault of the inbox.
    server.on('error', () => undefined);
    this.port = (listener.address() as AddressInfo).port;
    this.server = server;
  }

  async close(): Promise<void> {
    const { server } = this;
    this.server = undefined;
    if (server) await new Promise<void>((resolve) => server.close(resolve));
  }

  /** The mail to this address that has not been taken. */
  to(address: string): ReceivedMail[] {
    return [...this.unread].filter(({ recipients }) => recipients.includes(address));
  }

  /** Removes and returns the oldest such mail to this address, waiting for one if need be. */
  async take(address: string, inSubject = ''): Promise<ReceivedMail> {
    const mail = this.to(address).find(({ subject = '' }) => subject.includes(inSubject));
    if (!mail) return once(this.arrivals, 'mail').then(() => this.take(address, inSubject));
    this.unread.delete(mail);
    return mail;
  }
}

export async function startSmtpInbox(options: InboxOptions = {}): Promise<SmtpInbox> {
  const inbox = new SmtpInbox(options);
  await inbox.open();
  return inbox;
}

/** A header's value as it was sent. The name is in lower case. */
export function headerOf(mail: ReceivedMail, name: string): string | undefined {
  return mail.headerLines.find(({ key }) => key === name)?.line.replace(/^[^:]+:\s*/, '');
}
