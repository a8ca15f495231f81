import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { VStack, Notice, Text } from '../../../components/ui';
import { colors } from '../../../core/theme';
import { t } from '../../../i18n';
import { useServices } from '../../../services';
import { useSocialSignIn } from '../hooks/useSigningIn';

export function SocialButtons(): ReactElement | null {
  const { providers, Button } = useServices().device.social;
  const signIn = useSocialSignIn();

  if (providers.length === 0) return null;
  if (signIn.isPending) {
    return <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />;
  }
  return (
    <VStack gap="md">
      <Text variant="caption" color={colors.textTertiary} centered>
        {t('auth.or')}
      </Text>
      {signIn.error && <Notice tone="danger" message={signIn.error.message} />}
      {providers.map((provider) => (
        <Button key={provider} provider={provider} onPress={() => signIn.mutate(provider)} />
      ))}
    </VStack>
  );
}
