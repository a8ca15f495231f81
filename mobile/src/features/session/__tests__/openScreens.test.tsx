import { HOUR_MS } from '@stoopside/contract';
import {
  chooseSegment,
  createHangWithChat,
  createMember,
  openApp,
  openTab,
  postHang,
  screen,
  server,
  tap,
} from '@stoopside/dev/app';
import { openChat } from '@stoopside/dev/app/chatting';
import { appServices, untilIdle } from '@stoopside/dev/app/idle';
import fc from 'fast-check';

const ROUNDS = 8;
const CHANGES_PER_ROUND = 4;

/** `anyone` may be the phone's owner, as if on a second phone. `other` never is. */
const CHANGES = {
  async post({ anyone, community, hangs, number }) {
    const startsAt = server.clock.fromNow((1 + (number % 40)) * HOUR_MS);
    const { id } = await postHang(anyone, community, { title: `Hang ${number}`, startsAt, cap: 3 });
    hangs.push({ id, host: anyone });
  },
  async postPrivately({ other, me, community, hangs }) {
    const fields = { title: 'Dinner', inviteOnly: true, inviteeIds: [me.id] };
    hangs.push({ id: (await postHang(other, community, fields)).id, host: other });
  },
  move: ({ hang, number }) =>
    hang.host.editHang(hang.id, { startsAt: server.clock.fromNow((1 + (number % 40)) * HOUR_MS) }),
  retitle: ({ hang, number }) => hang.host.editHang(hang.id, { title: `Title ${number}` }),
  close: ({ hang }) => hang.host.closeHang(hang.id),
  reopen: ({ hang }) => hang.host.reopenHang(hang.id),
  cancel: ({ hang }) => hang.host.cancelHang(hang.id),
  ask: ({ hang, anyone }) => anyone.askToJoin(hang.id),
  async seat({ hang, anyone }) {
    await anyone.askToJoin(hang.id);
    await hang.host.decide(hang.id, anyone.id, 'approve');
  },
  decline: ({ hang, anyone }) => hang.host.decide(hang.id, anyone.id, 'decline'),
  removeGuest: ({ hang, anyone }) => hang.host.decide(hang.id, anyone.id, 'remove'),
  invite: ({ hang, anyone }) => hang.host.inviteToHang(hang.id, [anyone.id]),
  accept: ({ hang, anyone }) => anyone.acceptInvitation(hang.id),
  leaveHang: ({ hang, anyone }) => anyone.leaveHang(hang.id),
  tellGuests: ({ hang }) => hang.host.tellGuests(hang.id, 'Side door'),
  say: ({ anyone, community, number }) => anyone.say(community.chatId, `Message ${number}`),
  async deleteMessage({ admin, community }) {
    const message = await admin.say(community.chatId, 'Wrong chat');
    await admin.call('DELETE', `/messages/${message.id}`);
  },
  async writeDirectly({ other, me }) {
    await other.say((await other.openDirectChat(me.id)).id, 'Hello');
  },
  join: ({ community }) => createMember(community),
  leave: ({ other, community }) => other.leaveCommunity(community.id),
  removeMember: ({ admin, other, community }) => admin.removeMember(community.id, other.id),
  block: ({ other, me }) => other.block(me.id),
  unblock: ({ other, me }) => other.unblock(me.id),
  async passTime() {
    server.clock.advance(4 * HOUR_MS);
    await server.runJobs();
  },
};

const randomChange = fc.record({
  name: fc.constantFrom(...Object.keys(CHANGES)),
  personIndex: fc.nat(1000),
  hangIndex: fc.nat(1000),
  number: fc.nat(1000),
});

async function createWorld() {
  const { community, admin, host, guests, hang } = await createHangWithChat();
  const [me, guest] = guests;
  await me.addToCrew(host.id);
  const mine = await postHang(me, community, { title: 'Evening walk' });
  const others = [host, guest, await createMember(community), await createMember(community)];
  const hangs = [
    { id: hang.id, host },
    { id: mine.id, host: me },
  ];
  return { community, admin, me, others, hangs };
}

/** A change that the rules refuse changes nothing, which the phone must show too. */
async function play(world, { name, personIndex, hangIndex, number }) {
  const pick = (items, index) => items[index % items.length];
  await Promise.allSettled([
    CHANGES[name]({
      ...world,
      number,
      hang: pick(world.hangs, hangIndex),
      other: pick(world.others, personIndex),
      anyone: pick([world.me, ...world.others], personIndex),
    }),
  ]);
}

/** Leaves out what a reply holds and the screen does not draw. */
function asDrawn([kind], reply) {
  if (!reply) return reply;

  switch (kind) {
    case 'updates':
      return screen.queryByRole('heading', { name: 'Updates' }) ? reply : reply.unreadCount;
    case 'chats':
      // The screen sorts them itself.
      return { ...reply, items: Object.fromEntries(reply.items.map((chat) => [chat.id, chat])) };
    case 'chat':
      return { ...reply, lastMessage: null, unreadCount: null };
    case 'hangs':
      return reply.items.map((hang) => ({ ...hang, participants: hang.participants.slice(0, 3) }));
    default:
      return reply;
  }
}

/** All that the screen in view holds, and the same fetched afresh, by query key. */
async function readHeldAndFresh(me) {
  const [held, fresh] = [{}, {}];
  for (const query of appServices().queryClient.getQueryCache().findAll({ type: 'active' })) {
    const { queryKey, queryHash, state, options } = query;
    if (queryKey[0] === 'history') {
      held[queryHash] = state.data.messages;
      fresh[queryHash] = await me.listMessages(queryKey[1]);
      continue;
    }
    const reply = await options.queryFn({ pageParam: null }).catch(() => undefined);
    held[queryHash] = asDrawn(queryKey, state.data?.pages?.[0] ?? state.data);
    fresh[queryHash] = asDrawn(queryKey, reply);
  }
  return { held, fresh };
}

async function openCommunityTab(name) {
  await openTab('Communities');
  await tap(/^Maple Court/);
  await chooseSegment(name);
}

it.each([
  ['Activity', 1, () => openTab('Activity')],
  ['My hangs', 2, () => tap(/^My hangs/)],
  ["a neighbour's hang", 3, () => tap(/^Coffee on the steps/)],
  ['my own hang', 4, () => tap(/^Evening walk/)],
  ['Updates', 5, () => tap(/^Updates/)],
  ['Communities', 6, () => openTab('Communities')],
  ["a community's Hangs", 7, () => openCommunityTab('Hangs')],
  ["a community's Members", 8, () => openCommunityTab('Members')],
  ['Chats', 9, () => openTab('Chats')],
  ['a chat', 10, () => openChat('Maple Court')],
  ['the Crew', 11, () => openTab('Crew')],
])('%s stays true through random changes', async (_screen, seed, open) => {
  const world = await createWorld();
  await openApp(world.me);
  await open();
  await untilIdle();

  const round = fc.array(randomChange, {
    minLength: CHANGES_PER_ROUND,
    maxLength: CHANGES_PER_ROUND,
  });
  for (const changes of fc.sample(round, { seed, numRuns: ROUNDS, unbiased: true })) {
    for (const change of changes) await play(world, change);
    await untilIdle();

    const { held, fresh } = await readHeldAndFresh(world.me);
    expect(held).toMatchObject(fresh);
  }
});
