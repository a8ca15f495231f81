/** What changes to people and communities do to hangs. Each runs in its caller's transaction. */
import { Op, type WhereOptions } from 'sequelize';
import type { Context } from '../../../context';
import { LOCKED } from '../../../db/locks';
import { Hang, HangParticipant } from '../../../db/models';
import { INVOLVED_STATES, upcomingAt } from '../../../policies/hangStates';
import { recordUpdates } from '../../updates/commands';
import { tellHostIfLastToAnswer } from './findingTime';
import { emitHangChanged, EVERYONE, recipientsOfMove } from './liveEvents';
import { findParticipant, moveTo, settleSeats } from './seats';
import { stopSeries } from './series';
import { markCancelled } from './status';

function lockUpcomingHangs(context: Context, where: WhereOptions<Hang>): Promise<Hang[]> {
  return Hang.findAll({ where: { [Op.and]: [where, upcomingAt(context.clock.now())] }, ...LOCKED });
}

async function listHangIdsOf(userId: string): Promise<string[]> {
  const parts = await HangParticipant.findAll({ attributes: ['hangId'], where: { userId } });
  return parts.map((part) => part.hangId);
}

/** Ends a seat, request or invitation, also one that they had turned down, and records no reason. */
async function exclude(context: Context, hang: Hang, participant: HangParticipant): Promise<void> {
  const { userId, state } = participant;
  if (!INVOLVED_STATES.includes(state)) {
    await participant.update({ excluded: true });
    return;
  }
  await moveTo(context, hang, [userId], 'left', { excluded: true });
  await settleSeats(context, hang);
  await tellHostIfLastToAnswer(context, hang, participant);
  emitHangChanged(context, hang, recipientsOfMove(hang, userId, state, 'left'));
}

interface Withdrawal {
  userId: string;
  byUserId: string;
  /** Without it, hangs in every community. */
  communityId?: string;
}

/**
 * For a removal, a suspension or a deleted account: stops the person's weekly hangs, cancels the
 * upcoming ones that they host, and frees their place in the others.
 */
export async function withdrawFromHangs(
  context: Context,
  { userId, byUserId, communityId }: Withdrawal,
): Promise<void> {
  await stopSeries(context, communityId ? { hostId: userId, communityId } : { hostId: userId });

  // Locking all of a community's hangs also catches a request that is being made right now.
  const scope = communityId ? { communityId } : { id: await listHangIdsOf(userId) };
  for (const hang of await lockUpcomingHangs(context, scope)) {
    if (hang.hostId === userId) {
      await markCancelled(context, hang, byUserId);
      emitHangChanged(context, hang, EVERYONE);
      continue;
    }

    const participant = await findParticipant(hang, userId);
    if (!participant) continue;
    if (participant.state === 'joined' && hang.hostId !== byUserId) {
      await recordUpdates(context, hang, {
        kind: 'guest_left',
        to: [hang.hostId],
        actorId: userId,
      });
    }
    await exclude(context, hang, participant);
  }
}

/** For a block: silently ends each one's part in the upcoming hangs that the other hosts. */
export async function separateInHangs(
  context: Context,
  [first, second]: [string, string],
): Promise<void> {
  for (const hang of await lockUpcomingHangs(context, { hostId: [first, second] })) {
    const participant = await findParticipant(hang, hang.hostId === first ? second : first);
    if (participant) await exclude(context, hang, participant);
  }
}

export async function cancelCommunityHangs(
  context: Context,
  communityId: string,
  byUserId: string,
): Promise<void> {
  await stopSeries(context, { communityId });
  for (const hang of await lockUpcomingHangs(context, { communityId })) {
    await markCancelled(context, hang, byUserId);
    emitHangChanged(context, hang, EVERYONE);
  }
}

/** For a community that has become a home: its hangs, past ones too, come under a home's rules. */
export async function markHangsAsInHome(communityId: string): Promise<void> {
  await Hang.update({ inHome: true }, { where: { communityId, inHome: false } });
}
