/** Sends what is in the outbox: once, in order, and again after a failure. */
import { SECOND_MS } from '@stoopside/contract';
import { shouldBeConnected, useConnectivity } from '../../../core/connectivity';
import { isRefusal, messageOf } from '../../../core/errors';
import type { Services } from '../../../services';
import { ignoreFailure } from '../../../utils/promises';
import type { KeptFile } from '../../files';
import {
  changeUnsent,
  findUnsent,
  useOutbox,
  useUploadProgress,
  type Unsent,
} from '../store/outbox';
import { receiveMessage } from './incoming';

/** The waits after the first and second failures. The third marks the message "Not sent". */
const BACKOFF_MS = [2 * SECOND_MS, 8 * SECOND_MS];

async function upload(
  { api, device }: Services,
  clientId: string,
  file: KeptFile,
  signal: AbortSignal,
): Promise<string> {
  const showProgress = (progress?: number): void =>
    useUploadProgress.setState({ [clientId]: progress });
  const form = new FormData();
  // React Native percent-encodes the part's own filename.
  form.append('name', file.name);
  await device.files.appendTo(form, device.files.keptUri(file.id), file.mime);

  showProgress(0);
  const { key } = await api.chats
    .upload(form, { signal, onProgress: showProgress })
    .finally(showProgress);
  changeUnsent(clientId, { uploadedKey: key });
  return key;
}

async function send(services: Services, unsent: Unsent, signal: AbortSignal): Promise<void> {
  const { clientId, chatId, text, file } = unsent;
  const key = file && (unsent.uploadedKey ?? (await upload(services, clientId, file, signal)));

  await services.live.requireConnection();
  if (signal.aborted) return;
  const message = await services.live.sendMessage({
    chatId,
    clientId,
    text,
    attachment: key ? { key } : null,
  });
  if (!signal.aborted) receiveMessage(services, message);
}

async function attempt(services: Services, unsent: Unsent, signal: AbortSignal): Promise<void> {
  try {
    await send(services, unsent, signal);
  } catch (error) {
    // Time with no network, or in the background, is waiting and not failing.
    if (signal.aborted || (!shouldBeConnected() && !isRefusal(error))) return;

    const waitMs = isRefusal(error) ? undefined : BACKOFF_MS[unsent.failures];
    changeUnsent(unsent.clientId, {
      failures: unsent.failures + 1,
      isStopped: waitMs === undefined,
      reason: messageOf(error),
    });
    if (waitMs !== undefined) await services.live.nextConnection(waitMs);
  }
}

/** A lane sends one message at a time. Files have their own, so that text never waits for an upload. */
function laneOf({ chatId, file }: Unsent): string {
  return file ? 'files' : chatId;
}

/** Returns a function that stops sending. */
export function startSending(services: Services): () => void {
  const busyLanes = new Set<string>();
  const attempts = new Map<string, AbortController>();
  let isRunning = true;

  function fillLanes(): void {
    if (!isRunning || !shouldBeConnected()) return;

    for (const unsent of useOutbox.getState().unsent) {
      const lane = laneOf(unsent);
      if (unsent.isStopped || busyLanes.has(lane)) continue;

      const stopper = new AbortController();
      busyLanes.add(lane);
      attempts.set(unsent.clientId, stopper);
      void attempt(services, unsent, stopper.signal).finally(() => {
        busyLanes.delete(lane);
        attempts.delete(unsent.clientId);
        fillLanes();
      });
    }
  }

  /** For a message that was sent, cancelled or deleted. */
  function tidyAfter({ clientId, file }: Unsent): void {
    attempts.get(clientId)?.abort();
    if (file) ignoreFailure(services.device.files.discard(file.id));
  }

  const stopWatchingOutbox = useOutbox.subscribe((_outbox, previous) => {
    previous.unsent.filter(({ clientId }) => !findUnsent(clientId)).forEach(tidyAfter);
    fillLanes();
  });
  const stopWatchingNetwork = useConnectivity.subscribe(fillLanes);
  fillLanes();

  return () => {
    isRunning = false;
    stopWatchingOutbox();
    stopWatchingNetwork();
    attempts.forEach((stopper) => stopper.abort());
  };
}
