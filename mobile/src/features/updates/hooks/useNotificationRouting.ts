import type { PushPayload } from '@stoopside/contract';
import { useEffect } from 'react';
import type { ScreenProps } from '../../../core/routes';
import { showToast } from '../../../core/toasts';
import { t } from '../../../i18n';
import { useServices } from '../../../services';

type Stack = ScreenProps<'Home'>['navigation'];

function isOnScreen(stack: Stack, push: PushPayload): boolean {
  const { name, params = {} } = stack.getState().routes.at(-1) ?? {};
  if (push.kind === 'message')
    return name === 'Chat' && 'chatId' in params && params.chatId === push.chatId;
  // Hang detail shows every update by itself, except what a changed time or place was before.
  return (
    name === 'Hang' &&
    'hangId' in params &&
    params.hangId === push.hangId &&
    push.kind !== 'changed'
  );
}

function open(stack: Stack, push: PushPayload): void {
  if (push.kind === 'message') stack.push('Chat', { chatId: push.chatId });
  else stack.push('Hang', { hangId: push.hangId });
}

/** Shows live notifications as toasts, and opens what a toast or a tapped reminder is about. */
export function useNotificationRouting(stack: Stack): void {
  const { live, device } = useServices();

  useEffect(() => {
    function announce(push: PushPayload): void {
      if (isOnScreen(stack, push)) return;
      const action = { label: t('common.open'), onPress: () => open(stack, push) };
      showToast({ tone: 'warm', title: push.title, message: push.body, action });
    }
    live.socket.on('notification', announce);
    return () => void live.socket.off('notification', announce);
  }, [live, stack]);

  useEffect(
    () => device.notifications.onReminderTap((hangId) => stack.push('Hang', { hangId })),
    [device, stack],
  );
}
