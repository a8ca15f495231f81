import type { EmailSettings } from '@stoopside/contract';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { Loadable } from '../../../core/loadable';
import { keys, useDetail, useServices } from '../../../services';

export function useEmailSettings(): Loadable<EmailSettings> {
  const { api } = useServices();
  return useDetail({ queryKey: keys.emailSettings, fetch: () => api.updates.emailSettings() });
}

export function useChangeEmailSettings(): UseMutationResult<
  EmailSettings,
  Error,
  Partial<EmailSettings>
> {
  const { api, queryClient } = useServices();
  return useMutation({
    mutationFn: (changes) => api.updates.changeEmailSettings(changes),
    onSuccess: (settings) => queryClient.setQueryData(keys.emailSettings, settings),
  });
}
