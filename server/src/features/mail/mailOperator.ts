import type { Context } from '../../context';
import { Report, type MailItem } from '../../db/models';
import { writeReportMail } from '../../presenters/mailToOperator';
import { removeItems } from './claims';

export async function mailOperator(
  context: Context,
  reportId: string,
  items: MailItem[],
): Promise<void> {
  const report = await Report.findOne({
    where: { id: reportId, status: 'open' },
    include: ['reporter', 'target'],
  });
  if (report) await context.mailer.send(writeReportMail(context, report));
  await removeItems(items);
}
