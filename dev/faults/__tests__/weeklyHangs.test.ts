import { DAY_MS, type HangSummary } from '@stoopside/contract';
import { afterAll, expect, it } from 'vitest';
import { createCommunity, postHang } from '../../testing';
import { useTestServer } from '../../testing/useTestServer';
import { openDeployment } from '../deployment';

const server = await useTestServer();
const deployment = await openDeployment();
afterAll(deployment.close);

it('posts each next week once when two processes start together', async () => {
  const { community, admin: host } = await createCommunity();
  const titles = Array.from({ length: 20 }, (_, index) => `Game ${index + 10}`);
  server.clock.advance(-DAY_MS);
  for (const title of titles) await postHang(host, community, { title, weekly: true });
  server.clock.reset();

  const processes = await Promise.all(
    [1, 2].map(() => deployment.start({ DATABASE_URL: server.databaseUrl })),
  );
  // A process runs its jobs as it starts, and finishes them before it stops.
  await Promise.all(processes.map((process) => process.stop('SIGTERM')));

  const upcoming = await host.list<HangSummary>('/me/hangs');
  expect(upcoming.map((hang) => hang.title).sort()).toEqual(titles);
});
