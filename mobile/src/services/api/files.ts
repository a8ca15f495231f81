import type { Attachment, ChatFile, FilesFilter, Hang, Page } from '@stoopside/contract';
import type { Transfer } from '../device/types';
import type { Http } from './http';
import { uploadForm } from './upload';

export class FilesApi {
  constructor(private readonly http: Http) {}

  list(filter: FilesFilter, cursor?: string): Promise<Page<ChatFile>> {
    return this.http.get('/me/files', { ...filter, cursor });
  }

  upload(form: FormData, transfer: Transfer): Promise<Attachment> {
    return uploadForm(this.http, { method: 'POST', url: '/files', form, ...transfer });
  }

  url(key: string): string {
    return `${this.http.baseUrl}/files/${key}`;
  }

  copy(key: string): Promise<Attachment> {
    return this.http.post(`/files/${key}/copy`);
  }

  /** Those of the keys that the user may still download. */
  available(keys: string[]): Promise<{ keys: string[] }> {
    return this.http.post('/files/available', { keys });
  }

  addToHang(hangId: string, key: string): Promise<Hang> {
    return this.http.post(`/hangs/${hangId}/documents`, { key });
  }

  removeFromHang(hangId: string, key: string): Promise<Hang> {
    return this.http.delete(`/hangs/${hangId}/documents/${key}`);
  }
}
