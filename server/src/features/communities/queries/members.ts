import { DAY_MS, FORMER_MEMBER_DAYS } from '@stoopside/contract';
import type { ManagedMember, Member, MemberSearch, Page } from '@stoopside/contract';
import { literal, Op, type WhereOptions } from 'sequelize';
import type { Context } from '../../../context';
import { Membership } from '../../../db/models';
import { pageModelsBy, toModelPage, type Sort } from '../../../db/paging';
import { searchPattern } from '../../../db/search';
import type { Bindings } from '../../../db/sql';
import { requireAdmin, requireMember } from '../../../policies/communities';
import { userVisibleTo } from '../../../policies/people';
import { presentManagedMember, presentMember } from '../../../presenters/communities';
import { shiftTime } from '../../../services/clock';

const BY_NAME: Sort = { by: 'user.searchName', id: 'userId', type: 'text' };

function searchMemberships(
  query: MemberSearch,
  where: WhereOptions<Membership>,
  bind: Bindings = {},
): Promise<Membership[]> {
  return Membership.findAll({
    include: {
      association: 'user',
      attributes: ['id', 'displayName', 'searchName', 'photoKey'],
      where: { searchName: { [Op.like]: literal('$search') } },
    },
    ...pageModelsBy(BY_NAME, query, where, { ...bind, search: searchPattern(query.search) }),
  });
}

export async function listMembers(
  context: Context,
  viewerId: string,
  communityId: string,
  query: MemberSearch,
): Promise<Page<Member>> {
  await requireMember(viewerId, communityId);

  const isVisible = literal(userVisibleTo('"user"', '$viewerId'));
  const where = { communityId, status: 'active', [Op.and]: isVisible };
  const members = await searchMemberships(query, where, { viewerId });
  return toModelPage(members, BY_NAME, query, (member) => presentMember(context, member));
}

/** Ignores blocks, or a member could hide from moderation by blocking the admin. */
export async function listMembersForAdmin(
  context: Context,
  adminId: string,
  communityId: string,
  query: MemberSearch,
): Promise<Page<ManagedMember>> {
  await requireAdmin(adminId, communityId);

  const members = await searchMemberships(query, { communityId, status: 'active' });
  return toModelPage(members, BY_NAME, query, (member) => presentManagedMember(context, member));
}

export async function listFormerMembers(
  context: Context,
  adminId: string,
  communityId: string,
  query: MemberSearch,
): Promise<Page<ManagedMember>> {
  await requireAdmin(adminId, communityId);

  const since = shiftTime(context.clock.now(), -FORMER_MEMBER_DAYS * DAY_MS);
  const where = { communityId, status: 'left', leftAt: { [Op.gt]: since } };
  const members = await searchMemberships(query, where);
  return toModelPage(members, BY_NAME, query, (member) => presentManagedMember(context, member));
}
