import { emailSchema, idSchema } from '@stoopside/contract';
import type { Context } from '../../context';
import { Report, User } from '../../db/models';
import { presentReportToOperator } from '../../presenters/reportsForOperator';
import { Refusal } from '../../refusal';
import { deleteMessage, reinstateAccount, resolveReport, suspendAccount } from './commands';

const USAGE = `Usage: npm run operator -- <command>
  reports                      list the open reports, oldest first
  resolve <report id>          mark a report as resolved
  delete-message <message id>  delete a message and its file
  suspend <user id or e-mail>  suspend an account
  lift <user id or e-mail>     lift a suspension`;

function readId(argument: string | undefined): string {
  const id = idSchema.safeParse(argument);
  if (!id.success) throw new Refusal('invalid_input', USAGE);
  return id.data;
}

async function findAccountId(argument: string | undefined): Promise<string> {
  const email = emailSchema.safeParse(argument);
  const identity = email.success ? { email: email.data } : { id: readId(argument) };
  const [user, another] = await User.findAll({ where: { ...identity, deletedAt: null } });
  if (!user) throw new Refusal('not_found', 'There is no such account');
  if (another) throw new Refusal('invalid_input', 'Several accounts have this address. Give an id');
  return user.id;
}

async function listOpenReports(): Promise<string> {
  const reports = await Report.findAll({
    where: { status: 'open' },
    include: ['reporter', 'target', 'community'],
    order: ['createdAt'],
  });
  return reports.map(presentReportToOperator).join('\n\n') || 'There are no open reports.';
}

/** Returns the text to print. */
export async function runCommand(context: Context, words: string[]): Promise<string> {
  const [command, argument, ...extra] = words;
  if (extra.length > 0) throw new Refusal('invalid_input', USAGE);

  switch (command) {
    case 'reports':
      return listOpenReports();
    case 'resolve':
      await resolveReport(context, readId(argument));
      return 'The report is resolved.';
    case 'delete-message':
      await deleteMessage(context, readId(argument));
      return 'The message is deleted.';
    case 'suspend':
      await suspendAccount(context, await findAccountId(argument));
      return 'The account is suspended.';
    case 'lift':
      await reinstateAccount(context, await findAccountId(argument));
      return 'The suspension is lifted.';
    default:
      throw new Refusal('invalid_input', USAGE);
  }
}
