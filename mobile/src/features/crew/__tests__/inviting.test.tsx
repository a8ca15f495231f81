import { eventually, gone, postHang, screen, shown, tap } from '@stoopside/dev/app';
import { fireEvent } from '@testing-library/react-native';
import { COFFEE, openAppNow, openMyHang, row, travelTo } from '../../hangs/__tests__/hangSteps';
import { createCrew } from './crewSteps';

beforeEach(() => travelTo('2027-03-30T15:00'));

describe('the picker of people to invite', () => {
  async function openPicker(host) {
    const phone = await openMyHang(host);
    await tap('Invite your Crew');
    return phone;
  }

  async function createOwnHang() {
    const crew = await createCrew();
    return { ...crew, hang: await postHang(crew.me, crew.community) };
  }

  /** The screen under the picker has a Back of its own. */
  function tapBack() {
    fireEvent.press(screen.getAllByRole('button', { name: 'Back' }).at(-1));
  }

  it('invites those who are picked', async () => {
    await openPicker((await createOwnHang()).me);

    await tap('Zoë');
    await tap('Invite 1 person');

    expect(await shown(/No answer yet/)).toBeOnTheScreen();
  });

  it('asks before Back drops those who are picked', async () => {
    const phone = await openPicker((await createOwnHang()).me);
    phone.answersYes = false;
    await tap('Zoë');

    tapBack();

    expect(phone.questions).toMatchObject([{ title: 'Discard your changes?' }]);
    expect(await shown('Invite 1 person')).toBeOnTheScreen();
  });

  it('closes with no question when nobody is picked', async () => {
    const phone = await openPicker((await createOwnHang()).me);
    await shown('In your Crew');

    tapBack();

    await gone('In your Crew');
    expect(phone.questions).toEqual([]);
  });
});

describe('an invitation', () => {
  async function createInvitation() {
    const { community, me, zoe } = await createCrew();
    const hang = await postHang(me, community);
    await me.inviteToHang(hang.id, [zoe.id]);
    return { me, zoe };
  }

  it('gives a seat to someone who accepts under My hangs', async () => {
    const { zoe } = await createInvitation();
    await openAppNow(zoe);
    await tap('1 invitation');

    await tap('Accept');

    await eventually(() => expect(row(COFFEE)).toHaveTextContent(/Going/));
  });

  it("tells the host about someone who can't make it", async () => {
    const { me, zoe } = await createInvitation();
    await openAppNow(zoe);
    await tap('1 invitation');

    await tap("Can't make it");

    await shown('No hangs coming up');
    expect((await me.list('/updates'))[0]).toMatchObject({ text: "Zoë can't make it" });
  });
});
