import { MINUTE_MS } from '@stoopside/contract';
import {
  buildDocument,
  createCommunity,
  openApp,
  postHang,
  screen,
  shown,
  tap,
  typeInto,
} from '@stoopside/dev/app';
import { PhoneClock } from '@stoopside/dev/app/phoneClock';
import { fireEvent } from '@testing-library/react-native';
import { localTime, openAppNow, passTime, postAndRead, travelTo } from './hangSteps';

beforeEach(() => travelTo('2027-03-30T15:00:05'));

async function openNewHang() {
  const { community, admin: host } = await createCommunity({ placeType: 'gym' });
  const phone = await openAppNow(host);
  await tap('New hang');
  await shown('What are you up for?');
  return { community, host, phone };
}

describe('posting a hang', () => {
  it('takes two taps for a coffee', async () => {
    const { host, phone } = await openNewHang();

    expect(await postAndRead(host)).toMatchObject([{ type: 'coffee', showNearby: true }]);
    expect(phone.questions).toEqual([]);
  });

  it('suggests a title that suits the type', async () => {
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
    await tap('The community');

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

  it('posts a document with the hang', async () => {
    const { host, phone } = await openNewHang();
    phone.willPick({ 'Route.pdf': buildDocument('pdf') });

    await tap('Add a document');
    await shown('Route.pdf');

    const [{ id }] = await postAndRead(host);
    expect((await host.getHang(id)).documents).toMatchObject([{ name: 'Route.pdf' }]);
  });

  it('still means now by "Now" after ten minutes of typing', async () => {
    const { host, phone } = await openNewHang();
    await tap('Now');

    passTime(phone, 10 * MINUTE_MS);

    expect(await postAndRead(host)).toMatchObject([{ startsAt: localTime('2027-03-30T15:10') }]);
  });

  it('accepts "Now" from a phone whose clock is ten minutes slow', async () => {
    const { admin: host } = await createCommunity({ placeType: 'gym' });
    const clock = new PhoneClock();
    clock.advance(Date.parse('2027-03-30T14:50') - Date.now());
    await openApp(host, { phone: { clock } });
    await tap('New hang');

    await tap('Now');

    expect(await postAndRead(host)).toMatchObject([{ startsAt: localTime('2027-03-30T15:00') }]);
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

describe('after posting', () => {
  it('says that the community was told', async () => {
    await openNewHang();

    await tap('Post hang');

    expect(await shown('Posted, and Maple Court was told')).toBeOnTheScreen();
  });

  it('says that a fourth hang in a day was not announced', async () => {
    const { community, host } = await openNewHang();
    for (const title of ['One', 'Two', 'Three']) await postHang(host, community, { title });

    await tap('Post hang');

    expect(await shown("Posted, but Maple Court wasn't told")).toBeOnTheScreen();
  });

  it('offers to share the title, the time and the link', async () => {
    const { host, phone } = await openNewHang();
    await typeInto('Where', 'Flat 4B');
    const [{ url }] = await postAndRead(host);

    await tap('Share this hang');

    expect(phone.sharedTexts).toEqual([`Coffee and a chat\nTue 30 Mar, 4:00 PM\n${url}`]);
  });
});
