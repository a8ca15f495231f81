import type { Server as HttpServer } from 'node:http';
import { MAX_BODY_BYTES } from '@stoopside/contract';
import PQueue from 'p-queue';
import type { Context } from '../context';
import { explainError } from '../explainError';
import { closeSignedOutSockets } from '../features/auth/commands/sessions';
import { requireSession } from '../features/auth/queries';
import { deliverFromElsewhere } from '../features/chats/commands/deliver';
import { endPresence } from '../features/presence/commands';
import { requireSupportedApp } from '../http/appVersion';
import type { PhoneSocket } from '../services/live';
import { answerEvents } from './answerEvents';
import { batchWrites } from './batchWrites';
import type { Cluster } from './cluster';

async function authenticate(context: Context, socket: PhoneSocket): Promise<void> {
  const { headers } = socket.handshake;
  requireSupportedApp(context.config, headers);
  socket.data = await requireSession(context, headers.authorization);
}

function setUpConnection(context: Context, socket: PhoneSocket): void {
  const { userId, sessionId } = socket.data;
  void socket.join([userId, sessionId]);

  const batcher = batchWrites(socket.request.socket);
  socket.conn.on('flush', batcher.beforeWrite);
  answerEvents(context, socket, batcher);

  // A sign-out during the handshake found no socket to close.
  context.background.run('recheck a session', () => closeSignedOutSockets(context, [sessionId]));
  socket.on('disconnect', () => {
    context.background.run('end presence', () => endPresence(context, userId));
  });
}

/** While a process was cut off, events to and from it were lost, and sign-outs with them. */
function recoverFromOutage(context: Context): void {
  context.live.announceMissedEventsHere();
  context.background.run('recheck sessions', () =>
    closeSignedOutSockets(context, context.live.sessionsHere()),
  );
}

function followOtherProcesses(context: Context, { io, link }: Cluster): void {
  // One at a time, so that readers get messages in the order in which they were stored.
  const relayQueue = new PQueue({ concurrency: 1 });
  io.on('message:stored', (messageId) => {
    const delivered = relayQueue.add(() => deliverFromElsewhere(context, messageId));
    context.background.run('deliver a relayed message', () => delivered);
  });

  io.on('link:restored', () => recoverFromOutage(context));
  link.on('restored', () => {
    io.serverSideEmit('link:restored');
    recoverFromOutage(context);
  });
}

export function serveSockets(context: Context, cluster: Cluster, httpServer: HttpServer): void {
  const { io } = cluster;
  io.attach(httpServer, { transports: ['websocket'], maxHttpBufferSize: MAX_BODY_BYTES });

  io.use((socket, next) => {
    authenticate(context, socket).then(
      () => next(),
      (error: unknown) => {
        const refusal = explainError(error, context.log);
        next(Object.assign(new Error(refusal.message), { data: refusal }));
      },
    );
  });
  io.on('connection', (socket) => setUpConnection(context, socket));
  followOtherProcesses(context, cluster);
}
