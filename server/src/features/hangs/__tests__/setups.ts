import { HOUR_MS, type Hang } from '@stoopside/contract';
import { createFullHang, createUser, testServer } from '@stoopside/dev/testing';
import type { HangSetup } from '@stoopside/dev/testing';

export function idsOf(items: { id: string }[] | null) {
  return items?.map((item) => item.id);
}

/** A full hang of three, with its `waiting` on the waitlist in that order. */
export async function createWaitlist({ waiting = 1, askers = 0 } = {}) {
  const setup = await createFullHang({ askers: waiting + askers });
  const line = setup.askers.slice(0, waiting);
  for (const person of line) await setup.host.decide(setup.hang.id, person.id, 'waitlist');
  return { ...setup, waiting: line, askers: setup.askers.slice(waiting) };
}

/** A full hang with someone in every part. */
export async function createBusyHang() {
  const { hang, host, admin, guests, waiting, askers } = await createWaitlist({ askers: 1 });
  await host.inviteToHang(hang.id, [admin.id]);
  const [guest, otherGuest] = guests;
  const people = { host, guest, otherGuest, waiter: waiting[0], asker: askers[0], invitee: admin };
  return { id: hang.id, people, ...people };
}

export type BusyHang = Awaited<ReturnType<typeof createBusyHang>>;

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
