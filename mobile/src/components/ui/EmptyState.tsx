import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, space } from '../../core/theme';
import { Button, type ButtonProps } from './Button';
import { IconTile } from './IconTile';
import { VStack } from './Layout';
import { Text } from './Text';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message?: string;
  action?: ButtonProps;
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  message,
  action,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <VStack centered gap="lg" style={styles.state}>
      <IconTile icon={icon} size={80} round />
      <VStack gap="xs" style={styles.words}>
        <Text role="heading" variant="header" centered>
          {title}
        </Text>
        {message !== undefined && (
          <Text variant="small" color={colors.textSecondary} centered>
            {message}
          </Text>
        )}
      </VStack>
      {action && <Button {...action} />}
      {children}
    </VStack>
  );
}

const styles = StyleSheet.create({
  state: { paddingHorizontal: space.xxl, paddingVertical: 36 },
  words: { alignSelf: 'stretch' },
});
