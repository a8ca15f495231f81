/** Deletes the saved copies of files that the server no longer gives to this user. */
import { MAX_FILE_KEYS_AT_ONCE, type Hang } from '@stoopside/contract';
import { keys, type Services } from '../../services';

/** Resolves to null, since a query must have a value. */
async function dropWithdrawnFiles({ api, device }: Services): Promise<null> {
  const savedKeys = await device.files.listSaved();

  for (let start = 0; start < savedKeys.length; start += MAX_FILE_KEYS_AT_ONCE) {
    const batch = savedKeys.slice(start, start + MAX_FILE_KEYS_AT_ONCE);
    const available = new Set((await api.files.available(batch)).keys);
    for (const key of batch) {
      if (!available.has(key)) await device.files.removeSaved(key);
    }
  }
  return null;
}

export function checkSavedFilesSoon(services: Services): void {
  services.fetchSoon({ queryKey: keys.savedFiles, fetch: () => dropWithdrawnFiles(services) });
}

/** The last check is stale after a start, missed events, a change of access or a failure. */
export function checkSavedFilesIfStale(services: Services): void {
  void services.queryClient.prefetchQuery({
    queryKey: keys.savedFiles,
    queryFn: () => dropWithdrawnFiles(services),
    staleTime: Infinity,
  });
}

/** Returns a function that stops listening. */
export function listenForLostDocuments(services: Services): () => void {
  return services.live.on('hang:changed', ({ hangId }) => {
    const hang = services.queryClient.getQueryData<Hang>(keys.hang(hangId));
    if (hang?.documents?.length) checkSavedFilesSoon(services);
  });
}
