import type { Server as HttpServer } from 'node:http';
import { chatJoinSchema, MAX_BODY_BYTES, newMessageSchema } from '@stoopside/contract';
import type { Ack, EventsToServer } from '@stoopside/contract';
import type { Context } from '../context';
import { explainError } from '../explainError';
import { closeSignedOutSockets } from '../features/auth/commands/sessions';
import { requireSession } from '../features/auth/queries';
import { deliverFromElsewhere } from '../features/chats/commands/deliver';
import { sendMessage } from '../features/chats/commands/send';
import { endPresence } from '../features/presence/commands';
import { requireReadableChat } from '../policies/chats';
import { parseInput } from '../refusal';
import type { PhoneSocket } from '../services/live';
import { batchWrites } from './batchWrites';
import type { Cluster } from './cluster';
import { createTaskLine } from './taskLine';

const MAX_UNANSWERED_EVENTS = 500;

type Reply = (ack: Ack<object>) => void;

async function acknowledge(context: Context, handling: Promise<object>): Promise<Ack<object>> {
  try {
    return { ok: true, ...(await handling) };
  } catch (error) {
    return { ok: false, error: explainError(error, context.log) };
  }
}

function answerEvents(context: Context, socket: PhoneSocket): void {
  const { userId } = socket.data;
  const line = createTaskLine(context.background, 'answer a socket event');
  const batches = batchWrites(socket);

  function answer(
    event: keyof EventsToServer,
    handle: (payload: unknown) => Promise<object>,
  ): void {
    socket.on(event, (...parts) => {
      const reply = parts.find((part): part is Reply => typeof part === 'function');
      if (line.length() >= MAX_UNANSWERED_EVENTS) {
        reply?.({
          ok: false,
          error: { code: 'rate_limited', message: 'Too many messages at once' },
        });
        return;
      }
      line.add(async () => {
        const ack = await acknowledge(context, handle(parts[0]));
        batches.hurry();
        reply?.(ack);
      });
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

function welcome(context: Context, socket: PhoneSocket): void {
  const { userId, sessionId } = socket.data;
  void socket.join([userId, sessionId]);
  answerEvents(context, socket);

  // A sign-out during the handshake found no socket to close.
  context.background.run('recheck a session', () => closeSignedOutSockets(context, [sessionId]));
  socket.on('disconnect', () => {
    context.background.run('end presence', () => endPresence(context, userId));
  });
}

/** While a process was cut off, events to and from it were lost, and sign-outs with them. */
function makeUpForOutage(context: Context): void {
  context.live.announceMissedEventsHere();
  context.background.run('recheck sessions', () =>
    closeSignedOutSockets(context, context.live.sessionsHere()),
  );
}

function followOtherProcesses(context: Context, { io, link }: Cluster): void {
  const relayed = createTaskLine(context.background, 'deliver a relayed message');
  io.on('message:stored', (messageId) =>
    relayed.add(() => deliverFromElsewhere(context, messageId)),
  );

  io.on('link:restored', () => makeUpForOutage(context));
  link.on('restored', () => {
    io.serverSideEmit('link:restored');
    makeUpForOutage(context);
  });
}

export function serveSockets(context: Context, cluster: Cluster, httpServer: HttpServer): void {
  const { io } = cluster;
  io.attach(httpServer, { transports: ['websocket'], maxHttpBufferSize: MAX_BODY_BYTES });

  io.use((socket, next) => {
    requireSession(context, socket.handshake.headers.authorization).then(
      (owner) => {
        socket.data = owner;
        next();
      },
      (error: unknown) => {
        const refusal = explainError(error, context.log);
        next(Object.assign(new Error(refusal.message), { data: refusal }));
      },
    );
  });
  io.on('connection', (socket) => welcome(context, socket));
  followOtherProcesses(context, cluster);
}
