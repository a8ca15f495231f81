import type { OpenFile } from './openFile';

// The "beginning of file" record of BIFF 2, 3, 4 and 5 to 8.
const FIRST_RECORD_IDS = [0x0009, 0x0209, 0x0409, 0x0809];
// That record says what follows: a worksheet, a workbook, or a BIFF 4 workbook.
const CONTENT_KINDS = [0x0010, 0x0005, 0x0100];

/** Excel's records with no compound file around them, as accounting and report tools write. */
export function isBareWorksheet({ head }: OpenFile): boolean {
  if (head.length < 8) return false;
  const recordId = head.readUInt16LE(0);
  const kind = head.readUInt16LE(6);
  return FIRST_RECORD_IDS.includes(recordId) && CONTENT_KINDS.includes(kind);
}
