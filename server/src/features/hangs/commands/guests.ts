/** What guests do: ask, leave, and say how their journey is going. */
import type { Arrival, Hang as HangReply, ParticipantState, UpdateKind } from '@stoopside/contract';
import type { Context } from '../../../context';
import { HangParticipant } from '../../../db/models';
import { assertMay, may } from '../../../policies/hangActions';
import { recordUpdates } from '../../updates/commands';
import type { Visit } from '../queries/detail';
import { changeHang } from './changeHang';
import { moveTo, settleSeats } from './seats';

/** What the host is told when someone gives up each state. A withdrawn request just goes. */
const LEAVING_NEWS: Partial<Record<ParticipantState, UpdateKind>> = {
  joined: 'guest_left',
  invited: 'invitation_declined',
};

export async function askToJoin(
  context: Context,
  visit: Visit,
  note: string | null | undefined,
): Promise<HangReply> {
  const { userId, hangId } = visit;
  await context.limits.spend('asks', userId);

  return changeHang(context, visit, 'people', async (hang, standing) => {
    if (may('editNote', standing)) {
      if (note !== undefined) await HangParticipant.update({ note }, { where: { hangId, userId } });
      return;
    }
    assertMay('ask', standing);
    await moveTo(context, hang, userId, 'requested', {
      note: note ?? null,
      askedAt: context.clock.now(),
    });
    await recordUpdates(context, hang, { kind: 'asked', to: [hang.hostId], actorId: userId });
  });
}

export function leaveHang(context: Context, visit: Visit): Promise<HangReply> {
  return changeHang(context, visit, 'board', async (hang, standing) => {
    assertMay('leave', standing);
    await moveTo(context, hang, visit.userId, 'left');

    const kind = standing.myState && LEAVING_NEWS[standing.myState];
    if (kind) {
      await recordUpdates(context, hang, { kind, to: [hang.hostId], actorId: visit.userId });
    }
    await settleSeats(context, hang);
  });
}

export function setArrival(
  context: Context,
  visit: Visit,
  arrival: Arrival | null,
): Promise<HangReply> {
  return changeHang(context, visit, 'people', async (hang, standing) => {
    assertMay('setArrival', standing);
    await HangParticipant.update({ arrival }, { where: { hangId: hang.id, userId: visit.userId } });
  });
}
