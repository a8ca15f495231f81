import { HOUR_MS, type Hang, type Update } from '@stoopside/contract';
import { createCommunity, createFullHang, createMember } from '@stoopside/dev/testing';
import { createHang, createUser, postHang, testServer } from '@stoopside/dev/testing';
import type { HangOverrides, HangSetup, TestUser } from '@stoopside/dev/testing';
import { expect } from 'vitest';

export function idsOf(items: { id: string }[] | null) {
  return items?.map((item) => item.id);
}

export function refusalNaming(field: string) {
  return { status: 400, fields: { [field]: expect.any(String) } };
}

/** A full hang of three, with its `waiting` on the waitlist in that order. */
export async function createWaitlist({
  waiting = 1,
  askers = 0,
  ...fields
}: HangOverrides & { waiting?: number } = {}) {
  const setup = await createFullHang({ ...fields, askers: waiting + askers });
  const line = setup.askers.slice(0, waiting);
  for (const person of line) await setup.host.decide(setup.hang.id, person.id, 'waitlist');
  return { ...setup, waiting: line, askers: setup.askers.slice(waiting) };
}

/** A full hang with someone in every part. */
export async function createBusyHang(fields: HangOverrides = {}) {
  const { hang, host, admin, guests, waiting, askers, community } = await createWaitlist({
    ...fields,
    askers: 1,
  });
  await host.inviteToHang(hang.id, [admin.id]);
  const [guest, otherGuest] = guests;
  const people = { host, guest, otherGuest, waiter: waiting[0], asker: askers[0], invitee: admin };
  return { id: hang.id, hang, community, people, ...people };
}

export type BusyHang = Awaited<ReturnType<typeof createBusyHang>>;

/** Someone whom the host knows from another community, far away. */
export async function createFarFriend(host: TestUser) {
  const { community } = await createCommunity({ admin: host });
  return createMember(community);
}

export async function createInvitation(overrides: HangOverrides = {}) {
  const setup = await createHang(overrides);
  const invitee = await createFarFriend(setup.host);
  await setup.host.inviteToHang(setup.hang.id, [invitee.id]);
  return { ...setup, invitee };
}

/** A private hang. Its host and `invitees` are members, and its community's admin is not invited. */
export async function createPrivateHang({
  invitees: count = 1,
  ...fields
}: HangOverrides & { invitees?: number } = {}) {
  const { community, admin } = await createCommunity();
  const host = await createMember(community);
  const invitees = await Promise.all(Array.from({ length: count }, () => createMember(community)));
  const hang = await postHang(host, community, {
    inviteOnly: true,
    inviteeIds: idsOf(invitees),
    ...fields,
  });
  await testServer().settled();
  return { community, admin, host, invitees, hang };
}

/** A person's Updates about one hang, newest first. */
export async function updatesAbout({ id }: { id: string }, person: TestUser) {
  await testServer().settled();
  return (await person.list<Update>('/updates')).filter((update) => update.hangId === id);
}

export async function updateKindsAbout(hang: { id: string }, person: TestUser) {
  return (await updatesAbout(hang, person)).map((update) => update.kind);
}

/** Someone who is no member, and has asked to join from nearby. */
export async function addOutsideAsker({ hang, community }: HangSetup) {
  const outsider = await createUser();
  await outsider.askToJoin(hang.id, { lat: community.lat, lng: community.lng });
  return outsider;
}

export async function addOutsideGuest(setup: HangSetup) {
  const outsider = await addOutsideAsker(setup);
  await setup.host.decide(setup.hang.id, outsider.id, 'approve');
  return outsider;
}

/** Stops the clock at a hang's start, or this long after it. */
export function goToStart(hang: Hang, offsetMs = 0) {
  testServer().clock.freeze(new Date(Date.parse(hang.startsAt) + offsetMs));
}

export function goToExpiry(hang: Hang) {
  goToStart(hang, HOUR_MS);
}
