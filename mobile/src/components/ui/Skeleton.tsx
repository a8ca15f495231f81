import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius } from '../../core/theme';
import { t } from '../../i18n';
import { Panel } from './Group';
import { VStack, HStack } from './Layout';

export function Skeleton(): ReactElement {
  return (
    <VStack accessible role="progressbar" aria-label={t('common.loading')} gap="sm">
      {[1, 0.7, 0.4].map((opacity) => (
        <View key={opacity} style={{ opacity }}>
          <Panel>
            <HStack gap="md">
              <View style={styles.tile} />
              <VStack fill gap="sm">
                <View style={[styles.bar, styles.long]} />
                <View style={[styles.bar, styles.short]} />
              </VStack>
            </HStack>
          </Panel>
        </View>
      ))}
    </VStack>
  );
}

const styles = StyleSheet.create({
  tile: { width: 44, height: 44, borderRadius: radius.control, backgroundColor: colors.border },
  bar: { height: 12, borderRadius: radius.badge, backgroundColor: colors.border },
  long: { width: '70%' },
  short: { width: '40%' },
});
