/** Who reads a report: the admins of the community where it happened, or else the operator. */
import type { ReportSubject } from '@stoopside/contract';
import type { Context } from '../context';
import { Hang, HangParticipant, Message, User, type Membership, type Report } from '../db/models';
import { selectIds } from '../db/sql';
import { invalidField, Refusal } from '../refusal';
import { findMembership } from './communities';
import { personNotFound } from './people';

interface ReportLocation {
  /** The message and the hang that the report may quote. */
  message: Message | null;
  hang: Hang | null;
  communityId: string | null;
}

function readerIdsOf(communityId: string, targetUserId: string): string {
  return `
    SELECT users.id FROM memberships JOIN users ON users.id = memberships.user_id
    WHERE memberships.community_id = ${communityId} AND memberships.role = 'admin'
      AND memberships.status = 'active' AND users.id <> ${targetUserId}
      AND users.suspended_at IS NULL`;
}

export function reportReadableBy(report: string, userId: string): string {
  return `${userId} IN (${readerIdsOf(`${report}.community_id`, `${report}.target_user_id`)})`;
}

export function reportHasNoReader(report: string): string {
  return `NOT EXISTS (${readerIdsOf(`${report}.community_id`, `${report}.target_user_id`)})`;
}

export function listReaderIds(
  context: Context,
  { communityId, targetUserId }: Pick<Report, 'communityId' | 'targetUserId'>,
): Promise<string[]> {
  const sql = readerIdsOf('$communityId', '$targetUserId');
  return selectIds(context.db, sql, { communityId, targetUserId });
}

export function reportNotFound(): Refusal {
  return new Refusal('not_found', 'This report is not available');
}

/** A report must not show a home's earlier messages to a later member, as reporter or as admin. */
export function isFromBeforeJoining(message: Message, membership: Membership): boolean {
  const { chat, seq, pinnedAt } = message;
  return chat.kind === 'community' && seq <= membership.readsAfterSeq && !pinnedAt;
}

/** Past access counts too, or a writer could escape a report by blocking or removing the reader. */
async function mayHaveRead(userId: string, message: Message): Promise<boolean> {
  const { hangId, communityId, memberIds } = message.chat;
  if (hangId) {
    // A seat that has ended is stored as `left` or `declined`.
    const where = { hangId, userId, state: ['joined', 'left', 'declined'] };
    return (await HangParticipant.count({ where })) > 0;
  }
  if (communityId) {
    const membership = await findMembership(userId, communityId);
    return membership !== null && !isFromBeforeJoining(message, membership);
  }
  return memberIds?.includes(userId) ?? false;
}

async function locateMessage(reporterId: string, messageId: string): Promise<ReportLocation> {
  const message = await Message.findByPk(messageId, { include: 'chat' });
  if (!message || !(await mayHaveRead(reporterId, message))) {
    throw new Refusal('not_found', 'This message is not available');
  }
  const { hangId, communityId } = message.chat;
  return { message, hang: hangId ? await Hang.findByPk(hangId) : null, communityId };
}

/** To someone who was never invited, a private hang does not exist. */
async function findKnownHang(reporterId: string, hangId: string): Promise<Hang | null> {
  const hang = await Hang.findByPk(hangId);
  if (!hang?.inviteOnly) return hang;
  return (await HangParticipant.count({ where: { hangId, userId: reporterId } })) > 0 ? hang : null;
}

/**
 * Does not check that the reported person is in the hang or community. The reporter is told who
 * will read the report, so such a check would reveal where someone who blocked them goes.
 */
async function locateReport(reporterId: string, subject: ReportSubject): Promise<ReportLocation> {
  const { messageId, hangId, communityId } = subject;
  if (messageId) return locateMessage(reporterId, messageId);

  const hang = hangId ? await findKnownHang(reporterId, hangId) : null;
  if (hang) return { message: null, hang, communityId: hang.communityId };

  const membership = communityId ? await findMembership(reporterId, communityId) : null;
  return { message: null, hang: null, communityId: membership?.communityId ?? null };
}

/** Its `communityId` is null if no admin can read the report, which then goes to the operator. */
export async function routeReport(
  context: Context,
  reporterId: string,
  subject: ReportSubject,
): Promise<ReportLocation> {
  const { targetUserId } = subject;
  if (targetUserId === reporterId) throw invalidField('targetUserId', 'You cannot report yourself');
  if (!(await User.findByPk(targetUserId))) throw personNotFound();

  const { message, hang, communityId } = await locateReport(reporterId, subject);
  if (message && message.senderId !== targetUserId) {
    throw invalidField('messageId', 'Someone else wrote this message');
  }

  const readerIds = await listReaderIds(context, { communityId, targetUserId });
  return { message, hang, communityId: readerIds.length > 0 ? communityId : null };
}
