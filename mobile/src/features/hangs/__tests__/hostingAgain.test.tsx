import { buildDocument, createCommunity, createHang, screen, shown, tap } from '@stoopside/dev/app';
import { COFFEE, openMyHang, openPastHang, postAndRead, travelTo } from './hangSteps';

beforeEach(() => travelTo('2027-03-30T15:00'));

function createWednesdayHang(fields) {
  return createHang({ startsAt: '2027-03-31T19:00:00+13:00', ...fields });
}

async function hostAgainOnThursday(host) {
  travelTo('2027-04-01T10:00');
  await openPastHang(host);
  await tap('Host again');
  await shown('What are you up for?');
}

it('repeats a 7:00 PM hang at 7:00 PM after the clocks have gone back', async () => {
  const plan = { type: 'game', placeText: 'Lounge', note: 'Bring cards', cap: 4 };
  const { host } = await createWednesdayHang(plan);

  await hostAgainOnThursday(host);

  expect(await postAndRead(host)).toMatchObject([
    { ...plan, title: COFFEE, startsAt: new Date('2027-04-07T19:00+12:00').toISOString() },
  ]);
});

it('invites the same people', async () => {
  const { host, guests } = await createWednesdayHang({ guests: 1 });
  await hostAgainOnThursday(host);

  const [next] = await postAndRead(host);

  expect(await guests[0].getHang(next.id)).toMatchObject({ myState: 'invited' });
});

it('adds the people picked in the form to the earlier guests', async () => {
  const { host, admin: neighbour } = await createWednesdayHang({ guests: 1 });
  await hostAgainOnThursday(host);

  await tap('Invite your Crew');
  await tap(neighbour.name);
  await tap('Invite 2 people');

  const [next] = await postAndRead(host);
  expect((await host.getHang(next.id)).invited).toHaveLength(2);
});

it('brings the documents along', async () => {
  const { hang, host } = await createWednesdayHang();
  const { key } = await host.upload('Rules.pdf', buildDocument('pdf'));
  await host.call('POST', `/hangs/${hang.id}/documents`, { key });
  await hostAgainOnThursday(host);

  await postAndRead(host);

  expect(await shown('Rules.pdf')).toBeOnTheScreen();
});

it('opens the hang that exists when tapped a second time', async () => {
  const { host } = await createWednesdayHang();
  await hostAgainOnThursday(host);
  await postAndRead(host);
  await tap('Back');
  await shown('See the next one');

  await tap('Host again');

  await shown("You've already posted this one");
  expect(await shown('Wed, 7:00 PM')).toBeOnTheScreen();
});

it('asks for a community, with the place empty, after the host has left that one', async () => {
  const { community, host } = await createWednesdayHang({ placeText: 'Flat 4B' });
  await createCommunity({ admin: host, name: 'The Foundry' });
  await host.leaveCommunity(community.id);

  await hostAgainOnThursday(host);

  expect(screen.getByText('Choose a community')).toBeOnTheScreen();
  expect(screen.getByLabelText('Where')).toHaveDisplayValue('');
});

it('is not offered before the hang has started', async () => {
  const { host } = await createWednesdayHang();

  await openMyHang(host);

  await shown('Cancel hang');
  expect(screen.queryByText('Host again')).toBeNull();
});
