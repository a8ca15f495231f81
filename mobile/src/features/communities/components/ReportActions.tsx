import type { AdminReport } from '@stoopside/contract';
import type { ReactElement } from 'react';
import { Button, HStack } from '../../../components/ui';
import { t } from '../../../i18n';
import { useAsk } from '../../../services';
import { useRemoveMember } from '../hooks/useCommunityActions';
import { useResolveReport } from '../hooks/useReports';

interface ReportActionsProps {
  communityId: string;
  report: AdminReport;
}

export function ReportActions({ communityId, report }: ReportActionsProps): ReactElement | null {
  const { id, target, can } = report;
  const ask = useAsk();
  const resolve = useResolveReport(communityId, id, { hideMessage: false });
  const hide = useResolveReport(communityId, id, { hideMessage: true });
  const remove = useRemoveMember(communityId, target.id);
  const isOpen = report.status === 'open';
  if (!isOpen && !can.hideMessage && !can.removeMember) return null;

  return (
    <HStack wrap>
      {can.hideMessage && (
        <Button
          fill
          small
          variant="neutral"
          label={t('admin.hideMessage')}
          busy={hide.isPending}
          onPress={() => ask('hideMessage', { onYes: hide.mutate })}
        />
      )}
      {can.removeMember && (
        <Button
          fill
          small
          variant="neutral"
          label={t('admin.removeMember')}
          busy={remove.isPending}
          onPress={() => ask('removeMember', { name: target.displayName, onYes: remove.mutate })}
        />
      )}
      {isOpen && (
        <Button
          fill
          small
          variant="solid"
          label={t('admin.resolve')}
          busy={resolve.isPending}
          onPress={resolve.mutate}
        />
      )}
    </HStack>
  );
}
