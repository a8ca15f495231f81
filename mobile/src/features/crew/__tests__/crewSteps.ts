import { createCommunity, createMember, openTab } from '@stoopside/dev/app';
import { openAppNow } from '../../hangs/__tests__/hangSteps';

/** Two neighbours. Zoë is in my Crew. */
export async function createCrew() {
  const { community, admin: me } = await createCommunity();
  const zoe = await createMember(community, { name: 'Zoë' });
  await me.addToCrew(zoe.id);
  return { community, me, zoe };
}

export async function openCrew(user) {
  const phone = await openAppNow(user);
  await openTab('Crew');
  return phone;
}
