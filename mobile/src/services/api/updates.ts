import type { EmailSettings, UpdatePage } from '@stoopside/contract';
import type { Http } from './http';

/** The first page is fetched again for each change to the bell, so it is kept small. */
const PAGE_SIZE = 20;

export class UpdatesApi {
  constructor(private readonly http: Http) {}

  list(cursor?: string): Promise<UpdatePage> {
    return this.http.get('/updates', { cursor, limit: PAGE_SIZE });
  }

  markRead(upTo: string): Promise<void> {
    return this.http.put('/updates/read', { upTo });
  }

  emailSettings(): Promise<EmailSettings> {
    return this.http.get('/me/email-settings');
  }

  changeEmailSettings(changes: Partial<EmailSettings>): Promise<EmailSettings> {
    return this.http.patch('/me/email-settings', changes);
  }
}
