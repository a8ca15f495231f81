/** All that production processes need around them: a database, a mail server and a files folder. */
import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { SignedIn } from '@stoopside/contract';
import { createThrowawayDatabase } from '../server/databases';
import { HttpClient } from '../testing/client/http';
import { TestUser } from '../testing/client/user';
import { buildProductionServer, startProductionServer } from './productionServer';
import type { Command, ServerProcess, Settings } from './productionServer';
import { startDatabaseProxy, type Proxy } from './proxy';
import { startSmtpInbox, type SmtpInbox } from './smtpInbox';

export interface Deployment {
  inbox: SmtpInbox;
  /** Leads past the proxy: `start({ DATABASE_URL: databaseUrl })`. */
  databaseUrl: string;
  /** Stands between a process and the database, which starts empty. */
  databaseProxy: Proxy;
  start: (overrides?: Settings, command?: Command) => Promise<ServerProcess>;
  /** A new person, signed in with a mailed code. */
  signUp: (server: ServerProcess, name?: string) => Promise<TestUser>;
  killAll: () => Promise<void>;
  close: () => Promise<void>;
}

export async function openDeployment(): Promise<Deployment> {
  await buildProductionServer();
  const database = await createThrowawayDatabase();
  const databaseProxy = await startDatabaseProxy(database.url);
  const inbox = await startSmtpInbox();
  const filesDir = await mkdtemp(join(tmpdir(), 'stoopside-files-'));
  const starts: Promise<ServerProcess>[] = [];

  function start(overrides: Settings = {}, command?: Command): Promise<ServerProcess> {
    const settings = {
      DATABASE_URL: databaseProxy.url,
      SMTP_URL: inbox.url,
      MAIL_FROM: 'Stoopside <hello@stoopside.test>',
      SUPPORT_EMAIL: 'operator@stoopside.test',
      PUBLIC_URL: 'https://stoopside.test',
      FILES_DIR: filesDir,
      ...overrides,
    };
    const starting = startProductionServer(settings, command);
    starts.push(starting);
    return starting;
  }

  async function signUp({ url }: ServerProcess, name = 'Maya'): Promise<TestUser> {
    const email = `${randomUUID()}@stoopside.test`;
    const visitor = new HttpClient(url);
    await visitor.call('POST', '/auth/code/request', { email });
    const code = (await inbox.take(email)).subject?.slice(0, 6);
    const signedIn = await visitor.call<SignedIn>('POST', '/auth/code/verify', { email, code });

    const user = new TestUser(url, signedIn.token, signedIn.user.id, name, email);
    await user.changeAccount({ displayName: name });
    return user;
  }

  async function killAll(): Promise<void> {
    for (const started of await Promise.allSettled(starts.splice(0))) {
      if (started.status === 'fulfilled') await started.value.stop('SIGKILL');
    }
  }

  async function close(): Promise<void> {
    await killAll();
    await Promise.all([inbox.close(), databaseProxy.close(), database.drop()]);
    await rm(filesDir, { recursive: true });
  }

  return { inbox, databaseUrl: database.url, databaseProxy, start, signUp, killAll, close };
}
