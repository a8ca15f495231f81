import FolderOpen from 'lucide-react-native/icons/folder-open';
import type { ReactElement } from 'react';
import { EmptyState, ListView, Screen, ScreenHeader } from '../../../components/ui';
import type { ScreenProps } from '../../../core/routes';
import { t } from '../../../i18n';
import { useNow } from '../../../services';
import { rowStamp } from '../../../utils/time';
import { dotted } from '../../../utils/words';
import { FileRow } from '../../files';
import { useChat, useChatFiles } from '../hooks/useChats';
import { chatName } from '../wording';

export function ChatFilesScreen({ route }: ScreenProps<'ChatFiles'>): ReactElement {
  const { chatId } = route.params;
  const now = useNow();
  const chat = useChat(chatId).data;

  return (
    <Screen
      header={<ScreenHeader title={t('files.title')} subtitle={chat && chatName(chat, now)} />}
    >
      <ListView
        grouped
        list={useChatFiles(chatId)}
        renderItem={(message) => (
          <FileRow
            message={message}
            detail={dotted(message.sender.displayName, rowStamp(message.createdAt, now))}
          />
        )}
        empty={
          <EmptyState icon={FolderOpen} title={t('files.none')} message={t('files.noneHint')} />
        }
      />
    </Screen>
  );
}
