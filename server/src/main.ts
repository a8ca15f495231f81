/** The production entry: builds the real services and hands them to the server. */
import { readConfig } from './config';
import { runUntilStopped } from './lifetime';
import { startServer } from './server';
import { systemClock } from './services/clock';
import { openDiskFileStore } from './services/fileStore';
import { createIdentityProviders, publishedKeys } from './services/identity';
import { openLog } from './services/log';
import { createSmtpMailer } from './services/mailer';
import { createLivePushSender } from './services/push';

await runUntilStopped(async () => {
  const config = readConfig(process.env);
  return startServer(config, {
    clock: systemClock,
    log: openLog(config.logLevel),
    mailer: createSmtpMailer(config.smtpUrl, config.mailFrom),
    files: await openDiskFileStore(config.filesDir),
    identity: createIdentityProviders(config.socialClientIds, publishedKeys),
    createPushSender: createLivePushSender,
  });
});
