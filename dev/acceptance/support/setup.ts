// phone.tsx unmounts the app itself, before it resets the phone.
import '@testing-library/react-native/dont-cleanup-after-each';
import 'react-native-gesture-handler/jestSetup';
import type * as Zustand from 'zustand';
import { AppState } from 'react-native';
import { listenTo } from './handset';
import './listSizes';
import * as mockNative from './nativeModules';
import { trackStores as mockTrackStores } from './stores';

jest.mock('@react-native-community/netinfo', () => mockNative.netInfo);
jest.mock('expo-clipboard', () => mockNative.clipboard);
jest.mock('expo-document-picker', () => mockNative.documentPicker);
jest.mock('expo-haptics', () => mockNative.haptics);
jest.mock('expo-image-manipulator', () => mockNative.imageManipulator);
jest.mock('expo-image-picker', () => mockNative.imagePicker);
jest.mock('expo-linking', () => mockNative.linking);
jest.mock('expo-location', () => mockNative.location);
jest.mock('expo-crypto', () => jest.requireActual<object>('node:crypto'));
jest.mock('expo-localization', () => ({
  getCalendars: () => [{ uses24hourClock: false, timeZone: process.env.TZ }],
}));

// These libraries ship stand-ins for their native halves.
jest.mock('@gorhom/bottom-sheet', () => jest.requireActual<object>('@gorhom/bottom-sheet/mock'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual<object>('react-native-keyboard-controller/jest'),
);
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual<object>('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual<{ default: object }>('react-native-safe-area-context/jest/mock').default,
);

jest.mock('zustand', () => mockTrackStores(jest.requireActual<typeof Zustand>('zustand')));

jest
  .spyOn(AppState, 'addEventListener')
  .mockImplementation((_type, listener) => listenTo('appState', listener as () => void));

// React's development build takes a stack for each element and reads the time for each component.
// Jest's deep stacks, and a mock that remembers each reading, would make rendering far slower.
Error.stackTraceLimit = 10;
performance.now = Date.now;
