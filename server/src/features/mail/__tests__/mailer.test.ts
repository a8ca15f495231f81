import { startSmtpInbox } from '@stoopside/dev/faults/smtpInbox';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createSmtpMailer, requiresTls } from '../../../services/mailer';

const FROM = 'hello@stoopside.test';
const MAIL = { to: 'maya@stoopside.test', subject: 'Hello', text: 'Hello' };

async function openInbox(options = {}) {
  const inbox = await startSmtpInbox(options);
  onTestFinished(() => inbox.close());
  return inbox;
}

it('sends a burst through at most five connections', async () => {
  const inbox = await openInbox();
  const mailer = createSmtpMailer(inbox.url, FROM);

  await Promise.all(Array.from({ length: 30 }, () => mailer.send(MAIL)));

  expect(inbox.peakConnections).toBe(5);
});

describe('TLS', () => {
  it.each([
    ['smtp://mail.example:587', true],
    ['smtp://mail.example?ignoreTLS=false', true],
    ['smtp://localhost.example', true],
    ['smtp://127.0.0.1.example', true],
    ['smtp://localhost:25', false],
    ['smtp://user:secret@127.0.0.1', false],
    ['smtp://[::1]:25', false],
  ])('for %s is required: %s', (url, isRequired) => {
    expect(requiresTls(url)).toBe(isRequired);
  });

  // 0.0.0.0 leads to the test's own inbox, which has no TLS, under a name that is not loopback's.
  it('keeps mail from a server that does not offer it', async () => {
    const inbox = await openInbox();
    const mailer = createSmtpMailer(inbox.url.replace('127.0.0.1', '0.0.0.0'), FROM);

    await expect(mailer.send(MAIL)).rejects.toMatchObject({ code: 'ETLS' });
  });

  it.each(['requireTLS=false', 'ignoreTLS=true'])('is waived by ?%s', async (query) => {
    const inbox = await openInbox();
    const mailer = createSmtpMailer(`${inbox.url.replace('127.0.0.1', '0.0.0.0')}?${query}`, FROM);

    await mailer.send(MAIL);

    expect(inbox.to(MAIL.to)).toHaveLength(1);
  });

  it('encrypts mail to a server that offers STARTTLS', async () => {
    const inbox = await openInbox({ offersTls: true });
    const mailer = createSmtpMailer(`${inbox.url}?tls.rejectUnauthorized=false`, FROM);

    await mailer.send(MAIL);

    expect(inbox.to(MAIL.to)).toMatchObject([{ wasEncrypted: true }]);
  });

  it('keeps mail from a server whose certificate is not trusted', async () => {
    const inbox = await openInbox({ offersTls: true });

    await expect(createSmtpMailer(inbox.url, FROM).send(MAIL)).rejects.toThrow(/certificate/);
  });
});
