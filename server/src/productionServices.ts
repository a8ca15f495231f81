import type { Config } from './config';
import type { Services } from './context';
import { createAppleAuth } from './services/appleAuth';
import { systemClock } from './services/clock';
import { openDiskFileStore } from './services/fileStore';
import { createIdentityProviders, publishedKeys } from './services/identity';
import { openLog } from './services/log';
import { createSmtpMailer } from './services/mailer';
import { createLivePushSender } from './services/push';

export async function createProductionServices(config: Config): Promise<Services> {
  const appleAuth = config.appleKey && createAppleAuth(config.appleKey);
  return {
    clock: systemClock,
    log: openLog(config.logLevel),
    mailer: createSmtpMailer(config.smtpUrl, config.mailFrom),
    files: await openDiskFileStore(config.filesDir),
    identity: createIdentityProviders(config.socialClientIds, publishedKeys, appleAuth),
    createPushSender: createLivePushSender,
  };
}
