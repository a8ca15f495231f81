import type { Attachment } from '@stoopside/contract';

/** A picked file that passed the phone's checks, and is kept under its id until it is sent. */
export interface KeptFile {
  id: string;
  name: string;
  mime: string;
  sizeBytes: number;
}

/** A file on the phone, or one of the user's own that the server has already and can copy. */
export type OutgoingFile = KeptFile | Attachment;

export function isKeptFile(file: OutgoingFile): file is KeptFile {
  return 'id' in file;
}
