import type { Community, ManagedMember, Member } from '@stoopside/contract';
import type { Context } from '../context';
import type { Membership } from '../db/models';
import { presentPerson } from './people';

export interface CommunityRow extends Omit<Community, 'createdAt'> {
  createdAt: Date;
}

export function presentCommunity(row: CommunityRow): Community {
  const isMember = row.myStatus === 'active';
  return {
    id: row.id,
    name: row.name,
    placeType: row.placeType,
    lat: row.lat,
    lng: row.lng,
    radiusM: row.radiusM,
    joinPolicy: row.joinPolicy,
    createdAt: row.createdAt.toISOString(),
    memberCount: row.memberCount,
    chatId: isMember ? row.chatId : null,
    myRole: isMember ? row.myRole : null,
    myStatus: row.myStatus,
    notifyNewHangs: isMember ? row.notifyNewHangs : null,
    myShowNearby: isMember ? row.myShowNearby : null,
    openReportCount: row.myRole === 'admin' ? row.openReportCount : null,
  };
}

export function presentMember(context: Context, { user, role }: Membership): Member {
  return { ...presentPerson(context, user), role };
}

export function presentManagedMember(context: Context, membership: Membership): ManagedMember {
  return {
    ...presentMember(context, membership),
    joinedVia: membership.joinedVia,
    joinedAt: membership.joinedAt.toISOString(),
    leftAt: membership.leftAt?.toISOString() ?? null,
  };
}
