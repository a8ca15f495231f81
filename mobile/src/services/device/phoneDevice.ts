import { Linking, Platform, Share } from 'react-native';
import { version } from '../../../package.json';
import type { BuildSettings } from '../../core/buildSettings';
import { backgroundTask } from './backgroundTask';
import { addToCalendar } from './calendar';
import { clock } from './clock';
import { startCrashReports } from './crashReports';
import { confirm } from './dialogs/confirm';
import { DateThenTimeDialogs } from './dialogs/DateThenTimeDialogs';
import { DateTimeWheels } from './dialogs/DateTimeWheels';
import { createFileService } from './files/fileService';
import { MapCanvas } from './map/MapCanvas';
import { createNotifications } from './notifications';
import { createSocialSignIn } from './social/socialSignIn';
import { tokenVault } from './tokenVault';
import type { Device } from './types';

const MAX_SAVED_BYTES = 200 * 1024 * 1024;

export function createPhoneDevice(settings: BuildSettings): Device {
  const reportCrash = startCrashReports(settings.sentryDsn);
  const isAndroid = Platform.OS === 'android';

  return {
    appVersion: version,
    clock,
    tokenVault,
    dialogs: { confirm, DateTimePrompt: isAndroid ? DateThenTimeDialogs : DateTimeWheels },
    files: createFileService({ maxSavedBytes: MAX_SAVED_BYTES }),
    notifications: createNotifications(),
    backgroundTask,
    social: createSocialSignIn(settings),
    MapCanvas: isAndroid && !settings.hasAndroidMapKey ? null : MapCanvas,
    addToCalendar,
    async shareText(message) {
      await Share.share({ message });
    },
    async openUrl(url) {
      await Linking.openURL(url);
    },
    openSettings: () => Linking.openSettings(),
    reportCrash,
  };
}
