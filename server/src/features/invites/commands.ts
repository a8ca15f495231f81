import { DAY_MS, DEFAULT_INVITE_DAYS, INVITE_CODE_LENGTH } from '@stoopside/contract';
import type { Community, Created, Invite, NewInvite } from '@stoopside/contract';
import { Op, type CreationAttributes } from 'sequelize';
import type { Context } from '../../context';
import { InviteLink } from '../../db/models';
import { inTransaction } from '../../db/transaction';
import { lockAccount } from '../../policies/accounts';
import { lockAsAdmin, lockCommunity } from '../../policies/communities';
import { requireLinkFor } from '../../policies/invites';
import { presentInvite } from '../../presenters/invites';
import { invalidField, Refusal } from '../../refusal';
import { shiftTime } from '../../services/clock';
import { randomCode } from '../../services/secrets';
import { announceToAdmins } from '../communities/commands/announce';
import { addMember } from '../communities/commands/joining';
import { getCommunity } from '../communities/queries/communities';

// Without 0, 1, I, L and O, which people mix up when they type a code from a poster.
const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
const MIN_TIME_LEFT_TO_SHARE_MS = 7 * DAY_MS;

type LinkFields = Omit<CreationAttributes<InviteLink>, 'code' | 'createdAt'>;

function createLink(context: Context, fields: LinkFields): Promise<InviteLink> {
  announceToAdmins(context, fields.communityId);
  const code = randomCode(CODE_ALPHABET, INVITE_CODE_LENGTH);
  return InviteLink.create({ ...fields, code, createdAt: context.clock.now() });
}

export function createInvite(
  context: Context,
  adminId: string,
  communityId: string,
  input: NewInvite,
): Promise<Created<Invite>> {
  const { clientId, maxUses } = input;
  const expiresAt = input.expiresAt ? new Date(input.expiresAt) : null;

  return inTransaction(context, async () => {
    await lockAccount(adminId);
    await lockAsAdmin(adminId, communityId);
    const earlier =
      clientId && (await InviteLink.findOne({ where: { createdBy: adminId, clientId } }));
    if (earlier) return { created: presentInvite(context, earlier), isRepeat: true };

    if (expiresAt && expiresAt <= context.clock.now()) {
      throw invalidField('expiresAt', 'That time has already passed');
    }
    const fields = { communityId, createdBy: adminId, clientId, expiresAt, maxUses };
    return { created: presentInvite(context, await createLink(context, fields)), isRepeat: false };
  });
}

export function findOrCreateShareLink(
  context: Context,
  adminId: string,
  communityId: string,
): Promise<Invite> {
  return inTransaction(context, async () => {
    await lockAsAdmin(adminId, communityId);
    const now = context.clock.now();
    const earliestExpiry = shiftTime(now, MIN_TIME_LEFT_TO_SHARE_MS);
    const reusable = await InviteLink.scope('unlimited').findOne({
      where: {
        communityId,
        [Op.or]: [{ expiresAt: null }, { expiresAt: { [Op.gte]: earliestExpiry } }],
      },
      // Nulls sort last, so a link that expires is shared before a poster's, which never does.
      order: ['expiresAt', 'createdAt'],
    });

    const expiresAt = shiftTime(now, DEFAULT_INVITE_DAYS * DAY_MS);
    const link =
      reusable ?? (await createLink(context, { communityId, createdBy: adminId, expiresAt }));
    return presentInvite(context, link);
  });
}

export function findOrCreatePosterLink(
  context: Context,
  adminId: string,
  communityId: string,
): Promise<Invite> {
  return inTransaction(context, async () => {
    await lockAsAdmin(adminId, communityId);
    const reusable = await InviteLink.scope('unlimited').findOne({
      where: { communityId, expiresAt: null },
      order: ['createdAt', 'id'],
    });

    const link = reusable ?? (await createLink(context, { communityId, createdBy: adminId }));
    return presentInvite(context, link);
  });
}

export function revokeInvite(context: Context, adminId: string, inviteId: string): Promise<void> {
  return inTransaction(context, async () => {
    const link = await InviteLink.findByPk(inviteId);
    if (!link) throw new Refusal('not_found', 'This invite link does not exist');
    await lockAsAdmin(adminId, link.communityId);
    await link.update({ revoked: true });
    announceToAdmins(context, link.communityId);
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
    const { link, isMember } = await requireLinkFor(context, userId, code);
    if (isMember) return;

    await link.increment('uses');
    await addMember(context, community, userId, 'link');
  });
  return getCommunity(context, userId, communityId);
}
