/** Moving people between states. Everything here expects the hang's row to be locked. */
import type { ParticipantState } from '@stoopside/contract';
import type { InferAttributes } from 'sequelize';
import type { Context } from '../../../context';
import { HangParticipant, type Hang } from '../../../db/models';
import { afterCommit } from '../../../db/transaction';
import { PENDING_STATES, takesGuestsAt, WELCOME_STATES } from '../../../policies/hangStates';
import { recordUpdates } from '../../updates/commands';

export type ParticipantFields = Partial<InferAttributes<HangParticipant>>;

/** These belong to one state, and do not follow a person into the next. */
const CLEARED_ON_MOVE = {
  arrival: null,
  confirmation: null,
  availableTimes: null,
  leftReason: null,
};

export function findParticipant(hang: Hang, userId: string): Promise<HangParticipant | null> {
  return HangParticipant.findOne({ where: { hangId: hang.id, userId } });
}

/** For someone whom the action's rules have already found to be part of the hang. */
export function getParticipant(hang: Hang, userId: string): Promise<HangParticipant> {
  return HangParticipant.findOne({ where: { hangId: hang.id, userId }, rejectOnEmpty: true });
}

export async function listUserIds(hang: Hang, states: ParticipantState[]): Promise<string[]> {
  const people = await HangParticipant.findAll({
    attributes: ['userId'],
    where: { hangId: hang.id, state: states },
    order: ['turn'],
  });
  return people.map((person) => person.userId);
}

/** Puts these people, in this order, last in line among those in the state. */
export async function moveTo(
  context: Context,
  hang: Hang,
  userIds: string[],
  state: ParticipantState,
  fields: ParticipantFields = {},
): Promise<void> {
  if (userIds.length === 0) return;
  const { id: hangId, chatId } = hang;

  if (chatId) {
    const seatedIds = await listUserIds(hang, ['joined']);
    const affectedIds = userIds.filter((id) => state === 'joined' || seatedIds.includes(id));
    afterCommit('emit changed chat access', () =>
      context.live.emit(affectedIds, 'chat:changed', { chatId }),
    );
  }

  const lastTurn = await HangParticipant.max<number | null, HangParticipant>('turn', {
    where: { hangId },
  });
  const isWelcome = WELCOME_STATES.includes(state);
  for (const [index, userId] of userIds.entries()) {
    await HangParticipant.upsert({
      ...CLEARED_ON_MOVE,
      ...(isWelcome && { excluded: false }),
      ...fields,
      hangId,
      userId,
      state,
      turn: (lastTurn ?? 0) + index + 1,
      updatedAt: context.clock.now(),
    });
  }
}

/** Gives free seats to the waitlist in order, and makes the status agree with the count. */
export async function settleSeats(context: Context, hang: Hang): Promise<void> {
  if (!takesGuestsAt(hang, context.clock.now())) return;

  const seated = await listUserIds(hang, ['joined']);
  const freeSeats = (hang.cap ?? Infinity) - seated.length;
  const waiting = await listUserIds(hang, ['waitlisted']);
  const promoted = waiting.slice(0, freeSeats);

  await moveTo(context, hang, promoted, 'joined');
  await recordUpdates(context, hang, { kind: 'seat_freed', to: promoted });
  await hang.update({ status: promoted.length === freeSeats ? 'full' : 'open' });
}

/** Ends every request, invitation and waitlist place, and returns whose they were. */
export async function endPending(
  context: Context,
  hang: Hang,
  leftReason: 'closed' | 'cancelled',
): Promise<string[]> {
  const [, ended] = await HangParticipant.update(
    { ...CLEARED_ON_MOVE, state: 'left', leftReason, updatedAt: context.clock.now() },
    { where: { hangId: hang.id, state: PENDING_STATES }, returning: true },
  );
  return ended.map((person) => person.userId);
}
