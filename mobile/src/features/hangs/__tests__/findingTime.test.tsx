import {
  eventually,
  openTab,
  postHang,
  screen,
  setSwitch,
  shown,
  tap,
  testing,
} from '@stoopside/dev/app';
import { createCrew, planWithCrew } from './crewSteps';
import { COFFEE, localTime, openAppNow, openMyHang, postAndRead, row, travelTo } from './hangSteps';

const THURSDAY = localTime('2027-06-03T19:00');
const FRIDAY = localTime('2027-06-04T19:00');

beforeEach(() => travelTo('2027-06-01T15:00'));

async function offerThursdayOrFriday() {
  const { community, host, crew } = await createCrew();
  const hang = await postHang(host, community, {
    inviteOnly: true,
    inviteeIds: crew.map(({ id }) => id),
    timeOptions: [THURSDAY, FRIDAY],
    startsAt: FRIDAY,
  });
  return { hang, host, crew };
}

describe('the form', () => {
  it('posts the three times that the host offers', async () => {
    const { host } = await createCrew();
    const phone = await planWithCrew(host);
    phone.pickedTime = new Date('2027-06-06T11:00');

    await setSwitch('Find a time', true);
    await tap('Add a time');
    await tap('Change Tomorrow, 7:00 PM');

    const [{ timeOptions }] = await postAndRead(host);
    expect(timeOptions.map(({ startsAt }) => startsAt)).toEqual([
      THURSDAY,
      FRIDAY,
      localTime('2027-06-06T11:00'),
    ]);
  });

  it('goes back to one time when the hang stops being private', async () => {
    const { host } = await createCrew();
    await planWithCrew(host);
    await setSwitch('Find a time', true);

    await tap('The community');

    expect(await postAndRead(host)).toMatchObject([{ timeOptions: null }]);
  });
});

describe('a guest', () => {
  it('reads "Finding a time" on the board', async () => {
    const { crew } = await offerThursdayOrFriday();

    await openAppNow(crew[0]);

    await eventually(() => expect(row(COFFEE)).toHaveTextContent(/Finding a time/));
  });

  it('answers in two taps, and sees who else can', async () => {
    const { hang, crew } = await offerThursdayOrFriday();
    await crew[1].setAvailability(hang.id, [THURSDAY]);
    await openAppNow(crew[0]);

    await tap('1 invitation');
    await tap('Thu, 7:00 PM');

    expect(await shown('2 can: Ben, You')).toBeOnTheScreen();
  });

  it('can tick two of the times', async () => {
    const { crew } = await offerThursdayOrFriday();
    await openMyHang(crew[0]);

    await tap('Thu, 7:00 PM');
    await screen.findByRole('checkbox', { checked: true });
    await tap('Fri, 7:00 PM');

    await eventually(() => expect(screen.getAllByText('1 can: You').length).toBe(2));
  });

  it('can answer that none of the times works', async () => {
    const { hang, crew } = await offerThursdayOrFriday();
    await openMyHang(crew[0]);

    await tap('None of these work');

    await shown(/has your answer/);
    expect(await crew[0].getHang(hang.id)).toMatchObject({ myTimes: [] });
  });
});

describe('the host', () => {
  it('sees the best time', async () => {
    const { hang, host, crew } = await offerThursdayOrFriday();
    await openMyHang(host);

    await crew[0].setAvailability(hang.id, [THURSDAY, FRIDAY]);
    await crew[1].setAvailability(hang.id, [FRIDAY]);

    expect(await shown('Best time · 2 can: Ana, Ben')).toBeOnTheScreen();
  });

  it('picks in one tap, which seats those who can come', async () => {
    const { hang, host, crew } = await offerThursdayOrFriday();
    await crew[0].setAvailability(hang.id, [THURSDAY]);
    await openMyHang(host);

    await tap('Pick Thu, 7:00 PM');

    expect(await shown('2 joined')).toBeOnTheScreen();
  });

  it('is offered no calendar entry before the pick', async () => {
    const { host } = await offerThursdayOrFriday();

    await openMyHang(host);

    await shown('Pick a time');
    expect(screen.queryByRole('button', { name: 'Add to calendar' })).toBeNull();
  });

  it('gets no guest list of themselves alone', async () => {
    const { host } = await offerThursdayOrFriday();

    await openMyHang(host);

    await shown('No answer yet');
    expect(screen.queryByRole('heading', { name: '1 joined' })).toBeNull();
  });

  it('reads "Finding a time" when adding a file to it', async () => {
    const { host, crew } = await offerThursdayOrFriday();
    await testing.sendDocument(host, (await host.openDirectChat(crew[0].id)).id, 'Menu.pdf');
    await openAppNow(host);
    await openTab('Chats');
    await tap(/^Files$/);

    await tap('More for Menu.pdf');

    expect(await screen.findByRole('button', { name: /^Add to/ })).toHaveTextContent(
      /Finding a time/,
    );
  });
});

it('says that no time was picked once the last has passed', async () => {
  const { crew } = await offerThursdayOrFriday();
  travelTo('2027-06-04T19:10');

  await openMyHang(crew[0]);

  expect(await shown('No time was picked')).toBeOnTheScreen();
  expect(screen.queryByText('When can you make it?')).toBeNull();
});
