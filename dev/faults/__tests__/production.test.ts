import { afterAll, describe, expect, it } from 'vitest';
import { HttpClient } from '../../testing/client/http';
import { openDeployment } from '../deployment';
import { createNeighbours } from '../neighbours';

const deployment = await openDeployment();
afterAll(deployment.close);
const { inbox, databaseProxy } = deployment;
const [first, second] = await Promise.all([deployment.start(), deployment.start()]);

describe('the production build', () => {
  it('sends the sign-in code by SMTP, from MAIL_FROM', async () => {
    await new HttpClient(first.url).call('POST', '/auth/code/request', {
      email: 'new@stoopside.test',
    });

    expect(await inbox.take('new@stoopside.test')).toMatchObject({
      from: { value: [{ name: 'Stoopside', address: 'hello@stoopside.test' }] },
      text: expect.stringMatching(/code is \d{6}\./),
    });
  });

  it('takes a hang from sign-in to its group chat', async () => {
    const { host, member, communityId, hangId } = await createNeighbours(deployment, first);
    const third = await deployment.signUp(first);
    await third.joinCommunity(communityId);
    for (const guest of [member, third]) {
      await guest.askToJoin(hangId);
      await host.decide(hangId, guest.id, 'approve');
    }

    const { chatId } = await host.openGroupChat(hangId);
    await member.say(chatId, 'See you there');

    expect(await third.listMessages(chatId)).toMatchObject([{ text: 'See you there' }]);
  });

  it.each([
    ['HTML', '<b>Tea</b> & <a href="x">cake</a>', '<b>Tea</b> & <a href="x">cake</a>'],
    [
      'line breaks',
      'Tea\r\nBcc: other@stoopside.test\r\n.\r\nand cake',
      'Tea Bcc: other@stoopside.test . and cake',
    ],
    ["mail's own escapes", '=?utf-8?Q?Tea=0Acake?=', '=?utf-8?Q?Tea=0Acake?='],
  ])('keeps a title with %s as text in an e-mail', async (_kind, title, asStored) => {
    const { host, member, hangId } = await createNeighbours(deployment, first);
    await host.editHang(hangId, { title });

    await member.askToJoin(hangId);

    expect(await inbox.take(host.email)).toMatchObject({
      recipients: [host.email],
      subject: expect.stringContaining(asStored),
      text: expect.stringContaining(asStored),
      html: false,
    });
  });
});

describe('two processes', () => {
  it('both come up when they start together on an empty database', async () => {
    const replies = await Promise.all([first, second].map(({ url }) => fetch(`${url}/health`)));

    expect(replies.map((reply) => reply.status)).toEqual([200, 200]);
  });

  it('carry a message of 4,000 emoji', async () => {
    const { host, member, chatId } = await createNeighbours(deployment, first, second);
    const socket = await member.connect();
    const text = '🎉'.repeat(4000);

    await host.say(chatId, text);

    expect(await socket.waitFor('message:new')).toMatchObject({ text });
  });

  it('carry a burst in its order', async () => {
    const { host, member, chatId } = await createNeighbours(deployment, first, second);
    const [sender, reader] = await Promise.all([host.connect(), member.connect()]);
    const texts = Array.from({ length: 50 }, (_, index) => `Message ${index}`);

    await Promise.all(texts.map((text) => sender.send({ chatId, text })));

    await reader.waitFor('message:new', ({ seq }) => seq === texts.length);
    expect(reader.heard('message:new').map(({ text }) => text)).toEqual(texts);
  });

  it('carry a change to a hang', async () => {
    const { host, member, hangId } = await createNeighbours(deployment, first, second);
    const socket = await member.connect();

    await host.editHang(hangId, { title: 'Tea on the roof' });

    expect(await socket.waitFor('hang:changed')).toEqual({ hangId });
  });

  it('send nothing more to a member whom the other one removed', async () => {
    const { host, member, communityId, chatId } = await createNeighbours(deployment, first, second);
    const [removed, witness] = await Promise.all([member.connect(), host.at(second.url).connect()]);

    await host.removeMember(communityId, member.id);
    await host.say(chatId, 'Members only');

    await Promise.all([removed.waitFor('access:changed'), witness.waitFor('message:new')]);
    await removed.roundTrip();
    expect(removed.heard('message:new')).toEqual([]);
  });

  it('close a socket whose session signed out on the other one', async () => {
    const user = await deployment.signUp(first);
    const socket = await user.at(second.url).connect();

    await user.call('DELETE', '/auth/session');

    expect(await socket.closed).toBe('io server disconnect');
  });

  it('share their files', async () => {
    const user = await deployment.signUp(first);
    const { key } = await user.upload('notes.txt', Buffer.from('Bins on Monday'));

    const download = await user.at(second.url).fetch('GET', `/files/${key}`);

    expect(await download.text()).toBe('Bins on Monday');
  });

  it('share a rate limit', async () => {
    const replies = await Promise.all(
      [first, second, first, second, first, second].map(({ url }) =>
        new HttpClient(url).fetch('POST', '/auth/code/request', { email: 'eager@stoopside.test' }),
      ),
    );

    expect(replies.map((reply) => reply.status).sort()).toEqual([204, 204, 204, 204, 204, 429]);
  });

  it('notify live someone who is connected to the other one', async () => {
    const { host, member, hangId } = await createNeighbours(deployment, first, second);
    const socket = await host.connect();

    await member.askToJoin(hangId);

    const delivery = await Promise.race([socket.waitFor('notification'), inbox.take(host.email)]);
    expect(delivery).toMatchObject({ kind: 'asked', hangId });
  });

  it('mail someone who is connected to neither', async () => {
    const { host, member, hangId } = await createNeighbours(deployment, first, second);

    await member.askToJoin(hangId);

    expect((await inbox.take(host.email)).subject).toContain('Milo asked to join');
  });

  it('never pass a session token through the database', async () => {
    const { host, member, hangId } = await createNeighbours(deployment, first, second);
    const socket = await host.connect();

    await member.askToJoin(hangId);

    await socket.waitFor('notification');
    expect(databaseProxy.hasCarried(host.token)).toBe(false);
  });
});
