import type { NewReport, ReportAudience, ReportReceipt, ReportSubject } from '@stoopside/contract';
import { useMutation, useQuery } from '@tanstack/react-query';
import type { Action } from '../../../core/loadable';
import { keys, useServices } from '../../../services';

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
  return useMutation({ mutationFn: (report) => api.safety.report(report) });
}
