import type {
  Connection,
  ConnectionsQuery,
  CrewMember,
  CrewSuggestion,
  HangSummary,
  Page,
  Position,
  Profile,
} from '@stoopside/contract';
import type { Http } from './http';

export class PeopleApi {
  constructor(private readonly http: Http) {}

  profile(userId: string): Promise<Profile> {
    return this.http.get(`/users/${userId}`);
  }

  hangsHostedBy(
    userId: string,
    position: Position | undefined,
    cursor?: string,
  ): Promise<Page<HangSummary>> {
    return this.http.get(`/users/${userId}/hangs`, { ...position, cursor });
  }

  hangsTogether(userId: string, cursor?: string): Promise<Page<HangSummary>> {
    return this.http.get(`/users/${userId}/hangs-together`, { cursor });
  }

  connections(filter: Partial<ConnectionsQuery>, cursor?: string): Promise<Page<Connection>> {
    return this.http.get('/connections', { ...filter, cursor });
  }

  crew(position: Position | undefined, cursor?: string): Promise<Page<CrewMember>> {
    return this.http.get('/crew', { ...position, cursor });
  }

  addToCrew(userId: string): Promise<void> {
    return this.http.put(`/crew/${userId}`);
  }

  removeFromCrew(userId: string): Promise<void> {
    return this.http.delete(`/crew/${userId}`);
  }

  undoRemoval(userId: string): Promise<void> {
    return this.http.post(`/crew/${userId}/restore`);
  }

  suggestions(hangId: string | undefined, cursor?: string): Promise<Page<CrewSuggestion>> {
    return this.http.get('/crew/suggestions', { hangId, cursor });
  }

  dismissSuggestion(userId: string): Promise<void> {
    return this.http.delete(`/crew/suggestions/${userId}`);
  }

  undoDismissal(userId: string): Promise<void> {
    return this.http.post(`/crew/suggestions/${userId}/restore`);
  }
}
