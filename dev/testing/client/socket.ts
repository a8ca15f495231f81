import { randomUUID } from 'node:crypto';
import type { Ack, EventsToPhone, Message } from '@stoopside/contract';
import { io, type Socket } from 'socket.io-client';

type Payload<Event extends keyof EventsToPhone> = Parameters<EventsToPhone[Event]>[0];

/** One connection, which keeps everything that it hears. It does not reconnect. */
export class SocketClient {
  readonly events: { event: string; payload: unknown }[] = [];
  /** Resolves to socket.io's reason when the connection ends. */
  readonly closed: Promise<string>;
  /** Set it to false for a phone that has gone silent. */
  confirms = true;

  private constructor(readonly socket: Socket) {
    socket.onAny((event: string, payload: unknown) => this.events.push({ event, payload }));
    socket.on('notification', (_payload, confirm?: () => void) => this.confirms && confirm?.());
    this.closed = new Promise((resolve) => socket.once('disconnect', resolve));
  }

  static connect(url: string, token: string): Promise<SocketClient> {
    const socket = io(url, {
      transports: ['websocket'],
      extraHeaders: { Authorization: `Bearer ${token}` },
      reconnection: false,
      forceNew: true,
    });
    const client = new SocketClient(socket);
    return new Promise((resolve, reject) => {
      socket.once('connect', () => resolve(client));
      socket.once('connect_error', reject);
    });
  }

  /** Sends any payload, and returns its ack whether or not it was refused. */
  emit<Result>(event: string, payload: unknown): Promise<Ack<Result>> {
    return this.socket.emitWithAck(event, payload) as Promise<Ack<Result>>;
  }

  send(message: { chatId: string } & Record<string, unknown>): Promise<Ack<{ message: Message }>> {
    return this.emit('message:send', { clientId: randomUUID(), ...message });
  }

  heard<Event extends keyof EventsToPhone>(event: Event): Payload<Event>[] {
    return this.events
      .filter((entry) => entry.event === event)
      .map((entry) => entry.payload as Payload<Event>);
  }

  /** The first matching event, whether it has come already or is still to come. */
  async waitFor<Event extends keyof EventsToPhone>(
    event: Event,
    matches: (payload: Payload<Event>) => boolean = () => true,
  ): Promise<Payload<Event>> {
    while (!this.heard(event).some(matches)) {
      await new Promise((resolve) => this.socket.once<string>(event, resolve));
    }
    return this.heard(event).find(matches);
  }

  /** One round trip, after which earlier messages have been heard. Other events may still follow. */
  async roundTrip(): Promise<void> {
    await this.emit('chat:join', {});
  }

  close(): void {
    this.socket.close();
  }
}
