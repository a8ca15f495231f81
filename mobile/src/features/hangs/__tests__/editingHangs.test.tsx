import {
  createFullHang,
  createHang,
  eventually,
  screen,
  shown,
  tap,
  typeInto,
} from '@stoopside/dev/app';
import { localTime, openMyHang, travelTo } from './hangSteps';

beforeEach(() => travelTo('2027-03-30T15:00'));

async function openEdit(host) {
  const phone = await openMyHang(host);
  await tap('Edit');
  await shown('What are you up for?');
  return phone;
}

describe('editing a hang', () => {
  const startsAt = localTime('2027-03-31T00:30:17.250');

  it.each([
    ['before it starts', '2027-03-30T15:00'],
    ['after it has started', '2027-03-31T01:00'],
  ])('keeps the exact start when only the title changes, %s', async (_when, now) => {
    const { hang, host } = await createHang({ startsAt });
    travelTo(now);
    await openEdit(host);

    await typeInto('Title', 'Tea instead');
    await tap('Save changes');

    await shown('Tea instead');
    expect(await host.getHang(hang.id)).toMatchObject({ title: 'Tea instead', startsAt });
  });

  it('keeps what was typed when the save is refused', async () => {
    const { host } = await createHang();
    await openEdit(host);
    await typeInto('Note', 'Second floor today');
    travelTo('2027-03-30T20:00');

    await tap('Save changes');

    await shown('This hang has expired');
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Second floor today');
  });

  it('keeps the time of day when the hang moves to tomorrow', async () => {
    const { host } = await createHang({ startsAt: localTime('2027-03-30T22:00') });
    await openEdit(host);

    await tap('Tomorrow');

    expect(await shown('Tomorrow, 10:00 PM')).toBeOnTheScreen();
  });

  it('keeps the title when the type changes', async () => {
    const { hang, host } = await createHang();
    await openMyHang(host);
    await host.editHang(hang.id, { title: 'Coffee and a chat' });
    await shown('Coffee and a chat');
    await tap('Edit');

    await tap('Walk');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Coffee and a chat');
  });

  it('keeps a change that was made on another phone meanwhile', async () => {
    const { hang, host } = await createHang({ placeText: 'Lobby' });
    await openEdit(host);
    await host.editHang(hang.id, { placeText: 'Roof', showNearby: false });

    await typeInto('Title', 'Tea instead');
    await tap('Save changes');

    await shown('Tea instead');
    expect(await host.getHang(hang.id)).toMatchObject({ placeText: 'Roof', showNearby: false });
  });
});

describe('the limit of a full hang with a waitlist', () => {
  async function editFullHang() {
    const { hang, host, askers } = await createFullHang({ cap: 4, askers: 2 });
    for (const asker of askers) await host.decide(hang.id, asker.id, 'waitlist');
    return { hang, host, askers, phone: await openEdit(host) };
  }

  it('cannot be stepped below the joined count', async () => {
    await editFullHang();

    expect(screen.getByRole('button', { name: 'Limit the group: less' })).toBeDisabled();
  });

  it('names who a higher limit would seat, and takes no for an answer', async () => {
    const { hang, host, askers, phone } = await editFullHang();
    phone.answersYes = false;

    await tap('Limit the group: more');
    await tap('Save changes');

    await eventually(() =>
      expect(phone.questions).toMatchObject([
        { message: `The new limit gives a seat to ${askers[0].name}.` },
      ]),
    );
    expect(await host.getHang(hang.id)).toMatchObject({ cap: 4, joinedCount: 4 });
  });

  it('goes with "No limit", which seats everyone waiting', async () => {
    await editFullHang();

    await tap('No limit');
    await tap('Save changes');

    expect(await shown('6 joined')).toBeOnTheScreen();
  });
});
