import { coarsen, MINUTE_MS, SECOND_MS, type Position } from '@stoopside/contract';
import * as Location from 'expo-location';
import { t } from '../../i18n';
import { withTimeout } from './withTimeout';

export type LocationAccess = 'undecided' | 'granted' | 'denied';

export type LocationFailureReason = 'services_off' | 'approximate' | 'no_fix';

/** Its message is fit to show. */
export class LocationFailure extends Error {
  readonly reason: LocationFailureReason;

  constructor(reason: LocationFailureReason) {
    super(t(`device.location.${reason}`));
    this.name = 'LocationFailure';
    this.reason = reason;
  }
}

const FIX_TIMEOUT_MS = 15 * SECOND_MS;
const RECENT_FIX_MS = 2 * MINUTE_MS;

/** Never prompts, so it is safe to call each time the app becomes active. */
export async function readLocationAccess(): Promise<LocationAccess> {
  return toAccess(await Location.getForegroundPermissionsAsync());
}

export async function requestLocationAccess(): Promise<LocationAccess> {
  // Android can pause the app for a request, even one that needs no prompt.
  if ((await readLocationAccess()) === 'granted') return 'granted';
  return toAccess(await Location.requestForegroundPermissionsAsync());
}

/** A quick reading, rounded to about 100 m. */
export async function readCoarsePosition(): Promise<Position> {
  await requireLocationServices();
  const recent = await Location.getLastKnownPositionAsync({ maxAge: RECENT_FIX_MS }).catch(
    () => null,
  );
  const { coords } = recent ?? (await readCurrentFix(Location.Accuracy.Balanced));
  return coarsen({ lat: coords.latitude, lng: coords.longitude });
}

/** A fresh reading, for showing that the user is at a place. */
export async function readExactPosition(): Promise<Position & { accuracyM: number | null }> {
  await requireLocationServices();
  const { ios, android } = await Location.getForegroundPermissionsAsync();
  if (ios?.accuracy === 'reduced' || android?.accuracy === 'coarse') {
    throw new LocationFailure('approximate');
  }
  // The default accuracy aims at 100 m, which is the worst that a place join accepts.
  const { coords } = await readCurrentFix(Location.Accuracy.High);
  return { lat: coords.latitude, lng: coords.longitude, accuracyM: coords.accuracy };
}

function toAccess({ status }: Location.LocationPermissionResponse): LocationAccess {
  if (status === Location.PermissionStatus.GRANTED) return 'granted';
  if (status === Location.PermissionStatus.DENIED) return 'denied';
  return 'undecided';
}

async function requireLocationServices(): Promise<void> {
  if (!(await Location.hasServicesEnabledAsync())) throw new LocationFailure('services_off');
}

/** The library has no timeout of its own, and indoors a fix may never come. */
async function readCurrentFix(accuracy: Location.Accuracy): Promise<Location.LocationObject> {
  try {
    // Google's accuracy dialog would loop: closing it resumes the app, which takes a new reading.
    const fix = Location.getCurrentPositionAsync({ accuracy, mayShowUserSettingsDialog: false });
    return await withTimeout(fix, FIX_TIMEOUT_MS);
  } catch {
    throw new LocationFailure('no_fix');
  }
}
