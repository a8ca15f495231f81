/** Moving people between states. Everything here expects the hang's row to be locked. */
import type { ParticipantState } from '@stoopside/contract';
import type { Context } from '../../../context';
import { HangParticipant, type Hang } from '../../../db/models';
import { afterCommit } from '../../../db/transaction';
import { PENDING_STATES, statusAt } from '../../../policies/hangStates';
import { recordUpdates } from '../../updates/commands';

type Details = Partial<Pick<HangParticipant, 'note' | 'askedAt' | 'invitedAt'>>;

export async function findState(hang: Hang, userId: string): Promise<ParticipantState | null> {
  const participant = await HangParticipant.findOne({ where: { hangId: hang.id, userId } });
  return participant?.state ?? null;
}

export async function listUserIds(hang: Hang, states: ParticipantState[]): Promise<string[]> {
  const people = await HangParticipant.findAll({
    where: { hangId: hang.id, state: states },
    order: ['turn'],
  });
  return people.map((person) => person.userId);
}

/** Puts a person last in line among those in the state. */
export async function moveTo(
  context: Context,
  hang: Hang,
  userId: string,
  state: ParticipantState,
  details: Details = {},
): Promise<void> {
  const { id: hangId, chatId } = hang;
  const hadSeat = (await findState(hang, userId)) === 'joined';
  const lastTurn = await HangParticipant.max<number | null, HangParticipant>('turn', {
    where: { hangId },
  });
  const turn = (lastTurn ?? 0) + 1;
  await HangParticipant.upsert({
    hangId,
    userId,
    state,
    turn,
    arrival: null,
    updatedAt: context.clock.now(),
    ...details,
  });

  if (chatId && (hadSeat || state === 'joined')) {
    afterCommit('announce chat access', () =>
      context.live.emit([userId], 'chat:changed', { chatId }),
    );
  }
}

/** Gives free seats to the waitlist in order, and makes the status agree with the count. */
export async function settleSeats(context: Context, hang: Hang): Promise<void> {
  const status = statusAt(hang, context.clock.now());
  if (status !== 'open' && status !== 'full') return;

  const seated = await listUserIds(hang, ['joined']);
  const freeSeats = (hang.cap ?? Infinity) - seated.length;
  const waiting = await listUserIds(hang, ['waitlisted']);
  const promoted = waiting.slice(0, freeSeats);

  for (const userId of promoted) await moveTo(context, hang, userId, 'joined');
  await recordUpdates(context, hang, { kind: 'seat_freed', to: promoted });
  await hang.update({ status: promoted.length === freeSeats ? 'full' : 'open' });
}

/** Ends every request, invitation and waitlist place, and returns whose they were. */
export async function endPending(context: Context, hang: Hang): Promise<string[]> {
  const [, ended] = await HangParticipant.update(
    { state: 'left', updatedAt: context.clock.now() },
    { where: { hangId: hang.id, state: PENDING_STATES }, returning: true },
  );
  return ended.map((person) => person.userId);
}
