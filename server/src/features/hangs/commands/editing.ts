import { tz } from '@date-fns/tz';
import type { HangChanges, Hang as HangReply, PlanChange } from '@stoopside/contract';
import { isSameDay } from 'date-fns';
import type { Context } from '../../../context';
import { HangParticipant, User, type Hang } from '../../../db/models';
import { assertMay, assertMayMoveStart, type HangFacts } from '../../../policies/hangActions';
import { INVOLVED_STATES } from '../../../policies/hangStates';
import { Refusal } from '../../../refusal';
import { announceNewHang, recordUpdates } from '../../updates/commands';
import type { HangLookup } from '../queries/visibleHangs';
import { changeHang } from './changeHang';
import { EVERYONE } from './liveEvents';
import { rememberNearbyAnswer } from './nearbyAnswer';
import { readStart } from './posting';
import { listUserIds, settleSeats } from './seats';
import { moveSeries } from './series';

/** The key names the caller too, so that others' refused tries cannot use up the host's limit. */
export function spendEdit(context: Context, { hangId, userId }: HangLookup): Promise<void> {
  return context.limits.spend('hangEdits', `${hangId}:${userId}`);
}

function assertAllowed({ cap, inviteOnly }: HangChanges, facts: HangFacts): void {
  assertMay('edit', facts);
  if (cap && cap < facts.joinedCount) {
    const message = `${facts.joinedCount} people have joined, so the limit cannot be lower`;
    throw new Refusal('wrong_state', message, { cap: message });
  }
  if (inviteOnly === true && !facts.isPrivate) {
    const message = 'A hang that was open cannot be made private';
    throw new Refusal('wrong_state', message, { inviteOnly: message });
  }
  if (inviteOnly === false && facts.isPrivate) assertMay('openToCommunity', facts);
}

function findPlanChange(hang: Hang, { startsAt, placeText, note }: HangChanges): PlanChange {
  const change: PlanChange = {};
  if (startsAt !== undefined && Date.parse(startsAt) !== hang.startsAt.getTime()) {
    change.startsAt = { from: hang.startsAt.toISOString(), to: new Date(startsAt).toISOString() };
  }
  if (placeText !== undefined && placeText !== hang.placeText) {
    change.placeText = { from: hang.placeText, to: placeText };
  }
  if (note !== undefined && note !== hang.note) change.note = { from: hang.note, to: note };
  return change;
}

/** Arrivals were about the old time, and answers to "Still coming?" about the old day. */
async function moveStart(hang: Hang, startsAt: Date): Promise<void> {
  const { timeZone } = await User.findByPk(hang.hostId, { rejectOnEmpty: true });
  const keepsDay = isSameDay(hang.startsAt, startsAt, { in: tz(timeZone) });
  const cleared = keepsDay ? { arrival: null } : { arrival: null, confirmation: null };

  await HangParticipant.update(cleared, { where: { hangId: hang.id } });
  await hang.update({ startsAt });
}

export async function editHang(
  context: Context,
  lookup: HangLookup,
  changes: HangChanges,
): Promise<HangReply> {
  const { type, title, note, placeText, cap } = changes;
  await spendEdit(context, lookup);

  return changeHang(context, lookup, async (hang, facts) => {
    assertAllowed(changes, facts);
    const change = findPlanChange(hang, changes);
    if (change.startsAt) assertMayMoveStart(facts);
    const inviteOnly = changes.inviteOnly ?? hang.inviteOnly;
    const showNearby = (changes.showNearby ?? hang.showNearby) && !inviteOnly;

    if (change.startsAt) await moveStart(hang, readStart(context, 'startsAt', change.startsAt.to));
    await hang.update({ type, title, note, placeText, cap, inviteOnly, showNearby });
    if (facts.isWeekly && !changes.thisWeekOnly) await moveSeries(hang, change);
    if (changes.showNearby !== undefined) await rememberNearbyAnswer(context, hang);

    if (Object.keys(change).length > 0) {
      const to = await listUserIds(hang, INVOLVED_STATES);
      await recordUpdates(context, hang, { kind: 'changed', to, actorId: hang.hostId, change });
    }
    if (facts.isPrivate && !inviteOnly) {
      await hang.update({ communityTold: await announceNewHang(context, hang) });
    }
    await settleSeats(context, hang);
    return EVERYONE;
  });
}
