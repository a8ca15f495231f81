/** Messages that the app has accepted and the server has not yet confirmed. They survive a restart. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Message } from '@stoopside/contract';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { useShallow } from 'zustand/react/shallow';
import { isMe } from '../../../core/signIn';
import type { KeptFile } from '../../files';
import { useDrafts } from './drafts';

/** This is a stored format: a change to it needs a new `version` below, and a `migrate`. */
export interface Unsent {
  clientId: string;
  chatId: string;
  text?: string;
  file?: KeptFile;
  /** Set once the file is on the server, so that a retry need not upload it again. */
  uploadedKey?: string;
  failures: number;
  /** Given up on, until the user retries or deletes it. */
  isStopped: boolean;
  /** Why the last try failed. */
  reason?: string;
}

// Android cannot read back an AsyncStorage entry of more than about 2 MB.
const MAX_STORED_CHARACTERS = 500_000;

export const useOutbox = create<{ unsent: Unsent[] }>()(
  persist(() => ({ unsent: [] as Unsent[] }), {
    name: 'stoopside.outbox',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

/** From 0 to 1, by `clientId`, for the uploads under way. */
export const useUploadProgress = create<Record<string, number | undefined>>(() => ({}));

export function useUnsentIn(chatId: string): Unsent[] {
  return useOutbox(
    useShallow(({ unsent }) => unsent.filter((message) => message.chatId === chatId)),
  );
}

export async function restoreOutbox(): Promise<void> {
  await useOutbox.persist.rehydrate();
}

export function clearUnsentWork(): void {
  useOutbox.setState({ unsent: [] });
  useDrafts.setState({}, true);
}

/** Returns false, and takes nothing, if too much is waiting already. */
export function queueMessage(chatId: string, content: Pick<Unsent, 'text' | 'file'>): boolean {
  const { unsent } = useOutbox.getState();
  if (content.text && JSON.stringify(unsent).length > MAX_STORED_CHARACTERS) return false;

  const message = { clientId: randomUUID(), chatId, ...content, failures: 0, isStopped: false };
  useOutbox.setState({ unsent: [...unsent, message] });
  return true;
}

export function findUnsent(clientId: string): Unsent | undefined {
  return useOutbox.getState().unsent.find((message) => message.clientId === clientId);
}

export function changeUnsent(clientId: string, changes: Partial<Unsent>): void {
  useOutbox.setState(({ unsent }) => ({
    unsent: unsent.map((message) =>
      message.clientId === clientId ? { ...message, ...changes } : message,
    ),
  }));
}

export function retryUnsent(clientId: string): void {
  // The server removes an upload that stays unsent for a day, so the file goes up again.
  changeUnsent(clientId, {
    failures: 0,
    isStopped: false,
    reason: undefined,
    uploadedKey: undefined,
  });
}

export function removeUnsent(clientId: string): void {
  if (!findUnsent(clientId)) return;
  useOutbox.setState(({ unsent }) => ({
    unsent: unsent.filter((message) => message.clientId !== clientId),
  }));
}

/** Takes out of the outbox whichever of these the user wrote: the server has them, ack or no ack. */
export function confirmSent(messages: Message[]): void {
  for (const { sender, clientId } of messages) {
    if (isMe(sender.id)) removeUnsent(clientId);
  }
}
