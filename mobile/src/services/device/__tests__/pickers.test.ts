import { FILE_TYPES } from '@stoopside/contract';
import { requireNativeModule } from 'expo';
import { Keyboard } from 'react-native';
import { pickDocuments } from '../documentPicker';
import { createFileService } from '../files/fileService';
import { pickPhoto } from '../photoPicker';
import { createPickedFile } from './support/fileSystem';

describe('picking documents', () => {
  const picker = requireNativeModule('ExpoDocumentPicker');

  function userPicks(assets) {
    picker.getDocumentAsync = jest.fn(async () => ({ canceled: assets === null, assets }));
  }

  it('asks for copies of several files of the allowed types', async () => {
    userPicks([]);

    await pickDocuments();

    expect(picker.getDocumentAsync.mock.calls[0][0]).toMatchObject({
      type: Object.values(FILE_TYPES).map(({ mime }) => mime),
      multiple: true,
      copyToCacheDirectory: true,
    });
  });

  it('dismisses the keyboard before the picker opens', async () => {
    const dismiss = jest.spyOn(Keyboard, 'dismiss');
    userPicks([]);

    await pickDocuments();

    expect(dismiss.mock.invocationCallOrder[0]).toBeLessThan(
      picker.getDocumentAsync.mock.invocationCallOrder[0],
    );
  });

  it('gives nothing for a cancelled pick', async () => {
    userPicks(null);

    expect(await pickDocuments()).toEqual([]);
  });

  it('gives a copy that can be measured for a pick with no size or MIME type', async () => {
    userPicks([{ uri: createPickedFile('Rota'), name: 'rota.txt' }]);

    const [picked] = await pickDocuments();

    expect(await createFileService({ maxSavedBytes: 0 }).sizeOf(picked.uri)).toBe(4);
  });

  it.each([
    ['House rules', 'application/pdf', 'House rules.pdf'],
    ['Minutes 12.03', 'application/msword', 'Minutes 12.03.doc'],
    ['Letter to J.Smith', 'application/pdf', 'Letter to J.Smith.pdf'],
    ['Lease.v2', 'application/pdf', 'Lease.v2.pdf'],
    ['House rules', 'application/octet-stream', 'House rules'],
    ['House rules', undefined, 'House rules'],
    ['Rota.XLSX', 'application/vnd.ms-excel', 'Rota.XLSX'],
    ['server.log', 'text/plain', 'server.log'],
  ])('names "%s" of type %s "%s"', async (name, mimeType, expected) => {
    userPicks([{ uri: 'file:///copy', name, mimeType }]);

    expect(await pickDocuments()).toEqual([{ uri: 'file:///copy', name: expected }]);
  });
});

describe('picking a photo', () => {
  const picker = requireNativeModule('ExponentImagePicker');
  let editor;

  beforeEach(() => {
    picker.launchImageLibraryAsync = async () => ({
      canceled: false,
      assets: [{ uri: 'file:///original.heic' }],
    });
    const image = { saveAsync: async ({ format }) => ({ uri: `file:///edited.${format}` }) };
    editor = { resize: jest.fn().mockReturnThis(), renderAsync: async () => image };
    requireNativeModule('ExpoImageManipulator').manipulate = () => editor;
  });

  it('gives a newly encoded JPEG in place of the original', async () => {
    expect(await pickPhoto()).toBe('file:///edited.jpeg');
  });

  it('makes the photo small', async () => {
    await pickPhoto();

    expect(editor.resize).toHaveBeenCalledWith({ width: 512 });
  });

  it('gives null for a cancelled pick', async () => {
    picker.launchImageLibraryAsync = async () => ({ canceled: true, assets: null });

    expect(await pickPhoto()).toBeNull();
  });
});
