import { getBOMEncoding, legacyHookDecode, TextDecoder } from '@exodus/bytes/encoding-lite.js';
import type { OpenFile } from './openFile';

const CHUNK_BYTES = 32 * 1024;

// Tabs, line and page breaks; the bell and backspace of logs; the shifts and escape of the
// ISO 2022 encodings; and the Ctrl-Z that ends a DOS file.
const CONTROLS_IN_TEXT = '\t\n\v\f\r\x07\b\x0e\x0f\x1b\x1a';
const OTHER_CONTROL = new RegExp(`[^${CONTROLS_IN_TEXT} -\uffff]`);
// Old editors and exports leave such a character here and there. In a program or a picture they
// come in clusters, even if only in its header.
const THREE_CONTROLS_CLOSE_TOGETHER = new RegExp(
  `${OTHER_CONTROL.source}(.{0,50}${OTHER_CONTROL.source}){2}`,
  's',
);

// A PDF without compression can consist of nothing but text characters.
const PDF_FIRST_LINE = /^%PDF-\d\.\d *[\r\n]/;

export async function isText(file: OpenFile): Promise<boolean> {
  if (PDF_FIRST_LINE.test(legacyHookDecode(file.head))) return false;
  return !(await textContains(file, THREE_CONTROLS_CLOSE_TOGETHER));
}

export function areTextBytes(bytes: Buffer): boolean {
  return !OTHER_CONTROL.test(legacyHookDecode(bytes));
}

/**
 * Searches the whole file for an ASCII pattern, a chunk at a time: a match that lies across two
 * chunks is missed. Legacy encodings need not be told apart, because they all agree on ASCII.
 */
export async function textContains(file: OpenFile, pattern: RegExp): Promise<boolean> {
  // The library's documented equivalent of legacyHookDecode, which cannot stream.
  const decoder = new TextDecoder(getBOMEncoding(file.head) ?? 'windows-1252');
  // One buffer is reused, since a read stream's spent chunks pile up faster than they are freed.
  const chunk = Buffer.alloc(CHUNK_BYTES);
  for (let position = 0; position < file.sizeBytes; position += CHUNK_BYTES) {
    const { bytesRead } = await file.handle.read(chunk, 0, CHUNK_BYTES, position);
    if (pattern.test(decoder.decode(chunk.subarray(0, bytesRead), { stream: true }))) return true;
  }
  return false;
}
