export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Both ends are included. */
export interface Range {
  min: number;
  max: number;
}

/** Lengths of trimmed text, in Unicode code points. */
export const TEXT_LIMITS = {
  displayName: { min: 2, max: 30 },
  bio: { min: 0, max: 160 },
  communityName: { min: 2, max: 60 },
  hangTitle: { min: 3, max: 60 },
  hangNote: { min: 0, max: 300 },
  placeText: { min: 0, max: 120 },
  requestNote: { min: 0, max: 140 },
  announcement: { min: 1, max: 300 },
  cancelReason: { min: 0, max: 300 },
  message: { min: 0, max: 4000 },
  reportText: { min: 0, max: 500 },
  search: { min: 0, max: 60 },
} satisfies Record<string, Range>;

export const HANG_CAP: Range = { min: 3, max: 20 };
export const GROUP_CHAT_MIN_PEOPLE = 3;
export const NEARBY_RADIUS_M = 5000;
export const MAX_INVITEES_AT_ONCE = 50;
export const MAX_DAILY_INVITATIONS_TO_ONE_PERSON = 5;
export const MAX_INVITATIONS_TO_ONE_HANG = 2;
export const MAX_DAILY_ANNOUNCED_HANGS = 3;
export const MAX_HANG_DOCUMENTS = 3;
export const TIME_OPTIONS: Range = { min: 2, max: 3 };

export const COMMUNITY_RADIUS_M: Range = { min: 50, max: 500 };
export const DEFAULT_COMMUNITY_RADIUS_M = 150;
export const WORST_PLACE_ACCURACY_M = 100;
export const MAP_VISIBILITY_MS = HOUR_MS;

export const MAX_FILE_BYTES = 25 * 1024 * 1024;
export const MAX_PHOTO_BYTES = 5 * 1024 * 1024;
export const MAX_PHOTO_MEGAPIXELS = 25;
export const MAX_FILE_NAME_LENGTH = 255;
export const MAX_BODY_BYTES = 100 * 1024;
export const MAX_PINS = 10;

export const DEFAULT_PAGE_SIZE = 50;
export const MAX_PAGE_SIZE = 100;
