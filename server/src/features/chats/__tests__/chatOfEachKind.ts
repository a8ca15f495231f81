import { createHangWithChat } from '@stoopside/dev/testing';

/** The sender and the reader are in all three chats. The admin is only in the community's. */
export async function createChatOfEachKind() {
  const { admin, host, guests, community, chatId } = await createHangWithChat();
  const [sender, reader] = guests;
  const direct = await sender.openDirectChat(reader.id);
  return {
    people: { admin, host, sender, reader },
    chats: { community: community.chatId, hang: chatId, direct: direct.id },
  };
}
