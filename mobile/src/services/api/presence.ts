import type { MyPresence, Page, Position, VisiblePerson } from '@stoopside/contract';
import type { Http } from './http';

export class PresenceApi {
  constructor(private readonly http: Http) {}

  others(cursor?: string): Promise<Page<VisiblePerson>> {
    return this.http.get('/presence', { cursor });
  }

  mine(): Promise<MyPresence> {
    return this.http.get('/me/presence');
  }

  show(position: Position): Promise<VisiblePerson> {
    return this.http.put('/presence', { ...position, consent: true });
  }

  hide(): Promise<void> {
    return this.http.delete('/presence');
  }
}
