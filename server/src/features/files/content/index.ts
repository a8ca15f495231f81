import { open } from 'node:fs/promises';
import type { FileExtension } from '@stoopside/contract';
import { isBareWorksheet } from './bareWorksheet';
import { hasRootStream, isCompoundFile } from './compoundFile';
import { isOfficeZip } from './officeZip';
import { readHead, type OpenFile } from './openFile';
import { isPdf } from './pdf';
import { isText } from './text';
import { isExcelExport, isWordExport } from './textExports';

// A password wraps a docx, xlsx or pptx in a compound file, and hides which of them it is.
const ROOT_STREAMS: Record<FileExtension, string[]> = {
  doc: ['WordDocument'],
  xls: ['Workbook', 'Book'],
  ppt: ['PowerPoint Document'],
  docx: ['EncryptedPackage'],
  xlsx: ['EncryptedPackage'],
  pptx: ['EncryptedPackage'],
  pdf: [],
  txt: [],
};

const NEWER_EXTENSIONS: Partial<Record<FileExtension, FileExtension>> = {
  doc: 'docx',
  xls: 'xlsx',
  ppt: 'pptx',
};

/**
 * The claimed extension if the file is of that type, the newer one if it is a docx, xlsx or pptx
 * under its older name, and otherwise null. Checking the claim accepts the many real documents that
 * guessing a type from the first bytes gets wrong. Only a failure to read the file throws.
 */
export async function findTrueExtension(
  path: string,
  claimed: FileExtension,
): Promise<FileExtension | null> {
  const handle = await open(path);
  try {
    const file = await readHead(handle);
    // The newer type comes first, since a protected docx can hold a stub that passes for a doc.
    const newer = NEWER_EXTENSIONS[claimed];
    if (newer && (await matches(file, newer))) return newer;
    return (await matches(file, claimed)) ? claimed : null;
  } finally {
    await handle.close();
  }
}

async function matches(file: OpenFile, extension: FileExtension): Promise<boolean> {
  if (isCompoundFile(file)) return hasRootStream(file, ROOT_STREAMS[extension]);
  switch (extension) {
    case 'txt':
      return isText(file);
    case 'pdf':
      return isPdf(file);
    case 'doc':
      return isWordExport(file);
    case 'xls':
      return isBareWorksheet(file) || isExcelExport(file);
    case 'ppt':
      return false;
    case 'docx':
    case 'xlsx':
    case 'pptx':
      return isOfficeZip(file, extension);
  }
}
