import { MAX_PAGE_SIZE } from '@stoopside/contract';
import type { Chat, ChatPage, Message, MessagePage, Page } from '@stoopside/contract';
import type { Http } from './http';

export class ChatsApi {
  constructor(private readonly http: Http) {}

  list(cursor?: string): Promise<ChatPage> {
    return this.http.get('/chats', { cursor });
  }

  get(id: string): Promise<Chat> {
    return this.http.get(`/chats/${id}`);
  }

  openDirect(userId: string): Promise<Chat> {
    return this.http.post('/chats/direct', { userId });
  }

  mute(id: string): Promise<Chat> {
    return this.http.put(`/chats/${id}/mute`);
  }

  unmute(id: string): Promise<Chat> {
    return this.http.delete(`/chats/${id}/mute`);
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

  deleteMessage(messageId: string): Promise<Message> {
    return this.http.delete(`/messages/${messageId}`);
  }

  pins(id: string): Promise<Page<Message>> {
    return this.http.get(`/chats/${id}/pins`);
  }

  pin(messageId: string): Promise<Page<Message>> {
    return this.http.put(`/messages/${messageId}/pin`);
  }

  unpin(messageId: string): Promise<Page<Message>> {
    return this.http.delete(`/messages/${messageId}/pin`);
  }

  files(id: string, cursor?: string): Promise<MessagePage> {
    return this.http.get(`/chats/${id}/files`, { cursor });
  }
}
