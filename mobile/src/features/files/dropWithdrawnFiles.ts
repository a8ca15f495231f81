import { MAX_FILE_KEYS_AT_ONCE } from '@stoopside/contract';
import type { Services } from '../../services';

/** Deletes the saved copies of files that the server no longer gives to this user. */
export async function dropWithdrawnFiles({ api, device }: Services): Promise<void> {
  const savedKeys = await device.files.listSaved();

  for (let start = 0; start < savedKeys.length; start += MAX_FILE_KEYS_AT_ONCE) {
    const batch = savedKeys.slice(start, start + MAX_FILE_KEYS_AT_ONCE);
    const available = new Set((await api.files.available(batch)).keys);
    for (const key of batch) {
      if (!available.has(key)) await device.files.removeSaved(key);
    }
  }
}
