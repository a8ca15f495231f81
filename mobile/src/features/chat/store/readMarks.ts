import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { storedAs } from './storedAs';

/** The `seq` up to which each chat has been read, until the server has been told. */
export const useReadMarks = create<Record<string, number | undefined>>()(
  persist(() => ({}), storedAs('stoopside.readMarks', 1)),
);

export function queueReadMark(chatId: string, seq: number): void {
  useReadMarks.setState((marks) => ({ [chatId]: Math.max(seq, marks[chatId] ?? 0) }));
}

/** Leaves a mark that has moved on since `seq` was sent. */
export function removeReadMark(chatId: string, seq: number): void {
  if (useReadMarks.getState()[chatId] === seq) useReadMarks.setState({ [chatId]: undefined });
}
