import type { AdminReport, ReportAudience, ReportReceipt } from '@stoopside/contract';
import type { Context } from '../context';
import type { Membership, Report } from '../db/models';
import { isFromBeforeJoining } from '../policies/reports';
import { presentPerson, unavailablePerson } from './people';

export function presentAudience({ communityId }: Pick<Report, 'communityId'>): ReportAudience {
  return { audience: communityId ? 'admins' : 'operator' };
}

export function presentReceipt(report: Report): ReportReceipt {
  return { id: report.id, status: report.status, ...presentAudience(report) };
}

interface ReportView {
  admin: Membership;
  targetMembership: Membership | undefined;
  isTargetHidden: boolean;
}

export function presentAdminReport(
  context: Context,
  report: Report,
  { admin, targetMembership, isTargetHidden }: ReportView,
): AdminReport {
  const { target, message } = report;
  const memberRemoved = targetMembership?.status === 'removed';
  return {
    id: report.id,
    targetUserId: target.id,
    target: isTargetHidden ? unavailablePerson(target.id) : presentPerson(context, target),
    reason: report.reason,
    text: report.text,
    messageId: report.messageId,
    message: message && isFromBeforeJoining(message, admin) ? null : report.messageCopy,
    hang: report.hangCopy,
    status: report.status,
    createdAt: report.createdAt.toISOString(),
    actionsTaken: { messageHidden: message?.hidden ?? false, memberRemoved },
    can: {
      hideMessage: message !== null && !message.hidden && !message.deletedAt,
      removeMember: targetMembership !== undefined && !memberRemoved,
    },
  };
}
