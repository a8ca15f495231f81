import { HOUR_MS } from '@stoopside/contract';
import { createCommunity, createHang, createHangWithChat, createMember } from '@stoopside/dev/app';
import { eventually, openApp, postHang, screen, server, shown, tap } from '@stoopside/dev/app';
import { testing } from '@stoopside/dev/app';
import { untilIdle } from '@stoopside/dev/app/idle';
import { openAppBehindProxy } from '@stoopside/dev/app/network';
import { startNewerServer } from './newerServer';

function findBell(name) {
  return screen.findByRole('button', { name });
}

function serverCountBecomes(user, unreadCount) {
  return eventually(async () => expect(await user.get('/updates')).toMatchObject({ unreadCount }));
}

describe('the bell', () => {
  it('counts a new Update', async () => {
    const { hang, host, admin } = await createHang();
    await openApp(host);
    await shown(hang.title);

    await admin.askToJoin(hang.id);

    expect(await findBell('Updates, 1 unread')).toBeOnTheScreen();
  });

  it('clears once the list has been seen', async () => {
    await openApp((await createHang({ askers: 1 })).host);
    await tap('Updates, 1 unread');
    await shown('New');

    await tap('Back');

    expect(await findBell('Updates')).toBeOnTheScreen();
  });

  it('is cleared on the server while the list is still open, so closing the app loses nothing', async () => {
    const { host } = await createHang({ askers: 1 });
    await openApp(host);

    await tap('Updates, 1 unread');

    await serverCountBecomes(host, 0);
  });
});

describe('Updates that were read offline', () => {
  async function readOffline() {
    const { host } = await createHang({ askers: 1 });
    const phone = await openApp(host);
    await findBell('Updates, 1 unread');
    phone.setNetwork(false);
    await tap('Updates, 1 unread');
    await shown('New');
    return { host, phone };
  }

  it('leave the bell clear', async () => {
    await readOffline();

    await tap('Back');

    expect(await findBell('Updates')).toBeOnTheScreen();
  });

  it('are marked read on the server at the next connection, even after a restart', async () => {
    const { host, phone } = await readOffline();

    phone.restart();
    phone.setNetwork(true);

    await serverCountBecomes(host, 0);
  });
});

describe('the list', () => {
  it('says how long ago an Update came, rounded down', async () => {
    const { host } = await createHang({ askers: 1, title: 'Tea' });
    server.clock.advance(1.75 * HOUR_MS);
    await openApp(host);

    await tap('Updates, 1 unread');

    expect(await shown('Tea · 1 hour ago')).toBeOnTheScreen();
  });

  it('opens the hang from a row', async () => {
    const { host, askers } = await createHang({ askers: 1, note: 'Bring a mug' });
    await openApp(host);
    await tap('Updates, 1 unread');

    await tap(`${askers[0].name} asked to join`);

    expect(await shown('Bring a mug')).toBeOnTheScreen();
  });

  it('opens the chat from “opened the group chat”', async () => {
    const { host, guests, chatId } = await createHangWithChat();
    await host.say(chatId, 'Who has milk?');
    await openApp(guests[0]);
    await tap(/^Updates, /);

    await tap(`${host.name} opened the group chat`);

    expect(await shown('Who has milk?')).toBeOnTheScreen();
  });

  it('opens a community’s members from a join', async () => {
    const { community, admin } = await createCommunity();
    await createMember(community, { name: 'Noor' });
    await openApp(admin);
    await tap('Updates, 1 unread');

    await tap('Noor joined');

    expect(await shown('Noor')).toBeOnTheScreen();
  });

  it('keeps an Update new while it stays open and others arrive', async () => {
    const { hang, host, admin } = await createHang({ askers: 1 });
    await openApp(host);
    await tap('Updates, 1 unread');
    await serverCountBecomes(host, 0);

    await admin.askToJoin(hang.id);

    await eventually(() => expect(screen.getAllByText('New')).toHaveLength(2));
  });

  it('follows a hang’s new title while it is open', async () => {
    const { hang, host, guests } = await createHang({ guests: 1, title: 'Tea' });
    await openApp(guests[0]);
    await tap('Updates, 1 unread');
    await untilIdle();

    await host.editHang(hang.id, { title: 'Cake' });

    expect(await shown(/^Cake · /)).toBeOnTheScreen();
  });

  it('shows a new hang while it is open', async () => {
    const { community, admin } = await createCommunity();
    await openApp(await createMember(community));
    await tap('Updates');
    await shown('No updates yet');

    await postHang(admin, community);

    expect(await shown(`${admin.name} posted a new hang`)).toBeOnTheScreen();
  });
});

describe('an Update whose kind and link this app does not know', () => {
  async function receiveUnknownUpdate() {
    const { hang, host, community } = await createHang();
    const apiUrl = await startNewerServer({ '"asked"': '"waved"', '/h/': '/w/' });
    await openApp(host, { phone: { apiUrl } });
    await shown(hang.title);
    await (await createMember(community, { name: 'Noor' })).askToJoin(hang.id);
  }

  it('shows its text as a notification', async () => {
    await receiveUnknownUpdate();

    expect(await shown('Noor asked to join')).toBeOnTheScreen();
  });

  it('opens the list, which shows its text', async () => {
    await receiveUnknownUpdate();

    await tap('Open');

    expect(await screen.findByRole('button', { name: /^Noor asked to join/ })).toBeOnTheScreen();
    expect(await shown('New')).toBeOnTheScreen();
  });
});

describe('a notification', () => {
  it('that the app has shown is not e-mailed', async () => {
    const { hang, host, admin } = await createHang();
    await openApp(host);
    await shown(hang.title);

    await admin.askToJoin(hang.id);
    await shown(`${admin.name} asked to join`);
    await findBell('Updates, 1 unread');
    await testing.sendWaitingMail();

    expect(server.mailbox.to(host.email)).toEqual([]);
  });

  it('of a new hang opens it', async () => {
    const { community, admin } = await createCommunity();
    await openAppBehindProxy(await createMember(community));
    await postHang(admin, community, { note: 'Bring a mug' });

    await tap('Open');

    expect(await shown('Bring a mug')).toBeOnTheScreen();
  });

  it('of a new hang costs no request for Updates', async () => {
    const { community, admin } = await createCommunity();
    const { proxy } = await openAppBehindProxy(await createMember(community));

    await postHang(admin, community, { title: 'Tea' });
    await eventually(() => expect(screen.getAllByText('Tea')).toHaveLength(2));

    expect(proxy.timesCarried('GET /updates')).toBe(1);
  });
});
