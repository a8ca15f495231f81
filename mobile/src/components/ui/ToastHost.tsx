import { SECOND_MS } from '@stoopside/contract';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, shadows, space, tones } from '../../core/theme';
import { hideToast, useShownToast } from '../../core/toasts';
import { t } from '../../i18n';
import { dotted } from '../../utils/words';
import { Button } from './Button';
import { HStack } from './Layout';
import { Tappable } from './Tappable';
import { Text } from './Text';

const TOAST_MS = 4 * SECOND_MS;

export function ToastHost(): ReactElement | null {
  const toast = useShownToast((state) => state.toast);
  const { top } = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(dotted(toast.title, toast.message));
    const timer = setTimeout(hideToast, TOAST_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { title, message, action } = toast;
  const { ink, tint } = tones[toast.tone ?? 'good'];

  return (
    <HStack style={[styles.toast, { top: top + space.xs, backgroundColor: tint }]}>
      <Tappable onPress={hideToast} accessibilityHint={t('common.dismiss')} style={styles.words}>
        {title !== undefined && (
          <Text variant="smallStrong" numberOfLines={1}>
            {title}
          </Text>
        )}
        <Text variant="small" color={ink} numberOfLines={4}>
          {message}
        </Text>
      </Tappable>
      {action && (
        <Button
          small
          variant="link"
          label={action.label}
          onPress={() => {
            hideToast();
            action.onPress();
          }}
        />
      )}
    </HStack>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    borderRadius: radius.control,
    boxShadow: shadows.floating,
  },
  words: { flex: 1, paddingHorizontal: space.lg, paddingVertical: 14 },
});
