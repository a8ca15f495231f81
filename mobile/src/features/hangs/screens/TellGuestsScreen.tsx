import { zodResolver } from '@hookform/resolvers/zod';
import { newAnnouncementSchema, TEXT_LIMITS } from '@stoopside/contract';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Button, FormTextField, Notice } from '../../../components/ui';
import type { ScreenProps } from '../../../core/routes';
import { t } from '../../../i18n';
import { FormScreen } from '../components/form/FormScreen';
import { useHang } from '../hooks/useHang';
import { useTellGuests } from '../hooks/useHostActions';
import { useSubmit } from '../hooks/useSubmit';

export function TellGuestsScreen({ route, navigation }: ScreenProps<'TellGuests'>): ReactElement {
  const { hangId } = route.params;
  const hang = useHang(hangId).data;
  const form = useForm({
    resolver: zodResolver(newAnnouncementSchema),
    defaultValues: { text: '' },
  });
  const tell = useTellGuests(hangId);
  const submit = useSubmit(form, () => navigation.goBack());

  return (
    <FormScreen
      title={t('tellGuests.title')}
      subtitle={hang?.title}
      buttons={
        <Button
          label={t('tellGuests.send')}
          busy={form.formState.isSubmitting}
          onPress={() => submit(({ text }) => tell.mutateAsync(text))}
        />
      }
    >
      <FormTextField
        control={form.control}
        name="text"
        label={t('tellGuests.message')}
        placeholder={t('tellGuests.messageHint')}
        limit={TEXT_LIMITS.announcement}
        multiline
        autoFocus
      />
      <Notice message={t('tellGuests.whoReads')} />
    </FormScreen>
  );
}
