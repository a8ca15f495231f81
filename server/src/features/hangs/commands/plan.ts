/** Posting a hang, and editing it. */
import { startTimeProblem } from '@stoopside/contract';
import type { HangChanges, Hang as HangReply, NewHang, PlanChange } from '@stoopside/contract';
import type { Context } from '../../../context';
import { Hang, HangParticipant } from '../../../db/models';
import { inTransaction } from '../../../db/transaction';
import { lockCommunity, requireMember } from '../../../policies/communities';
import { assertMay } from '../../../policies/hangActions';
import { invalidField, Refusal } from '../../../refusal';
import { recordUpdates } from '../../updates/commands';
import { getHang, type Visit } from '../queries/detail';
import { announceHang, changeHang } from './changeHang';
import { listUserIds, moveTo, settleSeats } from './seats';

function assertGoodStart(context: Context, startsAt: Date): void {
  const problem = startTimeProblem(startsAt, context.clock.now());
  if (problem) throw invalidField('startsAt', problem);
}

function assertCapFits(cap: number | null | undefined, joinedCount: number): void {
  if (!cap || cap >= joinedCount) return;
  const message = `${joinedCount} people have joined, so the limit cannot be lower`;
  throw new Refusal('wrong_state', message, { cap: message });
}

export async function createHang(
  context: Context,
  hostId: string,
  input: NewHang,
): Promise<HangReply> {
  const startsAt = new Date(input.startsAt);
  assertGoodStart(context, startsAt);
  await context.limits.spend('hangs', hostId);

  const hangId = await inTransaction(context, async () => {
    await lockCommunity(input.communityId);
    await requireMember(hostId, input.communityId);

    const createdAt = context.clock.now();
    const hang = await Hang.create({
      ...input,
      startsAt,
      hostId,
      status: 'open',
      createdAt,
      inviteOnly: false,
      inHome: false,
    });
    await moveTo(context, hang, hostId, 'joined');
    announceHang(context, hang.id, 'board');
    return hang.id;
  });
  return getHang(context, { userId: hostId, hangId });
}

function findPlanChange(hang: Hang, startsAt: Date, { placeText }: HangChanges): PlanChange {
  const change: PlanChange = {};
  if (startsAt.getTime() !== hang.startsAt.getTime()) {
    change.startsAt = { from: hang.startsAt.toISOString(), to: startsAt.toISOString() };
  }
  if (placeText !== undefined && placeText !== hang.placeText) {
    change.placeText = { from: hang.placeText, to: placeText };
  }
  return change;
}

export function editHang(context: Context, visit: Visit, changes: HangChanges): Promise<HangReply> {
  return changeHang(context, visit, 'board', async (hang, standing) => {
    assertMay('edit', standing);
    assertCapFits(changes.cap, standing.joinedCount);

    const startsAt = new Date(changes.startsAt ?? hang.startsAt);
    const change = findPlanChange(hang, startsAt, changes);
    if (change.startsAt) {
      assertGoodStart(context, startsAt);
      await HangParticipant.update({ arrival: null }, { where: { hangId: hang.id } });
    }

    await hang.update({ ...changes, startsAt });
    if (change.startsAt ?? change.placeText) {
      const guestIds = await listUserIds(hang, ['joined']);
      await recordUpdates(context, hang, {
        kind: 'changed',
        to: guestIds,
        actorId: hang.hostId,
        change,
      });
    }
    await settleSeats(context, hang);
  });
}
