import {
  createCommunity,
  createHang,
  createHangWithChat,
  server,
  setSwitch,
  shown,
  tap,
  typeInto,
} from '@stoopside/dev/app';
import { localTime, openAppNow, openMyHang, postAndRead, travelTo } from './hangSteps';

const startsAt = localTime('2027-06-01T19:00');

beforeEach(() => travelTo('2027-06-01T15:00'));

async function upcomingOnFriday(host) {
  travelTo('2027-06-04T09:00');
  await server.runJobs();
  return host.list('/me/hangs');
}

describe('"Every week"', () => {
  it('is a switch in Create hang', async () => {
    const { admin: host } = await createCommunity();
    await openAppNow(host);
    await tap('New hang');

    await setSwitch('Every week', true);

    expect(await postAndRead(host)).toMatchObject([{ weekly: true }]);
  });

  it.each([
    [true, 'Today, 7:00 PM · Weekly'],
    [false, 'Today, 7:00 PM'],
  ])('can be set to %s on a posted hang, which then reads "%s"', async (isOn, words) => {
    const { host } = await createHang({ startsAt, weekly: !isOn });
    await openMyHang(host);

    await setSwitch('Every week', isOn);

    expect(await shown(words)).toBeOnTheScreen();
  });
});

it.each([
  ['This week only', '2027-06-08T19:00'],
  ['Every week', '2027-06-09T19:00'],
])('asks about a move, and after "%s" the next is at %s', async (answer, next) => {
  const { host } = await createHang({ startsAt, weekly: true });
  await openMyHang(host);
  await tap('Edit');
  await tap('Tomorrow');
  await shown('Is the new time for this week only?');

  await tap(answer);

  await shown('Tomorrow, 7:00 PM · Weekly');
  expect(await upcomingOnFriday(host)).toMatchObject([{ startsAt: localTime(next) }]);
});

it('says that a new note is for every week, even if the new place is not', async () => {
  const { host } = await createHang({ startsAt, weekly: true, placeText: 'Lobby' });
  await openMyHang(host);
  await tap('Edit');
  await typeInto(/^Where/, 'Roof');
  await typeInto(/^Note/, 'Bring a mug');
  await shown('Is the new place for this week only? Your other changes are for every week.');

  await tap('This week only');

  await shown(/^Hosted by/);
  expect(await upcomingOnFriday(host)).toMatchObject([{ placeText: 'Lobby', note: 'Bring a mug' }]);
});

describe('cancelling a weekly hang', () => {
  it('can skip this week, and leads to the next', async () => {
    const { host } = await createHang({ startsAt, weekly: true });
    await openMyHang(host);
    await tap('Cancel hang');

    await tap('Skip this week');

    await shown('Skipped, and everyone was told');
    await shown('This week is skipped');
    await tap('See the next one');
    expect(await shown('Tue 8 Jun, 7:00 PM · Weekly')).toBeOnTheScreen();
  });

  it('can stop it repeating', async () => {
    const { host } = await createHang({ startsAt, weekly: true });
    await openMyHang(host);
    await tap('Cancel hang');

    await tap('Cancel and stop repeating');

    await shown('This hang was cancelled');
    expect(await upcomingOnFriday(host)).toEqual([]);
  });
});

it("leads a regular to last week's chat", async () => {
  const { host, guests, chatId } = await createHangWithChat({ startsAt, weekly: true });
  await host.say(chatId, 'Same again next week');
  await upcomingOnFriday(host);
  await openMyHang(guests[0]);

  await tap('Chat from 1 Jun');

  expect(await shown('Same again next week')).toBeOnTheScreen();
});
