import { MAX_PAGE_SIZE } from '@stoopside/contract';
import type { Attachment, Chat, MessagePage, Page } from '@stoopside/contract';
import type { Transfer } from '../device/types';
import type { Http } from './http';
import { uploadForm } from './upload';

export class ChatsApi {
  constructor(private readonly http: Http) {}

  list(cursor?: string): Promise<Page<Chat>> {
    return this.http.get('/chats', { cursor });
  }

  get(id: string): Promise<Chat> {
    return this.http.get(`/chats/${id}`);
  }

  openDirect(userId: string): Promise<Chat> {
    return this.http.post('/chats/direct', { userId });
  }

  /** Without `before`, the latest page. */
  messages(id: string, before?: number): Promise<MessagePage> {
    return this.http.get(`/chats/${id}/messages`, { before });
  }

  messagesSince(id: string, since: number): Promise<MessagePage> {
    return this.http.get(`/chats/${id}/messages`, { since, limit: MAX_PAGE_SIZE });
  }

  markRead(id: string, seq: number): Promise<void> {
    return this.http.put(`/chats/${id}/read`, { seq });
  }

  files(id: string, cursor?: string): Promise<MessagePage> {
    return this.http.get(`/chats/${id}/files`, { cursor });
  }

  upload(form: FormData, transfer: Transfer): Promise<Attachment> {
    return uploadForm(this.http, { method: 'POST', url: '/files', form, ...transfer });
  }

  fileUrl(key: string): string {
    return `${this.http.baseUrl}/files/${key}`;
  }
}
