import type { AppRelease } from '@stoopside/contract';
import type { Http } from './http';

export class AppApi {
  constructor(private readonly http: Http) {}

  release(): Promise<AppRelease> {
    return this.http.get('/app');
  }
}
