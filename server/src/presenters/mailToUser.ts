import { isolate, linkPath, type UpdatePush } from '@stoopside/contract';
import type { Context } from '../context';
import type { NewHangNews, News, UnreadChat } from '../policies/mail';
import type { Mail } from '../services/mailer';
import { presentUpdatePush } from './updates';
import { writeTime } from './updateWording';

const PREVIEW_LENGTH = 140;
const SUBJECT_LENGTH = 200;

interface Reader {
  email: string;
  timeZone: string;
}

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

function writeUpdateEntry({ title, body, when, url, createdAt }: UpdatePush): Entry {
  return {
    subject: `${isolate(title)}: ${body}`,
    lines: [body, when ? `${isolate(title)} · ${when}` : title, url],
    createdAt: new Date(createdAt),
  };
}

/** It names the community, since unsubscribing stops only that one's new hangs. */
function writeNewHangEntry(context: Context, { update, community }: NewHangNews): Entry {
  const push = presentUpdatePush(context, update);
  return writeUpdateEntry({ ...push, body: `${push.body} in ${isolate(community.name)}` });
}

function writeChatEntry({ config }: Context, chat: UnreadChat, timeZone: string): Entry {
  const { hang } = chat;
  const names = nameList.format(chat.senderNames.map((name) => isolate(name ?? 'Someone')));
  const subject = hang
    ? `${names} wrote in ${isolate(hang.title)} · ${writeTime(hang.startsAt, timeZone)}`
    : `${names} wrote to you`;
  const preview = `“${isolate(shorten(chat.latestText, PREVIEW_LENGTH))}”`;
  const url = config.publicUrl + linkPath({ screen: 'chat', id: chat.chatId });
  return { subject, lines: [subject, preview, url], createdAt: chat.createdAt };
}

function byAge(first: Entry, second: Entry): number {
  return first.createdAt.getTime() - second.createdAt.getTime();
}

/** The person's own news comes oldest first, then new hangs. The subject is their latest news. */
export function writeNewsMail(context: Context, reader: Reader, news: News, token: string): Mail {
  const own = [
    ...news.updates.map((row) => writeUpdateEntry(presentUpdatePush(context, row))),
    ...news.chats.map((chat) => writeChatEntry(context, chat, reader.timeZone)),
  ].sort(byAge);
  const entries = [...own, ...news.newHangs.map((post) => writeNewHangEntry(context, post))];

  const lead = own.at(-1) ?? entries.at(-1);
  const more = entries.length > 1 ? ` (and ${entries.length - 1} more)` : '';
  const unsubscribeUrl = `${context.config.publicUrl}/unsubscribe/${token}`;
  const paragraphs = entries.map(({ lines }) => lines.map(oneLine).join('\n'));

  return {
    to: reader.email,
    subject: shorten(oneLine(lead?.subject ?? ''), SUBJECT_LENGTH) + more,
    text: [...paragraphs, `To stop e-mails like this one:\n${unsubscribeUrl}`].join('\n\n'),
    unsubscribeUrl,
  };
}
