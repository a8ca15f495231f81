import type { Community, Invite, Page, PageQuery } from '@stoopside/contract';
import type { Context } from '../../context';
import { InviteLink } from '../../db/models';
import { pageModelsBy, toModelPage, type Sort } from '../../db/paging';
import { requireAdmin } from '../../policies/communities';
import { inviteStatus, requireLinkFor } from '../../policies/invites';
import { presentInvite } from '../../presenters/invites';
import { getCommunity } from '../communities/queries/communities';

const NEWEST_FIRST: Sort = { by: 'createdAt', id: 'id', type: 'timestamptz', descending: true };

export async function listInvites(
  context: Context,
  adminId: string,
  communityId: string,
  query: PageQuery,
): Promise<Page<Invite>> {
  await requireAdmin(adminId, communityId);

  const links = await InviteLink.findAll(pageModelsBy(NEWEST_FIRST, query, { communityId }));
  return toModelPage(links, NEWEST_FIRST, query, (link) => presentInvite(context, link));
}

export async function previewInvite(
  context: Context,
  userId: string,
  code: string,
): Promise<Community> {
  const { link } = await requireLinkFor(context, userId, code);
  return getCommunity(context, userId, link.communityId);
}

export async function findValidLink(context: Context, code: string): Promise<InviteLink | null> {
  const link = await InviteLink.findOne({ where: { code }, include: 'community' });
  return link && inviteStatus(link, context.clock.now()) === 'valid' ? link : null;
}
