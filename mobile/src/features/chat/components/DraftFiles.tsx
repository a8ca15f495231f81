import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Field, HStack, IconButton, Tappable } from '../../../components/ui';
import { isKeptFile, type OutgoingFile } from '../../../core/outgoingFile';
import { colors, radius, space } from '../../../core/theme';
import { showToast } from '../../../core/toasts';
import { t } from '../../../i18n';
import { useServices } from '../../../services';
import { ignoreFailure } from '../../../utils/promises';
import { FileSummary, useOpenableFile } from '../../files';

function DraftFile({ file, onRemove }: { file: OutgoingFile; onRemove: () => void }): ReactElement {
  const { files } = useServices().device;
  const attachment = isKeptFile(file) ? { ...file, key: file.id } : file;
  const { open: openSaved, progress, problem } = useOpenableFile(attachment);

  function open(): void {
    if (!isKeptFile(file)) return openSaved();
    // A kept file is named by its id, and a viewer needs its real name.
    files
      .saveKept(file.id, attachment)
      .then(openSaved, () => showToast({ tone: 'danger', message: t('files.notOpened') }));
  }

  function remove(): void {
    onRemove();
    if (isKeptFile(file)) ignoreFailure(files.discard(file.id));
  }

  return (
    <HStack gap="xs" style={styles.file}>
      <Tappable onPress={open} style={styles.summary}>
        <Field error={problem}>
          <FileSummary file={file} progress={progress} />
        </Field>
      </Tappable>
      <IconButton icon={X} label={t('chat.removeFile', { name: file.name })} onPress={remove} />
    </HStack>
  );
}

interface DraftFilesProps {
  files: OutgoingFile[];
  onChange: (files: OutgoingFile[]) => void;
}

/** The files that wait in the composer, where each can be opened or removed before Send. */
export function DraftFiles({ files, onChange }: DraftFilesProps): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      style={styles.list}
      contentContainerStyle={styles.content}
    >
      {files.map((file, index) => (
        <DraftFile
          key={index}
          file={file}
          onRemove={() => onChange(files.filter((other) => other !== file))}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // Two files and part of a third, which shows that there are more.
  list: { flexGrow: 0, maxHeight: 156 },
  content: { gap: space.xs },
  file: {
    borderWidth: 1,
    borderColor: colors.warmBorder,
    borderRadius: radius.control,
    backgroundColor: colors.warm,
  },
  summary: { flex: 1, padding: 6 },
});
