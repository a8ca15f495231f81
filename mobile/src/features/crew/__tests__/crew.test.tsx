import {
  createMember,
  eventually,
  gone,
  openTab,
  postHang,
  screen,
  shown,
  tap,
  typeInto,
} from '@stoopside/dev/app';
import {
  COFFEE,
  localTime,
  openAppNow,
  openMyHang,
  row,
  travelTo,
} from '../../hangs/__tests__/hangSteps';
import { createCrew, openCrew } from './crewSteps';

beforeEach(() => travelTo('2027-03-30T15:00'));

describe('the Crew tab', () => {
  it('searches without regard to case or accents', async () => {
    const { community, me } = await createCrew();
    await me.addToCrew((await createMember(community, { name: 'Leo' })).id);
    await openCrew(me);

    await typeInto('Search your Crew', 'ZOE ');

    await gone('Leo');
    expect(row('Zoë')).toBeOnTheScreen();
  });

  it('brings a removed person back with Undo', async () => {
    const { me, zoe } = await createCrew();
    await openCrew(me);
    await tap('Zoë');
    await tap('Remove from Crew');

    await tap('Undo');

    await eventually(async () => expect(await me.list('/crew')).toMatchObject([{ id: zoe.id }]));
  });

  it('says what someone is hosting', async () => {
    const { community, me, zoe } = await createCrew();
    await postHang(zoe, community, { startsAt: localTime('2027-03-31T09:00') });

    await openCrew(me);

    expect(await shown('Hosting coffee tomorrow, 9:00 AM')).toBeOnTheScreen();
  });

  it('opens the hang that someone is hosting', async () => {
    const { community, me, zoe } = await createCrew();
    await postHang(zoe, community);
    await openCrew(me);

    await tap(/^Hosting coffee today/);

    expect(await shown('Ask to join')).toBeOnTheScreen();
  });

  it('opens an existing direct chat while offline', async () => {
    const { me, zoe } = await createCrew();
    await zoe.say((await zoe.openDirectChat(me.id)).id, 'Coffee soon?');
    const phone = await openCrew(me);
    await shown('Zoë');
    await openTab('Chats');
    await shown('Coffee soon?');
    await openTab('Crew');
    phone.setNetwork(false);

    await tap('Message Zoë');

    expect(await screen.findByLabelText('Message')).toBeOnTheScreen();
  });

  it('starts a direct chat, which the other person sees from the first message', async () => {
    const { me, zoe } = await createCrew();
    await openCrew(me);
    await tap('Message Zoë');

    await typeInto('Message', 'Coffee soon?');
    await tap('Send');

    await eventually(async () =>
      expect((await zoe.list('/chats'))[0]).toMatchObject({
        kind: 'direct',
        lastMessage: { text: 'Coffee soon?' },
      }),
    );
  });
});

describe('Crew marks', () => {
  it('counts your Crew on a card', async () => {
    const { community, me, zoe } = await createCrew();
    await postHang(zoe, community);

    await openAppNow(me);

    await eventually(() => expect(row(COFFEE)).toHaveTextContent(/1 from your Crew/));
  });

  it('marks a request from your Crew', async () => {
    const { community, me, zoe } = await createCrew();
    await zoe.askToJoin((await postHang(me, community)).id);

    await openMyHang(me);

    await eventually(() => expect(row('Zoë')).toHaveTextContent(/Crew$/));
  });
});
