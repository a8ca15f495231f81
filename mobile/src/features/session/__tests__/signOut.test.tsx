import AsyncStorage from '@react-native-async-storage/async-storage';
import { SECOND_MS } from '@stoopside/contract';
import {
  buildDocument,
  createCommunity,
  createDirectChat,
  createHangWithChat,
  createUser,
  eventually,
  openApp,
  openTab,
  screen,
  server,
  shown,
  tap,
  typeInto,
} from '@stoopside/dev/app';
import { conversationReads, delivered, openChat, send } from '@stoopside/dev/app/chatting';
import { untilIdle } from '@stoopside/dev/app/idle';
import { openAppBehindProxy } from '@stoopside/dev/app/network';
import { stored, storedText } from '@stoopside/dev/app/storage';
import { useConnectivity } from '../../../core/connectivity';

async function signOut() {
  await openTab('Profile');
  await tap('Sign out');
  await shown('Send me a code');
}

async function signIn({ email }) {
  await server.settled();
  const mailsBefore = server.mailbox.to(email).length;
  await typeInto('E-mail', email);
  await tap('Send me a code');
  await eventually(() => expect(server.mailbox.to(email).length).toBeGreaterThan(mailsBefore));
  await typeInto('6-digit code', server.mailbox.latestCodeFor(email));
}

function sessionEnded(user) {
  return eventually(async () => expect((await user.fetch('GET', '/me')).status).toBe(401));
}

describe('signing out', () => {
  /** Leaves lists, a reminder, a download, an unsent message and file, and a draft behind. */
  async function leaveThingsAndSignOut() {
    const { community, admin, host } = await createHangWithChat();
    await host.say(community.chatId, await host.upload('Lease.pdf', buildDocument('pdf')));
    const phone = await openApp(host);
    await openChat('Maple Court');
    await tap('Lease.pdf');
    await eventually(() => expect([...phone.handedFiles, ...phone.reminders]).toHaveLength(2));
    phone.setNetwork(false);
    await send('My secret');
    phone.willPick({ 'Payslip.pdf': buildDocument('pdf') });
    await tap('Attach a file');
    await typeInto('Message', 'My draft');
    await stored('Coffee on the steps', 'My secret', 'Payslip.pdf');
    await tap('Back');
    await signOut();
    phone.setNetwork(true);
    return { phone, community, admin, host };
  }

  it('leaves no list, unsent message, file or reminder on the phone', async () => {
    const { phone, host } = await leaveThingsAndSignOut();

    expect(await storedText()).not.toMatch(new RegExp(`Coffee|secret|Payslip|Lease|${host.id}`));
    expect(phone.reminders).toEqual([]);
    expect(phone.files.held.size).toBe(0);
  });

  it("sends and shows none of the last person's words in a chat that the next one shares", async () => {
    const { community, admin } = await leaveThingsAndSignOut();

    await signIn(admin);

    await openChat('Maple Court');
    expect(await screen.findByLabelText('Message')).toHaveDisplayValue('');
    await send('New here');
    await delivered(admin, community.chatId, ['Lease.pdf', 'New here']);
    await conversationReads(['Lease.pdf', 'New here']);
  });

  it("shows the next person none of the last one's lists while their own load", async () => {
    const { first, second: other } = await createDirectChat();
    const { proxy } = await openAppBehindProxy(first);
    await openTab('Chats');
    await shown(other.name);
    await signOut();
    proxy.holdAt('GET /chats');

    await signIn(await createUser());

    await openTab('Chats');
    expect(await screen.findByLabelText('Loading')).toBeOnTheScreen();
    expect(screen.queryByText(other.name)).toBeNull();
  });

  it('drops a file that was still being picked', async () => {
    const { admin } = await createCommunity();
    const phone = await openApp(admin);
    let finishMeasuring;
    phone.files.sizeOf = () => new Promise((resolve) => (finishMeasuring = resolve));
    await openChat('Maple Court');
    phone.willPick({ 'Payslip.pdf': buildDocument('pdf') });
    await tap('Attach a file');
    await tap('Back');
    await signOut();
    const discard = jest.spyOn(phone.files, 'discard');

    finishMeasuring(1000);

    await eventually(() => expect(discard).toHaveBeenCalled());
    expect(await storedText()).not.toContain('Payslip.pdf');
  });

  it('keeps what belongs to the phone, such as having asked about notifications', async () => {
    await AsyncStorage.setItem('stoopside.askedToNotify', 'true');
    await openApp(await createUser());

    await signOut();

    expect(await AsyncStorage.getItem('stoopside.askedToNotify')).toBe('true');
  });
});

describe('signing out on a stalled network', () => {
  async function signOutStalled() {
    const user = await createUser();
    const { phone, proxy } = await openAppBehindProxy(user);
    proxy.silence();
    await signOut();
    return { user, phone, proxy };
  }

  async function mend(proxy) {
    proxy.cut();
    await eventually(() => expect(useConnectivity.getState().serverAnswers).toBe(false));
    proxy.restore();
  }

  it('leads to the sign-in screen after a restart too', async () => {
    const { phone } = await signOutStalled();

    phone.restart();

    expect(await shown('Send me a code')).toBeOnTheScreen();
  });

  it('ends the session once the server can be reached', async () => {
    const { user, phone, proxy } = await signOutStalled();

    await mend(proxy);
    phone.clock.advance(30 * SECOND_MS);

    await sessionEnded(user);
  });

  it('ends the session at the next start', async () => {
    const { user, phone } = await signOutStalled();

    phone.apiUrl = server.url;
    phone.restart();

    await sessionEnded(user);
  });

  it("ends the session when the next person signs in, and keeps that person's token", async () => {
    const { user, phone, proxy } = await signOutStalled();
    await mend(proxy);

    await signIn(await createUser());

    await sessionEnded(user);
    await untilIdle();
    phone.restart();
    expect(await shown('My communities')).toBeOnTheScreen();
  });
});

it('a sign-out that is still owed survives the next person signing in and out', async () => {
  const user = await createUser();
  const { phone, proxy } = await openAppBehindProxy(user);
  proxy.cutAt('DELETE /auth/session');
  await signOut();
  await signIn(await createUser());
  await signOut();

  proxy.cut();
  proxy.restore();
  phone.clock.advance(30 * SECOND_MS);

  await sessionEnded(user);
});

it('signing out with no network erases the token once the network is back', async () => {
  const phone = await openApp(await createUser());
  await untilIdle();
  phone.setNetwork(false);
  await signOut();

  phone.setNetwork(true);

  await eventually(() => expect(phone.token).toBeNull());
});

describe('a reinstall, which only the secure store survives', () => {
  it('starts signed out, and erases the old token', async () => {
    const { token } = await createUser();

    const phone = await openApp(null, { phone: { token } });

    await shown('Send me a code');
    await eventually(() => expect(phone.token).toBeNull());
  });
});
