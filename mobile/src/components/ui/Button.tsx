import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, radius, space, tones, TOUCH_TARGET } from '../../core/theme';
import { ActionGradient } from './ActionGradient';
import { Tappable } from './Tappable';
import { Text } from './Text';

const LOOKS = {
  main: { ink: colors.onAction, tint: colors.action },
  solid: { ink: colors.onAction, tint: colors.action },
  soft: tones.warm,
  neutral: { ink: colors.text, tint: colors.subtle },
  danger: { ink: colors.onAction, tint: colors.danger },
  link: { ink: colors.action, tint: undefined },
  quiet: { ink: colors.secondText, tint: undefined },
  quietDanger: { ink: colors.danger, tint: undefined },
};

export interface ButtonProps {
  label: string;
  onPress?: () => void;
  variant?: keyof typeof LOOKS;
  icon?: LucideIcon;
  small?: boolean;
  /** Shares a line evenly with its neighbours. */
  fill?: boolean;
  busy?: boolean;
  disabled?: boolean;
  /** What a screen reader says, where the label alone would not tell this button from its like. */
  spokenLabel?: string;
}

export function Button({
  label,
  onPress,
  variant = 'main',
  icon: Icon,
  small,
  fill,
  busy,
  disabled,
  spokenLabel,
}: ButtonProps): ReactElement {
  const look = LOOKS[variant];
  const ink = disabled ? colors.thirdText : look.ink;
  const backgroundColor = disabled && look.tint ? colors.subtle : look.tint;

  return (
    <Tappable
      onPress={() => onPress?.()}
      disabled={disabled || busy}
      aria-label={spokenLabel ?? label}
      aria-busy={busy}
      style={[styles.button, small && styles.small, fill && styles.fill, { backgroundColor }]}
    >
      {variant === 'main' && !disabled && <ActionGradient />}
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
