import type { Chat, Message } from '@stoopside/contract';
import { t } from '../../i18n';
import { shortDate } from '../../utils/time';
import { dotted } from '../../utils/words';

/** Each week of a weekly hang has a chat of the same name, so a hang's chat goes with its date. */
export function chatDate({ hang }: Chat, now: Date): string | undefined {
  return hang ? shortDate(hang.startsAt, now) : undefined;
}

export function chatName(chat: Chat, now: Date): string {
  return dotted(chat.title, chatDate(chat, now));
}

/** A message on one line. */
export function summarize({ deleted, text, attachment }: Message): string {
  if (deleted) return t('chat.deleted');
  return dotted(attachment?.name, text?.replace(/\s+/g, ' '));
}
