import type { Message } from '@stoopside/contract';
import Lock from 'lucide-react-native/icons/lock';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { EmptyState, NotLoaded, VStack } from '../../../components/ui';
import { useStack, type ReportLocation } from '../../../core/routes';
import { t } from '../../../i18n';
import { useChat } from '../hooks/useChats';
import { useHistory } from '../hooks/useHistory';
import { usePins } from '../hooks/usePins';
import { useUnsentIn } from '../store/outbox';
import { buildTimeline } from '../timeline';
import { AboveKeyboard } from './AboveKeyboard';
import { Composer } from './Composer';
import { HistoryStart } from './HistoryStart';
import { MessageActions } from './MessageActions';
import { MessageList } from './MessageList';
import { PinBar } from './PinBar';
import { ReadOnlyBar } from './ReadOnlyBar';

/** The pins, the messages and the composer, the same for every kind of chat. */
export function Conversation({
  chatId,
  communityId,
  hangId,
}: { chatId: string } & ReportLocation): ReactElement {
  const stack = useStack();
  const chat = useChat(chatId).data;
  const pins = usePins(chatId).data ?? [];
  const history = useHistory(chatId);
  const messages = history.data?.messages;
  const unsent = useUnsentIn(chatId);
  const timeline = useMemo(() => buildTimeline(messages ?? [], unsent), [messages, unsent]);
  const [pressedId, setPressedId] = useState<string | null>(null);
  const showActions = useCallback((message: Message) => setPressedId(message.id), []);
  const openSender = useCallback(
    (userId: string) => stack.navigate('Person', { userId, communityId, hangId }),
    [stack, communityId, hangId],
  );

  const { hasAccess } = history;
  const canSend = chat?.can.send ?? true;
  const earlierMessagesHidden = chat?.earlierMessagesHidden ?? false;
  const pressed = messages?.find(({ id }) => id === pressedId);
  // A block or an admin may hide the message while its actions are on show.
  if (pressedId && !pressed) setPressedId(null);

  return (
    <AboveKeyboard>
      {hasAccess && <PinBar pins={pins} />}
      <VStack fill>
        {!hasAccess && (
          <EmptyState
            icon={Lock}
            title={t('chat.accessEnded')}
            message={t('chat.accessEndedHint')}
          />
        )}
        {hasAccess && timeline.length === 0 && (
          <ScrollView keyboardDismissMode="on-drag" keyboardShouldPersistTaps="handled">
            {messages ? (
              <EmptyState
                icon={MessageCircle}
                title={t('chat.empty')}
                message={earlierMessagesHidden ? t('chat.startsAtJoining') : t('chat.emptyHint')}
              />
            ) : (
              <NotLoaded source={history} />
            )}
          </ScrollView>
        )}
        {timeline.length > 0 && (
          <MessageList
            chatId={chatId}
            timeline={timeline}
            start={<HistoryStart history={history} earlierMessagesHidden={earlierMessagesHidden} />}
            onReachOldest={history.loadOlder}
            onOpenSender={openSender}
            onLongPress={showActions}
          />
        )}
      </VStack>
      {hasAccess && canSend && (
        <Composer chatId={chatId} sendsFilesAtOnce={chat?.kind === 'direct'} />
      )}
      {hasAccess && !canSend && <ReadOnlyBar />}
      {pressed && (
        <MessageActions
          message={pressed}
          chat={chat}
          isPinned={pins.some(({ id }) => id === pressed.id)}
          onClose={() => setPressedId(null)}
        />
      )}
    </AboveKeyboard>
  );
}
