import type { Chat } from '@stoopside/contract';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  Avatar,
  Badge,
  VStack,
  CountBadge,
  IconTile,
  HStack,
  Row,
  Text,
} from '../../../components/ui';
import { useStack } from '../../../core/routes';
import { isMe } from '../../../core/signIn';
import { colors, hangIcon, placeIcon } from '../../../core/theme';
import { t } from '../../../i18n';
import { rowStamp } from '../../../utils/time';
import { dotted, withUnread } from '../../../utils/words';
import { useUnsentIn } from '../store/outbox';

function ChatMark({ chat }: { chat: Chat }): ReactElement {
  if (chat.hang) return <IconTile {...hangIcon(chat.hang.type)} />;
  if (chat.community) return <IconTile {...placeIcon(chat.community.placeType)} />;
  if (chat.person && !chat.unavailable) return <Avatar person={chat.person} />;
  return <IconTile icon={EyeOff} tone="neutral" round />;
}

function preview({ lastMessage, kind, unavailable }: Chat): string | undefined {
  if (unavailable) return undefined;
  if (!lastMessage) return t('chat.empty');

  const { sender, text, attachment } = lastMessage;
  const words = (text ?? attachment?.name ?? '').replace(/\s+/g, ' ');
  if (isMe(sender.id)) return `${t('common.you')}: ${words}`;
  return kind === 'direct' ? words : `${sender.displayName}: ${words}`;
}

export const ChatRow = memo(function ChatRow({
  chat,
  now,
}: {
  chat: Chat;
  now: Date;
}): ReactElement {
  const stack = useStack();
  const detail = preview(chat);
  const hasFailure = useUnsentIn(chat.id).some(({ isStopped }) => isStopped);
  const warning = hasFailure ? t('chat.notSent') : undefined;
  return (
    <Row
      compact
      title={chat.title}
      detail={detail}
      detailColor={chat.unreadCount > 0 ? colors.text : undefined}
      aria-label={dotted(withUnread(chat.title, chat.unreadCount), detail, warning)}
      leading={<ChatMark chat={chat} />}
      trailing={
        <VStack gap="xs" style={styles.marks}>
          {chat.lastMessage && (
            <Text variant="tiny" color={colors.textTertiary}>
              {rowStamp(chat.lastMessage.createdAt, now)}
            </Text>
          )}
          <HStack gap="xs">
            {warning !== undefined && <Badge tone="danger" label={warning} />}
            <CountBadge count={chat.unreadCount} />
          </HStack>
        </VStack>
      }
      onPress={() => stack.navigate('Chat', { chatId: chat.id })}
    />
  );
});

const styles = StyleSheet.create({
  marks: { alignItems: 'flex-end' },
});
