import { SECOND_MS } from '@stoopside/contract';
import { createTransport } from 'nodemailer';

/** Mail is plain text only, so that what users wrote can never become markup. */
export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  send: (mail: Mail) => Promise<void>;
}

const PATIENCE_MS = 10 * SECOND_MS;

export function createSmtpMailer(url: string, from: string): Mailer {
  const transport = createTransport({
    url,
    connectionTimeout: PATIENCE_MS,
    greetingTimeout: PATIENCE_MS,
    socketTimeout: PATIENCE_MS,
  });

  return {
    async send(mail) {
      await transport.sendMail({ from, ...mail });
    },
  };
}
