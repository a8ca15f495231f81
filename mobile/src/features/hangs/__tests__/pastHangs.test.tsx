import { createHang, screen, shown, tap } from '@stoopside/dev/app';
import { localTime, openPastHang, travelTo } from './hangSteps';

const startsAt = localTime('2027-03-30T18:00');

beforeEach(() => travelTo('2027-03-30T15:00'));

it.each([
  ['2027-03-30T20:50', 'Started at 6:00 PM'],
  ['2027-03-30T21:10', 'This hang has ended'],
])('at %s reads "%s"', async (now, words) => {
  const { host } = await createHang({ startsAt });
  travelTo(now);

  await openPastHang(host);

  expect(await shown(words)).toBeOnTheScreen();
});

it('does not mention a chat that it never had', async () => {
  const { host } = await createHang({ startsAt, guests: 1 });
  travelTo('2027-03-31T09:00');

  await openPastHang(host);

  await shown('This hang has ended');
  expect(screen.queryByText(/chat/)).toBeNull();
});

it('still lets the host of three open the group chat', async () => {
  const { host } = await createHang({ startsAt, guests: 2 });
  travelTo('2027-03-31T09:00');
  await openPastHang(host);

  await tap('Open group chat');

  expect(await shown(/3 people/)).toBeOnTheScreen();
});

it('tells someone who was still asking that they got no seat', async () => {
  const { askers } = await createHang({ startsAt, askers: 1 });
  travelTo('2027-03-31T09:00');

  await openPastHang(askers[0]);

  expect(await shown("You didn't get a seat this time.")).toBeOnTheScreen();
});
