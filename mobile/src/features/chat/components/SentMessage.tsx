import type { Attachment, Message } from '@stoopside/contract';
import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar, Button, Tappable, Text } from '../../../components/ui';
import { isMe } from '../../../core/signIn';
import { colors, radius, space } from '../../../core/theme';
import { t } from '../../../i18n';
import { clockTime } from '../../../utils/time';
import { FileSummary, useOpenableFile } from '../../files';
import { BubbleFooter } from './BubbleFooter';
import { ChatBubble } from './ChatBubble';
import { MessageText } from './MessageText';

interface MessageProps {
  message: Message;
  onOpenSender: (userId: string) => void;
  onLongPress: (message: Message) => void;
}

function WithNameAndTime({
  message,
  onOpenSender,
  children,
}: MessageProps & { children: ReactNode }): ReactElement {
  const { sender } = message;
  const isOnGradient = isMe(sender.id) && !message.attachment && !message.deleted;
  return (
    <>
      {!isMe(sender.id) && (
        <Text
          variant="tinyStrong"
          color={colors.primary}
          numberOfLines={1}
          onPress={() => onOpenSender(sender.id)}
          style={styles.name}
        >
          {sender.displayName}
        </Text>
      )}
      {children}
      <Text
        variant="tiny"
        color={isOnGradient ? colors.onPrimary : colors.textTertiary}
        style={styles.time}
      >
        {clockTime(message.createdAt)}
      </Text>
    </>
  );
}

function BesideAvatar({
  message: { sender },
  onOpenSender,
  children,
}: MessageProps & { children: ReactNode }): ReactElement {
  if (isMe(sender.id)) return <>{children}</>;
  return (
    <View style={styles.besideAvatar}>
      <Tappable
        aria-label={t('chat.profileOf', { name: sender.displayName })}
        hitSlop={6}
        onPress={() => onOpenSender(sender.id)}
      >
        <Avatar person={sender} size={32} />
      </Tappable>
      {children}
    </View>
  );
}

function TextMessage(props: MessageProps): ReactElement {
  const { message, onLongPress } = props;
  const showActions = (): void => onLongPress(message);
  const isMine = isMe(message.sender.id);
  return (
    <BesideAvatar {...props}>
      <ChatBubble
        variant={isMine ? 'mine' : 'theirs'}
        text={message.text}
        onLongPress={showActions}
      >
        <WithNameAndTime {...props}>
          <MessageText text={message.text} isOnGradient={isMine} onLongPress={showActions} />
        </WithNameAndTime>
      </ChatBubble>
    </BesideAvatar>
  );
}

/** Someone else's can still be long-pressed, since deleting is no way around a report. */
function DeletedMessage(props: MessageProps): ReactElement {
  const { message, onLongPress } = props;
  const showActions = isMe(message.sender.id) ? undefined : (): void => onLongPress(message);
  return (
    <BesideAvatar {...props}>
      <ChatBubble variant="deleted" onLongPress={showActions}>
        <WithNameAndTime {...props}>
          <Text color={colors.textTertiary} style={styles.deleted}>
            {t('chat.deleted')}
          </Text>
        </WithNameAndTime>
      </ChatBubble>
    </BesideAvatar>
  );
}

function FileMessage({
  attachment,
  ...props
}: MessageProps & { attachment: Attachment }): ReactElement {
  const { message, onLongPress } = props;
  const showActions = (): void => onLongPress(message);
  const { open, cancel, progress, problem } = useOpenableFile(attachment);
  return (
    <>
      <BesideAvatar {...props}>
        <ChatBubble
          wide
          variant={isMe(message.sender.id) ? 'myFile' : 'theirs'}
          text={message.text}
          onPress={open}
          onLongPress={showActions}
        >
          <WithNameAndTime {...props}>
            <FileSummary file={attachment} progress={progress} />
            <MessageText text={message.text} onLongPress={showActions} />
          </WithNameAndTime>
        </ChatBubble>
      </BesideAvatar>
      <View style={!isMe(message.sender.id) && styles.underBubble}>
        <BubbleFooter problem={problem}>
          {problem !== undefined && (
            <Button small variant="link" label={t('common.retry')} onPress={open} />
          )}
          {progress !== undefined && (
            <Button small variant="tertiary" label={t('common.cancel')} onPress={cancel} />
          )}
        </BubbleFooter>
      </View>
    </>
  );
}

function MessageContent(props: MessageProps): ReactElement {
  const { attachment, deleted } = props.message;
  if (deleted) return <DeletedMessage {...props} />;
  if (attachment) return <FileMessage attachment={attachment} {...props} />;
  return <TextMessage {...props} />;
}

/** Its props stay the same while other messages come and go, so it is drawn only once. */
export const SentMessage = memo(function SentMessage({
  day,
  ...props
}: MessageProps & { day?: string }): ReactElement {
  return (
    <View style={[styles.row, isMe(props.message.sender.id) && styles.mine]}>
      {day !== undefined && (
        <View style={styles.day}>
          <Text role="heading" variant="tinyStrong" color={colors.textSecondary}>
            {day}
          </Text>
        </View>
      )}
      <MessageContent {...props} />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { paddingVertical: space.xs },
  mine: { alignItems: 'flex-end' },
  besideAvatar: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm },
  underBubble: { paddingLeft: 32 + space.sm },
  name: { alignSelf: 'flex-start' },
  time: { alignSelf: 'flex-end' },
  deleted: { fontStyle: 'italic' },
  day: {
    alignSelf: 'center',
    marginTop: space.xs,
    marginBottom: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: 5,
    borderRadius: radius.round,
    backgroundColor: colors.subtle,
  },
});
