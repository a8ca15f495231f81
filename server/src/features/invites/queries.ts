import type { Community as CommunityReply, Invite, Page, PageQuery } from '@stoopside/contract';
import type { Context } from '../../context';
import { Community, type InviteLink } from '../../db/models';
import { pageBy, toPage, type SortedRow } from '../../db/paging';
import { selectRows } from '../../db/sql';
import { assertAdmin } from '../../policies/communities';
import { findValidLink, requireLinkFor } from '../../policies/invites';
import { presentInvite } from '../../presenters/invites';
import { getCommunity } from '../communities/queries';

export async function listInvites(
  context: Context,
  adminId: string,
  communityId: string,
  query: PageQuery,
): Promise<Page<Invite>> {
  await assertAdmin(adminId, communityId);

  const paging = pageBy(
    { by: 'created_at', id: 'id', type: 'timestamptz', descending: true },
    query,
  );
  const rows = await selectRows<InviteLink & SortedRow>(
    context.db,
    `SELECT id, community_id AS "communityId", code, created_by AS "createdBy", created_at AS "createdAt",
       expires_at AS "expiresAt", max_uses AS "maxUses", uses, revoked, ${paging.column}
     FROM invite_links WHERE community_id = $communityId ${paging.tail}`,
    { communityId, ...paging.bind },
  );
  return toPage(rows, query, (row) => presentInvite(context, row));
}

export async function previewInvite(
  context: Context,
  userId: string,
  code: string,
): Promise<CommunityReply> {
  const { link } = await requireLinkFor(context, userId, code);
  return getCommunity(context, userId, link.communityId);
}

export async function findInvitingCommunityName(
  context: Context,
  code: string,
): Promise<string | null> {
  const link = await findValidLink(context, code);
  const community = link && (await Community.findByPk(link.communityId));
  return community?.name ?? null;
}
