import type { EmailSettings, UpdatePage } from '@stoopside/contract';
import type { Http } from './http';

export class UpdatesApi {
  constructor(private readonly http: Http) {}

  list(page: { cursor?: string; limit?: number } = {}): Promise<UpdatePage> {
    return this.http.get('/updates', page);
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
