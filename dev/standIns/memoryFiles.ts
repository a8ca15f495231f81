import type { Attachment } from '@stoopside/contract';
import { t } from '../../mobile/src/i18n';
import type { Download, FileService } from '../../mobile/src/services/device/types';

export interface HandedFile {
  to: 'viewer' | 'shareSheet';
  name: string;
  content: Blob;
}

/** Files in memory, where there is no phone: in the browser preview and in tests. */
export class MemoryFiles implements FileService {
  /** Kept files by their id, and saved copies by their key. */
  readonly held = new Map<string, Blob>();

  constructor(private readonly onHandOver: (file: HandedFile) => void) {}

  private async read(uri: string): Promise<Blob> {
    return this.held.get(uri) ?? (await fetch(uri)).blob();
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
    return Promise.resolve();
  }

  async appendTo(form: FormData, uri: string): Promise<void> {
    form.append('file', await this.read(uri), 'upload');
  }

  findSaved({ key }: Attachment): Promise<string | null> {
    return Promise.resolve(this.held.has(key) ? key : null);
  }

  async download({ key }: Attachment, { url, headers, signal }: Download): Promise<string> {
    const response = await fetch(url, { headers, signal }).catch(() => null);
    if (!response?.ok) {
      throw new Error(response ? t('device.files.gone') : t('device.files.interrupted'));
    }
    this.held.set(key, await response.blob());
    return key;
  }

  async open(uri: string, { name }: Attachment): Promise<void> {
    this.onHandOver({ to: 'viewer', name, content: await this.read(uri) });
  }

  async share(uri: string, { name }: Attachment): Promise<void> {
    this.onHandOver({ to: 'shareSheet', name, content: await this.read(uri) });
  }

  clear(): Promise<void> {
    this.held.clear();
    return Promise.resolve();
  }
}
