import type { OpenFile } from './openFile';
import { areTextBytes } from './text';

// Viewers look this far for the header, since printers and web servers put text in front of it.
const HEADER_WITHIN_BYTES = 1024;

export function isPdf({ head }: OpenFile): boolean {
  const headerAt = head.subarray(0, HEADER_WITHIN_BYTES).indexOf('%PDF-');
  return headerAt !== -1 && areTextBytes(head.subarray(0, headerAt));
}
