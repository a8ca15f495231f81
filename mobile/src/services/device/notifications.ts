/** Notifications that the phone schedules and shows by itself. No push service is involved. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { linkPath, MINUTE_MS, SECOND_MS, type DeviceTokenInput } from '@stoopside/contract';
import * as System from 'expo-notifications';
import { Platform } from 'react-native';
import { t } from '../../i18n';
import type { LocalNotification, Notifications, Reminder } from './notificationTypes';
import { withTimeout } from './withTimeout';

const REMINDERS_CHANNEL = 'reminders';
const UPDATES_CHANNEL = 'updates';
const ASKED_KEY = 'stoopside.askedToNotify';
/** iOS keeps no more than this. */
const MAX_REMINDERS = 64;
/** iOS refuses a time that has passed by the moment it gets the request. */
const SCHEDULING_MARGIN_MS = 2 * SECOND_MS;
const TOKEN_TIMEOUT_MS = 10 * SECOND_MS;

export function createNotifications(): Notifications {
  showWhileInFront();

  // Changes take turns, or one still under way could schedule a reminder after sign-out.
  let lastChange = Promise.resolve();
  function inTurn(change: () => Promise<void>): Promise<void> {
    lastChange = lastChange.catch(() => undefined).then(change);
    return lastChange;
  }

  return {
    requestPermission,
    setReminders: (reminders) => inTurn(() => replaceReminders(reminders)),
    show: (notification) => inTurn(() => showNow(notification)),
    clear: () => inTurn(removeAll),
    onTap,
    readDeviceToken,
  };
}

function showWhileInFront(): void {
  System.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        // Android shows no banner for a silent notification.
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });
}

async function createChannels(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await System.setNotificationChannelAsync(REMINDERS_CHANNEL, {
    name: t('device.reminderChannel'),
    importance: System.AndroidImportance.HIGH,
  });
  await System.setNotificationChannelAsync(UPDATES_CHANNEL, {
    name: t('updates.title'),
    importance: System.AndroidImportance.DEFAULT,
  });
}

async function requestPermission(): Promise<boolean> {
  const current = await System.getPermissionsAsync();
  if (current.granted) return true;
  // Android 13 gives the same answer before the first prompt as after one refusal.
  if (!current.canAskAgain || (await AsyncStorage.getItem(ASKED_KEY))) return false;

  // Android 13 shows no prompt until the app has a channel.
  await createChannels();
  const answer = await System.requestPermissionsAsync({
    ios: { allowAlert: true, allowSound: true },
  });
  await AsyncStorage.setItem(ASKED_KEY, 'true');
  return answer.granted;
}

/** Android rings late, so an unchanged reminder has to stay even when its time has passed. */
async function cancelChangedReminders(reminders: Reminder[]): Promise<void> {
  for (const { identifier, content } of await System.getAllScheduledNotificationsAsync()) {
    const setForMs = Date.parse(String(content.data?.at));
    // A time shifts a little whenever the phone learns the server's clock again.
    const isUnchanged = reminders.some(
      ({ hangId, at }) => hangId === identifier && Math.abs(at.getTime() - setForMs) < MINUTE_MS,
    );
    if (!isUnchanged) await System.cancelScheduledNotificationAsync(identifier);
  }
}

async function replaceReminders(reminders: Reminder[]): Promise<void> {
  await createChannels();
  await cancelChangedReminders(reminders);
  const soonest = reminders
    .filter(({ at }) => at.getTime() > Date.now() + SCHEDULING_MARGIN_MS)
    .sort((first, second) => first.at.getTime() - second.at.getTime())
    .slice(0, MAX_REMINDERS);

  for (const { hangId, title, body, at } of soonest) {
    await System.scheduleNotificationAsync({
      identifier: hangId,
      content: { title, body, sound: true, data: { hangId, at: at.toISOString() } },
      trigger: {
        type: System.SchedulableTriggerInputTypes.DATE,
        date: at,
        channelId: REMINDERS_CHANNEL,
      },
    });
  }
}

async function showNow({ id, title, body, url }: LocalNotification): Promise<void> {
  await createChannels();
  await System.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true, data: { url } },
    trigger: { channelId: UPDATES_CHANNEL },
  });
}

async function removeAll(): Promise<void> {
  await System.cancelAllScheduledNotificationsAsync();
  await System.dismissAllNotificationsAsync();
  System.clearLastNotificationResponse();
}

function onTap(listener: (url: string) => void): () => void {
  function report(response: System.NotificationResponse): void {
    // Otherwise the next listener would be told of this tap again.
    System.clearLastNotificationResponse();
    const { hangId, url } = response.notification.request.content.data ?? {};
    if (typeof hangId === 'string') listener(linkPath({ screen: 'hang', id: hangId }));
    if (typeof url === 'string') listener(url);
  }

  const subscription = System.addNotificationResponseReceivedListener(report);
  const launchTap = System.getLastNotificationResponse();
  if (launchTap) report(launchTap);
  return () => subscription.remove();
}

async function readDeviceToken(): Promise<DeviceTokenInput | null> {
  try {
    const token = await withTimeout(System.getDevicePushTokenAsync(), TOKEN_TIMEOUT_MS);
    return { token: String(token.data), platform: token.type };
  } catch {
    return null;
  }
}
