// A compound file ([MS-CFB]) is a small file system. The FAT chains its sectors together, the
// DIFAT lists the FAT's own sectors, and one chain holds the directory. Only these are read, and
// every walk is bounded, because the links of a half-downloaded file often run in circles.
import { readRange, type OpenFile } from './openFile';

const SIGNATURE = Buffer.from('d0cf11e0a1b11ae1', 'hex');
const HEADER_BYTES = 512;
const HEADER = { sectorShift: 30, firstDirectorySector: 48, firstDifatSector: 68, difat: 76 };
const SECTOR_SIZES = [512, 4096];
const LINK_BYTES = 4;
const ENTRY_BYTES = 128;
const ENTRY = { nameEnd: 64, type: 66, left: 68, right: 72, child: 76 };
const STREAM_TYPE = 2;
// A workbook has one entry at its root for each embedded object; other documents have a handful.
const MAX_ROOT_ENTRIES = 5000;

interface CompoundFile extends OpenFile {
  sectorBytes: number;
  sectorCount: number;
}

interface Entry {
  name: string;
  isStream: boolean;
  siblingIds: number[];
  childId: number;
}

export function isCompoundFile({ head }: OpenFile): boolean {
  return head.length >= HEADER_BYTES && head.subarray(0, SIGNATURE.length).equals(SIGNATURE);
}

/** Streams further down don't count: they belong to documents embedded in this one. */
export async function hasRootStream(openFile: OpenFile, names: string[]): Promise<boolean> {
  const sectorBytes = 2 ** openFile.head.readUInt16LE(HEADER.sectorShift);
  if (!SECTOR_SIZES.includes(sectorBytes)) return false;
  const sectorCount = Math.ceil(openFile.sizeBytes / sectorBytes) - 1;
  const entries = await readRootEntries({ ...openFile, sectorBytes, sectorCount });
  const wanted = names.map((name) => name.toLowerCase());
  return entries.some((entry) => entry.isStream && wanted.includes(entry.name.toLowerCase()));
}

async function readRootEntries(file: CompoundFile): Promise<Entry[]> {
  const directory = await findDirectorySectors(file);
  const root = await readEntry(file, directory, 0);
  if (!root) return [];
  const entries: Entry[] = [];
  // A loop over a set also visits the ids added on the way, and each of them only once.
  const ids = new Set([root.childId]);
  for (const id of ids) {
    const entry = await readEntry(file, directory, id);
    if (!entry) continue;
    entries.push(entry);
    if (entries.length === MAX_ROOT_ENTRIES) break;
    for (const siblingId of entry.siblingIds) ids.add(siblingId);
  }
  return entries;
}

async function readEntry(
  file: CompoundFile,
  directory: number[],
  id: number,
): Promise<Entry | null> {
  const offset = id * ENTRY_BYTES;
  const sector = directory[Math.floor(offset / file.sectorBytes)];
  if (sector === undefined) return null;
  const position = positionOf(file, sector) + (offset % file.sectorBytes);
  const bytes = await readRange(file, position, ENTRY_BYTES);
  if (bytes.length < ENTRY_BYTES) return null;
  const [name = ''] = bytes.toString('utf16le', 0, ENTRY.nameEnd).split('\0');
  return {
    name,
    isStream: bytes.readUInt8(ENTRY.type) === STREAM_TYPE,
    siblingIds: [bytes.readUInt32LE(ENTRY.left), bytes.readUInt32LE(ENTRY.right)],
    childId: bytes.readUInt32LE(ENTRY.child),
  };
}

async function findDirectorySectors(file: CompoundFile): Promise<number[]> {
  const fat: number[] = [];
  for (const fatSector of await findFatSectors(file)) {
    fat.push(...(await readLinks(file, fatSector)));
  }
  const chain = new Set<number>();
  let sector: number | undefined = file.head.readUInt32LE(HEADER.firstDirectorySector);
  // The mark that ends a chain is a number past the last sector.
  while (sector !== undefined && sector < file.sectorCount && !chain.has(sector)) {
    chain.add(sector);
    sector = fat[sector];
  }
  return [...chain];
}

/** The file's size says how many there can be; the header's own count may be damaged. */
async function findFatSectors(file: CompoundFile): Promise<number[]> {
  const needed = Math.ceil((file.sectorCount * LINK_BYTES) / file.sectorBytes);
  const sectors = parseLinks(file.head.subarray(HEADER.difat, HEADER_BYTES));
  let difatSector = file.head.readUInt32LE(HEADER.firstDifatSector);
  while (sectors.length < needed) {
    const links = await readLinks(file, difatSector);
    const next = links.pop();
    if (next === undefined || links.length === 0) break;
    sectors.push(...links);
    difatSector = next;
  }
  return sectors.slice(0, needed);
}

async function readLinks(file: CompoundFile, sector: number): Promise<number[]> {
  return parseLinks(await readRange(file, positionOf(file, sector), file.sectorBytes));
}

function parseLinks(bytes: Buffer): number[] {
  const length = Math.floor(bytes.length / LINK_BYTES);
  return Array.from({ length }, (_, index) => bytes.readUInt32LE(index * LINK_BYTES));
}

/** The header takes up one sector before sector 0. */
function positionOf(file: CompoundFile, sector: number): number {
  return (sector + 1) * file.sectorBytes;
}
