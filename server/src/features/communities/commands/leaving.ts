/** The three ways out of a community: leaving, being removed, and deleting the account. */
import type { Context } from '../../../context';
import { LOCKED } from '../../../db/locks';
import { Community, InviteLink, Membership } from '../../../db/models';
import { inTransaction } from '../../../db/transaction';
import {
  assertNotLastAdmin,
  findMembership,
  listAdminIds,
  lockAsAdmin,
  lockCommunity,
  requireMember,
} from '../../../policies/communities';
import { personNotFound } from '../../../policies/people';
import { Refusal } from '../../../refusal';
import { stopWeeklyHangsOnLeaving } from '../../hangs/commands/series';
import { withdrawFromHangs } from '../../hangs/commands/withdrawal';
import { removeLostPinsAfterCommit } from '../../presence/commands';
import { passReportsToOperator } from '../../reports/operatorMail';
import { recordCommunityUpdates } from '../../updates/commands';
import { announceLostAccess, announceToMembers } from './announce';
import { deleteCommunityRecords } from './lifecycle';
import { promote } from './roles';

type Ending = { status: 'left'; leftAt: Date } | { status: 'removed'; removedAt: Date };

async function endMembership(
  context: Context,
  membership: Membership,
  ending: Ending,
): Promise<void> {
  await removeLostPinsAfterCommit(context, membership.userId);
  await membership.update({ ...ending, role: 'member' });
  await passReportsToOperator(context);
  announceLostAccess(context, membership.userId);
  announceToMembers(context, membership.communityId);
}

async function revokeLinksOf(createdBy: string, communityId: string): Promise<void> {
  await InviteLink.update({ revoked: true }, { where: { createdBy, communityId } });
}

export function leaveCommunity(
  context: Context,
  userId: string,
  communityId: string,
): Promise<void> {
  return inTransaction(context, async () => {
    await lockCommunity(communityId);
    const membership = await requireMember(userId, communityId);
    await assertNotLastAdmin(membership);

    await endMembership(context, membership, { status: 'left', leftAt: context.clock.now() });
    await stopWeeklyHangsOnLeaving(context, { userId, communityId });
  });
}

/** Works on someone who has left too, so that they cannot avoid a removal by leaving first. */
export function removeMember(
  context: Context,
  adminId: string,
  communityId: string,
  userId: string,
): Promise<void> {
  return inTransaction(context, async () => {
    await lockAsAdmin(adminId, communityId);
    if (userId === adminId) throw new Refusal('wrong_state', 'To go yourself, leave the community');
    const membership = await findMembership(userId, communityId);
    if (!membership) throw personNotFound();
    if (membership.status === 'removed') return;

    await endMembership(context, membership, { status: 'removed', removedAt: context.clock.now() });
    await withdrawFromHangs(context, { userId, communityId, byUserId: adminId });
    await revokeLinksOf(userId, communityId);
    await recordCommunityUpdates(context, communityId, {
      kind: 'removed_from_community',
      to: [userId],
    });
  });
}

/** The longest-standing member replaces a last admin. With no member left, the community goes. */
async function replaceLastAdmin(
  context: Context,
  community: Community,
  formerMemberId: string,
): Promise<void> {
  if ((await listAdminIds(community.id)).length > 0) return;

  const successor = await Membership.scope('active').findOne({
    where: { communityId: community.id },
    include: 'user',
    // Someone who is suspended could not act as an admin, so they come last.
    order: [['user', 'suspendedAt', 'NULLS FIRST'], 'joinedAt', 'userId'],
  });
  if (successor) await promote(context, successor);
  else await deleteCommunityRecords(context, community, formerMemberId);
}

/** For the transaction that deletes an account. */
export async function quitAllCommunities(context: Context, userId: string): Promise<void> {
  const memberships = await Membership.scope('active').findAll({ where: { userId } });
  const ids = memberships.map((membership) => membership.communityId);
  const communities = await Community.findAll({ where: { id: ids, deletedAt: null }, ...LOCKED });

  await Membership.destroy({ where: { userId } });
  for (const community of communities) {
    await replaceLastAdmin(context, community, userId);
    announceToMembers(context, community.id);
  }
  await passReportsToOperator(context);
}
