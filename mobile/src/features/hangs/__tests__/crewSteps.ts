import { createCommunity, createMember, openTab, tap } from '@stoopside/dev/app';
import { openAppNow } from './hangSteps';

const NAMES = ['Ana', 'Ben', 'Cleo'];

/** The admin of a community, with three of its members in their Crew. */
export async function createCrew() {
  const { community, admin: host } = await createCommunity();
  const crew = await Promise.all(NAMES.map((name) => createMember(community, { name })));
  for (const member of crew) await host.addToCrew(member.id);
  return { community, host, crew };
}

/** Goes from the Crew tab to a form in which all three are chosen. */
export async function planWithCrew(host) {
  const phone = await openAppNow(host);
  await openTab('Crew');
  await tap('Plan a hang with your Crew');
  await tap('Invite your Crew');
  for (const name of NAMES) await tap(name);
  await tap('Invite 3 people');
  return phone;
}
