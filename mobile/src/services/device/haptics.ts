import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

export function playSuccessHaptic(): void {
  // A phone that cannot vibrate must not turn a success into an error.
  notificationAsync(NotificationFeedbackType.Success).catch(() => undefined);
}
