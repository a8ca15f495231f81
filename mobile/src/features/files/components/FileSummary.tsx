import {
  allowedExtension,
  FILE_TYPES,
  type Attachment,
  type FileFamily,
} from '@stoopside/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { VStack, HStack, Text } from '../../../components/ui';
import { colors, radius, tones, type Tone } from '../../../core/theme';
import { t } from '../../../i18n';
import { dotted, fileSize } from '../../../utils/words';

const FAMILY_TONES: Record<FileFamily | 'unknown', Tone> = {
  pdf: 'danger',
  word: 'blue',
  excel: 'green',
  powerpoint: 'orange',
  text: 'neutral',
  unknown: 'neutral',
};

interface FileSummaryProps {
  file: Pick<Attachment, 'name' | 'sizeBytes'>;
  /** Shown after the size. Without it, the type is shown too. */
  detail?: string;
  direction?: 'uploading' | 'downloading';
  progress?: number;
}

export function FileSummary({
  file,
  detail,
  direction = 'downloading',
  progress,
}: FileSummaryProps): ReactElement {
  const extension = allowedExtension(file.name);
  // A newer server may allow types that this app does not know.
  const family = extension ? FILE_TYPES[extension].family : 'unknown';
  const size = fileSize(file.sizeBytes);
  const facts = detail ? dotted(size, detail) : dotted(t(`files.families.${family}`), size);
  const percent = Math.round((progress ?? 0) * 100);

  return (
    <HStack gap="md">
      <View aria-hidden style={[styles.mark, { backgroundColor: tones[FAMILY_TONES[family]].ink }]}>
        <Text variant="tab" color={colors.onPrimary} allowFontScaling={false}>
          {t(`files.marks.${family}`)}
        </Text>
      </View>
      <VStack fill style={styles.words}>
        {/* Cut in the middle, so that the extension stays in view. */}
        <Text variant="label" numberOfLines={1} ellipsizeMode="middle">
          {file.name}
        </Text>
        <Text variant="tiny" color={colors.textTertiary}>
          {progress === undefined ? facts : t(`files.${direction}`, { percent })}
        </Text>
        {progress !== undefined && (
          <View style={styles.track}>
            <View style={[styles.done, { width: `${percent}%` }]} />
          </View>
        )}
      </VStack>
    </HStack>
  );
}

const styles = StyleSheet.create({
  mark: { width: 40, height: 46, alignItems: 'center', justifyContent: 'center', borderRadius: 8 },
  words: { gap: 2 },
  track: { height: 4, marginTop: 2, borderRadius: radius.round, backgroundColor: colors.warmTrack },
  done: { height: 4, borderRadius: radius.round, backgroundColor: colors.primary },
});
