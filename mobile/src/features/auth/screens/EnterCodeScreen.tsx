import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_MINUTES } from '@stoopside/contract';
import { useState, type ReactElement } from 'react';
import {
  Button,
  VStack,
  Field,
  Screen,
  ScreenHeader,
  ScrollBody,
  Text,
} from '../../../components/ui';
import { hasCode, isRefusal } from '../../../core/errors';
import type { ScreenProps } from '../../../core/routes';
import { colors } from '../../../core/theme';
import { showFailure, showToast } from '../../../core/toasts';
import { t } from '../../../i18n';
import { CodeInput } from '../components/CodeInput';
import { useRequestCode, useVerifyCode } from '../hooks/useSigningIn';

export function EnterCodeScreen({ route }: ScreenProps<'EnterCode'>): ReactElement {
  const { email } = route.params;
  const [code, setCode] = useState('');
  const verify = useVerifyCode();
  const resend = useRequestCode();

  function submit(typed: string): void {
    verify.mutate({ email, code: typed }, { onError: clearIfWrong });
  }

  /** A full field has no room for the next code to be typed or pasted. */
  function clearIfWrong(error: Error): void {
    if (hasCode(error, 'wrong_code')) setCode('');
  }

  function changeCode(typed: string): void {
    if (typed === code || verify.isPending) return;
    setCode(typed);
    verify.reset();
    if (typed.length === SIGN_IN_CODE_LENGTH) submit(typed);
  }

  function startOver(): void {
    setCode('');
    verify.reset();
    showToast({ message: t('auth.resent') });
  }

  return (
    <Screen white header={<ScreenHeader />}>
      <ScrollBody gutter="xxl">
        <VStack gap="sm">
          <Text role="heading" variant="display">
            {t('auth.checkEmail')}
          </Text>
          <Text color={colors.textSecondary}>
            {t('auth.codeSent', { email, minutes: SIGN_IN_CODE_MINUTES })}
          </Text>
        </VStack>
        <Field label={t('auth.code')} error={verify.error?.message}>
          <CodeInput value={code} isWrong={isRefusal(verify.error)} onChange={changeCode} />
        </Field>
        <VStack gap="xs">
          <Button
            label={verify.error && !isRefusal(verify.error) ? t('common.retry') : t('auth.signIn')}
            disabled={code.length < SIGN_IN_CODE_LENGTH}
            busy={verify.isPending}
            onPress={() => submit(code)}
          />
          <Button
            variant="link"
            label={t('auth.resend')}
            busy={resend.isPending}
            onPress={() => resend.mutate(email, { onSuccess: startOver, onError: showFailure })}
          />
        </VStack>
      </ScrollBody>
    </Screen>
  );
}
