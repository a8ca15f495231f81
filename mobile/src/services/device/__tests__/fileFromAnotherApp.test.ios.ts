import { requireNativeModule } from 'expo';
import { File, Paths } from 'expo-file-system';
import { Linking } from 'react-native';
import { createFileService } from '../files/fileService';
import { filesOnDisk, resetFileSystem } from './support/fileSystem';

const files = createFileService({ maxSavedBytes: 1000 });
const linking = requireNativeModule('ExpoLinking');

beforeEach(() => {
  resetFileSystem();
  linking.getLinkingURL = () => null;
});

function putInInbox(name) {
  const file = new File(`${Paths.document.uri}/Inbox/${encodeURIComponent(name)}`);
  file.create({ intermediates: true });
  return file.uri;
}

function openLink(url) {
  const [, listener] = Linking.addEventListener.mock.lastCall;
  listener({ url });
}

function watch() {
  const documents = [];
  files.watchIncoming((document) => documents.push(document));
  return documents;
}

it('reports the document that launched the app, by its real name', () => {
  const uri = putInInbox('Café 100%.pdf');
  linking.getLinkingURL = () => uri;

  expect(watch()).toMatchObject([{ uri, name: 'Café 100%.pdf' }]);
});

it('reports a document that is opened in the running app', () => {
  const documents = watch();

  openLink(putInInbox('Rules.pdf'));

  expect(documents).toMatchObject([{ name: 'Rules.pdf' }]);
});

it.each(['https://stoopside.example/h/1', 'file:///Inbox/taken-already.pdf'])(
  'ignores %s',
  (url) => {
    linking.getLinkingURL = () => url;

    expect(watch()).toEqual([]);
  },
);

it('keeps a waiting document through the wipe of a signed-out start', async () => {
  const uri = putInInbox('Rules.pdf');

  await files.clear();

  expect(filesOnDisk()).toEqual([uri]);
});

it("deletes the system's copy once it is released", () => {
  const documents = watch();
  openLink(putInInbox('Photos.zip'));

  documents[0].release();

  expect(filesOnDisk()).toEqual([]);
});
