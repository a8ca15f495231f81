import type { PhoneSocket } from '../services/live';

/** Sends what one turn of the event loop has for a connection in one system call, not one each. */
export function batchWrites(socket: PhoneSocket): void {
  const tcp = socket.request.socket;
  socket.conn.on('flush', () => {
    if (tcp.writableCorked > 0) return;
    tcp.cork();
    setImmediate(() => tcp.uncork());
  });
}
