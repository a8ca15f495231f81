import type { Invite } from '@stoopside/contract';
import type { Context } from '../context';
import { InviteLink, type Membership } from '../db/models';
import { Refusal } from '../refusal';
import { findMembership } from './communities';

export function inviteStatus(link: InviteLink, now: Date): Invite['status'] {
  if (link.revoked) return 'revoked';
  if (link.expiresAt && link.expiresAt <= now) return 'expired';
  if (link.maxUses !== null && link.uses >= link.maxUses) return 'used_up';
  return 'valid';
}

export async function findValidLink(context: Context, code: string): Promise<InviteLink | null> {
  const link = await InviteLink.findOne({ where: { code } });
  return link && inviteStatus(link, context.clock.now()) === 'valid' ? link : null;
}

/** A removed member needs a link that was made after their removal. */
export async function requireLinkFor(
  context: Context,
  userId: string,
  code: string,
): Promise<{ link: InviteLink; membership: Membership | null }> {
  const link = await findValidLink(context, code);
  if (!link) throw new Refusal('invite_invalid', 'Invite no longer valid');

  const membership = await findMembership(userId, link.communityId);
  const removedAt = membership?.status === 'removed' ? membership.removedAt : null;
  if (removedAt && link.createdAt <= removedAt) {
    throw new Refusal('not_allowed', 'Invite no longer valid for you. Ask an admin for a new link');
  }
  return { link, membership };
}
