import type {
  Arrival,
  AskInput,
  Cancellation,
  Created,
  Hang,
  HangChanges,
  HangPeriod,
  HangSummary,
  HangType,
  HostDecision,
  NewAnnouncement,
  NewHang,
  Page,
  Position,
  WeeklyInput,
} from '@stoopside/contract';
import type { Http } from './http';

export type HangCommand = 'close' | 'reopen' | 'leave' | 'accept' | 'confirm' | 'chat';

export class HangsApi {
  constructor(private readonly http: Http) {}

  board(type: HangType | undefined, cursor?: string): Promise<Page<HangSummary>> {
    return this.http.get('/board/mine', { type, cursor });
  }

  nearby(
    position: Position,
    type: HangType | undefined,
    cursor?: string,
  ): Promise<Page<HangSummary>> {
    return this.http.get('/board/nearby', { ...position, type, cursor });
  }

  mine(when: HangPeriod, cursor?: string): Promise<Page<HangSummary>> {
    return this.http.get('/me/hangs', { when, cursor });
  }

  inCommunity(communityId: string, when: HangPeriod, cursor?: string): Promise<Page<HangSummary>> {
    return this.http.get(`/communities/${communityId}/hangs`, { when, cursor });
  }

  get(id: string, position: Position | undefined): Promise<Hang> {
    return this.http.get(`/hangs/${id}`, position);
  }

  create(hang: NewHang): Promise<Created<Hang>> {
    return this.http.create('/hangs', hang);
  }

  edit(id: string, changes: HangChanges): Promise<Hang> {
    return this.http.patch(`/hangs/${id}`, changes);
  }

  command(id: string, command: HangCommand): Promise<Hang> {
    return this.http.post(`/hangs/${id}/${command}`);
  }

  cancel(id: string, cancellation: Cancellation): Promise<Hang> {
    return this.http.post(`/hangs/${id}/cancel`, cancellation);
  }

  announce(id: string, announcement: NewAnnouncement): Promise<Created<Hang>> {
    return this.http.create(`/hangs/${id}/announcements`, announcement);
  }

  startWeekly(id: string, input: WeeklyInput): Promise<Hang> {
    return this.http.put(`/hangs/${id}/weekly`, input);
  }

  stopWeekly(id: string): Promise<Hang> {
    return this.http.delete(`/hangs/${id}/weekly`);
  }

  setAvailability(id: string, times: string[]): Promise<Hang> {
    return this.http.put(`/hangs/${id}/availability`, { times });
  }

  pickTime(id: string, startsAt: string): Promise<Hang> {
    return this.http.post(`/hangs/${id}/time`, { startsAt });
  }

  ask(id: string, input: AskInput): Promise<Hang> {
    return this.http.post(`/hangs/${id}/requests`, input);
  }

  decide(id: string, userId: string, decision: HostDecision): Promise<Hang> {
    return this.http.post(`/hangs/${id}/participants/${userId}/${decision}`);
  }

  invite(id: string, userIds: string[]): Promise<Hang> {
    return this.http.post(`/hangs/${id}/invitations`, { userIds });
  }

  setArrival(id: string, arrival: Arrival | null): Promise<Hang> {
    return this.http.put(`/hangs/${id}/arrival`, { arrival });
  }
}
