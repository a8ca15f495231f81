/** When this phone's reminders were set to ring. It survives a restart. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

interface ReminderTime {
  hangId: string;
  startsAt: string;
  /** By the phone's own clock. */
  ringsAtMs: number;
}

const NONE: { times: ReminderTime[] } = { times: [] };

export const useReminderTimes = create(
  persist(() => NONE, {
    name: 'stoopside.reminderTimes',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export function forgetReminderTimes(): void {
  useReminderTimes.setState(NONE);
}
