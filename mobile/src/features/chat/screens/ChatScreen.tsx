import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { EmptyState, Screen, ScreenHeader, ScrollBody } from '../../../components/ui';
import type { ScreenProps } from '../../../core/routes';
import { t } from '../../../i18n';
import { SafetyRows } from '../../safety';
import { ChatTitleBar } from '../components/ChatTitleBar';
import { Conversation } from '../components/Conversation';
import { UnsentMessage } from '../components/UnsentMessage';
import { useChat } from '../hooks/useChats';
import { useUnsentIn } from '../store/outbox';

export function ChatScreen({ route }: ScreenProps<'Chat'>): ReactElement {
  const { chatId } = route.params;
  const chat = useChat(chatId).data;
  const unsent = useUnsentIn(chatId);

  if (chat?.unavailable && chat.person) {
    return (
      <Screen header={<ScreenHeader title={chat.title} />}>
        <ScrollBody>
          <EmptyState icon={EyeOff} title={t('chat.unavailable')} />
          {unsent.map((message) => (
            <UnsentMessage key={message.clientId} unsent={message} />
          ))}
          <SafetyRows userId={chat.person.id} />
        </ScrollBody>
      </Screen>
    );
  }
  return (
    <Screen reachesBottom header={chat ? <ChatTitleBar chat={chat} /> : <ScreenHeader />}>
      <Conversation
        key={chatId}
        chatId={chatId}
        communityId={chat?.community?.id}
        hangId={chat?.hang?.id}
      />
    </Screen>
  );
}
