import type { ReactElement } from 'react';
import { Button, Screen, ScrollBody, TabHeader, Text } from '../../../components/ui';
import { endSession } from '../../../core/signIn';
import { colors } from '../../../core/theme';
import { t } from '../../../i18n';
import { ProfileFields } from '../components/ProfileFields';
import { useProfileForm } from '../hooks/useProfileForm';

export function ProfileSetupScreen(): ReactElement {
  const { form, save, isSaving } = useProfileForm();

  return (
    <Screen
      white
      header={<TabHeader title={t('profile.setup')} />}
      footer={<Button label={t('common.continue')} busy={isSaving} onPress={save} />}
    >
      <ScrollBody>
        <Text color={colors.textSecondary}>{t('profile.setupHint')}</Text>
        <ProfileFields form={form} />
        <Button small variant="tertiary" label={t('profile.otherAccount')} onPress={endSession} />
      </ScrollBody>
    </Screen>
  );
}
