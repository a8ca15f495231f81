/** Each of these leaves its failure to the form, where it stays for longer than a toast would. */
import type { CodeVerifyInput, SocialProvider } from '@stoopside/contract';
import { useMutation } from '@tanstack/react-query';
import type { Action } from '../../../core/loadable';
import { beginSession } from '../../../core/signIn';
import { t } from '../../../i18n';
import { useServices } from '../../../services';

export function useRequestCode(): Action<string> {
  const { api } = useServices();
  return useMutation({ mutationFn: (email) => api.account.requestCode(email), onError: undefined });
}

export function useVerifyCode(): Action<CodeVerifyInput> {
  const { api } = useServices();
  return useMutation({
    mutationFn: async (input) => beginSession(await api.account.verifyCode(input)),
    onError: undefined,
  });
}

export function useSocialSignIn(): Action<SocialProvider> {
  const { api, device } = useServices();
  return useMutation({
    async mutationFn(provider) {
      const credential = await device.social.signIn(provider).catch((cause: unknown) => {
        // Apple's and Google's own messages are written for developers.
        throw new Error(t('auth.socialFailed'), { cause });
      });
      if (credential) beginSession(await api.account.signInWith(credential), credential.name);
    },
    onError: undefined,
  });
}
