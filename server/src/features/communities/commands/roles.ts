import type { Member, Role } from '@stoopside/contract';
import type { Context } from '../../../context';
import { Membership } from '../../../db/models';
import { inTransaction } from '../../../db/transaction';
import { assertNotLastAdmin, lockAsAdmin } from '../../../policies/communities';
import { presentMember } from '../../../presenters/communities';
import { Refusal } from '../../../refusal';
import { passReportsToOperator } from '../../reports/operatorMail';
import { recordCommunityUpdates } from '../../updates/commands';
import { announceToMembers } from './announce';

interface RoleChange {
  communityId: string;
  userId: string;
  role: Role;
}

export async function promote(
  context: Context,
  membership: Membership,
  adminId?: string,
): Promise<void> {
  if (membership.role === 'admin') return;

  await membership.update({ role: 'admin' });
  await recordCommunityUpdates(context, membership.communityId, {
    kind: 'made_admin',
    to: [membership.userId],
    actorId: adminId,
  });
}

async function demote(context: Context, membership: Membership): Promise<void> {
  await assertNotLastAdmin(membership);
  await membership.update({ role: 'member' });
  await passReportsToOperator(context);
}

export function changeRole(
  context: Context,
  adminId: string,
  { communityId, userId, role }: RoleChange,
): Promise<Member> {
  return inTransaction(context, async () => {
    await lockAsAdmin(adminId, communityId);
    const membership = await Membership.scope('active').findOne({
      where: { communityId, userId },
      include: 'user',
    });
    if (!membership) throw new Refusal('not_found', 'They are not a member');

    if (role === 'admin') await promote(context, membership, adminId);
    else await demote(context, membership);
    announceToMembers(context, communityId);
    return presentMember(context, membership);
  });
}
