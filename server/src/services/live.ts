/** The one module that emits socket events. Each user has a room, and chats have none. */
import type { EventsToPhone, Message } from '@stoopside/contract';
import type { Server, Socket } from 'socket.io';

export interface Caller {
  userId: string;
  sessionId: string;
}

/** Whatever a client sends is unchecked until a handler has parsed it. */
type UncheckedEvents = Record<string, (...parts: unknown[]) => void>;

interface EventsBetweenProcesses {
  'message:stored': (messageId: string) => void;
  'user:sought': (userId: string, answer: (isHere: boolean) => void) => void;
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
  announceMissedEventsHere: () => void;
  isConnected: (userId: string) => Promise<boolean>;
  sessionsHere: () => string[];
  /** Closes the sockets of a user or of a session, on every process. */
  disconnect: (ownerId: string) => void;
}

// More rooms would pass the 8 kB that PostgreSQL's NOTIFY carries, and go through a table instead.
const ROOMS_PER_EMIT = 100;

export function createLive(io: SocketServer): Live {
  function isHere(userId: string): boolean {
    return io.sockets.adapter.rooms.has(userId);
  }

  // The adapter's own fetchSockets would send each handshake, token and all, through the database.
  io.on('user:sought', (userId, answer) => answer(isHere(userId)));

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
    announceMissedEventsHere() {
      io.local.emit('events:missed');
    },
    isConnected(userId) {
      if (isHere(userId)) return Promise.resolve(true);
      return new Promise((resolve) => {
        // A process that has just died never answers. The answers of the others still count.
        io.serverSideEmit('user:sought', userId, (_timeout, answers) =>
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
