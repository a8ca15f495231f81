import type { Created, NewReport, ReportReceipt } from '@stoopside/contract';
import type { Context } from '../../context';
import { Report } from '../../db/models';
import { afterCommit, inTransaction } from '../../db/transaction';
import { lockAccount } from '../../policies/accounts';
import { requireAdmin } from '../../policies/communities';
import { listReaderIds, reportNotFound, routeReport } from '../../policies/reports';
import { presentReceipt } from '../../presenters/reports';
import { copyForReport, hideMessage } from '../chats/commands/deletion';
import { recordCommunityUpdates } from '../updates/commands';
import { passReportsToOperator } from './operatorMail';

/** Not sent to every admin, since the report may be about one of them. */
function announceToReaders(context: Context, communityId: string, readerIds: string[]): void {
  afterCommit('announce a report', () =>
    context.live.emit(readerIds, 'community:changed', { communityId }),
  );
}

async function notifyReaders(context: Context, report: Report): Promise<void> {
  const { communityId, reporterId } = report;
  if (!communityId) return passReportsToOperator(context);

  const readerIds = await listReaderIds(context, report);
  const to = readerIds.filter((id) => id !== reporterId);
  await recordCommunityUpdates(context, communityId, { kind: 'reported', to });
  announceToReaders(context, communityId, readerIds);
}

async function findEarlierTry(reporterId: string, { clientId }: NewReport): Promise<Report | null> {
  return clientId ? Report.findOne({ where: { reporterId, clientId } }) : null;
}

export async function createReport(
  context: Context,
  reporterId: string,
  input: NewReport,
): Promise<Created<ReportReceipt>> {
  if (!(await findEarlierTry(reporterId, input))) await context.limits.spend('reports', reporterId);

  return inTransaction(context, async () => {
    await lockAccount(reporterId);
    const earlier = await findEarlierTry(reporterId, input);
    if (earlier) return { created: presentReceipt(earlier), isRepeat: true };

    const { message, hang, communityId } = await routeReport(context, reporterId, input);
    const report = await Report.create({
      reporterId,
      clientId: input.clientId,
      targetUserId: input.targetUserId,
      reason: input.reason,
      text: input.text,
      messageId: message?.id,
      messageCopy: message && (await copyForReport(message)),
      hangCopy: hang && { title: hang.title, note: hang.note },
      communityId,
      status: 'open',
      createdAt: context.clock.now(),
    });
    await notifyReaders(context, report);
    return { created: presentReceipt(report), isRepeat: false };
  });
}

export async function markResolved(context: Context, report: Report): Promise<void> {
  await report.update({ status: 'resolved' });
  if (report.communityId) {
    announceToReaders(context, report.communityId, await listReaderIds(context, report));
  }
}

export function resolveReport(
  context: Context,
  adminId: string,
  reportId: string,
  shouldHideMessage: boolean,
): Promise<void> {
  return inTransaction(context, async () => {
    const report = await Report.findByPk(reportId);
    if (!report?.communityId || report.targetUserId === adminId) throw reportNotFound();
    await requireAdmin(adminId, report.communityId);

    await markResolved(context, report);
    if (shouldHideMessage && report.messageId) await hideMessage(context, report.messageId);
  });
}
