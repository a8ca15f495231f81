/** The app's version, such as 1.2.0, sent with each request and socket handshake. */
export const APP_VERSION_HEADER = 'app-version';

/** Set on the reply to a create whose `clientId` had been used before. */
export const REPEAT_HEADER = 'idempotent-replayed';

export interface Created<Thing> {
  created: Thing;
  /** An earlier request with the same `clientId` made it. */
  isRepeat: boolean;
}

export interface AppRelease {
  minVersion: string | null;
  appStoreUrl: string | null;
  playStoreUrl: string | null;
}
