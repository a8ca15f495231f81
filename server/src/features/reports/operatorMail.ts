import type { Context } from '../../context';
import { Report, User } from '../../db/models';
import { selectIds } from '../../db/sql';
import { afterCommit, inTransaction } from '../../db/transaction';
import type { Mail } from '../../services/mailer';

/** The oldest report that no admin can read, besides `$triedIds`. */
const NEXT_UNREAD_REPORT = `
  SELECT id FROM reports r
  WHERE status = 'open' AND mailed_at IS NULL AND id <> ALL($triedIds::uuid[]) AND NOT EXISTS (
    SELECT FROM memberships
    WHERE community_id = r.community_id AND role = 'admin' AND status = 'active'
      AND user_id <> r.target_user_id
  )
  ORDER BY created_at LIMIT 1`;

/** One mailing at a time, so that a slow mail server holds one connection and not the pool. */
const TAKE_TURN = `SELECT 'turn' AS id WHERE pg_try_advisory_xact_lock(hashtext('operator mail'))`;

async function describeUser(id: string): Promise<string> {
  const user = await User.findByPk(id, { rejectOnEmpty: true });
  return `${JSON.stringify(user.displayName)} (${id})`;
}

function quote(label: string, text: string | null | undefined): string[] {
  return text ? ['', `${label}:`, text.replace(/^/gm, '> ')] : [];
}

async function writeMail(context: Context, report: Report): Promise<Mail> {
  const lines = [
    `Report: ${report.id}`,
    `Made: ${report.createdAt.toISOString()}`,
    `Reason: ${report.reason}`,
    `About: ${await describeUser(report.targetUserId)}`,
    `From: ${await describeUser(report.reporterId)}`,
    ...quote('What they said', report.text),
    ...quote('The reported message', report.messageCopy?.text),
    ...quote('The reported file', report.messageCopy?.fileName),
  ];
  return {
    to: context.config.supportEmail,
    subject: `Stoopside report: ${report.reason}`,
    text: lines.join('\n'),
  };
}

/**
 * Returns the id of the report that it tried. A report is marked only once its mail has gone, so a
 * failure or a crash leaves it for the job.
 */
function mailNextReport(context: Context, triedIds: string[]): Promise<string | null> {
  return inTransaction(context, async () => {
    const [turn] = await selectIds(context.db, TAKE_TURN, {});
    const [id] = turn ? await selectIds(context.db, NEXT_UNREAD_REPORT, { triedIds }) : [];
    if (!id) return null;

    const report = await Report.findByPk(id, { rejectOnEmpty: true });
    const mail = await writeMail(context, report);
    try {
      await context.mailer.send(mail);
    } catch (error) {
      context.log.error({ error, reportId: id }, 'mailing a report failed');
      return id;
    }
    await report.update({ mailedAt: context.clock.now() });
    return id;
  });
}

/** Tries each report once. One that quotes spam may be rejected for good, and must hold up no other. */
export async function mailUnreadReports(context: Context): Promise<void> {
  const triedIds: string[] = [];
  let id = await mailNextReport(context, triedIds);
  while (id) {
    triedIds.push(id);
    id = await mailNextReport(context, triedIds);
  }
}

/** For any change that may leave a report with no admin to read it. */
export function mailUnreadReportsAfterCommit(context: Context): void {
  afterCommit('mail unread reports', () => mailUnreadReports(context));
}
