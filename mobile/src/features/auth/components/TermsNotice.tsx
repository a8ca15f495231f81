import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, HStack, Text, VStack } from '../../../components/ui';
import { colors } from '../../../core/theme';
import { t } from '../../../i18n';
import { useOpenPage } from '../hooks/useOpenPage';

export function TermsNotice(): ReactElement {
  const openPage = useOpenPage();
  return (
    <VStack>
      <Text variant="caption" color={colors.textTertiary} centered>
        {t('auth.acceptsTerms')}
      </Text>
      <HStack wrap gap="xs" style={styles.links}>
        <Button small variant="link" label={t('auth.terms')} onPress={() => openPage('terms')} />
        <Button
          small
          variant="link"
          label={t('auth.privacy')}
          onPress={() => openPage('privacy')}
        />
        <Button
          small
          variant="link"
          label={t('auth.contact')}
          onPress={() => openPage('contact')}
        />
      </HStack>
    </VStack>
  );
}

const styles = StyleSheet.create({
  links: { justifyContent: 'center' },
});
