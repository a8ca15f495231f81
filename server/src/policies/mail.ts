/** What an e-mail may hold. It is asked when the e-mail is sent, not when its items were queued. */
import type { CommunityName, EmailSettings, UpdateKind, UpdatePush } from '@stoopside/contract';
import { Op } from 'sequelize';
import type { Context } from '../context';
import { EmailPreference, Membership, Update, type MailItem } from '../db/models';
import { selectRows } from '../db/sql';
import { chatReaders, messageUnreadBy } from './chats';
import { findVisibleUpdates, type UpdateRow } from './updates';

export interface UnreadChat {
  chatId: string;
  /** Null for a direct chat. */
  hang: { title: string; startsAt: string } | null;
  /** Of the latest unread message. */
  seq: number;
  /** Of the first unread message. */
  createdAt: Date;
  senderNames: (string | null)[];
  latestText: string;
}

export interface NewHangNews {
  update: UpdateRow;
  community: CommunityName;
  /** It was past the reader's daily limit, and waits for an e-mail about something else. */
  isRidingAlong: boolean;
}

export interface News {
  updates: UpdateRow[];
  chats: UnreadChat[];
  newHangs: NewHangNews[];
}

const SEAT_KINDS: UpdateKind[] = ['approved', 'seat_freed', 'still_coming'];
const NO_SEAT_KINDS: UpdateKind[] = [
  'declined',
  'waitlisted',
  'removed',
  'request_ended',
  'invitation_withdrawn',
];

/** The chats in which one of `$messageIds` is unread, unless an e-mail about them still is too. */
const UNREAD_CHATS = `
  SELECT m.chat_id AS "chatId",
    (
      SELECT json_build_object('title', title, 'startsAt', starts_at)
      FROM hangs WHERE chat_id = m.chat_id
    ) AS hang,
    max(m.seq) AS seq, min(m.created_at) AS "createdAt",
    array_agg(DISTINCT sender.display_name) AS "senderNames",
    (array_agg(coalesce(m.text, file.name) ORDER BY m.seq DESC))[1] AS "latestText"
  FROM ${chatReaders('reader')}
  JOIN messages m ON ${messageUnreadBy('m', '$userId', 'reader')}
  JOIN users sender ON sender.id = m.sender_id
  LEFT JOIN stored_files file ON file.key = m.file_key
  LEFT JOIN chat_reads mark ON mark.chat_id = m.chat_id AND mark.user_id = $userId
  LEFT JOIN emailed_chats emailed ON emailed.chat_id = m.chat_id AND emailed.user_id = $userId
  WHERE reader.user_id = $userId
    AND reader.chat_id IN (SELECT chat_id FROM messages WHERE id = ANY($messageIds))
    AND mark.muted IS NOT TRUE AND coalesce(emailed.seq, 0) <= coalesce(mark.seq, 0)
  GROUP BY m.chat_id
  HAVING bool_or(m.id = ANY($messageIds))`;

export async function readEmailSettings(userId: string): Promise<EmailSettings> {
  const { chats = true, updates = true } = (await EmailPreference.findByPk(userId)) ?? {};
  return { chats, updates };
}

function isStillNews({ kind, hang, read }: UpdateRow): boolean {
  const untrueKinds = hang?.readerState === 'joined' ? NO_SEAT_KINDS : SEAT_KINDS;
  return !read && !hang?.hasExpiredSinceUpdate && !untrueKinds.includes(kind);
}

function isOutdatedBy({ change }: Update, later: Update): boolean {
  if (later.kind === 'cancelled') return true;
  return change !== null && Object.keys(change).every((field) => field in (later.change ?? {}));
}

/** The earlier updates that this one makes untrue. E-mailed after it, they would be the last word. */
export async function listOutdatedIds({ updateId, kind }: UpdatePush): Promise<string[]> {
  if (kind !== 'cancelled' && kind !== 'changed') return [];
  const later = await Update.findByPk(updateId);
  if (!later) return [];

  const { userId, hangId, serial } = later;
  const earlier = await Update.findAll({ where: { userId, hangId, serial: { [Op.lt]: serial } } });
  return earlier.filter((update) => isOutdatedBy(update, later)).map(({ id }) => id);
}

async function findNewHangs(
  userId: string,
  posts: UpdateRow[],
  items: MailItem[],
  now: Date,
): Promise<NewHangNews[]> {
  if (posts.length === 0) return [];
  const followed = await Membership.findAll({
    where: { userId, notifyNewHangs: true },
    include: 'community',
  });

  return posts.flatMap((update) => {
    const { id, hang } = update;
    const membership = followed.find(({ communityId }) => communityId === hang?.communityId);
    if (!membership || hang?.status !== 'open' || hang.readerState !== null) return [];

    // A hang posted for "now" has started by the time of its own e-mail, which still goes.
    const isRidingAlong = items.some(({ updateId, dueAt }) => updateId === id && dueAt === null);
    if (isRidingAlong && new Date(hang.startsAt) <= now) return [];
    return { update, community: membership.community, isRidingAlong };
  });
}

async function findUnreadChats(
  context: Context,
  userId: string,
  items: MailItem[],
): Promise<UnreadChat[]> {
  const messageIds = items.flatMap((item) => item.messageId ?? []);
  if (messageIds.length === 0) return [];
  return selectRows<UnreadChat>(context.db, UNREAD_CHATS, { userId, messageIds });
}

export async function findMailableNews(
  context: Context,
  userId: string,
  items: MailItem[],
): Promise<News> {
  const wanted = await readEmailSettings(userId);
  const updateIds = items.flatMap((item) => item.updateId ?? []);
  const visible = await findVisibleUpdates(context, updateIds);
  const current = visible.filter(isStillNews);
  const posts = current.filter(({ kind }) => kind === 'posted');

  return {
    updates: wanted.updates ? current.filter(({ kind }) => kind !== 'posted') : [],
    chats: wanted.chats ? await findUnreadChats(context, userId, items) : [],
    newHangs: await findNewHangs(userId, posts, items, context.clock.now()),
  };
}
