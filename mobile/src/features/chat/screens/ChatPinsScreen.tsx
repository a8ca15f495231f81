import Pin from 'lucide-react-native/icons/pin';
import type { ReactElement } from 'react';
import {
  EmptyState,
  Screen,
  ScreenHeader,
  ScrollBody,
  WaitingScreen,
} from '../../../components/ui';
import type { ScreenProps } from '../../../core/routes';
import { t } from '../../../i18n';
import { useNow } from '../../../services';
import { PinCard } from '../components/PinCard';
import { useChat } from '../hooks/useChats';
import { usePins } from '../hooks/usePins';
import { chatName } from '../wording';

export function ChatPinsScreen({ route }: ScreenProps<'ChatPins'>): ReactElement {
  const { chatId } = route.params;
  const now = useNow();
  const chat = useChat(chatId).data;
  const pins = usePins(chatId);

  if (!pins.data) return <WaitingScreen title={t('chat.pinned')} source={pins} />;
  return (
    <Screen
      header={<ScreenHeader title={t('chat.pinned')} subtitle={chat && chatName(chat, now)} />}
    >
      <ScrollBody>
        {pins.data.length === 0 && (
          <EmptyState icon={Pin} title={t('chat.noPins')} message={t('chat.noPinsHint')} />
        )}
        {pins.data.map((message) => (
          <PinCard key={message.id} message={message} canUnpin={chat?.can.pin ?? false} />
        ))}
      </ScrollBody>
    </Screen>
  );
}
