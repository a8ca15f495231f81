import { Refused, type TestUser } from '@stoopside/dev/testing';
import fc from 'fast-check';
import type { BusyHang } from './setups';

interface Scene {
  hangId: string;
  host: TestUser;
  person: TestUser;
  cap: number | null;
}

const ACTIONS = {
  ask: ({ hangId, person }: Scene) => person.askToJoin(hangId),
  leave: ({ hangId, person }: Scene) => person.leaveHang(hangId),
  accept: ({ hangId, person }: Scene) => person.acceptInvitation(hangId),
  invite: ({ hangId, host, person }: Scene) => host.inviteToHang(hangId, [person.id]),
  approve: ({ hangId, host, person }: Scene) => host.decide(hangId, person.id, 'approve'),
  waitlist: ({ hangId, host, person }: Scene) => host.decide(hangId, person.id, 'waitlist'),
  decline: ({ hangId, host, person }: Scene) => host.decide(hangId, person.id, 'decline'),
  remove: ({ hangId, host, person }: Scene) => host.decide(hangId, person.id, 'remove'),
  setCap: ({ hangId, host, cap }: Scene) => host.editHang(hangId, { cap }),
  close: ({ hangId, host }: Scene) => host.closeHang(hangId),
  reopen: ({ hangId, host }: Scene) => host.reopenHang(hangId),
};

interface Move {
  action: keyof typeof ACTIONS;
  personIndex: number;
  cap: number | null;
}

// The weights keep the hang near its cap. Closing empties the lines, so it is rarest.
const anyAction = fc.oneof(
  { weight: 20, arbitrary: fc.constantFrom('ask', 'approve', 'waitlist', 'leave') },
  {
    weight: 12,
    arbitrary: fc.constantFrom('accept', 'invite', 'decline', 'remove', 'setCap', 'reopen'),
  },
  { weight: 1, arbitrary: fc.constant('close') },
);
const anyMove = fc.record({
  action: anyAction,
  personIndex: fc.nat(5),
  cap: fc.constantFrom(3, 4, 5, null),
});
const anyMovesAtOnce = fc.array(anyMove, { minLength: 1, maxLength: 3 });
export const anyRounds = fc.array(anyMovesAtOnce, { minLength: 10, maxLength: 14 });

function ignoreRefusal(error: unknown) {
  if (!(error instanceof Refused) || error.status >= 500) throw error;
}

/** Many random moves are refused, which is fine. A server error is not. */
export async function playAtOnce(moves: Move[], { id, host, people }: BusyHang) {
  const attempts = moves.map(({ action, personIndex, cap }) =>
    ACTIONS[action]({ hangId: id, host, person: Object.values(people)[personIndex], cap }),
  );
  await Promise.all(attempts.map((attempt) => attempt.catch(ignoreRefusal)));
}
