import { z } from 'zod';
import { latSchema, lngSchema, positionQuerySchema, type Position } from './geo';
import { COMMUNITY_RADIUS_M, DEFAULT_COMMUNITY_RADIUS_M, TEXT_LIMITS } from './limits';
import { pageQuerySchema } from './paging';
import type { Person } from './people';
import { optionalLine, requiredLine } from './text';
import { fromQuery, idSchema, wholeNumber } from './values';

export const PLACE_TYPES = ['apartment', 'coworking', 'office', 'gym'] as const;
export type PlaceType = (typeof PLACE_TYPES)[number];

/** People live there, so it shows less to those who have only just joined. */
export function isHome(placeType: PlaceType): boolean {
  return placeType === 'apartment';
}

export const JOIN_POLICIES = ['link_or_place', 'open'] as const;
export type JoinPolicy = (typeof JOIN_POLICIES)[number];

export const roleChangeSchema = z.object({ role: z.enum(['member', 'admin']) });
export type Role = z.output<typeof roleChangeSchema>['role'];

export type MembershipStatus = 'active' | 'removed' | 'left';

/** How long admins can still find someone who has left. */
export const FORMER_MEMBER_DAYS = 30;

export type JoinedVia = 'map' | 'link' | 'place' | 'creator';

export interface Community extends Position {
  id: string;
  name: string;
  placeType: PlaceType;
  radiusM: number;
  joinPolicy: JoinPolicy;
  createdAt: string;
  memberCount: number;
  /** Null unless the viewer is a member. */
  chatId: string | null;
  myRole: Role | null;
  myStatus: MembershipStatus | null;
  /** The viewer's "Tell me about new hangs". Null unless they are a member. */
  notifyNewHangs: boolean | null;
  /** Whether the viewer last let people nearby see a hang of theirs in this home, if ever asked. */
  myShowNearby: boolean | null;
  /** Null unless the viewer is an admin. */
  openReportCount: number | null;
}

export interface MyCommunity extends Community {
  unreadCount: number;
}

export interface NearbyCommunity extends Community {
  distanceM: number;
}

export interface Member extends Person {
  role: Role;
}

/** A member as an admin's tools list them. */
export interface ManagedMember extends Member {
  joinedVia: JoinedVia;
  joinedAt: string;
  leftAt: string | null;
}

const communityFields = z.object({
  name: requiredLine(TEXT_LIMITS.communityName),
  placeType: z.enum(PLACE_TYPES, 'Choose a kind of place'),
  lat: latSchema,
  lng: lngSchema,
  radiusM: wholeNumber(COMMUNITY_RADIUS_M),
  joinPolicy: z.enum(JOIN_POLICIES, 'Choose who can join'),
});

export const newCommunitySchema = communityFields.extend({
  radiusM: communityFields.shape.radiusM.default(DEFAULT_COMMUNITY_RADIUS_M),
  clientId: idSchema.optional(),
});
export type NewCommunity = z.output<typeof newCommunitySchema>;

export const communityChangesSchema = communityFields.partial();
export type CommunityChanges = z.output<typeof communityChangesSchema>;

export const communityNotificationsSchema = z.object({ newHangs: z.boolean('Give true or false') });

export const joinSchema = z.discriminatedUnion('via', [
  z.object({ via: z.literal('map') }),
  z.object({
    via: z.literal('place'),
    lat: latSchema,
    lng: lngSchema,
    accuracyM: z.number().nonnegative().nullish(),
  }),
]);
export type JoinInput = z.output<typeof joinSchema>;

export const mapQuerySchema = pageQuerySchema
  .extend({
    north: fromQuery(latSchema),
    south: fromQuery(latSchema),
    east: fromQuery(lngSchema),
    west: fromQuery(lngSchema),
  })
  .refine(({ north, south }) => north >= south, {
    path: ['north'],
    error: 'North cannot be less than south',
  });

export const nearbyCommunitiesQuerySchema = pageQuerySchema.extend(positionQuerySchema.shape);

export const memberSearchSchema = pageQuerySchema.extend({
  search: optionalLine(TEXT_LIMITS.search),
});
export type MemberSearch = z.output<typeof memberSearchSchema>;

export const membersQuerySchema = memberSearchSchema.extend({
  moderation: z.stringbool().default(false),
});
