import type { Attachment } from '@stoopside/contract';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Group, HStack, IconButton } from '../../../components/ui';
import { t } from '../../../i18n';
import type { DocumentUpload } from '../store/documentUploads';
import { FileSummary } from './FileSummary';
import { OpenableFile } from './OpenableFile';

interface DocumentListProps {
  documents: Attachment[];
  uploads: DocumentUpload[];
  onRemove?: (document: Attachment) => void;
  children?: ReactNode;
}

export function DocumentList({
  documents,
  uploads,
  onRemove,
  children,
}: DocumentListProps): ReactElement {
  return (
    <Group>
      {documents.map((document) => (
        <OpenableFile
          key={document.key}
          attachment={document}
          action={
            onRemove && (
              <IconButton
                icon={Trash}
                label={t('files.removeDocument', { name: document.name })}
                onPress={() => onRemove(document)}
              />
            )
          }
        />
      ))}
      {uploads.map(({ file, progress, cancel }) => (
        <HStack key={file.id} gap="xs">
          <View style={styles.upload}>
            <FileSummary file={file} direction="uploading" progress={progress} />
          </View>
          <IconButton
            icon={X}
            label={t('files.cancelUpload', { name: file.name })}
            onPress={cancel}
          />
        </HStack>
      ))}
      {children}
    </Group>
  );
}

const styles = StyleSheet.create({
  upload: { flex: 1, paddingVertical: 10 },
});
