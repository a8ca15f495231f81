import { SECOND_MS } from '@stoopside/contract';
import { createMember, openTab, screen, shown, tap } from '@stoopside/dev/app';
import { conversationReads, openChat } from '@stoopside/dev/app/chatting';
import { dropConnection, requestsDuring, untilIdle } from '@stoopside/dev/app/idle';
import { createNeighbours, openAppAtChat, sayFile, viewedFile } from './chatSteps';

const CHECK_OF_SAVED_FILES = 'POST /files/available';

/** The member has saved a file, is on Activity, and has not read Rex's last message. */
async function lookAwayFromChat() {
  const neighbours = await createNeighbours();
  const { chatId, admin, member, rex } = neighbours;
  await sayFile(admin, chatId);
  const opened = await openAppAtChat(member, 'Maple Court');
  await tap(/^PDF · /);
  await viewedFile(opened.phone);
  await tap('Back');
  await openTab('Activity');
  const message = await rex.say(chatId, 'Wrong chat');
  await screen.findByRole('tab', { name: 'Chats, 1 unread' });
  return { ...neighbours, ...opened, message };
}

function deleteMessage({ rex, message }) {
  return rex.call('DELETE', `/messages/${message.id}`);
}

function rename({ rex }) {
  return rex.changeAccount({ displayName: 'Rex Reformed' });
}

describe('a deletion in a closed chat', () => {
  it("costs that chat's row and a check of the saved files", async () => {
    const setup = await lookAwayFromChat();

    const requests = await requestsDuring(setup.proxy, () => deleteMessage(setup));

    expect(requests).toEqual([`GET /chats/${setup.chatId}`, CHECK_OF_SAVED_FILES]);
  });

  it("clears the tab's badge", async () => {
    await deleteMessage(await lookAwayFromChat());

    expect(await screen.findByLabelText('Chats')).toBeOnTheScreen();
  });

  it('leaves only the other messages to read offline', async () => {
    const setup = await lookAwayFromChat();

    await deleteMessage(setup);

    await untilIdle();
    setup.phone.setNetwork(false);
    await openChat('Maple Court');
    await conversationReads(['Rules.pdf']);
  });
});

describe('a new name', () => {
  it('costs a phone that is not showing it nothing', async () => {
    const setup = await lookAwayFromChat();

    expect(await requestsDuring(setup.proxy, () => rename(setup))).toEqual([]);
  });

  it('is in the list of chats when that is opened', async () => {
    await rename(await lookAwayFromChat());
    await untilIdle();

    await openTab('Chats');

    expect(await shown('Rex Reformed: Wrong chat')).toBeOnTheScreen();
  });

  it('reaches the list of chats while that is in view', async () => {
    const setup = await lookAwayFromChat();
    await openTab('Chats');
    await untilIdle();

    await rename(setup);

    expect(await shown('Rex Reformed: Wrong chat')).toBeOnTheScreen();
  });
});

it('a pin in a closed chat costs nothing', async () => {
  const { proxy, admin, message } = await lookAwayFromChat();

  const requests = await requestsDuring(proxy, () =>
    admin.call('PUT', `/messages/${message.id}/pin`),
  );

  expect(requests).toEqual([]);
});

describe('saved files', () => {
  it('are checked once after a restart of the server', async () => {
    const { phone, proxy } = await lookAwayFromChat();

    const requests = await requestsDuring(proxy, async () => {
      await dropConnection(proxy);
      phone.clock.advance(5 * SECOND_MS);
    });

    expect(requests.filter((request) => request === CHECK_OF_SAVED_FILES)).toHaveLength(1);
  });

  it('are not checked when a new chat has the list fetched', async () => {
    const { proxy, community, member } = await lookAwayFromChat();
    const writer = await createMember(community);
    const { id } = await writer.openDirectChat(member.id);

    const requests = await requestsDuring(proxy, () => writer.say(id, 'Hello'));

    expect(requests).toEqual(['GET /chats', `GET /chats/${id}/messages`]);
  });
});
