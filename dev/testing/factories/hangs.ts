import { HOUR_MS, type Community, type Hang, type NewHang } from '@stoopside/contract';
import type { TestUser } from '../client/user';
import { testServer } from '../testServer';
import { createCommunity, createMember, type CommunitySetup } from './communities';

/** Posts a coffee that starts in two hours, unless told otherwise. */
export function postHang(
  host: TestUser,
  community: Community,
  fields: Partial<NewHang> = {},
): Promise<Hang> {
  return host.call('POST', '/hangs', {
    communityId: community.id,
    type: 'coffee',
    title: 'Coffee on the steps',
    startsAt: testServer().clock.fromNow(2 * HOUR_MS),
    ...fields,
  });
}

export interface HangSetup extends CommunitySetup {
  /** As its host sees it. */
  hang: Hang;
  host: TestUser;
  guests: TestUser[];
  askers: TestUser[];
}

export interface HangOverrides extends Partial<NewHang> {
  /** How many people besides the host have a seat. */
  guests?: number;
  /** How many have asked and had no answer. */
  askers?: number;
}

/** A hang in a new community. Its host, guests and askers are members; its admin is none of them. */
export async function createHang({
  guests: guestCount = 0,
  askers: askerCount = 0,
  ...fields
}: HangOverrides = {}): Promise<HangSetup> {
  const { community, admin } = await createCommunity();
  const host = await createMember(community);
  const { id } = await postHang(host, community, fields);

  const people: TestUser[] = [];
  while (people.length < guestCount + askerCount) {
    const person = await createMember(community);
    await person.askToJoin(id);
    people.push(person);
  }
  const guests = people.slice(0, guestCount);
  for (const guest of guests) await host.decide(id, guest.id, 'approve');

  await testServer().settled();
  return {
    community,
    admin,
    host,
    guests,
    askers: people.slice(guestCount),
    hang: await host.getHang(id),
  };
}

export function createFullHang(overrides: HangOverrides = {}): Promise<HangSetup> {
  const cap = overrides.cap ?? 3;
  return createHang({ ...overrides, cap, guests: cap - 1 });
}

export async function createHangWithChat(
  overrides: HangOverrides = {},
): Promise<HangSetup & { chatId: string }> {
  const setup = await createHang({ guests: 2, ...overrides });
  const hang = await setup.host.openGroupChat(setup.hang.id);
  await testServer().settled();
  return { ...setup, hang, chatId: hang.chatId };
}
