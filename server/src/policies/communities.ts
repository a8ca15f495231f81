import { isHome, metersBetween, WORST_PLACE_ACCURACY_M, type JoinInput } from '@stoopside/contract';
import { LOCKED } from '../db/locks';
import { Community, Membership, type Chat } from '../db/models';
import { Refusal } from '../refusal';

export function communityNotFound(): Refusal {
  return new Refusal('not_found', 'This community is not available');
}

/** Every change to a community or its members takes this lock first, so that they run one at a time. */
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

export async function requireAdmin(userId: string, communityId: string): Promise<Membership> {
  const membership = await requireMember(userId, communityId);
  if (membership.role !== 'admin') throw new Refusal('not_allowed', 'Only an admin can do that');
  return membership;
}

export async function lockAsAdmin(userId: string, communityId: string): Promise<Community> {
  const community = await lockCommunity(communityId);
  await requireAdmin(userId, communityId);
  return community;
}

export function countMembers(communityId: string): Promise<number> {
  return Membership.scope('active').count({ where: { communityId } });
}

export async function listAdminIds(communityId: string): Promise<string[]> {
  const admins = await Membership.scope('admins').findAll({ where: { communityId } });
  return admins.map((admin) => admin.userId);
}

export async function assertNotLastAdmin({ role, communityId }: Membership): Promise<void> {
  if (role !== 'admin' || (await listAdminIds(communityId)).length > 1) return;
  if ((await countMembers(communityId)) === 1) {
    throw new Refusal('wrong_state', 'You are its only member. Delete the community instead');
  }
  throw new Refusal('wrong_state', 'You are the last admin. Promote another member first');
}

/** Refuses a join by map or at the place, unless the community and the reading allow it. */
export function assertMayJoin(
  community: Community,
  earlier: Membership | null,
  input: JoinInput,
): void {
  if (earlier?.status === 'removed') {
    throw new Refusal(
      'not_allowed',
      'You were removed from this community. Only a new invite link lets you back in',
    );
  }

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
