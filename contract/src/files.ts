import { z } from 'zod';
import type { Message } from './chats';
import type { ErrorBody } from './errors';
import { MAX_FILE_BYTES, MAX_FILE_NAME_LENGTH, TEXT_LIMITS } from './limits';
import { pageQuerySchema } from './paging';
import { optionalLine, requiredLine } from './text';
import { idSchema } from './values';

const OFFICE_XML = 'application/vnd.openxmlformats-officedocument';

export const FILE_FAMILIES = ['pdf', 'word', 'excel', 'powerpoint', 'text'] as const;
export type FileFamily = (typeof FILE_FAMILIES)[number];

export const FILE_TYPES = {
  pdf: { family: 'pdf', mime: 'application/pdf' },
  doc: { family: 'word', mime: 'application/msword' },
  docx: { family: 'word', mime: `${OFFICE_XML}.wordprocessingml.document` },
  xls: { family: 'excel', mime: 'application/vnd.ms-excel' },
  xlsx: { family: 'excel', mime: `${OFFICE_XML}.spreadsheetml.sheet` },
  ppt: { family: 'powerpoint', mime: 'application/vnd.ms-powerpoint' },
  pptx: { family: 'powerpoint', mime: `${OFFICE_XML}.presentationml.presentation` },
  txt: { family: 'text', mime: 'text/plain' },
} as const satisfies Record<string, { family: FileFamily; mime: string }>;

export type FileExtension = keyof typeof FILE_TYPES;
export const FILE_EXTENSIONS = Object.keys(FILE_TYPES) as FileExtension[];

export interface Attachment {
  key: string;
  name: string;
  mime: string;
  sizeBytes: number;
}

/** A message with a file, in the list of all the user's files. */
export interface ChatFile extends Message {
  chatTitle: string;
  /** The start of the hang whose chat it is in. The weeks of a weekly hang share a title. */
  hangStartsAt: string | null;
}

export const filesQuerySchema = pageQuerySchema.extend({
  search: optionalLine(TEXT_LIMITS.search),
  family: z.enum(FILE_FAMILIES).optional(),
});
export type FilesQuery = z.output<typeof filesQuerySchema>;
export type FilesFilter = Pick<FilesQuery, 'search' | 'family'>;

export const MAX_FILE_KEYS_AT_ONCE = 1000;

export const fileKeySchema = z.object({ key: idSchema });
export const fileKeysSchema = z.object({ keys: z.array(idSchema).max(MAX_FILE_KEYS_AT_ONCE) });

export const fileNameSchema = z.object({
  name: requiredLine({ min: 1, max: MAX_FILE_NAME_LENGTH }),
});

/** The name's extension, if it is one that may be sent. */
export function allowedExtension(name: string): FileExtension | null {
  const lowerCaseName = name.trim().toLowerCase();
  return FILE_EXTENSIONS.find((extension) => lowerCaseName.endsWith(`.${extension}`)) ?? null;
}

const FILE_FAULTS = {
  type: 'is not a type that can be sent',
  content: 'is damaged, or is not the type of file that its name says',
  empty: 'is empty',
  size: 'is larger than 25 MB',
};
export type FileFault = keyof typeof FILE_FAULTS;

export function sizeFault(sizeBytes: number): FileFault | null {
  if (sizeBytes === 0) return 'empty';
  if (sizeBytes > MAX_FILE_BYTES) return 'size';
  return null;
}

/** Names the file, the cause and what is allowed, in the same words on phone and server. */
export function describeFileFault(name: string, fault: FileFault): ErrorBody {
  const allowed = 'You can send PDF, Word, Excel, PowerPoint and text files up to 25 MB.';
  return {
    code: fault === 'size' ? 'too_large' : 'unsupported_file',
    message: `“${name}” ${FILE_FAULTS[fault]}. ${allowed}`,
  };
}
