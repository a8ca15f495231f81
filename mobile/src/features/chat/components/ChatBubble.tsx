import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PrimaryGradient, Tappable } from '../../../components/ui';
import { colors, radius, space, tones, TOUCH_TARGET } from '../../../core/theme';
import { t } from '../../../i18n';

interface ChatBubbleProps {
  variant: 'theirs' | 'mine' | 'myFile' | 'failed' | 'deleted';
  /** Files share one width, however long their names. */
  wide?: boolean;
  onPress?: () => void;
  onLongPress?: () => void;
  children: ReactNode;
}

export function ChatBubble({
  variant,
  wide,
  onPress,
  onLongPress,
  children,
}: ChatBubbleProps): ReactElement {
  const style = [styles.bubble, styles[variant], wide && styles.wide];
  const content = (
    <>
      {variant === 'mine' && <PrimaryGradient />}
      {children}
    </>
  );

  if (!onPress && !onLongPress) {
    return (
      <View accessible style={style}>
        {content}
      </View>
    );
  }
  return (
    <Tappable
      onPress={onPress}
      onLongPress={onLongPress}
      accessibilityActions={onLongPress && [{ name: 'longpress', label: t('chat.moreActions') }]}
      onAccessibilityAction={onLongPress}
      style={style}
    >
      {content}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '80%',
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: 10,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    overflow: 'hidden',
  },
  wide: { width: 250 },
  theirs: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  mine: { backgroundColor: colors.primary },
  myFile: { borderWidth: 1, borderColor: colors.warmBorder, backgroundColor: colors.warm },
  deleted: { borderWidth: 1, borderColor: colors.border },
  failed: { borderWidth: 1, borderColor: colors.dangerBorder, backgroundColor: tones.danger.tint },
});
