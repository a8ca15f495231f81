import { NativeModules } from 'react-native';

// As on iOS, the native half says nothing of reachability, which is when NetInfo would poll.
Object.assign(NativeModules.RNCNetInfo, {
  configure: () => {},
  addListener: () => {},
  removeListeners: () => {},
  getCurrentState: async () => ({ type: 'wifi', isConnected: true }),
});

it('watches the network without calling any outside address', async () => {
  globalThis.fetch = jest.fn(() => new Promise(() => {}));
  const stop = jest.requireActual('../connectivity').watchConnectivity();

  await jest.requireActual('@react-native-community/netinfo').refresh();
  stop();

  expect(fetch).not.toHaveBeenCalled();
});
