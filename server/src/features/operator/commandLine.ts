import { emailSchema, idSchema } from '@stoopside/contract';
import type { WhereOptions } from 'sequelize';
import type { Context } from '../../context';
import { Report, type User } from '../../db/models';
import { emailAuthId, knownBy } from '../../policies/accounts';
import { presentReportToOperator } from '../../presenters/reportsForOperator';
import { Refusal } from '../../refusal';
import { deleteMessage, liftSuspension, resolveReport, suspendAccount } from './commands';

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

function readAccount(argument: string | undefined): WhereOptions<User> {
  const email = emailSchema.safeParse(argument);
  return email.success ? knownBy(emailAuthId(email.data)) : { id: readId(argument) };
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
      await suspendAccount(context, readAccount(argument));
      return 'The account is suspended.';
    case 'lift':
      await liftSuspension(context, readAccount(argument));
      return 'The suspension is lifted.';
    default:
      throw new Refusal('invalid_input', USAGE);
  }
}
