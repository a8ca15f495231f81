import { allowedExtension, type Attachment, type Message } from '@stoopside/contract';
import type { HttpClient } from '../client/http';
import type { TestUser } from '../client/user';
import { buildDocument } from '../documents';

export type FileMessage = Message & { attachment: Attachment };

export function uploadDocument(uploader: TestUser, name = 'Rules.pdf'): Promise<Attachment> {
  return uploader.upload(name, buildDocument(allowedExtension(name) ?? 'txt'));
}

export async function sendDocument(
  sender: TestUser,
  chatId: string,
  name?: string,
): Promise<FileMessage> {
  const attachment = await uploadDocument(sender, name);
  return { ...(await sender.say(chatId, attachment)), attachment };
}

export async function downloadStatus(reader: HttpClient, { key }: Attachment): Promise<number> {
  return (await reader.fetch('GET', `/files/${key}`)).status;
}
