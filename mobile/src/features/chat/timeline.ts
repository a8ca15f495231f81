import type { Message } from '@stoopside/contract';
import { isMe } from '../../core/signIn';
import type { Unsent } from './store/outbox';

export type TimelineEntry = Message | Unsent;

export function isSent(entry: TimelineEntry): entry is Message {
  return 'seq' in entry;
}

/** Whether it adds to a chat's unread count until it has been read. */
export function countsAsUnread({ sender, deleted }: Message): boolean {
  return !deleted && !isMe(sender.id);
}

function positionOf(entry: TimelineEntry): number {
  return isSent(entry) ? entry.seq : (entry.afterSeq ?? Number.MAX_SAFE_INTEGER);
}

/** What a chat shows, newest first. A message whose ack was lost is in both inputs, and shows once. */
export function buildTimeline(messages: Message[], unsent: Unsent[]): TimelineEntry[] {
  const confirmed = new Set(
    messages.filter(({ sender }) => isMe(sender.id)).map(({ clientId }) => clientId),
  );
  const waiting = unsent.filter(({ clientId }) => !confirmed.has(clientId));
  return [...messages, ...waiting].sort((a, b) => positionOf(a) - positionOf(b)).reverse();
}

/**
 * The user's own message keeps its key when it is confirmed. Other people's go by `id`, since two
 * people could use the same `clientId`.
 */
export function keyOf(entry: TimelineEntry): string {
  return isSent(entry) && !isMe(entry.sender.id) ? entry.id : entry.clientId;
}
