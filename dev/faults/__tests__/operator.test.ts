import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { afterAll, expect, it } from 'vitest';
import { createDirectChat, createUser, OPERATOR_EMAIL } from '../../testing';
import { useTestServer } from '../../testing/useTestServer';
import { buildProductionServer, OPERATOR_ENTRY } from '../productionServer';
import { startSmtpInbox } from '../smtpInbox';

await buildProductionServer();
const server = await useTestServer();
const inbox = await startSmtpInbox();
afterAll(() => inbox.close());

function runOperator(...words) {
  return promisify(execFile)(process.execPath, [OPERATOR_ENTRY, ...words], {
    env: {
      DATABASE_URL: server.databaseUrl,
      SMTP_URL: inbox.url,
      MAIL_FROM: 'hello@stoopside.test',
      SUPPORT_EMAIL: OPERATOR_EMAIL,
      PUBLIC_URL: server.url,
      FILES_DIR: server.filesDir,
    },
  });
}

it('prints the open reports', async () => {
  const { first, second } = await createDirectChat();
  const report = await first.report({ targetUserId: second.id });

  expect((await runOperator('reports')).stdout).toContain(report.id);
});

it("closes a suspended person's socket on the running server", async () => {
  const person = await createUser();
  const socket = await person.connect();

  await runOperator('suspend', person.id);

  expect(await socket.closed).toBe('io server disconnect');
});

it('tells an open chat of a deleted message', async () => {
  const { first, second, chatId } = await createDirectChat();
  const message = await first.say(chatId, 'Something nasty');
  const socket = await second.connect();

  await runOperator('delete-message', message.id);

  expect(await socket.waitFor('chat:changed')).toMatchObject({ chatId });
});

it('prints its usage and fails when given no command', async () => {
  await expect(runOperator()).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringMatching(/^Usage:/),
  });
});
