import type { Message, Page } from '@stoopside/contract';
import type { TestUser } from '@stoopside/dev/testing';

export function deleteMessage(user: TestUser, { id }: Message) {
  return user.call<Message>('DELETE', `/messages/${id}`);
}

export function pin(user: TestUser, { id }: Message) {
  return user.call<Page<Message>>('PUT', `/messages/${id}/pin`);
}

export function unpin(user: TestUser, { id }: Message) {
  return user.call<Page<Message>>('DELETE', `/messages/${id}/pin`);
}

export function listPins(user: TestUser, chatId: string) {
  return user.list<Message>(`/chats/${chatId}/pins`);
}
