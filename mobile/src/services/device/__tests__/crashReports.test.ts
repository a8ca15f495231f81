import './support/loadSentry';
import { AxiosError } from 'axios';
import { NativeModules } from 'react-native';
import { startCrashReports } from '../crashReports';

const DSN = 'https://key@sentry.example.com/1';
const PRIVATE = 'spare-key-under-the-mat';
const native = NativeModules.RNSentry;

beforeEach(() => {
  // A development build would ask Metro to explain each stack.
  jest.replaceProperty(globalThis, '__DEV__', false);
  native.initNativeSdk = jest.fn(async () => true);
  native.fetchNativeRelease = async () => ({ id: 'com.stoopside.app', version: '1.0', build: '1' });
  native.fetchNativeSdkInfo = async () => null;
  native.disableNativeFramesTracking = () => {};
  native.fetchModules = async () => null;
  native.fetchNativeDeviceContexts = async () => ({});
});

/** The text that Sentry's JavaScript client hands to its native half for sending. */
function sentReportOf(error) {
  return new Promise((resolve) => {
    native.captureEnvelope = async (bytes) => resolve(Buffer.from(bytes, 'base64').toString());
    startCrashReports(DSN)(error);
  });
}

it('stays off without a DSN', () => {
  startCrashReports(null)(new Error());

  expect(native.initNativeSdk).not.toHaveBeenCalled();
});

it('tells the native half to keep no breadcrumbs', () => {
  startCrashReports(DSN);

  expect(native.initNativeSdk.mock.lastCall[0]).toMatchObject({ maxBreadcrumbs: 0 });
});

it('reports the kind of error and where it was made', async () => {
  const drawChat = () => new TypeError();

  expect(await sentReportOf(drawChat())).toMatch(/"type":"TypeError".*"function":"drawChat"/);
});

it.each([
  ['the error’s message', new Error(`Cannot send "${PRIVATE}"`)],
  ['a line of the message that reads like a frame', new Error(`See you\n at ${PRIVATE} (later)`)],
  ['a line of the message that ends in a time', new Error(`See you\n at ${PRIVATE} 18:30:00`)],
  ['an e-mail address on a line of its own', new Error(`Unknown:\n${PRIVATE}@example.com`)],
  ['the error’s cause', new Error('Failed', { cause: new Error(PRIVATE) })],
  ['a failed request', new AxiosError('Failed', 'ERR', { url: `/?lat=${PRIVATE}`, data: PRIVATE })],
  ['a thrown object', { text: PRIVATE }],
  ['a thrown string', PRIVATE],
])('sends nothing of %s', async (_source, error) => {
  expect(await sentReportOf(error)).not.toContain(PRIVATE);
});

it('sends none of the breadcrumbs that the native half holds', async () => {
  native.fetchNativeDeviceContexts = async () => ({ breadcrumbs: [{ message: PRIVATE }] });

  expect(await sentReportOf(new Error())).not.toContain(PRIVATE);
});
