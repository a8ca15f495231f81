import { createCommunity, createDirectChat, createHang, createUser } from '@stoopside/dev/app';
import { handset, openApp, openTab, screen, server, shown } from '@stoopside/dev/app';
import { tap, typeInto } from '@stoopside/dev/app';

const NOTE = 'Bring a mug';

async function signIn(email) {
  await typeInto('E-mail', email);
  await tap('Send me a code');
  await shown('Check your e-mail');
  await typeInto('6-digit code', server.mailbox.latestCodeFor(email));
}

/** Android can close the app's screen, and open it again later in the same process. */
function reopenInSameProcess(phone, launchUrl = handset.launchUrl) {
  screen.unmount();
  handset.launchUrl = launchUrl;
  phone.start();
}

describe('a link', () => {
  it('in the e-mail about a new hang opens that hang', async () => {
    const { admin } = await createHang({ note: NOTE });
    const [launchUrl] = /^http\S+$/m.exec(server.mailbox.to(admin.email)[0].text);

    await openApp(admin, { launchUrl });

    expect(await shown(NOTE)).toBeOnTheScreen();
  });

  it('to a chat opens it in the running app', async () => {
    const { first, second, chatId } = await createDirectChat();
    await first.say(chatId, 'Are you in?');
    const phone = await openApp(second);
    await openTab('Crew');

    phone.openLink(`${server.url}/open/chat/${chatId}`);

    expect(await shown('Are you in?')).toBeOnTheScreen();
  });

  it('to a community’s reports opens them', async () => {
    const { community, admin, first, second } = await createDirectChat();
    await first.report({ targetUserId: second.id, communityId: community.id, text: 'Very rude' });

    await openApp(admin, { launchUrl: `stoopside://open/reports/${community.id}` });

    expect(await shown(/Very rude/)).toBeOnTheScreen();
  });

  it('waits through sign-in', async () => {
    const { hang, admin } = await createHang({ note: NOTE });
    await openApp(null, { launchUrl: hang.url });

    await signIn(admin.email);

    expect(await shown(NOTE)).toBeOnTheScreen();
  });

  it('waits through a new sign-in when the stored one has ended', async () => {
    const { hang, admin } = await createHang({ note: NOTE });
    const phone = await openApp(admin);
    await shown(hang.title);
    screen.unmount();
    await admin.call('DELETE', '/auth/session');
    handset.launchUrl = hang.url;
    phone.start();

    await signIn(admin.email);

    expect(await shown(NOTE)).toBeOnTheScreen();
  });
});

describe('an invite link', () => {
  async function createInviteUrl() {
    const { community, admin } = await createCommunity({ name: 'Maple Court' });
    return (await admin.createInvite(community.id)).url;
  }

  it('waits through a restart in the middle of Profile setup', async () => {
    const phone = await openApp(null, { launchUrl: await createInviteUrl() });
    await signIn('restarter@stoopside.test');
    await typeInto('Name', 'Ada');
    handset.launchUrl = null;

    phone.restart();
    await typeInto('Name', 'Ada');
    await tap('Continue');

    expect(await shown('Maple Court')).toBeOnTheScreen();
  });

  it('opens when it starts the app again in a living process', async () => {
    const phone = await openApp(await createUser());
    await openTab('Crew');

    reopenInSameProcess(phone, await createInviteUrl());

    expect(await shown('Maple Court')).toBeOnTheScreen();
  });

  it('does not open a second time when the app starts again in that process', async () => {
    const phone = await openApp(await createUser(), { launchUrl: await createInviteUrl() });
    await shown('Maple Court');

    reopenInSameProcess(phone);
    await openTab('Crew');

    expect(await shown(/Meet people in hangs/)).toBeOnTheScreen();
  });
});
