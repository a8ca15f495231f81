import type { Invite } from '@stoopside/contract';
import type { Context } from '../context';
import type { InviteLink } from '../db/models';
import { inviteStatus } from '../policies/invites';

export function presentInvite(context: Context, link: InviteLink): Invite {
  return {
    id: link.id,
    communityId: link.communityId,
    code: link.code,
    url: `${context.config.publicUrl}/i/${link.code}`,
    createdBy: link.createdBy,
    createdAt: link.createdAt.toISOString(),
    expiresAt: link.expiresAt?.toISOString() ?? null,
    maxUses: link.maxUses,
    uses: link.uses,
    revoked: link.revoked,
    status: inviteStatus(link, context.clock.now()),
  };
}
