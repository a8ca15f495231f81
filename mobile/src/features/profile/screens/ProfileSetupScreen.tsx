import type { ReactElement } from 'react';
import { Button, Screen, ScrollBody, TabHeader, Text } from '../../../components/ui';
import { colors } from '../../../core/theme';
import { t } from '../../../i18n';
import { ProfileFields } from '../components/ProfileFields';
import { useSignOut } from '../hooks/useAccountActions';
import { useProfileForm } from '../hooks/useProfileForm';

export function ProfileSetupScreen(): ReactElement {
  const { form, save, isSaving } = useProfileForm();
  const signOut = useSignOut();

  return (
    <Screen
      white
      header={<TabHeader title={t('profile.setup')} />}
      footer={<Button label={t('common.continue')} busy={isSaving} onPress={save} />}
    >
      <ScrollBody>
        <Text color={colors.textSecondary}>{t('profile.setupHint')}</Text>
        <ProfileFields form={form} />
        <Button
          small
          variant="tertiary"
          label={t('profile.otherAccount')}
          busy={signOut.isPending}
          onPress={signOut.mutate}
        />
      </ScrollBody>
    </Screen>
  );
}
