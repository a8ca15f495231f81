import { MINUTE_MS } from '@stoopside/contract';
import type { Transfer } from '../device/types';
import type { Http } from './http';

const STALL_TIMEOUT_MS = MINUTE_MS;

interface Upload extends Partial<Transfer> {
  method: 'POST' | 'PUT';
  url: string;
  form: FormData;
}

/** A large file on a slow network may take as long as it needs, provided that it keeps moving. */
export async function uploadForm<Reply>(
  http: Http,
  { method, url, form, onProgress, signal }: Upload,
): Promise<Reply> {
  const controller = new AbortController();
  const stop = (): void => controller.abort();
  let stallTimer = setTimeout(stop, STALL_TIMEOUT_MS);
  if (signal?.aborted) stop();
  signal?.addEventListener('abort', stop);

  try {
    return await http.request<Reply>({
      method,
      url,
      data: form,
      timeout: 0,
      signal: controller.signal,
      onUploadProgress({ progress = 0 }) {
        if (controller.signal.aborted) return;
        clearTimeout(stallTimer);
        stallTimer = setTimeout(stop, STALL_TIMEOUT_MS);
        onProgress?.(progress);
      },
    });
  } finally {
    stop();
    clearTimeout(stallTimer);
  }
}
