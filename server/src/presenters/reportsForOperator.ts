import { inspect } from 'node:util';
import type { Report } from '../db/models';

/** Escapes line breaks and control characters, so that users' text cannot act on the terminal. */
function quote(text: string | null | undefined): string | null {
  return text ? inspect(text, { breakLength: Infinity }) : null;
}

export function presentReportToOperator(report: Report): string {
  const { target, reporter, messageCopy, hangCopy } = report;
  const fields = {
    Report: report.id,
    Made: report.createdAt.toISOString(),
    Reason: report.reason,
    About: `${target.id} ${quote(target.displayName) ?? ''}`,
    From: `${reporter.id} ${quote(reporter.displayName) ?? ''}`,
    Community: quote(report.community?.name),
    'They said': quote(report.text),
    'Message id': report.messageId,
    Message: quote(messageCopy?.text),
    File: quote(messageCopy?.fileName),
    Hang: quote(hangCopy?.title),
    'Hang note': quote(hangCopy?.note),
  };
  return Object.entries(fields)
    .flatMap(([label, value]) => (value ? `${label.padEnd(12)}${value}` : []))
    .join('\n');
}
