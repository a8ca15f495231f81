import fs from 'node:fs';
import { syncBuiltinESMExports } from 'node:module';
import { createDirectChat } from '@stoopside/dev/testing';
import {
  downloadStatus,
  sendDocument,
  uploadDocument,
} from '@stoopside/dev/testing/factories/files';
import { useTestServer } from '@stoopside/dev/testing/vitest';
import { levels } from 'pino';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { listStoredFiles } from '../../../__tests__/storage';

const server = await useTestServer();
const { first: user, chatId } = await createDirectChat();

beforeEach(() => {
  server.logLines.length = 0;
});

/** Filling a real disk needs a mount, and so root. Node's own calls answer as they would on one. */
function fillDisk() {
  const noSpace = Object.assign(new Error('no space left on device'), { code: 'ENOSPC' });
  vi.spyOn(fs, 'write').mockImplementation((...parts) => process.nextTick(parts.at(-1), noSpace));
  vi.spyOn(fs, 'writev').mockImplementation((...parts) => process.nextTick(parts.at(-1), noSpace));
  vi.spyOn(fs.promises, 'statfs').mockResolvedValue({ bavail: 0, bsize: 4096 });
  syncBuiltinESMExports();
}

function freeDisk() {
  vi.restoreAllMocks();
  syncBuiltinESMExports();
}

describe('on a full disk', () => {
  beforeEach(fillDisk);
  afterEach(freeDisk);

  it('an upload gets a 503 that says so', async () => {
    await expect(uploadDocument(user)).rejects.toMatchObject({
      status: 503,
      message: expect.stringContaining('disk is full'),
    });
  });

  it('the log names the cause', async () => {
    await Promise.allSettled([uploadDocument(user)]);

    expect(server.logLines.join()).toContain('FILES_DIR is full');
  });

  it('a failed upload leaves nothing', async () => {
    const before = await listStoredFiles();

    await Promise.allSettled([uploadDocument(user)]);

    expect(await listStoredFiles()).toEqual(before);
  });

  it('/health names the cause, with a 200', async () => {
    const response = await fetch(`${server.url}/health`);

    expect([response.status, await response.text()]).toEqual([
      200,
      expect.stringMatching(/disk .* full/),
    ]);
  });

  it('text still flows', async () => {
    expect(await user.say(chatId, 'Hello')).toMatchObject({ text: 'Hello' });
  });

  it('uploads work again once there is room', async () => {
    await Promise.allSettled([uploadDocument(user)]);

    freeDisk();

    expect(await downloadStatus(user, await uploadDocument(user))).toBe(200);
  });
});

describe('a file whose bytes are missing', () => {
  async function loseBytes() {
    const { attachment } = await sendDocument(user, chatId);
    await server.context.files.remove('documents', attachment.key);
    return attachment;
  }

  it('is a 404', async () => {
    expect(await downloadStatus(user, await loseBytes())).toBe(404);
  });

  it('is named in an error in the log', async () => {
    const attachment = await loseBytes();

    await downloadStatus(user, attachment);

    expect(server.logLines.map((line) => JSON.parse(line))).toContainEqual(
      expect.objectContaining({
        level: levels.values.error,
        path: expect.stringContaining(attachment.key),
      }),
    );
  });
});
