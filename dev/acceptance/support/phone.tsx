/** Starting the app on a test phone, and the things that happen to a phone. */
import { Blob } from 'node:buffer';
import { URL } from 'node:url';
import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Position } from '@stoopside/contract';
import { act, cleanupAsync, configure, render, screen } from '@testing-library/react-native';
import { App } from '../../../mobile/App';
import { storeSession } from '../../../mobile/src/features/session/storedSession';
import type { TestUser } from '../../testing';
import { server } from './backend';
import { handset, handsetEvents, resetHandset, type Handset } from './handset';
import { resetStores } from './stores';
import { TestDevice } from './testDevice';

configure({ asyncUtilTimeout: 15_000 });

beforeEach(() => {
  // The real server answers in its own time, outside any act().
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});

/** One app runs at a time, so a test puts one phone away before it opens the app on another. */
export async function putPhoneAway(): Promise<void> {
  await cleanupAsync();
  resetStores();
  resetHandset();
  await AsyncStorage.clear();
}

afterEach(async () => {
  await putPhoneAway();
  server.clock.reset();
});

function uriOf(content: Uint8Array): string {
  return URL.createObjectURL(new Blob([content]));
}

export class Phone extends TestDevice {
  apiUrl = server.url;

  start(): void {
    render(<App apiUrl={this.apiUrl} device={this} />);
  }

  /** Ends the app's process and starts it again. Only what it stored is left. */
  restart(): void {
    screen.unmount();
    resetStores();
    this.start();
  }

  setNetwork(hasNetwork: boolean): void {
    handset.hasNetwork = hasNetwork;
    act(() => void handsetEvents.emit('network'));
  }

  setAppState(state: 'active' | 'inactive' | 'background'): void {
    act(() => void handsetEvents.emit('appState', state));
  }

  openLink(url: string): void {
    act(() => void handsetEvents.emit('url', { url }));
  }

  /** Sets what the user will choose in the document picker, by file name. */
  willPick(files: Record<string, Uint8Array>): void {
    handset.pickedDocuments = Object.entries(files).map(([name, content]) => ({
      name,
      uri: uriOf(content),
      lastModified: 0,
    }));
  }

  willPickPhoto(content: Uint8Array): void {
    handset.pickedPhotoUri = uriOf(content);
  }
}

interface Opening extends Partial<Handset> {
  /** Grants location, and puts the phone here. */
  at?: Position;
  phone?: Partial<Phone>;
}

/** Opens the app on a new phone: signed in as the user or, with null, signed out. */
export async function openApp(
  user: TestUser | null,
  { at, phone: overrides, ...state }: Opening = {},
): Promise<Phone> {
  Object.assign(handset, at && { locationPermission: 'granted', position: at }, state);
  const phone = Object.assign(new Phone(), overrides);
  if (user) {
    await storeSession(phone.tokenVault, { token: user.token, user: await user.get('/me') });
  }
  phone.start();
  return phone;
}
