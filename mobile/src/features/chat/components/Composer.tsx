import { messageTextSchema } from '@stoopside/contract';
import Paperclip from 'lucide-react-native/icons/paperclip';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, TextInput, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Field, IconButton, HStack, Notice } from '../../../components/ui';
import { colors, space, TOUCH_TARGET, typography } from '../../../core/theme';
import { showToast } from '../../../core/toasts';
import { t } from '../../../i18n';
import { useAttach } from '../hooks/useAttach';
import { addToDraft, changeDraft, clearDraft, useDraft } from '../store/drafts';
import { isOutboxFull, queueMessage } from '../store/outbox';
import { DraftFiles } from './DraftFiles';

interface ComposerProps {
  chatId: string;
  /** Otherwise picked files wait in the composer until Send. */
  sendsFilesAtOnce: boolean;
}

export function Composer({ chatId, sendsFilesAtOnce }: ComposerProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const { fontScale } = useWindowDimensions();
  const { text: typed, files } = useDraft(chatId);
  const { data: text, error } = messageTextSchema.safeParse(typed);
  const canSend = !error && (Boolean(text) || files.length > 0);

  const attach = useAttach((picked) => {
    if (sendsFilesAtOnce) picked.forEach((file) => queueMessage(chatId, { file }));
    else addToDraft(chatId, picked);
  });
  const refusals = attach.data ?? [];

  /** Each file is a message of its own, and the text is the last one's caption. */
  function send(): void {
    if (isOutboxFull()) return showToast({ tone: 'danger', message: t('chat.outboxFull') });

    for (const file of files.slice(0, -1)) queueMessage(chatId, { file });
    queueMessage(chatId, { file: files.at(-1), text: text ?? undefined });
    clearDraft(chatId);
  }

  return (
    <View style={[styles.composer, { paddingBottom: bottom + space.sm }]}>
      {refusals.length > 0 && (
        <ScrollView style={styles.refusals}>
          <Notice
            tone="danger"
            message={refusals.join('\n\n')}
            action={{
              label: t('common.dismiss'),
              variant: 'tertiaryDanger',
              onPress: attach.reset,
            }}
          />
        </ScrollView>
      )}
      {files.length > 0 && (
        <DraftFiles files={files} onChange={(left) => changeDraft(chatId, { files: left })} />
      )}
      <Field error={error?.issues[0]?.message}>
        <HStack gap="xs" style={styles.controls}>
          <IconButton
            icon={Paperclip}
            label={t('chat.attach')}
            busy={attach.isPending}
            onPress={attach.mutate}
          />
          <TextInput
            multiline
            aria-label={t('chat.message')}
            placeholder={files.length > 0 ? t('chat.caption') : t('chat.message')}
            placeholderTextColor={colors.textTertiary}
            value={typed}
            onChangeText={(changed) => changeDraft(chatId, { text: changed })}
            // iOS measures a cleared field by the text that it last held.
            style={[styles.input, typed === '' && { height: TOUCH_TARGET * fontScale }]}
          />
          <IconButton
            icon={Send}
            variant={canSend ? 'primary' : 'plain'}
            label={t('chat.send')}
            disabled={!canSend}
            onPress={send}
          />
        </HStack>
      </Field>
    </View>
  );
}

const styles = StyleSheet.create({
  composer: {
    // With the keyboard open on a small phone, the lists above the text box give way.
    flexShrink: 1,
    gap: space.sm,
    padding: space.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  refusals: { maxHeight: 220 },
  controls: { alignItems: 'flex-end' },
  input: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    maxHeight: 120,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: TOUCH_TARGET / 2,
    backgroundColor: colors.subtle,
    color: colors.text,
    fontSize: typography.body.fontSize,
  },
});
