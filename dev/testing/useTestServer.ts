import { afterAll, afterEach } from 'vitest';
import { startTestServer, type TestServer, type TestServerOptions } from './testServer';

/** Gives a Vitest file its server: `const server = await useTestServer()`, above its tests. */
export async function useTestServer(options?: TestServerOptions): Promise<TestServer> {
  const server = await startTestServer(options);

  afterEach(async () => {
    await server.settled();
    server.clock.reset();
    server.mailbox.isDown = false;
  });
  afterAll(server.stop);

  return server;
}
