/** The real server inside the test process, with mail and push in memory, on its own database. */
import { mkdtemp, rm } from 'node:fs/promises';
import type { Server } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { ServerConfig } from '../../server/src/config';
import type { Context, Services } from '../../server/src/context';
import { startServer } from '../../server/src/server';
import { openDiskFileStore } from '../../server/src/services/fileStore';
import { createIdentityProviders, publishedKeys } from '../../server/src/services/identity';
import { openLog } from '../../server/src/services/log';
import { createThrowawayDatabase } from '../server/databases';
import { Mailbox } from '../server/mailbox';
import { PushRecorder } from '../server/pushRecorder';
import { TestClock } from './clock';

export const OPERATOR_EMAIL = 'operator@stoopside.test';

export interface TestServerOptions {
  config?: Partial<ServerConfig>;
  services?: Partial<Services>;
}

export interface TestServer {
  url: string;
  databaseUrl: string;
  filesDir: string;
  context: Context;
  httpServer: Server;
  clock: TestClock;
  mailbox: Mailbox;
  pushes: PushRecorder;
  logLines: string[];
  /** Waits for the mail, pushes and events that follow a reply. */
  settled: () => Promise<void>;
  runJobs: () => Promise<void>;
  stop: () => Promise<void>;
}

let current: TestServer | undefined;

/** The server that factories use. Sequelize's models allow one in a process at a time. */
export function testServer(): TestServer {
  if (!current) throw new Error('No test server is running');
  return current;
}

export async function startTestServer(options: TestServerOptions = {}): Promise<TestServer> {
  const database = await createThrowawayDatabase();
  const filesDir = await mkdtemp(join(tmpdir(), 'stoopside-files-'));
  const clock = new TestClock();
  const mailbox = new Mailbox();
  const pushes = new PushRecorder();
  const logLines: string[] = [];

  const config = {
    databaseUrl: database.url,
    publicUrl: '',
    supportEmail: OPERATOR_EMAIL,
    host: '127.0.0.1',
    port: 0,
    ...options.config,
  };
  const { context, httpServer, port, stop } = await startServer(config, {
    clock,
    log: openLog('info', { write: (line) => logLines.push(line) }),
    mailer: mailbox,
    files: await openDiskFileStore(filesDir),
    identity: createIdentityProviders({ apple: [], google: [] }, publishedKeys),
    createPushSender: pushes.createSender,
    ...options.services,
  });
  // The port is known only now.
  const url = `http://127.0.0.1:${port}`;
  config.publicUrl ||= url;

  const { settled } = context.background;
  await settled();
  current = {
    url,
    databaseUrl: database.url,
    filesDir,
    context,
    httpServer,
    clock,
    mailbox,
    pushes,
    logLines,
    settled,
    async runJobs() {
      clock.startJobs();
      await settled();
    },
    async stop() {
      await stop();
      await database.drop();
      await rm(filesDir, { recursive: true });
    },
  };
  return current;
}
