import type { Logger } from 'pino';
import type { Sequelize } from 'sequelize';
import type { ServerConfig } from './config';
import type { Background } from './services/background';
import type { Clock } from './services/clock';
import type { FileStore } from './services/fileStore';
import type { IdentityProviders } from './services/identity';
import type { Live } from './services/live';
import type { Mailer } from './services/mailer';
import type { PushSender } from './services/push';
import type { RateLimits } from './services/rateLimits';

/** What an entry point hands in. */
export interface Services {
  clock: Clock;
  log: Logger;
  mailer: Mailer;
  files: FileStore;
  identity: IdentityProviders;
  createPushSender: (live: Live) => PushSender;
}

/** What every command and query is given. */
export interface Context extends Omit<Services, 'createPushSender'> {
  config: ServerConfig;
  db: Sequelize;
  live: Live;
  limits: RateLimits;
  push: PushSender;
  background: Background;
  /** Aborted when the server begins to stop, so that long background work ends early. */
  stopSignal: AbortSignal;
}
