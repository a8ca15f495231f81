/** The one module that emits socket events. Each user has a room, and chats have none. */
import type { EventsToPhone, Message, PushPayload } from '@stoopside/contract';
import type { Server, Socket } from 'socket.io';

export interface Caller {
  userId: string;
  sessionId: string;
}

/** Whatever a client sends is unchecked until a handler has parsed it. */
type UncheckedEvents = Record<string, (...parts: unknown[]) => void>;

interface EventsBetweenProcesses {
  'message:stored': (messageId: string) => void;
  'notification:sent': (userId: string, payload: PushPayload) => void;
  'user:isConnected': (userId: string, answer: (isHere: boolean) => void) => void;
  'link:restored': () => void;
}

export type SocketServer = Server<UncheckedEvents, EventsToPhone, EventsBetweenProcesses, Caller>;
export type PhoneSocket = Socket<UncheckedEvents, EventsToPhone, EventsBetweenProcesses, Caller>;

export interface Live {
  /** Reaches these users on every server process. */
  emit: <Event extends keyof EventsToPhone>(
    userIds: string[],
    event: Event,
    ...payload: Parameters<EventsToPhone[Event]>
  ) => void;
  /** Reaches the readers who are connected to this process. */
  deliverHere: (readerIds: string[], message: Message) => void;
  /** Other processes get only the id, and read the message and its readers for themselves. */
  deliverElsewhere: (messageId: string) => void;
  /** Reaches the user's phones on every process, and asks each to confirm. */
  notify: (userId: string, payload: PushPayload) => void;
  /** Sets who hears that a phone on this process has confirmed a notification. */
  onConfirmed: (listener: (payload: PushPayload) => void) => void;
  announceMissedEventsHere: () => void;
  isConnected: (userId: string) => Promise<boolean>;
  sessionsHere: () => string[];
  /** Closes the sockets of a user or of a session, on every process. */
  disconnect: (ownerId: string) => void;
}

// More rooms would pass the 8 kB that PostgreSQL's NOTIFY carries.
const ROOMS_PER_EMIT = 100;

export function createLive(io: SocketServer): Live {
  let confirmationListener: ((payload: PushPayload) => void) | undefined;

  function isHere(userId: string): boolean {
    return io.sockets.adapter.rooms.has(userId);
  }

  // Socket by socket, since a broadcast's ack would wait for the phones that have gone silent.
  function notifyHere(userId: string, payload: PushPayload): void {
    for (const socketId of io.sockets.adapter.rooms.get(userId) ?? []) {
      const socket = io.sockets.sockets.get(socketId);
      socket?.emit('notification', payload, () => confirmationListener?.(payload));
    }
  }

  io.on('notification:sent', notifyHere);
  // The adapter's own fetchSockets would send each handshake, token and all, through the database.
  io.on('user:isConnected', (userId, answer) => answer(isHere(userId)));

  return {
    emit(userIds, event, ...payload) {
      for (let start = 0; start < userIds.length; start += ROOMS_PER_EMIT) {
        io.to(userIds.slice(start, start + ROOMS_PER_EMIT)).emit<keyof EventsToPhone>(
          event,
          ...payload,
        );
      }
    },
    deliverHere(readerIds, message) {
      // To socket.io, an empty list of rooms means everyone.
      if (readerIds.length > 0) io.local.to(readerIds).emit('message:new', message);
    },
    deliverElsewhere(messageId) {
      io.serverSideEmit('message:stored', messageId);
    },
    notify(userId, payload) {
      notifyHere(userId, payload);
      io.serverSideEmit('notification:sent', userId, payload);
    },
    onConfirmed(listener) {
      confirmationListener = listener;
    },
    announceMissedEventsHere() {
      io.local.emit('events:missed');
    },
    isConnected(userId) {
      if (isHere(userId)) return Promise.resolve(true);
      return new Promise((resolve) => {
        // A process that has just died never answers. The answers of the others still count.
        io.serverSideEmit('user:isConnected', userId, (_timeout, answers) =>
          resolve(answers.includes(true)),
        );
      });
    },
    sessionsHere() {
      return Array.from(io.sockets.sockets.values(), (socket) => socket.data.sessionId);
    },
    disconnect(ownerId) {
      // The adapter closes local sockets only after its round trip to the database.
      io.local.in(ownerId).disconnectSockets(true);
      io.in(ownerId).disconnectSockets(true);
    },
  };
}
