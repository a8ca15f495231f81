/** Housekeeping. Each job is safe to run in several processes at once. */
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@stoopside/contract';
import type { Context } from '../context';
import { removeLapsedCodes } from '../features/auth/commands/codes';
import { closeSignedOutSockets, removeEndedSessions } from '../features/auth/commands/sessions';
import { revokeAppleTokens } from '../features/auth/commands/social';
import { forgetDeletedMessages } from '../features/chats/commands/deletion';
import { removeUnsentFiles } from '../features/files/removal';
import { postDueWeeks } from '../features/hangs/commands/nextWeek';
import { inviteRemainingRegulars } from '../features/hangs/commands/regulars';
import { markExpiredHangs } from '../features/hangs/commands/status';
import { askWhoIsStillComing } from '../features/hangs/commands/stillComing';
import { removeOldMail } from '../features/mail/cleanUp';
import { sendDueMail } from '../features/mail/send';
import { endLapsedPresences } from '../features/presence/commands';
import { mailUnreadReports } from '../features/reports/operatorMail';
import { removeOldUpdates } from '../features/updates/cleanUp';
import { tellMembersOfNewHangs } from '../features/updates/commands';

interface Job {
  name: string;
  everyMs: number;
  run: (context: Context) => Promise<void>;
}

const JOBS: Job[] = [
  { name: 'send mail', everyMs: SECOND_MS, run: sendDueMail },
  { name: 'tell members of new hangs', everyMs: 10 * SECOND_MS, run: tellMembersOfNewHangs },
  { name: 'end lapsed presences', everyMs: 10 * SECOND_MS, run: endLapsedPresences },
  { name: 'mark expired hangs', everyMs: MINUTE_MS, run: markExpiredHangs },
  { name: 'post weekly hangs', everyMs: MINUTE_MS, run: postDueWeeks },
  { name: 'invite remaining regulars', everyMs: MINUTE_MS, run: inviteRemainingRegulars },
  { name: 'ask who is still coming', everyMs: MINUTE_MS, run: askWhoIsStillComing },
  { name: 'mail unread reports', everyMs: MINUTE_MS, run: mailUnreadReports },
  { name: 'remove lapsed codes', everyMs: MINUTE_MS, run: removeLapsedCodes },
  {
    // Catches a sign-out that this process missed while it was cut off from the others.
    name: 'close signed-out sockets',
    everyMs: MINUTE_MS,
    run: (context) => closeSignedOutSockets(context, context.live.sessionsHere()),
  },
  { name: 'remove unsent files', everyMs: HOUR_MS, run: removeUnsentFiles },
  { name: 'remove ended sessions', everyMs: HOUR_MS, run: removeEndedSessions },
  { name: 'revoke Apple tokens', everyMs: HOUR_MS, run: revokeAppleTokens },
  { name: 'remove old mail', everyMs: HOUR_MS, run: removeOldMail },
  { name: 'remove old updates', everyMs: HOUR_MS, run: removeOldUpdates },
  { name: 'forget deleted messages', everyMs: MINUTE_MS, run: forgetDeletedMessages },
  { name: 'remove lapsed limits', everyMs: HOUR_MS, run: ({ limits }) => limits.removeLapsed() },
];

/** Runs each job now and then at its interval. Returns a function that stops them. */
export function startJobs(context: Context): () => void {
  const stoppers = JOBS.map((job) => {
    function start(): void {
      context.background.run(job.name, () => job.run(context));
    }
    start();
    return context.clock.every(job.everyMs, start);
  });
  return () => stoppers.forEach((stop) => stop());
}
