import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Text } from '../../../components/ui';
import { useIsOffline } from '../../../core/connectivity';
import { colors, space } from '../../../core/theme';
import { t } from '../../../i18n';
import { useAsk } from '../../../services';
import { FileSummary } from '../../files';
import { removeUnsent, retryStopped, useUploadProgress, type Unsent } from '../store/outbox';
import { BubbleFooter } from './BubbleFooter';
import { ChatBubble } from './ChatBubble';
import { MessageText } from './MessageText';

interface UnsentProps {
  unsent: Unsent;
}

function NotSentActions({ unsent: { clientId, chatId, isRejected } }: UnsentProps): ReactElement {
  const ask = useAsk();
  const remove = (): void => removeUnsent(clientId);

  if (isRejected) return <Button small variant="link" label={t('chat.discard')} onPress={remove} />;
  return (
    <>
      <Button small variant="link" label={t('common.retry')} onPress={() => retryStopped(chatId)} />
      <Button
        small
        variant="tertiary"
        label={t('common.delete')}
        onPress={() => ask('deleteUnsent', { onYes: remove })}
      />
    </>
  );
}

function NotSent({ unsent }: UnsentProps): ReactElement {
  const { text, file, reason } = unsent;
  return (
    <>
      <ChatBubble variant="failed" wide={file !== undefined}>
        {file && <FileSummary file={file} />}
        <MessageText text={text} />
        {reason !== undefined && (
          <Text variant="tiny" color={colors.danger}>
            {reason}
          </Text>
        )}
      </ChatBubble>
      <BubbleFooter problem={t('chat.notSent')}>
        <NotSentActions unsent={unsent} />
      </BubbleFooter>
    </>
  );
}

function Sending({ unsent: { clientId, text, file } }: UnsentProps): ReactElement {
  const progress = useUploadProgress((uploads) => uploads[clientId]);
  const isOffline = useIsOffline();
  const status = (
    <Text
      variant="tiny"
      color={file ? colors.textTertiary : colors.onPrimary}
      style={styles.status}
    >
      {isOffline ? t('chat.waiting') : t('chat.sending')}
    </Text>
  );

  if (!file) {
    return (
      <ChatBubble variant="mine">
        <MessageText text={text} isOnGradient />
        {status}
      </ChatBubble>
    );
  }
  return (
    <>
      <ChatBubble variant="myFile" wide>
        <FileSummary file={file} direction="uploading" progress={progress} />
        <MessageText text={text} />
        {progress === undefined && status}
      </ChatBubble>
      <Button
        small
        variant="tertiary"
        label={t('common.cancel')}
        onPress={() => removeUnsent(clientId)}
      />
    </>
  );
}

export const UnsentMessage = memo(function UnsentMessage({ unsent }: UnsentProps): ReactElement {
  return (
    <View style={styles.row}>
      {unsent.isStopped ? <NotSent unsent={unsent} /> : <Sending unsent={unsent} />}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { alignItems: 'flex-end', paddingVertical: space.xs },
  status: { alignSelf: 'flex-end' },
});
