import { SECOND_MS } from '@stoopside/contract';
import type {
  ErrorBody,
  EventsToPhone,
  EventsToServer,
  Message,
  NewMessage,
} from '@stoopside/contract';
import { io, type Socket } from 'socket.io-client';
import { noteServerAnswers, shouldBeConnected, useConnectivity } from '../core/connectivity';
import { RequestFailure } from '../core/errors';
import { authorizationHeader, endSession } from '../core/signIn';
import type { Clock } from './device/types';

const ANSWER_TIMEOUT_MS = 10 * SECOND_MS;
const RETRY_AFTER_REFUSAL_MS = 3 * SECOND_MS;

export type LiveSocket = Socket<EventsToPhone, EventsToServer>;

/**
 * The socket, open while someone is signed in and the app is in front. A suspended app would hear
 * nothing, so closing it lets the server send updates by e-mail instead.
 */
export class LiveConnection {
  readonly socket: LiveSocket;

  constructor(
    apiUrl: string,
    private readonly clock: Clock,
  ) {
    this.socket = io(apiUrl, {
      transports: ['websocket'],
      autoConnect: false,
      forceNew: true,
      timeout: ANSWER_TIMEOUT_MS,
    });
  }

  /** Connects as the signed-in user. The function returned disconnects, and drops every listener. */
  open(): () => void {
    const { socket } = this;
    let retry: ReturnType<typeof setTimeout> | undefined;

    function follow(): void {
      if (!shouldBeConnected()) socket.disconnect();
      else if (!socket.active) socket.connect();
    }

    socket.io.opts.extraHeaders = authorizationHeader();
    socket.on('connect', () => noteServerAnswers(true));
    // socket.io reconnects by itself, except after the server has closed or refused it.
    socket.on('disconnect', (reason) => {
      if (reason === 'io server disconnect') retry = setTimeout(follow);
    });
    socket.on('connect_error', (error: Error & { data?: ErrorBody }) => {
      if (error.data?.code === 'not_signed_in') return endSession();
      noteServerAnswers(false);
      if (!socket.active) retry = setTimeout(follow, RETRY_AFTER_REFUSAL_MS);
    });
    const stopFollowing = useConnectivity.subscribe(follow);
    follow();

    return () => {
      stopFollowing();
      clearTimeout(retry);
      socket.removeAllListeners();
      socket.disconnect();
    };
  }

  /** Resolves when the socket next connects, or after the delay, whichever is first. */
  nextConnection(withinMs: number): Promise<void> {
    return new Promise((resolve) => {
      const finish = (): void => {
        cancelTimer();
        this.socket.off('connect', finish);
        resolve();
      };
      const cancelTimer = this.clock.after(withinMs, finish);
      this.socket.on('connect', finish);
    });
  }

  async requireConnection(): Promise<void> {
    if (!this.socket.connected && shouldBeConnected()) await this.nextConnection(ANSWER_TIMEOUT_MS);
    if (!this.socket.connected) throw new RequestFailure();
  }

  async sendMessage(message: NewMessage): Promise<Message> {
    // socket.io would keep an emit made while disconnected, and send it later by itself.
    if (!this.socket.connected) throw new RequestFailure();

    const ack = await this.socket
      .timeout(ANSWER_TIMEOUT_MS)
      .emitWithAck('message:send', message)
      .catch(() => {
        // A connection that died in a lift looks open until its next ping is overdue.
        if (this.socket.connected) this.socket.disconnect().connect();
        throw new RequestFailure();
      });
    if (!ack.ok) throw new RequestFailure(ack.error);
    return ack.message;
  }
}
