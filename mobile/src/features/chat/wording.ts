import type { Chat, Message } from '@stoopside/contract';
import { t } from '../../i18n';
import { shortDate } from '../../utils/time';
import { dotted } from '../../utils/words';

/** A hang's chat goes with its date, since each week of a weekly hang has one of the same title. */
export function chatName({ title, hang }: Chat, now: Date): string {
  return dotted(title, hang && shortDate(hang.startsAt, now));
}

/** A message on one line. A pin that a block hides comes with neither text nor file. */
export function summarize({ deleted, text, attachment }: Message): string {
  if (deleted) return t('chat.deleted');
  if (!text && !attachment) return t('chat.messageUnavailable');
  return dotted(attachment?.name, text?.replace(/\s+/g, ' '));
}
