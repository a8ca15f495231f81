import { requireNativeModule } from 'expo';
import { File, Paths } from 'expo-file-system';
import { NativeModules } from 'react-native';
import { createFileService } from '../files/fileService';
import {
  buildAttachment,
  createPickedFile,
  downloadText,
  filesOnDisk,
  resetFileSystem,
} from './support/fileSystem';

const files = createFileService({ maxSavedBytes: 1000 });
const viewer = NativeModules.RNDocumentViewer;
const sharing = requireNativeModule('ExpoSharing');

beforeEach(() => {
  resetFileSystem();
  viewer.viewDocument = jest.fn();
  sharing.shareAsync = jest.fn();
});

describe('opening', () => {
  const downloadRules = () =>
    downloadText(files, '%PDF', { name: 'Rules 1/2.pdf', mime: 'application/pdf' });

  it('hands the copy to the system viewer with its type and real name', async () => {
    const { uri, attachment } = await downloadRules();

    await files.open(uri, attachment);

    expect(viewer.viewDocument.mock.calls[0].slice(0, 4)).toEqual([
      uri,
      'read',
      'application/pdf',
      'Rules 1/2.pdf',
    ]);
  });

  it('raises no share sheet when there is a viewer', async () => {
    const { uri, attachment } = await downloadRules();

    await files.open(uri, attachment);

    expect(sharing.shareAsync).not.toHaveBeenCalled();
  });

  it('raises the share sheet when no viewer is installed', async () => {
    const { uri, attachment } = await downloadRules();
    viewer.viewDocument.mockRejectedValue(
      Object.assign(new Error(), { code: 'UNABLE_TO_OPEN_FILE_TYPE' }),
    );

    await files.open(uri, attachment);

    expect(sharing.shareAsync).toHaveBeenCalledWith(uri, {
      mimeType: 'application/pdf',
      dialogTitle: 'Rules 1/2.pdf',
    });
  });

  it('passes on any other failure of the viewer', async () => {
    const { uri, attachment } = await downloadRules();
    viewer.viewDocument.mockRejectedValue(Object.assign(new Error(), { code: 'NULL_PRESENTER' }));

    await expect(files.open(uri, attachment)).rejects.toMatchObject({ code: 'NULL_PRESENTER' });
  });
});

describe('sending', () => {
  it('keeps a file through a purge of the cache', async () => {
    await files.keep(createPickedFile('Rota'), 'message');

    Paths.cache.delete();

    expect(await new File(files.keptUri('message')).text()).toBe('Rota');
  });

  it('leaves no copy of a discarded file', async () => {
    await files.keep(createPickedFile('Rota'), 'message');

    await files.discard('message');

    expect(filesOnDisk()).toEqual([]);
  });

  it('does not mind discarding a file that is already gone', async () => {
    await expect(files.discard('message')).resolves.toBeUndefined();
  });

  it('gives the multipart part a type, without which Android fails it', async () => {
    const form = { append: jest.fn() };

    await files.appendTo(form, 'file:///rota', 'text/plain');

    expect(form.append).toHaveBeenCalledWith('file', {
      uri: 'file:///rota',
      name: 'upload',
      type: 'text/plain',
    });
  });
});

describe('a saved copy', () => {
  it('of a sent file outlives the file that waited to be sent', async () => {
    const attachment = buildAttachment();
    await files.keep(createPickedFile('Rota'), 'message');

    await files.saveKept('message', attachment);
    await files.discard('message');

    expect(await new File(await files.findSaved(attachment)).text()).toBe('Rota');
  });

  it('that was opened before sending goes with the discarded file', async () => {
    await files.keep(createPickedFile('Rota'), 'message');
    await files.saveKept('message', buildAttachment({ key: 'message' }));

    await files.discard('message');

    expect(filesOnDisk()).toEqual([]);
  });

  it('is listed by its key', async () => {
    const { attachment } = await downloadText(files, 'Rota');

    expect(await files.listSaved()).toEqual([attachment.key]);
  });

  it('is removed by its key', async () => {
    const { attachment } = await downloadText(files, 'Rota');

    await files.removeSaved(attachment.key);

    expect(filesOnDisk()).toEqual([]);
  });
});

it('lists no saved copies on a new phone', async () => {
  expect(await files.listSaved()).toEqual([]);
});

it('clears picked, kept and downloaded files', async () => {
  createPickedFile('picked');
  await files.keep(createPickedFile('kept'), 'message');
  await downloadText(files, 'downloaded');

  await files.clear();

  expect(filesOnDisk()).toEqual([]);
});
