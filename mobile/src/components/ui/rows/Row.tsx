import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';
import { colors, space } from '../../../core/theme';
import { VStack, HStack } from '../Layout';
import { Tappable } from '../Tappable';
import { Text } from '../Text';

export interface RowProps extends Pick<AccessibilityProps, 'role' | 'aria-checked' | 'aria-label'> {
  title: string;
  titleColor?: string;
  detail?: string;
  detailColor?: string;
  /** Cuts the title and detail to one line each. */
  compact?: boolean;
  leading?: ReactNode;
  /** Marks that belong to the row, and are read out with it. */
  trailing?: ReactNode;
  /** Controls of their own. They sit beside the pressable part, where screen readers reach them. */
  children?: ReactNode;
  onPress?: () => void;
}

export function Row({
  title,
  titleColor,
  detail,
  detailColor = colors.textTertiary,
  compact,
  leading,
  trailing,
  children,
  onPress,
  ...access
}: RowProps): ReactElement {
  const numberOfLines = compact ? 1 : undefined;
  const content = (
    <>
      {leading}
      <VStack fill>
        <Text variant="label" color={titleColor} numberOfLines={numberOfLines}>
          {title}
        </Text>
        {Boolean(detail) && (
          <Text variant="caption" color={detailColor} numberOfLines={numberOfLines}>
            {detail}
          </Text>
        )}
      </VStack>
      {trailing}
    </>
  );

  return (
    <HStack gap="xs">
      {onPress ? (
        <Tappable onPress={() => onPress()} style={styles.main} {...access}>
          {content}
        </Tappable>
      ) : (
        <View style={styles.main}>{content}</View>
      )}
      {children}
    </HStack>
  );
}

const styles = StyleSheet.create({
  main: {
    flex: 1,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: 10,
  },
});
