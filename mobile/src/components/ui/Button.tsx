import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, radius, space, tones, TOUCH_TARGET } from '../../core/theme';
import { PrimaryGradient } from './PrimaryGradient';
import { Tappable } from './Tappable';
import { Text } from './Text';

const VARIANTS = {
  primary: { ink: colors.onPrimary, tint: colors.primary },
  solid: { ink: colors.onPrimary, tint: colors.primary },
  secondary: tones.warm,
  neutral: { ink: colors.text, tint: colors.subtle },
  danger: { ink: colors.onPrimary, tint: colors.danger },
  link: { ink: colors.primary, tint: undefined },
  tertiary: { ink: colors.textSecondary, tint: undefined },
  tertiaryDanger: { ink: colors.danger, tint: undefined },
};

export interface ButtonProps {
  label: string;
  onPress?: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  small?: boolean;
  /** Shares a line evenly with its neighbours. */
  fill?: boolean;
  busy?: boolean;
  disabled?: boolean;
  /** What a screen reader says, where the label alone would not tell this button from its like. */
  accessibilityLabel?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon: Icon,
  small,
  fill,
  busy,
  disabled,
  accessibilityLabel,
}: ButtonProps): ReactElement {
  const look = VARIANTS[variant];
  const ink = disabled ? colors.textTertiary : look.ink;
  const backgroundColor = disabled && look.tint ? colors.subtle : look.tint;

  return (
    <Tappable
      onPress={() => onPress?.()}
      disabled={disabled || busy}
      aria-label={accessibilityLabel ?? label}
      aria-busy={busy}
      style={[styles.button, small && styles.small, fill && styles.fill, { backgroundColor }]}
    >
      {variant === 'primary' && !disabled && <PrimaryGradient />}
      {busy && <ActivityIndicator size="small" color={ink} />}
      {Icon && !busy && <Icon size={small ? 18 : 20} color={ink} />}
      <Text variant={small ? 'label' : 'row'} color={ink} centered>
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.xl,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    overflow: 'hidden',
  },
  small: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, gap: 6, paddingHorizontal: space.md },
  fill: { flexGrow: 1, flexShrink: 1, flexBasis: 120, alignSelf: 'stretch' },
});
