import type { Community } from '@stoopside/contract';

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
