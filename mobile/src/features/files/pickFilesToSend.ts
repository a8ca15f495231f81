import {
  allowedExtension,
  describeFileFault,
  FILE_TYPES,
  fileNameSchema,
  sizeFault,
} from '@stoopside/contract';
import { randomUUID } from 'expo-crypto';
import { t } from '../../i18n';
import { pickDocuments, type PickedDocument } from '../../services/device/documentPicker';
import type { FileService } from '../../services/device/types';

/** A picked file that passed the phone's checks, and is kept under its id until it is sent. */
export interface KeptFile {
  id: string;
  name: string;
  mime: string;
  sizeBytes: number;
}

interface PickOutcome {
  kept: KeptFile[];
  refusals: string[];
}

/** Returns the kept file, or why it cannot be sent. */
async function checkAndKeep(
  files: FileService,
  { uri, name }: PickedDocument,
): Promise<KeptFile | string> {
  const extension = allowedExtension(name);
  if (!extension) return describeFileFault(name, 'type').message;
  if (!fileNameSchema.safeParse({ name }).success) return t('files.badName', { name });

  const sizeBytes = await files.sizeOf(uri);
  const fault = sizeFault(sizeBytes);
  if (fault) return describeFileFault(name, fault).message;

  const id = randomUUID();
  await files.keep(uri, id);
  return { id, name, mime: FILE_TYPES[extension].mime, sizeBytes };
}

/** Checks each picked file before any upload. One refusal does not stop the rest. */
export async function pickFilesToSend(files: FileService): Promise<PickOutcome> {
  const outcome: PickOutcome = { kept: [], refusals: [] };
  for (const document of await pickDocuments()) {
    const result = await checkAndKeep(files, document).catch(() =>
      t('files.unreadable', { name: document.name }),
    );
    if (typeof result === 'string') outcome.refusals.push(result);
    else outcome.kept.push(result);
  }
  return outcome;
}
