import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import type { OutgoingFile } from '../../../core/outgoingFile';
import { storedAs } from './storedAs';

/** What is in a chat's composer. */
export interface Draft {
  text: string;
  files: OutgoingFile[];
}

const EMPTY_DRAFT: Draft = { text: '', files: [] };

export const useDrafts = create<Record<string, Draft | undefined>>()(
  persist(() => ({}), storedAs('stoopside.drafts', 1)),
);

export function useDraft(chatId: string): Draft {
  return useDrafts((drafts) => drafts[chatId] ?? EMPTY_DRAFT);
}

function draftOf(chatId: string): Draft {
  return useDrafts.getState()[chatId] ?? EMPTY_DRAFT;
}

export function changeDraft(chatId: string, changes: Partial<Draft>): void {
  useDrafts.setState({ [chatId]: { ...draftOf(chatId), ...changes } });
}

export function addToDraft(chatId: string, files: OutgoingFile[]): void {
  changeDraft(chatId, { files: [...draftOf(chatId).files, ...files] });
}

export function addLineToDraft(chatId: string, line: string): void {
  changeDraft(chatId, { text: `${draftOf(chatId).text}\n${line}`.trimStart() });
}

export function clearDraft(chatId: string): void {
  useDrafts.setState({ [chatId]: undefined });
}
