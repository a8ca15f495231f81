import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Text } from '../../../components/ui';
import { useIsOffline } from '../../../core/connectivity';
import { colors, space } from '../../../core/theme';
import { t } from '../../../i18n';
import { useAsk } from '../../../services';
import { FileSummary } from '../../files';
import { addLineToDraft } from '../store/drafts';
import { removeUnsent, retryStopped, useUploadProgress, type Unsent } from '../store/outbox';
import { BubbleFooter } from './BubbleFooter';
import { ChatBubble } from './ChatBubble';
import { MessageText } from './MessageText';

interface UnsentProps {
  unsent: Unsent;
}

/** Nobody is asked first, so what was typed goes back to the composer. */
function discard({ clientId, chatId, text }: Unsent): void {
  removeUnsent(clientId);
  if (text) addLineToDraft(chatId, text);
}

function NotSentActions({ unsent }: UnsentProps): ReactElement {
  const { clientId, chatId, isRejected } = unsent;
  const ask = useAsk();

  if (isRejected) {
    return (
      <Button small variant="link" label={t('chat.discard')} onPress={() => discard(unsent)} />
    );
  }
  return (
    <>
      <Button small variant="link" label={t('common.retry')} onPress={() => retryStopped(chatId)} />
      <Button
        small
        variant="tertiary"
        label={t('common.delete')}
        onPress={() => ask('deleteUnsent', { onYes: () => removeUnsent(clientId) })}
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

function Sending({ unsent }: UnsentProps): ReactElement {
  const { clientId, text, file } = unsent;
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
      <Button small variant="tertiary" label={t('common.cancel')} onPress={() => discard(unsent)} />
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
