import type { Attachment, Message } from '@stoopside/contract';
import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar, Button, Tappable, Text } from '../../../components/ui';
import { isMe } from '../../../core/signIn';
import { colors, radius, space } from '../../../core/theme';
import { t } from '../../../i18n';
import { clockTime } from '../../../utils/time';
import { FileSummary, useOpenableFile } from '../../files';
import { Balloon } from './Balloon';
import { BalloonFootnote } from './BalloonFootnote';

interface MessageProps {
  message: Message;
  onOpenSender: (userId: string) => void;
  onLongPress: (message: Message) => void;
}

/** The sender's name above the content, unless it is one's own, and the time below it. */
function Signed({
  message,
  onOpenSender,
  children,
}: MessageProps & { children: ReactNode }): ReactElement {
  const { sender } = message;
  const isOnGradient = isMe(sender.id) && !message.attachment;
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
  const isMine = isMe(message.sender.id);
  return (
    <BesideAvatar {...props}>
      <Balloon look={isMine ? 'mine' : 'theirs'} onLongPress={() => onLongPress(message)}>
        <Signed {...props}>
          <Text color={isMine ? colors.onPrimary : colors.text}>{message.text}</Text>
        </Signed>
      </Balloon>
    </BesideAvatar>
  );
}

function FileMessage({
  attachment,
  ...props
}: MessageProps & { attachment: Attachment }): ReactElement {
  const { message, onLongPress } = props;
  const { open, cancel, progress, problem } = useOpenableFile(attachment);
  return (
    <>
      <BesideAvatar {...props}>
        <Balloon
          wide
          look={isMe(message.sender.id) ? 'myFile' : 'theirs'}
          onPress={open}
          onLongPress={() => onLongPress(message)}
        >
          <Signed {...props}>
            <FileSummary file={attachment} progress={progress} />
            {message.text !== null && <Text>{message.text}</Text>}
          </Signed>
        </Balloon>
      </BesideAvatar>
      <View style={!isMe(message.sender.id) && styles.underBalloon}>
        <BalloonFootnote problem={problem}>
          {problem !== undefined && (
            <Button small variant="link" label={t('common.retry')} onPress={open} />
          )}
          {progress !== undefined && (
            <Button small variant="tertiary" label={t('common.cancel')} onPress={cancel} />
          )}
        </BalloonFootnote>
      </View>
    </>
  );
}

/** Its props stay the same while other messages come and go, so it is drawn only once. */
export const SentMessage = memo(function SentMessage({
  day,
  ...props
}: MessageProps & { day?: string }): ReactElement {
  const { attachment, sender } = props.message;
  return (
    <View style={[styles.row, isMe(sender.id) && styles.mine]}>
      {day !== undefined && (
        <View style={styles.day}>
          <Text role="heading" variant="tinyStrong" color={colors.textSecondary}>
            {day}
          </Text>
        </View>
      )}
      {attachment ? <FileMessage attachment={attachment} {...props} /> : <TextMessage {...props} />}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { paddingVertical: space.xs },
  mine: { alignItems: 'flex-end' },
  besideAvatar: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm },
  underBalloon: { paddingLeft: 32 + space.sm },
  name: { alignSelf: 'flex-start' },
  time: { alignSelf: 'flex-end' },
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
