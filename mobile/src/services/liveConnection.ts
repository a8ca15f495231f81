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
import { stopAll } from '../utils/stopAll';
import { headersFor, noteRefusal, type Caller } from './caller';
import type { Clock } from './device/types';

const ANSWER_TIMEOUT_MS = 10 * SECOND_MS;
const FIRST_ATTEMPT_MS = 2 * SECOND_MS;
const RETRY_AFTER_REFUSAL_MS = 3 * SECOND_MS;

interface LiveEvents extends EventsToPhone {
  connect: () => void;
  connect_error: (error: Error & { data?: ErrorBody }) => void;
  disconnect: (reason: Socket.DisconnectReason) => void;
}

/**
 * The socket, open while someone is signed in and the app is in front. A suspended app would hear
 * nothing, so closing it lets the server send updates by e-mail instead.
 */
export class LiveConnection {
  readonly socket: Socket<EventsToPhone, EventsToServer>;
  /** Resolves once the first attempt to connect has succeeded, failed or taken too long. */
  firstAttempt = Promise.resolve();

  constructor(
    private readonly caller: Caller,
    private readonly clock: Clock,
  ) {
    this.socket = io(caller.apiUrl, {
      transports: ['websocket'],
      extraHeaders: headersFor(caller),
      autoConnect: false,
      forceNew: true,
      timeout: ANSWER_TIMEOUT_MS,
    });
  }

  /** Returns a function that removes the listener. */
  on<Event extends keyof LiveEvents>(event: Event, listener: LiveEvents[Event]): () => void {
    this.socket.on<keyof LiveEvents>(event, listener);
    return () => this.socket.off<keyof LiveEvents>(event, listener);
  }

  /** Connects, and keeps reconnecting, until the function returned is called. */
  open(): () => void {
    const { socket } = this;
    let retryTimer: ReturnType<typeof setTimeout> | undefined;

    function followConnectivity(): void {
      if (!shouldBeConnected()) socket.disconnect();
      else if (!socket.active) socket.connect();
    }

    // socket.io reconnects by itself, except after the server has closed or refused it.
    function reconnectAfter(delayMs: number): void {
      clearTimeout(retryTimer);
      retryTimer = setTimeout(followConnectivity, delayMs);
    }

    const failure = new AbortController();
    this.firstAttempt = this.nextConnection(FIRST_ATTEMPT_MS, failure.signal);
    followConnectivity();

    return stopAll([
      useConnectivity.subscribe(followConnectivity),
      this.on('connect', () => noteServerAnswers(true)),
      this.on('disconnect', (reason) => {
        if (reason === 'io server disconnect') reconnectAfter(0);
      }),
      this.on('connect_error', ({ data: refusal }) => {
        failure.abort();
        if (!socket.active) reconnectAfter(RETRY_AFTER_REFUSAL_MS);
        if (refusal?.code !== 'not_signed_in') noteServerAnswers(false);
        if (refusal) noteRefusal(this.caller, refusal);
      }),
      () => clearTimeout(retryTimer),
      () => socket.disconnect(),
    ]);
  }

  /** Resolves when the socket next connects, after the delay or on the signal, whichever is first. */
  nextConnection(withinMs: number, signal?: AbortSignal): Promise<void> {
    if (signal?.aborted) return Promise.resolve();

    return new Promise((resolve) => {
      function finish(): void {
        cancelTimer();
        stopListening();
        signal?.removeEventListener('abort', finish);
        resolve();
      }
      const cancelTimer = this.clock.after(withinMs, finish);
      const stopListening = this.on('connect', finish);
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
