import { literal, Op } from 'sequelize';
import type { Context } from '../../context';
import { Report } from '../../db/models';
import { inTransaction } from '../../db/transaction';
import { reportHasNoReader } from '../../policies/reports';
import { queueReportMail } from '../mail/queue';

/** Call it in the transaction of any change that may leave a report with no admin to read it. */
export async function passReportsToOperator(context: Context): Promise<void> {
  const [, reports] = await Report.update(
    { mailedAt: context.clock.now() },
    {
      where: { status: 'open', mailedAt: null, [Op.and]: literal(reportHasNoReader('reports')) },
      returning: ['id'],
    },
  );
  const reportIds = reports.map((report) => report.id);
  if (reportIds.length > 0) await queueReportMail(context, reportIds);
}

/**
 * A job for the reports that no transaction passed on: one made just as its last reader left, or
 * one that was waiting when the server was upgraded.
 */
export function mailUnreadReports(context: Context): Promise<void> {
  return inTransaction(context, () => passReportsToOperator(context));
}
