import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { HStack, Text } from '../../../components/ui';
import { colors } from '../../../core/theme';

interface BubbleFooterProps {
  problem?: string;
  /** Buttons. Inside the bubble, screen readers could not reach them. */
  children: ReactNode;
}

export function BubbleFooter({ problem, children }: BubbleFooterProps): ReactElement {
  return (
    <HStack gap="xs" style={styles.footer}>
      {problem !== undefined && (
        <>
          <CircleAlert size={14} color={colors.danger} />
          <Text variant="caption" color={colors.danger} accessibilityLiveRegion="polite">
            {problem}
          </Text>
        </>
      )}
      {children}
    </HStack>
  );
}

const styles = StyleSheet.create({
  footer: { maxWidth: '100%' },
});
