import type { DeviceTokenInput } from '@stoopside/contract';

export interface Reminder {
  hangId: string;
  title: string;
  body: string;
  at: Date;
}

export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  /** The link that a tap opens. */
  url: string;
}

export interface Notifications {
  /** Asks only if the user has never been asked. Returns whether notifications may be shown. */
  requestPermission: () => Promise<boolean>;
  /** Makes these the only scheduled reminders. It sets none for a time that has passed. */
  setReminders: (reminders: Reminder[]) => Promise<void>;
  show: (notification: LocalNotification) => Promise<void>;
  /** Removes scheduled reminders, and every notification on show. */
  clear: () => Promise<void>;
  /** Gives the link of each tap, and of one that launched the app. Returns its stopper. */
  onTap: (listener: (url: string) => void) => () => void;
  /** Null in a build without platform push credentials. */
  readDeviceToken: () => Promise<DeviceTokenInput | null>;
}

export interface BackgroundTask {
  register: () => Promise<void>;
  unregister: () => Promise<void>;
}
