import type { Attachment } from '@stoopside/contract';
import Share from 'lucide-react-native/icons/share-2';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Field, HStack, IconButton, Tappable } from '../../../components/ui';
import { t } from '../../../i18n';
import { useOpenableFile } from '../hooks/useOpenableFile';
import { FileSummary } from './FileSummary';

interface OpenableFileProps {
  attachment: Attachment;
  detail?: string;
  /** Takes the place of the Share button. */
  action?: ReactNode;
}

export function OpenableFile({ attachment, detail, action }: OpenableFileProps): ReactElement {
  const { open, share, cancel, progress, problem } = useOpenableFile(attachment);
  const shareLabel = t('common.shareName', { name: attachment.name });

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
        action || <IconButton icon={Share} label={shareLabel} onPress={share} />
      )}
    </HStack>
  );
}

const styles = StyleSheet.create({
  file: { flex: 1, paddingVertical: 10 },
});
