import type { Mail, Mailer } from '../../server/src/services/mailer';

/** A mailer that keeps what it is given. */
export class Mailbox implements Mailer {
  readonly sent: Mail[] = [];
  /** While true, sending fails as it does when the mail server is down. */
  isDown = false;
  onMail?: (mail: Mail) => void;

  send(mail: Mail): Promise<void> {
    if (this.isDown) return Promise.reject(new Error('The mail server is down'));
    this.sent.push(mail);
    this.onMail?.(mail);
    return Promise.resolve();
  }

  to(address: string): Mail[] {
    return this.sent.filter((mail) => mail.to === address);
  }

  latestCodeFor(address: string): string {
    const codes = this.to(address).flatMap((mail) => /^\d{6}\b/.exec(mail.subject) ?? []);
    const code = codes.at(-1);
    if (!code) throw new Error(`No sign-in code was mailed to ${address}`);
    return code;
  }
}
