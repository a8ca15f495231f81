import type { PhoneSocket } from '../services/live';

const BATCH_MS = 10;

export interface Batches {
  /** Sends what is held, and the next write, without waiting. */
  hurry: () => void;
}

/**
 * Holds a connection's events for a moment, so that a burst of them leaves in one system call. In
 * a busy chat, a call for each member and each message costs more than all the rest.
 */
export function batchWrites(socket: PhoneSocket): Batches {
  const tcp = socket.request.socket;
  let isHurried = false;

  socket.conn.on('flush', () => {
    if (isHurried) {
      isHurried = false;
      return;
    }
    tcp.cork();
    setTimeout(() => tcp.uncork(), BATCH_MS);
  });

  return {
    hurry() {
      isHurried = true;
      tcp.uncork();
    },
  };
}
