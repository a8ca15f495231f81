/** The phone's entry: builds the real device services and hands them to the app. */
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement, type ReactElement } from 'react';
import { App } from './App';
import { readBuildSettings } from './src/core/buildSettings';
import { refreshInBackground } from './src/features/background';
import { defineBackgroundTask } from './src/services/device/backgroundTask';
import { createPhoneDevice } from './src/services/device/phoneDevice';

const settings = readBuildSettings({ isRelease: !__DEV__ });
const device = createPhoneDevice(settings);
defineBackgroundTask(() => refreshInBackground(settings.apiUrl, device));

function PhoneApp(): ReactElement {
  return createElement(App, { apiUrl: settings.apiUrl, device });
}

// App hides the splash screen once it knows who is signed in.
void preventAutoHideAsync();
registerRootComponent(PhoneApp);
