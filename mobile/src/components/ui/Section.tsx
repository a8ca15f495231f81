import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors } from '../../core/theme';
import { VStack } from './Layout';
import { Text } from './Text';

interface SectionTitleProps {
  title: string;
  /** The small capitals of a settings screen. */
  capitals?: boolean;
}

export function SectionTitle({ title, capitals }: SectionTitleProps): ReactElement {
  return (
    <Text
      role="heading"
      variant={capitals ? 'tinyStrong' : 'label'}
      color={colors.textSecondary}
      style={capitals && styles.capitals}
    >
      {title}
    </Text>
  );
}

export function Section({
  children,
  ...title
}: SectionTitleProps & { children: ReactNode }): ReactElement {
  return (
    <VStack gap="sm">
      <SectionTitle {...title} />
      {children}
    </VStack>
  );
}

const styles = StyleSheet.create({
  capitals: { textTransform: 'uppercase', letterSpacing: 0.6 },
});
