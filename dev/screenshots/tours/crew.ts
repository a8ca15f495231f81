import type { Neighbourhood } from '../../server/sample/neighbourhood';
import { Visitor, type Stage } from '../visitor';

export async function tourCrew(stage: Stage, { people }: Neighbourhood): Promise<void> {
  const sam = await Visitor.arrive(stage, people.sam);
  await sam.tap('My hangs');
  await sam.scrollTo('Accept');
  await sam.picture('crew-invitation-in-my-hangs');
  await sam.tap('Bouldering');
  await sam.picture('crew-invitation');

  await sam.openTab('Crew');
  await sam.picture('crew-full');
  await sam.tap(/^Maya/);
  await sam.picture('crew-profile');
  await sam.tap(/hangs? together/);
  await sam.picture('crew-hangs-together');
  await sam.tap(/^Back$/, 'Remove from Crew');
  await sam.picture('crew-removed');
  await sam.tap('Undo', /^Back$/, 'Plan a hang');
  await sam.picture('crew-plan');
  await sam.tap('Invite your Crew', /^Leo/, /^Priya/);
  await sam.picture('crew-invitation-picker');

  const maya = await Visitor.arrive(stage, people.maya);
  await maya.tap('Easy loop', /^Theo/);
  await maya.picture('crew-profile-not-connected');
}
