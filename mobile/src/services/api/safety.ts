import type {
  AdminReport,
  Created,
  NewReport,
  Page,
  Person,
  ReportAudience,
  ReportReceipt,
  ReportSubject,
} from '@stoopside/contract';
import type { Http } from './http';

export class SafetyApi {
  constructor(private readonly http: Http) {}

  blocked(cursor?: string): Promise<Page<Person>> {
    return this.http.get('/blocks', { cursor });
  }

  block(userId: string): Promise<void> {
    return this.http.put(`/blocks/${userId}`);
  }

  unblock(userId: string): Promise<void> {
    return this.http.delete(`/blocks/${userId}`);
  }

  audienceFor(subject: ReportSubject): Promise<ReportAudience> {
    return this.http.get('/reports/audience', subject);
  }

  report(report: NewReport): Promise<Created<ReportReceipt>> {
    return this.http.create('/reports', report);
  }

  reportsIn(communityId: string, cursor?: string): Promise<Page<AdminReport>> {
    return this.http.get(`/communities/${communityId}/reports`, { cursor });
  }

  resolve(reportId: string, hideMessage: boolean): Promise<void> {
    return this.http.post(`/reports/${reportId}/resolve`, { hideMessage });
  }
}
