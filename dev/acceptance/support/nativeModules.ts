/** Native modules that answer from the handset's state. setup.ts puts them in place. */
import { Platform } from 'react-native';
import { handset, handsetEvents, listenTo } from './handset';

export const netInfo = {
  addEventListener(listener: (state: object) => void): () => void {
    const report = (): void => listener({ isConnected: handset.hasNetwork });
    report();
    return listenTo('network', report).remove;
  },
  configure: () => undefined,
  refresh: () => Promise.resolve(),
};

function readPosition(): Promise<object> {
  const { position, accuracyM } = handset;
  return Promise.resolve({
    coords: { latitude: position.lat, longitude: position.lng, accuracy: accuracyM },
  });
}

export const location = {
  Accuracy: { Balanced: 3, High: 4 },
  PermissionStatus: { GRANTED: 'granted', DENIED: 'denied' },
  hasServicesEnabledAsync: () => Promise.resolve(true),
  getLastKnownPositionAsync: readPosition,
  getCurrentPositionAsync: readPosition,
  getForegroundPermissionsAsync: () => Promise.resolve({ status: handset.locationPermission }),
  requestForegroundPermissionsAsync(): Promise<object> {
    if (handset.locationPermission === 'undetermined') {
      // What each platform reports while its prompt is up.
      handsetEvents.emit('appState', Platform.OS === 'android' ? 'background' : 'inactive');
      handset.locationPermission = handset.locationAnswer;
      handsetEvents.emit('appState', 'active');
    }
    return Promise.resolve({ status: handset.locationPermission });
  },
};

export const documentPicker = {
  getDocumentAsync: () =>
    Promise.resolve({ canceled: !handset.pickedDocuments, assets: handset.pickedDocuments }),
};

export const imagePicker = {
  launchImageLibraryAsync: () =>
    Promise.resolve({ assets: handset.pickedPhotoUri && [{ uri: handset.pickedPhotoUri }] }),
};

export const imageManipulator = {
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate(uri: string): object {
      const rendered = { saveAsync: () => Promise.resolve({ uri }) };
      return { resize: () => ({ renderAsync: () => Promise.resolve(rendered) }) };
    },
  },
};

export const haptics = {
  NotificationFeedbackType: { Success: 'success' },
  notificationAsync(): Promise<void> {
    handset.hapticCount += 1;
    return Promise.resolve();
  },
};

export const clipboard = {
  setStringAsync(text: string): Promise<void> {
    handset.clipboard = text;
    return Promise.resolve();
  },
};

export const linking = {
  getLinkingURL: () => handset.launchUrl,
  clearInitialURL(): void {
    handset.launchUrl = null;
  },
  addEventListener: listenTo,
};
