/** Who gets `hang:changed`: only people whose screen could differ. */
import type { ParticipantState } from '@stoopside/contract';
import type { Context } from '../../../context';
import type { Hang } from '../../../db/models';
import { selectIds } from '../../../db/sql';
import { afterCommit } from '../../../db/transaction';
import { INVOLVED_STATES } from '../../../policies/hangStates';
import { hangVisibleTo } from '../../../policies/hangVisibility';

/** Whom a change concerns, besides the host. */
export interface Recipients {
  /** The community's members, where they may see the hang. */
  members?: boolean;
  /** The hang's own people in these states. */
  states?: ParticipantState[];
  /** These people, even if the change has just hidden the hang from them. */
  userIds?: string[];
}

/** For a change that shows on the hang's card. */
export const EVERYONE: Recipients = {
  members: true,
  states: [...INVOLVED_STATES, 'declined', 'left'],
};
export const SEATED: Recipients = { states: ['joined'] };
export const SEATED_OR_INVITED: Recipients = { states: ['joined', 'invited'] };

export function recipientsOfMove(
  hang: Hang,
  userId: string,
  from: ParticipantState | null,
  to: ParticipantState,
): Recipients {
  const userIds = [userId];
  // Seats show on the card, and so do ticks while finding a time.
  if (from === 'joined' || to === 'joined' || hang.timeOptions) return { ...EVERYONE, userIds };
  return from === 'waitlisted' ? { states: ['waitlisted'], userIds } : { userIds };
}

async function listViewerIds(
  context: Context,
  hangId: string,
  { members = false, states = [] }: Recipients,
): Promise<string[]> {
  if (!members && states.length === 0) return [];
  return selectIds(
    context.db,
    `SELECT viewer.user_id AS id
     FROM hangs h, LATERAL (
       SELECT user_id FROM hang_participants WHERE hang_id = h.id AND state = ANY($states)
       UNION
       SELECT user_id FROM memberships
       WHERE $members AND NOT h.invite_only AND community_id = h.community_id AND status = 'active'
     ) viewer
     WHERE h.id = $hangId AND ${hangVisibleTo('h', 'viewer.user_id')}`,
    { hangId, members, states },
  );
}

export function emitHangChanged(context: Context, hang: Hang, recipients: Recipients): void {
  afterCommit('emit a changed hang', async () => {
    const viewerIds = await listViewerIds(context, hang.id, recipients);
    const userIds = new Set([hang.hostId, ...viewerIds, ...(recipients.userIds ?? [])]);
    context.live.emit([...userIds], 'hang:changed', { hangId: hang.id });
  });
}
