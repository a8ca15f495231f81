import { format } from 'date-fns/format';
import {
  createDirectChat,
  createHangWithChat,
  createMember,
  eventually,
  openApp,
  openTab,
  screen,
  shown,
  tap,
} from '@stoopside/dev/app';
import { openChat, sayAll } from '@stoopside/dev/app/chatting';
import { openAppBehindProxy } from '@stoopside/dev/app/network';
import { stored } from '@stoopside/dev/app/storage';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { within } from '@testing-library/react-native';
import { createNeighbours, sayFile } from './chatSteps';

function findChatsTab(name) {
  return screen.findByRole('tab', { name });
}

function untilServerHas(user, chatId, fields) {
  return eventually(async () => expect(await user.get(`/chats/${chatId}`)).toMatchObject(fields));
}

describe('the list of chats', () => {
  it('previews and counts new messages as they arrive', async () => {
    const { chatId, admin, member } = await createNeighbours();
    await openApp(admin);
    await openTab('Chats');
    await shown('No messages yet');

    await sayAll(member, chatId, ['Hello', 'The lift\nis out']);

    expect(
      await screen.findByLabelText('Maple Court, 2 unread · Noor: The lift is out'),
    ).toBeOnTheScreen();
  });

  it('makes no request for a new message', async () => {
    const { chatId, admin, member } = await createNeighbours();
    await sayAll(member, chatId, ['Earlier', 'Later']);
    const { proxy } = await openAppBehindProxy(admin);
    await openTab('Chats');
    await stored('Earlier');
    const requestsBefore = proxy.timesCarried('GET /chats');

    await member.say(chatId, 'News');

    await stored('News');
    expect(proxy.timesCarried('GET /chats')).toBe(requestsBefore);
  });

  it("shows the date of a hang's chat", async () => {
    const { hang, host } = await createHangWithChat();
    await openApp(host);

    await openTab('Chats');

    const row = within(await screen.findByRole('button', { name: 'Coffee on the steps' }));
    expect(row.getByText(format(hang.startsAt, 'd'))).toBeOnTheScreen();
    expect(row.getByText(format(hang.startsAt, 'MMM'))).toBeOnTheScreen();
  });

  it('leads to the files of all chats', async () => {
    const { chatId, admin, member } = await createNeighbours();
    await sayFile(admin, chatId);
    await openApp(member);
    await openTab('Chats');

    await tap(/^Files$/);

    expect(await shown('Rules.pdf')).toBeOnTheScreen();
  });

  it('opens a chat of a kind that is newer than the app', async () => {
    const { first, second, chatId } = await createDirectChat();
    await sayAll(second, chatId, ['Earlier', 'Later']);
    const phone = await openApp(first);
    await stored('Earlier');
    phone.setNetwork(false);
    const cache = JSON.parse(await AsyncStorage.getItem('stoopside.cache'), (_key, value) =>
      value?.kind === 'direct' ? { ...value, kind: 'channel', person: null } : value,
    );
    await AsyncStorage.setItem('stoopside.cache', JSON.stringify(cache));
    phone.restart();

    await openChat(second.name);

    expect(await shown('Earlier')).toBeOnTheScreen();
  });
});

describe("the tab's badge", () => {
  async function openAppWithOneUnread() {
    const { chatId, admin, member } = await createNeighbours();
    const message = await admin.say(chatId, 'Hello');
    const opened = await openAppBehindProxy(member);
    await findChatsTab('Chats, 1 unread');
    return { ...opened, chatId, admin, member, message };
  }

  async function readOffline() {
    const opened = await openAppWithOneUnread();
    await stored('syncedSeq');
    opened.phone.setNetwork(false);
    await openChat('Maple Court');
    await shown('Hello');
    await tap('Back');
    return opened;
  }

  it('counts a new message', async () => {
    const { chatId, admin } = await openAppWithOneUnread();

    await admin.say(chatId, 'Hello again');

    expect(await findChatsTab('Chats, 2 unread')).toBeOnTheScreen();
  });

  it('counts what is unread beyond the 50th chat', async () => {
    const { community, chatId, admin, member } = await createNeighbours();
    await admin.say(chatId, 'Hello');
    const others = await Promise.all(Array.from({ length: 50 }, () => createMember(community)));
    await Promise.all(others.map(({ id }) => member.openDirectChat(id)));

    await openApp(member);

    expect(await findChatsTab('Chats, 1 unread')).toBeOnTheScreen();
  });

  it('clears when the chat is read, even offline', async () => {
    await readOffline();

    expect(await screen.findByLabelText('Chats')).toBeOnTheScreen();
  });

  it('clears on the server after reading offline and restarting', async () => {
    const { phone, member, chatId } = await readOffline();

    phone.restart();
    phone.setNetwork(true);

    await untilServerHas(member, chatId, { unreadCount: 0 });
  });

  it("clears when the chat is read on the user's other phone", async () => {
    const { member, chatId, message } = await openAppWithOneUnread();

    await member.call('PUT', `/chats/${chatId}/read`, { seq: message.seq });

    expect(await screen.findByLabelText('Chats')).toBeOnTheScreen();
  });

  it('still counts a message that came while the server was being told of the last', async () => {
    const { proxy, chatId, admin, member } = await openAppWithOneUnread();
    proxy.holdAt('/read ');
    await openChat('Maple Court');
    await eventually(() => expect(proxy.isHolding()).toBe(true));
    await tap('Back');
    await admin.say(chatId, 'Not seen');
    await shown(/Not seen/);

    proxy.restore();
    await untilServerHas(member, chatId, { unreadCount: 1 });
    await admin.say(chatId, 'Nor this');

    expect(await findChatsTab('Chats, 2 unread')).toBeOnTheScreen();
  });
});

describe('muting', () => {
  async function muteDirectChat() {
    const { first, second, chatId } = await createDirectChat();
    await openApp(first);
    await openChat(second.name);
    await tap('Mute');
    await screen.findByLabelText('Unmute');
    return { me: first, other: second, chatId };
  }

  it('marks the chat in the list', async () => {
    const { other } = await muteDirectChat();

    await tap('Back');

    expect(screen.getByLabelText(`${other.name} · No messages yet · Muted`)).toBeOnTheScreen();
  });

  it('can be undone', async () => {
    const { me, chatId } = await muteDirectChat();

    await tap('Unmute');

    await untilServerHas(me, chatId, { muted: false });
  });
});
