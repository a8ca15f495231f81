import type { ReactElement } from 'react';
import { Button, Screen, ScreenHeader, ScrollBody } from '../../../components/ui';
import type { ScreenProps } from '../../../core/routes';
import { t } from '../../../i18n';
import { useDiscardQuestion } from '../../../services';
import { ProfileFields } from '../components/ProfileFields';
import { useProfileForm } from '../hooks/useProfileForm';

export function EditProfileScreen({ navigation }: ScreenProps<'EditProfile'>): ReactElement {
  const { form, save, isSaving } = useProfileForm();
  const markSaved = useDiscardQuestion(form.formState.isDirty);

  function finish(): void {
    markSaved();
    navigation.goBack();
  }

  return (
    <Screen
      white
      header={<ScreenHeader title={t('profile.edit')} />}
      footer={
        <Button label={t('common.saveChanges')} busy={isSaving} onPress={() => save(finish)} />
      }
    >
      <ScrollBody gutter="xl">
        <ProfileFields form={form} />
      </ScrollBody>
    </Screen>
  );
}
