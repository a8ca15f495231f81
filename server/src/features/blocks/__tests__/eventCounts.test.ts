import { DAY_MS } from '@stoopside/contract';
import { createDirectChat, eventsOfEachDuring } from '@stoopside/dev/testing';
import { useTestServer } from '@stoopside/dev/testing/vitest';
import { describe, expect, it } from 'vitest';
import { Chat, Hang, HangParticipant } from '../../../db/models';
import { postHangWith } from './neighbours';

const server = await useTestServer();

/** Copies rows, since the API's limits would refuse so many hangs in a few seconds. */
async function copyHangWithChat(hangId: string, count: number) {
  const hang = await Hang.findByPk(hangId, {
    attributes: { exclude: ['id', 'chatId'] },
    raw: true,
  });
  const seats = await HangParticipant.findAll({ where: { hangId }, raw: true });

  for (const copy of await Hang.bulkCreate(Array(count).fill(hang))) {
    const { id, communityId, createdAt } = copy;
    const chat = await Chat.create({ kind: 'hang', hangId: id, communityId, createdAt });
    await copy.update({ chatId: chat.id });
    await HangParticipant.bulkCreate(seats.map((seat) => ({ ...seat, hangId: id })));
  }
}

async function createOldFriends() {
  const setup = await createDirectChat();
  const hang = await postHangWith(setup.first, [setup.second, setup.admin], setup.community);
  await copyHangWithChat(hang.id, 149);
  server.clock.advance(DAY_MS);
  await server.settled();
  return setup;
}

/** The names of the events that each person hears. */
async function listenDuring(action, people) {
  const heard = await eventsOfEachDuring(people, action);
  return heard.map((events) => events.map(({ event }) => event));
}

describe('with 150 past hangs together', () => {
  it('a block sends one event to each of the two, and none to their fellow guest', async () => {
    const { admin, first, second } = await createOldFriends();

    const heard = await listenDuring(() => second.block(first.id), [first, second, admin]);

    expect(heard).toEqual([['access:changed'], ['access:changed'], []]);
  });

  it('leaving the community sends one event to each person', async () => {
    const { community, admin, first, second } = await createOldFriends();

    const heard = await listenDuring(
      () => first.leaveCommunity(community.id),
      [first, second, admin],
    );

    expect(heard).toEqual([['access:changed'], ['community:changed'], ['community:changed']]);
  });
});
