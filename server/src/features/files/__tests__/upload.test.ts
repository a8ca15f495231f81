import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import { connect } from 'node:net';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { DAY_MS, FILE_EXTENSIONS, FILE_TYPES, MINUTE_MS } from '@stoopside/contract';
import {
  buildDocument,
  buildPdfOfSize,
  createDirectChat,
  createUser,
  fileForm,
  type TestUser,
} from '@stoopside/dev/testing';
import { useTestServer } from '@stoopside/dev/testing/vitest';
import { beforeEach, describe, expect, it } from 'vitest';
import { dumpDatabase, listStoredFiles } from '../../../__tests__/storage';
import { beginUpload } from './slowUpload';

const server = await useTestServer();

const LIMIT = 26_214_400;
const NOTES = Buffer.from('Bins on Monday');
const POLLING = { timeout: 20_000 };

let user: TestUser;
let filesBefore: string[];
beforeEach(async () => {
  user = await createUser();
  filesBefore = await listStoredFiles();
});

describe('an upload', () => {
  it.each(FILE_EXTENSIONS)('can be a %s', async (extension) => {
    const content = buildDocument(extension);

    expect(await user.upload(`Rules.${extension}`, content)).toEqual({
      key: expect.any(String),
      name: `Rules.${extension}`,
      mime: FILE_TYPES[extension].mime,
      sizeBytes: content.length,
    });
  });

  it("gets its type from the server's findings, not from the phone's claim", async () => {
    const form = new FormData();
    form.append('file', new Blob([buildDocument('pdf')], { type: 'text/html' }), 'RULES.Pdf');

    expect(await user.call('POST', '/files', form)).toMatchObject({ mime: 'application/pdf' });
  });

  it('gets its true extension and type when it is a docx named .doc', async () => {
    expect(await user.upload('Minutes.DOC', buildDocument('docx'))).toMatchObject({
      name: 'Minutes.docx',
      mime: FILE_TYPES.docx.mime,
    });
  });

  it('loses a character that would show its name reversed', async () => {
    expect(await user.upload('Rules\u202efdp.txt', NOTES)).toMatchObject({ name: 'Rulesfdp.txt' });
  });

  it('can be 26,214,400 bytes', async () => {
    expect(await user.upload('Plan.pdf', buildPdfOfSize(LIMIT))).toMatchObject({
      sizeBytes: LIMIT,
    });
  });

  it.each([
    ['Plan.pdf', 413, 'is larger than 25 MB', () => buildPdfOfSize(LIMIT + 1)],
    ['Photos.zip', 415, 'is not a type that can be sent', () => buildDocument('docx')],
    ['Rules.pdf.exe', 415, 'is not a type that can be sent', () => buildDocument('pdf')],
    ['pdf', 415, 'is not a type that can be sent', () => buildDocument('pdf')],
    ['Sheet.docx', 415, 'is damaged, or is not the type', () => buildDocument('xlsx')],
    ['Blank.txt', 415, 'is empty', () => Buffer.alloc(0)],
  ])('of %s gets a %i that says it %s, and leaves nothing', async (name, status, cause, build) => {
    await expect(user.upload(name, build())).rejects.toMatchObject({
      status,
      message: expect.stringContaining(`“${name}” ${cause}`),
    });
    expect(await listStoredFiles()).toEqual(filesBefore);
  });

  it('is refused as soon as it passes the limit, while the client is still sending', async () => {
    const upload = beginUpload(user, 'Endless.txt');

    upload.write(Buffer.alloc(LIMIT + 1, 'a'));

    const [reply] = await once(upload, 'response');
    upload.destroy();
    expect(reply.statusCode).toBe(413);
  });

  it('gets its refusal to a client that reads only after sending it all, as proxies do', async () => {
    const form = new Response(fileForm('Huge.txt', Buffer.alloc(2 * LIMIT, 'a')));
    const body = Buffer.from(await form.arrayBuffer());
    const client = connect({ host: '127.0.0.1', port: Number(new URL(server.url).port) });
    client.write(
      `POST /files HTTP/1.0\r\nAuthorization: Bearer ${user.token}\r\n` +
        `Content-Type: ${form.headers.get('Content-Type')}\r\nContent-Length: ${body.length}\r\n\r\n`,
    );

    client.write(body.subarray(0, LIMIT + 1024));
    await once(client, 'readable');
    client.write(body.subarray(LIMIT + 1024));
    await once(client, 'drain');

    expect(await text(client)).toMatch(/^HTTP\/1.1 413 .*larger than 25 MB/s);
  });

  it('leaves nothing when the client hangs up', async () => {
    const upload = beginUpload(user, 'Half.txt');
    upload.write(NOTES);
    await expect.poll(listStoredFiles, POLLING).toHaveLength(filesBefore.length + 1);

    upload.destroy();

    await expect.poll(listStoredFiles, POLLING).toEqual(filesBefore);
  });

  it('is refused when its form ends too early, and leaves nothing', async () => {
    const [reply] = await once(beginUpload(user, 'Half.txt').end(NOTES), 'response');

    expect(reply.statusCode).toBe(400);
    expect(await listStoredFiles()).toEqual(filesBefore);
  });

  it.each([
    ['no file', []],
    ['a file in another field', ['document']],
    ['two files', ['file', 'file']],
  ])('is refused with %s, and leaves nothing', async (_kind, fields) => {
    const form = new FormData();
    form.append('name', 'notes.txt');
    for (const field of fields) form.append(field, new Blob([NOTES]), 'notes.txt');

    await expect(user.call('POST', '/files', form)).rejects.toMatchObject({
      status: 400,
      fields: { file: expect.any(String) },
    });
    expect(await listStoredFiles()).toEqual(filesBefore);
  });

  it('is refused with a name of 256 characters', async () => {
    await expect(user.upload(`${'a'.repeat(252)}.txt`, NOTES)).rejects.toMatchObject({
      status: 400,
      fields: { name: expect.any(String) },
    });
  });

  it('is refused when it is no form', async () => {
    await expect(user.call('POST', '/files', { file: 'notes' })).rejects.toMatchObject({
      status: 400,
    });
  });

  it('is refused when it is the 201st in an hour', async () => {
    for (let spent = 0; spent < 199; spent += 1) {
      await server.context.limits.spend('uploads', user.id);
    }
    await user.upload('notes.txt', NOTES);

    await expect(user.upload('notes.txt', NOTES)).rejects.toMatchObject({ status: 429 });
  });
});

describe('with one of the daily 500 MB left', () => {
  const MB = 1024 * 1024;

  beforeEach(() => server.context.limits.spend('uploadedKilobytes', user.id, 499 * 1024));

  it('a file of 1 MB is stored', async () => {
    expect(await user.upload('Plan.pdf', buildPdfOfSize(MB))).toMatchObject({ sizeBytes: MB });
  });

  it('one byte more is refused, with when to try again', async () => {
    await expect(user.upload('Plan.pdf', buildPdfOfSize(MB + 1))).rejects.toMatchObject({
      status: 429,
      message: expect.stringMatching(/500 MB a day\. Try again in 24 hours/),
    });
  });

  it('a larger file is refused before its bytes are sent', async () => {
    const upload = beginUpload(user, 'Plan.pdf', { 'Content-Length': 2 * MB });

    const [reply] = await once(upload, 'response');
    upload.destroy();
    expect(reply.statusCode).toBe(429);
  });

  it('a small file still fits after a large one was refused', async () => {
    await user.fetch('POST', '/files', fileForm('Plan.pdf', buildPdfOfSize(MB + 1)));

    expect(await user.upload('notes.txt', NOTES)).toMatchObject({ name: 'notes.txt' });
  });

  it('a copy does not count', async () => {
    const { key } = await user.upload('Plan.pdf', buildPdfOfSize(MB));

    expect(await user.call('POST', `/files/${key}/copy`)).toMatchObject({ sizeBytes: MB });
  });
});

describe('the daily sweep', () => {
  async function sweepAfter(ms: number) {
    server.clock.advance(ms);
    await server.runJobs();
  }

  it('keeps an unsent file for a day', async () => {
    const { key } = await user.upload('notes.txt', NOTES);

    await sweepAfter(DAY_MS - MINUTE_MS);

    expect((await user.fetch('GET', `/files/${key}`)).status).toBe(200);
  });

  it('then removes its bytes and its record', async () => {
    const { key } = await user.upload('notes.txt', NOTES);

    await sweepAfter(DAY_MS);

    expect(await listStoredFiles()).not.toContain(key);
    expect(await dumpDatabase()).not.toContain(key);
  });

  it('keeps a file that was sent', async () => {
    const { first, second, chatId } = await createDirectChat();
    const file = await first.upload('notes.txt', NOTES);
    await first.say(chatId, file);

    await sweepAfter(2 * DAY_MS);

    expect((await second.fetch('GET', `/files/${file.key}`)).status).toBe(200);
  });

  it('removes what a killed process had half received', async () => {
    await writeFile(join(server.filesDir, 'incoming', 'half'), NOTES);

    await sweepAfter(DAY_MS + MINUTE_MS);

    expect(await listStoredFiles()).not.toContain('half');
  });
});
