import { MINUTE_MS } from '@stoopside/contract';
import { fireEvent } from '@testing-library/react-native';
import {
  createCommunity,
  createHang,
  screen,
  setSwitch,
  shown,
  tap,
  typeInto,
} from '@stoopside/dev/app';
import { COFFEE, localTime, openAppNow, openMyHang, passTime, travelTo } from './hangSteps';

beforeEach(() => travelTo('2027-03-30T15:00'));

async function openNewHang() {
  const { admin: host } = await createCommunity();
  const phone = await openAppNow(host);
  await tap('New hang');
  await shown('What are you up for?');
  return { host, phone };
}

async function postAndRead(host) {
  await tap('Post hang');
  await shown(/^Hosted by you/);
  return host.list('/me/hangs');
}

describe('posting a hang', () => {
  it('takes three taps from the board, with a title that suits the type', async () => {
    const { host } = await openNewHang();

    await tap('Walk');

    expect(await postAndRead(host)).toMatchObject([
      { type: 'walk', title: 'A walk round the block', startsAt: localTime('2027-03-30T16:00') },
    ]);
  });

  it("keeps the host's own title when the type changes", async () => {
    await openNewHang();
    await typeInto('Title', 'Chess in the lobby');

    await tap('Game');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Chess in the lobby');
  });

  it('posts every field as it was filled in', async () => {
    const { host, phone } = await openNewHang();
    phone.pickedTime = new Date('2027-04-02T18:30');

    await tap('Pick a time');
    await typeInto('Where', 'Roof terrace');
    await typeInto('Note', 'Bring a mug');
    await tap('Limit the group: more');
    await setSwitch('Show to people nearby', false);

    expect(await postAndRead(host)).toMatchObject([
      {
        startsAt: localTime('2027-04-02T18:30'),
        placeText: 'Roof terrace',
        note: 'Bring a mug',
        cap: 3,
        showNearby: false,
      },
    ]);
  });

  it('says who will see the hang as "Show to people nearby" changes', async () => {
    await openNewHang();
    await shown('Visible to Maple Court and anyone within 5 km');

    await setSwitch('Show to people nearby', false);

    expect(await shown('Visible only to Maple Court and people invited')).toBeOnTheScreen();
  });

  it('still means now by "Now" after ten minutes of typing', async () => {
    const { host, phone } = await openNewHang();
    await tap('Now');

    passTime(phone, 10 * MINUTE_MS);

    expect(await postAndRead(host)).toMatchObject([{ startsAt: localTime('2027-03-30T15:10') }]);
  });

  it('asks nothing on leaving a form in which only the clock has moved', async () => {
    const { phone } = await openNewHang();
    passTime(phone, 10 * MINUTE_MS);

    await tap('Back');

    expect(phone.questions).toEqual([]);
  });

  it('says beside the time that it has passed', async () => {
    const { phone } = await openNewHang();
    phone.pickedTime = new Date('2027-03-30T09:00');

    await tap('Pick a time');

    expect(await shown('That time has already passed')).toBeOnTheScreen();
  });

  it('posts one hang for a double tap', async () => {
    const { host } = await openNewHang();
    const button = screen.getByRole('button', { name: 'Post hang' });

    fireEvent.press(button);
    fireEvent.press(button);

    await shown(/^Hosted by you/);
    expect(await host.list('/me/hangs')).toHaveLength(1);
  });
});

describe('editing a hang', () => {
  const startsAt = localTime('2027-03-31T00:30:17.250');

  it.each([
    ['before it starts', '2027-03-30T15:00'],
    ['after it has started', '2027-03-31T01:00'],
  ])('keeps the exact start when only the title changes, %s', async (_when, now) => {
    const { hang, host } = await createHang({ startsAt });
    travelTo(now);
    await openMyHang(host);
    await tap('Edit');

    await typeInto('Title', 'Tea instead');
    await tap('Save changes');

    await shown('Tea instead');
    expect(await host.getHang(hang.id)).toMatchObject({ title: 'Tea instead', startsAt });
  });

  it('keeps what was typed when the save is refused', async () => {
    const { host } = await createHang();
    await openMyHang(host);
    await tap('Edit');
    await typeInto('Note', 'Second floor today');
    travelTo('2027-03-30T20:00');

    await tap('Save changes');

    await shown('This hang has expired');
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Second floor today');
  });
});

describe('hosting again', () => {
  it('repeats a 7:00 PM hang at 7:00 PM after the clocks have gone back', async () => {
    const plan = { type: 'game', placeText: 'Lounge', note: 'Bring cards', cap: 4 };
    const { host } = await createHang({ ...plan, startsAt: '2027-03-31T19:00:00+13:00' });
    travelTo('2027-04-01T10:00');
    await openAppNow(host);
    await tap('My hangs');
    await tap('Past');
    await tap(COFFEE);

    await tap('Host again');

    expect(await postAndRead(host)).toMatchObject([
      { ...plan, title: COFFEE, startsAt: new Date('2027-04-07T19:00+12:00').toISOString() },
    ]);
  });
});
