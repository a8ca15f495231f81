/** One try at sending one message, and what its failure means. */
import { SECOND_MS, type Attachment, type ErrorCode } from '@stoopside/contract';
import { shouldBeConnected, useConnectivity } from '../../../core/connectivity';
import { hasCode, isRefusal, messageOf, RequestFailure } from '../../../core/errors';
import { isKeptFile, type KeptFile } from '../../../core/outgoingFile';
import { showToast } from '../../../core/toasts';
import { t } from '../../../i18n';
import { keys, type Services } from '../../../services';
import { uploadKeptFile } from '../../files';
import { changeUnsent, stopFrom, useUploadProgress, type Unsent } from '../store/outbox';
import { receiveMessage } from './incoming';

/** The waits after the first and second failures. The third marks the message "Not sent". */
const BACKOFF_MS = [2 * SECOND_MS, 8 * SECOND_MS];

const CONTENT_FAULTS: ErrorCode[] = ['unsupported_file', 'too_large', 'invalid_input'];

async function upload(
  services: Services,
  clientId: string,
  file: KeptFile,
  signal: AbortSignal,
): Promise<Attachment> {
  const { files } = services.device;
  // React Native would report a missing file as a network failure.
  if ((await files.sizeOf(files.keptUri(file.id))) !== file.sizeBytes) {
    throw new RequestFailure({ code: 'invalid_input', message: t('chat.fileMissing') });
  }

  const showProgress = (progress?: number): void =>
    useUploadProgress.setState({ [clientId]: progress });
  showProgress(0);
  return uploadKeptFile(services, file, { signal, onProgress: showProgress }).finally(showProgress);
}

/** Puts the message's file on the server, unless an earlier try has. */
async function obtainFileKey(
  services: Services,
  { clientId, file, uploadedKey }: Unsent,
  signal: AbortSignal,
): Promise<string | undefined> {
  if (!file || uploadedKey) return uploadedKey;

  const { key } = isKeptFile(file)
    ? await upload(services, clientId, file, signal)
    : await services.api.files.copy(file.key);
  changeUnsent(clientId, { uploadedKey: key });
  return key;
}

async function send(services: Services, unsent: Unsent, signal: AbortSignal): Promise<void> {
  const { clientId, chatId, text } = unsent;
  const key = await obtainFileKey(services, unsent, signal);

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

/** An open chat shows "Not sent" itself. A closed one may not even be listed any more. */
function announceNotSent({ queryClient }: Services, unsent: Unsent, reason: string): void {
  const history = queryClient.getQueryCache().find({ queryKey: keys.history(unsent.chatId) });
  if (history?.isActive()) return;

  const title = t('chat.notSentWords', { words: unsent.file?.name ?? unsent.text ?? '' });
  showToast({ tone: 'danger', title, message: reason });
}

/** Whether every later try would be refused too. */
function isRejection({ file }: Unsent, error: unknown): boolean {
  const hasLostOriginal = file !== undefined && !isKeptFile(file) && hasCode(error, 'not_found');
  return hasLostOriginal || CONTENT_FAULTS.some((code) => hasCode(error, code));
}

function giveUp(services: Services, unsent: Unsent, error: unknown): void {
  if (isRejection(unsent, error)) {
    changeUnsent(unsent.clientId, { isStopped: true, isRejected: true });
  } else {
    stopFrom(unsent);
  }
  announceNotSent(services, unsent, messageOf(error));
}

/** Resolves when the next try may begin. */
export async function attempt(
  services: Services,
  unsent: Unsent,
  signal: AbortSignal,
): Promise<void> {
  const { clientId, failures, uploadedKey } = unsent;
  let wasInterrupted = false;
  const stopWatching = useConnectivity.subscribe(() => {
    if (!shouldBeConnected()) wasInterrupted = true;
  });

  async function handleFailure(error: unknown): Promise<void> {
    // Time with no network, or in the background, is waiting and not failing.
    if (signal.aborted || (wasInterrupted && !isRefusal(error))) return;
    // The server removes an upload that stays unsent for a day, so the file goes up again.
    if (uploadedKey && hasCode(error, 'not_found')) {
      return changeUnsent(clientId, { uploadedKey: undefined });
    }

    changeUnsent(clientId, { failures: failures + 1, reason: messageOf(error) });
    const waitMs = BACKOFF_MS[failures];
    if (isRefusal(error) || waitMs === undefined) giveUp(services, unsent, error);
    else await services.live.nextConnection(waitMs, signal);
  }

  await send(services, unsent, signal).finally(stopWatching).catch(handleFailure);
}
