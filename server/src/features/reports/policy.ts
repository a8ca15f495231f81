/** Who reads a report: the admins of the community where it happened, or else the operator. */
import type { ReportSubject } from '@stoopside/contract';
import type { Context } from '../../context';
import { Hang, HangParticipant, Message, User } from '../../db/models';
import { invalidField, Refusal } from '../../refusal';
import { findChatAccess } from '../chats/policy';
import { findMembership, hasAdminBesides } from '../communities/policy';
import { personNotFound } from '../people/policy';

interface Scene {
  message: Message | null;
  communityId: string | null;
}

/** A block is no bar here: someone may block first and report afterwards. */
async function findMessageScene(
  context: Context,
  reporterId: string,
  messageId: string,
): Promise<Scene> {
  const message = await Message.findByPk(messageId);
  const chat = message && (await findChatAccess(context, reporterId, message.chatId));
  if (!chat) throw new Refusal('not_found', 'This message is not available');
  return { message, communityId: chat.communityId };
}

async function findScene(
  context: Context,
  reporterId: string,
  subject: ReportSubject,
): Promise<Scene> {
  const { targetUserId, messageId, hangId, communityId } = subject;
  if (messageId) return findMessageScene(context, reporterId, messageId);

  if (hangId && (await HangParticipant.findOne({ where: { hangId, userId: targetUserId } }))) {
    const hang = await Hang.findByPk(hangId, { rejectOnEmpty: true });
    return { message: null, communityId: hang.communityId };
  }

  const membership = communityId ? await findMembership(reporterId, communityId) : null;
  return { message: null, communityId: membership?.communityId ?? null };
}

/** The reported message, and the community whose admins read the report: null for the operator. */
export async function routeReport(
  context: Context,
  reporterId: string,
  subject: ReportSubject,
): Promise<Scene> {
  const { targetUserId } = subject;
  if (targetUserId === reporterId) throw invalidField('targetUserId', 'You cannot report yourself');
  if (!(await User.findByPk(targetUserId))) throw personNotFound();

  const { message, communityId } = await findScene(context, reporterId, subject);
  if (message && message.senderId !== targetUserId) {
    throw invalidField('messageId', 'Someone else wrote this message');
  }

  const hasReader = communityId !== null && (await hasAdminBesides(targetUserId, communityId));
  return { message, communityId: hasReader ? communityId : null };
}
