import { requireNativeModule } from 'expo';
import { File, Paths } from 'expo-file-system';
import { Linking } from 'react-native';
import { useShownToast } from '../../../core/toasts';
import { createFileService } from '../files/fileService';
import { resetFileSystem } from './support/fileSystem';

const files = createFileService({ maxSavedBytes: 1000 });
const sharing = requireNativeModule('ExpoSharing');

const RULES = {
  value: 'content://mail/attachments/1',
  mimeType: 'application/pdf',
  contentUri: `${Paths.cache.uri}/expo-sharing/1/House%20rules`,
  originalName: 'House rules',
};

function share(...payloads) {
  sharing.getSharedPayloads = () => payloads;
  sharing.getResolvedSharedPayloadsAsync = jest.fn(async () => payloads);
  sharing.clearSharedPayloads = () => share();
}

function nextDocument() {
  return new Promise((resolve) => files.watchIncoming(resolve));
}

beforeEach(() => {
  resetFileSystem();
  new File(RULES.contentUri).create({ intermediates: true });
  requireNativeModule('ExpoLinking').getLinkingURL = () => null;
  share();
});

it('reports the share that launched the app, with the extension that its type implies', async () => {
  share(RULES);

  expect(await nextDocument()).toMatchObject({ uri: RULES.contentUri, name: 'House rules.pdf' });
});

it('reports a share to the running app', async () => {
  const document = nextDocument();

  share(RULES);
  Linking.addEventListener.mock.lastCall[1]({ url: 'stoopside://expo-sharing' });

  expect(await document).toMatchObject({ uri: RULES.contentUri });
});

it('clears the share only when the document is released', async () => {
  share(RULES);
  const document = await nextDocument();
  expect(sharing.getSharedPayloads()).toEqual([RULES]);

  document.release();

  expect(sharing.getSharedPayloads()).toEqual([]);
});

it('says so when the share could not be copied', async () => {
  share({ ...RULES, contentUri: `${RULES.contentUri}-missing` });

  files.watchIncoming(() => {});

  const { toast } = await new Promise((resolve) => useShownToast.subscribe(resolve));
  expect(toast.message).toMatch(/couldn't be read/);
});

it('does not resolve a shared web address, which would fetch it', () => {
  share({ value: 'https://example.com', mimeType: 'text/plain' });

  files.watchIncoming(() => {});

  expect(sharing.getResolvedSharedPayloadsAsync).not.toHaveBeenCalled();
});
