import { createCommunity, createMember } from '@stoopside/dev/testing';
import { useTestServer } from '@stoopside/dev/testing/vitest';
import { describe, expect, it } from 'vitest';

await useTestServer();

async function createPlaceWithHistory(placeType) {
  const { community, admin } = await createCommunity({ placeType });
  await admin.say(community.chatId, 'Earlier');
  return {
    community,
    admin,
    say: (text) => admin.say(community.chatId, text),
    become: (type) => admin.call('PATCH', `/communities/${community.id}`, { placeType: type }),
    readBy: async (member) => (await member.listMessages(community.chatId)).map(({ text }) => text),
  };
}

describe("a home's chat", () => {
  it('starts, for a new member, where they joined', async () => {
    const { community, say, readBy } = await createPlaceWithHistory('apartment');
    const member = await createMember(community);

    await say('Welcome');

    expect(await readBy(member)).toEqual(['Welcome']);
  });

  it('starts, for someone who left and came back, where they first joined', async () => {
    const { community, say, readBy } = await createPlaceWithHistory('apartment');
    const member = await createMember(community);
    await say('Welcome');
    await member.leaveCommunity(community.id);

    await member.joinCommunity(community.id);

    expect(await readBy(member)).toEqual(['Welcome']);
  });

  it('starts, for someone who was removed, where they returned', async () => {
    const { community, admin, say, readBy } = await createPlaceWithHistory('apartment');
    const member = await createMember(community);
    await admin.removeMember(community.id, member.id);
    await say('While they were away');

    await member.redeemInvite((await admin.createInvite(community.id)).code);
    await say('Welcome back');

    expect(await readBy(member)).toEqual(['Welcome back']);
  });
});

it.each(['gym', 'office', 'coworking'])('gives a new member of a %s the history', async (type) => {
  const { community, readBy } = await createPlaceWithHistory(type);

  expect(await readBy(await createMember(community))).toEqual(['Earlier']);
});

describe('a gym that becomes a home', () => {
  it('takes nothing from its members', async () => {
    const { community, become, readBy } = await createPlaceWithHistory('gym');
    const member = await createMember(community);

    await become('apartment');

    expect(await readBy(member)).toEqual(['Earlier']);
  });

  it('keeps its history from later members', async () => {
    const { community, become, readBy } = await createPlaceWithHistory('gym');

    await become('apartment');

    expect(await readBy(await createMember(community))).toEqual([]);
  });
});

describe('a home that becomes a gym', () => {
  it('opens nothing more to its members', async () => {
    const { community, become, readBy } = await createPlaceWithHistory('apartment');
    const member = await createMember(community);

    await become('gym');

    expect(await readBy(member)).toEqual([]);
  });

  it('gives later members only what was written after the change', async () => {
    const { community, say, become, readBy } = await createPlaceWithHistory('apartment');

    await become('gym');
    await say('We are a gym now');

    expect(await readBy(await createMember(community))).toEqual(['We are a gym now']);
  });
});
