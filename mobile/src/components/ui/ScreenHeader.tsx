import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStack } from '../../core/routes';
import { colors, space, TOUCH_TARGET } from '../../core/theme';
import { t } from '../../i18n';
import { IconButton } from './IconButton';
import { HStack } from './Layout';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface ScreenHeaderProps {
  title?: string;
  subtitle?: string;
  onTitlePress?: () => void;
  onBack?: () => void;
  /** Actions, at the far end. */
  children?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  onTitlePress,
  onBack,
  children,
}: ScreenHeaderProps): ReactElement {
  const stack = useStack();
  const { top } = useSafeAreaInsets();
  const words = (
    <>
      {title !== undefined && (
        <Text role="heading" variant="header" numberOfLines={1}>
          {title}
        </Text>
      )}
      {subtitle !== undefined && (
        <Text variant="caption" color={colors.textTertiary} numberOfLines={1}>
          {subtitle}
        </Text>
      )}
    </>
  );

  return (
    <HStack gap="xs" style={[styles.bar, { paddingTop: top + space.xs }]}>
      <IconButton
        icon={ChevronLeft}
        variant="strong"
        label={t('common.back')}
        onPress={onBack ?? (() => stack.goBack())}
      />
      {onTitlePress ? (
        <Tappable onPress={onTitlePress} style={styles.words}>
          {words}
        </Tappable>
      ) : (
        <View style={styles.words}>{words}</View>
      )}
      {children}
    </HStack>
  );
}

export function TabHeader({
  title,
  children,
}: {
  title: string;
  children?: ReactNode;
}): ReactElement {
  const { top } = useSafeAreaInsets();
  return (
    <HStack style={[styles.tabBar, { paddingTop: top + space.sm }]}>
      <View style={styles.words}>
        <Text role="heading" variant="display" numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {title}
        </Text>
      </View>
      {children}
    </HStack>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingHorizontal: space.xs,
    paddingBottom: 6,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
  },
  tabBar: { paddingHorizontal: space.lg, paddingBottom: space.xs },
  words: { flex: 1, minHeight: TOUCH_TARGET, justifyContent: 'center' },
});
