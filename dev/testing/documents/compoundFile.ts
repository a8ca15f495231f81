// Writes the container of doc, xls, ppt and password-protected files, as [MS-CFB] lays it out.

/** Streams, and the storages that hold more of them, by name. */
interface Storage {
  [name: string]: Buffer | Storage;
}

interface Layout {
  sectorBytes: number;
  content: Buffer[];
  /** For each sector, the one after it in its chain. */
  fat: number[];
  directory: Buffer[];
}

const NONE = 0xffffffff;
const END_OF_CHAIN = 0xfffffffe;
const FAT_SECTOR = 0xfffffffd;
const DIFAT_SECTOR = 0xfffffffc;
const FAT_SECTORS_IN_HEADER = 109;
const MINI_STREAM_CUTOFF = 4096;
const ENTRY_TYPES = { storage: 1, stream: 2, root: 5 };
const ENTRY = { nameBytes: 64, type: 66, black: 67, left: 68, right: 72, child: 76 };
const STREAM = { firstSector: 116, size: 120 };

/** The streams come first in the file, then the directory, the FAT and the DIFAT. */
export function buildCompoundFile(root: Storage, sectorBytes: 512 | 4096 = 512): Buffer {
  const layout: Layout = { sectorBytes, content: [], fat: [], directory: [] };
  const rootEntry = addEntry(layout, 'Root Entry', root);
  rootEntry.writeUInt8(ENTRY_TYPES.root, ENTRY.type);
  rootEntry.writeUInt32LE(END_OF_CHAIN, STREAM.firstSector);
  const directoryStart = addChain(layout, Buffer.concat(layout.directory));
  const directorySectors = layout.fat.length - directoryStart;
  const { fatSectors, difatSectors } = addTables(layout);

  const header = Buffer.alloc(sectorBytes);
  header.write('d0cf11e0a1b11ae1', 'hex');
  header.writeUInt16LE(0x3e, 24); // Minor version
  header.writeUInt16LE(sectorBytes === 512 ? 3 : 4, 26); // Major version
  header.writeUInt16LE(0xfffe, 28); // Byte order
  header.writeUInt16LE(Math.log2(sectorBytes), 30);
  header.writeUInt16LE(6, 32); // Mini sector shift
  header.writeUInt32LE(sectorBytes === 512 ? 0 : directorySectors, 40);
  header.writeUInt32LE(fatSectors.length, 44);
  header.writeUInt32LE(directoryStart, 48);
  header.writeUInt32LE(MINI_STREAM_CUTOFF, 56);
  header.writeUInt32LE(END_OF_CHAIN, 60); // No mini FAT
  header.writeUInt32LE(difatSectors[0] ?? END_OF_CHAIN, 68);
  header.writeUInt32LE(difatSectors.length, 72);
  tableOf(fatSectors, FAT_SECTORS_IN_HEADER).copy(header, 76);
  return Buffer.concat([header, ...layout.content]);
}

function addEntry(layout: Layout, name: string, content: Buffer | Storage): Buffer {
  const entry = Buffer.alloc(128).fill(0xff, ENTRY.left, ENTRY.child + 4);
  entry.write(name, 'utf16le');
  entry.writeUInt16LE((name.length + 1) * 2, ENTRY.nameBytes);
  entry.writeUInt8(1, ENTRY.black);
  layout.directory.push(entry);
  if (Buffer.isBuffer(content)) fillStream(layout, entry, content);
  else fillStorage(layout, entry, content);
  return entry;
}

function fillStream(layout: Layout, entry: Buffer, content: Buffer): void {
  // A shorter stream would belong in the mini stream, which padding saves us from writing.
  const padded = Buffer.concat([content], Math.max(content.length, MINI_STREAM_CUTOFF));
  entry.writeUInt8(ENTRY_TYPES.stream, ENTRY.type);
  entry.writeUInt32LE(addChain(layout, padded), STREAM.firstSector);
  entry.writeUInt32LE(padded.length, STREAM.size);
}

/** Each child is the right sibling of the one before it. */
function fillStorage(layout: Layout, entry: Buffer, children: Storage): void {
  entry.writeUInt8(ENTRY_TYPES.storage, ENTRY.type);
  let link = entry.subarray(ENTRY.child);
  for (const [name, content] of Object.entries(children)) {
    link.writeUInt32LE(layout.directory.length);
    link = addEntry(layout, name, content).subarray(ENTRY.right);
  }
}

/** Returns the chain's first sector. */
function addChain({ sectorBytes, content, fat }: Layout, bytes: Buffer): number {
  const first = fat.length;
  const count = Math.ceil(bytes.length / sectorBytes);
  for (let next = first + 1; next < first + count; next += 1) fat.push(next);
  fat.push(END_OF_CHAIN);
  content.push(Buffer.concat([bytes], count * sectorBytes));
  return first;
}

function addTables(layout: Layout): { fatSectors: number[]; difatSectors: number[] } {
  const { sectorBytes, content, fat } = layout;
  const slots = sectorBytes / 4;
  let fatCount = 0;
  let difatCount = 0;
  // The FAT lists its own sectors and the DIFAT's, so it grows until it covers them too.
  while (fatCount * slots < fat.length + fatCount + difatCount) {
    fatCount += 1;
    if (fatCount > FAT_SECTORS_IN_HEADER + difatCount * (slots - 1)) difatCount += 1;
  }
  const fatSectors = reserveSectors(fat, fatCount, FAT_SECTOR);
  const difatSectors = reserveSectors(fat, difatCount, DIFAT_SECTOR);
  content.push(tableOf(fat, fatSectors.length * slots));
  for (const index of difatSectors.keys()) {
    const unlisted = fatSectors.slice(FAT_SECTORS_IN_HEADER + index * (slots - 1));
    const next = difatSectors[index + 1] ?? END_OF_CHAIN;
    content.push(tableOf(unlisted, slots - 1), tableOf([next], 1));
  }
  return { fatSectors, difatSectors };
}

function reserveSectors(fat: number[], count: number, mark: number): number[] {
  const sectors = Array.from({ length: count }, (_, index) => fat.length + index);
  for (const sector of sectors) fat[sector] = mark;
  return sectors;
}

function tableOf(sectors: number[], slots: number): Buffer {
  const table = Buffer.alloc(slots * 4);
  for (let slot = 0; slot < slots; slot += 1) table.writeUInt32LE(sectors[slot] ?? NONE, slot * 4);
  return table;
}
