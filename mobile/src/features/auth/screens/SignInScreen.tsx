import { zodResolver } from '@hookform/resolvers/zod';
import { codeRequestSchema } from '@stoopside/contract';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import logo from '../../../../assets/logo.png';
import {
  Button,
  VStack,
  FormTextField,
  Notice,
  Screen,
  ScrollBody,
  Text,
} from '../../../components/ui';
import { isRefusal } from '../../../core/errors';
import type { ScreenProps } from '../../../core/routes';
import { colors, space } from '../../../core/theme';
import { t } from '../../../i18n';
import { SocialButtons } from '../components/SocialButtons';
import { TermsNotice } from '../components/TermsNotice';
import { useRequestCode } from '../hooks/useSigningIn';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactElement {
  const form = useForm({ resolver: zodResolver(codeRequestSchema), defaultValues: { email: '' } });
  const requestCode = useRequestCode();
  const { error } = requestCode;

  const submit = form.handleSubmit(({ email }) => {
    if (requestCode.isPending) return;
    requestCode.mutate(email, { onSuccess: () => navigation.navigate('EnterCode', { email }) });
  });

  return (
    <Screen white header={<SafeAreaView edges={['top']} />}>
      <ScrollBody gutter="xxl">
        <VStack centered gap="sm" style={styles.welcome}>
          <Image source={logo} style={styles.logo} />
          <Text role="heading" variant="display">
            {t('auth.title')}
          </Text>
          <Text color={colors.textSecondary} centered>
            {t('auth.promise')}
          </Text>
        </VStack>
        <VStack gap="md">
          <FormTextField
            control={form.control}
            name="email"
            label={t('auth.email')}
            placeholder={t('auth.emailExample')}
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="send"
            onSubmitEditing={() => void submit()}
          />
          {error && <Notice tone="danger" message={error.message} />}
          <Button
            label={error && !isRefusal(error) ? t('common.retry') : t('auth.sendCode')}
            busy={requestCode.isPending}
            onPress={() => void submit()}
          />
          <SocialButtons />
        </VStack>
        <Text variant="caption" color={colors.textTertiary} centered>
          {t('auth.reassurance')}
        </Text>
        <TermsNotice />
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  welcome: { marginTop: 64, marginBottom: space.lg },
  logo: { width: 64, height: 64, marginBottom: space.sm },
});
