import type { AdminReport } from '@stoopside/contract';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { Avatar, Badge, Button, HStack, Notice, Panel, Row, Text } from '../../../components/ui';
import { colors } from '../../../core/theme';
import { t } from '../../../i18n';
import { useAsk } from '../../../services';
import { rowStamp } from '../../../utils/time';
import { dotted } from '../../../utils/words';
import { useRemoveMember } from '../hooks/useCommunityActions';
import { useResolveReport } from '../hooks/useReports';

interface ReportCardProps {
  communityId: string;
  report: AdminReport;
  now: Date;
}

export function ReportCard({ communityId, report, now }: ReportCardProps): ReactElement {
  const { target, message, can } = report;
  const ask = useAsk();
  const resolve = useResolveReport(communityId, report.id, { hideMessage: false });
  const hide = useResolveReport(communityId, report.id, { hideMessage: true });
  const remove = useRemoveMember(communityId, target.id);
  const isOpen = report.status === 'open';

  return (
    <Panel>
      <Row
        title={target.displayName}
        detail={dotted(t(`safety.reasons.${report.reason}`), rowStamp(report.createdAt, now))}
        leading={<Avatar person={target} />}
        trailing={
          <Badge
            label={t(`admin.reportStatuses.${report.status}`)}
            tone={isOpen ? 'warning' : 'good'}
          />
        }
      />
      {message && (
        <Notice
          icon={MessageCircle}
          title={t('admin.reportedMessage')}
          message={dotted(message.text, message.fileName)}
        />
      )}
      {report.text !== null && (
        <Text variant="small" color={colors.textSecondary}>
          {t('common.quoted', { text: report.text })}
        </Text>
      )}
      {isOpen && (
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
              onPress={() =>
                ask('removeMember', { name: target.displayName, onYes: remove.mutate })
              }
            />
          )}
          <Button
            fill
            small
            variant="solid"
            label={t('admin.resolve')}
            busy={resolve.isPending}
            onPress={resolve.mutate}
          />
        </HStack>
      )}
    </Panel>
  );
}
