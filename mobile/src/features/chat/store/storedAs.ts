import AsyncStorage from '@react-native-async-storage/async-storage';
import { createJSONStorage, type PersistOptions } from 'zustand/middleware';

/** For a store that survives a restart. It is read back only once the sign-in has been. */
export function storedAs<State>(name: string, version: number): PersistOptions<State> {
  return { name, version, storage: createJSONStorage(() => AsyncStorage), skipHydration: true };
}
