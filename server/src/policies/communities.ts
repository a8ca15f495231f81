import { isHome, metersBetween, WORST_PLACE_ACCURACY_M, type JoinInput } from '@stoopside/contract';
import { Op } from 'sequelize';
import { LOCKED } from '../db/locks';
import { Community, Membership, type Chat } from '../db/models';
import { Refusal } from '../refusal';

export function communityNotFound(): Refusal {
  return new Refusal('not_found', 'This community is not available');
}

/** Every change to a community's people locks it first, so changes that race take turns. */
export async function lockCommunity(id: string): Promise<Community> {
  const community = await Community.findOne({ where: { id, deletedAt: null }, ...LOCKED });
  if (!community) throw communityNotFound();
  return community;
}

export function findMembership(userId: string, communityId: string): Promise<Membership | null> {
  return Membership.findOne({ where: { communityId, userId } });
}

export async function requireMember(userId: string, communityId: string): Promise<Membership> {
  const membership = await findMembership(userId, communityId);
  if (membership?.status === 'active') return membership;

  const exists = await Community.count({ where: { id: communityId, deletedAt: null } });
  if (!exists) throw communityNotFound();
  throw new Refusal('not_allowed', 'This is only for members of the community');
}

export async function assertAdmin(userId: string, communityId: string): Promise<void> {
  const { role } = await requireMember(userId, communityId);
  if (role !== 'admin') throw new Refusal('not_allowed', 'Only an admin can do that');
}

export async function lockAsAdmin(userId: string, communityId: string): Promise<Community> {
  const community = await lockCommunity(communityId);
  await assertAdmin(userId, communityId);
  return community;
}

export async function hasAdminBesides(userId: string, communityId: string): Promise<boolean> {
  const where = { communityId, role: 'admin', status: 'active', userId: { [Op.ne]: userId } };
  return (await Membership.count({ where })) > 0;
}

export async function assertNotLastAdmin({ role, userId, communityId }: Membership): Promise<void> {
  if (role !== 'admin' || (await hasAdminBesides(userId, communityId))) return;
  throw new Refusal('wrong_state', 'You are the last admin. Promote another member first');
}

/** Refuses a join by map or at the place, unless the community and the reading allow it. */
export function assertMayJoin(community: Community, input: JoinInput): void {
  if (input.via === 'map') {
    if (community.joinPolicy === 'open') return;
    throw new Refusal('not_allowed', 'To join, you need an invite link or to be at the place');
  }

  if ((input.accuracyM ?? Infinity) > WORST_PLACE_ACCURACY_M) {
    throw new Refusal(
      'poor_accuracy',
      'Your location is not accurate enough. Move near a window or outside, and try again',
    );
  }
  if (metersBetween(input, community) > community.radiusM) {
    throw new Refusal(
      'out_of_range',
      `Out of range. Be within ${community.radiusM} m of the place to join`,
    );
  }
}

/**
 * The `seq` after which someone who joins now reads the chat. What was written in a home stays with
 * those who had joined by then, also once the community is no longer a home.
 */
export function readsAfterSeqOnJoining(
  community: Community,
  chat: Chat,
  earlier: Membership | null,
): number {
  if (earlier?.status === 'left') return earlier.readsAfterSeq;
  return isHome(community.placeType) ? chat.lastSeq : community.homeUntilSeq;
}
