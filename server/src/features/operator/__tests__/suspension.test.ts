import { DAY_MS } from '@stoopside/contract';
import { createDirectChat, createHang, createUser, OPERATOR_EMAIL } from '@stoopside/dev/testing';
import { useTestServer } from '@stoopside/dev/testing/vitest';
import { describe, expect, it } from 'vitest';
import { dumpDatabase } from '../../../__tests__/storage';
import { deleteOnTheWeb } from '../../account/__tests__/deletionPage';
import { signIn } from '../../auth/__tests__/signIn';
import { runCommand } from '../commandLine';

const server = await useTestServer();

function run(...words) {
  return runCommand(server.context, words);
}

describe('a suspension', () => {
  it.each(['id', 'email'])('by %s signs the person out', async (field) => {
    const person = await createUser();

    await run('suspend', person[field]);

    await expect(person.get('/me')).rejects.toMatchObject({ status: 401 });
  });

  it('closes their sockets', async () => {
    const person = await createUser();
    const socket = await person.connect();

    await run('suspend', person.id);

    expect(await socket.closed).toBe('io server disconnect');
  });

  it('refuses their sign-in, and says whom to write to', async () => {
    const person = await createUser();

    await run('suspend', person.id);

    await expect(signIn(person.email)).rejects.toMatchObject({
      status: 403,
      code: 'suspended',
      message: expect.stringContaining(OPERATOR_EMAIL),
    });
  });

  it('lets them sign in again once it is lifted', async () => {
    const person = await createUser();
    await run('suspend', person.id);

    await run('lift', person.email);

    expect(await signIn(person.email)).toMatchObject({ id: person.id });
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

  it('passes them over when the last admin must be replaced', async () => {
    const { community, admin, first, second } = await createDirectChat();
    await run('suspend', first.id);

    await admin.deleteAccount();

    expect(await second.getCommunity(community.id)).toMatchObject({ myRole: 'admin' });
  });

  it('of the only admin passes their open reports to the operator', async () => {
    const { community, admin, first, second } = await createDirectChat();
    const report = await first.report({ targetUserId: second.id, communityId: community.id });

    await run('suspend', admin.id);

    await server.settled();
    expect(JSON.stringify(server.mailbox.to(OPERATOR_EMAIL))).toContain(report.id);
  });
});

describe('a suspended person who deletes their account', () => {
  async function suspendAndDelete() {
    const person = await createUser();
    await run('suspend', person.id);
    await deleteOnTheWeb(person.email);
    return person;
  }

  it('has their address erased', async () => {
    const { email } = await suspendAndDelete();

    expect(await dumpDatabase()).not.toContain(email);
  });

  it('cannot sign up again with it', async () => {
    const { email } = await suspendAndDelete();

    await expect(signIn(email)).rejects.toMatchObject({ code: 'suspended' });
  });

  it.each(['id', 'email'])('starts afresh once the suspension is lifted by %s', async (field) => {
    const person = await suspendAndDelete();

    await run('lift', person[field]);

    expect((await signIn(person.email)).id).not.toBe(person.id);
  });
});
