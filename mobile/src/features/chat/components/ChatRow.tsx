import type { Chat } from '@stoopside/contract';
import BellOff from 'lucide-react-native/icons/bell-off';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Badge, CountBadge, HStack, Row, Text, VStack } from '../../../components/ui';
import { isMe } from '../../../core/signIn';
import { colors } from '../../../core/theme';
import { t } from '../../../i18n';
import { rowStamp } from '../../../utils/time';
import { dotted, withUnread } from '../../../utils/words';
import { useUnsentIn } from '../store/outbox';
import { chatName, summarize } from '../wording';
import { ChatIcon } from './ChatIcon';

interface ChatRowProps {
  chat: Chat;
  now: Date;
  onPress: (chatId: string) => void;
}

function preview({ lastMessage, kind, unavailable }: Chat): string | undefined {
  if (unavailable) return undefined;
  if (!lastMessage) return t('chat.empty');

  const { sender } = lastMessage;
  const words = summarize(lastMessage);
  if (isMe(sender.id)) return t('chat.preview', { name: t('common.you'), words });
  return kind === 'direct' ? words : t('chat.preview', { name: sender.displayName, words });
}

export const ChatRow = memo(function ChatRow({ chat, now, onPress }: ChatRowProps): ReactElement {
  const detail = preview(chat);
  const hasNotSent = useUnsentIn(chat.id).some(({ isStopped }) => isStopped);
  return (
    <Row
      compact
      title={chat.title}
      detail={detail}
      detailColor={chat.unreadCount > 0 ? colors.text : undefined}
      aria-label={dotted(
        withUnread(chatName(chat, now), chat.unreadCount),
        detail,
        chat.muted && t('chat.muted'),
        hasNotSent && t('chat.notSent'),
      )}
      leading={<ChatIcon chat={chat} />}
      trailing={
        <VStack gap="xs" style={styles.marks}>
          {chat.lastMessage && (
            <Text variant="tiny" color={colors.textTertiary}>
              {rowStamp(chat.lastMessage.createdAt, now)}
            </Text>
          )}
          <HStack gap="xs">
            {chat.muted && <BellOff size={16} color={colors.textTertiary} />}
            {hasNotSent && <Badge tone="danger" label={t('chat.notSent')} />}
            <CountBadge count={chat.unreadCount} />
          </HStack>
        </VStack>
      }
      onPress={() => onPress(chat.id)}
    />
  );
});

const styles = StyleSheet.create({
  marks: { alignItems: 'flex-end' },
});
