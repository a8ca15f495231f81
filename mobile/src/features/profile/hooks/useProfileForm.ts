import { zodResolver } from '@hookform/resolvers/zod';
import { profileSchema } from '@stoopside/contract';
import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { showFormFailure } from '../../../core/formFailures';
import { setAccount, useAccount, useSignIn } from '../../../core/signIn';
import { refreshEverything, useServices, type Services } from '../../../services';
import { changedFields } from '../../../utils/changedFields';

const profileFormSchema = profileSchema.extend({
  /** The saved photo's address, or that of a picked one which is still only on the phone. */
  photoUrl: z.string().nullable(),
});
type ProfileValues = z.output<typeof profileFormSchema>;

export interface ProfileForm {
  form: UseFormReturn<ProfileValues>;
  isSaving: boolean;
  save: (onSaved?: () => void) => void;
}

async function savePhoto({ api, device }: Services, uri: string | null): Promise<void> {
  if (uri === null) return setAccount(await api.account.removePhoto());

  const form = new FormData();
  await device.files.appendTo(form, uri, 'image/jpeg');
  setAccount(await api.account.setPhoto(form));
}

export function useProfileForm(): ProfileForm {
  const services = useServices();
  const account = useAccount();
  const [opened] = useState({ displayName: account?.displayName ?? '', bio: account?.bio ?? null });
  const suggestedName = useSignIn((state) => state.suggestedName);
  const form = useForm<ProfileValues>({
    resolver: zodResolver(profileFormSchema),
    defaultValues: {
      displayName: account?.displayName ?? suggestedName ?? '',
      bio: account?.bio ?? '',
      photoUrl: account?.photoUrl ?? null,
    },
  });
  // A save can fail after its photo was uploaded. The next try must not upload it again.
  const savedPhotoUrl = useRef(account?.photoUrl ?? null);

  const saving = useMutation({
    async mutationFn({ photoUrl, ...profile }: ProfileValues) {
      // The photo goes first, since saving a name ends Profile setup.
      if (photoUrl !== savedPhotoUrl.current) {
        await savePhoto(services, photoUrl);
        savedPhotoUrl.current = photoUrl;
      }
      setAccount(await services.api.account.change(changedFields(opened, profile)));
      void refreshEverything(services.queryClient);
    },
    onError: (error) => showFormFailure(form, error),
  });

  return {
    form,
    isSaving: saving.isPending,
    save: (onSaved) =>
      void form.handleSubmit((values) => saving.mutate(values, { onSuccess: onSaved }))(),
  };
}
