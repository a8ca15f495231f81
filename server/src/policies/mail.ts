/** What an e-mail may hold. It is asked when the e-mail is sent, not when its items were queued. */
import type { EmailSettings, UpdateKind } from '@stoopside/contract';
import type { Context } from '../context';
import { EmailPreference, Membership, type MailItem } from '../db/models';
import { selectRows } from '../db/sql';
import { chatReaders, messageUnreadBy } from './chats';
import { findVisibleUpdates, type UpdateRow } from './updates';

export interface UnreadChat {
  chatId: string;
  /** Null for a direct chat. */
  hangTitle: string | null;
  /** Of the latest unread message. */
  seq: number;
  /** Of the first unread message. */
  createdAt: Date;
  senderNames: (string | null)[];
  latestText: string;
}

export interface News {
  updates: UpdateRow[];
  chats: UnreadChat[];
  newHangs: UpdateRow[];
}

/** These would mislead someone who has got a seat since. */
const NO_SEAT_KINDS: UpdateKind[] = [
  'declined',
  'waitlisted',
  'removed',
  'request_ended',
  'invitation_withdrawn',
];

/** The chats in which one of `$messageIds` is unread, unless an e-mail about them still is too. */
const UNREAD_CHATS = `
  SELECT m.chat_id AS "chatId", h.title AS "hangTitle",
    max(m.seq) AS seq, min(m.created_at) AS "createdAt",
    array_agg(DISTINCT sender.display_name) AS "senderNames",
    (array_agg(coalesce(m.text, file.name) ORDER BY m.seq DESC))[1] AS "latestText"
  FROM ${chatReaders('reader')}
  JOIN messages m ON ${messageUnreadBy('m', '$userId', 'reader')}
  JOIN users sender ON sender.id = m.sender_id
  LEFT JOIN stored_files file ON file.key = m.file_key
  LEFT JOIN hangs h ON h.chat_id = m.chat_id
  LEFT JOIN chat_reads mark ON mark.chat_id = m.chat_id AND mark.user_id = $userId
  LEFT JOIN emailed_chats emailed ON emailed.chat_id = m.chat_id AND emailed.user_id = $userId
  WHERE reader.user_id = $userId
    AND reader.chat_id IN (SELECT chat_id FROM messages WHERE id = ANY($messageIds))
    AND mark.muted IS NOT TRUE AND coalesce(emailed.seq, 0) <= coalesce(mark.seq, 0)
  GROUP BY m.chat_id, h.title
  HAVING bool_or(m.id = ANY($messageIds))`;

export async function readEmailSettings(userId: string): Promise<EmailSettings> {
  const { chats = true, updates = true } = (await EmailPreference.findByPk(userId)) ?? {};
  return { chats, updates };
}

function isStillNews({ kind, hang, read }: UpdateRow): boolean {
  const hasSeatAfterAll = hang?.readerState === 'joined' && NO_SEAT_KINDS.includes(kind);
  return !read && !hang?.hasExpiredSinceUpdate && !hasSeatAfterAll;
}

async function filterNewHangs(
  userId: string,
  posts: UpdateRow[],
  items: MailItem[],
  now: Date,
): Promise<UpdateRow[]> {
  if (posts.length === 0) return [];
  const followed = await Membership.findAll({ where: { userId, notifyNewHangs: true } });

  return posts.filter(({ id, hang }) => {
    if (hang?.status !== 'open' || hang.readerState !== null) return false;
    if (!followed.some(({ communityId }) => communityId === hang.communityId)) return false;

    // A hang posted for "now" has started by the time of its own e-mail, which still goes.
    const isRidingAlong = items.some(({ updateId, dueAt }) => updateId === id && dueAt === null);
    return !isRidingAlong || new Date(hang.startsAt) > now;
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
    newHangs: await filterNewHangs(userId, posts, items, context.clock.now()),
  };
}
