import { HOUR_MS, type Community, type Hang } from '@stoopside/contract';
import type { TestUser } from '../testing/client/user';
import type { Deployment } from './deployment';
import type { ServerProcess } from './productionServer';

export interface Neighbours {
  /** The community's admin, who hosts the hang. */
  host: TestUser;
  member: TestUser;
  communityId: string;
  chatId: string;
  hangId: string;
}

/** Two people in a new community with one open hang, each talking to the process given for them. */
export async function createNeighbours(
  deployment: Deployment,
  hostServer: ServerProcess,
  memberServer = hostServer,
): Promise<Neighbours> {
  const [host, member] = await Promise.all([
    deployment.signUp(hostServer, 'Hana'),
    deployment.signUp(memberServer, 'Milo'),
  ]);
  const { id: communityId, chatId } = await host.call<Community & { chatId: string }>(
    'POST',
    '/communities',
    {
      name: 'Maple Court',
      placeType: 'apartment',
      joinPolicy: 'open',
      lat: 40.7,
      lng: -74,
    },
  );
  await member.joinCommunity(communityId);
  const hang = await host.call<Hang>('POST', '/hangs', {
    communityId,
    type: 'coffee',
    title: 'Coffee on the steps',
    startsAt: new Date(Date.now() + 2 * HOUR_MS).toISOString(),
  });
  return { host, member, communityId, chatId, hangId: hang.id };
}
