/** What guests do: ask, leave, and say how their journey is going. */
import type {
  Arrival,
  Hang as HangReply,
  LeftReason,
  ParticipantState,
  HangUpdateKind,
} from '@stoopside/contract';
import type { Context } from '../../../context';
import { HangParticipant } from '../../../db/models';
import { assertMay, may } from '../../../policies/hangActions';
import { recordUpdates } from '../../updates/commands';
import type { HangLookup } from '../queries/visibleHangs';
import { changeHang } from './changeHang';
import { tellHostIfLastToAnswer } from './findingTime';
import { recipientsOfMove, SEATED } from './liveEvents';
import { getParticipant, listUserIds, moveTo, settleSeats } from './seats';

export async function askToJoin(
  context: Context,
  lookup: HangLookup,
  note: string | null | undefined,
): Promise<HangReply> {
  const { userId, hangId } = lookup;
  await context.limits.spend('asks', userId);

  return changeHang(context, lookup, async (hang, facts) => {
    if (may('editNote', facts)) {
      if (note === undefined) return null;
      await HangParticipant.update({ note }, { where: { hangId, userId } });
    } else {
      assertMay('ask', facts);
      const askedAt = context.clock.now();
      await moveTo(context, hang, [userId], 'requested', { note: note ?? null, askedAt });
      await recordUpdates(context, hang, { kind: 'asked', to: [hang.hostId], actorId: userId });
    }
    return { userIds: [userId] };
  });
}

/** What is recorded, and what the host is told, when someone gives up this state. */
function describeLeaving(state: ParticipantState): {
  leftReason: LeftReason;
  kind: HangUpdateKind;
} {
  if (state === 'joined') return { leftReason: 'gave_up_seat', kind: 'guest_left' };
  if (state === 'invited') return { leftReason: 'said_no', kind: 'invitation_declined' };
  if (state === 'waitlisted') return { leftReason: 'left_waitlist', kind: 'waitlist_left' };
  return { leftReason: 'withdrew_request', kind: 'request_withdrawn' };
}

export function leaveHang(context: Context, lookup: HangLookup): Promise<HangReply> {
  const { userId } = lookup;
  return changeHang(context, lookup, async (hang, facts) => {
    assertMay('leave', facts);
    const before = await getParticipant(hang, userId);
    const { leftReason, kind } = describeLeaving(before.state);
    const leftAfterStart =
      before.leftAfterStart || (before.state === 'joined' && facts.msUntilStart <= 0);

    await moveTo(context, hang, [userId], 'left', { leftReason, leftAfterStart });
    await recordUpdates(context, hang, { kind, to: [hang.hostId], actorId: userId });
    await settleSeats(context, hang);
    await tellHostIfLastToAnswer(context, hang, before);
    return recipientsOfMove(hang, userId, before.state, 'left');
  });
}

export function setArrival(
  context: Context,
  lookup: HangLookup,
  arrival: Arrival | null,
): Promise<HangReply> {
  const { userId } = lookup;
  return changeHang(context, lookup, async (hang, facts) => {
    assertMay('setArrival', facts);
    const participant = await getParticipant(hang, userId);
    if (participant.arrival === arrival) return null;

    await participant.update({ arrival });
    if (arrival === 'late') {
      const seatedIds = await listUserIds(hang, ['joined']);
      await recordUpdates(context, hang, { kind: 'running_late', to: seatedIds, actorId: userId });
    }
    return SEATED;
  });
}
