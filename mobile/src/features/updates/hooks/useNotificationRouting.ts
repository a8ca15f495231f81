import type { PushPayload, ScreenLink } from '@stoopside/contract';
import { useEffect } from 'react';
import { showToast, type Toast } from '../../../core/toasts';
import { t } from '../../../i18n';
import { useServices } from '../../../services';
import { isOnScreen, openLink, type StackNavigation } from '../../links';
import { updateLink } from '../updateLink';

function linkOf(push: PushPayload): ScreenLink {
  return push.kind === 'message' ? { screen: 'chat', id: push.chatId } : updateLink(push.url);
}

function announce(stack: StackNavigation, push: PushPayload): void {
  const link = linkOf(push);
  const toast: Toast = { tone: 'warm', title: push.title, message: push.body };
  if (!isOnScreen(stack, link)) {
    const action = { label: t('common.open'), onPress: () => openLink(stack, link) };
    showToast({ ...toast, action });
  } else if (push.kind === 'changed') {
    // Hang detail shows every update by itself, except what a changed time or place was before.
    showToast(toast);
  }
}

/** Shows live notifications as toasts, and opens what a toast or a tapped notification is about. */
export function useNotificationRouting(stack: StackNavigation): void {
  const { live, device } = useServices();

  useEffect(() => live.on('notification', (push) => announce(stack, push)), [live, stack]);
  useEffect(
    () => device.notifications.onTap((url) => openLink(stack, updateLink(url))),
    [device, stack],
  );
}
