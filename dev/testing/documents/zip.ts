import { crc32, deflateRawSync } from 'node:zlib';

const LOCAL_HEADER = 0x04034b50;
const DIRECTORY_RECORD = 0x02014b50;
const DIRECTORY_END = 0x06054b50;
const VERSION = 20;
const UTF8_NAMES = 0x0800;
const DEFLATE = 8;
const FIRST_OF_JANUARY_1980 = 0x21;

/** A zip of these entries by name, deflated, in the order given. */
export function buildZip(entries: Record<string, string | Buffer>): Buffer {
  const files: Buffer[] = [];
  const records: Buffer[] = [];
  let offset = 0;
  for (const [path, content] of Object.entries(entries)) {
    const name = Buffer.from(path);
    const deflated = deflateRawSync(content);
    const description = describeEntry(name, content, deflated);
    const file = Buffer.concat([localHeader(description), name, deflated]);
    files.push(file);
    records.push(directoryRecord(description, offset), name);
    offset += file.length;
  }
  const directory = Buffer.concat(records);
  return Buffer.concat([...files, directory, directoryEnd(files.length, directory.length, offset)]);
}

/** The fields that an entry's local header and its directory record share. */
function describeEntry(name: Buffer, content: string | Buffer, deflated: Buffer): Buffer {
  const fields = Buffer.alloc(26);
  fields.writeUInt16LE(VERSION, 0);
  fields.writeUInt16LE(UTF8_NAMES, 2);
  fields.writeUInt16LE(DEFLATE, 4);
  fields.writeUInt16LE(FIRST_OF_JANUARY_1980, 8);
  fields.writeUInt32LE(crc32(content), 10);
  fields.writeUInt32LE(deflated.length, 14);
  fields.writeUInt32LE(Buffer.byteLength(content), 18);
  fields.writeUInt16LE(name.length, 22);
  return fields;
}

function localHeader(description: Buffer): Buffer {
  const header = Buffer.alloc(30);
  header.writeUInt32LE(LOCAL_HEADER, 0);
  description.copy(header, 4);
  return header;
}

function directoryRecord(description: Buffer, fileOffset: number): Buffer {
  const record = Buffer.alloc(46);
  record.writeUInt32LE(DIRECTORY_RECORD, 0);
  record.writeUInt16LE(VERSION, 4);
  description.copy(record, 6);
  record.writeUInt32LE(fileOffset, 42);
  return record;
}

function directoryEnd(entryCount: number, directoryBytes: number, directoryOffset: number): Buffer {
  const end = Buffer.alloc(22);
  end.writeUInt32LE(DIRECTORY_END, 0);
  end.writeUInt16LE(entryCount, 8);
  end.writeUInt16LE(entryCount, 10);
  end.writeUInt32LE(directoryBytes, 12);
  end.writeUInt32LE(directoryOffset, 16);
  return end;
}
