import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@stoopside/contract';
import {
  createDirectChat,
  createHang,
  createUser,
  HttpClient,
  OPERATOR_EMAIL,
} from '@stoopside/dev/testing';
import { useTestServer } from '@stoopside/dev/testing/vitest';
import { describe, expect, it } from 'vitest';
import { runCommand } from '../commandLine';

const server = await useTestServer();

function run(...words) {
  return runCommand(server.context, words);
}

async function createReportedMessage(text = 'Something nasty') {
  const { first: writer, second: reader, chatId } = await createDirectChat();
  const message = await writer.say(chatId, text);
  const report = await reader.report({ targetUserId: writer.id, messageId: message.id });
  return { writer, reader, chatId, message, report };
}

async function signIn({ email }) {
  const visitor = new HttpClient(server.url);
  await visitor.call('POST', '/auth/code/request', { email });
  const code = server.mailbox.latestCodeFor(email);
  return visitor.call('POST', '/auth/code/verify', { email, code });
}

describe('reports', () => {
  it('gives the ids that the other commands take', async () => {
    const { report, writer, message } = await createReportedMessage();

    expect(await run('reports')).toMatch(
      new RegExp(`${report.id}.*${writer.id}.*${message.id}`, 's'),
    );
  });

  it("keeps a user's text on its own line", async () => {
    await createReportedMessage('Hi\nAbout       someone else');

    expect(await run('reports')).not.toContain('\nAbout       someone else');
  });

  it('leaves out one that was resolved', async () => {
    const { report } = await createReportedMessage();

    await run('resolve', report.id);

    expect(await run('reports')).not.toContain(report.id);
  });
});

it('deletes a message of a direct chat', async () => {
  const { reader, chatId, message } = await createReportedMessage();

  await run('delete-message', message.id);

  expect(await reader.listMessages(chatId)).toMatchObject([{ deleted: true, text: null }]);
});

describe('a suspension', () => {
  it.each(['id', 'email'])('by %s signs the person out', async (field) => {
    const person = await createUser();

    await run('suspend', person[field]);

    await expect(person.get('/me')).rejects.toMatchObject({ status: 401 });
  });

  it('refuses their sign-in, and says whom to write to', async () => {
    const person = await createUser();

    await run('suspend', person.id);

    await expect(signIn(person)).rejects.toThrow(OPERATOR_EMAIL);
  });

  it('lets them sign in again once it is lifted', async () => {
    const person = await createUser();
    await run('suspend', person.id);

    await run('lift', person.email);

    expect(await signIn(person)).toMatchObject({ user: { id: person.id } });
  });

  it('cancels the hangs that they host', async () => {
    const { hang, host, guests } = await createHang({ guests: 1 });

    await run('suspend', host.id);

    expect(await guests[0].getHang(hang.id)).toMatchObject({ status: 'cancelled' });
  });

  it('ends their weekly hang', async () => {
    const { host, admin } = await createHang({ weekly: true });

    await run('suspend', host.id);

    server.clock.advance(DAY_MS);
    await server.runJobs();
    expect(await admin.list('/board/mine')).toEqual([]);
  });

  it('frees their seats', async () => {
    const { hang, host, guests } = await createHang({ guests: 1 });

    await run('suspend', guests[0].id);

    expect(await host.getHang(hang.id)).toMatchObject({ joinedCount: 1 });
  });

  it('takes them off the map', async () => {
    const { first, second } = await createDirectChat();
    await first.call('PUT', '/presence', { lat: 1, lng: 1, consent: true });

    await run('suspend', first.id);

    expect(await second.list('/presence')).toEqual([]);
  });

  it('of the only admin passes their open reports to the operator', async () => {
    const { community, admin, first, second } = await createDirectChat();
    const report = await first.report({ targetUserId: second.id, communityId: community.id });

    await run('suspend', admin.id);

    await server.settled();
    expect(JSON.stringify(server.mailbox.to(OPERATOR_EMAIL))).toContain(report.id);
  });
});

it.each([[[]], [['ban']], [['suspend']], [['resolve', '12']], [['lift', 'a@b.test', 'c@d.test']]])(
  'answers %j with the usage',
  async (words) => {
    await expect(run(...words)).rejects.toThrow('Usage:');
  },
);

it.each(['resolve', 'delete-message', 'suspend', 'lift'])(
  'refuses to %s an unknown id',
  async (command) => {
    await expect(run(command, randomUUID())).rejects.toMatchObject({ code: 'not_found' });
  },
);
