import type { Attachment } from '@stoopside/contract';
import type { KeptFile } from '../../core/outgoingFile';
import type { Services } from '../../services';
import type { Transfer } from '../../services/device/files/types';

/** Also saves a copy, so that the sender can open the file offline. */
export async function uploadKeptFile(
  { api, device }: Services,
  file: KeptFile,
  transfer: Transfer,
): Promise<Attachment> {
  const form = new FormData();
  // React Native percent-encodes the part's own filename.
  form.append('name', file.name);
  await device.files.appendTo(form, device.files.keptUri(file.id), file.mime);

  const attachment = await api.files.upload(form, transfer);
  // On a full phone the upload still counts, and the file can be downloaded later.
  await device.files.saveKept(file.id, attachment).catch(() => null);
  return attachment;
}
