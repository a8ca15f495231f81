import { MAX_PAGE_SIZE } from '@stoopside/contract';
import type {
  Area,
  Community,
  CommunityChanges,
  Created,
  Invite,
  JoinInput,
  ManagedMember,
  Member,
  MyCommunity,
  NearbyCommunity,
  NewCommunity,
  NewInvite,
  Page,
  Position,
  Role,
} from '@stoopside/contract';
import type { Http } from './http';

export class CommunitiesApi {
  constructor(private readonly http: Http) {}

  mine(cursor?: string): Promise<Page<MyCommunity>> {
    return this.http.get('/communities', { cursor });
  }

  inArea(area: Area, cursor?: string): Promise<Page<Community>> {
    return this.http.get('/communities/map', { ...area, cursor, limit: MAX_PAGE_SIZE });
  }

  nearest(position: Position, cursor?: string): Promise<Page<NearbyCommunity>> {
    return this.http.get('/communities/nearby', { ...position, cursor });
  }

  get(id: string): Promise<Community> {
    return this.http.get(`/communities/${id}`);
  }

  create(community: NewCommunity): Promise<Created<Community>> {
    return this.http.create('/communities', community);
  }

  edit(id: string, changes: CommunityChanges): Promise<Community> {
    return this.http.patch(`/communities/${id}`, changes);
  }

  delete(id: string): Promise<void> {
    return this.http.delete(`/communities/${id}`);
  }

  join(id: string, input: JoinInput): Promise<Community> {
    return this.http.post(`/communities/${id}/join`, input);
  }

  leave(id: string): Promise<void> {
    return this.http.post(`/communities/${id}/leave`);
  }

  setNotifyNewHangs(id: string, newHangs: boolean): Promise<Community> {
    return this.http.put(`/communities/${id}/notifications`, { newHangs });
  }

  members(id: string, search: string, cursor?: string): Promise<Page<Member>> {
    return this.http.get(`/communities/${id}/members`, { search, cursor });
  }

  managedMembers(id: string, search: string, cursor?: string): Promise<Page<ManagedMember>> {
    return this.http.get(`/communities/${id}/members`, { moderation: true, search, cursor });
  }

  formerMembers(id: string, search: string, cursor?: string): Promise<Page<ManagedMember>> {
    return this.http.get(`/communities/${id}/former-members`, { search, cursor });
  }

  setRole(id: string, userId: string, role: Role): Promise<Member> {
    return this.http.patch(`/communities/${id}/members/${userId}`, { role });
  }

  removeMember(id: string, userId: string): Promise<void> {
    return this.http.delete(`/communities/${id}/members/${userId}`);
  }

  invites(id: string, cursor?: string): Promise<Page<Invite>> {
    return this.http.get(`/communities/${id}/invites`, { cursor });
  }

  createInvite(id: string, invite: NewInvite): Promise<Created<Invite>> {
    return this.http.create(`/communities/${id}/invites`, invite);
  }

  inviteToShare(id: string): Promise<Invite> {
    return this.http.post(`/communities/${id}/invites/share`);
  }

  inviteForPoster(id: string): Promise<Invite> {
    return this.http.post(`/communities/${id}/invites/poster`);
  }

  revokeInvite(inviteId: string): Promise<void> {
    return this.http.delete(`/invites/${inviteId}`);
  }

  previewInvite(code: string): Promise<Community> {
    return this.http.post('/invites/preview', { code });
  }

  redeemInvite(code: string): Promise<Community> {
    return this.http.post('/invites/redeem', { code });
  }
}
