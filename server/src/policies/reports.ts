/** Who reads a report: the admins of the community where it happened, or else the operator. */
import type { ReportSubject } from '@stoopside/contract';
import { Chat, Hang, HangParticipant, Message, User } from '../db/models';
import { invalidField, Refusal } from '../refusal';
import { findMembership, hasAdminBesides } from './communities';
import { personNotFound } from './people';

interface Scene {
  message: Message | null;
  communityId: string | null;
}

/** Whether a person is in a chat, or may have been: a seat that ends becomes `left` or `declined`. */
async function hasBeenIn(chat: Chat, userId: string): Promise<boolean> {
  const { hangId, communityId, memberIds } = chat;
  if (hangId) {
    const where = { hangId, userId, state: ['joined', 'left', 'declined'] };
    return (await HangParticipant.count({ where })) > 0;
  }
  if (communityId) return (await findMembership(userId, communityId)) !== null;
  return memberIds?.includes(userId) ?? false;
}

/** Losing the chat is no bar, or a writer could escape a report by blocking or removing its reader. */
async function findMessageScene(reporterId: string, messageId: string): Promise<Scene> {
  const message = await Message.findByPk(messageId);
  const chat = message && (await Chat.findByPk(message.chatId));
  if (!chat || !(await hasBeenIn(chat, reporterId))) {
    throw new Refusal('not_found', 'This message is not available');
  }
  return { message, communityId: chat.communityId };
}

/**
 * Never asks whether the reported person is in the hang or community. The reporter is told who
 * will read the report, and could learn from that where someone who blocked them goes.
 */
async function findScene(reporterId: string, subject: ReportSubject): Promise<Scene> {
  const { messageId, hangId, communityId } = subject;
  if (messageId) return findMessageScene(reporterId, messageId);

  const hang = hangId ? await Hang.findByPk(hangId) : null;
  if (hang) return { message: null, communityId: hang.communityId };

  const membership = communityId ? await findMembership(reporterId, communityId) : null;
  return { message: null, communityId: membership?.communityId ?? null };
}

/** The reported message, and the community whose admins read the report: null for the operator. */
export async function routeReport(reporterId: string, subject: ReportSubject): Promise<Scene> {
  const { targetUserId } = subject;
  if (targetUserId === reporterId) throw invalidField('targetUserId', 'You cannot report yourself');
  if (!(await User.findByPk(targetUserId))) throw personNotFound();

  const { message, communityId } = await findScene(reporterId, subject);
  if (message && message.senderId !== targetUserId) {
    throw invalidField('messageId', 'Someone else wrote this message');
  }

  const hasReader = communityId !== null && (await hasAdminBesides(targetUserId, communityId));
  return { message, communityId: hasReader ? communityId : null };
}
