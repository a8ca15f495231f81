import type { AdminReport } from '@stoopside/contract';
import Calendar from 'lucide-react-native/icons/calendar';
import Check from 'lucide-react-native/icons/check';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { Avatar, Badge, Notice, Panel, Row, Text } from '../../../components/ui';
import { colors } from '../../../core/theme';
import { t } from '../../../i18n';
import { rowStamp } from '../../../utils/time';
import { dotted } from '../../../utils/words';
import { ReportActions } from './ReportActions';

interface ReportCardProps {
  communityId: string;
  report: AdminReport;
  now: Date;
}

export function ReportCard({ communityId, report, now }: ReportCardProps): ReactElement {
  const { target, reason, status, message, hang, actionsTaken } = report;
  const outcome = dotted(
    actionsTaken.messageHidden && t('admin.messageHidden'),
    actionsTaken.memberRemoved && t('admin.memberRemoved'),
  );

  return (
    <Panel>
      <Row
        title={target.displayName}
        detail={dotted(
          t(`safety.reasons.${reason}`, { defaultValue: reason }),
          rowStamp(report.createdAt, now),
        )}
        leading={<Avatar person={target} />}
        trailing={
          <Badge
            label={t(`admin.reportStatuses.${status}`, { defaultValue: status })}
            tone={status === 'open' ? 'warning' : 'good'}
          />
        }
      />
      {report.messageId !== null && (
        <Notice
          icon={MessageCircle}
          title={t('admin.reportedMessage')}
          message={message ? dotted(message.text, message.fileName) : t('admin.messageUnavailable')}
        />
      )}
      {hang && (
        <Notice
          icon={Calendar}
          title={t('admin.reportedHang')}
          message={dotted(hang.title, hang.note)}
        />
      )}
      {report.text !== null && (
        <Text variant="small" color={colors.textSecondary}>
          {t('common.quoted', { text: report.text })}
        </Text>
      )}
      {outcome !== '' && <Notice tone="good" icon={Check} message={outcome} />}
      <ReportActions communityId={communityId} report={report} />
    </Panel>
  );
}
