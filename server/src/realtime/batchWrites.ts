import type { Writable } from 'node:stream';

export const BATCH_MS = 20;

export interface WriteBatcher {
  /** Call it just before each write to the connection. */
  beforeWrite: () => void;
  /** Sends what is held, and lets the next write go without waiting. */
  flush: () => void;
}

/**
 * A write that closely follows another waits a moment, so that a burst leaves in one system call.
 * In a busy chat, a call for each member and each message costs more than all the other work.
 */
export function batchWrites(connection: Writable): WriteBatcher {
  let burstEndsAt = 0;

  return {
    beforeWrite() {
      const now = performance.now();
      const waitMs = now < burstEndsAt ? BATCH_MS : 0;
      burstEndsAt = now + waitMs + BATCH_MS;
      if (waitMs === 0) return;

      connection.cork();
      setTimeout(() => connection.uncork(), waitMs);
    },
    flush() {
      burstEndsAt = 0;
      connection.uncork();
    },
  };
}
