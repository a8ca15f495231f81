import type { Attachment, Message } from '@stoopside/contract';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Share from 'lucide-react-native/icons/share-2';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  EmptyState,
  Field,
  IconButton,
  HStack,
  ListView,
  Screen,
  ScreenHeader,
  Tappable,
} from '../../../components/ui';
import type { ScreenProps } from '../../../core/routes';
import { t } from '../../../i18n';
import { useNow } from '../../../services';
import { rowStamp } from '../../../utils/time';
import { dotted } from '../../../utils/words';
import { FileSummary, useOpenableFile } from '../../files';
import { useChatFiles } from '../hooks/useChats';

function FileRow({ attachment, detail }: { attachment: Attachment; detail: string }): ReactElement {
  const { open, share, cancel, progress, problem } = useOpenableFile(attachment);
  return (
    <HStack gap="xs">
      <Tappable onPress={open} onLongPress={share} style={styles.file}>
        <Field error={problem && t('files.tapToRetry', { problem })}>
          <FileSummary file={attachment} detail={detail} progress={progress} />
        </Field>
      </Tappable>
      {cancel ? (
        <IconButton icon={X} label={t('common.cancel')} onPress={cancel} />
      ) : (
        <IconButton
          icon={Share}
          label={t('common.shareName', { name: attachment.name })}
          onPress={share}
        />
      )}
    </HStack>
  );
}

export function ChatFilesScreen({ route }: ScreenProps<'ChatFiles'>): ReactElement {
  const now = useNow();

  function renderFile({ attachment, sender, createdAt }: Message): ReactElement | null {
    return (
      attachment && (
        <FileRow
          attachment={attachment}
          detail={dotted(sender.displayName, rowStamp(createdAt, now))}
        />
      )
    );
  }

  return (
    <Screen header={<ScreenHeader title={t('files.title')} />}>
      <ListView
        grouped
        list={useChatFiles(route.params.chatId)}
        renderItem={renderFile}
        empty={
          <EmptyState icon={FolderOpen} title={t('files.none')} message={t('files.noneHint')} />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  file: { flex: 1, paddingVertical: 10 },
});
