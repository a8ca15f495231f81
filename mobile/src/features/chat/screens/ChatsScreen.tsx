import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useCallback, type ReactElement } from 'react';
import { Button, ListView, Screen, TabHeader } from '../../../components/ui';
import { useStack } from '../../../core/routes';
import { t } from '../../../i18n';
import { useNow } from '../../../services';
import { ChatRow } from '../components/ChatRow';
import { NoChats } from '../components/NoChats';
import { useChats } from '../hooks/useChats';

export function ChatsScreen(): ReactElement {
  const stack = useStack();
  const now = useNow();
  const openChat = useCallback((chatId: string) => stack.navigate('Chat', { chatId }), [stack]);

  const header = (
    <TabHeader title={t('tabs.Chats')}>
      <Button
        small
        variant="secondary"
        icon={FolderOpen}
        label={t('files.title')}
        onPress={() => stack.navigate('Files')}
      />
    </TabHeader>
  );

  return (
    <Screen header={header}>
      <ListView
        grouped
        list={useChats()}
        renderItem={(chat) => <ChatRow chat={chat} now={now} onPress={openChat} />}
        empty={<NoChats />}
      />
    </Screen>
  );
}
