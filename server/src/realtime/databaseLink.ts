import { EventEmitter } from 'node:events';
import { setTimeout as pause } from 'node:timers/promises';
import pg from 'pg';
import { CONNECT_TIMEOUT_MS, QUERY_TIMEOUT_MS } from '../db/connect';

const CHECK_EVERY_MS = 500;

interface LinkEvents {
  notification: [notification: pg.Notification];
  lost: [error: unknown];
  restored: [];
}

/**
 * One connection that listens on a channel and publishes too, so that nothing goes missing in
 * either direction without a `lost` and a `restored`. It reconnects by itself.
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
    void this.keepUp();
  }

  async query(sql: string, values?: unknown[]): Promise<pg.QueryResult> {
    if (!this.client) throw new Error('The database link is down');
    return this.client.query(sql, values);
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
    client.on('notification', (notification) => this.emit('notification', notification));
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

  /** A connection that has died in silence shows it only when it is asked something. */
  private async keepUp(): Promise<void> {
    while (!this.isClosed) {
      const { client } = this;
      if (client) await client.query('SELECT 1').catch((error) => this.drop(client, error));
      else await this.tryToRestore();
      await pause(CHECK_EVERY_MS, undefined, { ref: false });
    }
    // A reconnection may have been under way at the close.
    await this.client?.end();
  }

  private async tryToRestore(): Promise<void> {
    const [attempt] = await Promise.allSettled([this.connect()]);
    if (attempt.status === 'fulfilled' && !this.isClosed) this.emit('restored');
  }
}
