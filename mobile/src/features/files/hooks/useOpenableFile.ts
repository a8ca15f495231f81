import type { Attachment } from '@stoopside/contract';
import { messageOf } from '../../../core/errors';
import { t } from '../../../i18n';
import { useServices, type Services } from '../../../services';
import { setDownload, useDownloads, type DownloadState } from '../store/downloads';

interface FileControls extends DownloadState {
  open: () => void;
  share: () => void;
}

/** Uses the saved copy, downloading it first if there is none. */
async function openOrShare(
  { api, apiHeaders, device }: Services,
  attachment: Attachment,
  to: 'open' | 'share',
): Promise<void> {
  const { key } = attachment;
  if (useDownloads.getState()[key]?.cancel) return;

  const controller = new AbortController();
  const cancel = (): void => controller.abort();
  setDownload(key, { cancel });

  function download(): Promise<string> {
    setDownload(key, { cancel, progress: 0 });
    return device.files.download(attachment, {
      url: api.files.url(key),
      headers: apiHeaders,
      signal: controller.signal,
      onProgress(progress) {
        if (useDownloads.getState()[key]?.cancel === cancel) setDownload(key, { cancel, progress });
      },
    });
  }

  try {
    const uri = (await device.files.findSaved(attachment)) ?? (await download());
    setDownload(key, undefined);
    if (controller.signal.aborted) return;
    await device.files[to](uri, attachment).catch(() =>
      setDownload(key, { problem: t('files.notOpened') }),
    );
  } catch (error) {
    setDownload(key, controller.signal.aborted ? undefined : { problem: messageOf(error) });
  }
}

export function useOpenableFile(attachment: Attachment): FileControls {
  const services = useServices();
  return {
    ...useDownloads((downloads) => downloads[attachment.key]),
    open: () => void openOrShare(services, attachment, 'open'),
    share: () => void openOrShare(services, attachment, 'share'),
  };
}
