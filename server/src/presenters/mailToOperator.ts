import type { Context } from '../context';
import type { Report, User } from '../db/models';
import type { Mail } from '../services/mailer';

function describeUser({ id, displayName }: User): string {
  return `${JSON.stringify(displayName)} (${id})`;
}

function quote(label: string, text: string | null | undefined): string[] {
  return text ? ['', `${label}:`, text.replace(/^/gm, '> ')] : [];
}

export function writeReportMail(context: Context, report: Report): Mail {
  const lines = [
    `Report: ${report.id}`,
    `Made: ${report.createdAt.toISOString()}`,
    `Reason: ${report.reason}`,
    `About: ${describeUser(report.target)}`,
    `From: ${describeUser(report.reporter)}`,
    ...quote('What they said', report.text),
    ...quote('The reported message', report.messageCopy?.text),
    ...quote('The reported file', report.messageCopy?.fileName),
    ...quote('The hang', report.hangCopy?.title),
    ...quote('Its note', report.hangCopy?.note),
  ];
  return {
    to: context.config.supportEmail,
    subject: `Stoopside report: ${report.reason}`,
    text: lines.join('\n'),
  };
}
