/** Steps that the tests of hangs, Updates and the Crew share. */
import type { HangSummary } from '@stoopside/contract';
import { act } from '@testing-library/react-native';
import type { ReactTestInstance } from 'react-test-renderer';
import type { TestUser } from '@stoopside/dev/testing';
import { eventually, openApp, screen, server, shown, tap, type Phone } from '@stoopside/dev/app';
import { PhoneClock } from '@stoopside/dev/app/phoneClock';

/** The title that the factories give a hang. */
export const COFFEE = 'Coffee on the steps';

/** A wall-clock time in the tests' zone, Pacific/Auckland, as the API takes it. */
export function localTime(time: string): string {
  return new Date(time).toISOString();
}

/** Puts the server at this wall-clock time. `openAppNow` gives a phone the same. */
export function travelTo(time: string): void {
  server.clock.advance(new Date(time).getTime() - server.clock.now().getTime());
}

/** Opens the app on a phone whose clock agrees with the server's. */
export function openAppNow(user: TestUser): Promise<Phone> {
  const clock = new PhoneClock();
  clock.advance(server.clock.now().getTime() - Date.now());
  return openApp(user, { phone: { clock } });
}

export function passTime(phone: Phone, ms: number): void {
  server.clock.advance(ms);
  act(() => phone.clock.advance(ms));
}

export function untilConnected(user: TestUser): Promise<void> {
  return eventually(async () => expect(await server.context.live.isConnected(user.id)).toBe(true));
}

/** Opens the app and then the coffee, in which the user has a part, by way of My hangs. */
export async function openMyHang(user: TestUser): Promise<Phone> {
  const phone = await openAppNow(user);
  await tap('My hangs');
  await tap(COFFEE);
  await shown(/^Hosted by/);
  return phone;
}

export async function openPastHang(user: TestUser): Promise<Phone> {
  const phone = await openAppNow(user);
  await tap('My hangs');
  await tap('Past');
  await tap(COFFEE);
  await shown(/^Hosted by/);
  return phone;
}

/** Posts the form on screen, and returns the host's upcoming hangs. */
export async function postAndRead(host: TestUser): Promise<HangSummary[]> {
  await tap(/^Post (hang|and invite)/);
  await shown(/^Hosted by you/);
  return host.list('/me/hangs');
}

/** The card or row with this title, as it is now. */
export function row(title: string): ReactTestInstance {
  return screen.getByRole('button', { name: title });
}
