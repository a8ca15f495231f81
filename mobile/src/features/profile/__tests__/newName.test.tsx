import {
  createCommunity,
  createMember,
  gone,
  openApp,
  openTab,
  screen,
  shown,
  tap,
} from '@stoopside/dev/app';

it("shows a writer's new name on their earlier messages in an open chat", async () => {
  const { community, admin: reader } = await createCommunity();
  const writer = await createMember(community, { name: 'Maya' });
  await writer.say(community.chatId, 'Hello');
  await reader.say(community.chatId, 'Welcome');
  await openApp(reader);
  await openTab('Chats');
  await tap(new RegExp(community.name));
  await screen.findByLabelText('Message');
  await shown('Maya');

  await writer.changeAccount({ displayName: 'Maya Okafor' });

  expect(await shown('Maya Okafor')).toBeOnTheScreen();
  await gone('Maya');
});
