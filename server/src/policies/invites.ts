import type { Invite } from '@stoopside/contract';
import type { Context } from '../context';
import { InviteLink } from '../db/models';
import { Refusal } from '../refusal';
import { findMembership } from './communities';

export function inviteStatus(link: InviteLink, now: Date): Invite['status'] {
  if (link.revoked) return 'revoked';
  if (link.expiresAt && link.expiresAt <= now) return 'expired';
  if (link.maxUses !== null && link.uses >= link.maxUses) return 'used_up';
  return 'valid';
}

function inviteInvalid(): Refusal {
  return new Refusal('invite_invalid', 'Invite no longer valid');
}

/**
 * Any link leads a member to their community. Others need a valid one, and a removed member needs
 * one that was made after their removal.
 */
export async function requireLinkFor(
  context: Context,
  userId: string,
  code: string,
): Promise<{ link: InviteLink; isMember: boolean }> {
  const link = await InviteLink.findOne({ where: { code } });
  if (!link) throw inviteInvalid();

  const membership = await findMembership(userId, link.communityId);
  if (membership?.status === 'active') return { link, isMember: true };
  if (inviteStatus(link, context.clock.now()) !== 'valid') throw inviteInvalid();

  const removedAt = membership?.status === 'removed' ? membership.removedAt : null;
  if (removedAt && link.createdAt <= removedAt) {
    throw new Refusal('not_allowed', 'Invite no longer valid for you. Ask an admin for a new link');
  }
  return { link, isMember: false };
}
