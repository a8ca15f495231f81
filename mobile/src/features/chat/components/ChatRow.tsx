import type { Chat } from '@stoopside/contract';
import BellOff from 'lucide-react-native/icons/bell-off';
import EyeOff from 'lucide-react-native/icons/eye-off';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  Avatar,
  Badge,
  CountBadge,
  HStack,
  IconTile,
  Row,
  Text,
  VStack,
} from '../../../components/ui';
import { isMe } from '../../../core/signIn';
import { colors, hangIcon, placeIcon } from '../../../core/theme';
import { t } from '../../../i18n';
import { rowStamp } from '../../../utils/time';
import { dotted, withUnread } from '../../../utils/words';
import { useUnsentIn } from '../store/outbox';
import { chatDate, summarize } from '../wording';

interface ChatRowProps {
  chat: Chat;
  now: Date;
  onPress: (chatId: string) => void;
}

function ChatIcon({ chat }: { chat: Chat }): ReactElement {
  if (chat.unavailable) return <IconTile icon={EyeOff} tone="neutral" round />;
  if (chat.hang) return <IconTile {...hangIcon(chat.hang.type)} />;
  if (chat.community) return <IconTile {...placeIcon(chat.community.placeType)} />;
  if (chat.person) return <Avatar person={chat.person} />;
  // A kind of chat that is newer than this app.
  return <IconTile icon={MessageCircle} tone="neutral" />;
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
  const date = chatDate(chat, now);
  const detail = preview(chat);
  const hasNotSent = useUnsentIn(chat.id).some(({ isStopped }) => isStopped);
  return (
    <Row
      compact
      title={chat.title}
      titleSuffix={date}
      detail={detail}
      detailColor={chat.unreadCount > 0 ? colors.text : undefined}
      aria-label={dotted(
        withUnread(chat.title, chat.unreadCount),
        date,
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
