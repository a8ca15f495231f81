import {
  createCommunity,
  createHang,
  createMember,
  eventually,
  gone,
  postHang,
  screen,
  shown,
  tap,
} from '@stoopside/dev/app';
import { openMyHang, travelTo } from '../../hangs/__tests__/hangSteps';
import { openCrew } from './crewSteps';

beforeEach(() => travelTo('2027-03-30T15:00'));

async function createStartedHang(guests = 1) {
  const setup = await createHang({ guests });
  travelTo('2027-03-30T17:15');
  return setup;
}

describe('People you met', () => {
  it('moves someone into the Crew with one tap', async () => {
    const { host, guests } = await createStartedHang();
    await openCrew(host);

    await tap(`Add ${guests[0].name} to Crew`);

    expect(await shown('1 hang together · on 30 Mar')).toBeOnTheScreen();
  });

  it('dismisses someone from the hang itself', async () => {
    const { host, guests } = await createStartedHang();
    await openMyHang(host);

    await tap(`Dismiss ${guests[0].name}`);

    await gone('People you met');
    expect(await host.list('/crew/suggestions')).toEqual([]);
  });

  it('brings a dismissed person back with Undo', async () => {
    const { host, guests } = await createStartedHang();
    await openCrew(host);
    await tap(`Dismiss ${guests[0].name}`);
    await gone('People you met');

    await tap('Undo');

    expect(await shown('People you met')).toBeOnTheScreen();
  });

  it.each([
    ['Add', (name) => `Add ${name} to Crew`],
    ['Dismiss', (name) => `Dismiss ${name}`],
  ])('answers one person for a double tap on %s', async (_button, labelFor) => {
    const {
      host,
      guests: [first, next],
    } = await createStartedHang(2);
    await openCrew(host);
    await tap(labelFor(first.name));
    await eventually(() => expect(screen.queryAllByLabelText(labelFor(first.name)).length).toBe(0));

    await tap(labelFor(next.name));

    await tap(next.name);
    await shown('In common');
    expect(await host.list('/crew/suggestions')).toMatchObject([{ id: next.id }]);
  });

  it('reaches all of 66 people', async () => {
    const { community, admin: host } = await createCommunity();
    const hang = await postHang(host, community);
    for (let met = 0; met < 66; met += 1) {
      const guest = await createMember(community);
      await guest.askToJoin(hang.id);
      await host.decide(hang.id, guest.id, 'approve');
    }
    travelTo('2027-03-30T17:15');
    await openCrew(host);

    await tap('Show more');
    await eventually(() => expect(screen.getAllByText('Add').length).toBe(50));
    await tap('Show more');

    await eventually(() => expect(screen.getAllByText('Add').length).toBe(66));
  });
});
