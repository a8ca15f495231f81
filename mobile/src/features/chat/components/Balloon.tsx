import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PrimaryGradient, Tappable } from '../../../components/ui';
import { colors, radius, space, tones, TOUCH_TARGET } from '../../../core/theme';
import { t } from '../../../i18n';

interface BalloonProps {
  look: 'theirs' | 'mine' | 'myFile' | 'failed';
  /** Files share one width, however long their names. */
  wide?: boolean;
  onPress?: () => void;
  onLongPress?: () => void;
  children: ReactNode;
}

export function Balloon({
  look,
  wide,
  onPress,
  onLongPress,
  children,
}: BalloonProps): ReactElement {
  const style = [styles.balloon, styles[look], wide && styles.wide];
  const content = (
    <>
      {look === 'mine' && <PrimaryGradient />}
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
  balloon: {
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
  failed: { borderWidth: 1, borderColor: colors.dangerBorder, backgroundColor: tones.danger.tint },
});
