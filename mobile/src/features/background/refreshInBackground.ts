/** What a closed app does when the system gives it time. It has no screen, and opens no socket. */
import type { HangSummary } from '@stoopside/contract';
import { useConnectivity } from '../../core/connectivity';
import { hasCode } from '../../core/errors';
import { createServices, type Services } from '../../services';
import type { Device } from '../../services/device/types';
import { scheduleReminders } from '../hangs';
import { readStoredSession } from '../session';
import { notifyOfNewUpdates } from '../updates';

async function fetchUpcomingHangs(services: Services, cursor?: string): Promise<HangSummary[]> {
  const { items, nextCursor } = await services.api.hangs.mine('upcoming', cursor);
  return nextCursor ? [...items, ...(await fetchUpcomingHangs(services, nextCursor))] : items;
}

async function refreshNotifications(services: Services, token: string): Promise<void> {
  const { api, device } = services;
  const { notificationsEnabled } = await api.account.get();
  if (!notificationsEnabled) return scheduleReminders(services, []);

  const [upcoming, updates] = await Promise.all([fetchUpcomingHangs(services), api.updates.list()]);
  // The user may have opened the app and signed out meanwhile.
  if ((await readStoredSession(device.tokenVault))?.token !== token) return;

  await scheduleReminders(services, upcoming);
  await notifyOfNewUpdates(device.notifications, updates.items);
}

export async function refreshInBackground(apiUrl: string, device: Device): Promise<void> {
  const session = await readStoredSession(device.tokenVault);
  if (!session) return;

  // The system runs this only with a network. An app that was closed offline has not heard of it.
  useConnectivity.setState({ hasNetwork: true });
  try {
    await refreshNotifications(createServices(apiUrl, device, session.token), session.token);
  } catch (error) {
    if (!hasCode(error, 'not_signed_in')) throw error;
    await device.notifications.clear();
  }
}
