import { zodResolver } from '@hookform/resolvers/zod';
import { DEFAULT_INVITE_DAYS, inviteFormSchema } from '@stoopside/contract';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import {
  Button,
  Chips,
  Field,
  FormTextField,
  Screen,
  ScreenHeader,
  ScrollBody,
} from '../../../components/ui';
import type { ScreenProps } from '../../../core/routes';
import { t } from '../../../i18n';
import { useCreateInvite } from '../hooks/useInvites';

const LIFETIMES_IN_DAYS = [1, 7, DEFAULT_INVITE_DAYS, null];

export function NewInviteScreen({ route, navigation }: ScreenProps<'NewInvite'>): ReactElement {
  const create = useCreateInvite(route.params.communityId);
  const form = useForm({
    resolver: zodResolver(inviteFormSchema),
    defaultValues: { days: DEFAULT_INVITE_DAYS, maxUses: '' },
  });
  const days = useController({ control: form.control, name: 'days' });
  const submit = form.handleSubmit((values) =>
    create.mutate(values, { onSuccess: () => navigation.goBack() }),
  );

  return (
    <Screen
      white
      header={<ScreenHeader title={t('invites.new')} />}
      footer={
        <Button
          label={t('invites.create')}
          busy={form.formState.isSubmitting || create.isPending}
          onPress={() => void submit()}
        />
      }
    >
      <ScrollBody gutter="xl">
        <Field label={t('invites.expiry')}>
          <Chips
            options={LIFETIMES_IN_DAYS}
            value={days.field.value}
            labelOf={(count) => (count ? t('invites.days', { count }) : t('invites.never'))}
            onChange={days.field.onChange}
          />
        </Field>
        <FormTextField
          control={form.control}
          name="maxUses"
          label={t('invites.maxUses')}
          placeholder={t('invites.noLimit')}
          optional
          keyboardType="number-pad"
        />
      </ScrollBody>
    </Screen>
  );
}
