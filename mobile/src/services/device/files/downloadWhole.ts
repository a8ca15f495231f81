import { SECOND_MS } from '@stoopside/contract';
import { File, Paths } from 'expo-file-system';
import { t } from '../../../i18n';
import type { Download } from './types';

const STALL_TIMEOUT_MS = 30 * SECOND_MS;

/** The library tells the status only in its message. Android's has a colon; iOS's has none. */
const REFUSED = /response has status:? 40[34]/;

/** Rejects with an AbortError when cancelled, and otherwise with a message that is fit to show. */
export async function downloadWhole(
  target: File,
  sizeBytes: number,
  download: Download,
): Promise<void> {
  try {
    await downloadUnlessStalled(target, sizeBytes, download);
  } catch (error) {
    if (download.signal.aborted) throw error;
    throw new Error(describeFailure(error, sizeBytes), { cause: error });
  }
  if (target.size !== sizeBytes) throw new Error(t('device.files.interrupted'));
}

async function downloadUnlessStalled(
  target: File,
  sizeBytes: number,
  { url, headers, signal, onProgress }: Download,
): Promise<void> {
  const transfer = new AbortController();
  const stop = (): void => transfer.abort();
  if (signal.aborted) stop();
  signal.addEventListener('abort', stop);
  let stallTimer = setTimeout(stop, STALL_TIMEOUT_MS);

  try {
    await File.downloadFileAsync(url, target, {
      headers,
      signal: transfer.signal,
      onProgress: ({ bytesWritten }) => {
        clearTimeout(stallTimer);
        stallTimer = setTimeout(stop, STALL_TIMEOUT_MS);
        onProgress(Math.min(1, bytesWritten / sizeBytes));
      },
    });
  } finally {
    clearTimeout(stallTimer);
    signal.removeEventListener('abort', stop);
  }
}

function describeFailure(error: unknown, sizeBytes: number): string {
  if (error instanceof Error && REFUSED.test(error.message)) return t('device.files.gone');
  if (Paths.availableDiskSpace < sizeBytes) return t('device.files.noSpace');
  return t('device.files.interrupted');
}
