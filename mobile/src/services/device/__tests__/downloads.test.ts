import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import { createFileService } from '../files/fileService';
import {
  buildAttachment,
  buildDownload,
  downloadText,
  filesOnDisk,
  nativeFiles,
  resetFileSystem,
  serveDownloads,
} from './support/fileSystem';

const files = createFileService({ maxSavedBytes: 25 });

beforeEach(resetFileSystem);
afterEach(() => jest.useRealTimers());

function serveHalfThenNothing() {
  serveDownloads((deliver) => new Promise(() => deliver('12345')));
}

function failWith(message) {
  serveDownloads(() => Promise.reject(new Error(message)));
}

function refuseWith(status) {
  const words = Platform.select({ ios: 'response has status', android: 'response has status:' });
  failWith(`Unable to download a file: ${words} ${status}`);
}

it('finds a downloaded file again', async () => {
  const { attachment } = await downloadText(files, 'No parties');

  expect(await new File(await files.findSaved(attachment)).text()).toBe('No parties');
});

it('sends the given headers', async () => {
  const headers = { Authorization: 'Bearer token' };
  serveDownloads(async (deliver) => deliver('1234567890'));

  await files.download(buildAttachment(), buildDownload({ headers }));

  expect(nativeFiles.downloadFileAsync.mock.calls[0][2]).toMatchObject({ headers });
});

it('reports progress, even when the reply states no length', async () => {
  const onProgress = jest.fn();
  serveDownloads(async (deliver) => ['1234', '567890'].forEach(deliver));

  await files.download(buildAttachment({ sizeBytes: 10 }), buildDownload({ onProgress }));

  expect(onProgress.mock.calls.slice(0, 2)).toEqual([[0.4], [1]]);
});

it('offers no saved copy while the download is under way', async () => {
  jest.useFakeTimers();
  const attachment = buildAttachment();
  serveHalfThenNothing();

  files.download(attachment, buildDownload());

  expect(await files.findSaved(attachment)).toBeNull();
});

describe('a download cut short', () => {
  it('says that it did not finish', async () => {
    await expect(downloadText(files, '12345', { sizeBytes: 10 })).rejects.toThrow('didn’t finish');
  });

  it('leaves nothing behind', async () => {
    await downloadText(files, '12345', { sizeBytes: 10 }).catch(() => {});

    expect(filesOnDisk()).toEqual([]);
  });
});

describe('a cancelled download', () => {
  function cancelHalfway() {
    const controller = new AbortController();
    serveHalfThenNothing();
    const result = files.download(buildAttachment(), buildDownload({ signal: controller.signal }));
    controller.abort();
    return result;
  }

  it('rejects as aborted', async () => {
    await expect(cancelHalfway()).rejects.toMatchObject({ name: 'AbortError' });
  });

  it('leaves nothing behind', async () => {
    await cancelHalfway().catch(() => {});

    expect(filesOnDisk()).toEqual([]);
  });
});

it('gives up after 30 seconds without progress', async () => {
  jest.useFakeTimers();
  serveHalfThenNothing();
  const result = files.download(buildAttachment(), buildDownload());

  jest.advanceTimersByTime(30_000);

  await expect(result).rejects.toThrow('didn’t finish');
});

it('lets a slow download take as long as it needs', async () => {
  jest.useFakeTimers();
  serveDownloads(async (deliver) => {
    for (const byte of '1234567890') {
      jest.advanceTimersByTime(20_000);
      deliver(byte);
    }
  });

  await expect(files.download(buildAttachment(), buildDownload())).resolves.toMatch('notes.txt');
});

it.each([403, 404])('says that the file is no longer available after a %i', async (status) => {
  refuseWith(status);

  await expect(files.download(buildAttachment(), buildDownload())).rejects.toThrow(
    'no longer available',
  );
});

it('suggests trying again after a server error', async () => {
  refuseWith(503);

  await expect(files.download(buildAttachment(), buildDownload())).rejects.toThrow('try again');
});

it('says so when the phone is full', async () => {
  nativeFiles.availableDiskSpace = 0;
  failWith('write failed: ENOSPC');

  await expect(files.download(buildAttachment(), buildDownload())).rejects.toThrow('enough space');
});

it('drops only the oldest copy when saved copies pass their limit', async () => {
  await downloadText(files, 'first copy');
  const second = await downloadText(files, 'other copy');
  const third = await downloadText(files, 'third copy');

  expect(filesOnDisk()).toEqual([second.uri, third.uri]);
});
