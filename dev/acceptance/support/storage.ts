/** What the app has written to the phone's own storage. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { eventually } from './gestures';

export async function storedText(): Promise<string> {
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  return entries.map(([, value]) => value).join('\n');
}

/** Waits until all of these have been stored. */
export function stored(...texts: string[]): Promise<void> {
  return eventually(async () => {
    const everything = await storedText();
    expect(texts.filter((text) => !everything.includes(text))).toEqual([]);
  });
}
