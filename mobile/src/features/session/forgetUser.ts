import { Image } from 'expo-image';
import { hideToast } from '../../core/toasts';
import { eraseStoredCache } from '../../services/cache/persistence';
import type { Device } from '../../services/device/types';
import { clearUnsentWork } from '../chat';
import { cancelDownloads } from '../files';
import { forgetReminderTimes } from '../hangs';
import { forgetUpdateMarks } from '../updates';
import { eraseStoredAccount } from './storedSession';

/** Erases all that the phone stores for a person, except the token that still has to be revoked. */
export async function forgetUser(device: Device): Promise<void> {
  hideToast();
  clearUnsentWork();
  cancelDownloads();
  forgetUpdateMarks();
  forgetReminderTimes();
  await Promise.all([
    eraseStoredAccount(),
    eraseStoredCache(),
    device.files.clear(),
    device.notifications.clear(),
    device.backgroundTask.unregister(),
    Image.clearDiskCache(),
  ]);
}
