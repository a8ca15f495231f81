import type { Member, Role } from '@stoopside/contract';
import type { Context } from '../../../context';
import { User } from '../../../db/models';
import { inTransaction } from '../../../db/transaction';
import { assertNotLastAdmin, findMembership, lockAsAdmin } from '../../../policies/communities';
import { presentPerson } from '../../../presenters/people';
import { Refusal } from '../../../refusal';
import { mailUnreadReportsAfterCommit } from '../../reports/operatorMail';
import { announceCommunity } from './announce';

interface RoleChange {
  communityId: string;
  userId: string;
  role: Role;
}

export function changeRole(
  context: Context,
  adminId: string,
  { communityId, userId, role }: RoleChange,
): Promise<Member> {
  return inTransaction(context, async () => {
    await lockAsAdmin(adminId, communityId);
    const membership = await findMembership(userId, communityId);
    if (membership?.status !== 'active') throw new Refusal('not_found', 'They are not a member');
    if (role === 'member') await assertNotLastAdmin(membership);

    await membership.update({ role });
    announceCommunity(context, communityId);
    mailUnreadReportsAfterCommit(context);

    const user = await User.findByPk(userId, { rejectOnEmpty: true });
    return { ...presentPerson(context, user), role };
  });
}
