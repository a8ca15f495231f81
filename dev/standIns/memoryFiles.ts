import type { Attachment } from '@stoopside/contract';
import { t } from '../../mobile/src/i18n';
import type {
  Download,
  FileService,
  IncomingDocument,
} from '../../mobile/src/services/device/files/types';

export interface HandedFile {
  to: 'viewer' | 'shareSheet';
  name: string;
  content: Blob;
}

const SAVED = 'saved/';

/** Files in memory, where there is no phone: in the browser preview and in tests. */
export class MemoryFiles implements FileService {
  /** Kept files by their id, and saved copies by `saved/` and their key. */
  readonly held = new Map<string, Blob>();

  /** Set while the app listens for documents from other apps. */
  handIn?: (document: IncomingDocument) => void;

  constructor(private readonly onHandOver: (file: HandedFile) => void) {}

  /** A picked file has an address. A kept or saved one that has gone is empty. */
  protected async read(uri: string): Promise<Blob> {
    if (/^(blob|data):/.test(uri)) return (await fetch(uri)).blob();
    return this.held.get(uri) ?? new Blob([]);
  }

  async sizeOf(uri: string): Promise<number> {
    return (await this.read(uri)).size;
  }

  async keep(uri: string, id: string): Promise<void> {
    this.held.set(id, await this.read(uri));
  }

  keptUri(id: string): string {
    return id;
  }

  discard(id: string): Promise<void> {
    this.held.delete(id);
    return this.removeSaved(id);
  }

  async appendTo(form: FormData, uri: string): Promise<void> {
    form.append('file', await this.read(uri), 'upload');
  }

  findSaved({ key }: Attachment): Promise<string | null> {
    return Promise.resolve(this.held.has(SAVED + key) ? SAVED + key : null);
  }

  async saveKept(id: string, { key }: Attachment): Promise<string> {
    this.held.set(SAVED + key, await this.read(id));
    return SAVED + key;
  }

  listSaved(): Promise<string[]> {
    const uris = [...this.held.keys()].filter((uri) => uri.startsWith(SAVED));
    return Promise.resolve(uris.map((uri) => uri.slice(SAVED.length)));
  }

  removeSaved(key: string): Promise<void> {
    this.held.delete(SAVED + key);
    return Promise.resolve();
  }

  async download({ key }: Attachment, { url, headers, signal }: Download): Promise<string> {
    const response = await fetch(url, { headers, signal }).catch(() => null);
    if (!response?.ok) {
      throw new Error(response ? t('device.files.gone') : t('device.files.interrupted'));
    }
    this.held.set(SAVED + key, await response.blob());
    return SAVED + key;
  }

  async open(uri: string, { name }: Attachment): Promise<void> {
    this.onHandOver({ to: 'viewer', name, content: await this.read(uri) });
  }

  async share(uri: string, { name }: Attachment): Promise<void> {
    this.onHandOver({ to: 'shareSheet', name, content: await this.read(uri) });
  }

  watchIncoming(listener: (document: IncomingDocument) => void): () => void {
    this.handIn = listener;
    return () => delete this.handIn;
  }

  clear(): Promise<void> {
    this.held.clear();
    return Promise.resolve();
  }
}
