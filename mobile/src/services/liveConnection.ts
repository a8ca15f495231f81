import { SECOND_MS } from '@stoopside/contract';
import type {
  Ack,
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

    function followAfter(delayMs: number): void {
      // A forgotten timer could connect as this user after they have signed out.
      clearTimeout(retry);
      retry = setTimeout(follow, delayMs);
    }

    socket.io.opts.extraHeaders = authorizationHeader();
    socket.on('connect', () => noteServerAnswers(true));
    // socket.io reconnects by itself, except after the server has closed or refused it.
    socket.on('disconnect', (reason) => {
      if (reason === 'io server disconnect') followAfter(0);
    });
    socket.on('connect_error', (error: Error & { data?: ErrorBody }) => {
      if (error.data?.code === 'not_signed_in') return endSession();
      noteServerAnswers(false);
      if (!socket.active) followAfter(RETRY_AFTER_REFUSAL_MS);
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

  /** Not connected now, with no sign that the next try will fail. */
  expectsToConnect(): boolean {
    return !this.socket.connected && useConnectivity.getState().serverAnswers;
  }

  /** Resolves when the socket next connects, after the delay or on the signal, whichever is first. */
  nextConnection(withinMs: number, signal?: AbortSignal): Promise<void> {
    if (signal?.aborted) return Promise.resolve();

    return new Promise((resolve) => {
      const finish = (): void => {
        cancelTimer();
        this.socket.off('connect', finish);
        signal?.removeEventListener('abort', finish);
        resolve();
      };
      const cancelTimer = this.clock.after(withinMs, finish);
      this.socket.on('connect', finish);
      signal?.addEventListener('abort', finish);
    });
  }

  async requireConnection(signal?: AbortSignal): Promise<void> {
    if (!this.socket.connected && shouldBeConnected()) {
      await this.nextConnection(ANSWER_TIMEOUT_MS, signal);
    }
    if (!this.socket.connected) throw new RequestFailure();
  }

  async sendMessage(message: NewMessage): Promise<Message> {
    // socket.io would keep an emit made while disconnected, and send it later by itself.
    if (!this.socket.connected) throw new RequestFailure();

    // socket.io's types lose the ack's type after `timeout`.
    const answer = this.socket
      .timeout(ANSWER_TIMEOUT_MS)
      .emitWithAck('message:send', message) as Promise<Ack<{ message: Message }>>;
    const ack = await answer.catch(() => {
      // A connection that died in a lift looks open until its next ping is overdue.
      if (this.socket.connected) this.socket.disconnect().connect();
      throw new RequestFailure();
    });
    if (!ack.ok) throw new RequestFailure(ack.error);
    return ack.message;
  }
}
