import { TEXT_LIMITS } from '@stoopside/contract';
import Camera from 'lucide-react-native/icons/camera';
import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { Avatar, Button, VStack, FormTextField, IconTile, HStack } from '../../../components/ui';
import { useAccount } from '../../../core/signIn';
import { showToast } from '../../../core/toasts';
import { t } from '../../../i18n';
import { pickPhoto } from '../../../services/device/photoPicker';
import type { ProfileForm } from '../hooks/useProfileForm';

export function ProfileFields({ form: { control } }: Pick<ProfileForm, 'form'>): ReactElement {
  const id = useAccount()?.id ?? '';
  const displayName = useWatch({ control, name: 'displayName' }).trim();
  const { value: photoUrl, onChange: setPhoto } = useController({
    control,
    name: 'photoUrl',
  }).field;

  function choosePhoto(): void {
    pickPhoto().then(
      (uri) => uri && setPhoto(uri),
      () => showToast({ tone: 'danger', message: t('profile.photoUnreadable') }),
    );
  }

  return (
    <>
      <VStack centered>
        {displayName || photoUrl ? (
          <Avatar person={{ id, displayName, photoUrl }} size={96} />
        ) : (
          <IconTile icon={Camera} size={96} round />
        )}
        <HStack wrap>
          <Button
            small
            variant="link"
            label={photoUrl ? t('profile.changePhoto') : t('profile.addPhoto')}
            onPress={choosePhoto}
          />
          {photoUrl !== null && (
            <Button
              small
              variant="tertiary"
              label={t('profile.removePhoto')}
              onPress={() => setPhoto(null)}
            />
          )}
        </HStack>
      </VStack>
      <FormTextField
        control={control}
        name="displayName"
        label={t('profile.name')}
        placeholder={t('profile.nameHint')}
        limit={TEXT_LIMITS.displayName}
        autoComplete="name"
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="bio"
        label={t('profile.bio')}
        placeholder={t('profile.bioHint')}
        limit={TEXT_LIMITS.bio}
        optional
        multiline
      />
    </>
  );
}
