import { useMutation } from '@tanstack/react-query';
import type { Action } from '../../../core/loadable';
import { endSession, setAccount } from '../../../core/signIn';
import { showToast } from '../../../core/toasts';
import { t } from '../../../i18n';
import { useServices } from '../../../services';
import { useMayPrompt } from '../../map';

export function useDeleteAccount(): Action {
  const { api } = useServices();
  return useMutation({ mutationFn: () => api.account.delete(), onSuccess: endSession });
}

export function useSwitchNotifications(): Action<boolean> {
  const { api, device } = useServices();
  const mayPrompt = useMayPrompt();
  return useMutation({
    async mutationFn(notificationsEnabled) {
      setAccount(await api.account.change({ notificationsEnabled }));
      if (!notificationsEnabled || !mayPrompt) return;
      if (await device.notifications.requestPermission()) return;

      const action = { label: t('common.openSettings'), onPress: () => void device.openSettings() };
      showToast({ tone: 'warm', message: t('settings.remindersNeedPermission'), action });
    },
  });
}
