import type { NewReport, ReportReceipt } from '@stoopside/contract';
import type { Context } from '../../context';
import { Message, Report, StoredFile } from '../../db/models';
import { inTransaction } from '../../db/transaction';
import { assertAdmin } from '../../policies/communities';
import { routeReport } from '../../policies/reports';
import { Refusal } from '../../refusal';
import { reviseChats } from '../chats/commands/revise';
import { mailUnreadReportsAfterCommit } from './operatorMail';

async function copyMessage({ text, fileKey }: Message): Promise<Report['messageCopy']> {
  const file = fileKey ? await StoredFile.findByPk(fileKey) : null;
  return { text, fileName: file?.name ?? null };
}

export async function fileReport(
  context: Context,
  reporterId: string,
  input: NewReport,
): Promise<ReportReceipt> {
  await context.limits.spend('reports', reporterId);

  return inTransaction(context, async () => {
    const { message, communityId } = await routeReport(reporterId, input);
    const { id, status } = await Report.create({
      reporterId,
      targetUserId: input.targetUserId,
      reason: input.reason,
      text: input.text ?? null,
      messageId: message?.id ?? null,
      messageCopy: message && (await copyMessage(message)),
      communityId,
      status: 'open',
      createdAt: context.clock.now(),
    });
    if (!communityId) mailUnreadReportsAfterCommit(context);
    return { id, status, audience: communityId ? 'admins' : 'operator' };
  });
}

export function resolveReport(
  context: Context,
  adminId: string,
  reportId: string,
  hideMessage: boolean,
): Promise<void> {
  return inTransaction(context, async () => {
    const report = await Report.findByPk(reportId);
    if (!report?.communityId || report.targetUserId === adminId) {
      throw new Refusal('not_found', 'This report is not available');
    }
    await assertAdmin(adminId, report.communityId);
    await report.update({ status: 'resolved' });

    const message =
      hideMessage && report.messageId ? await Message.findByPk(report.messageId) : null;
    if (!message) return;
    await message.update({ hidden: true });
    await reviseChats(context, [message.chatId]);
  });
}
