/** What a removal, a block or a deletion does to hangs. Each runs in its caller's transaction. */
import { Op, type WhereOptions } from 'sequelize';
import type { Context } from '../../../context';
import { LOCKED } from '../../../db/locks';
import { Hang, HangParticipant } from '../../../db/models';
import { afterCommit } from '../../../db/transaction';
import { INVOLVED_STATES, upcomingAt } from '../../../policies/hangStates';
import { recordUpdates } from '../../updates/commands';
import { announceHang } from './changeHang';
import { moveTo, settleSeats } from './seats';
import { callOff } from './status';

function lockHangs(...conditions: WhereOptions<Hang>[]): Promise<Hang[]> {
  return Hang.findAll({ where: { [Op.and]: conditions }, ...LOCKED });
}

async function listHangIdsOf(userId: string): Promise<string[]> {
  const parts = await HangParticipant.findAll({ attributes: ['hangId'], where: { userId } });
  return parts.map((part) => part.hangId);
}

function findPart(hang: Hang, userId: string): Promise<HangParticipant | null> {
  return HangParticipant.findOne({ where: { hangId: hang.id, userId, state: INVOLVED_STATES } });
}

/** The person can no longer see the hang, so the usual announcement would pass them by. */
function announceLoss(context: Context, hangId: string, userId: string): void {
  announceHang(context, hangId, 'board');
  afterCommit('announce a lost hang', () =>
    context.live.emit([userId], 'hang:changed', { hangId }),
  );
}

interface Withdrawal {
  userId: string;
  byUserId: string;
  /** Without it, hangs in every community. */
  communityId?: string;
}

/** Cancels the upcoming hangs that a person hosts, and frees their place in the others. */
export async function withdrawFromHangs(
  context: Context,
  { userId, byUserId, communityId }: Withdrawal,
): Promise<void> {
  // Locking all of a community's hangs also catches a request that is being made right now.
  const scope = communityId ? { communityId } : { id: await listHangIdsOf(userId) };

  for (const hang of await lockHangs(scope, upcomingAt(context.clock.now()))) {
    const part = await findPart(hang, userId);
    if (!part) continue;

    announceLoss(context, hang.id, userId);
    if (hang.hostId === userId) {
      await callOff(context, hang, byUserId);
      continue;
    }
    await moveTo(context, hang, userId, 'left');
    if (part.state === 'joined' && hang.hostId !== byUserId) {
      await recordUpdates(context, hang, {
        kind: 'guest_left',
        to: [hang.hostId],
        actorId: userId,
      });
    }
    await settleSeats(context, hang);
  }
}

/** Silently ends each one's part in the hangs that the other hosts or hosted. */
export async function separateInHangs(context: Context, pair: [string, string]): Promise<void> {
  // Locking all of their hangs also catches a request that is being made right now.
  const hangs = await lockHangs({ hostId: pair });
  const hangsById = new Map(hangs.map((hang) => [hang.id, hang]));
  const parts = await HangParticipant.findAll({
    where: { hangId: [...hangsById.keys()], userId: pair, state: INVOLVED_STATES },
  });

  for (const { hangId, userId, state } of parts) {
    const hang = hangsById.get(hangId);
    if (!hang || hang.hostId === userId) continue;

    const isRequest = state === 'requested' || state === 'waitlisted';
    await moveTo(context, hang, userId, isRequest ? 'declined' : 'left');
    await settleSeats(context, hang);
    announceLoss(context, hangId, userId);
  }
}

export async function cancelCommunityHangs(
  context: Context,
  communityId: string,
  byUserId: string,
): Promise<void> {
  for (const hang of await lockHangs({ communityId }, upcomingAt(context.clock.now()))) {
    await callOff(context, hang, byUserId);
    announceHang(context, hang.id, 'people');
  }
}
