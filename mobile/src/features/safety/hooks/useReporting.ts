import type { NewReport, ReportAudience, ReportReceipt, ReportSubject } from '@stoopside/contract';
import { useMutation, useQuery } from '@tanstack/react-query';
import type { Action } from '../../../core/loadable';
import { keys, useClientId, useServices } from '../../../services';

export function useReportAudience(subject: ReportSubject): ReportAudience['audience'] | undefined {
  const { api } = useServices();
  const { data } = useQuery({
    queryKey: keys.reportAudience(subject),
    queryFn: () => api.safety.audienceFor(subject),
  });
  return data?.audience;
}

export function useSendReport(): Action<NewReport, ReportReceipt> {
  const { api } = useServices();
  const { submit } = useClientId();
  return useMutation({
    mutationFn: (report) =>
      submit(report, (clientId) => api.safety.report({ ...report, clientId })),
  });
}
