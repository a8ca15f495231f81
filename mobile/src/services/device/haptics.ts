import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

export function feelSuccess(): void {
  // A phone that cannot vibrate must not turn a success into an error.
  notificationAsync(NotificationFeedbackType.Success).catch(() => undefined);
}
