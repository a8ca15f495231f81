/** One try at sending one message, and what its failure means. */
import { SECOND_MS } from '@stoopside/contract';
import { shouldBeConnected, useConnectivity } from '../../../core/connectivity';
import { isRefusal, messageOf } from '../../../core/errors';
import { showToast } from '../../../core/toasts';
import { t } from '../../../i18n';
import { keys, type Services } from '../../../services';
import type { KeptFile } from '../../files';
import { changeUnsent, useUploadProgress, type Unsent } from '../store/outbox';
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

  await services.live.requireConnection(signal);
  if (signal.aborted) return;
  const message = await services.live.sendMessage({
    chatId,
    clientId,
    text,
    attachment: key ? { key } : null,
  });
  if (!signal.aborted) receiveMessage(services, message);
}

/** An open chat says "Not sent" itself. Any other may have left the list along with one's access. */
function announceNotSent({ queryClient }: Services, unsent: Unsent, reason: string): void {
  const history = queryClient.getQueryCache().find({ queryKey: keys.history(unsent.chatId) });
  if (history?.isActive()) return;

  const title = t('chat.notSentWords', { words: unsent.text ?? unsent.file?.name ?? '' });
  showToast({ tone: 'danger', title, message: reason });
}

/** Resolves when the next try may begin. */
export async function attempt(
  services: Services,
  unsent: Unsent,
  signal: AbortSignal,
): Promise<void> {
  let wasInterrupted = false;
  const stopWatching = useConnectivity.subscribe(() => {
    if (!shouldBeConnected()) wasInterrupted = true;
  });

  async function noteFailure(error: unknown): Promise<void> {
    // Time with no network, or in the background, is waiting and not failing.
    if (signal.aborted || (wasInterrupted && !isRefusal(error))) return;

    const waitMs = isRefusal(error) ? undefined : BACKOFF_MS[unsent.failures];
    const isStopped = waitMs === undefined;
    const reason = messageOf(error);
    changeUnsent(unsent.clientId, { failures: unsent.failures + 1, isStopped, reason });

    if (isStopped) announceNotSent(services, unsent, reason);
    else await services.live.nextConnection(waitMs, signal);
  }

  await send(services, unsent, signal).finally(stopWatching).catch(noteFailure);
}
