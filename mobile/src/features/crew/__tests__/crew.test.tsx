import {
  createCommunity,
  createHang,
  createMember,
  eventually,
  gone,
  openTab,
  postHang,
  setSwitch,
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

beforeEach(() => travelTo('2027-03-30T15:00'));

/** Two neighbours. Zoë is in my Crew. */
async function createCrew() {
  const { community, admin: me } = await createCommunity();
  const zoe = await createMember(community, { name: 'Zoë' });
  await me.addToCrew(zoe.id);
  return { community, me, zoe };
}

async function openCrew(user) {
  await openAppNow(user);
  await openTab('Crew');
}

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

describe('People you met', () => {
  async function createStartedHang() {
    const { host, guests } = await createHang({ guests: 1 });
    travelTo('2027-03-30T17:15');
    return { host, guest: guests[0] };
  }

  it('moves someone into the Crew with one tap', async () => {
    const { host, guest } = await createStartedHang();
    await openCrew(host);

    await tap(`Add ${guest.name} to Crew`);

    await eventually(() =>
      expect(row(guest.name)).toHaveTextContent(/1 hang together · on 30 Mar/),
    );
  });

  it('dismisses someone for good from the hang itself', async () => {
    const { host, guest } = await createStartedHang();
    await openMyHang(host);

    await tap(`Dismiss ${guest.name}`);

    await gone('People you met');
    expect(await host.list('/crew/suggestions')).toEqual([]);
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

describe('inviting', () => {
  async function createInvitation() {
    const { community, me, zoe } = await createCrew();
    const hang = await postHang(me, community);
    await me.inviteToHang(hang.id, [zoe.id]);
    return { me, zoe };
  }

  it('works from "Plan a hang with your Crew"', async () => {
    const { me } = await createCrew();
    await openCrew(me);

    await tap('Plan a hang with your Crew');
    await tap('Invite your Crew');
    await tap('Zoë');
    await tap('Invite 1 person');
    await tap('Post and invite 1');

    await eventually(() => expect(row('Zoë')).toHaveTextContent(/No answer yet/));
  });

  it('works from Hang detail', async () => {
    const { community, me } = await createCrew();
    await postHang(me, community);
    await openMyHang(me);

    await tap('Invite your Crew');
    await tap('Zoë');
    await tap('Invite 1 person');

    await eventually(() => expect(row('Zoë')).toHaveTextContent(/No answer yet/));
  });

  it('adds the earlier guests to the people picked in the form, when hosting again', async () => {
    const { host, guests, admin: neighbour } = await createHang({ guests: 1 });
    await openMyHang(host);
    await tap('Host again');
    await tap('Invite your Crew');
    await tap(neighbour.name);
    await tap('Invite 1 person');

    await setSwitch('Invite the same people', true);
    await tap(/^Post and invite/);

    await shown('No answer yet');
    expect(row(guests[0].name)).toHaveTextContent(/No answer yet/);
    expect(row(neighbour.name)).toHaveTextContent(/No answer yet/);
  });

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
    expect(await me.list('/updates')).toMatchObject([{ text: "Zoë can't make it" }]);
  });
});
