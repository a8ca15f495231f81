import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { EmptyState } from '../../../components/ui';
import { useOpenTab } from '../../../core/routes';
import { t } from '../../../i18n';

export function NoChats(): ReactElement {
  const openTab = useOpenTab();
  return (
    <EmptyState
      icon={MessageCircle}
      title={t('chat.none')}
      message={t('chat.noneHint')}
      action={{ label: t('communities.findOnMap'), onPress: () => openTab('Map') }}
    />
  );
}
