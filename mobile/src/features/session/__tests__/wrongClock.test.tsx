import { MINUTE_MS } from '@stoopside/contract';
import { createCommunity, createHang, openApp, server, shown, tap } from '@stoopside/dev/app';
import { untilIdle } from '@stoopside/dev/app/idle';
import { PhoneClock } from '@stoopside/dev/app/phoneClock';

async function openWithClockOut(user, minutes) {
  const clock = new PhoneClock();
  clock.advance(server.clock.now().getTime() - Date.now() + minutes * MINUTE_MS);
  const phone = await openApp(user, { phone: { clock } });
  await untilIdle();
  return phone;
}

describe.each([
  ['slow', -10],
  ['fast', 10],
])('a phone whose clock is ten minutes %s', (_name, minutes) => {
  it('posts a hang for "Now" at the server\'s time', async () => {
    const { admin } = await createCommunity({ placeType: 'gym' });
    await openWithClockOut(admin, minutes);

    await tap('New hang');
    await tap('Now');
    await tap('Post hang');

    await shown(/^Hosted by you/);
    const [{ startsAt }] = await admin.list('/me/hangs');
    expect(Math.abs(Date.parse(startsAt) - server.clock.now())).toBeLessThan(2 * MINUTE_MS);
  });

  it('rings a reminder at the true time', async () => {
    const { host, hang } = await createHang();

    const { reminders } = await openWithClockOut(host, minutes);

    const minutesBefore = (Date.parse(hang.startsAt) - reminders[0].at) / MINUTE_MS;
    expect(minutesBefore + minutes).toBeCloseTo(90, 0);
  });
});

it('a phone that is already past midnight goes by the day that it still is', async () => {
  server.clock.freeze(new Date('2030-03-04T23:55'));
  const { admin } = await createHang({ startsAt: new Date('2030-03-05T09:00').toISOString() });

  await openWithClockOut(admin, 10);

  expect(await shown(/Tomorrow/)).toBeOnTheScreen();
});
