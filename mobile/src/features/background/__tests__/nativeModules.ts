/** The native halves of expo-notifications, expo-background-task and expo-task-manager. */
import '../../../services/device/__tests__/support/nativeModules';
import { requireNativeModule } from 'expo';

/** Waiting reminders by identifier, notifications shown at once, and registered tasks by name. */
export const system = { scheduled: new Map(), shown: [], tasks: new Set() };

beforeEach(() => Object.assign(system, { scheduled: new Map(), shown: [], tasks: new Set() }));

function script(name, behaviour) {
  return Object.assign(requireNativeModule(name), behaviour);
}

script('ExpoNotificationScheduler', {
  async scheduleNotificationAsync(id, content, trigger) {
    if (trigger?.type === 'date') system.scheduled.set(id, trigger.timestamp);
    else system.shown.push(content);
  },
  getAllScheduledNotificationsAsync: async () =>
    [...system.scheduled.keys()].map((identifier) => ({ identifier, content: {} })),
  cancelScheduledNotificationAsync: async (id) => system.scheduled.delete(id),
  cancelAllScheduledNotificationsAsync: async () => system.scheduled.clear(),
});
script('ExpoNotificationPresenter', { dismissAllNotificationsAsync: async () => {} });
script('ExpoNotificationChannelManager', { setNotificationChannelAsync: async () => {} });
script('ExpoNotificationPermissionsModule', {
  getPermissionsAsync: async () => ({ granted: true }),
});
script('ExpoPushTokenManager', { getDevicePushTokenAsync: () => Promise.reject(new Error()) });
script('ExpoBackgroundTask', {
  getStatusAsync: async () => 2,
  registerTaskAsync: async (name) => system.tasks.add(name),
  unregisterTaskAsync: async (name) => system.tasks.delete(name),
});
const taps = script('ExpoNotificationsEmitter', {
  getLastNotificationResponse: () => null,
  clearLastNotificationResponse: () => {},
});

let startTask;
const taskManager = script('ExpoTaskManager', {
  __expo_module_name__: 'ExpoTaskManager',
  addListener: (_event, listener) => (startTask = listener),
  isTaskRegisteredAsync: async (name) => system.tasks.has(name),
});

/** Runs the registered task as the system does, and resolves to the result that it reports. */
export function giveBackgroundTime() {
  const [taskName] = system.tasks;
  return new Promise((resolve) => {
    taskManager.notifyTaskFinishedAsync = async (_name, { result }) => resolve(result);
    startTask({ executionInfo: { taskName } });
  });
}

export function tapNotification(content) {
  taps.emit('onDidReceiveNotificationResponse', { notification: { request: { content } } });
}
