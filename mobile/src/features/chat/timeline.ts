import type { Message } from '@stoopside/contract';
import { isMe } from '../../core/signIn';
import type { Unsent } from './store/outbox';

export type TimelineEntry = Message | Unsent;

export function isSent(entry: TimelineEntry): entry is Message {
  return 'seq' in entry;
}

/** What a chat shows, newest first. A message whose ack was lost is in both inputs, and shows once. */
export function buildTimeline(messages: Message[], unsent: Unsent[]): TimelineEntry[] {
  const confirmed = new Set(
    messages.filter(({ sender }) => isMe(sender.id)).map(({ clientId }) => clientId),
  );
  const waiting = unsent.filter(({ clientId }) => !confirmed.has(clientId));
  return [...messages, ...waiting].reverse();
}

/** One's own message keeps its key when it is confirmed. Others' client ids are theirs to choose. */
export function keyOf(entry: TimelineEntry): string {
  return isSent(entry) && !isMe(entry.sender.id) ? entry.id : entry.clientId;
}
