/** Documents from other apps: "Open in" on iOS, and Share on Android. */
import { File } from 'expo-file-system';
import { addEventListener, getLinkingURL } from 'expo-linking';
import {
  clearSharedPayloads,
  getResolvedSharedPayloadsAsync,
  getSharedPayloads,
} from 'expo-sharing';
import { Platform } from 'react-native';
import { showToast } from '../../../core/toasts';
import { t } from '../../../i18n';
import { nameWithExtension } from '../documentPicker';
import { deleteIfPresent } from './folders';
import type { IncomingDocument } from './types';

/** iOS copies the document into the app's own folders, and opens the copy's address as a link. */
function findOpenedDocument(url: string | null): IncomingDocument | null {
  const file = url?.startsWith('file:') ? new File(url) : null;
  if (!file?.exists) return null;
  return { uri: file.uri, name: file.name, release: () => deleteIfPresent(file) };
}

async function findSharedDocument(): Promise<IncomingDocument | null> {
  // Resolving a shared web address would fetch it.
  const [shared] = getSharedPayloads();
  if (!shared?.value.startsWith('content:')) return null;

  const [copy] = await getResolvedSharedPayloadsAsync();
  // The library gives an address even if its copy failed, as with a cloud drive while offline.
  if (!copy?.contentUri || !new File(copy.contentUri).exists) throw new Error('Nothing was copied');
  const name = nameWithExtension(copy.originalName ?? '', copy.mimeType);
  return { uri: copy.contentUri, name, release: clearSharedPayloads };
}

export function watchIncoming(listener: (document: IncomingDocument) => void): () => void {
  async function check(url: string | null): Promise<void> {
    try {
      const document =
        Platform.OS === 'android' ? await findSharedDocument() : findOpenedDocument(url);
      if (document) listener(document);
    } catch {
      // Otherwise each later link would find the same share.
      if (Platform.OS === 'android') clearSharedPayloads();
      showToast({ tone: 'danger', message: t('files.notReceived') });
    }
  }

  void check(getLinkingURL());
  // expo-sharing announces a share to a running app as a link too.
  const links = addEventListener('url', ({ url }) => void check(url));
  return () => links.remove();
}
