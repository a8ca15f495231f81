import { SECOND_MS } from '@stoopside/contract';
import type { RunningServer } from './server';
import { StartFailure } from './startFailure';

const LONGEST_SHUTDOWN_MS = 25 * SECOND_MS;

async function stopSignal(): Promise<void> {
  await new Promise((resolve) => {
    process.on('SIGINT', resolve);
    process.on('SIGTERM', resolve);
  });
  // Closing a connection to a database that has gone silent never finishes.
  setTimeout(() => process.exit(1), LONGEST_SHUTDOWN_MS);
}

/** Starts a server, and shuts it down cleanly when the process is told to end. */
export async function runUntilStopped(start: () => Promise<RunningServer>): Promise<void> {
  try {
    const [server] = await Promise.all([start(), stopSignal()]);
    await server.stop();
    process.exit(0);
  } catch (error) {
    console.error(error instanceof StartFailure ? error.message : error);
    process.exit(1);
  }
}
