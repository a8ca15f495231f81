import { useEffect, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { colors, radius, space } from '../../core/theme';
import { t } from '../../i18n';
import { VStack } from './Layout';
import { Text } from './Text';

interface FieldProps {
  label?: string;
  optional?: boolean;
  error?: string;
  children: ReactNode;
}

/** A label above a control, and its error under it. */
export function Field({ label, optional, error, children }: FieldProps): ReactElement {
  useEffect(() => {
    if (error) AccessibilityInfo.announceForAccessibility(error);
  }, [error]);

  return (
    <VStack gap="sm">
      {label !== undefined && (
        <Text variant="label">
          {label}
          {optional && (
            <Text variant="caption" color={colors.textTertiary} style={styles.optional}>
              {` ${t('common.optional')}`}
            </Text>
          )}
        </Text>
      )}
      {children}
      {error !== undefined && (
        <Text role="alert" variant="caption" color={colors.danger}>
          {error}
        </Text>
      )}
    </VStack>
  );
}

const styles = StyleSheet.create({
  optional: { fontWeight: '400' },
  box: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
});

/** The outline shared by text fields and the controls that look like them. */
export const fieldBox = styles.box;
