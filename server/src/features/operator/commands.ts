/** These check no permission: whoever can run them has the database's address. */
import type { WhereOptions } from 'sequelize';
import type { Context } from '../../context';
import { LOCKED } from '../../db/locks';
import { Report, User } from '../../db/models';
import { inTransaction } from '../../db/transaction';
import { authIdAfterDeletion } from '../../policies/accounts';
import { reportNotFound } from '../../policies/reports';
import { Refusal } from '../../refusal';
import { signOutEverywhere } from '../auth/commands/sessions';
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

function accountNotFound(): Refusal {
  return new Refusal('not_found', 'There is no such account');
}

export function suspendAccount(context: Context, where: WhereOptions<User>): Promise<void> {
  return inTransaction(context, async () => {
    const user = await User.findOne({ where, ...LOCKED });
    if (!user || user.deletedAt) throw accountNotFound();

    await user.update({ suspendedAt: context.clock.now() });
    await signOutEverywhere(context, user.id);
    await erasePresence(context, user.id);
    await withdrawFromHangs(context, { userId: user.id, byUserId: user.id });
    await passReportsToOperator(context);
  });
}

/** If the account was deleted meanwhile, its address can start a new one. */
export function liftSuspension(context: Context, where: WhereOptions<User>): Promise<void> {
  return inTransaction(context, async () => {
    const user = await User.findOne({ where, ...LOCKED });
    if (!user) throw accountNotFound();

    user.suspendedAt = null;
    if (user.deletedAt) user.authId = authIdAfterDeletion(user);
    await user.save();
  });
}
