/** The links that open a screen of the app. The server writes them, and the phone reads them. */
import { findInviteCode, LINK_SCHEME } from './invites';
import { idSchema } from './values';

/** Each is followed by an id. For `members` and `reports` it is the community's. */
export const LINK_PREFIXES = {
  hang: '/h/',
  chat: '/open/chat/',
  community: '/open/community/',
  members: '/open/members/',
  reports: '/open/reports/',
};
const UPDATES_PATH = '/open/updates';

type ScreenWithId = keyof typeof LINK_PREFIXES;

export type ScreenLink = { screen: ScreenWithId; id: string } | { screen: 'updates' };
export type AppLink = ScreenLink | { screen: 'invite'; code: string };

/** What follows the server's public address. */
export function linkPath(link: ScreenLink): string {
  return link.screen === 'updates' ? UPDATES_PATH : LINK_PREFIXES[link.screen] + link.id;
}

/** The link under the app's own scheme, for a web page's button. */
export function schemeUrl(link: ScreenLink): string {
  return `${LINK_SCHEME}:/${linkPath(link)}`;
}

export function findScreenLink(url: string): ScreenLink | null {
  for (const screen of Object.keys(LINK_PREFIXES) as ScreenWithId[]) {
    const [, rest = ''] = url.split(LINK_PREFIXES[screen]);
    // A chat app can take a sentence's full stop or bracket for part of the link.
    const id = idSchema.safeParse(/^[\da-f-]*/i.exec(rest)?.[0]);
    if (id.success) return { screen, id: id.data };
  }
  return url.includes(UPDATES_PATH) ? { screen: 'updates' } : null;
}

/** Null for any other address that the system hands to the app, such as a document's. */
export function findAppLink(url: string): AppLink | null {
  const [scheme = ''] = url.toLowerCase().split(':');
  if (!['https', 'http', LINK_SCHEME].includes(scheme)) return null;

  const code = findInviteCode(url);
  return code ? { screen: 'invite', code } : findScreenLink(url);
}
