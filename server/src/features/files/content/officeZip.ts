import { buffer } from 'node:stream/consumers';
import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { FILE_TYPES } from '@stoopside/contract';
import type { Entry, ZipFile } from 'yauzl';
import type { OpenFile } from './openFile';
import { openZip } from './zipReader';

// Room for 3,000 slides with notes: each is four entries, and two types of some 150 bytes.
const MAX_ENTRIES = 20_000;
const MAX_CONTENT_TYPES_BYTES = 1024 * 1024;

const OVERRIDE_TAGS = /<(?:[\w.-]+:)?Override\s[^<>]*>/gi;
const DEFAULT_TAGS = /<(?:[\w.-]+:)?Default\s[^<>]*>/gi;
const MAIN_TYPE = /\sContentType\s*=\s*["']([^"']+\.main(?:\+xml)?)["']/i;

/** Templates, slide shows and files with macros differ from these three only in the main type. */
export async function isOfficeZip(
  file: OpenFile,
  extension: 'docx' | 'xlsx' | 'pptx',
): Promise<boolean> {
  try {
    const types = mainPartTypes(await readContentTypes(file));
    return types.size === 1 && types.has(`${FILE_TYPES[extension].mime}.main+xml`);
  } catch (error) {
    // yauzl and zlib report damage with plain errors; a failed read names its system call.
    if (error instanceof Error && 'syscall' in error) throw error;
    return false;
  }
}

/** An Override outranks a Default, where libraries leave main types that no part has. */
function mainPartTypes(contentTypes: string): Set<string> {
  const overrides = mainTypesIn(contentTypes, OVERRIDE_TAGS);
  return overrides.size > 0 ? overrides : mainTypesIn(contentTypes, DEFAULT_TAGS);
}

function mainTypesIn(contentTypes: string, tags: RegExp): Set<string> {
  const types = new Set<string>();
  for (const [tag] of contentTypes.matchAll(tags)) {
    const type = MAIN_TYPE.exec(tag)?.[1];
    if (type) types.add(type.toLowerCase());
  }
  return types;
}

/** Empty when the zip has no `[Content_Types].xml` within the limits. */
async function readContentTypes(file: OpenFile): Promise<string> {
  const zip = await openZip(file);
  try {
    const entry = await findContentTypes(zip);
    // yauzl stops inflating at the declared size, so a bomb gains nothing by understating it.
    if (!entry || entry.uncompressedSize > MAX_CONTENT_TYPES_BYTES) return '';
    return legacyHookDecode(await buffer(await zip.openReadStreamPromise(entry)));
  } finally {
    zip.close();
  }
}

async function findContentTypes(zip: ZipFile): Promise<Entry | null> {
  if (zip.entryCount > MAX_ENTRIES) return null;
  for await (const entry of zip.eachEntry()) {
    if (entry.fileNameRaw.toString().toLowerCase() === '[content_types].xml') return entry;
  }
  return null;
}
