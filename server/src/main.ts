/** The production entry: builds the real services and hands them to the server. */
import { readConfig } from './config';
import { runUntilStopped } from './lifetime';
import { createProductionServices } from './productionServices';
import { startServer } from './server';

await runUntilStopped(async () => {
  const config = readConfig(process.env);
  return startServer(config, await createProductionServices(config));
});
