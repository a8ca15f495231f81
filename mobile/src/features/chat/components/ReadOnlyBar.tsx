import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from '../../../components/ui';
import { colors, space } from '../../../core/theme';
import { t } from '../../../i18n';

/** Stands in the composer's place where nothing can be sent, as to a deleted account. */
export function ReadOnlyBar(): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingBottom: bottom + space.lg }]}>
      <Text variant="small" color={colors.textSecondary} centered>
        {t('chat.readOnly')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    padding: space.lg,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
});
