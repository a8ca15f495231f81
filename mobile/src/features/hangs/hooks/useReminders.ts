import { useEffect } from 'react';
import { useAccount } from '../../../core/signIn';
import { useServices, type Services } from '../../../services';
import { ignoreFailure } from '../../../utils/promises';
import { useMayPrompt } from '../../map';
import { scheduleReminders } from '../reminders';
import { isGoing } from '../status';
import { useMyHangs } from './useHangLists';

async function registerDevice({ api, device }: Services): Promise<void> {
  const token = await device.notifications.readDeviceToken();
  if (token) await api.account.registerDevice(token);
}

/** Keeps the phone's reminders in step with the seats that the user holds. */
export function useReminders(): void {
  const services = useServices();
  const upcoming = useMyHangs('upcoming').data;
  const isEnabled = useAccount()?.notificationsEnabled ?? false;
  const mayPrompt = useMayPrompt();

  useEffect(() => {
    if (!upcoming) return;
    const hangs = isEnabled ? upcoming.filter(isGoing) : [];
    let isCurrent = true;

    async function schedule(): Promise<void> {
      // The phone asks for permission only now, when there is a hang to be reminded of.
      if (hangs.length > 0 && mayPrompt) await services.device.notifications.requestPermission();
      if (isCurrent) await scheduleReminders(services, hangs);
    }

    ignoreFailure(schedule());
    return () => {
      isCurrent = false;
    };
  }, [services, upcoming, isEnabled, mayPrompt]);

  useEffect(() => {
    if (isEnabled) ignoreFailure(registerDevice(services));
  }, [services, isEnabled]);
}
