import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { EmptyState, ListView, Screen, TabHeader } from '../../../components/ui';
import { useOpenTab } from '../../../core/routes';
import { t } from '../../../i18n';
import { useNow } from '../../../services';
import { ChatRow } from '../components/ChatRow';
import { useChats } from '../hooks/useChats';

export function ChatsScreen(): ReactElement {
  const now = useNow();
  const openTab = useOpenTab();
  const findCommunity = { label: t('communities.findOnMap'), onPress: () => openTab('Map') };

  return (
    <Screen header={<TabHeader title={t('tabs.Chats')} />}>
      <ListView
        grouped
        list={useChats()}
        renderItem={(chat) => <ChatRow chat={chat} now={now} />}
        empty={
          <EmptyState
            icon={MessageCircle}
            title={t('chat.none')}
            message={t('chat.noneHint')}
            action={findCommunity}
          />
        }
      />
    </Screen>
  );
}
