import { MINUTE_MS } from '@stoopside/contract';
import { waitFor } from '@testing-library/react-native';
import { requireNativeModule } from 'expo';
import { createNotifications } from '../notifications';

const scheduler = requireNativeModule('ExpoNotificationScheduler');
const presenter = requireNativeModule('ExpoNotificationPresenter');
const taps = requireNativeModule('ExpoNotificationsEmitter');
const handler = requireNativeModule('ExpoNotificationsHandlerModule');
const notifications = createNotifications();
const scheduled = new Map();
let lastTap;

beforeEach(() => {
  scheduled.clear();
  lastTap = null;
  scheduler.scheduleNotificationAsync = jest.fn(async (id, content, trigger) =>
    scheduled.set(id, { content, trigger }),
  );
  scheduler.getAllScheduledNotificationsAsync = async () =>
    [...scheduled].map(([identifier, request]) => ({ identifier, ...request }));
  scheduler.cancelScheduledNotificationAsync = async (id) => scheduled.delete(id);
  scheduler.cancelAllScheduledNotificationsAsync = async () => scheduled.clear();
  presenter.dismissAllNotificationsAsync = jest.fn();
  requireNativeModule('ExpoNotificationChannelManager').setNotificationChannelAsync = jest.fn();
  taps.getLastNotificationResponse = () => lastTap;
  taps.clearLastNotificationResponse = () => (lastTap = null);
});

function reminderIn(minutes, hangId = `in ${minutes}`) {
  return {
    hangId,
    title: 'Coffee',
    body: 'Planned for 6:00 PM',
    at: new Date(Date.now() + minutes * MINUTE_MS),
  };
}

function notificationFor(hangId) {
  return { notification: { request: { content: { data: { hangId } } } } };
}

describe('scheduling', () => {
  it('gives the phone the text and the time', async () => {
    const reminder = reminderIn(30, 'coffee');

    await notifications.setReminders([reminder]);

    expect(scheduled.get('coffee')).toMatchObject({
      content: { title: 'Coffee', body: 'Planned for 6:00 PM', data: { hangId: 'coffee' } },
      trigger: { type: 'date', timestamp: reminder.at.getTime() },
    });
  });

  it('replaces earlier reminders', async () => {
    await notifications.setReminders([reminderIn(30, 'coffee')]);

    await notifications.setReminders([reminderIn(30, 'walk')]);

    expect([...scheduled.keys()]).toEqual(['walk']);
  });

  it('leaves out times that have passed', async () => {
    await notifications.setReminders([reminderIn(-5), reminderIn(0), reminderIn(5)]);

    expect([...scheduled.keys()]).toEqual(['in 5']);
  });

  it.each([0, 400])('keeps a late reminder when the clock has shifted by %i ms', async (ms) => {
    const reminder = reminderIn(5, 'coffee');
    await notifications.setReminders([reminder]);
    const clock = jest.spyOn(Date, 'now').mockReturnValue(reminder.at.getTime() + MINUTE_MS);

    await notifications.setReminders([{ ...reminder, at: new Date(reminder.at.getTime() + ms) }]);
    clock.mockRestore();

    expect([...scheduled.keys()]).toEqual(['coffee']);
  });

  it('removes a reminder that has moved into the past', async () => {
    await notifications.setReminders([reminderIn(30, 'coffee')]);

    await notifications.setReminders([reminderIn(-5, 'coffee')]);

    expect(scheduled.size).toBe(0);
  });

  it('keeps the soonest 64', async () => {
    const soonest = Array.from({ length: 64 }, (_, index) => reminderIn(index + 5));

    await notifications.setReminders([reminderIn(500), ...soonest]);

    expect([...scheduled.keys()]).toEqual(soonest.map(({ hangId }) => hangId));
  });

  it('works again after a failure', async () => {
    scheduler.scheduleNotificationAsync.mockRejectedValueOnce(new Error('Refused'));
    await notifications.setReminders([reminderIn(30, 'coffee')]).catch(() => {});

    await notifications.setReminders([reminderIn(30, 'walk')]);

    expect([...scheduled.keys()]).toEqual(['walk']);
  });
});

describe('clearing', () => {
  it('also removes reminders that were still being scheduled', async () => {
    await Promise.all([
      notifications.setReminders([reminderIn(30), reminderIn(60)]),
      notifications.clear(),
    ]);

    expect(scheduled.size).toBe(0);
  });

  it('removes reminders already on show', async () => {
    await notifications.clear();

    expect(presenter.dismissAllNotificationsAsync).toHaveBeenCalled();
  });
});

it('shows a reminder while the app is in front', async () => {
  handler.handleNotificationAsync = jest.fn();

  handler.emit('onHandleNotification', { id: 'coffee', ...notificationFor('coffee') });

  await waitFor(() =>
    expect(handler.handleNotificationAsync).toHaveBeenCalledWith(
      'coffee',
      expect.objectContaining({ shouldShowBanner: true }),
    ),
  );
});

describe('a tap', () => {
  it('is reported with its hang’s link until the listener stops', () => {
    const listener = jest.fn();
    const stop = notifications.onTap(listener);

    taps.emit('onDidReceiveNotificationResponse', notificationFor('coffee'));
    stop();
    taps.emit('onDidReceiveNotificationResponse', notificationFor('walk'));

    expect(listener.mock.calls).toEqual([['/h/coffee']]);
  });

  it('that launched the app is reported once', () => {
    const listener = jest.fn();
    lastTap = notificationFor('coffee');

    notifications.onTap(listener);
    notifications.onTap(listener);

    expect(listener.mock.calls).toEqual([['/h/coffee']]);
  });
});
