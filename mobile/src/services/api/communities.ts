import { MAX_PAGE_SIZE } from '@stoopside/contract';
import type {
  Area,
  Community,
  CommunityChanges,
  Invite,
  JoinInput,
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

  create(community: NewCommunity): Promise<Community> {
    return this.http.post('/communities', community);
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

  members(id: string, moderation: boolean, cursor?: string): Promise<Page<Member>> {
    return this.http.get(`/communities/${id}/members`, { moderation, cursor });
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

  createInvite(id: string, invite: NewInvite): Promise<Invite> {
    return this.http.post(`/communities/${id}/invites`, invite);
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
