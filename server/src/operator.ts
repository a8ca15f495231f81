/** The operator's entry. It takes the server's settings, runs one command and exits. */
import { readConfig } from './config';
import { runCommand } from './features/operator/commandLine';
import { openContext } from './openContext';
import { createProductionServices } from './productionServices';
import { Refusal } from './refusal';
import { StartFailure } from './startFailure';

async function main(): Promise<void> {
  const config = readConfig(process.env);
  const { context, close } = await openContext(config, await createProductionServices(config));
  try {
    console.log(await runCommand(context, process.argv.slice(2)));
    await context.background.settled();
  } finally {
    await close();
  }
}

try {
  await main();
} catch (error) {
  const isExpected = error instanceof Refusal || error instanceof StartFailure;
  console.error(isExpected ? error.message : error);
  process.exitCode = 1;
}
// The pooled mail connections would keep the process alive.
process.stdout.write('', () => process.exit());
