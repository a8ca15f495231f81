/** Whom a host may invite. The picker and the refusals use the same conditions, which bind `$now`. */
import {
  isolate,
  MAX_DAILY_INVITATIONS_TO_ONE_PERSON,
  MAX_INVITATIONS_TO_ONE_HANG,
} from '@stoopside/contract';
import type { Context } from '../context';
import type { Hang } from '../db/models';
import { selectIds, selectRows } from '../db/sql';
import { Refusal } from '../refusal';
import { participantInvolved } from './hangStates';
import { userAdmissibleIn, userAdmissibleTo } from './hangVisibility';
import { findRelations, notConnected, personNotFound, type Relation } from './people';

function userInvolvedIn(user: string, hang: string): string {
  return `EXISTS (
    SELECT FROM hang_participants part
    WHERE part.hang_id = ${hang}.id AND part.user_id = ${user}.id AND ${participantInvolved('part')}
  )`;
}

function userAtLimitOfHang(user: string, hang: string): string {
  return `((
    SELECT count(*) FROM hang_invitations WHERE hang_id = ${hang}.id AND user_id = ${user}.id
  ) >= ${MAX_INVITATIONS_TO_ONE_HANG})`;
}

function userAtDailyLimit(user: string, hostId: string): string {
  return `(${user}.id IN (
    SELECT user_id FROM hang_invitations
    WHERE host_id = ${hostId} AND created_at > $now::timestamptz - interval '24 hours'
    GROUP BY user_id HAVING count(*) >= ${MAX_DAILY_INVITATIONS_TO_ONE_PERSON}
  ))`;
}

/** Given a connection, the host can invite the user to a new hang in this community. */
export function userInvitableIn(user: string, communityId: string, hostId: string): string {
  return `(${userAdmissibleIn(user, communityId, hostId)} AND NOT ${userAtDailyLimit(user, hostId)})`;
}

/** Given a connection, the hang's host can invite the user to it. */
export function userInvitableTo(user: string, hang: string): string {
  return `(${userInvitableIn(user, `${hang}.community_id`, `${hang}.host_id`)}
    AND NOT ${userInvolvedIn(user, hang)} AND NOT ${userAtLimitOfHang(user, hang)})`;
}

/** Whom Host again invites: those with a seat and, for a private hang, everyone still on its list. */
export function participantToInviteAgain(participant: string, hang: string): string {
  return `(${participant}.state = 'joined' OR (${hang}.invite_only AND NOT ${participant}.excluded))`;
}

export function listInvitable(context: Context, hang: Hang, userIds: string[]): Promise<string[]> {
  return selectIds(
    context.db,
    `SELECT u.id FROM users u, hangs h
     WHERE u.id = ANY($userIds) AND h.id = $hangId AND ${userInvitableTo('u', 'h')}`,
    { hangId: hang.id, userIds, now: context.clock.now() },
  );
}

interface Eligibility {
  id: string;
  isAdmissible: boolean;
  isInvolved: boolean;
  isAtLimitOfHang: boolean;
  isAtDailyLimit: boolean;
}

function findRefusal(relation?: Relation, eligibility?: Eligibility): Refusal | null {
  if (!relation || !eligibility) return personNotFound();

  const name = isolate(relation.displayName ?? 'This person');
  if (!eligibility.isAdmissible) {
    return new Refusal('not_allowed', `${name} cannot be invited to this hang`);
  }
  if (!relation.isConnected) return notConnected(`invite ${name}`);
  if (eligibility.isInvolved) return new Refusal('wrong_state', `${name} wants to join already`);
  if (eligibility.isAtLimitOfHang) {
    return new Refusal('wrong_state', `You have invited ${name} to this hang twice already`);
  }
  if (eligibility.isAtDailyLimit) {
    return new Refusal('rate_limited', `You have invited ${name} as often as one day allows`);
  }
  return null;
}

/**
 * Refuses unless all can be invited, with each refused person's reason in `fields` under their id.
 * The host's account must be locked, since the daily count spans all of their hangs.
 */
export async function assertInvitable(
  context: Context,
  hang: Hang,
  userIds: string[],
): Promise<void> {
  if (userIds.length === 0) return;
  if (userIds.includes(hang.hostId)) throw new Refusal('not_allowed', 'You cannot invite yourself');

  const relations = await findRelations(context, hang.hostId, userIds);
  const eligibilities = await selectRows<Eligibility>(
    context.db,
    `SELECT u.id,
       ${userAdmissibleTo('u', 'h')} AS "isAdmissible",
       ${userInvolvedIn('u', 'h')} AS "isInvolved",
       ${userAtLimitOfHang('u', 'h')} AS "isAtLimitOfHang",
       ${userAtDailyLimit('u', 'h.host_id')} AS "isAtDailyLimit"
     FROM users u, hangs h
     WHERE u.id = ANY($userIds) AND h.id = $hangId`,
    { hangId: hang.id, userIds, now: context.clock.now() },
  );

  let first: Refusal | undefined;
  const reasons: Record<string, string> = {};
  for (const userId of userIds) {
    const refusal = findRefusal(
      relations.find(({ id }) => id === userId),
      eligibilities.find(({ id }) => id === userId),
    );
    if (!refusal) continue;
    first ??= refusal;
    reasons[userId] = refusal.message;
  }
  if (!first) return;
  throw new Refusal(first.code, first.message, { inviteeIds: first.message, ...reasons });
}
