/** How far this phone has got through the user's Updates. It survives a restart. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Update } from '@stoopside/contract';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { hasCode } from '../../../core/errors';
import type { Services } from '../../../services';
import { ignoreFailure } from '../../../utils/promises';
import { stopAll } from '../../../utils/stopAll';

type ReadMark = Pick<Update, 'id' | 'createdAt'>;

interface Marks {
  /** The newest update that the user has read here. */
  readMark: ReadMark | null;
  isReadMarkSent: boolean;
  /** The time of the newest update that this phone has shown: on the bell, or as a notification. */
  shownUpTo: string;
}

const NO_MARKS: Marks = { readMark: null, isReadMarkSent: false, shownUpTo: '' };

export const useUpdateMarks = create<Marks>()(
  persist(() => NO_MARKS, {
    name: 'stoopside.updateMarks',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export function isWithinMark({ id, createdAt }: Update, mark: ReadMark | null): boolean {
  return mark !== null && (id === mark.id || createdAt < mark.createdAt);
}

export function markShown({ createdAt }: Pick<Update, 'createdAt'>): void {
  const { shownUpTo } = useUpdateMarks.getState();
  if (createdAt > shownUpTo) useUpdateMarks.setState({ shownUpTo: createdAt });
}

async function sendReadMark({ api }: Services): Promise<void> {
  const { readMark, isReadMarkSent } = useUpdateMarks.getState();
  if (!readMark || isReadMarkSent) return;

  await api.updates.markRead(readMark.id).catch((error: unknown) => {
    if (!hasCode(error, 'not_found')) throw error;
  });
  // The user may have read further meanwhile.
  if (useUpdateMarks.getState().readMark === readMark) {
    useUpdateMarks.setState({ isReadMarkSent: true });
  }
}

export function markRead(services: Services, { id, createdAt }: Update): void {
  useUpdateMarks.setState({ readMark: { id, createdAt }, isReadMarkSent: false });
  ignoreFailure(sendReadMark(services));
}

/** Restores the marks, and sends one that is left over at each connection. Returns its stopper. */
export function keepUpdateMarks(services: Services): () => void {
  const { live } = services;
  const restoring = Promise.resolve(useUpdateMarks.persist.rehydrate());

  return stopAll([
    live.on('connect', () => ignoreFailure(restoring.then(() => sendReadMark(services)))),
    live.on('notification', (push) => {
      if (push.kind !== 'message') markShown(push);
    }),
  ]);
}

export function forgetUpdateMarks(): void {
  useUpdateMarks.setState(NO_MARKS);
}
