import { Refused, type TestUser } from '@stoopside/dev/testing';
import fc from 'fast-check';

/** A hang to play on: its people, and the times that it may be moved to or that it offers. */
export interface HangInPlay {
  hangId: string;
  host: TestUser;
  people: TestUser[];
  times: string[];
}

interface MoveInput {
  hangId: string;
  host: TestUser;
  person: TestUser;
  cap: number | null;
  time: string;
}

const ACTIONS = {
  ask: ({ hangId, person }: MoveInput) => person.askToJoin(hangId),
  leave: ({ hangId, person }: MoveInput) => person.leaveHang(hangId),
  accept: ({ hangId, person }: MoveInput) => person.acceptInvitation(hangId),
  confirm: ({ hangId, person }: MoveInput) => person.confirmComing(hangId),
  tick: ({ hangId, person, time }: MoveInput) => person.setAvailability(hangId, [time]),
  invite: ({ hangId, host, person }: MoveInput) => host.inviteToHang(hangId, [person.id]),
  approve: ({ hangId, host, person }: MoveInput) => host.decide(hangId, person.id, 'approve'),
  waitlist: ({ hangId, host, person }: MoveInput) => host.decide(hangId, person.id, 'waitlist'),
  decline: ({ hangId, host, person }: MoveInput) => host.decide(hangId, person.id, 'decline'),
  remove: ({ hangId, host, person }: MoveInput) => host.decide(hangId, person.id, 'remove'),
  pickTime: ({ hangId, host, time }: MoveInput) => host.pickTime(hangId, time),
  setCap: ({ hangId, host, cap }: MoveInput) => host.editHang(hangId, { cap }),
  move: ({ hangId, host, time }: MoveInput) => host.editHang(hangId, { startsAt: time }),
  openUp: ({ hangId, host }: MoveInput) => host.editHang(hangId, { inviteOnly: false }),
  tellGuests: ({ hangId, host }: MoveInput) => host.tellGuests(hangId, 'Side door'),
  startWeekly: ({ hangId, host }: MoveInput) => host.startWeekly(hangId),
  stopWeekly: ({ hangId, host }: MoveInput) => host.stopWeekly(hangId),
  close: ({ hangId, host }: MoveInput) => host.closeHang(hangId),
  reopen: ({ hangId, host }: MoveInput) => host.reopenHang(hangId),
  cancel: ({ hangId, host }: MoveInput) => host.cancelHang(hangId),
};

interface Move {
  action: keyof typeof ACTIONS;
  personIndex: number;
  timeIndex: number;
  cap: number | null;
}

// The weights keep the hang near its cap. Closing and cancelling empty the lines, so they are rarest.
const anyAction = fc.oneof(
  {
    weight: 50,
    arbitrary: fc.constantFrom('ask', 'approve', 'waitlist', 'leave', 'accept', 'tick'),
  },
  {
    weight: 30,
    arbitrary: fc.constantFrom('invite', 'decline', 'remove', 'setCap', 'reopen', 'pickTime'),
  },
  {
    weight: 20,
    arbitrary: fc.constantFrom(
      'confirm',
      'move',
      'openUp',
      'tellGuests',
      'startWeekly',
      'stopWeekly',
    ),
  },
  { weight: 2, arbitrary: fc.constant('close') },
  { weight: 1, arbitrary: fc.constant('cancel') },
);
const anyMove = fc.record({
  action: anyAction,
  personIndex: fc.nat(5),
  timeIndex: fc.nat(1),
  cap: fc.constantFrom(3, 4, 5, null),
});
const anyMovesAtOnce = fc.array(anyMove, { minLength: 1, maxLength: 4 });
export const anyRounds = fc.array(anyMovesAtOnce, { minLength: 12, maxLength: 16 });

function ignoreRefusal(error: unknown) {
  if (!(error instanceof Refused) || error.status >= 500) throw error;
}

/** Many random moves are refused, which is fine. A server error is not. */
export async function playAtOnce(moves: Move[], { hangId, host, people, times }: HangInPlay) {
  const attempts = moves.map(({ action, personIndex, timeIndex, cap }) =>
    ACTIONS[action]({ hangId, host, person: people[personIndex], time: times[timeIndex], cap }),
  );
  await Promise.all(attempts.map((attempt) => attempt.catch(ignoreRefusal)));
}
