import { zodResolver } from '@hookform/resolvers/zod';
import { inviteCodeSchema } from '@stoopside/contract';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import {
  Button,
  FormTextField,
  Screen,
  ScreenHeader,
  ScrollBody,
  Text,
} from '../../../components/ui';
import type { ScreenProps } from '../../../core/routes';
import { colors } from '../../../core/theme';
import { t } from '../../../i18n';

export function EnterInviteScreen({ navigation }: ScreenProps<'EnterInvite'>): ReactElement {
  const form = useForm({ resolver: zodResolver(inviteCodeSchema), defaultValues: { code: '' } });
  const submit = form.handleSubmit(({ code }) => navigation.replace('JoinByInvite', { code }));

  return (
    <Screen
      white
      header={<ScreenHeader title={t('invites.enter')} />}
      footer={<Button label={t('common.continue')} onPress={() => void submit()} />}
    >
      <ScrollBody gutter="xl">
        <FormTextField
          control={form.control}
          name="code"
          label={t('invites.linkOrCode')}
          placeholder={t('invites.pasteHere')}
          autoFocus
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="go"
          onSubmitEditing={() => void submit()}
        />
        <Text variant="small" color={colors.textSecondary}>
          {t('invites.enterHint')}
        </Text>
      </ScrollBody>
    </Screen>
  );
}
