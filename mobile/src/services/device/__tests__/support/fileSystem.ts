/** Expo's own in-memory file system, with downloads that a test scripts. */
import { randomUUID } from 'node:crypto';
import { NativeModule, requireNativeModule } from 'expo';
import { Directory, File, Paths } from 'expo-file-system';

export const nativeFiles = requireNativeModule('FileSystem');

export function resetFileSystem() {
  nativeFiles.__resetMockFileSystem();
  nativeFiles.addListener = NativeModule.prototype.addListener;
  nativeFiles.availableDiskSpace = 1_000_000;
}

export function buildAttachment(overrides = {}) {
  return { key: randomUUID(), name: 'notes.txt', mime: 'text/plain', sizeBytes: 10, ...overrides };
}

export function buildDownload(overrides = {}) {
  return {
    url: 'https://api.example.com/files/key',
    headers: {},
    onProgress: () => {},
    signal: new AbortController().signal,
    ...overrides,
  };
}

/** `respond` gets a function that delivers part of the body, straight to disk as Android does. */
export function serveDownloads(respond) {
  nativeFiles.downloadFileAsync = jest.fn((_url, target, _options, uuid) => {
    function deliver(text) {
      target.write(text, { append: true });
      const data = { bytesWritten: target.size, totalBytes: -1 };
      nativeFiles.emit('downloadProgress', { uuid, data });
    }
    return new Promise((resolve, reject) => {
      nativeFiles.cancelDownloadAsync = () => reject(new Error('Canceled'));
      respond(deliver).then(() => resolve(target.uri), reject);
    });
  });
}

export async function downloadText(files, text, overrides = {}) {
  const attachment = buildAttachment({ sizeBytes: text.length, ...overrides });
  serveDownloads(async (deliver) => deliver(text));
  return { attachment, uri: await files.download(attachment, buildDownload()) };
}

export function createPickedFile(text) {
  const file = new File(Paths.cache, 'DocumentPicker', `${randomUUID()}.txt`);
  file.create({ intermediates: true });
  file.write(text);
  return file.uri;
}

export function filesOnDisk(folders = [Paths.cache, Paths.document]) {
  return folders
    .flatMap((folder) => folder.list())
    .flatMap((entry) => (entry instanceof Directory ? filesOnDisk([entry]) : [entry.uri]));
}
