import { randomUUID } from 'node:crypto';
import { createDirectChat } from '@stoopside/dev/testing';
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
