import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { EmptyState, ListView, Screen, ScreenHeader } from '../../../components/ui';
import type { ScreenProps } from '../../../core/routes';
import { t } from '../../../i18n';
import { useNow } from '../../../services';
import { ReportCard } from '../components/ReportCard';
import { useReports } from '../hooks/useReports';

export function ReviewReportsScreen({ route }: ScreenProps<'ReviewReports'>): ReactElement {
  const { communityId } = route.params;
  const now = useNow();
  return (
    <Screen header={<ScreenHeader title={t('admin.reports')} />}>
      <ListView
        list={useReports(communityId)}
        renderItem={(report) => (
          <ReportCard key={report.id} communityId={communityId} report={report} now={now} />
        )}
        empty={
          <EmptyState
            icon={ShieldCheck}
            title={t('admin.noReports')}
            message={t('admin.noReportsHint')}
          />
        }
      />
    </Screen>
  );
}
