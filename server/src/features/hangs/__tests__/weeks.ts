import { DAY_MS, type Hang } from '@stoopside/contract';
import { testServer, type TestUser } from '@stoopside/dev/testing';
import { goToExpiry } from './setups';

export const WEEK_MS = 7 * DAY_MS;

export function shifted(time: string, byMs: number) {
  return new Date(Date.parse(time) + byMs).toISOString();
}

/** Lets a week expire, and returns the one posted after it as its host sees it, or null. */
export async function finishWeek(host: TestUser, week: Hang) {
  goToExpiry(await host.getHang(week.id));
  await testServer().runJobs();
  const { nextHangId } = await host.getHang(week.id);
  return nextHangId ? host.getHang(nextHangId) : null;
}

/** Lets this many weeks pass with no answer from anyone. */
export async function finishWeeks(host: TestUser, week: Hang, count: number) {
  for (let done = 0; done < count; done += 1) week = await finishWeek(host, week);
  return week;
}

export async function skipWeek(host: TestUser, week: Hang) {
  const { nextHangId } = await host.cancelHang(week.id);
  return host.getHang(nextHangId);
}
