/** The state of the phone itself, which the mocked native modules report to the app. */
import { EventEmitter } from 'node:events';
import type { Position } from '@stoopside/contract';
import type { DocumentPickerAsset } from 'expo-document-picker';

type Permission = 'undetermined' | 'granted' | 'denied';

export interface Handset {
  hasNetwork: boolean;
  locationPermission: Permission;
  /** What the user says when the phone asks for location. */
  locationAnswer: Permission;
  position: Position;
  accuracyM: number | null;
  /** What the document picker returns next. Null is a cancelled pick. */
  pickedDocuments: DocumentPickerAsset[] | null;
  pickedPhotoUri: string | null;
  /** The link that started the app. */
  launchUrl: string | null;
  hapticCount: number;
  clipboard: string;
}

const NEW_HANDSET: Handset = {
  hasNetwork: true,
  locationPermission: 'undetermined',
  locationAnswer: 'granted',
  position: { lat: -40, lng: -100 },
  accuracyM: 10,
  pickedDocuments: null,
  pickedPhotoUri: null,
  launchUrl: null,
  hapticCount: 0,
  clipboard: '',
};

export const handset = { ...NEW_HANDSET };

/** Emits `network`, `appState` and `url`. */
export const handsetEvents = new EventEmitter();

export function listenTo(event: string, listener: () => void): { remove: () => void } {
  handsetEvents.on(event, listener);
  return { remove: () => handsetEvents.off(event, listener) };
}

export function resetHandset(): void {
  Object.assign(handset, NEW_HANDSET);
}
