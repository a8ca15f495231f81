import {
  chooseSegment,
  createCommunity,
  createHang,
  createMember,
  createUser,
  eventually,
  gone,
  openApp,
  openTab,
  postHang,
  screen,
  server,
  setSwitch,
  shown,
  tap,
  typeInto,
} from '@stoopside/dev/app';
import { openAppBehindProxy } from '@stoopside/dev/app/network';
import { stored } from '@stoopside/dev/app/storage';
import { openCommunity, openSettings } from './steps';

describe('Edit community', () => {
  it('shows the change after saving, with no question', async () => {
    const phone = await openSettings((await createCommunity()).admin, 'Edit community');
    await tap('Gym');

    await tap('Save changes');

    await shown('Gym · 1 member');
    expect(phone.questions).toEqual([]);
  });

  it("keeps another admin's change that was made while it was open", async () => {
    const { community, admin } = await createCommunity({ joinPolicy: 'open' });
    await openSettings(admin, 'Edit community');
    await typeInto('Name', 'Birch House');
    await admin.call('PATCH', `/communities/${community.id}`, { joinPolicy: 'link_or_place' });

    await tap('Save changes');

    await shown('Birch House');
    expect(await admin.getCommunity(community.id)).toMatchObject({ joinPolicy: 'link_or_place' });
  });

  it.each(['Gym', 'Radius: more', 'Link or place'])(
    'asks before discarding a tap on "%s"',
    async (control) => {
      const phone = await openSettings((await createCommunity()).admin, 'Edit community');
      await tap(control);

      await tap('Back');

      expect(phone.questions).toMatchObject([{ title: 'Discard your changes?' }]);
    },
  );
});

describe('membership', () => {
  it("ends on a removed member's open screen", async () => {
    const { community, admin } = await createCommunity();
    const member = await createMember(community);
    await admin.say(community.chatId, 'The door code is 4711');
    await openCommunity(member);
    await shown(/The door code/);

    await admin.removeMember(community.id, member.id);

    await shown('Your access to this community has ended');
    expect(screen.queryByText(/The door code/)).toBeNull();
  });

  it('cannot be given up by the last admin', async () => {
    const { community, admin } = await createCommunity();
    await createMember(community);

    await openSettings(admin, 'Leave community');

    expect(await shown(/^You are the last admin/)).toBeOnTheScreen();
  });

  it('of the only member ends with an offer to delete the community', async () => {
    const phone = await openCommunity((await createCommunity()).admin);
    await tap('Community settings');

    await tap('Leave community');

    await shown('Find your community');
    expect(phone.questions).toMatchObject([{ title: 'Delete Maple Court?' }]);
  });

  it('can be given up by an admin who has promoted another', async () => {
    const { community, admin } = await createCommunity();
    await createMember(community, { name: 'Leo' });
    await openSettings(admin, 'Manage members');
    await tap('Manage Leo');
    await tap('Make admin');
    await gone('Make admin');
    await tap('Back');

    await tap('Leave community');

    expect(await shown('Find your community')).toBeOnTheScreen();
  });
});

describe('Members', () => {
  async function createCommunityWithLeo() {
    const { community, admin } = await createCommunity();
    return { community, admin, leo: await createMember(community, { name: 'Léo' }) };
  }

  it('can be searched by name', async () => {
    const { admin, leo } = await createCommunityWithLeo();
    await openCommunity(leo);
    await chooseSegment('Members');
    await shown(admin.name);

    await typeInto('Search members', 'leo');

    await gone(admin.name);
    expect(await shown(/^Léo/)).toBeOnTheScreen();
  });

  it('shows an admin how each person joined', async () => {
    const { admin } = await createCommunityWithLeo();

    await openSettings(admin, 'Manage members');

    expect(await shown(/^Joined from the map/)).toBeOnTheScreen();
  });

  it('lets an admin remove someone who left lately', async () => {
    const { community, admin, leo } = await createCommunityWithLeo();
    await leo.leaveCommunity(community.id);
    await openSettings(admin, 'Manage members');
    await chooseSegment('Left lately');
    await tap('Manage Léo');

    await tap('Remove member');

    await shown('Nobody has left lately');
    expect(await leo.getCommunity(community.id)).toMatchObject({ myStatus: 'removed' });
  });
});

it.each([
  ['Members', ({ host }) => host.name],
  ['Hangs', ({ hang }) => hang.title],
])('shows %s as last seen after a restart offline', async (tab, textIn) => {
  const setup = await createHang();
  const phone = await openCommunity(setup.admin);
  await chooseSegment(tab);
  await shown(textIn(setup));
  await stored(tab === 'Members' ? '"members"' : '"hangs","community"');

  phone.setNetwork(false);
  phone.restart();
  await openTab('Communities');
  await tap(/^Maple Court/);
  await chooseSegment(tab);

  expect(await shown(textIn(setup))).toBeOnTheScreen();
});

it('switches off "Tell me about new hangs"', async () => {
  const { community, admin } = await createCommunity();
  await openCommunity(admin);
  await chooseSegment('Hangs');

  await setSwitch('Tell me about new hangs', false);

  await eventually(async () =>
    expect(await admin.getCommunity(community.id)).toMatchObject({ notifyNewHangs: false }),
  );
});

it('offers a newcomer "Start a community" on Activity', async () => {
  await openApp(await createUser());

  await tap('Start a community');

  expect(await shown('New community')).toBeOnTheScreen();
});

describe('a join', () => {
  it('shows on a phone that has the community open', async () => {
    const { community } = await createCommunity();
    await openCommunity(await createMember(community));
    await screen.findByRole('button', { name: 'Leave community' });

    await createMember(community);

    expect(await shown('Apartments · 3 members')).toBeOnTheScreen();
  });

  it('costs no request from a phone that shows something else', async () => {
    const { community, admin } = await createCommunity();
    const { proxy } = await openAppBehindProxy(await createMember(community));
    await openTab('Communities');
    await shown('Apartments · 2 members');
    await openTab('Activity');
    const earlierRequests = proxy.timesCarried('GET /communities');

    await createMember(community);

    // Events keep their order, so once this hang shows, the phone has handled the join.
    await shown((await postHang(admin, community)).title);
    expect(proxy.timesCarried('GET /communities')).toBe(earlierRequests);
  });
});

describe('a community with values that only a newer server knows', () => {
  async function createUnknownKind() {
    const setup = await createCommunity();
    await server.context.db.query(`
      ALTER TABLE communities
        DROP CONSTRAINT IF EXISTS communities_place_type_check,
        DROP CONSTRAINT IF EXISTS communities_join_policy_check;
      ALTER TABLE memberships DROP CONSTRAINT IF EXISTS memberships_joined_via_check;
      UPDATE communities SET place_type = 'library', join_policy = 'by_vote'
      WHERE id = '${setup.community.id}';
      UPDATE memberships SET joined_via = 'vote' WHERE community_id = '${setup.community.id}'`);
    return setup;
  }

  it("has a pin's sheet", async () => {
    const { community } = await createUnknownKind();
    await openApp(await createUser(), { at: community, phone: { MapCanvas: null } });
    await openTab('Map');

    await tap('Maple Court');

    expect(await shown('1 member')).toBeOnTheScreen();
  });

  it('can be managed', async () => {
    const { admin } = await createUnknownKind();

    await openSettings(admin, 'Manage members');

    expect(await shown(/^Joined /)).toBeOnTheScreen();
  });
});
