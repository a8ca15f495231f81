/** Works through the mail queue: right after a commit that adds to it, and as a job. */
import PQueue from 'p-queue';
import type { Context } from '../../context';
import type { MailItem } from '../../db/models';
import { isRecipientRefused, MAX_SMTP_CONNECTIONS } from '../../services/mailer';
import { CLAIM_MS, claimNextItems, removeItems, renewClaim, retryLater } from './claims';
import { mailOperator } from './mailOperator';
import { mailUser } from './mailUser';

// One connection stays free, so that a sign-in code never waits behind other mail.
const senders = new PQueue({ concurrency: MAX_SMTP_CONNECTIONS - 1 });

async function sendItems(context: Context, items: MailItem[]): Promise<void> {
  const { userId, reportId } = items[0] ?? {};
  try {
    if (userId) await mailUser(context, userId, items);
    if (reportId) await mailOperator(context, reportId, items);
  } catch (error) {
    if (isRecipientRefused(error)) {
      context.log.error({ error, userId, reportId }, 'dropped an e-mail: recipient refused');
      await removeItems(items);
      return;
    }
    context.log.warn({ error, userId, reportId }, 'sending an e-mail failed');
    for (const item of items) await retryLater(context, item);
  }
}

async function sendNext(context: Context): Promise<void> {
  const { background, clock, stopSignal } = context;
  const items = stopSignal.aborted ? [] : await claimNextItems(context);
  if (items.length === 0) return;

  // More may be due, which another sender can take meanwhile.
  background.run('send mail', () => sendDueMail(context));
  const stopRenewing = clock.every(CLAIM_MS / 4, () => {
    background.run('renew a claim on mail', () => renewClaim(context, items));
  });
  await sendItems(context, items).finally(stopRenewing);
}

export async function sendDueMail(context: Context): Promise<void> {
  // A sender that is still waiting for its turn will find whatever is due.
  if (senders.size === 0) await senders.add(() => sendNext(context));
}
