import type { FileExtension } from '@stoopside/contract';
import { buildCompoundFile } from './compoundFile';
import { buildDocx, buildPptx, buildXlsx } from './officeZip';
import { buildPdf } from './pdf';

export { buildCompoundFile } from './compoundFile';
export { buildContentTypes } from './officeZip';
export { buildPdfOfSize } from './pdf';
export { buildZip } from './zip';

const BUILDERS: Record<FileExtension, (words: string) => Buffer> = {
  pdf: buildPdf,
  txt: (words) => Buffer.from(words),
  docx: buildDocx,
  xlsx: buildXlsx,
  pptx: buildPptx,
  doc: (words) => buildCompoundFile({ WordDocument: Buffer.from(words) }),
  xls: (words) => buildCompoundFile({ Workbook: Buffer.from(words) }),
  ppt: (words) => buildCompoundFile({ 'PowerPoint Document': Buffer.from(words) }),
};

/**
 * A small document that the server accepts and a viewer shows, one line of `words` to a line.
 * A doc, xls or ppt is only the right container around the words, so no viewer opens those.
 */
export function buildDocument(extension: FileExtension, words = 'House rules'): Buffer {
  return BUILDERS[extension](words);
}
