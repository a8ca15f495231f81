import type { Message as MessageReply, MessagePage, MessagesQuery } from '@stoopside/contract';
import { literal, Op, type Order, type WhereOptions } from 'sequelize';
import type { Context } from '../../../context';
import { Message } from '../../../db/models';
import { selectRow } from '../../../db/sql';
import {
  chatReaders,
  messageInHistoryOf,
  messageVisibleTo,
  requireReadableChat,
} from '../../../policies/chats';
import { presentMessage } from '../../../presenters/chats';

const IN_HISTORY = literal(messageInHistoryOf('"Message"', '$viewerId', '$readsAfterSeq'));
const VISIBLE = literal(messageVisibleTo('"Message"', '$viewerId', '$readsAfterSeq'));

interface MessageSelection {
  conditions: WhereOptions<Message>[];
  order: Order;
  limit: number;
}

async function readPage(
  context: Context,
  viewerId: string,
  chatId: string,
  { conditions, order, limit }: MessageSelection,
): Promise<MessagePage> {
  const { readsAfterSeq, revision } = await requireReadableChat(context, viewerId, chatId);
  const messages = await Message.scope('withSenderAndFile').findAll({
    where: { chatId, [Op.and]: conditions },
    order,
    limit: limit + 1,
    bind: { viewerId, readsAfterSeq },
  });

  const items = messages.slice(0, limit).map((message) => presentMessage(context, message));
  const nextCursor = messages.length > limit ? String(items.at(-1)?.seq) : null;
  return { items, nextCursor, revision };
}

function earlierThan(seq: number | undefined): WhereOptions<Message> {
  return seq === undefined ? {} : { seq: { [Op.lt]: seq } };
}

/** Oldest first, whichever way the reader is paging. */
export async function listMessages(
  context: Context,
  viewerId: string,
  chatId: string,
  { since, before, cursor, limit }: MessagesQuery,
): Promise<MessagePage> {
  if (since !== undefined) {
    return readPage(context, viewerId, chatId, {
      conditions: [IN_HISTORY, { seq: { [Op.gt]: cursor ?? since } }],
      order: [['seq', 'ASC']],
      limit,
    });
  }
  const page = await readPage(context, viewerId, chatId, {
    conditions: [IN_HISTORY, earlierThan(cursor ?? before)],
    order: [['seq', 'DESC']],
    limit,
  });
  return { ...page, items: page.items.reverse() };
}

export function listFiles(
  context: Context,
  viewerId: string,
  chatId: string,
  { cursor, limit }: MessagesQuery,
): Promise<MessagePage> {
  return readPage(context, viewerId, chatId, {
    conditions: [VISIBLE, { fileKey: { [Op.ne]: null } }, earlierThan(cursor)],
    order: [['seq', 'DESC']],
    limit,
  });
}

export async function countFiles(
  context: Context,
  viewerId: string,
  chatId: string,
): Promise<number> {
  const row = await selectRow<{ count: number }>(
    context.db,
    `SELECT count(*)::int
     FROM ${chatReaders('reader')} JOIN messages message USING (chat_id)
     WHERE reader.chat_id = $chatId AND reader.user_id = $viewerId AND message.file_key IS NOT NULL
       AND ${messageVisibleTo('message', '$viewerId', 'reader.reads_after_seq')}`,
    { viewerId, chatId },
  );
  return row?.count ?? 0;
}

/** Checks nobody's access. */
export async function findMessage(
  context: Context,
  where: WhereOptions<Message>,
): Promise<MessageReply | null> {
  const message = await Message.scope('withSenderAndFile').findOne({ where });
  return message && presentMessage(context, message);
}
