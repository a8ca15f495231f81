import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { afterAll, describe, expect, it } from 'vitest';
import { createThrowawayDatabase } from '../../server/databases';
import { openDeployment } from '../deployment';
import { createNeighbours } from '../neighbours';
import type { Settings } from '../productionServer';

const deployment = await openDeployment();
const emptyDatabase = await createThrowawayDatabase();
const folder = await mkdtemp(join(tmpdir(), 'stoopside-backup-'));
afterAll(async () => {
  await deployment.close();
  await emptyDatabase.drop();
  await rm(folder, { recursive: true });
});

async function runCommandsUnder(heading: string, settings: Settings) {
  const page = await readFile(new URL('../../../docs/production.md', import.meta.url), 'utf8');
  const [, commands] = /```sh\n(.*?)```/s.exec(page.split(`## ${heading}\n`)[1]);
  const env = { ...process.env, ...settings };
  await promisify(execFile)('sh', ['-ec', commands], { cwd: folder, env });
}

async function backUpThenRestore() {
  const original = { DATABASE_URL: deployment.databaseUrl, FILES_DIR: join(folder, 'original') };
  const restored = { DATABASE_URL: emptyDatabase.url, FILES_DIR: join(folder, 'restored') };
  const server = await deployment.start(original);
  const { host, member, chatId } = await createNeighbours(deployment, server);
  const file = await host.upload('rules.txt', Buffer.from('Bins on Monday'));
  await host.say(chatId, 'Before the backup');
  await host.say(chatId, file);

  await runCommandsUnder('Backups', original);
  await host.say(chatId, 'After the backup');
  await server.stop();
  await runCommandsUnder('Restoring a backup', restored);

  const { url } = await deployment.start(restored);
  return { host: host.at(url), member: member.at(url), chatId, file };
}

const { host, member, chatId, file } = await backUpThenRestore();

describe('a backup that is made and restored as the docs say', () => {
  it('serves the messages from before it', async () => {
    expect(await member.listMessages(chatId)).toMatchObject([
      { text: 'Before the backup' },
      { attachment: { name: 'rules.txt' } },
    ]);
  });

  it('serves its files', async () => {
    const download = await member.fetch('GET', `/files/${file.key}`);

    expect(await download.text()).toBe('Bins on Monday');
  });

  it('delivers new messages', async () => {
    const chat = await host.openDirectChat(member.id);
    const socket = await member.connect();

    await host.say(chat.id, 'We are back');

    expect(await socket.waitFor('message:new')).toMatchObject({ text: 'We are back' });
  });
});
