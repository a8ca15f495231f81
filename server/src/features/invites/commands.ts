import { INVITE_CODE_LENGTH } from '@stoopside/contract';
import type { Community, Invite, NewInvite } from '@stoopside/contract';
import type { Context } from '../../context';
import { InviteLink } from '../../db/models';
import { inTransaction } from '../../db/transaction';
import { lockAccount } from '../../policies/accounts';
import { lockAsAdmin, lockCommunity } from '../../policies/communities';
import { requireLinkFor } from '../../policies/invites';
import { presentInvite } from '../../presenters/invites';
import { invalidField, Refusal } from '../../refusal';
import { randomCode } from '../../services/secrets';
import { addMember } from '../communities/commands/joining';
import { getCommunity } from '../communities/queries';

// Without 0, 1, I, L and O, which people mix up when they type a code from a poster.
const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

export async function createInvite(
  context: Context,
  adminId: string,
  communityId: string,
  input: NewInvite,
): Promise<Invite> {
  const expiresAt = input.expiresAt ? new Date(input.expiresAt) : null;
  if (expiresAt && expiresAt <= context.clock.now()) {
    throw invalidField('expiresAt', 'That time has already passed');
  }

  return inTransaction(context, async () => {
    await lockAsAdmin(adminId, communityId);
    const link = await InviteLink.create({
      communityId,
      code: randomCode(CODE_ALPHABET, INVITE_CODE_LENGTH),
      createdBy: adminId,
      createdAt: context.clock.now(),
      expiresAt,
      maxUses: input.maxUses ?? null,
    });
    return presentInvite(context, link);
  });
}

export function revokeInvite(context: Context, adminId: string, inviteId: string): Promise<void> {
  return inTransaction(context, async () => {
    const link = await InviteLink.findByPk(inviteId);
    if (!link) throw new Refusal('not_found', 'This invite link does not exist');
    await lockAsAdmin(adminId, link.communityId);
    await link.update({ revoked: true });
  });
}

export async function redeemInvite(
  context: Context,
  userId: string,
  code: string,
): Promise<Community> {
  const { communityId } = (await requireLinkFor(context, userId, code)).link;

  await inTransaction(context, async () => {
    await lockAccount(userId);
    const community = await lockCommunity(communityId);
    // Others may have used the link up while we waited for the lock.
    const { link, membership } = await requireLinkFor(context, userId, code);
    if (membership?.status === 'active') return;

    await link.increment('uses');
    await addMember(context, community, userId, 'link');
  });
  return getCommunity(context, userId, communityId);
}
