/** The development entry: hands in mail and push fakes, and fills an empty database. */
import { resolve } from 'node:path';
import { readConfig } from '../../server/src/config';
import { User } from '../../server/src/db/models';
import { runUntilStopped } from '../../server/src/lifetime';
import { createProductionServices } from '../../server/src/productionServices';
import { startServer } from '../../server/src/server';
import { apiUrlForPhones } from '../lanAddress';
import { BRIDGE_PORT } from '../ports';
import { openBrowserBridge } from './browserBridge';
import { developmentDatabaseUrl } from './databases';
import { Mailbox } from './mailbox';
import { PushRecorder } from './pushRecorder';
import { seedNeighbourhood } from './sample/neighbourhood';

await runUntilStopped(async () => {
  const config = readConfig({
    DATABASE_URL: developmentDatabaseUrl(),
    PUBLIC_URL: apiUrlForPhones(),
    FILES_DIR: resolve(import.meta.dirname, '../.data/files'),
    SMTP_URL: 'smtp://localhost',
    MAIL_FROM: 'hello@stoopside.test',
    SUPPORT_EMAIL: 'operator@stoopside.test',
    LOG_LEVEL: 'warn',
    ...process.env,
  });

  const mailbox = new Mailbox();
  const server = await startServer(config, {
    ...(await createProductionServices(config)),
    mailer: mailbox,
    createPushSender: new PushRecorder().createSender,
  });

  if ((await User.count()) === 0) {
    await seedNeighbourhood(server.context, `http://localhost:${server.port}`);
  }
  mailbox.sent.length = 0;
  mailbox.onMail = ({ to, subject }) => console.log(`Mail to ${to}: ${subject}`);

  await openBrowserBridge(server.httpServer, { port: BRIDGE_PORT, mailbox });
  console.log(`Ready on port ${server.port}`);
  return server;
});
