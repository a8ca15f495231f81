import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityActionInfo } from 'react-native';
import { PrimaryGradient, Tappable } from '../../../components/ui';
import { followLink } from '../../../core/followLink';
import { colors, radius, space, tones, TOUCH_TARGET } from '../../../core/theme';
import { t } from '../../../i18n';
import { useServices } from '../../../services';
import { splitAtLinks } from '../../../utils/links';

interface ChatBubbleProps {
  variant: 'theirs' | 'mine' | 'myFile' | 'failed' | 'deleted';
  /** Files share one width, however long their names. */
  wide?: boolean;
  /** The message's text. VoiceOver cannot reach into a bubble, so its links become actions. */
  text?: string | null;
  onPress?: () => void;
  onLongPress?: () => void;
  children: ReactNode;
}

/** Each is named by its address. */
function linkActions(text: string): AccessibilityActionInfo[] {
  return splitAtLinks(text).flatMap(({ text: address, url }) =>
    url ? [{ name: url, label: t('chat.openLink', { address }) }] : [],
  );
}

export function ChatBubble({
  variant,
  wide,
  text,
  onPress,
  onLongPress,
  children,
}: ChatBubbleProps): ReactElement {
  const { openUrl } = useServices().device;
  const style = [styles.bubble, styles[variant], wide && styles.wide];
  const content = (
    <>
      {variant === 'mine' && <PrimaryGradient />}
      {children}
    </>
  );

  if (!onLongPress) {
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
      accessibilityActions={[
        { name: 'longpress', label: t('chat.moreActions') },
        ...linkActions(text ?? ''),
      ]}
      onAccessibilityAction={({ nativeEvent: { actionName } }) =>
        actionName === 'longpress' ? onLongPress() : followLink(openUrl, actionName)
      }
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
