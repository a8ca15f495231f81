import type { Attachment } from '@stoopside/contract';
import { messageOf } from '../../../core/errors';
import { authorizationHeader } from '../../../core/signIn';
import { t } from '../../../i18n';
import { useServices, type Services } from '../../../services';
import { setDownload, useDownloads, type DownloadState } from '../store/downloads';

export interface OpenableFile extends DownloadState {
  open: () => void;
  share: () => void;
}

/** Hands over the saved copy, downloading it first if there is none. */
async function handOver(
  { api, device }: Services,
  attachment: Attachment,
  to: 'open' | 'share',
): Promise<void> {
  const { key } = attachment;
  if (useDownloads.getState()[key]?.cancel) return;

  const stopper = new AbortController();
  const cancel = (): void => stopper.abort();
  setDownload(key, { cancel });

  function download(): Promise<string> {
    setDownload(key, { cancel, progress: 0 });
    return device.files.download(attachment, {
      url: api.chats.fileUrl(key),
      headers: authorizationHeader(),
      signal: stopper.signal,
      onProgress(progress) {
        if (useDownloads.getState()[key]?.cancel === cancel) setDownload(key, { cancel, progress });
      },
    });
  }

  try {
    const uri = (await device.files.findSaved(attachment)) ?? (await download());
    setDownload(key, undefined);
    if (stopper.signal.aborted) return;
    await device.files[to](uri, attachment).catch(() =>
      setDownload(key, { problem: t('files.notOpened') }),
    );
  } catch (error) {
    setDownload(key, stopper.signal.aborted ? undefined : { problem: messageOf(error) });
  }
}

export function useOpenableFile(attachment: Attachment): OpenableFile {
  const services = useServices();
  return {
    ...useDownloads((downloads) => downloads[attachment.key]),
    open: () => void handOver(services, attachment, 'open'),
    share: () => void handOver(services, attachment, 'share'),
  };
}
