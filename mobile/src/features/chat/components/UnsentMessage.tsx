import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Text } from '../../../components/ui';
import { useIsOffline } from '../../../core/connectivity';
import { colors, space } from '../../../core/theme';
import { t } from '../../../i18n';
import { useAsk } from '../../../services';
import { FileSummary } from '../../files';
import { removeUnsent, retryUnsent, useUploadProgress, type Unsent } from '../store/outbox';
import { Balloon } from './Balloon';
import { BalloonFootnote } from './BalloonFootnote';

interface UnsentProps {
  unsent: Unsent;
}

function NotSent({ unsent: { clientId, text, file, reason } }: UnsentProps): ReactElement {
  const ask = useAsk();
  return (
    <>
      <Balloon look="failed" wide={file !== undefined}>
        {file ? <FileSummary file={file} /> : <Text>{text}</Text>}
        <Text variant="tiny" color={colors.danger}>
          {reason}
        </Text>
      </Balloon>
      <BalloonFootnote problem={t('chat.notSent')}>
        <Button
          small
          variant="link"
          label={t('common.retry')}
          onPress={() => retryUnsent(clientId)}
        />
        <Button
          small
          variant="tertiary"
          label={t('common.delete')}
          onPress={() => ask('deleteUnsent', { onYes: () => removeUnsent(clientId) })}
        />
      </BalloonFootnote>
    </>
  );
}

function OnItsWay({ unsent: { clientId, text, file } }: UnsentProps): ReactElement {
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
      <Balloon look="mine">
        <Text color={colors.onPrimary}>{text}</Text>
        {status}
      </Balloon>
    );
  }
  return (
    <>
      <Balloon look="myFile" wide>
        <FileSummary file={file} direction="uploading" progress={progress} />
        {progress === undefined && status}
      </Balloon>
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
      {unsent.isStopped ? <NotSent unsent={unsent} /> : <OnItsWay unsent={unsent} />}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { alignItems: 'flex-end', paddingVertical: space.xs },
  status: { alignSelf: 'flex-end' },
});
