/** Handles the events that a phone sends. */
import { chatJoinSchema, newMessageSchema } from '@stoopside/contract';
import type { Ack, EventsToServer } from '@stoopside/contract';
import PQueue from 'p-queue';
import type { Context } from '../context';
import { explainError } from '../explainError';
import { sendMessage } from '../features/chats/commands/send';
import { requireReadableChat } from '../policies/chats';
import { parseInput } from '../refusal';
import type { PhoneSocket } from '../services/live';
import type { WriteBatcher } from './batchWrites';

const MAX_UNANSWERED_EVENTS = 500;

const TOO_MANY_EVENTS: Ack<object> = {
  ok: false,
  error: { code: 'rate_limited', message: 'Too many messages at once' },
};

type Reply = (ack: Ack<object>) => void;

async function toAck(context: Context, handling: Promise<object>): Promise<Ack<object>> {
  try {
    return { ok: true, ...(await handling) };
  } catch (error) {
    return { ok: false, error: explainError(error, context.log) };
  }
}

export function answerEvents(context: Context, socket: PhoneSocket, batcher: WriteBatcher): void {
  const { userId } = socket.data;
  // One at a time, so that messages are stored in the order in which they were sent.
  const queue = new PQueue({ concurrency: 1 });

  function answer(
    event: keyof EventsToServer,
    handle: (payload: unknown) => Promise<object>,
  ): void {
    socket.on(event, (...parts) => {
      const reply = parts.find((part): part is Reply => typeof part === 'function');
      if (queue.size + queue.pending >= MAX_UNANSWERED_EVENTS) return reply?.(TOO_MANY_EVENTS);

      const answered = queue.add(async () => {
        const ack = await toAck(context, handle(parts[0]));
        batcher.flush();
        reply?.(ack);
      });
      context.background.run('answer a socket event', () => answered);
    });
  }

  answer('chat:join', async (payload) => {
    const { chatId } = parseInput(chatJoinSchema, payload);
    const { lastSeq } = await requireReadableChat(context, userId, chatId);
    return { lastSeq };
  });

  answer('message:send', async (payload) => {
    const message = await sendMessage(context, userId, parseInput(newMessageSchema, payload));
    return { message };
  });
}
