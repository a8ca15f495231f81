import { DAY_MS } from '@stoopside/contract';
import { createHang, createMember, postHang } from '@stoopside/dev/testing';
import {
  downloadStatus,
  sendDocument,
  uploadDocument,
} from '@stoopside/dev/testing/factories/files';
import { useTestServer } from '@stoopside/dev/testing/vitest';
import { beforeAll, describe, expect, it } from 'vitest';
import { listStoredFiles } from '../../../__tests__/storage';

const server = await useTestServer();

function attach(user, hang, { key }) {
  return user.call('POST', `/hangs/${hang.id}/documents`, { key });
}

function detach(user, hang, { key }) {
  return user.call('DELETE', `/hangs/${hang.id}/documents/${key}`);
}

async function createHangWithDocument(overrides = {}) {
  const setup = await createHang({ guests: 1, ...overrides });
  const document = await uploadDocument(setup.host);
  await attach(setup.host, setup.hang, document);
  return { ...setup, guest: setup.guests[0], document };
}

describe("who can open a hang's document", () => {
  let hang, document, people;

  beforeAll(async () => {
    const setup = await createHangWithDocument({ guests: 2, askers: 1 });
    const { community, admin, host, guests, askers } = setup;
    ({ hang, document } = setup);
    const invitee = await createMember(community);
    await host.inviteToHang(hang.id, [invitee.id]);
    await guests[1].leaveHang(hang.id);
    people = { host, guest: guests[0], invitee, asker: askers[0], leaver: guests[1], admin };
  });

  it.each([
    ['host', 200],
    ['guest', 200],
    ['invitee', 200],
    ['asker', 404],
    ['leaver', 404],
    ['admin', 404],
  ])('a download by the %s gets %i', async (who, status) => {
    expect(await downloadStatus(people[who], document)).toBe(status);
  });

  it.each(['host', 'guest', 'invitee'])('the hang lists it for the %s', async (who) => {
    expect(await people[who].getHang(hang.id)).toMatchObject({ documents: [document] });
  });

  it.each(['asker', 'leaver', 'admin'])('the hang does not name it to the %s', async (who) => {
    expect(await people[who].getHang(hang.id)).toMatchObject({ documents: null });
  });
});

describe('attaching', () => {
  it('is refused to a guest', async () => {
    const { hang, guest } = await createHangWithDocument();

    await expect(attach(guest, hang, await uploadDocument(guest))).rejects.toMatchObject({
      status: 403,
    });
  });

  it("is refused for someone else's file", async () => {
    const { community, hang, host, admin } = await createHang();
    const { attachment } = await sendDocument(admin, community.chatId);

    await expect(attach(host, hang, attachment)).rejects.toMatchObject({ status: 403 });
  });

  it('stops at three, though five come at once', async () => {
    const { hang, host } = await createHang();
    const files = await Promise.all(Array.from({ length: 5 }, () => uploadDocument(host)));

    await Promise.allSettled(files.map((file) => attach(host, hang, file)));

    expect((await host.getHang(hang.id)).documents).toHaveLength(3);
  });

  it('a file from a chat twice adds one copy', async () => {
    const { community, hang, host } = await createHang();
    const { attachment } = await sendDocument(host, community.chatId);
    await attach(host, hang, attachment);

    const { documents } = await attach(host, hang, attachment);

    expect(documents).toEqual([
      { ...attachment, key: expect.not.stringContaining(attachment.key) },
    ]);
  });
});

describe('a document', () => {
  it('outlasts the daily clean-up', async () => {
    const { guest, document } = await createHangWithDocument();

    server.clock.advance(2 * DAY_MS);
    await server.runJobs();

    expect(await downloadStatus(guest, document)).toBe(200);
  });

  it('is hidden from a past guest who blocks the host', async () => {
    const { host, guest, document } = await createHangWithDocument();
    server.clock.advance(2 * DAY_MS);

    await guest.block(host.id);

    expect(await downloadStatus(guest, document)).toBe(404);
  });

  it('needs a copy to be sent in a chat', async () => {
    const { community, host, document } = await createHangWithDocument();

    await expect(host.say(community.chatId, document)).rejects.toThrow('sent already');
  });

  it('cannot be removed by a guest', async () => {
    const { hang, guest, document } = await createHangWithDocument();

    await expect(detach(guest, hang, document)).rejects.toMatchObject({ status: 403 });
  });

  it('cannot be removed through another hang', async () => {
    const { community, guest, document } = await createHangWithDocument();

    await expect(detach(guest, await postHang(guest, community), document)).rejects.toMatchObject({
      status: 404,
    });
  });

  it('leaves the disk when the host removes it', async () => {
    const { hang, host, document } = await createHangWithDocument();

    await detach(host, hang, document);

    expect(await listStoredFiles()).not.toContain(document.key);
  });

  it('can still be taken back after the hang has expired', async () => {
    const { hang, host, document } = await createHangWithDocument();
    server.clock.advance(DAY_MS);

    expect(await detach(host, hang, document)).toMatchObject({ documents: [] });
  });

  it('comes along to a hang that is hosted again, as a copy of its own', async () => {
    const { community, hang, host, document } = await createHangWithDocument();

    const again = await postHang(host, community, { documentKeys: [document.key] });
    await detach(host, hang, document);

    expect(await downloadStatus(host, again.documents[0])).toBe(200);
  });

  it('comes along to the next week', async () => {
    const { guest } = await createHangWithDocument({ weekly: true });

    server.clock.advance(DAY_MS);
    await server.runJobs();
    await server.runJobs();

    const [{ id }] = await guest.list('/me/hangs');
    const { documents } = await guest.getHang(id);
    expect(await downloadStatus(guest, documents[0])).toBe(200);
  });
});
