import { create } from 'zustand';

/** What is typed but not sent, by chat, so that leaving a chat does not lose it. */
export const useDrafts = create<Record<string, string | undefined>>(() => ({}));
