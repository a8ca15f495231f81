/** An invitation is approval in advance. It holds no seat. */
import {
  DAY_MS,
  MAX_DAILY_INVITATIONS_TO_ONE_PERSON,
  type Hang as HangReply,
} from '@stoopside/contract';
import type { Context } from '../../../context';
import { lockByName } from '../../../db/locks';
import type { Hang } from '../../../db/models';
import { selectIds } from '../../../db/sql';
import { assertMay } from '../../../policies/hangActions';
import { participantBarsInvitation } from '../../../policies/hangStates';
import { listAdmissible } from '../../../policies/hangVisibility';
import { findRelations, notConnected, personNotFound } from '../../../policies/people';
import { presentPerson } from '../../../presenters/people';
import { Refusal } from '../../../refusal';
import { shiftTime } from '../../../services/clock';
import { recordUpdates } from '../../updates/commands';
import type { Visit } from '../queries/detail';
import { changeHang } from './changeHang';
import { listUserIds, moveTo, settleSeats } from './seats';

const BARRED = `SELECT p.user_id AS id FROM hang_participants p WHERE p.hang_id = $hangId AND ${participantBarsInvitation('p')}`;

const INVITED_ENOUGH_TODAY = `
  SELECT p.user_id AS id
  FROM hang_participants p JOIN hangs ON hangs.id = p.hang_id
  WHERE p.user_id = ANY($userIds) AND hangs.host_id = $hostId AND p.invited_at > $dayAgo
  GROUP BY p.user_id
  HAVING count(*) >= ${MAX_DAILY_INVITATIONS_TO_ONE_PERSON}`;

async function assertInvitable(context: Context, hang: Hang, userIds: string[]): Promise<void> {
  const { db } = context;
  const { id: hangId, hostId } = hang;
  // The daily count spans all of the host's hangs, which this hang's lock does not.
  await lockByName(db, `invitations by ${hostId}`);

  const relations = await findRelations(context, hostId, userIds);
  if (relations.length < userIds.length) throw personNotFound();

  const dayAgo = shiftTime(context.clock.now(), -DAY_MS);
  const admissible = await listAdmissible(context, hang, userIds);
  const barred = await selectIds(db, BARRED, { hangId });
  const invitedEnough = await selectIds(db, INVITED_ENOUGH_TODAY, { userIds, hostId, dayAgo });

  for (const relation of relations) {
    const { id, displayName } = presentPerson(context, relation);
    if (!relation.isConnected) throw notConnected('invite someone');
    if (!admissible.includes(id)) {
      throw new Refusal('not_allowed', `${displayName} cannot be invited to this hang`);
    }
    if (barred.includes(id)) {
      throw new Refusal('wrong_state', `${displayName} has asked to join or been invited already`);
    }
    if (invitedEnough.includes(id)) {
      throw new Refusal(
        'rate_limited',
        `You have invited ${displayName} as often as one day allows`,
      );
    }
  }
}

export function invite(context: Context, visit: Visit, userIds: string[]): Promise<HangReply> {
  return changeHang(context, visit, 'people', async (hang, standing) => {
    assertMay('invite', standing);
    if (userIds.includes(hang.hostId)) {
      throw new Refusal('not_allowed', 'You cannot invite yourself');
    }

    const needless = await listUserIds(hang, ['invited', 'joined']);
    const newIds = [...new Set(userIds)].filter((userId) => !needless.includes(userId));
    await assertInvitable(context, hang, newIds);

    const invitedAt = context.clock.now();
    for (const userId of newIds) {
      await moveTo(context, hang, userId, 'invited', { invitedAt, note: null });
    }
    await recordUpdates(context, hang, { kind: 'invited', to: newIds, actorId: hang.hostId });
  });
}

export function acceptInvitation(context: Context, visit: Visit): Promise<HangReply> {
  return changeHang(context, visit, 'board', async (hang, standing) => {
    assertMay('accept', standing);
    await moveTo(context, hang, visit.userId, standing.status === 'full' ? 'waitlisted' : 'joined');
    await recordUpdates(context, hang, {
      kind: 'invitation_accepted',
      to: [hang.hostId],
      actorId: visit.userId,
    });
    await settleSeats(context, hang);
  });
}
