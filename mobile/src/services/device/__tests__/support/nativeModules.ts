/**
 * jest-expo makes a new mock each time that a native module is asked for. Here there is one of
 * each, as on a phone, so a test can script the very module that a library calls.
 */
import { createHash, randomUUID } from 'node:crypto';
import { NativeModules } from 'react-native';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

// jest-expo passes for Expo Go, which this app never runs in.
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));

const core = jest.requireMock('expo-modules-core');
const makeMock = core.requireOptionalNativeModule;
const modules = new Map();

function findModule(name) {
  if (!modules.has(name)) modules.set(name, makeMock(name));
  return modules.get(name);
}

core.requireOptionalNativeModule = findModule;
core.requireNativeModule = (name) => {
  if (!findModule(name)) modules.set(name, new core.NativeModule());
  return modules.get(name);
};

// Expo listens for a module's own events only if the module carries its name.
for (const name of ['ExpoNotificationsEmitter', 'ExpoNotificationsHandlerModule']) {
  modules.set(name, Object.assign(new core.NativeModule(), { __expo_module_name__: name }));
}

Object.assign(core.requireNativeModule('ExpoCrypto'), {
  randomUUID,
  digestStringAsync: async (algorithm, text, { encoding }) =>
    createHash(algorithm).update(text).digest(encoding),
});

Object.assign(NativeModules, {
  RNCDatePicker: {},
  RNCTimePicker: {},
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
  RNDocumentViewer: {},
  RNGoogleSignin: { getConstants: () => ({ SIGN_IN_CANCELLED: 'cancelled' }) },
  RNMapsAirModule: {},
  RNSentry: {},
});
