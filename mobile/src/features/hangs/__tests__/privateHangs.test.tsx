import { SECOND_MS } from '@stoopside/contract';
import {
  createCommunity,
  createMember,
  eventually,
  openTab,
  postHang,
  screen,
  shown,
  tap,
} from '@stoopside/dev/app';
import { createCrew, planWithCrew } from './crewSteps';
import { COFFEE, openAppNow, openMyHang, passTime, postAndRead, row } from './hangSteps';

describe('planning with the Crew', () => {
  it('posts a private hang in four taps beyond choosing the people', async () => {
    const { host } = await createCrew();

    await planWithCrew(host);

    const [{ id }] = await postAndRead(host);
    expect(await host.getHang(id)).toMatchObject({ inviteOnly: true, invited: { length: 3 } });
  });

  it('does not start the next hang as private', async () => {
    const { community, host, crew } = await createCrew();
    await postHang(host, community, { inviteOnly: true, inviteeIds: [crew[0].id] });
    await openAppNow(host);

    await tap('New hang');

    expect(await screen.findByRole('radio', { name: 'The community' })).toBeChecked();
  });

  it('starts a new hang from a profile with that person invited', async () => {
    const { host } = await createCrew();
    await openAppNow(host);
    await openTab('Crew');
    await tap('Ana');

    await tap('Invite to a hang');
    await tap('New hang');

    const [{ id }] = await postAndRead(host);
    expect((await host.getHang(id)).invited).toMatchObject([{ displayName: 'Ana' }]);
  });

  it('asks before Back drops the people picked', async () => {
    const { host } = await createCrew();
    const phone = await planWithCrew(host);

    await tap('Back');

    expect(phone.questions).toMatchObject([{ title: 'Discard your changes?' }]);
  });

  it('stays on the form and names someone who can no longer be invited', async () => {
    const { community, host, crew } = await createCrew();
    await planWithCrew(host);
    await host.removeMember(community.id, crew[0].id);

    await tap('Post and invite 3');

    expect(await screen.findByRole('alert')).toHaveTextContent(/Ana/);
  });

  it('leaves out someone who is taken off in the form', async () => {
    const { host, crew } = await createCrew();
    await planWithCrew(host);

    await tap("Don't invite Ana");

    await postAndRead(host);
    expect(await crew[0].list('/me/hangs')).toEqual([]);
  });
});

describe('the audience', () => {
  it.each([
    ['People nearby', 'Visible to Maple Court and anyone within 5 km'],
    ['Only people I invite', 'Private: visible only to people invited'],
  ])('"%s" is spelled out above Post', async (audience, words) => {
    const { admin } = await createCommunity();
    await openAppNow(admin);
    await tap('New hang');
    await shown('Visible only to Maple Court and people invited');

    await tap(audience);

    expect(await shown(words)).toBeOnTheScreen();
  });

  it('cannot be private with nobody invited', async () => {
    const { admin } = await createCommunity();
    await openAppNow(admin);
    await tap('New hang');
    await tap('Only people I invite');

    await tap('Post hang');

    expect(await shown('Choose who to invite')).toBeOnTheScreen();
  });
});

describe('a private hang', () => {
  async function createInvitation() {
    const { community, admin: host } = await createCommunity();
    const guest = await createMember(community);
    const hang = await postHang(host, community, { inviteOnly: true, inviteeIds: [guest.id] });
    return { community, hang, host, guest };
  }

  it.each([
    ['Accept', "You're going"],
    ["Can't make it", "You said you can't make it"],
  ])('is answered with "%s" in two taps', async (answer, words) => {
    const { guest } = await createInvitation();
    const phone = await openAppNow(guest);

    await tap(COFFEE);
    await tap(answer);

    expect(await shown(words)).toBeOnTheScreen();
    expect(phone.questions).toEqual([]);
  });

  it('lets someone who said no change their mind', async () => {
    const { guest } = await createInvitation();
    const phone = await openMyHang(guest);
    await tap("Can't make it");
    await shown("You said you can't make it");
    passTime(phone, SECOND_MS);

    await tap('Accept');

    expect(await shown("You're going")).toBeOnTheScreen();
  });

  it("shows the host who can't make it", async () => {
    const { hang, host, guest } = await createInvitation();
    await openMyHang(host);
    await shown('No answer yet');

    await guest.leaveHang(hang.id);

    await screen.findByRole('heading', { name: "Can't make it" });
    expect(row(guest.name)).toBeOnTheScreen();
  });

  it('lets the host take someone who said no off its list', async () => {
    const { hang, host, guest } = await createInvitation();
    await guest.leaveHang(hang.id);
    await openMyHang(host);

    await tap(`Withdraw ${guest.name}'s invitation`);

    await eventually(() => expect(guest.getHang(hang.id)).rejects.toMatchObject({ status: 404 }));
  });

  it('still reads as private to someone from another community who said no', async () => {
    const { community, guest } = await createInvitation();
    await guest.leaveCommunity(community.id);
    await openMyHang(guest);

    await tap("Can't make it");

    await shown("You said you can't make it");
    expect(await shown('Private: visible only to people invited')).toBeOnTheScreen();
  });

  it('can be opened to the community', async () => {
    const { community, host } = await createInvitation();
    const neighbour = await createMember(community);
    await openMyHang(host);

    await tap('Open to Maple Court');

    await eventually(async () => expect(await neighbour.list('/board/mine')).toHaveLength(1));
  });
});
