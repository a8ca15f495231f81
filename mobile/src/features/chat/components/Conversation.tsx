import type { Message } from '@stoopside/contract';
import Lock from 'lucide-react-native/icons/lock';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { VStack, EmptyState, NotLoaded } from '../../../components/ui';
import { isRefusal } from '../../../core/errors';
import { useStack, type ReportLocation } from '../../../core/routes';
import { isMe } from '../../../core/signIn';
import { t } from '../../../i18n';
import { useHistory } from '../hooks/useHistory';
import { useMarkRead } from '../hooks/useMarkRead';
import { useUnsentIn } from '../store/outbox';
import { buildTimeline, isSent } from '../timeline';
import { AboveKeyboard } from './AboveKeyboard';
import { Composer } from './Composer';
import { MessageActions } from './MessageActions';
import { MessageList } from './MessageList';

/** The messages and the composer, the same for every kind of chat. */
export function Conversation({
  chatId,
  communityId,
  hangId,
}: { chatId: string } & ReportLocation): ReactElement {
  const stack = useStack();
  const history = useHistory(chatId);
  const messages = history.data?.messages;
  const unsent = useUnsentIn(chatId);
  const timeline = useMemo(() => buildTimeline(messages ?? [], unsent), [messages, unsent]);
  const [pressed, setPressed] = useState<Message | null>(null);
  const openSender = useCallback(
    (userId: string) => stack.navigate('Person', { userId, communityId, hangId }),
    [stack, communityId, hangId],
  );
  useMarkRead(chatId, timeline.filter(isSent).find(({ sender }) => !isMe(sender.id))?.seq);

  const hasAccess = !isRefusal(history.error);
  const isBlank = hasAccess && timeline.length === 0;
  // A block or an admin may hide the message while its actions are on show.
  if (pressed && !messages?.some(({ id }) => id === pressed.id)) setPressed(null);

  return (
    <AboveKeyboard>
      <VStack fill>
        {!hasAccess && (
          <EmptyState
            icon={Lock}
            title={t('chat.accessEnded')}
            message={t('chat.accessEndedHint')}
          />
        )}
        {isBlank && (
          <ScrollView keyboardDismissMode="on-drag" keyboardShouldPersistTaps="handled">
            {messages ? (
              <EmptyState
                icon={MessageCircle}
                title={t('chat.empty')}
                message={t('chat.emptyHint')}
              />
            ) : (
              <NotLoaded source={history} />
            )}
          </ScrollView>
        )}
        {timeline.length > 0 && (
          <MessageList
            timeline={timeline}
            isLoadingOlder={history.isLoadingOlder}
            onReachOldest={history.loadOlder}
            onOpenSender={openSender}
            onLongPress={setPressed}
          />
        )}
      </VStack>
      {hasAccess && <Composer chatId={chatId} />}
      {pressed && <MessageActions message={pressed} onClose={() => setPressed(null)} />}
    </AboveKeyboard>
  );
}
