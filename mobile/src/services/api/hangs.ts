import type {
  Arrival,
  AskInput,
  Hang,
  HangChanges,
  HangPeriod,
  HangSummary,
  HangType,
  HostDecision,
  NewHang,
  Page,
  Position,
  UpdatePage,
} from '@stoopside/contract';
import type { Http } from './http';

export type HangCommand = 'close' | 'reopen' | 'cancel' | 'leave' | 'accept' | 'chat';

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

  create(hang: NewHang): Promise<Hang> {
    return this.http.post('/hangs', hang);
  }

  edit(id: string, changes: HangChanges): Promise<Hang> {
    return this.http.patch(`/hangs/${id}`, changes);
  }

  command(id: string, command: HangCommand): Promise<Hang> {
    return this.http.post(`/hangs/${id}/${command}`);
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

  updates(cursor?: string): Promise<UpdatePage> {
    return this.http.get('/updates', { cursor });
  }

  markUpdatesRead(upTo: string): Promise<void> {
    return this.http.put('/updates/read', { upTo });
  }
}
