import {
  allowedExtension,
  describeFileFault,
  FILE_TYPES,
  fileNameSchema,
  sizeFault,
  tidyLine,
} from '@stoopside/contract';
import { randomUUID } from 'expo-crypto';
import type { KeptFile } from '../../core/outgoingFile';
import { t } from '../../i18n';
import { pickDocuments } from '../../services/device/documentPicker';
import type { FileService, PickedDocument } from '../../services/device/files/types';

interface PickOutcome {
  kept: KeptFile[];
  refusals: string[];
}

/** Returns the kept file, or why it cannot be sent. */
export async function checkAndKeep(
  files: FileService,
  document: PickedDocument,
): Promise<KeptFile | string> {
  const name = tidyLine(document.name);
  const extension = allowedExtension(name);
  if (!extension) return describeFileFault(name, 'type').message;
  if (!fileNameSchema.safeParse({ name }).success) return t('files.badName', { name });

  try {
    const sizeBytes = await files.sizeOf(document.uri);
    const fault = sizeFault(sizeBytes);
    if (fault) return describeFileFault(name, fault).message;

    const id = randomUUID();
    await files.keep(document.uri, id);
    return { id, name, mime: FILE_TYPES[extension].mime, sizeBytes };
  } catch {
    return t('files.unreadable', { name });
  }
}

/** Checks each picked file before any upload. One refusal does not stop the rest. */
export async function pickFilesToSend(files: FileService): Promise<PickOutcome> {
  const outcome: PickOutcome = { kept: [], refusals: [] };
  for (const document of await pickDocuments()) {
    const result = await checkAndKeep(files, document);
    if (typeof result === 'string') outcome.refusals.push(result);
    else outcome.kept.push(result);
  }
  return outcome;
}
