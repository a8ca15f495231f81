/** Messages that the app has accepted and the server has not yet confirmed. They survive a restart. */
import type { Message } from '@stoopside/contract';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { useShallow } from 'zustand/react/shallow';
import { useConnectivity } from '../../../core/connectivity';
import type { OutgoingFile } from '../../../core/outgoingFile';
import { isMe } from '../../../core/signIn';
import { storedAs } from './storedAs';

/** A stored format. Any change but a new optional field needs a new version, and a `migrate`. */
export interface Unsent {
  clientId: string;
  chatId: string;
  text?: string;
  file?: OutgoingFile;
  /** Set once the file is on the server, so that a retry need not upload it again. */
  uploadedKey?: string;
  /** Text that was written online goes ahead of uploads, until it has had to wait itself. */
  skipsUploads?: boolean;
  failures: number;
  /** "Not sent", until the user retries or deletes it. */
  isStopped: boolean;
  /** Stopped for a fault of its own, which no retry can mend. */
  isRejected?: boolean;
  /** Why the last try failed. */
  reason?: string;
  /** Where a stopped message stands in its chat. Later messages appear below it. */
  afterSeq?: number;
}

// Android cannot read back an AsyncStorage entry of more than about 2 MB.
const MAX_STORED_CHARACTERS = 500_000;

/** In the order written. */
export const useOutbox = create<{ unsent: Unsent[] }>()(
  persist(() => ({ unsent: [] as Unsent[] }), storedAs('stoopside.outbox', 1)),
);

/** From 0 to 1, by `clientId`, for the uploads under way. */
export const useUploadProgress = create<Record<string, number | undefined>>(() => ({}));

export function useUnsentIn(chatId: string): Unsent[] {
  return useOutbox(
    useShallow(({ unsent }) => unsent.filter((message) => message.chatId === chatId)),
  );
}

export function isOutboxFull(): boolean {
  return JSON.stringify(useOutbox.getState().unsent).length > MAX_STORED_CHARACTERS;
}

function awaitsRetryIn(chatId: string): (message: Unsent) => boolean {
  return (message) => message.chatId === chatId && message.isStopped && !message.isRejected;
}

/** Behind "Not sent" messages it is "Not sent" too, and they move down to show what Retry sends. */
export function queueMessage(chatId: string, content: Pick<Unsent, 'text' | 'file'>): void {
  const { hasNetwork, serverAnswers } = useConnectivity.getState();
  const isStopped = useOutbox.getState().unsent.some(awaitsRetryIn(chatId));
  const message: Unsent = {
    clientId: randomUUID(),
    chatId,
    ...content,
    skipsUploads: !content.file && !isStopped && hasNetwork && serverAnswers,
    failures: 0,
    isStopped,
  };
  changeWhere(awaitsRetryIn(chatId), { afterSeq: undefined });
  useOutbox.setState(({ unsent }) => ({ unsent: [...unsent, message] }));
}

function changeWhere(
  matches: (message: Unsent, index: number) => boolean,
  changes: Partial<Unsent>,
): void {
  const { unsent } = useOutbox.getState();
  if (!unsent.some(matches)) return;
  useOutbox.setState({
    unsent: unsent.map((message, index) =>
      matches(message, index) ? { ...message, ...changes } : message,
    ),
  });
}

export function changeUnsent(clientId: string, changes: Partial<Unsent>): void {
  changeWhere((message) => message.clientId === clientId, changes);
}

/** From now on, everything in the outbox goes in the order written. */
export function markAllWaiting(): void {
  changeWhere(({ skipsUploads }) => skipsUploads === true, { skipsUploads: false });
}

/** Stops those behind it in its chat too, or they would overtake it. */
export function stopFrom({ clientId, chatId }: Unsent): void {
  const first = useOutbox.getState().unsent.findIndex((message) => message.clientId === clientId);
  changeWhere((message, index) => message.chatId === chatId && index >= first, {
    isStopped: true,
    skipsUploads: false,
  });
}

/** Gives a place to the chat's stopped messages that have none yet. */
export function placeStopped(chatId: string, afterSeq: number): void {
  changeWhere(
    (message) => message.chatId === chatId && message.isStopped && message.afterSeq === undefined,
    { afterSeq },
  );
}

export function retryStopped(chatId: string): void {
  changeWhere(awaitsRetryIn(chatId), {
    failures: 0,
    isStopped: false,
    reason: undefined,
    afterSeq: undefined,
  });
}

export function removeUnsent(clientId: string): void {
  const { unsent } = useOutbox.getState();
  const others = unsent.filter((message) => message.clientId !== clientId);
  if (others.length < unsent.length) useOutbox.setState({ unsent: others });
}

/** Removes the user's own among these from the outbox. Their acks may have been lost. */
export function confirmSent(messages: Message[]): void {
  for (const { sender, clientId } of messages) {
    if (isMe(sender.id)) removeUnsent(clientId);
  }
}
