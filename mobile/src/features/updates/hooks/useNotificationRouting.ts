import type { PushPayload } from '@stoopside/contract';
import { useEffect } from 'react';
import type { ScreenProps } from '../../../core/routes';
import { showToast, type Toast } from '../../../core/toasts';
import { t } from '../../../i18n';
import { useServices } from '../../../services';

type Stack = ScreenProps<'Home'>['navigation'];
type Subject = { chatId: string } | { hangId: string | null };

function isOnScreen(stack: Stack, subject: Subject): boolean {
  const { name, params = {} } = stack.getState().routes.at(-1) ?? {};
  if ('chatId' in subject) {
    return name === 'Chat' && 'chatId' in params && params.chatId === subject.chatId;
  }
  return name === 'Hang' && 'hangId' in params && params.hangId === subject.hangId;
}

function open(stack: Stack, subject: Subject): void {
  if (isOnScreen(stack, subject)) return;
  if ('chatId' in subject) stack.push('Chat', { chatId: subject.chatId });
  else if (subject.hangId) stack.push('Hang', { hangId: subject.hangId });
}

function announce(stack: Stack, push: PushPayload): void {
  const toast: Toast = { tone: 'warm', title: push.title, message: push.body };
  if (!isOnScreen(stack, push)) {
    showToast({ ...toast, action: { label: t('common.open'), onPress: () => open(stack, push) } });
  } else if (push.kind === 'changed') {
    // Hang detail shows every update by itself, except what a changed time or place was before.
    showToast(toast);
  }
}

/** Shows live notifications as toasts, and opens what a toast or a tapped reminder is about. */
export function useNotificationRouting(stack: Stack): void {
  const { live, device } = useServices();

  useEffect(() => {
    const listener = (push: PushPayload, confirm?: () => void): void => {
      confirm?.();
      announce(stack, push);
    };
    live.socket.on('notification', listener);
    return () => void live.socket.off('notification', listener);
  }, [live, stack]);

  useEffect(
    () => device.notifications.onReminderTap((hangId) => open(stack, { hangId })),
    [device, stack],
  );
}
