import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import {
  Avatar,
  Badge,
  EmptyState,
  IconTile,
  ListView,
  Row,
  Screen,
  ScreenHeader,
} from '../../../components/ui';
import type { ScreenProps } from '../../../core/routes';
import { colors, hangIcon } from '../../../core/theme';
import { t } from '../../../i18n';
import { useNow } from '../../../services';
import { rowStamp } from '../../../utils/time';
import { dotted } from '../../../utils/words';
import { useMarkReadOnLeaving, useUpdates } from '../hooks/useUpdates';

export function UpdatesScreen({ navigation }: ScreenProps<'Updates'>): ReactElement {
  const updates = useUpdates();
  const now = useNow();
  useMarkReadOnLeaving(updates.unreadCount > 0 ? updates.data?.[0]?.id : undefined);

  return (
    <Screen header={<ScreenHeader title={t('updates.title')} />}>
      <ListView
        grouped
        list={updates}
        empty={
          <EmptyState icon={Bell} title={t('updates.empty')} message={t('updates.emptyHint')} />
        }
        renderItem={(update) => (
          <Row
            title={update.text}
            titleColor={update.read ? colors.textSecondary : colors.text}
            detail={dotted(update.title, rowStamp(update.createdAt, now))}
            leading={
              update.actor ? (
                <Avatar person={update.actor} />
              ) : (
                <IconTile {...hangIcon(update.hangType ?? 'other')} />
              )
            }
            trailing={!update.read && <Badge label={t('updates.new')} />}
            onPress={() => update.hangId && navigation.navigate('Hang', { hangId: update.hangId })}
          />
        )}
      />
    </Screen>
  );
}
