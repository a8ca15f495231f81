/** These check no permission: whoever can run them has the database's address. */
import type { Context } from '../../context';
import { Report } from '../../db/models';
import { inTransaction } from '../../db/transaction';
import { reportNotFound } from '../../policies/reports';
import { liftSuspension, suspendSignIn } from '../auth/commands/suspension';
import { eraseMessage } from '../chats/commands/deletion';
import { withdrawFromHangs } from '../hangs/commands/withdrawal';
import { erasePresence } from '../presence/commands';
import { markResolved } from '../reports/commands';
import { passReportsToOperator } from '../reports/operatorMail';

export function resolveReport(context: Context, reportId: string): Promise<void> {
  return inTransaction(context, async () => {
    const report = await Report.findByPk(reportId);
    if (!report) throw reportNotFound();
    await markResolved(context, report);
  });
}

export function deleteMessage(context: Context, messageId: string): Promise<void> {
  return inTransaction(context, () => eraseMessage(context, messageId));
}

export function suspendAccount(context: Context, userId: string): Promise<void> {
  return inTransaction(context, async () => {
    await suspendSignIn(context, userId);
    await erasePresence(context, userId);
    await withdrawFromHangs(context, { userId, byUserId: userId });
    await passReportsToOperator(context);
  });
}

export function reinstateAccount(context: Context, userId: string): Promise<void> {
  return inTransaction(context, () => liftSuspension(userId));
}
