import { MAX_HANG_DOCUMENTS } from '@stoopside/contract';
import type { KeptFile } from '../../core/outgoingFile';
import { showToast } from '../../core/toasts';
import { t } from '../../i18n';
import type { FileService } from '../../services/device/files/types';
import { pickFilesToSend } from './pickFilesToSend';

/** Returns as many of the picked files as the hang has room for, and says why any were left out. */
export async function pickHangDocuments(files: FileService, room: number): Promise<KeptFile[]> {
  const { kept, refusals } = await pickFilesToSend(files);
  for (const { id, name } of kept.slice(room)) {
    await files.discard(id);
    refusals.push(t('files.tooManyDocuments', { name, max: MAX_HANG_DOCUMENTS }));
  }
  if (refusals.length > 0) showToast({ tone: 'danger', message: refusals.join('\n') });
  return kept.slice(0, room);
}
