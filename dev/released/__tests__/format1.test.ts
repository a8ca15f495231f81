import { beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { readReleasedFile, released, restoreRelease, type ReleasedPeople } from '..';
import { HttpClient, OPERATOR_EMAIL } from '../../testing';
import { useTestServer } from '../../testing/useTestServer';
import { underTodaysRules } from './ruleChanges';

const server = await useTestServer({ config: { publicUrl: released.publicUrl } });
const { chats, fileKeys, hangs, inviteCodes, reports, tokens } = released;

const replies = readReleasedFile('replies.jsonl')
  .toString()
  .trim()
  .split('\n')
  .map((line) => JSON.parse(line));

const attachments = replies
  .filter(({ path }) => path.endsWith('/files'))
  .flatMap(({ person, reply }) => reply.items.map(({ attachment }) => ({ person, ...attachment })));

let people: ReleasedPeople;

async function restore() {
  people = await restoreRelease();
  server.mailbox.sent.length = 0;
}

describe('reading format 1', () => {
  beforeAll(restore);
  beforeEach(() => server.clock.freeze(released.madeAt));

  it.each(replies)('gives $person the same $path', async ({ person, path, reply }) => {
    expect(await people[person].get(path)).toMatchObject(underTodaysRules({ person, path, reply }));
  });

  it.each(attachments)('gives $person the bytes of $name', async ({ person, key }) => {
    const response = await people[person].fetch('GET', `/files/${key}`);

    const bytes = Buffer.from(await response.arrayBuffer());
    expect(bytes).toEqual(readReleasedFile(`files/documents/${key}`));
  });

  it('serves a profile photo', async () => {
    const { photoUrl } = await people.ben.getProfile(people.ana.id);
    const { pathname } = new URL(photoUrl);

    const response = await fetch(server.url + pathname);

    expect(Buffer.from(await response.arrayBuffer())).toEqual(readReleasedFile(`files${pathname}`));
  });

  it('still hides the file of a hidden message', async () => {
    const response = await people.ben.fetch('GET', `/files/${fileKeys.hidden}`);

    expect(response.status).toBe(404);
  });

  it('keeps a second phone signed in', async () => {
    const phone = new HttpClient(server.url, tokens.anasSecondPhone);

    expect(await phone.get('/me')).toMatchObject({ id: people.ana.id });
  });

  it.each([
    ['a session that had ended', tokens.signedOut],
    ['a deleted account', released.people.ivo.token],
  ])('still refuses the token of %s', async (_whose, token) => {
    const phone = new HttpClient(server.url, token);

    await expect(phone.get('/me')).rejects.toMatchObject({ status: 401 });
  });

  it.each(['usedUp', 'expired', 'revoked'])('still refuses the %s invite link', async (kind) => {
    await expect(people.jo.redeemInvite(inviteCodes[kind])).rejects.toMatchObject({
      code: 'invite_invalid',
    });
  });
});

describe('carrying on from format 1', () => {
  beforeEach(restore);

  it('numbers a new message after the stored ones', async () => {
    expect(await people.ana.say(chats.direct, 'Keep it until Friday')).toMatchObject({ seq: 4 });
  });

  it('sends a file that was uploaded before the upgrade', async () => {
    await people.ana.say(chats.direct, { key: fileKeys.neverSent });

    const response = await people.ben.fetch('GET', `/files/${fileKeys.neverSent}`);
    expect(await response.text()).toBe('Draft notice.txt');
  });

  it('lets someone in by a stored invite link', async () => {
    expect(await people.jo.redeemInvite(inviteCodes.valid)).toMatchObject({ myRole: 'member' });
  });

  it('gives a freed seat to the first on the stored waitlist', async () => {
    await people.ana.leaveHang(hangs.full);

    expect(await people.femi.getHang(hangs.full)).toMatchObject({ myState: 'joined' });
  });

  it('takes a sign-in code that was mailed before the upgrade', async () => {
    const visitor = new HttpClient(server.url);

    const signedIn = await visitor.call('POST', '/auth/code/verify', released.signInCode);

    expect(signedIn).toMatchObject({ user: { email: released.signInCode.email } });
  });

  it('mails the operator only the report that had not gone', async () => {
    await server.runJobs();

    expect(server.mailbox.to(OPERATOR_EMAIL)).toMatchObject([
      { text: expect.stringContaining(reports.unsent) },
    ]);
  });
});
