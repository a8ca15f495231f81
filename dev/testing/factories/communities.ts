import {
  EARTH_RADIUS_M,
  type Community,
  type NewCommunity,
  type Position,
} from '@stoopside/contract';
import type { TestUser } from '../client/user';
import { createUser } from './people';

let placesMade = 0;

/** Over 50 km from every earlier one, so that no test finds another's communities nearby. */
export function emptyPlace(): Position {
  placesMade += 1;
  return { lat: 10 + Math.floor(placesMade / 150), lng: placesMade % 150 };
}

export function metersNorthOf({ lat, lng }: Position, meters: number): Position {
  return { lat: lat + (meters / EARTH_RADIUS_M) * (180 / Math.PI), lng };
}

export interface CommunitySetup {
  community: Community & { chatId: string };
  admin: TestUser;
}

export async function createCommunity(
  overrides: Partial<NewCommunity> & { admin?: TestUser } = {},
): Promise<CommunitySetup> {
  const { admin = await createUser(), ...fields } = overrides;
  const community = await admin.call<CommunitySetup['community']>('POST', '/communities', {
    name: 'Maple Court',
    placeType: 'apartment',
    joinPolicy: 'open',
    ...emptyPlace(),
    ...fields,
  });
  return { community, admin };
}

/** A new person who has joined an open community. */
export async function createMember(
  community: Community,
  overrides: { name?: string } = {},
): Promise<TestUser> {
  const member = await createUser(overrides);
  await member.joinCommunity(community.id);
  return member;
}

export interface DirectChatSetup extends CommunitySetup {
  first: TestUser;
  second: TestUser;
  chatId: string;
}

/** Two members, and the empty chat that the first has opened with the second. */
export async function createDirectChat(): Promise<DirectChatSetup> {
  const { community, admin } = await createCommunity();
  const first = await createMember(community);
  const second = await createMember(community);
  const chat = await first.openDirectChat(second.id);
  return { community, admin, first, second, chatId: chat.id };
}
