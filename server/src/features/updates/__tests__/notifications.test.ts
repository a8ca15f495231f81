import { HOUR_MS } from '@stoopside/contract';
import { createDirectChat, createHang, createHangWithChat } from '@stoopside/dev/testing';
import { createUsers, eventsDuring, type TestUser } from '@stoopside/dev/testing';
import { letTimePass, mailCausedBy } from '@stoopside/dev/testing/mail';
import { useTestServer } from '@stoopside/dev/testing/vitest';
import { describe, expect, it } from 'vitest';
import { DeviceToken } from '../../../db/models';

const server = await useTestServer();

async function pushesTo(person: TestUser) {
  await server.settled();
  return server.pushes.to(person.id);
}

describe('an Update', () => {
  it('reaches an open app as a notification', async () => {
    const { hang, host, admin } = await createHang();

    const events = await eventsDuring(host, () => admin.askToJoin(hang.id));

    expect(events.filter(({ event }) => event === 'notification')).toMatchObject([
      { payload: { hangId: hang.id, title: hang.title, body: `${admin.name} asked to join` } },
    ]);
  });

  it('is neither listed nor pushed when its action is rolled back', async () => {
    const { hang, host, askers } = await createHang({ cap: 3, guests: 1, askers: 1 });
    // Marking the hang full is an approval's last step, after its update has been written.
    await server.context.db.query(
      `ALTER TABLE hangs ADD CHECK (id <> '${hang.id}' OR status <> 'full')`,
    );

    const approving = host.decide(hang.id, askers[0].id, 'approve');

    await expect(approving).rejects.toMatchObject({ status: 500 });
    expect(await pushesTo(askers[0])).toEqual([]);
    expect(await askers[0].list('/updates')).toEqual([]);
  });

  it('of a request that lapsed is in the list only', async () => {
    const { askers } = await createHang({ askers: 1 });

    const mail = await mailCausedBy(() => letTimePass(3 * HOUR_MS), askers[0]);

    expect(await askers[0].list('/updates')).toMatchObject([{ kind: 'request_lapsed' }]);
    expect({ mail, pushes: await pushesTo(askers[0]) }).toEqual({ mail: '', pushes: [] });
  });
});

describe('a message', () => {
  it('in a direct chat is pushed to the other person alone', async () => {
    const { first, second, chatId } = await createDirectChat();

    await first.say(chatId, 'Hi');

    expect(await pushesTo(second)).toMatchObject([{ chatId, title: first.name, body: 'Hi' }]);
    expect(await pushesTo(first)).toEqual([]);
  });

  it('in a hang chat is pushed under the hang’s title', async () => {
    const { hang, host, guests, chatId } = await createHangWithChat();

    await host.say(chatId, 'Hi');

    const push = { kind: 'message', chatId, title: hang.title, body: `${host.name}: Hi` };
    expect(await pushesTo(guests[0])).toContainEqual(push);
  });

  it('in a community chat is not pushed', async () => {
    const { first, second, community } = await createDirectChat();

    await first.say(community.chatId, 'Hi');

    expect(await pushesTo(second)).toEqual([]);
  });

  it('makes no Update', async () => {
    const { first, second, chatId } = await createDirectChat();

    await first.say(chatId, 'Hi');

    expect(await second.list('/updates')).toEqual([]);
  });
});

describe('with notifications off', () => {
  async function createQuietHost() {
    const { hang, host, admin } = await createHang();
    await host.changeAccount({ notificationsEnabled: false });
    async function askAndWrite() {
      await admin.askToJoin(hang.id);
      await admin.say((await admin.openDirectChat(host.id)).id, 'May I come?');
    }
    return { host, askAndWrite };
  }

  it('nothing is pushed', async () => {
    const { host, askAndWrite } = await createQuietHost();

    await askAndWrite();

    expect(await pushesTo(host)).toEqual([]);
  });

  it('nothing is e-mailed', async () => {
    const { host, askAndWrite } = await createQuietHost();

    expect(await mailCausedBy(askAndWrite, host)).toBe('');
  });

  it('the Updates list still fills', async () => {
    const { host, askAndWrite } = await createQuietHost();

    await askAndWrite();

    expect(await host.list('/updates')).toMatchObject([{ kind: 'asked' }]);
  });

  it('an open app still hears that its Updates list has changed', async () => {
    const { host, askAndWrite } = await createQuietHost();

    expect(await eventsDuring(host, askAndWrite)).toContainEqual({ event: 'updates:changed' });
  });
});

describe('a device token', () => {
  it('belongs to whoever registered it last', async () => {
    const [first, second] = await createUsers(2);
    const device = { token: 'a-shared-phone', platform: 'ios' };

    await first.call('PUT', '/me/device-token', device);
    await second.call('PUT', '/me/device-token', device);

    expect(await DeviceToken.findAll({ where: device })).toMatchObject([{ userId: second.id }]);
  });
});
