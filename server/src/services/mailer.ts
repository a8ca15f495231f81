import { SECOND_MS } from '@stoopside/contract';
import { createTransport, type NodemailerError } from 'nodemailer';

/** Mail is plain text only, so that what users wrote can never become markup. */
export interface Mail {
  to: string;
  subject: string;
  text: string;
  /** Where a mail app's own Unsubscribe button posts (RFC 8058). */
  unsubscribeUrl?: string;
}

export interface Mailer {
  send: (mail: Mail) => Promise<void>;
}

export const MAX_SMTP_CONNECTIONS = 5;
const SMTP_TIMEOUT_MS = 10 * SECOND_MS;

const THIS_MACHINE = /^(localhost|127(\.\d+){3}|\[::1\])$/i;
const TLS_WAIVER = /[?&](requireTLS=false|ignoreTLS=true|opportunisticTLS=true)(&|$)/;

export function requiresTls(smtpUrl: string): boolean {
  const { hostname, search } = new URL(smtpUrl);
  return !THIS_MACHINE.test(hostname) && !TLS_WAIVER.test(search);
}

/** Codes from 550 up refuse the mailbox. Lower ones, such as 530, are about our own settings. */
export function isRecipientRefused(error: unknown): boolean {
  const { command, responseCode = 0 } = error as NodemailerError;
  return command === 'RCPT TO' && responseCode >= 550;
}

export function createSmtpMailer(url: string, from: string): Mailer {
  const transport = createTransport({
    url,
    requireTLS: requiresTls(url),
    pool: true,
    maxConnections: MAX_SMTP_CONNECTIONS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });

  return {
    async send({ to, subject, text, unsubscribeUrl }) {
      const oneClick = unsubscribeUrl && {
        list: { unsubscribe: unsubscribeUrl },
        headers: { 'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click' },
      };
      await transport.sendMail({ from, to, subject, text, ...oneClick });
    },
  };
}
