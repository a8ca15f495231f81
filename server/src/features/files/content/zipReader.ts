import { Readable } from 'node:stream';
import { fromRandomAccessReaderPromise, RandomAccessReader, type ZipFile } from 'yauzl';
import { readRange, type OpenFile } from './openFile';

const WINDOW_BYTES = 64 * 1024;
const END_SIGNATURE = Buffer.from('504b0506', 'hex');
const END_RECORD_BYTES = 22;
const COMMENT_LENGTH_AT = 20;
const END_WITHIN_BYTES = 128 * 1024;

export async function openZip(file: OpenFile): Promise<ZipFile> {
  return fromRandomAccessReaderPromise(new ZipReader(file), await findZipEnd(file), {
    autoClose: false,
    // Decoding also refuses names that are unsafe to unpack, and nothing is unpacked here.
    decodeStrings: false,
  });
}

/** Download pages often add a line break or a page of HTML after a zip, which yauzl refuses. */
async function findZipEnd(file: OpenFile): Promise<number> {
  const tailStart = Math.max(0, file.sizeBytes - END_WITHIN_BYTES);
  const tail = await readRange(file, tailStart, END_WITHIN_BYTES);
  const recordAt = tail.lastIndexOf(END_SIGNATURE, -END_RECORD_BYTES);
  if (recordAt === -1) throw new Error('The zip has no end record.');
  return tailStart + recordAt + END_RECORD_BYTES + tail.readUInt16LE(recordAt + COMMENT_LENGTH_AT);
}

/**
 * Feeds an open file to yauzl. Its own file reader hands a damaged zip64 offset straight to
 * `fs.read`, which then throws where nothing can catch it, and it reads the disk twice per entry.
 */
class ZipReader extends RandomAccessReader {
  private window: Buffer = Buffer.alloc(0);
  private windowStart = 0;

  constructor(private readonly file: OpenFile) {
    super();
  }

  override read(
    target: Buffer,
    offset: number,
    length: number,
    position: number,
    done: (error: Error | null) => void,
  ): void {
    this.readExactly(position, length)
      .then((bytes) => bytes.copy(target, offset))
      .then(() => done(null), done);
  }

  override _readStreamForRange(start: number, end: number): Readable {
    return Readable.from(this.readChunks(start, end), { objectMode: false });
  }

  private async *readChunks(start: number, end: number): AsyncGenerator<Buffer> {
    for (let position = start; position < end; position += WINDOW_BYTES) {
      yield await this.readExactly(position, Math.min(WINDOW_BYTES, end - position));
    }
  }

  private async readExactly(position: number, length: number): Promise<Buffer> {
    const end = position + length;
    if (end > this.file.sizeBytes) throw new RangeError('The zip points past its own end.');
    if (position < this.windowStart || end > this.windowStart + this.window.length) {
      this.window = await readRange(this.file, position, Math.max(length, WINDOW_BYTES));
      this.windowStart = position;
    }
    return this.window.subarray(position - this.windowStart, end - this.windowStart);
  }
}
