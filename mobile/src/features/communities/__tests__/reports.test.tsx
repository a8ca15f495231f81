import {
  chooseSegment,
  createCommunity,
  createHang,
  createMember,
  gone,
  longPress,
  openApp,
  openTab,
  screen,
  shown,
  tap,
  typeInto,
} from '@stoopside/dev/app';
import { openCommunity, openSettings } from './steps';

describe('a report', () => {
  const SPAM = /Cheap watches/;

  async function createSpam() {
    const { community, admin } = await createCommunity();
    const leo = await createMember(community, { name: 'Leo' });
    const reader = await createMember(community);
    const message = await leo.say(community.chatId, 'Cheap watches');
    const listReports = () => admin.list(`/communities/${community.id}/reports`);
    return { community, admin, leo, reader, message, listReports };
  }

  it('from a long press reaches the admins with the message', async () => {
    const { reader, listReports } = await createSpam();
    await openCommunity(reader);
    await longPress(SPAM);
    await tap('Report message');
    await shown(/^This goes to the community's admins/);
    await tap('Spam');
    await typeInto('What happened?', 'Third time');

    await tap('Send report');

    await shown('Report sent');
    expect(await listReports()).toMatchObject([
      { reason: 'spam', text: 'Third time', message: { text: 'Cheap watches' } },
    ]);
  });

  it('from a profile offers a block, which takes their words off the phone', async () => {
    const { reader } = await createSpam();
    await openCommunity(reader);
    await shown(SPAM);
    await chooseSegment('Members');
    await tap('Leo');
    await tap('Report');
    await tap('Harassment');
    await tap('Send report');

    await tap('Block them too');

    await tap(/^Maple Court/);
    await shown('No messages yet');
    expect(screen.queryByText(SPAM)).toBeNull();
  });

  it('lets the admin hide its message', async () => {
    const { community, admin, leo, reader, message } = await createSpam();
    await reader.report({ targetUserId: leo.id, messageId: message.id });
    await openSettings(admin, 'Reports');

    await tap('Hide message');

    await shown('Message hidden');
    expect(await reader.listMessages(community.chatId)).toEqual([]);
  });

  it('still lets the admin remove someone who has left, after hiding their message', async () => {
    const { community, admin, leo, reader, message } = await createSpam();
    await reader.report({ targetUserId: leo.id, messageId: message.id });
    await leo.leaveCommunity(community.id);
    await openSettings(admin, 'Reports');
    await tap('Hide message');
    await shown('Resolved');

    await tap('Remove member');

    expect(await shown('Message hidden · Member removed')).toBeOnTheScreen();
  });

  it("marks the community in the admin's list", async () => {
    const { admin, leo, reader, message } = await createSpam();
    await openApp(admin);
    await openTab('Communities');
    await shown('Maple Court');

    await reader.report({ targetUserId: leo.id, messageId: message.id });

    expect(await shown(/1 open report$/)).toBeOnTheScreen();
  });

  it('from a hang shows the admin its title and note', async () => {
    const { admin, hang, host, guests } = await createHang({ guests: 1, note: 'Bring cash' });
    await guests[0].report({ targetUserId: host.id, hangId: hang.id });

    await openSettings(admin, 'Reports');

    expect(await shown(`${hang.title} · Bring cash`)).toBeOnTheScreen();
  });

  it('lets the admin remove a member who has blocked them', async () => {
    const { admin, leo, reader, message } = await createSpam();
    await leo.block(admin.id);
    await reader.report({ targetUserId: leo.id, messageId: message.id });
    await openSettings(admin, 'Reports');

    await tap('Remove member');

    await gone('Remove member');
    expect(await leo.list('/communities')).toEqual([]);
  });
});
