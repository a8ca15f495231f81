/** Time that the system gives a closed app: about four times an hour on Android, rarely on iOS. */
import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import type { BackgroundTask } from './notificationTypes';

const TASK_NAME = 'stoopside.refresh';
/** The shortest that the platforms allow. */
const INTERVAL_MINUTES = 15;

/** For the entry file: the system starts the task without mounting the app. */
export function defineBackgroundTask(work: () => Promise<void>): void {
  defineTask(TASK_NAME, () =>
    work().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );
}

export const backgroundTask: BackgroundTask = {
  register: () => registerTaskAsync(TASK_NAME, { minimumInterval: INTERVAL_MINUTES }),
  unregister: () => unregisterTaskAsync(TASK_NAME),
};
