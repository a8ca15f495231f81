import { isolate, linkPath } from '@stoopside/contract';
import type { Context } from '../context';
import type { News, UnreadChat } from '../policies/mail';
import type { UpdateRow } from '../policies/updates';
import type { Mail } from '../services/mailer';
import { presentUpdatePush } from './updates';

const PREVIEW_LENGTH = 140;
const SUBJECT_LENGTH = 200;

interface Entry {
  subject: string;
  lines: string[];
  createdAt: Date;
}

const nameList = new Intl.ListFormat('en');
const characters = new Intl.Segmenter();

/** Users' text keeps to its line, so that it cannot pass for a link or a line of ours. */
function oneLine(text: string): string {
  return text.replace(/\s+/g, ' ');
}

function shorten(text: string, length: number): string {
  const cut = characters.segment(text).containing(length);
  return cut ? `${text.slice(0, cut.index)}…` : text;
}

function writeUpdateEntry(context: Context, row: UpdateRow): Entry {
  const { title, body, when, url } = presentUpdatePush(context, row);
  return {
    subject: `${isolate(title)}: ${body}`,
    lines: [body, when ? `${isolate(title)} · ${when}` : title, url],
    createdAt: row.createdAt,
  };
}

function writeChatEntry({ config }: Context, chat: UnreadChat): Entry {
  const names = nameList.format(chat.senderNames.map((name) => isolate(name ?? 'Someone')));
  const subject = `${names} wrote ${chat.hangTitle ? `in ${isolate(chat.hangTitle)}` : 'to you'}`;
  const preview = `“${isolate(shorten(chat.latestText, PREVIEW_LENGTH))}”`;
  const url = config.publicUrl + linkPath({ screen: 'chat', id: chat.chatId });
  return { subject, lines: [subject, preview, url], createdAt: chat.createdAt };
}

function byAge(first: Entry, second: Entry): number {
  return first.createdAt.getTime() - second.createdAt.getTime();
}

/** The person's own news comes oldest first, then new hangs. The subject is their latest news. */
export function writeNewsMail(context: Context, to: string, news: News, token: string): Mail {
  const own = [
    ...news.updates.map((row) => writeUpdateEntry(context, row)),
    ...news.chats.map((chat) => writeChatEntry(context, chat)),
  ].sort(byAge);
  const entries = [...own, ...news.newHangs.map((row) => writeUpdateEntry(context, row))];

  const lead = own.at(-1) ?? entries.at(-1);
  const more = entries.length > 1 ? ` (and ${entries.length - 1} more)` : '';
  const unsubscribeUrl = `${context.config.publicUrl}/unsubscribe/${token}`;
  const paragraphs = entries.map(({ lines }) => lines.map(oneLine).join('\n'));

  return {
    to,
    subject: shorten(oneLine(lead?.subject ?? ''), SUBJECT_LENGTH) + more,
    text: [...paragraphs, `To stop e-mails like this one:\n${unsubscribeUrl}`].join('\n\n'),
    unsubscribeUrl,
  };
}
