/** The part of a chat that the phone holds, and how messages join it. */
import type { Message, MessagePage } from '@stoopside/contract';

export interface History {
  /** In `seq` order, whatever any clock says. */
  messages: Message[];
  /** Nothing is missing up to this `seq`. Messages past it came live, after a gap. */
  syncedSeq: number;
  revision: number;
  hasOlder: boolean;
}

function merge(held: Message[], added: Message[]): Message[] {
  const heldSeqs = new Set(held.map((message) => message.seq));
  const fresh = added.filter((message) => !heldSeqs.has(message.seq));
  return fresh.length === 0 ? held : [...held, ...fresh].sort((a, b) => a.seq - b.seq);
}

export function fromLatestPage({ items, nextCursor, revision }: MessagePage): History {
  return {
    messages: items,
    syncedSeq: items.at(-1)?.seq ?? 0,
    revision,
    hasOlder: nextCursor !== null,
  };
}

export function withOlderPage(history: History, { items, nextCursor }: MessagePage): History {
  return { ...history, messages: merge(history.messages, items), hasOlder: nextCursor !== null };
}

/**
 * Whether the server's messages from `syncedSeq` on include those that are held. After a backup is
 * restored they may be gone, and their `seq` given to others.
 */
export function isContinuedBy({ messages, syncedSeq }: History, fetched: Message[]): boolean {
  const fetchedIds = new Set(fetched.map(({ id }) => id));
  return messages.every(({ id, seq }) => seq < syncedSeq || fetchedIds.has(id));
}

/** Whether another message is held under this one's `seq`, as after a restored backup. */
export function conflictsWith({ messages }: History, message: Message): boolean {
  return messages.some(({ id, seq }) => seq === message.seq && id !== message.id);
}

/** Adds what the server gave for `since`. A gap among those is a message hidden from the reader. */
export function withCaughtUp(history: History, missed: Message[]): History {
  const syncedSeq = Math.max(history.syncedSeq, missed.at(-1)?.seq ?? 0);
  return { ...history, messages: merge(history.messages, missed), syncedSeq };
}

export function withLiveMessage(history: History, message: Message): History {
  // A repeated ack can bring one from before the oldest held, which would hide the gap between.
  if (message.seq <= history.syncedSeq) return history;

  const syncedSeq = message.seq === history.syncedSeq + 1 ? message.seq : history.syncedSeq;
  return { ...history, messages: merge(history.messages, [message]), syncedSeq };
}

export function withChangedMessage(history: History, changed: Message): History {
  const messages = history.messages.map((held) => (held.id === changed.id ? changed : held));
  return { ...history, messages };
}

export function withoutMessage(history: History, seq: number): History {
  return { ...history, messages: history.messages.filter((held) => held.seq !== seq) };
}

/** The end of a history, without anything that came after a gap. */
export function latestOf(history: History, count: number): History {
  const synced = history.messages.filter((message) => message.seq <= history.syncedSeq);
  return {
    ...history,
    messages: synced.slice(-count),
    hasOlder: history.hasOlder || synced.length > count,
  };
}
