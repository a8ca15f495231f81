import { isSilentUpdate, type Update } from '@stoopside/contract';
import type { Notifications } from '../../services/device/types';
import { markShown, useUpdateMarks } from './store/marks';

/** Shows a notification for each unread update that this phone has not shown, oldest first. */
export async function notifyOfNewUpdates(
  notifications: Notifications,
  newestFirst: Update[],
): Promise<void> {
  await useUpdateMarks.persist.rehydrate();
  const { shownUpTo } = useUpdateMarks.getState();
  const unshown = newestFirst.filter(
    ({ read, kind, createdAt }) => !read && !isSilentUpdate(kind) && createdAt > shownUpTo,
  );

  for (const update of unshown.reverse()) {
    const { id, title, text, url } = update;
    await notifications.show({ id, title, body: text, url });
    markShown(update);
  }
}
