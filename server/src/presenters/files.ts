import type { Attachment } from '@stoopside/contract';

export function presentAttachment({ key, name, mime, sizeBytes }: Attachment): Attachment {
  return { key, name, mime, sizeBytes };
}
