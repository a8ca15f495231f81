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
import { useDrafts } from '../store/drafts';
import { queueMessage } from '../store/outbox';

export function Composer({ chatId }: { chatId: string }): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const { fontScale } = useWindowDimensions();
  const attach = useAttach(chatId);
  const refusals = attach.data ?? [];
  const draft = useDrafts((drafts) => drafts[chatId] ?? '');
  const { data: text, error } = messageTextSchema.safeParse(draft);

  function setDraft(typed: string): void {
    useDrafts.setState({ [chatId]: typed });
  }

  function send(): void {
    if (!text) return;
    if (queueMessage(chatId, { text })) setDraft('');
    else showToast({ tone: 'danger', message: t('chat.outboxFull') });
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
            placeholder={t('chat.message')}
            placeholderTextColor={colors.textTertiary}
            value={draft}
            onChangeText={setDraft}
            // iOS measures a cleared field by the text that it last held.
            style={[styles.input, draft === '' && { height: TOUCH_TARGET * fontScale }]}
          />
          <IconButton
            icon={Send}
            variant={text ? 'primary' : 'plain'}
            label={t('chat.send')}
            disabled={!text}
            onPress={send}
          />
        </HStack>
      </Field>
    </View>
  );
}

const styles = StyleSheet.create({
  composer: {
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
