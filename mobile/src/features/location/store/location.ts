import type { Position } from '@stoopside/contract';
import { create } from 'zustand';
import { useConnectivity } from '../../../core/connectivity';
import {
  readCoarsePosition,
  readLocationAccess,
  requestLocationAccess,
  type LocationAccess,
} from '../../../services/device/location';
import { ignoreFailure } from '../../../utils/promises';

interface LocationState {
  /** Undefined until the phone has said. */
  access?: LocationAccess;
  /** Rounded to about 100 m, and held only in memory. */
  position?: Position;
}

export const useLocation = create<LocationState>(() => ({}));

function setAccess(access: LocationAccess): void {
  useLocation.setState(access === 'granted' ? { access } : { access, position: undefined });
}

/** Reads the permission, without prompting, now and whenever the user may have been to Settings. */
export function watchLocationAccess(): () => void {
  const read = (): void => ignoreFailure(readLocationAccess().then(setAccess));
  read();
  return useConnectivity.subscribe(({ inForeground }, previous) => {
    if (inForeground && !previous.inForeground) read();
  });
}

export async function askForLocation(): Promise<boolean> {
  const access = await requestLocationAccess();
  setAccess(access);
  return access === 'granted';
}

export async function refreshPosition(): Promise<Position> {
  const position = await readCoarsePosition();
  useLocation.setState({ position });
  return position;
}

export function lastPosition(): Position | undefined {
  return useLocation.getState().position;
}
