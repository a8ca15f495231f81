import { useEffect } from 'react';
import { useAccount } from '../../../core/signIn';
import { useServices, type Services } from '../../../services';
import { ignoreFailure } from '../../../utils/promises';
import { useMayPrompt } from '../../map';
import { remindersFor } from '../reminders';
import { useMyHangs } from './useHangLists';

async function registerDevice({ api, device }: Services): Promise<void> {
  const token = await device.notifications.readDeviceToken();
  if (token) await api.account.registerDevice(token);
}

/** Keeps the phone's reminders in step with the seats that the user holds. */
export function useReminders(): void {
  const services = useServices();
  const { clock } = services;
  const { notifications } = services.device;
  const upcoming = useMyHangs('upcoming').data;
  const isEnabled = useAccount()?.notificationsEnabled ?? false;
  const mayPrompt = useMayPrompt();

  useEffect(() => {
    if (!upcoming) return;
    const reminders = remindersFor(isEnabled ? upcoming : [], clock.now()).map((reminder) => ({
      ...reminder,
      at: clock.toPhoneTime(reminder.at),
    }));
    let isCurrent = true;

    async function schedule(): Promise<void> {
      // The phone asks for permission only now, when there is a hang to be reminded of.
      if (reminders.length > 0 && mayPrompt) await notifications.requestPermission();
      if (isCurrent) await notifications.setReminders(reminders);
    }

    ignoreFailure(schedule());
    return () => {
      isCurrent = false;
    };
  }, [clock, notifications, upcoming, isEnabled, mayPrompt]);

  useEffect(() => {
    if (isEnabled) ignoreFailure(registerDevice(services));
  }, [services, isEnabled]);
}
