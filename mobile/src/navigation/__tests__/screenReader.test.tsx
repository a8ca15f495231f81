import {
  createHangWithChat,
  createMember,
  createUser,
  eventually,
  openApp,
  openTab,
  screen,
  shown,
  testing,
} from '@stoopside/dev/app';
import { act, render } from '@testing-library/react-native';
import { Pressable, Text, TextInput } from 'react-native';

function textIn(node) {
  return typeof node === 'string' ? node : node.children.map(textIn).join('');
}

function lacksRoleOrName(node) {
  if (typeof node.type !== 'string') return false;
  const { onClick, role, accessibilityRole, accessibilityLabel } = node.props;
  const hasLabel = Boolean(accessibilityLabel ?? node.props['aria-label']);

  if (/TextInput|Switch/.test(node.type)) return !hasLabel;
  if (!onClick) return false;
  return !(role ?? accessibilityRole) || !(hasLabel || textIn(node));
}

function unlabelledControls() {
  return screen.UNSAFE_root.findAll(lacksRoleOrName).map((node) => `${node.type}: ${textIn(node)}`);
}

async function goTo(name, params) {
  const { props } = await eventually(() =>
    screen.UNSAFE_root.find((node) => node.props.route?.name === 'Home'),
  );
  act(() => props.navigation.navigate(name, params));
}

/** A host and admin with something on every screen. */
async function createBusyHost() {
  const { community, admin, hang, host, guests, chatId } = await createHangWithChat({ askers: 1 });
  const [guest, reporter] = guests;
  await guest.changeAccount({ displayName: 'Ana Silva', bio: 'Plays chess' });
  await admin.setRole(community.id, host.id, 'admin');
  await host.addToCrew(guest.id);
  const invite = await host.createInvite(community.id);
  const message = await testing.sendDocument(guest, chatId, 'Rules.pdf');
  await host.call('PUT', `/messages/${message.id}/pin`);
  await reporter.report({
    targetUserId: guest.id,
    messageId: message.id,
    reason: 'spam',
    text: 'Adverts',
  });
  const pest = await createMember(community);
  await host.block(pest.id);

  const params = {
    communityId: community.id,
    hangId: hang.id,
    chatId,
    userId: guest.id,
    targetUserId: guest.id,
    code: invite.code,
  };
  return { host, params };
}

describe('the check', () => {
  it.each([
    [
      'a button with no role',
      <Pressable onPress={jest.fn()}>
        <Text>Join</Text>
      </Pressable>,
    ],
    ['a button with no name', <Pressable role="button" onPress={jest.fn()} />],
    ['a field with no label', <TextInput />],
  ])('finds %s', (_name, control) => {
    render(control);

    expect(unlabelledControls()).toHaveLength(1);
  });
});

describe('a screen reader can announce every control', () => {
  let busy;

  beforeAll(async () => {
    busy = await createBusyHost();
  });

  it('on Sign-in', async () => {
    await openApp(null);
    await screen.findByLabelText(/mail/i);

    expect(unlabelledControls()).toEqual([]);
  });

  it("on a newcomer's Activity", async () => {
    await openApp(await createUser());
    await shown('Start a community');

    expect(unlabelledControls()).toEqual([]);
  });

  it.each([
    ['Activity', 'Coffee on the steps'],
    ['Communities', /open report/],
    ['Map', 'Show me on map'],
    ['Chats', /Rules\.pdf/],
    ['Crew', 'Ana Silva'],
    ['Profile', 'Edit profile'],
  ])('on the %s tab', async (tab, content) => {
    await openApp(busy.host);

    await openTab(tab);
    await shown(content);

    expect(unlabelledControls()).toEqual([]);
  });

  it.each([
    ['Hang', 'Approve'],
    ['CreateHang', 'Post hang'],
    ['EditHang', /^Save/],
    ['TellGuests', 'Send'],
    ['CancelHang', /^Reason/],
    ['MyHangs', 'Coffee on the steps'],
    ['Updates', /asked to join/],
    ['Chat', 'Ana Silva'],
    ['ChatFiles', 'Rules.pdf'],
    ['ChatPins', 'Rules.pdf'],
    ['Files', 'Rules.pdf'],
    ['Community', /members/],
    ['CreateCommunity', 'Gym'],
    ['EditCommunity', 'Gym'],
    ['CommunitySettings', 'Invite links'],
    ['InviteLinks', 'Revoke'],
    ['NewInvite', '30 days'],
    ['ManageMembers', 'Ana Silva'],
    ['ReviewReports', /Adverts/],
    ['EnterInvite', 'Enter invite link'],
    ['Person', 'Plays chess'],
    ['Report', 'Spam'],
    ['EditProfile', /^Save/],
    ['Settings', 'Sign out'],
    ['BlockedPeople', 'Unblock'],
    ['DeleteAccount', /^Delete/],
  ])('on %s', async (name, content) => {
    await openApp(busy.host);

    await goTo(name, busy.params);
    await shown(content);

    expect(unlabelledControls()).toEqual([]);
  });
});
