import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, radius, tones, TOUCH_TARGET } from '../../core/theme';
import { PrimaryGradient } from './PrimaryGradient';
import { CountBadge } from './Badge';
import { Tappable } from './Tappable';

const VARIANTS = {
  plain: { ink: colors.textSecondary, tint: undefined },
  strong: { ink: colors.text, tint: undefined },
  link: { ink: colors.primary, tint: undefined },
  surface: { ink: colors.text, tint: colors.surface },
  secondary: tones.warm,
  primary: { ink: colors.onPrimary, tint: colors.primary },
};

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  count?: number;
  busy?: boolean;
  disabled?: boolean;
}

export function IconButton({
  icon: Icon,
  label,
  onPress,
  variant = 'plain',
  count = 0,
  busy,
  disabled,
}: IconButtonProps): ReactElement {
  const { ink, tint } = VARIANTS[variant];
  return (
    <Tappable
      onPress={() => onPress()}
      disabled={disabled || busy}
      aria-label={label}
      aria-busy={busy}
    >
      <View style={[styles.circle, { backgroundColor: tint }, disabled && styles.disabled]}>
        {variant === 'primary' && <PrimaryGradient />}
        {busy ? <ActivityIndicator size="small" color={ink} /> : <Icon size={22} color={ink} />}
      </View>
      <View style={styles.count}>
        <CountBadge count={count} />
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    overflow: 'hidden',
  },
  disabled: { opacity: 0.45 },
  count: { position: 'absolute', top: 0, right: 0 },
});
