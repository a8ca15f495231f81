/** The three ways out of a community: leaving, being removed, and deleting the account. */
import type { Context } from '../../../context';
import { LOCKED } from '../../../db/locks';
import { Community, InviteLink, Membership } from '../../../db/models';
import { inTransaction } from '../../../db/transaction';
import {
  assertNotLastAdmin,
  findMembership,
  hasAdminBesides,
  lockAsAdmin,
  lockCommunity,
  requireMember,
} from '../../../policies/communities';
import { personNotFound } from '../../../policies/people';
import { Refusal } from '../../../refusal';
import { withdrawFromHangs } from '../../hangs/commands/withdrawal';
import { announceLostCompanions } from '../../presence/commands';
import { mailUnreadReportsAfterCommit } from '../../reports/operatorMail';
import { announceCommunity, announceLostAccess } from './announce';
import { dissolve } from './lifecycle';

async function endMembership(
  context: Context,
  membership: Membership,
  status: 'left' | 'removed',
): Promise<void> {
  await announceLostAccess(context, membership.userId);
  await announceLostCompanions(context, membership.userId);
  const removedAt = status === 'removed' ? context.clock.now() : null;
  await membership.update({ status, role: 'member', removedAt });
  announceCommunity(context, membership.communityId);
  mailUnreadReportsAfterCommit(context);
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
    await endMembership(context, membership, 'left');
  });
}

/** Works on someone who has left too, so that leaving is no way around a report. */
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

    await endMembership(context, membership, 'removed');
    await withdrawFromHangs(context, { userId, communityId, byUserId: adminId });
    await InviteLink.update({ revoked: true }, { where: { communityId, createdBy: userId } });
  });
}

/** For a deleted account. The longest-standing member replaces a last admin. */
export async function quitAllCommunities(context: Context, userId: string): Promise<void> {
  const memberships = await Membership.findAll({ where: { userId, status: 'active' } });
  const ids = memberships.map((membership) => membership.communityId);
  const communities = await Community.findAll({ where: { id: ids, deletedAt: null }, ...LOCKED });

  await Membership.destroy({ where: { userId } });
  await InviteLink.update({ revoked: true }, { where: { createdBy: userId } });

  for (const community of communities) {
    const communityId = community.id;
    const eldest = await Membership.findOne({
      where: { communityId, status: 'active' },
      order: ['joinedAt', 'userId'],
    });
    if (!eldest) await dissolve(context, community, userId);
    else if (!(await hasAdminBesides(userId, communityId))) await eldest.update({ role: 'admin' });
    announceCommunity(context, communityId);
  }
  mailUnreadReportsAfterCommit(context);
}
