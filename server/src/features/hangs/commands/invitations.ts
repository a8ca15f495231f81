/** An invitation is approval in advance. It holds no seat. */
import type { Hang as HangReply } from '@stoopside/contract';
import type { Context } from '../../../context';
import { HangInvitation, type Hang } from '../../../db/models';
import { assertMay } from '../../../policies/hangActions';
import { assertInvitable } from '../../../policies/hangInvitations';
import { recordUpdates } from '../../updates/commands';
import type { HangLookup } from '../queries/visibleHangs';
import { changeHang } from './changeHang';
import { recipientsOfMove } from './liveEvents';
import { listUserIds, moveTo, settleSeats } from './seats';

/** Checks nothing: the caller has decided that these people may be invited. */
export async function sendInvitations(
  context: Context,
  hang: Hang,
  userIds: string[],
): Promise<void> {
  const { id: hangId, hostId } = hang;
  const now = context.clock.now();
  await moveTo(context, hang, userIds, 'invited', { invitedAt: now, note: null });
  await HangInvitation.bulkCreate(
    userIds.map((userId) => ({ hangId, hostId, userId, createdAt: now })),
  );
  await recordUpdates(context, hang, { kind: 'invited', to: userIds, actorId: hostId });
}

export function invite(
  context: Context,
  lookup: HangLookup,
  userIds: string[],
): Promise<HangReply> {
  return changeHang(context, lookup, async (hang, facts) => {
    assertMay('invite', facts);
    const presentIds = await listUserIds(hang, ['invited', 'joined']);
    const guestIds = presentIds.filter((userId) => userId !== hang.hostId);
    const newIds = [...new Set(userIds)].filter((userId) => !guestIds.includes(userId));

    await assertInvitable(context, hang, newIds);
    await sendInvitations(context, hang, newIds);
    return { userIds: newIds };
  });
}

export function acceptInvitation(context: Context, lookup: HangLookup): Promise<HangReply> {
  const { userId } = lookup;
  return changeHang(context, lookup, async (hang, facts) => {
    assertMay('accept', facts);
    const state = facts.status === 'full' ? 'waitlisted' : 'joined';

    await moveTo(context, hang, [userId], state);
    await recordUpdates(context, hang, {
      kind: 'invitation_accepted',
      to: [hang.hostId],
      actorId: userId,
      state,
    });
    await settleSeats(context, hang);
    return recipientsOfMove(hang, userId, facts.myState, state);
  });
}
