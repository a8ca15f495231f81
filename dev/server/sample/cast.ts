import type { Community, NewCommunity } from '@stoopside/contract';
import type { Context } from '../../../server/src/context';
import type { TestUser } from '../../testing/client/user';
import { createCommunity, type CommunitySetup } from '../../testing/factories/communities';
import { signInDirectly } from '../signInDirectly';
import { emailOf, SAMPLE_PEOPLE, type SampleName } from './people';
import { MAPLE_COURT_POSITION } from './position';

export type People = Record<SampleName, TestUser>;
export type Places = Record<
  'maple' | 'foundry' | 'parkside' | 'gym' | 'office',
  CommunitySetup['community']
>;

export async function createPeople(context: Context, url: string): Promise<People> {
  const people: Partial<People> = {};
  for (const key of Object.keys(SAMPLE_PEOPLE) as SampleName[]) {
    const { name, bio } = SAMPLE_PEOPLE[key];
    const person = await signInDirectly(context, url, name, emailOf(key));
    await person.changeAccount({ bio });
    people[key] = person;
  }
  return people as People;
}

async function createPlace(
  admin: TestUser,
  members: TestUser[],
  fields: Partial<NewCommunity>,
): Promise<Community & { chatId: string }> {
  const { community } = await createCommunity({ admin, ...fields });
  const { code } = await admin.createInvite(community.id);
  for (const member of members) await member.redeemInvite(code);
  return community;
}

export async function createPlaces({
  sam,
  maya,
  priya,
  leo,
  noor,
  theo,
  kai,
  zoe,
}: People): Promise<Places> {
  return {
    maple: await createPlace(sam, [maya, priya, leo, zoe], {
      name: 'Maple Court',
      ...MAPLE_COURT_POSITION,
    }),
    foundry: await createPlace(noor, [sam, kai, maya], {
      name: 'The Foundry',
      placeType: 'coworking',
      lat: 40.6812,
      lng: -73.9645,
    }),
    parkside: await createPlace(theo, [kai], {
      name: 'Parkside Lofts',
      joinPolicy: 'link_or_place',
      lat: 40.6735,
      lng: -73.9712,
    }),
    gym: await createPlace(zoe, [priya, theo], {
      name: 'Ironworks Gym',
      placeType: 'gym',
      lat: 40.6826,
      lng: -73.9722,
    }),
    office: await createPlace(leo, [], {
      name: 'Atlas Print Co.',
      placeType: 'office',
      joinPolicy: 'link_or_place',
      lat: 40.6774,
      lng: -73.9676,
    }),
  };
}
