import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Pin from 'lucide-react-native/icons/pin';
import type { Message } from '@stoopside/contract';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Tappable, Text } from '../../../components/ui';
import { useStack } from '../../../core/routes';
import { colors, space, TOUCH_TARGET } from '../../../core/theme';
import { t } from '../../../i18n';
import { summarize } from '../wording';

/** Shows the latest pin at the top of a chat, and leads to them all. */
export function PinBar({ pins }: { pins: Message[] }): ReactElement | null {
  const stack = useStack();
  const [latest] = pins;

  if (!latest) return null;
  return (
    <Tappable
      onPress={() => stack.navigate('ChatPins', { chatId: latest.chatId })}
      style={styles.bar}
    >
      <Pin size={16} color={colors.primary} />
      <Text variant="tinyStrong" color={colors.primary} style={styles.count}>
        {t('chat.pinCount', { count: pins.length })}
      </Text>
      <Text variant="caption" color={colors.textSecondary} numberOfLines={1} style={styles.summary}>
        {summarize(latest)}
      </Text>
      <ChevronRight size={18} color={colors.textTertiary} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  count: { flexShrink: 0 },
  summary: { flex: 1 },
});
