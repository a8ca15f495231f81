import { MINUTE_MS } from '@stoopside/contract';
import { afterAll, afterEach, expect, it } from 'vitest';
import { createCommunity, createMember } from '../../testing';
import { useTestServer } from '../../testing/useTestServer';
import { openDeployment } from '../deployment';

const server = await useTestServer();
const deployment = await openDeployment();
afterEach(deployment.killAll);
afterAll(deployment.close);

async function showSomeoneThrough(url) {
  const { community, admin: watcher } = await createCommunity();
  const shown = (await createMember(community)).at(url);
  await shown.connect();
  await shown.call('PUT', '/presence', { lat: community.lat, lng: community.lng, consent: true });
  return watcher;
}

it('takes a person off the map soon after the process with their socket is killed', async () => {
  const other = await deployment.start({ DATABASE_URL: server.databaseUrl });
  const watcher = await showSomeoneThrough(other.url);

  await other.stop('SIGKILL');
  server.clock.advance(2 * MINUTE_MS);
  await server.runJobs();

  expect(await watcher.list('/presence')).toEqual([]);
});

it('keeps a person on the map while their socket is open', async () => {
  const watcher = await showSomeoneThrough(server.url);

  server.clock.advance(2 * MINUTE_MS);
  await server.runJobs();

  expect(await watcher.list('/presence')).toHaveLength(1);
});
