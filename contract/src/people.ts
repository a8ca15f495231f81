import { z } from 'zod';
import { TEXT_LIMITS } from './limits';
import { foldForSearch, optionalText, requiredLine } from './text';

/** What the app shows where it has no name to show. Nobody may take one as their own. */
export const PLACEHOLDER_NAMES = {
  deleted: 'Deleted user',
  hidden: 'Unavailable',
  unnamed: 'Someone new',
};

export interface Person {
  id: string;
  displayName: string;
  photoUrl: string | null;
}

export interface CommunityName {
  id: string;
  name: string;
}

/** The signed-in user, as only they see themselves. */
export interface Account {
  id: string;
  email: string | null;
  /** Null until Profile setup. */
  displayName: string | null;
  photoUrl: string | null;
  bio: string | null;
  notificationsEnabled: boolean;
  timeZone: string;
  createdAt: string;
}

/** What the viewer has in common with another person. */
export interface CommonGround {
  inCrew: boolean;
  sharedCommunities: CommunityName[];
  hangsTogether: number;
  lastTogetherAt: string | null;
}

export interface Profile extends Person, CommonGround {
  bio: string | null;
  can: { message: boolean; addToCrew: boolean; report: boolean; block: boolean };
}

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

export function isPlaceholderName(name: string): boolean {
  const folded = foldForSearch(name.normalize('NFKC'));
  return Object.values(PLACEHOLDER_NAMES).map(foldForSearch).includes(folded);
}

export const profileSchema = z.object({
  displayName: requiredLine(TEXT_LIMITS.displayName).refine(
    (name) => !isPlaceholderName(name),
    'That name is reserved. Choose another',
  ),
  bio: optionalText(TEXT_LIMITS.bio),
});

export const accountChangesSchema = profileSchema
  .extend({
    notificationsEnabled: z.boolean(),
    timeZone: z.string().refine(isTimeZone, 'Give a time zone such as Europe/Paris'),
  })
  .partial();
export type AccountChanges = z.output<typeof accountChangesSchema>;

export const deviceTokenSchema = z.object({
  token: requiredLine({ min: 1, max: 512 }),
  platform: requiredLine({ min: 1, max: 20 }),
});
export type DeviceTokenInput = z.output<typeof deviceTokenSchema>;
