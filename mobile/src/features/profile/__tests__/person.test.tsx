import { DAY_MS } from '@stoopside/contract';
import {
  createHangWithChat,
  eventually,
  postHang,
  screen,
  server,
  shown,
  tap,
} from '@stoopside/dev/app';
import { createCrew, openCrew } from '../../crew/__tests__/crewSteps';
import { COFFEE } from '../../hangs/__tests__/hangSteps';

describe("someone else's profile", () => {
  it('shows the hangs that they are hosting', async () => {
    const { community, me, zoe } = await createCrew();
    await postHang(zoe, community);
    await openCrew(me);

    await tap('Zoë');

    await shown('Hosting');
    expect(await shown(COFFEE)).toBeOnTheScreen();
  });

  it('invites them to a hang of mine', async () => {
    const { community, me, zoe } = await createCrew();
    const hang = await postHang(me, community);
    await openCrew(me);
    await tap('Zoë');

    await tap('Invite to a hang');
    await tap(COFFEE);

    await eventually(async () =>
      expect(await zoe.getHang(hang.id)).toMatchObject({ myState: 'invited' }),
    );
  });

  it('has "Remove from Crew" as plain text, not as a filled button', async () => {
    await openCrew((await createCrew()).me);

    await tap('Zoë');

    expect(await screen.findByRole('button', { name: 'Remove from Crew' })).toHaveStyle({
      backgroundColor: undefined,
    });
  });
});

describe('hangs together', () => {
  async function createPastHang() {
    const { host, guests, chatId } = await createHangWithChat();
    await guests[0].say(chatId, 'That was fun');
    await host.addToCrew(guests[0].id);
    server.clock.advance(DAY_MS);
    return { me: host, friend: guests[0] };
  }

  it('open from a profile', async () => {
    const { me, friend } = await createPastHang();
    await openCrew(me);
    await tap(friend.name);
    await shown('In common');

    await tap(/^1 hang together/);

    await shown(`Hangs with ${friend.name}`);
    expect(await shown(COFFEE)).toBeOnTheScreen();
  });

  it("lead from a Crew row to a hang's chat", async () => {
    await openCrew((await createPastHang()).me);

    await tap(/^1 hang together/);
    await tap(COFFEE);
    await tap(/group chat/i);

    expect(await shown('That was fun')).toBeOnTheScreen();
  });
});
