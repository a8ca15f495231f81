import { EventEmitter } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import { CONNECT_TIMEOUT_MS, QUERY_TIMEOUT_MS } from '../db/connect';

const PING_EVERY_MS = 500;

interface LinkEvents {
  message: [text: string];
  lost: [error: unknown];
  restored: [];
}

/**
 * Listens and publishes on one connection, so that no message goes missing in either direction
 * without a `lost` and a `restored` event. It reconnects by itself.
 */
export class DatabaseLink extends EventEmitter<LinkEvents> {
  private client: pg.Client | null = null;
  private isClosed = false;

  constructor(
    private readonly databaseUrl: string,
    private readonly channel: string,
  ) {
    super();
  }

  async open(): Promise<void> {
    await this.connect();
    void this.stayConnected();
  }

  /** PostgreSQL refuses a text of 8,000 bytes or more. */
  async publish(text: string): Promise<void> {
    if (!this.client) throw new Error('The database is unreachable');
    await this.client.query('SELECT pg_notify($1, $2)', [this.channel, text]);
  }

  async close(): Promise<void> {
    this.isClosed = true;
    await this.client?.end();
  }

  private async connect(): Promise<void> {
    const client = new pg.Client({
      connectionString: this.databaseUrl,
      connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
      query_timeout: QUERY_TIMEOUT_MS,
      // Queries keep their order, without each waiting for the answer to the last.
      pipeline: true,
    });
    client.on('error', (error) => this.drop(client, error));
    client.on('notification', ({ payload }) => payload && this.emit('message', payload));
    try {
      await client.connect();
      await client.query(`LISTEN ${pg.escapeIdentifier(this.channel)}`);
      this.client = client;
    } catch (error) {
      this.drop(client, error);
      throw error;
    }
  }

  private drop(client: pg.Client, error: unknown): void {
    void client.end();
    if (client !== this.client || this.isClosed) return;
    this.client = null;
    this.emit('lost', error);
  }

  /** A lost network raises no error on an idle connection, so only a ping can detect it. */
  private async stayConnected(): Promise<void> {
    while (!this.isClosed) {
      const { client } = this;
      if (client) await client.query('SELECT 1').catch((error) => this.drop(client, error));
      else await this.tryToReconnect();
      await sleep(PING_EVERY_MS, undefined, { ref: false });
    }
    // A reconnection may have been under way at the close.
    await this.client?.end();
  }

  private async tryToReconnect(): Promise<void> {
    const [attempt] = await Promise.allSettled([this.connect()]);
    if (attempt.status === 'fulfilled' && !this.isClosed) this.emit('restored');
  }
}
