import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { EmptyState, ListView, Screen, ScreenHeader } from '../../../components/ui';
import type { ScreenProps } from '../../../core/routes';
import { t } from '../../../i18n';
import { useNow } from '../../../services';
import { openLink } from '../../links';
import { UpdateRow } from '../components/UpdateRow';
import { useMarkRead, useRefreshOnEveryChange, useUpdates } from '../hooks/useUpdates';
import { updateLink } from '../updateLink';

export function UpdatesScreen({ navigation }: ScreenProps<'Updates'>): ReactElement {
  const updates = useUpdates();
  const newIds = useMarkRead(updates.data);
  const now = useNow();
  useRefreshOnEveryChange();

  return (
    <Screen header={<ScreenHeader title={t('updates.title')} />}>
      <ListView
        grouped
        list={updates}
        empty={
          <EmptyState icon={Bell} title={t('updates.empty')} message={t('updates.emptyHint')} />
        }
        renderItem={(update) => (
          <UpdateRow
            update={update}
            isNew={newIds.includes(update.id)}
            now={now}
            onPress={() => openLink(navigation, updateLink(update.url))}
          />
        )}
      />
    </Screen>
  );
}
